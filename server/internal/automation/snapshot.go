package automation

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/chat"
	"needlebook/server/internal/client"
	"needlebook/server/internal/model"
	"needlebook/server/internal/placeholder"
)

// snapshot is a send with the current state of everything that its rules and template read.
type snapshot struct {
	send        model.ScheduledSend
	automation  model.Automation
	thread      chat.Thread
	recipient   client.Resolution
	appointment model.Appointment
	// requestAppointments holds every appointment of the request, appointment included.
	requestAppointments []model.Appointment
}

type automationKey struct {
	artistID uuid.UUID
	kind     model.AutomationKind
}

func (s snapshot) renderBody() string {
	return placeholder.Render(s.automation.Template, placeholder.NewValues(s.thread.Artist, s.thread.Client, &s.appointment))
}

// loadSnapshots returns one snapshot per send, in three statements. threads holds their requests.
func (s *Service) loadSnapshots(db *gorm.DB, sends []model.ScheduledSend, threads []chat.Thread) ([]snapshot, error) {
	var requestIDs, artistIDs []uuid.UUID
	var clients []model.Client
	threadsByID := map[uuid.UUID]chat.Thread{}
	for _, thread := range threads {
		requestIDs = append(requestIDs, thread.ID)
		artistIDs = append(artistIDs, thread.ArtistID)
		clients = append(clients, thread.Client)
		threadsByID[thread.ID] = thread
	}

	recipientsByClientID, err := s.Clients.ResolveContacts(db, clients)
	if err != nil {
		return nil, err
	}
	automationsByKey, err := loadAutomations(db, artistIDs)
	if err != nil {
		return nil, err
	}
	appointments, err := loadAppointments(db, requestIDs)
	if err != nil {
		return nil, err
	}
	appointmentsByID := map[uuid.UUID]model.Appointment{}
	appointmentsByRequestID := map[uuid.UUID][]model.Appointment{}
	for _, appointment := range appointments {
		appointmentsByID[appointment.ID] = appointment
		appointmentsByRequestID[appointment.RequestID] = append(appointmentsByRequestID[appointment.RequestID], appointment)
	}

	snapshots := make([]snapshot, len(sends))
	for index, send := range sends {
		appointment, exists := appointmentsByID[send.AppointmentID]
		if !exists {
			return nil, fmt.Errorf("load appointment %s: %w", send.AppointmentID, gorm.ErrRecordNotFound)
		}
		thread := threadsByID[send.RequestID]
		snapshots[index] = snapshot{
			send:                send,
			automation:          automationsByKey[automationKey{artistID: thread.ArtistID, kind: send.Kind}],
			thread:              thread,
			recipient:           recipientsByClientID[thread.ClientID],
			appointment:         appointment,
			requestAppointments: appointmentsByRequestID[send.RequestID],
		}
	}
	return snapshots, nil
}

func loadAutomations(db *gorm.DB, artistIDs []uuid.UUID) (map[automationKey]model.Automation, error) {
	var automations []model.Automation
	if err := db.Find(&automations, "artist_id IN ?", artistIDs).Error; err != nil {
		return nil, fmt.Errorf("load automations of %d artists: %w", len(artistIDs), err)
	}
	automationsByKey := make(map[automationKey]model.Automation, len(automations))
	for _, automation := range automations {
		automationsByKey[automationKey{artistID: automation.ArtistID, kind: automation.Kind}] = automation
	}
	return automationsByKey, nil
}

func loadAppointments(db *gorm.DB, requestIDs []uuid.UUID) ([]model.Appointment, error) {
	var appointments []model.Appointment
	if err := db.Find(&appointments, "request_id IN ?", requestIDs).Error; err != nil {
		return nil, fmt.Errorf("load appointments of %d requests: %w", len(requestIDs), err)
	}
	return appointments, nil
}
