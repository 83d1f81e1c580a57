package booking

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/model"
	"needlebook/server/internal/token"
)

// RequestPatch changes the fields that are not nil.
type RequestPatch struct {
	IsShortlisted           *bool
	PlannedAppointmentCount *int
}

// UpdateRequest applies patch to a request.
func (s *Service) UpdateRequest(ctx context.Context, artistID, requestID uuid.UUID, patch RequestPatch) (Detail, error) {
	err := s.mutateRequest(ctx, artistID, requestID, func(tx *gorm.DB, locked *lockedRequest) error {
		if patch.IsShortlisted != nil {
			locked.request.IsShortlisted = *patch.IsShortlisted
		}
		if patch.PlannedAppointmentCount == nil {
			return nil
		}
		return s.setPlannedAppointmentCount(tx, &locked.request, *patch.PlannedAppointmentCount)
	})
	if err != nil {
		return Detail{}, err
	}
	return s.GetDetail(ctx, artistID, requestID)
}

// setPlannedAppointmentCount also synchronises the sends, because count decides which appointment has the follow-up.
func (s *Service) setPlannedAppointmentCount(tx *gorm.DB, request *model.BookingRequest, count int) error {
	if err := tx.Model(request).Update("planned_appointment_count", count).Error; err != nil {
		return fmt.Errorf("set planned appointment count of request %s to %d: %w", request.ID, count, err)
	}
	return s.Automations.SyncSends(tx, request.ID)
}

// buildRequest returns an unsaved request in the status new, without a client.
func (s *Service) buildRequest(id uuid.UUID, owner model.Artist, source model.RequestSource) model.BookingRequest {
	now := s.Clock.Now()
	return model.BookingRequest{
		ID:                      id,
		ArtistID:                owner.ID,
		Source:                  source,
		Status:                  model.RequestNew,
		PageToken:               token.Generate(),
		ReplyToken:              token.Generate(),
		PlannedAppointmentCount: 1,
		Currency:                owner.Currency,
		SubmittedAt:             now,
		UpdatedAt:               now,
	}
}

// trimToOptional returns text without surrounding space, or nil when it is blank.
func trimToOptional(text string) *string {
	trimmed := strings.TrimSpace(text)
	if trimmed == "" {
		return nil
	}
	return &trimmed
}
