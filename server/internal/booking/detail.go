package booking

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/client"
	"needlebook/server/internal/form"
	"needlebook/server/internal/model"
	"needlebook/server/internal/payment"
	"needlebook/server/internal/portfolio"
)

const defaultDurationMin = 120

// Detail is everything that the artist sees of one request.
type Detail struct {
	Summary
	Client client.Detail
	// Answers follow the questions of the form version that the client saw.
	Answers []form.Answer
	// StatusChanges are oldest first.
	StatusChanges        []model.StatusChange
	AllowedActions       []RequestAction
	OpenOffer            *model.SlotOffer
	Appointments         []AppointmentView
	SuggestedDurationMin int
	Billing              payment.Billing
	FlashDesign          *model.FlashDesign
}

// offerHistory is what the offers of a request contribute to its views.
type offerHistory struct {
	// openOffer is nil unless an offer can still be picked.
	openOffer *model.SlotOffer
	// lastDurationMin is 0 before the first offer.
	lastDurationMin int
}

// GetDetail returns one request of artistID.
func (s *Service) GetDetail(ctx context.Context, artistID, requestID uuid.UUID) (Detail, error) {
	summary, err := s.GetSummary(ctx, artistID, requestID)
	if err != nil {
		return Detail{}, err
	}
	db := s.DB.WithContext(ctx)
	detail := Detail{Summary: summary, SuggestedDurationMin: defaultDurationMin}
	if detail.Client, err = s.Clients.Get(ctx, artistID, summary.ClientID); err != nil {
		return Detail{}, err
	}
	if detail.Answers, err = loadAnswers(db, requestID); err != nil {
		return Detail{}, err
	}
	if err := db.Order("sequence").Find(&detail.StatusChanges, "request_id = ?", requestID).Error; err != nil {
		return Detail{}, fmt.Errorf("load status changes of request %s: %w", requestID, err)
	}
	if detail.Billing, err = s.Payments.LoadBilling(db, summary.BookingRequest); err != nil {
		return Detail{}, err
	}
	contactsByClientID, err := s.Clients.ResolveContacts(db, []model.Client{detail.Client.Client})
	if err != nil {
		return Detail{}, err
	}
	isClientReachable := contactsByClientID[summary.ClientID].Refusal == nil
	if err := s.addAppointmentViews(db, &detail, isClientReachable); err != nil {
		return Detail{}, err
	}
	if summary.FlashDesignID != nil {
		design, err := portfolio.LoadFlashDesign(db, artistID, *summary.FlashDesignID)
		if err != nil {
			return Detail{}, err
		}
		detail.FlashDesign, detail.SuggestedDurationMin = &design, design.DurationMin
	}

	offers, err := s.loadOfferHistory(db, requestID)
	if err != nil {
		return Detail{}, err
	}
	detail.OpenOffer = offers.openOffer
	detail.SuggestedDurationMin = cmp.Or(offers.lastDurationMin, detail.SuggestedDurationMin)
	detail.AllowedActions = listRequestActions(summary.Status, offers.openOffer != nil, isClientReachable)
	return detail, nil
}

// addAppointmentViews sets the appointments and the planned count of detail, whose billing is loaded.
func (s *Service) addAppointmentViews(db *gorm.DB, detail *Detail, isClientReachable bool) error {
	appointments, err := loadAppointments(db, detail.ID)
	if err != nil || len(appointments) == 0 {
		return err
	}
	detail.PlannedAppointmentCount = CountPlannedAppointments(detail.BookingRequest, appointments)
	detail.Appointments, err = s.buildAppointmentViews(db, detail.ArtistID, appointments, map[uuid.UUID]requestContext{
		detail.ID: {
			summary:           detail.Summary,
			appointments:      appointments,
			depositState:      detail.Billing.DepositState,
			isClientReachable: isClientReachable,
		},
	})
	return err
}

func (s *Service) loadOfferHistory(db *gorm.DB, requestID uuid.UUID) (offerHistory, error) {
	var latest model.SlotOffer
	err := db.Order("state = 'open' DESC, created_at DESC, id DESC").Limit(1).Find(&latest, "request_id = ?", requestID).Error
	if err != nil {
		return offerHistory{}, fmt.Errorf("load latest slot offer of request %s: %w", requestID, err)
	}
	history := offerHistory{lastDurationMin: latest.DurationMin}
	if latest.State == model.OfferOpen && !s.isExpiryDue(latest) {
		history.openOffer = &latest
	}
	return history, nil
}

func loadAnswers(db *gorm.DB, requestID uuid.UUID) ([]form.Answer, error) {
	var rows []struct {
		model.Question
		Value model.AnswerValue `gorm:"serializer:json"`
	}
	err := db.Table("answers").Select("questions.*, answers.value").
		Joins("JOIN questions ON questions.id = answers.question_id").
		Order("questions.position").Find(&rows, "answers.request_id = ?", requestID).Error
	if err != nil {
		return nil, fmt.Errorf("load answers of request %s: %w", requestID, err)
	}
	answers := make([]form.Answer, len(rows))
	for index, row := range rows {
		answers[index] = form.Answer{Question: row.Question, Value: row.Value}
	}
	return answers, nil
}
