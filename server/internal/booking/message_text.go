package booking

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"needlebook/server/internal/display"
	"needlebook/server/internal/model"
	"needlebook/server/internal/payment"
	"needlebook/server/internal/placeholder"
)

// receiptText repeats nothing that the client typed, because anyone can submit any address.
const receiptText = "Thank you, your request has arrived. I'll look at it and get back to you here."

// StatusMessageTemplates are the default texts that the artist can edit before they are sent.
type StatusMessageTemplates struct {
	Decline                 string
	Cancellation            string
	AppointmentCancellation string
}

var defaultTemplates = StatusMessageTemplates{
	Decline: "Hi {client_name}, thank you for thinking of me. I'm sorry, but I can't take on this tattoo. " +
		"I hope you find the right artist for it.",
	Cancellation: "Hi {client_name}, your booking with {artist_name} has been cancelled. " +
		"If you have any questions, just reply to this message.",
	AppointmentCancellation: "Hi {client_name}, your appointment on {date} at {time} has been cancelled. " +
		"If you have any questions, just reply to this message.",
}

var nounByAppointmentKind = map[model.AppointmentKind]string{
	model.AppointmentTattoo:       "appointment",
	model.AppointmentConsultation: "consultation",
	model.AppointmentTouchUp:      "touch-up",
}

// GetStatusMessageTemplates returns the default texts. With a requestID, the names are filled in.
func (s *Service) GetStatusMessageTemplates(ctx context.Context, artistID uuid.UUID, requestID *uuid.UUID) (StatusMessageTemplates, error) {
	if requestID == nil {
		return defaultTemplates, nil
	}
	summary, err := s.GetSummary(ctx, artistID, *requestID)
	if err != nil {
		return StatusMessageTemplates{}, err
	}
	owner, requester, err := loadParticipants(s.DB.WithContext(ctx), summary.BookingRequest)
	if err != nil {
		return StatusMessageTemplates{}, err
	}
	values := placeholder.NewValues(owner, requester, nil)
	values.Date, values.Time = "{date}", "{time}"
	return StatusMessageTemplates{
		Decline:                 placeholder.Render(defaultTemplates.Decline, values),
		Cancellation:            placeholder.Render(defaultTemplates.Cancellation, values),
		AppointmentCancellation: placeholder.Render(defaultTemplates.AppointmentCancellation, values),
	}, nil
}

func formatOffer(locked *lockedRequest, offer model.SlotOffer, billing payment.Billing) string {
	formatter := display.NewArtistFormatter(locked.artist)
	introduction := "Hi %s, here is when I can do your %s (%s):"
	if offer.AppointmentID != nil {
		introduction = "Hi %s, I can move your %s (%s) to:"
	}
	lines := make([]string, len(offer.Starts))
	for index, startAt := range offer.Starts {
		lines[index] = formatter.FormatDateTime(startAt)
	}
	deadline := "by " + formatter.FormatDateTime(offer.ExpiresAt)
	if offer.GetPickDeadline().Before(offer.ExpiresAt) {
		deadline = "soon"
	}
	return joinParagraphs(
		fmt.Sprintf(introduction,
			display.FormatFirstName(locked.client.Name), nounByAppointmentKind[offer.Kind], display.FormatDuration(offer.DurationMin)),
		strings.Join(lines, "\n"),
		formatBilling(formatter, billing, offer.Kind),
		fmt.Sprintf("Please pick %s. A time is yours once you have picked it.", deadline),
	)
}

func formatConfirmation(locked *lockedRequest, appointment model.Appointment, billing payment.Billing) string {
	return joinParagraphs(
		formatAppointmentNotice(locked, appointment, "is confirmed for"),
		formatBilling(display.NewArtistFormatter(locked.artist), billing, appointment.Kind),
	)
}

func formatReschedule(locked *lockedRequest, appointment model.Appointment) string {
	return formatAppointmentNotice(locked, appointment, "has moved to")
}

func formatFurtherCancellation(locked *lockedRequest, appointment model.Appointment) string {
	return fmt.Sprintf("Your %s on %s is cancelled too.", nounByAppointmentKind[appointment.Kind], formatStart(locked.artist, appointment))
}

// formatAppointmentNotice states the time, duration and address of appointment. predicate leads to the time.
func formatAppointmentNotice(locked *lockedRequest, appointment model.Appointment, predicate string) string {
	notice := fmt.Sprintf("Hi %s, your %s %s %s. Please allow %s.",
		display.FormatFirstName(locked.client.Name), nounByAppointmentKind[appointment.Kind], predicate,
		formatStart(locked.artist, appointment), display.FormatDuration(int(appointment.EndAt.Sub(appointment.StartAt).Minutes())))
	if appointment.Address == "" {
		return notice
	}
	return joinParagraphs(notice, "Where: "+appointment.Address)
}

func formatStart(owner model.Artist, appointment model.Appointment) string {
	return display.TimeFormatter{Timezone: appointment.Timezone, ClockFormat: owner.ClockFormat}.FormatDateTime(appointment.StartAt)
}

// formatBilling returns the price and the outstanding deposit, or "" when there is neither. It omits
// the price unless kind is a tattoo, because it would read as the price of a touch-up or consultation.
func formatBilling(formatter display.TimeFormatter, billing payment.Billing, kind model.AppointmentKind) string {
	var sentences []string
	if billing.PriceMinor != nil && kind == model.AppointmentTattoo {
		sentences = append(sentences, fmt.Sprintf("The total price is %s.", display.FormatMoney(*billing.PriceMinor, billing.Currency)))
	}
	deposit := display.FormatMoney(billing.DepositOutstandingMinor, billing.Currency)
	switch {
	case billing.DepositState == payment.DepositPending:
		sentences = append(sentences, fmt.Sprintf("A deposit of %s is due once you have picked a time.", deposit))
	case billing.DepositOutstandingMinor > 0 && billing.DepositDueAt != nil:
		sentences = append(sentences, fmt.Sprintf("A deposit of %s is due by %s. The details are on your booking page.",
			deposit, formatter.FormatDateTime(*billing.DepositDueAt)))
	}
	return strings.Join(sentences, " ")
}

// joinParagraphs skips empty paragraphs.
func joinParagraphs(paragraphs ...string) string {
	return strings.Join(slices.DeleteFunc(paragraphs, func(paragraph string) bool { return paragraph == "" }), "\n\n")
}
