package demo

import (
	"context"
	"slices"

	"needlebook/server/internal/portfolio"
)

var portfolioItems = []struct{ artwork, caption, styleTag, placement string }{
	{"moth", "Luna moth under a crescent", "Fine line", "Sternum"},
	{"daisies", "Daisies for a June birthday", "Botanical", "Ribs"},
	{"mandala", "The start of a sleeve", "Dotwork", "Shoulder"},
	{"dagger", "Dagger and dahlia", "Blackwork", "Calf"},
	{"lotus", "Lotus with a hanging moon", "Ornamental", "Back"},
	{"fern", "Drawn from a pressed frond", "Botanical", "Forearm"},
	{"mountains", "The Dolomites at dawn", "Blackwork", "Upper arm"},
	{"sun", "Sun and moon", "Ornamental", "Thigh"},
}

var flashDesigns = []struct {
	artwork string
	input   portfolio.FlashInput
}{
	{"dagger", portfolio.FlashInput{Title: "Dagger and dahlia", SizeCm: 16, PriceMinor: 320_00, DurationMin: 150}},
	{"lotus", portfolio.FlashInput{Title: "Moon lotus", SizeCm: 9, PriceMinor: 180_00, DurationMin: 90, IsRepeatable: true}},
	{"mountains", portfolio.FlashInput{Title: "Three peaks", SizeCm: 8, PriceMinor: 160_00, DurationMin: 60, IsRepeatable: true}},
	{"sun", portfolio.FlashInput{Title: "Eclipse", SizeCm: 12, PriceMinor: 280_00, DurationMin: 120}},
}

func (s *script) createPortfolio(ctx context.Context) error {
	// CreateItem inserts at the start of the portfolio.
	for _, item := range slices.Backward(portfolioItems) {
		imageIDs, err := s.storeArtwork(ctx, item.artwork)
		if err != nil {
			return err
		}
		patch := portfolio.ItemPatch{Caption: &item.caption, StyleTag: &item.styleTag, Placement: &item.placement}
		if _, err := s.Portfolio.CreateItem(ctx, s.artist.ID, portfolio.ItemInput{ImageID: imageIDs[0], ItemPatch: patch}); err != nil {
			return err
		}
	}
	return nil
}

func (s *script) createFlashDesigns(ctx context.Context) error {
	for _, design := range flashDesigns {
		imageIDs, err := s.storeArtwork(ctx, design.artwork)
		if err != nil {
			return err
		}
		design.input.ImageID = &imageIDs[0]
		if _, err := s.Portfolio.CreateFlashDesign(ctx, s.artist.ID, design.input); err != nil {
			return err
		}
	}
	return nil
}
