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
	{"moth", portfolio.FlashInput{Title: "Night flyer", SizeCm: 13, PriceMinor: 300_00, DurationMin: 120}},
	{"daisies", portfolio.FlashInput{Title: "Meadow", SizeCm: 11, PriceMinor: 240_00, DurationMin: 120, IsRepeatable: true}},
	{"sun", portfolio.FlashInput{Title: "Eclipse", SizeCm: 12, PriceMinor: 280_00, DurationMin: 120}},
}

func (s *script) addPortfolio() {
	// CreateItem inserts at the start of the portfolio.
	for _, item := range slices.Backward(portfolioItems) {
		imageIDs := s.addUploads(item.artwork)
		s.addSetupSteps(func(ctx context.Context) error {
			patch := portfolio.ItemPatch{Caption: &item.caption, StyleTag: &item.styleTag, Placement: &item.placement}
			_, err := s.Portfolio.CreateItem(ctx, s.artist.ID, portfolio.ItemInput{ImageID: imageIDs[0], ItemPatch: patch})
			return err
		})
	}
	for _, design := range flashDesigns {
		design.input.ImageID = &s.addUploads(design.artwork)[0]
		s.addSetupSteps(func(ctx context.Context) error {
			_, err := s.Portfolio.CreateFlashDesign(ctx, s.artist.ID, design.input)
			return err
		})
	}
}
