package booking

import (
	"cmp"
	"strings"

	"gorm.io/gorm"

	"needlebook/server/internal/chat"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/model"
	"needlebook/server/internal/placeholder"
)

// MessageOptions is the choice of the artist about a decline or cancellation message.
type MessageOptions struct {
	NotifyClient bool
	// Template replaces the default text and may hold placeholders. A blank one omits the message.
	Template *string
}

func (o MessageOptions) isOmitted() bool {
	return !o.NotifyClient || (o.Template != nil && strings.TrimSpace(*o.Template) == "")
}

func (o MessageOptions) validateTemplate(field string) error {
	if o.isOmitted() || o.Template == nil {
		return nil
	}
	return placeholder.Validate(field, *o.Template)
}

// renderBody returns the text for the client of locked, or "" for an omitted message. appointment may be nil.
func (o MessageOptions) renderBody(defaultTemplate string, locked *lockedRequest, appointment *model.Appointment) string {
	if o.isOmitted() {
		return ""
	}
	template := strings.TrimSpace(*cmp.Or(o.Template, &defaultTemplate))
	return placeholder.Render(template, placeholder.NewValues(locked.artist, locked.client, appointment))
}

func (s *Service) postOffer(tx *gorm.DB, locked *lockedRequest, offer model.SlotOffer) error {
	billing, err := s.Payments.LoadBilling(tx, locked.request)
	if err != nil {
		return err
	}
	_, err = s.Chats.Post(tx, chat.Outgoing{
		Request: locked.request,
		Client:  locked.client,
		Kind:    model.MessageOffer,
		Purpose: delivery.PurposeOffer,
		Body:    formatOffer(locked, offer, billing),
		OfferID: &offer.ID,
	})
	return err
}

func (s *Service) postConfirmation(tx *gorm.DB, locked *lockedRequest, appointment model.Appointment) error {
	billing, err := s.Payments.LoadBilling(tx, locked.request)
	if err != nil {
		return err
	}
	return s.postAppointmentUpdate(tx, locked, appointment, formatConfirmation(locked, appointment, billing))
}

// postAppointmentUpdate sends body with the calendar invitation of appointment. An empty body sends
// nothing, but still stops the retries of earlier updates, which are now out of date.
func (s *Service) postAppointmentUpdate(tx *gorm.DB, locked *lockedRequest, appointment model.Appointment, body string) error {
	supersessionKey := "appointment:" + appointment.ID.String()
	if body == "" {
		return chat.Supersede(tx, appointment.RequestID, supersessionKey)
	}
	_, err := s.Chats.Post(tx, chat.Outgoing{
		Request:         locked.request,
		Client:          locked.client,
		Kind:            model.MessageStatus,
		Purpose:         delivery.PurposeAppointmentUpdate,
		Body:            body,
		Calendar:        s.Calendars.BuildInvitation(locked.artist, locked.client, locked.request, appointment),
		SupersessionKey: supersessionKey,
	})
	return err
}

// postRequestUpdate sends a status message that concerns no appointment. An empty body sends nothing.
func (s *Service) postRequestUpdate(tx *gorm.DB, locked *lockedRequest, body string) (isQueued bool, err error) {
	if body == "" {
		return false, nil
	}
	return s.Chats.Post(tx, chat.Outgoing{
		Request: locked.request,
		Client:  locked.client,
		Kind:    model.MessageStatus,
		Purpose: delivery.PurposeNewMessage,
		Body:    body,
	})
}

func (s *Service) postDecline(tx *gorm.DB, locked *lockedRequest, message MessageOptions) (isQueued bool, err error) {
	return s.postRequestUpdate(tx, locked, message.renderBody(defaultTemplates.Decline, locked, nil))
}

// postRequestCancellation sends message with the first of the cancelled appointments that has not
// ended. An email carries one invitation, so each further one gets a short message of its own.
func (s *Service) postRequestCancellation(tx *gorm.DB, locked *lockedRequest, cancelled []model.Appointment, message MessageOptions) error {
	if message.isOmitted() {
		return nil
	}
	if len(cancelled) == 0 {
		_, err := s.postRequestUpdate(tx, locked, message.renderBody(defaultTemplates.Cancellation, locked, nil))
		return err
	}
	for len(cancelled) > 1 && cancelled[0].EndAt.Before(s.Clock.Now()) {
		cancelled = cancelled[1:]
	}
	body := message.renderBody(defaultTemplates.Cancellation, locked, &cancelled[0])
	if err := s.postAppointmentUpdate(tx, locked, cancelled[0], body); err != nil {
		return err
	}
	for _, appointment := range cancelled[1:] {
		if err := s.postAppointmentUpdate(tx, locked, appointment, formatFurtherCancellation(locked, appointment)); err != nil {
			return err
		}
	}
	return nil
}
