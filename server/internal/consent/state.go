package consent

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/model"
)

// State says whether the client of an appointment has signed.
type State string

// The values of State.
const (
	StateNotRequired State = "notRequired"
	StateUnsigned    State = "unsigned"
	StateSigned      State = "signed"
	StateUnderage    State = "underage"
	// StateAnsweredYes is the record of an adult who answered Yes to a health question.
	StateAnsweredYes State = "answeredYes"
)

// Status is the consent state of one appointment, with its record once it is signed.
type Status struct {
	State    State
	RecordID *uuid.UUID
}

// LoadStates returns the status of each of appointments, keyed by appointment ID, in one statement.
func LoadStates(db *gorm.DB, artistID uuid.UUID, appointments []model.Appointment) (map[uuid.UUID]Status, error) {
	statuses := make(map[uuid.UUID]Status, len(appointments))
	if len(appointments) == 0 {
		return statuses, nil
	}
	appointmentIDs := make([]uuid.UUID, len(appointments))
	for index, appointment := range appointments {
		appointmentIDs[index] = appointment.ID
	}

	var rows []struct {
		IsEnabled     bool
		RecordID      *uuid.UUID
		AppointmentID *uuid.UUID
		IsUnderage    bool
		HasYesAnswer  bool
	}
	// database.MatchOwnedIDs gives the reason for IS NOT DISTINCT FROM.
	err := db.Raw(`
		SELECT settings.is_enabled, records.id AS record_id, records.appointment_id, records.is_underage,
		       jsonb_path_match(records.answers, '$.*.boolean == true') IS TRUE AS has_yes_answer
		FROM consent_settings settings
		LEFT JOIN consent_records records ON records.artist_id IS NOT DISTINCT FROM settings.artist_id AND records.appointment_id IN ?
		WHERE settings.artist_id = ?`, appointmentIDs, artistID).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load consent states of artist %s: %w", artistID, err)
	}

	isEnabled := len(rows) > 0 && rows[0].IsEnabled
	for _, appointment := range appointments {
		state := StateNotRequired
		if isEnabled && appointment.Status == model.AppointmentScheduled && appointment.Kind != model.AppointmentConsultation {
			state = StateUnsigned
		}
		statuses[appointment.ID] = Status{State: state}
	}
	for _, row := range rows {
		if row.AppointmentID == nil {
			continue
		}
		state := StateSigned
		if row.IsUnderage {
			state = StateUnderage
		} else if row.HasYesAnswer {
			state = StateAnsweredYes
		}
		statuses[*row.AppointmentID] = Status{State: state, RecordID: row.RecordID}
	}
	return statuses, nil
}
