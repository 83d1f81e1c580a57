package booking_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/contract"
	"needlebook/server/internal/model"
	"needlebook/server/test/testserver"
)

func setMondayHours(f fixture, minNoticeDays int) {
	f.t.Helper()
	f.Put("/availability", JSON{
		"rules":          []JSON{{"weekday": 1, "startMin": 600, "endMin": 1080}},
		"granularityMin": 60,
		"minNoticeDays":  minNoticeDays,
		"horizonDays":    30,
	}).RequireStatus(http.StatusOK)
}

func getFirstFreeStart(f fixture) time.Time {
	f.t.Helper()
	return testserver.Decode[contract.SlotList](f.Get("/slots?durationMin=60")).Items[0].StartAt
}

func TestPickSlot_ConfirmsSlotOfferedAfterNoticeAndFillsCalendar(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Server.Clock.Set(mondayAt10.AddDate(0, 0, -1))
	setMondayHours(f, 2)
	offer := f.OfferSlots(f.submitRequest(), 60, getFirstFreeStart(f))

	require.NoError(t, f.pickSlot(offer, offer.Starts[0]))

	assert.Equal(t, contract.RequestStatusConfirmed, f.GetRequest(offer.RequestID).Status)
	actual := f.listJuneAppointments()
	require.Len(t, actual, 1)
	assert.Equal(t, secondMondayAt10, actual[0].StartAt)
	assert.Equal(t, "Maya Okafor", actual[0].ClientName)
}

func TestPickSlot_RejectsStartThatWasNotOffered(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	offer := f.OfferSlots(f.submitRequest(), 60, mondayAt10)

	err := f.pickSlot(offer, mondayAt11)

	assert.Equal(t, []string{"startAt"}, listErrorFields(err))
	assert.Equal(t, contract.RequestStatusSlotOffered, f.GetRequest(offer.RequestID).Status)
}

func TestPickSlot_RepeatOfSameStartSucceedsWithoutSideEffects(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	offer := f.OfferSlots(f.submitRequest(), 60, mondayAt10)

	actual := f.pickConcurrently([]contract.SlotOffer{offer, offer})

	assert.Equal(t, map[apperror.Code]int{"": 2}, actual)
	assert.Len(t, f.listMessages(offer.RequestID, model.MessageStatus), 1)
	assert.Equal(t, 1, f.countRows("notifications", "kind = 'slotPicked'"))
}

func TestPickSlot_RejectsSecondStartOfPickedOffer(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	offer := f.OfferSlots(f.submitRequest(), 60, mondayAt10, mondayAt14)
	require.NoError(t, f.pickSlot(offer, mondayAt10))

	assert.Equal(t, apperror.CodeConflict, getErrorCode(f.pickSlot(offer, mondayAt14)))
	assert.Equal(t, mondayAt10, f.getOfferView(offer).Appointment.StartAt)
}

func TestPickSlot_TakenStartLeavesRemainingChoices(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	offer := f.OfferSlots(f.submitRequest(), 60, mondayAt10, mondayAt14)
	f.bookAppointment(mondayAt10)

	err := f.pickSlot(offer, mondayAt10)

	assert.Equal(t, "Slot no longer available", apperror.Classify(err).Detail)
	assert.Equal(t, []time.Time{mondayAt14}, f.getOfferView(offer).FreeStarts)
}

func TestPickSlot_RejectsStartThatHasPassed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	startAt := testserver.StartTime.Add(time.Hour)
	offer := f.OfferSlots(f.submitRequest(), 60, startAt)
	f.Server.Clock.Set(startAt.Add(time.Minute))

	assert.Equal(t, apperror.CodeSlotUnavailable, getErrorCode(f.pickSlot(offer, startAt)))
}

func TestPickSlot_ExpiresOverdueOffer(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	offer := f.OfferSlots(f.submitRequest(), 60, mondayAt10)
	f.Server.Clock.Set(testserver.StartTime.Add(73 * time.Hour))

	err := f.pickSlot(offer, mondayAt10)

	assert.Equal(t, "Offer expired", apperror.Classify(err).Detail)
	assert.Equal(t, contract.RequestStatusConsultation, f.GetRequest(offer.RequestID).Status)
}

func TestPickSlot_StartsDepositTerm(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	body := JSON{"starts": []time.Time{mondayAt10}, "durationMin": 60, "pricing": JSON{"depositMinor": 10000}}
	offer := testserver.Decode[contract.SlotOffer](f.postOffer(f.submitRequest(), body))
	f.Server.Clock.Set(testserver.ParseTime("2027-06-02T12:00:00Z"))

	require.NoError(t, f.pickSlot(offer, mondayAt10))

	assert.Equal(t, new(testserver.ParseTime("2027-06-04T12:00:00Z")), f.GetRequest(offer.RequestID).Billing.DepositDueAt)
	assert.Equal(t, contract.DepositStateDue, f.listJuneAppointments()[0].DepositState)
}

func TestPickSlot_OneOfTwentyOverlappingPicksSucceeds(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	offers := make([]contract.SlotOffer, 20)
	for index := range offers {
		offers[index] = f.OfferSlots(f.submitRequest(), 180, thirdMondayAt10.Add(time.Duration(index%3)*time.Hour))
	}

	actual := f.pickConcurrently(offers)

	assert.Equal(t, map[apperror.Code]int{"": 1, apperror.CodeSlotUnavailable: 19}, actual)
	assert.Len(t, f.listJuneAppointments(), 1)
	assert.Equal(t, 4, f.countRows("scheduled_sends", ""))
}

func TestPickSlot_SucceedsOnTimeOfCancelledBooking(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	setMondayHours(f, 0)
	f.changeStatus(f.bookAppointment(mondayAt10).RequestID, "cancelled")

	offer := f.OfferSlots(f.submitAs("Jonas Weber"), 60, getFirstFreeStart(f))

	assert.NoError(t, f.pickSlot(offer, mondayAt10))
}

func TestPickSlot_RaceWithCancelLeavesNoScheduledAppointment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	offer := f.OfferSlots(f.bookAppointment(mondayAt10).RequestID, 60, secondMondayAt10)

	pickResult := make(chan error)
	go func() { pickResult <- f.pickSlot(offer, secondMondayAt10) }()
	f.changeStatus(offer.RequestID, "cancelled")

	assert.Contains(t, []apperror.Code{"", apperror.CodeOfferExpired}, getErrorCode(<-pickResult))
	assert.Empty(t, f.listJuneAppointments())
}

func TestPickSlot_AddsAppointmentToConfirmedRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	body := JSON{"starts": []time.Time{secondMondayAt10}, "durationMin": 30, "kind": "touchUp"}
	offer := testserver.Decode[contract.SlotOffer](f.postOffer(f.bookAppointment(mondayAt10).RequestID, body))

	require.NoError(t, f.pickSlot(offer, secondMondayAt10))

	actual := f.GetRequest(offer.RequestID)
	require.Len(t, actual.Appointments, 2)
	assert.Equal(t, contract.AppointmentKindTouchUp, actual.Appointments[1].Kind)
	assert.Len(t, actual.StatusChanges, 3)
}

func TestPickSlot_MovesAppointmentOverItsOwnTime(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookAppointment(mondayAt11)
	body := JSON{"starts": []time.Time{mondayAt10}, "durationMin": 120, "appointmentId": appointment.ID}
	offer := testserver.Decode[contract.SlotOffer](f.postOffer(appointment.RequestID, body))

	require.NoError(t, f.pickSlot(offer, mondayAt10))

	actual := f.listJuneAppointments()
	require.Len(t, actual, 1)
	assert.Equal(t, appointment.ID, actual[0].ID)
	assert.Equal(t, mondayAt10, actual[0].StartAt)
}

func TestPickSlot_DoesNotFindOfferOfDeletedArtist(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	offer := f.OfferSlots(f.submitRequest(), 60, mondayAt10)
	require.NoError(t, f.Server.DB.Exec("UPDATE artists SET deletion_requested_at = ?", testserver.StartTime).Error)

	assert.Equal(t, apperror.CodeNotFound, getErrorCode(f.pickSlot(offer, mondayAt10)))
}
