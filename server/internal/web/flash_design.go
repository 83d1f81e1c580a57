package web

import (
	"context"
	"strconv"

	"github.com/google/uuid"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/display"
	"needlebook/server/internal/model"
	"needlebook/server/internal/portfolio"
)

// flashDesignField is the query parameter of the booking form, and its hidden field.
const flashDesignField = "flashDesignId"

var errFlashDesignUnavailable = apperror.New(apperror.CodeFlashTaken,
	"That design is no longer available, but you can still send an idea of your own.")

type flashDesignView struct {
	ID       uuid.UUID
	Title    string
	Image    imageView
	Price    string
	Details  string
	IsOneOff bool
	IsTaken  bool
	// RequestPath is empty while intake is closed.
	RequestPath string
}

func (h *Handler) buildFlashDesignView(design model.FlashDesign) flashDesignView {
	return flashDesignView{
		ID:       design.ID,
		Title:    design.Title,
		Image:    buildImageView(h.Media.BuildPublicURLs(design.ImageID)),
		Price:    display.FormatMoney(design.PriceMinor, design.Currency),
		Details:  joinDetails(formatSize(design.SizeCm), display.FormatDuration(design.DurationMin)),
		IsOneOff: !design.IsRepeatable,
		IsTaken:  design.IsTaken,
	}
}

// loadRequestableDesign returns nil for an empty rawID, and errFlashDesignUnavailable for a design
// that is unknown, archived or taken.
func (h *Handler) loadRequestableDesign(ctx context.Context, artistID uuid.UUID, rawID string) (*model.FlashDesign, error) {
	if rawID == "" {
		return nil, nil
	}
	designID, err := uuid.Parse(rawID)
	if err != nil {
		return nil, errFlashDesignUnavailable
	}
	design, err := portfolio.LoadFlashDesign(h.DB.WithContext(ctx), artistID, designID)
	if isNotFound(err) || design.IsTaken || design.ArchivedAt != nil {
		return nil, errFlashDesignUnavailable
	}
	if err != nil {
		return nil, err
	}
	return &design, nil
}

func isNotFound(err error) bool {
	return err != nil && apperror.Classify(err).Code == apperror.CodeNotFound
}

func formatSize(sizeCm float64) string { return strconv.FormatFloat(sizeCm, 'f', -1, 64) + " cm" }
