package payment

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/artist"
	"needlebook/server/internal/clock"
	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
)

// Pricing is the price and deposit of a request, in minor units of its currency.
type Pricing struct {
	PriceMinor *int64
	// DepositMinor of 0 is stored as no deposit.
	DepositMinor *int64
	// DepositDueAt defaults to DepositDueHours of the artist after confirmation.
	DepositDueAt *time.Time
}

// UpdatePricing replaces the pricing of a request.
func (s *Service) UpdatePricing(ctx context.Context, artistID, requestID uuid.UUID, pricing Pricing) (Billing, error) {
	var billing Billing
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		owner, err := artist.Load(tx, artistID)
		if err != nil {
			return err
		}
		request, err := database.LockOwned[model.BookingRequest](tx, artistID, requestID)
		if err != nil {
			return err
		}
		if err := s.validatePricing(pricing, ""); err != nil {
			return err
		}
		if err := s.storePricing(tx, owner, &request, pricing); err != nil {
			return err
		}
		billing, err = s.LoadBilling(tx, request)
		return err
	})
	return billing, err
}

// ApplyPricing replaces the pricing of request, in its row and in the struct, as part of an offer
// or a booking. Its field errors are nested under "pricing". The caller holds the lock on request.
func (s *Service) ApplyPricing(tx *gorm.DB, owner model.Artist, request *model.BookingRequest, pricing Pricing) error {
	if err := s.validatePricing(pricing, "pricing."); err != nil {
		return err
	}
	return s.storePricing(tx, owner, request, pricing)
}

// StartDepositTerm gives the deposit of request the default due date, unless it has one.
// The caller confirms request in tx.
func (s *Service) StartDepositTerm(tx *gorm.DB, owner model.Artist, request *model.BookingRequest) error {
	if request.DepositMinor == nil || request.DepositDueAt != nil {
		return nil
	}
	request.DepositDueAt = s.computeDefaultDueDate(owner)
	return updateRequest(tx, *request, map[string]any{"deposit_due_at": request.DepositDueAt})
}

func (s *Service) validatePricing(pricing Pricing, fieldPrefix string) error {
	if pricing.PriceMinor != nil && pricing.DepositMinor != nil && *pricing.DepositMinor > *pricing.PriceMinor {
		return apperror.NewFieldError(fieldPrefix+"depositMinor", "The deposit can't be more than the price.")
	}
	if pricing.DepositDueAt != nil && clock.IsDistant(*pricing.DepositDueAt, s.Clock.Now()) {
		return apperror.NewFieldError(fieldPrefix+"depositDueAt", "Choose a due date within 5 years of today.")
	}
	return nil
}

func (s *Service) storePricing(tx *gorm.DB, owner model.Artist, request *model.BookingRequest, pricing Pricing) error {
	if pricing.DepositMinor != nil && *pricing.DepositMinor == 0 {
		pricing.DepositMinor = nil
	}
	request.DepositDueAt = s.resolveDueDate(owner, *request, pricing)
	request.PriceMinor, request.DepositMinor = pricing.PriceMinor, pricing.DepositMinor
	if classifyDueDate(request.DepositDueAt, s.Clock.Now()) != DepositOverdue {
		request.OverdueNotifiedAt = nil
	}
	if request.DepositMinor == nil {
		request.DepositReportedAt, request.DepositRemindedAt = nil, nil
	}
	if err := SupersedeReminders(tx, request.ID); err != nil {
		return err
	}
	return updateRequest(tx, *request, map[string]any{
		"price_minor":         request.PriceMinor,
		"deposit_minor":       request.DepositMinor,
		"deposit_due_at":      request.DepositDueAt,
		"deposit_reported_at": request.DepositReportedAt,
		"deposit_reminded_at": request.DepositRemindedAt,
		"overdue_notified_at": request.OverdueNotifiedAt,
	})
}

// resolveDueDate returns the due date that request has under pricing. A running term continues
// unless the deposit is raised, so that an increase is never overdue at once.
func (s *Service) resolveDueDate(owner model.Artist, request model.BookingRequest, pricing Pricing) *time.Time {
	switch {
	case pricing.DepositMinor == nil:
		return nil
	case pricing.DepositDueAt != nil:
		return new(pricing.DepositDueAt.UTC())
	case request.Status != model.RequestConfirmed:
		return nil
	case request.DepositDueAt != nil && request.DepositMinor != nil && *pricing.DepositMinor <= *request.DepositMinor:
		return request.DepositDueAt
	default:
		return s.computeDefaultDueDate(owner)
	}
}

func (s *Service) computeDefaultDueDate(owner model.Artist) *time.Time {
	return new(s.Clock.Now().Add(time.Duration(owner.DepositDueHours) * time.Hour))
}
