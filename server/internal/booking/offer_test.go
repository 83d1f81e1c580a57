package booking_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/client"
	"needlebook/server/internal/contract"
	"needlebook/server/internal/model"
	"needlebook/server/test/testserver"
)

func TestCreateOffer_RecordsEachStepFromNew(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	offer := f.OfferSlots(f.submitRequest(), 180, mondayAt10)

	actual := f.GetRequest(offer.RequestID)
	assert.Equal(t, []string{"new>consultation", "consultation>slotOffered"}, listHistory(actual))
	assert.Equal(t, &offer, actual.OpenOffer)
}

func TestCreateOffer_SendsSortedDistinctStarts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	offer := f.OfferSlots(f.submitRequest(), 180, mondayAt14, mondayAt10, mondayAt14)

	actual := f.listMessages(offer.RequestID, model.MessageOffer)
	require.Len(t, actual, 1)
	assert.Equal(t, "Hi Maya, here is when I can do your appointment (3 hours):\n\n"+
		"Monday 7 June at 10:00 (Berlin time)\nMonday 7 June at 14:00 (Berlin time)\n\n"+
		"Please pick by Friday 4 June at 09:00 (Berlin time). A time is yours once you have picked it.", actual[0].Body)
}

func TestCreateOffer_NamesNoDeadlineAfterLastStart(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	offer := f.OfferSlots(f.submitRequest(), 60, f.Server.Clock.Now().AddDate(0, 0, 2))

	assert.Contains(t, f.listMessages(offer.RequestID, model.MessageOffer)[0].Body, "Please pick soon.")
}

func TestCreateOffer_OmitsTattooPriceForTouchUp(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.ConfirmRequest(f.submitRequest(), mondayAt10, 60).ID

	f.Post("/requests/"+requestID.String()+"/slot-offers", testserver.JSON{
		"starts": []time.Time{mondayAt14}, "durationMin": 60, "kind": model.AppointmentTouchUp, "pricing": testserver.JSON{"priceMinor": 42000},
	}).RequireStatus(http.StatusCreated)

	assert.NotContains(t, f.listMessages(requestID, model.MessageOffer)[0].Body, "€420")
}

func TestCreateOffer_ReplacesOpenOffer(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first := f.OfferSlots(f.submitRequest(), 60, mondayAt10)

	second := f.OfferSlots(first.RequestID, 60, mondayAt14)

	assert.Equal(t, model.OfferWithdrawn, f.getOfferView(first).Offer.State)
	assert.Equal(t, &second, f.GetRequest(first.RequestID).OpenOffer)
}

func TestCreateOffer_RepeatedIDReturnsFirstOffer(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.submitRequest()
	body := JSON{"id": uuid.New(), "starts": []time.Time{mondayAt10}, "durationMin": 60}
	expected := testserver.Decode[contract.SlotOffer](f.postOffer(requestID, body))

	actual := testserver.Decode[contract.SlotOffer](f.postOffer(requestID, body))

	assert.Equal(t, expected, actual)
	assert.Len(t, f.listMessages(requestID, model.MessageOffer), 1)
}

func TestCreateOffer_NamesUnavailableStartAndKeepsOpenOffer(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.bookAppointment(mondayAt14)
	offer := f.OfferSlots(f.submitRequest(), 60, mondayAt10)

	response := f.postOffer(offer.RequestID, JSON{"starts": []time.Time{mondayAt11, mondayAt14}, "durationMin": 60})

	assert.Equal(t, "Monday 7 June at 14:00 (Berlin time) is no longer available. Choose another time.", response.DecodeProblem().Detail)
	assert.Equal(t, &offer, f.GetRequest(offer.RequestID).OpenOffer)
}

func TestCreateOffer_RefusesOptedOutClient(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.CreateRequest(testserver.RequestOptions{})
	optedOut := client.Contact{Channel: model.ChannelEmail, Address: "maya@example.com"}
	require.NoError(t, f.Server.Services.Clients.SetOptOut(f.Server.DB, f.ID, optedOut, true))

	response := f.postOffer(request.ID, JSON{"starts": []time.Time{mondayAt10}, "durationMin": 60})

	assert.Equal(t, "client_unreachable", response.DecodeProblem().Code)
	assert.Equal(t, []contract.RequestAction{"moveToConsultation", "confirm", "decline"}, f.GetRequest(request.ID).AllowedActions)
}

func TestGetRequest_SuggestsDurationOfLastOffer(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	offer := f.OfferSlots(f.submitRequest(), 240, mondayAt10)

	assert.Equal(t, 240, f.changeStatus(offer.RequestID, "consultation").SuggestedDurationMin)
}

func TestWithdrawOffer_ReturnsRequestToConsultation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	offer := f.OfferSlots(f.submitRequest(), 60, mondayAt10)

	f.Delete("/slot-offers/" + offer.ID.String()).RequireStatus(http.StatusNoContent)

	actual := f.GetRequest(offer.RequestID)
	assert.Equal(t, contract.RequestStatusConsultation, actual.Status)
	assert.Nil(t, actual.OpenOffer)
}

func TestWithdrawOffer_RefusesPickedOffer(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	offer := f.OfferSlots(f.submitRequest(), 60, mondayAt10)
	require.NoError(t, f.pickSlot(offer, mondayAt10))

	assert.Equal(t, "invalid_transition", f.Delete("/slot-offers/"+offer.ID.String()).DecodeProblem().Code)
}

func TestRejectOffer_ReturnsToConsultationAndPostsNoteOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	offer := f.OfferSlots(f.submitRequest(), 60, mondayAt10)

	for range 2 {
		require.NoError(t, f.bookings.RejectOffer(t.Context(), offer.Token, " Fridays are better "))
	}

	assert.Equal(t, contract.RequestStatusConsultation, f.GetRequest(offer.RequestID).Status)
	assert.Equal(t, []string{"None of these times work for me.\n\nFridays are better"}, f.listMessageBodies(offer.RequestID, model.MessageChat))
}

func TestGetOfferByToken_ExpiresOfferCreated73HoursAgo(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	offer := f.OfferSlots(f.submitRequest(), 60, mondayAt10)
	f.Server.Clock.Set(testserver.StartTime.Add(73 * time.Hour))

	actual := f.getOfferView(offer)

	assert.Equal(t, model.OfferExpired, actual.Offer.State)
	assert.Equal(t, contract.RequestStatusConsultation, f.GetRequest(offer.RequestID).Status)
}

func TestGetOfferByToken_DoesNotFindUnknownToken(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.OfferSlots(f.submitRequest(), 60, mondayAt10)

	for _, offerToken := range []string{"", "unknown"} {
		_, err := f.bookings.GetOfferByToken(t.Context(), offerToken)
		assert.Equal(t, apperror.CodeNotFound, getErrorCode(err))
	}
}

func TestExpireOffers_KeepsOfferUntil72Hours(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	offer := f.OfferSlots(f.submitRequest(), 60, mondayAt10)

	f.Server.AdvanceClock(72*time.Hour - time.Second)

	assert.Equal(t, contract.RequestStatusSlotOffered, f.GetRequest(offer.RequestID).Status)
}

func TestExpireOffers_ConcurrentSweepsExpireAndNotifyOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	offer := f.OfferSlots(f.submitRequest(), 60, mondayAt10)
	f.Server.Clock.Set(testserver.StartTime.Add(72 * time.Hour))

	var group sync.WaitGroup
	for range 3 {
		group.Go(func() { assert.NoError(t, f.bookings.ExpireOffers(t.Context())) })
	}
	group.Wait()

	assert.Equal(t, []string{"slotOffered>consultation"}, listHistory(f.GetRequest(offer.RequestID))[2:])
	assert.Equal(t, 1, f.countRows("notifications", "kind = 'offerExpired'"))
}

func TestExpireOffers_LeavesConfirmedRequestConfirmed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	offer := f.OfferSlots(f.bookAppointment(mondayAt10).RequestID, 60, secondMondayAt10)

	f.Server.AdvanceClock(73 * time.Hour)

	assert.Equal(t, 1, f.countRows("slot_offers", "state = 'expired'"))
	assert.Equal(t, contract.RequestStatusConfirmed, f.GetRequest(offer.RequestID).Status)
}

func TestGetClientView_ReturnsAppointmentsAndOpenOffer(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookAppointment(mondayAt10)
	offer := f.OfferSlots(appointment.RequestID, 60, secondMondayAt10)

	actual, err := f.bookings.GetClientView(t.Context(), f.Server.LoadRequestRow(offer.RequestID).PageToken)

	require.NoError(t, err)
	require.Len(t, actual.Appointments, 1)
	assert.Equal(t, appointment.ID, actual.Appointments[0].ID)
	assert.Equal(t, offer.ID, actual.OpenOffer.ID)
}
