package booking

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/form"
	"needlebook/server/internal/model"
	"needlebook/server/internal/portfolio"
)

var errFlashDesignArchived = apperror.New(apperror.CodeFlashTaken, "This design is no longer available.")

// IsAnsweredByFlashDesign reports whether question needs no answer when a design is attached.
func IsAnsweredByFlashDesign(question model.Question) bool {
	return form.HasPreset(question, model.PresetIdea) || form.HasPreset(question, model.PresetSize)
}

// attachFlashDesign fills the summary and the price of request from a design that is still on offer.
func attachFlashDesign(db *gorm.DB, request *model.BookingRequest, designID uuid.UUID) error {
	design, err := portfolio.LoadFlashDesign(db, request.ArtistID, designID)
	if err != nil {
		return err
	}
	if design.ArchivedAt != nil {
		return errFlashDesignArchived
	}
	if design.IsTaken {
		return portfolio.ErrFlashTaken
	}
	request.FlashDesignID = &design.ID
	request.Idea, request.SizeCm, request.CoverImageID = design.Title, &design.SizeCm, &design.ImageID
	if design.Currency == request.Currency {
		request.PriceMinor = &design.PriceMinor
	}
	return nil
}

// checkFlashDesignAvailable refuses an unconfirmed request whose one-off design another request has taken.
func checkFlashDesignAvailable(db *gorm.DB, request model.BookingRequest) error {
	if request.FlashDesignID == nil || request.Status == model.RequestConfirmed {
		return nil
	}
	design, err := portfolio.LoadFlashDesign(db, request.ArtistID, *request.FlashDesignID)
	if err == nil && design.IsTaken {
		return portfolio.ErrFlashTaken
	}
	return err
}

// ReleaseRequest frees the one-off design of a confirmed request that is about to be erased. The
// design of a completed request has been tattooed and stays taken.
func (s *Service) ReleaseRequest(tx *gorm.DB, request model.BookingRequest) error {
	if request.Status != model.RequestConfirmed {
		return nil
	}
	return releaseFlashDesign(tx, request)
}

// releaseFlashDesign frees the design that request took, unless an appointment has tattooed it.
func releaseFlashDesign(tx *gorm.DB, request model.BookingRequest) error {
	if request.FlashDesignID == nil {
		return nil
	}
	appointments, err := loadAppointments(tx, request.ID)
	if err != nil || slices.ContainsFunc(appointments, isCompletedWork) {
		return err
	}
	return portfolio.ReleaseFlashDesign(tx, *request.FlashDesignID)
}
