package booking_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/contract"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/model"
	"needlebook/server/test/fakechannel"
	"needlebook/server/test/testserver"
)

func TestConfirm_SendsOneMessageWithTimeAddressAndDeposit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Patch("/profile", JSON{"studioAddress": "Weserstraße 12, Berlin"}).RequireStatus(http.StatusOK)
	requestID := f.submitRequest()

	f.postStatusChange(requestID, JSON{
		"to": "confirmed", "startAt": mondayAt14, "durationMin": 150, "pricing": JSON{"priceMinor": 42000, "depositMinor": 10000},
	}).RequireStatus(http.StatusOK)

	expected := "Hi Maya, your appointment is confirmed for Monday 7 June at 14:00 (Berlin time). Please allow 2 hours 30 minutes.\n\n" +
		"Where: Weserstraße 12, Berlin\n\n" +
		"The total price is €420. A deposit of €100 is due by Thursday 3 June at 09:00 (Berlin time). The details are on your booking page."
	assert.Equal(t, []string{expected}, f.listMessageBodies(requestID, model.MessageStatus))
}

func TestConfirm_RequiresStartAndDuration(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.submitRequest()

	assert.Equal(t, "startAt", getRefusedField(f.postStatusChange(requestID, JSON{"to": "confirmed", "durationMin": 60})))
	assert.Equal(t, "durationMin", getRefusedField(f.postStatusChange(requestID, JSON{"to": "confirmed", "startAt": mondayAt10})))
}

func TestConfirm_RefusesOverlapAndKeepsStatus(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.bookAppointment(mondayAt11)
	requestID := f.submitRequest()

	response := f.postStatusChange(requestID, JSON{"to": "confirmed", "startAt": mondayAt10, "durationMin": 61})

	assert.Equal(t, "slot_unavailable", response.DecodeProblem().Code)
	assert.Equal(t, contract.RequestStatusNew, f.GetRequest(requestID).Status)
}

func TestChangeStatus_WithdrawsOpenOffer(t *testing.T) {
	t.Parallel()
	for _, to := range []string{"consultation", "confirmed", "declined"} {
		t.Run(to, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			offer := f.OfferSlots(f.submitRequest(), 60, mondayAt10)

			f.postStatusChange(offer.RequestID, JSON{"to": to, "startAt": mondayAt14, "durationMin": 60}).RequireStatus(http.StatusOK)

			assert.Equal(t, apperror.CodeOfferExpired, getErrorCode(f.pickSlot(offer, mondayAt10)))
		})
	}
}

func TestDecline_SendsEditedTextAndKeepsReasonPrivate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.submitAs("Ciara O'Neil")

	actual := testserver.Decode[contract.BookingRequest](f.postStatusChange(requestID, JSON{
		"to": "declined", "declineReason": " Not my style ", "message": "Sorry {client_name} & thanks, {artist_name}",
	}))

	assert.Equal(t, new("Not my style"), actual.DeclineReason)
	assert.Equal(t, []string{"Sorry Ciara & thanks, Ink Lab"}, f.listMessageBodies(requestID, model.MessageStatus))
}

func TestDecline_OmitsMessage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, body := range []JSON{{"to": "declined", "notifyClient": false}, {"to": "declined", "message": " "}} {
		requestID := f.submitRequest()
		f.postStatusChange(requestID, body).RequireStatus(http.StatusOK)
		assert.Empty(t, f.listMessages(requestID, model.MessageStatus), body)
	}
}

func TestDecline_RefusesUnknownPlaceholder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.postStatusChange(f.submitRequest(), JSON{"to": "declined", "message": "Sorry {nickname}"})

	assert.Contains(t, response.DecodeProblem().Detail, "{nickname}")
}

func TestGetStatusMessageTemplates_FillsOnlyNames(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	actual := testserver.Decode[contract.StatusMessageTemplates](f.Get("/status-message-templates?requestId=" + f.submitRequest().String()))

	assert.Contains(t, actual.Cancellation, "Hi Maya, your booking with Ink Lab has been cancelled.")
	assert.Contains(t, actual.AppointmentCancellation, "Hi Maya, your appointment on {date} at {time} has been cancelled.")
}

func TestCancel_CancelsScheduledAppointmentsAndSkipsTheirSends(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.bookAppointment(mondayAt10).RequestID
	f.addAppointment(requestID, "tattoo", secondMondayAt10)

	actual := f.changeStatus(requestID, "cancelled")

	assert.Equal(t, []string{"cancelled", "cancelled"}, listAppointmentStatuses(actual))
	assert.Empty(t, f.listPendingSendKinds(actual))
}

func TestCancel_SendsCalendarCancellationForEachUpcomingAppointment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.bookAppointment(mondayAt10).RequestID
	second := f.addAppointment(requestID, "tattoo", secondMondayAt10)
	third := f.addAppointment(requestID, "touchUp", thirdMondayAt10)
	f.Server.Clock.Set(mondayAt14)

	f.changeStatus(requestID, "cancelled")

	actual := f.listMessages(requestID, model.MessageStatus)[3:]
	require.Len(t, actual, 2)
	for index, appointment := range []contract.Appointment{second, third} {
		assert.Equal(t, "CANCEL", actual[index].Calendar.Method)
		assert.Contains(t, actual[index].Calendar.Content, appointment.ID.String())
	}
}

func TestCancel_WithoutMessageStopsRetryOfConfirmation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.submitRequest()
	f.Server.RunJobs()
	f.Server.Channel.SetRefusal(fakechannel.ErrTransient)
	f.ConfirmRequest(requestID, thirdMondayAt10, 60)
	f.Server.RunJobs()
	f.Server.Channel.SetRefusal(nil)

	f.postStatusChange(requestID, JSON{"to": "cancelled", "notifyClient": false}).RequireStatus(http.StatusOK)
	f.Server.AdvanceClock(time.Hour)

	assert.False(t, slices.ContainsFunc(f.Server.Channel.ListAccepted(), func(accepted fakechannel.Accepted) bool {
		return accepted.Purpose == delivery.PurposeAppointmentUpdate
	}))
}

func TestCancel_KeepsCompletedAppointment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookAppointment(mondayAt10)
	f.postAppointmentStatus(appointment.ID, JSON{"to": "completed"}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"completed"}, listAppointmentStatuses(f.changeStatus(appointment.RequestID, "cancelled")))
}

func TestComplete_CompletesOnlyAppointmentEvenBeforeItsStart(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	actual := f.changeStatus(f.bookAppointment(mondayAt10).RequestID, "completed")

	assert.Equal(t, []string{"completed"}, listAppointmentStatuses(actual))
}

func TestComplete_CancelsAppointmentsThatAreNoLongerNeeded(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.bookAppointment(mondayAt10).RequestID
	f.addAppointment(requestID, "tattoo", secondMondayAt10)
	f.Server.Clock.Set(mondayAt11)

	actual := f.changeStatus(requestID, "completed")

	assert.Equal(t, []string{"completed", "cancelled"}, listAppointmentStatuses(actual))
	assert.Contains(t, f.listMessageBodies(requestID, model.MessageStatus)[2], "Monday 14 June at 10:00 (Berlin time) has been cancelled")
}

func TestComplete_KeepsAftercareAndFollowupWhenFinishedEarlierThanPlanned(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.bookAppointment(mondayAt10).RequestID
	f.Patch(buildRequestPath(requestID, ""), JSON{"plannedAppointmentCount": 3}).RequireStatus(http.StatusOK)
	f.Server.SetClock(mondayAt11)

	actual := f.changeStatus(requestID, "completed")

	assert.Equal(t, []string{"aftercare", "followup"}, f.listPendingSendKinds(actual))
}
