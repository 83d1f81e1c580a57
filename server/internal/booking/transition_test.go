package booking_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/model"
	"needlebook/server/test/testserver"
)

func createRequestInStatus(f fixture, status string, startAt time.Time) uuid.UUID {
	f.t.Helper()
	requestID := f.submitRequest()
	switch status {
	case "consultation", "declined":
		f.changeStatus(requestID, status)
	case "slotOffered":
		f.OfferSlots(requestID, 60, startAt)
	case "confirmed":
		f.ConfirmRequest(requestID, startAt, 60)
	case "completed", "cancelled":
		f.ConfirmRequest(requestID, startAt, 60)
		f.changeStatus(requestID, status)
	}
	return requestID
}

func TestChangeStatus_FollowsTransitionTable(t *testing.T) {
	t.Parallel()
	// A target that is missing from a row is refused and records nothing.
	expectedSteps := map[string]map[string][]string{
		"new": {
			"consultation": {"new>consultation"},
			"confirmed":    {"new>consultation", "consultation>slotOffered", "slotOffered>confirmed"},
			"declined":     {"new>declined"},
		},
		"consultation": {
			"confirmed": {"consultation>slotOffered", "slotOffered>confirmed"},
			"declined":  {"consultation>declined"},
		},
		"slotOffered": {
			"consultation": {"slotOffered>consultation"},
			"confirmed":    {"slotOffered>confirmed"},
			"declined":     {"slotOffered>consultation", "consultation>declined"},
		},
		"confirmed": {"completed": {"confirmed>completed"}, "cancelled": {"confirmed>cancelled"}},
		"completed": {},
		"declined":  {},
		"cancelled": {},
	}
	for from := range expectedSteps {
		t.Run(from, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			for index, to := range slices.Sorted(maps.Keys(expectedSteps)) {
				startAt := mondayAt10.AddDate(0, 0, index)
				requestID := createRequestInStatus(f, from, startAt)
				initialHistory := listHistory(f.GetRequest(requestID))

				response := f.postStatusChange(requestID, JSON{"to": to, "startAt": startAt, "durationMin": 60})

				actual := f.GetRequest(requestID)
				assert.Equal(t, append(initialHistory, expectedSteps[from][to]...), listHistory(actual), to)
				if expectedSteps[from][to] == nil {
					assert.Equal(t, "invalid_transition", response.DecodeProblem().Code, to)
				} else {
					assert.Equal(t, to, string(actual.Status))
				}
			}
		})
	}
}

func TestCreateOffer_RefusesFinalStatuses(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, status := range []string{"declined", "cancelled", "completed"} {
		response := f.postOffer(createRequestInStatus(f, status, mondayAt10), JSON{"starts": []time.Time{mondayAt14}, "durationMin": 60})
		assert.Equal(t, "invalid_transition", response.DecodeProblem().Code, status)
	}
}

func TestGetRequest_ListsAllowedActionsOfEachStatus(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	startAt := mondayAt10
	for status, expected := range map[string][]contract.RequestAction{
		"new":          {"moveToConsultation", "offerSlot", "confirm", "decline", "sendMessage"},
		"consultation": {"offerSlot", "confirm", "decline", "sendMessage"},
		"slotOffered":  {"offerSlot", "confirm", "decline", "withdrawOffer", "sendMessage"},
		"confirmed":    {"offerSlot", "addAppointment", "complete", "cancel", "sendMessage"},
		"completed":    {"sendMessage"},
		"declined":     {"sendMessage"},
		"cancelled":    {"sendMessage"},
	} {
		startAt = startAt.AddDate(0, 0, 1)
		assert.Equal(t, expected, f.GetRequest(createRequestInStatus(f, status, startAt)).AllowedActions, status)
	}
}

func TestChangeStatus_RepeatedIDChangesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestID := f.submitRequest()
	body := JSON{"id": uuid.New(), "to": "confirmed", "startAt": mondayAt10, "durationMin": 60}
	expected := testserver.Decode[contract.BookingRequest](f.postStatusChange(requestID, body))

	actual := testserver.Decode[contract.BookingRequest](f.postStatusChange(requestID, body))

	assert.Equal(t, expected, actual)
	assert.Len(t, f.listMessages(requestID, model.MessageStatus), 1)
}

func TestOperations_DoNotFindIDsOfAnotherArtist(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookAppointment(mondayAt10)
	requestID := appointment.RequestID
	offer := f.OfferSlots(requestID, 60, mondayAt14)
	other := f.createOtherArtist()
	slot := JSON{"startAt": mondayAt11, "durationMin": 60, "kind": "tattoo", "notifyClient": true, "clientId": f.GetRequest(requestID).ClientID}

	for operation, response := range map[string]testserver.Response{
		"get":                other.Get(buildRequestPath(requestID, "")),
		"update":             other.Patch(buildRequestPath(requestID, ""), JSON{"isShortlisted": true}),
		"change status":      other.postStatusChange(requestID, JSON{"to": "cancelled"}),
		"get templates":      other.Get("/status-message-templates?requestId=" + requestID.String()),
		"create offer":       other.postOffer(requestID, JSON{"starts": offer.Starts, "durationMin": 60}),
		"offer new dates":    other.postOffer(other.submitRequest(), JSON{"starts": offer.Starts, "durationMin": 60, "appointmentId": appointment.ID}),
		"withdraw offer":     other.Delete("/slot-offers/" + offer.ID.String()),
		"book client":        other.Post("/requests", slot),
		"add appointment":    other.Post(buildRequestPath(requestID, "/appointments"), slot),
		"reschedule":         other.patchAppointmentStart(appointment.ID, mondayAt11),
		"cancel appointment": other.postAppointmentStatus(appointment.ID, JSON{"to": "cancelled"}),
	} {
		assert.Equal(t, http.StatusNotFound, response.Status, operation)
	}
}
