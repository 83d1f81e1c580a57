package artist

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/clock"
	"needlebook/server/internal/model"
)

// closingGracePeriod is how long after closing a form that was already open is accepted. Switching
// the intake back on within it continues the same opening, so the waitlist is not mailed again.
const closingGracePeriod = 30 * time.Minute

// ErrNotAcceptingRequests answers a post to an unpublished profile or a closed intake.
var ErrNotAcceptingRequests = apperror.New(apperror.CodeIntakeClosed, "Not accepting requests")

// IntakeInput sets the intake. The dates apply to model.IntakeScheduled alone.
type IntakeInput struct {
	Mode     model.IntakeMode
	OpensAt  *time.Time
	ClosesAt *time.Time
}

// Intake is the stored setting and its present effect.
type Intake struct {
	IntakeInput
	IsOpen bool
}

// IsIntakeOpen reports whether the intake is open at now, whether or not the profile is published.
func IsIntakeOpen(artist model.Artist, now time.Time) bool {
	if artist.IntakeMode != model.IntakeScheduled {
		return artist.IntakeMode == model.IntakeOpen
	}
	return !isOpeningPending(artist, now) && !isScheduleOver(artist, now)
}

// AcceptsSubmission reports whether a form that was served at formOpenedAt may be submitted at now.
func AcceptsSubmission(artist model.Artist, formOpenedAt, now time.Time) bool {
	if !artist.Published || artist.DeletionRequestedAt != nil {
		return false
	}
	if IsIntakeOpen(artist, now) {
		return true
	}
	closedAt := getLastClosing(artist, now)
	return isInGracePeriod(closedAt, now) && !formOpenedAt.IsZero() && !formOpenedAt.After(*closedAt)
}

// GetIntake returns the intake of an artist.
func (s *Service) GetIntake(ctx context.Context, artistID uuid.UUID) (Intake, error) {
	artist, err := Load(s.DB.WithContext(ctx), artistID)
	if err != nil {
		return Intake{}, err
	}
	return Intake{
		IntakeInput: IntakeInput{Mode: artist.IntakeMode, OpensAt: artist.IntakeOpensAt, ClosesAt: artist.IntakeClosesAt},
		IsOpen:      IsIntakeOpen(artist, s.Clock.Now()),
	}, nil
}

// UpdateIntake opens, closes or schedules the intake.
func (s *Service) UpdateIntake(ctx context.Context, artistID uuid.UUID, input IntakeInput) error {
	switch {
	case input.Mode != model.IntakeScheduled:
		input.OpensAt, input.ClosesAt = nil, nil
	case input.OpensAt == nil && input.ClosesAt == nil:
		return apperror.NewFieldError("intakeOpensAt", "Choose when your books open or close.")
	case input.OpensAt != nil && clock.IsDistant(*input.OpensAt, s.Clock.Now()):
		return apperror.NewFieldError("intakeOpensAt", "Choose an opening time within 5 years of today.")
	case input.ClosesAt != nil && clock.IsDistant(*input.ClosesAt, s.Clock.Now()):
		return apperror.NewFieldError("intakeClosesAt", "Choose a closing time within 5 years of today.")
	case input.OpensAt != nil && input.ClosesAt != nil && !input.ClosesAt.After(*input.OpensAt):
		return apperror.NewFieldError("intakeClosesAt", "Choose a closing time after your books open.")
	}
	return RunLocked(s.DB.WithContext(ctx), artistID, func(tx *gorm.DB, artist model.Artist) error {
		return updateArtist(tx, applyIntake(artist, input, s.Clock.Now()))
	})
}

func applyIntake(previous model.Artist, input IntakeInput, now time.Time) model.Artist {
	updated := previous
	updated.IntakeMode, updated.IntakeOpensAt, updated.IntakeClosesAt = input.Mode, input.OpensAt, input.ClosesAt
	wasOpen, isOpen := IsIntakeOpen(previous, now), IsIntakeOpen(updated, now)

	updated.IntakeClosedAt = getLastClosing(previous, now)
	if wasOpen && !isOpen {
		updated.IntakeClosedAt = &now
	}
	isReopened := !wasOpen && isOpen && !isInGracePeriod(updated.IntakeClosedAt, now)
	if isReopened || isOpeningPending(updated, now) {
		updated.IntakeOpeningNumber++
	}
	return updated
}

func isOpeningPending(artist model.Artist, now time.Time) bool {
	return artist.IntakeOpensAt != nil && now.Before(*artist.IntakeOpensAt)
}

func isScheduleOver(artist model.Artist, now time.Time) bool {
	return artist.IntakeClosesAt != nil && !now.Before(*artist.IntakeClosesAt)
}

func isInGracePeriod(closedAt *time.Time, now time.Time) bool {
	return closedAt != nil && now.Sub(*closedAt) <= closingGracePeriod
}

// getLastClosing returns when the intake last closed, by date or by switch, or nil if it never has.
func getLastClosing(artist model.Artist, now time.Time) *time.Time {
	if isScheduleOver(artist, now) && (artist.IntakeClosedAt == nil || artist.IntakeClosesAt.After(*artist.IntakeClosedAt)) {
		return artist.IntakeClosesAt
	}
	return artist.IntakeClosedAt
}
