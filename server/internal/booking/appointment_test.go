package booking_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/model"
	"needlebook/server/test/testserver"
)

func TestAddAppointment_NumbersOnlyTattoosThatAreNotCancelled(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.bookAppointment(thirdMondayAt10).RequestID
	f.addAppointment(requestID, "consultation", mondayAt10)
	cancelled := f.addAppointment(requestID, "tattoo", mondayAt14)
	f.postAppointmentStatus(cancelled.ID, JSON{"to": "cancelled"}).RequireStatus(http.StatusOK)

	f.addAppointment(requestID, "tattoo", secondMondayAt10)

	var actual []string
	for _, appointment := range f.GetRequest(requestID).Appointments {
		actual = append(actual, fmt.Sprintf("%d of %d", appointment.Ordinal, appointment.PlannedAppointmentCount))
	}
	assert.Equal(t, []string{"0 of 2", "0 of 2", "1 of 2", "2 of 2"}, actual)
}

func TestAddAppointment_RefusesUnconfirmedRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.Post(buildRequestPath(f.submitRequest(), "/appointments"), JSON{"startAt": mondayAt10, "durationMin": 60, "kind": "tattoo"})

	assert.Equal(t, "invalid_transition", response.DecodeProblem().Code)
}

func TestAddAppointment_RepeatedIDAddsNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := buildRequestPath(f.bookAppointment(mondayAt10).RequestID, "/appointments")
	body := JSON{"id": uuid.New(), "startAt": mondayAt14, "durationMin": 60, "kind": "tattoo"}
	f.Post(path, body).RequireStatus(http.StatusCreated)

	f.Post(path, body).RequireStatus(http.StatusCreated)

	assert.Len(t, f.listJuneAppointments(), 2)
}

func TestListAppointments_CountsOrdinalAcrossRangeBoundary(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.bookAppointment(testserver.ParseTime("2027-05-10T08:00:00Z")).RequestID
	f.Patch(buildRequestPath(requestID, ""), JSON{"plannedAppointmentCount": 5}).RequireStatus(http.StatusOK)
	f.addAppointment(requestID, "tattoo", mondayAt10)

	actual := f.listJuneAppointments()

	require.Len(t, actual, 1)
	assert.Equal(t, 2, actual[0].Ordinal)
	assert.Equal(t, 5, actual[0].PlannedAppointmentCount)
}

func TestListAppointments_UsesHalfOpenRange(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	overlapping := f.bookAppointment(testserver.ParseTime("2027-05-31T23:30:00Z"))
	f.bookAppointment(testserver.ParseTime("2027-07-01T00:00:00Z"))

	assert.Equal(t, []contract.Appointment{overlapping}, f.listJuneAppointments())
}

func TestReschedule_TellsClientOnceWhenRepeated(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookAppointment(mondayAt10)

	for range 2 {
		f.patchAppointmentStart(appointment.ID, mondayAt14).RequireStatus(http.StatusOK)
	}

	expected := []string{"Hi Maya, your appointment has moved to Monday 7 June at 14:00 (Berlin time). Please allow 1 hour."}
	assert.Equal(t, expected, f.listMessageBodies(appointment.RequestID, model.MessageStatus)[1:])
}

func TestReschedule_RefusesOverlapWithAnotherAppointment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookAppointment(mondayAt10)
	f.bookAppointment(mondayAt14)

	assert.Equal(t, "slot_unavailable", f.patchAppointmentStart(appointment.ID, mondayAt14).DecodeProblem().Code)
}

func TestReschedule_RefusesDurationOutOfBounds(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := "/appointments/" + f.bookAppointment(mondayAt10).ID.String()

	for _, duration := range []time.Duration{-time.Hour, 0, 14 * time.Minute, 25 * time.Hour} {
		assert.Equal(t, "endAt", getRefusedField(f.Patch(path, JSON{"startAt": mondayAt14, "endAt": mondayAt14.Add(duration)})), duration)
	}
}

func TestInvitations_KeepOneUIDThroughReschedulesAndCancellation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookAppointment(mondayAt10)

	f.patchAppointmentStart(appointment.ID, mondayAt11).RequireStatus(http.StatusOK)
	f.patchAppointmentStart(appointment.ID, mondayAt14).RequireStatus(http.StatusOK)
	f.changeStatus(appointment.RequestID, "cancelled")

	actual := f.listMessages(appointment.RequestID, model.MessageStatus)
	require.Len(t, actual, 4)
	for sequence, expectedMethod := range []string{"REQUEST", "REQUEST", "REQUEST", "CANCEL"} {
		assert.Equal(t, expectedMethod, actual[sequence].Calendar.Method)
		assert.Contains(t, actual[sequence].Calendar.Content, "UID:"+appointment.ID.String())
		assert.Contains(t, actual[sequence].Calendar.Content, fmt.Sprintf("SEQUENCE:%d\r\n", sequence))
	}
}

func TestChangeAppointmentStatus_LastAppointmentLeavesRequestOpenForAnother(t *testing.T) {
	t.Parallel()
	for _, to := range []string{"completed", "cancelled"} {
		t.Run(to, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			appointment := f.bookAppointment(mondayAt10)
			f.postAppointmentStatus(appointment.ID, JSON{"to": to}).RequireStatus(http.StatusOK)

			f.addAppointment(appointment.RequestID, "touchUp", thirdMondayAt10)

			assert.Equal(t, []string{to, "scheduled"}, listAppointmentStatuses(f.GetRequest(appointment.RequestID)))
		})
	}
}

func TestChangeAppointmentStatus_WithdrawsOfferOfNewDates(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookAppointment(mondayAt10)
	body := JSON{"starts": []time.Time{mondayAt14}, "durationMin": 60, "appointmentId": appointment.ID}
	offer := testserver.Decode[contract.SlotOffer](f.postOffer(appointment.RequestID, body))

	f.postAppointmentStatus(appointment.ID, JSON{"to": "cancelled"}).RequireStatus(http.StatusOK)

	assert.Equal(t, model.OfferWithdrawn, f.getOfferView(offer).Offer.State)
}

func TestCancelledAppointment_RefusesFurtherChanges(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookAppointment(mondayAt10)
	f.postAppointmentStatus(appointment.ID, JSON{"to": "cancelled"}).RequireStatus(http.StatusOK)

	for _, response := range []testserver.Response{
		f.postAppointmentStatus(appointment.ID, JSON{"to": "scheduled"}),
		f.postAppointmentStatus(appointment.ID, JSON{"to": "completed"}),
		f.patchAppointmentStart(appointment.ID, mondayAt14),
	} {
		assert.Equal(t, "invalid_transition", response.DecodeProblem().Code)
	}
}

func TestMarkNoShow_StaysInCalendarWithoutMessagingClient(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookAppointment(mondayAt10)
	f.Server.Clock.Set(mondayAt11)

	f.postAppointmentStatus(appointment.ID, JSON{"to": "cancelled", "isNoShow": true}).RequireStatus(http.StatusOK)

	actual := f.listJuneAppointments()
	require.Len(t, actual, 1)
	assert.True(t, actual[0].IsNoShow)
	assert.Len(t, f.listMessages(appointment.RequestID, model.MessageStatus), 1)
}

func TestMarkNoShow_IsRefusedBeforeStart(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookAppointment(mondayAt10)

	response := f.postAppointmentStatus(appointment.ID, JSON{"to": "cancelled", "isNoShow": true})

	assert.Equal(t, "invalid_transition", response.DecodeProblem().Code)
	assert.Equal(t, []contract.AppointmentAction{"reschedule", "offerSlot", "complete", "cancel"}, appointment.AllowedActions)
}
