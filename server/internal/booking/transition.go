package booking

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
)

type transition struct {
	from, to model.RequestStatus
}

// nextStatusesByStatus is the transition table. Every recorded status change is one of its steps.
var nextStatusesByStatus = map[model.RequestStatus][]model.RequestStatus{
	model.RequestNew:          {model.RequestConsultation, model.RequestDeclined},
	model.RequestConsultation: {model.RequestSlotOffered, model.RequestDeclined},
	model.RequestSlotOffered:  {model.RequestConfirmed, model.RequestConsultation},
	model.RequestConfirmed:    {model.RequestCompleted, model.RequestCancelled},
}

// intermediateStatusesByShortcut lists the statuses through which one action passes a request.
var intermediateStatusesByShortcut = map[transition][]model.RequestStatus{
	{model.RequestNew, model.RequestSlotOffered}:        {model.RequestConsultation},
	{model.RequestNew, model.RequestConfirmed}:          {model.RequestConsultation, model.RequestSlotOffered},
	{model.RequestConsultation, model.RequestConfirmed}: {model.RequestSlotOffered},
	{model.RequestSlotOffered, model.RequestDeclined}:   {model.RequestConsultation},
}

var descriptionByStatus = map[model.RequestStatus]string{
	model.RequestNew:          "is still new",
	model.RequestConsultation: "is in consultation",
	model.RequestSlotOffered:  "has an open offer",
	model.RequestConfirmed:    "is already confirmed",
	model.RequestCompleted:    "is already completed",
	model.RequestDeclined:     "has been declined",
	model.RequestCancelled:    "has been cancelled",
}

func newTransitionError(current model.RequestStatus) error {
	return apperror.New(apperror.CodeInvalidTransition,
		fmt.Sprintf("That isn't possible, because this request %s.", descriptionByStatus[current]))
}

// findStatusPath returns the statuses that a request enters on its way, ending with to.
func findStatusPath(from, to model.RequestStatus) ([]model.RequestStatus, error) {
	intermediateStatuses, isShortcut := intermediateStatusesByShortcut[transition{from, to}]
	if !isShortcut && !slices.Contains(nextStatusesByStatus[from], to) {
		return nil, newTransitionError(from)
	}
	return append(slices.Clone(intermediateStatuses), to), nil
}

// transitionRequest moves request to the status to and records each step. The last step takes
// the client-generated changeID, if there is one.
func (s *Service) transitionRequest(tx *gorm.DB, request *model.BookingRequest, to model.RequestStatus, changeID *uuid.UUID) error {
	path, err := findStatusPath(request.Status, to)
	if err != nil {
		return err
	}
	changes := buildStatusChanges(*request, path, s.Clock.Now())
	changes[len(changes)-1].ID = database.ResolveID(changeID)

	if err := tx.Create(&changes).Error; err != nil {
		return fmt.Errorf("record status changes of request %s: %w", request.ID, err)
	}
	if err := tx.Model(request).Update("status", to).Error; err != nil {
		return fmt.Errorf("set status of request %s to %s: %w", request.ID, to, err)
	}
	request.Status = to
	return nil
}

// buildStatusChanges returns one unsaved row for each step from the status of request along path.
func buildStatusChanges(request model.BookingRequest, path []model.RequestStatus, now time.Time) []model.StatusChange {
	changes := make([]model.StatusChange, len(path))
	from := request.Status
	for index, to := range path {
		changes[index] = model.StatusChange{ID: database.NewID(), RequestID: request.ID, FromStatus: from, ToStatus: to, ChangedAt: now}
		from = to
	}
	return changes
}
