package booking_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

// postManualBooking books Jonas Weber for an hour without messages, except as overrides say.
func postManualBooking(f fixture, overrides JSON) testserver.Response {
	f.t.Helper()
	body := JSON{
		"client":       JSON{"name": "Jonas Weber", "email": "jonas@example.com", "preferredChannel": "email"},
		"startAt":      thirdMondayAt10,
		"durationMin":  60,
		"notifyClient": false,
	}
	maps.Copy(body, overrides)
	maps.DeleteFunc(body, func(_ string, value any) bool { return value == nil })
	return f.Post("/requests", body)
}

func TestCreateManualBooking_ConfirmsWalkInWithoutContact(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	actual := testserver.Decode[contract.BookingRequest](postManualBooking(f, JSON{
		"client": JSON{"name": "Walk-in"}, "startAt": testserver.StartTime.Add(-10 * time.Minute), "notifyClient": true,
	}))

	assert.Equal(t, contract.RequestSourceArtist, actual.Source)
	assert.Equal(t, []string{"new>consultation", "consultation>slotOffered", "slotOffered>confirmed"}, listHistory(actual))
	assert.Equal(t, []contract.RequestAction{"addAppointment", "complete", "cancel"}, actual.AllowedActions)
	assert.Equal(t, []contract.AppointmentAction{"reschedule", "complete", "cancel", "markNoShow"}, actual.Appointments[0].AllowedActions)
}

func TestCreateManualBooking_StoresDetailsForExistingClient(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	clientID := f.CreateRequest(testserver.RequestOptions{}).ClientID

	actual := testserver.Decode[contract.BookingRequest](postManualBooking(f, JSON{
		"client": nil, "clientId": clientID, "idea": " Koi sleeve ", "plannedAppointmentCount": 5, "pricing": JSON{"priceMinor": 200000},
	}))

	assert.Equal(t, clientID, actual.ClientID)
	assert.Equal(t, "Koi sleeve", actual.Idea)
	assert.Equal(t, 5, actual.PlannedAppointmentCount)
	assert.Equal(t, new(int64(200000)), actual.Billing.PriceMinor)
}

func TestCreateManualBooking_SendsConfirmationAndRemindersWhenAsked(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	actual := testserver.Decode[contract.BookingRequest](postManualBooking(f, JSON{"notifyClient": true}))

	assert.Equal(t, 1, f.countRows("messages", ""))
	assert.Equal(t, []string{"week", "day", "aftercare", "followup"}, f.listPendingSendKinds(actual))
}

func TestCreateManualBooking_SendsNothingUnlessAsked(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	actual := testserver.Decode[contract.BookingRequest](postManualBooking(f, nil))

	assert.Zero(t, f.countRows("messages", ""))
	assert.Empty(t, f.listPendingSendKinds(actual))
}

func TestCreateManualBooking_RepeatedIDAddsNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	overrides := JSON{"id": uuid.New()}
	postManualBooking(f, overrides).RequireStatus(http.StatusCreated)

	postManualBooking(f, overrides).RequireStatus(http.StatusCreated)

	assert.Len(t, f.listJuneAppointments(), 1)
	assert.Equal(t, 1, f.countRows("clients", ""))
}

func TestCreateManualBooking_OverlapStoresNoClient(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.bookAppointment(thirdMondayAt10)

	assert.Equal(t, "slot_unavailable", postManualBooking(f, nil).DecodeProblem().Code)
	assert.Zero(t, f.countRows("clients", "name = 'Jonas Weber'"))
}

func TestCreateManualBooking_RequiresExactlyOneClient(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, "clientId", getRefusedField(postManualBooking(f, JSON{"client": nil})))
	assert.Equal(t, "clientId", getRefusedField(postManualBooking(f, JSON{"clientId": uuid.New()})))
}

func TestCreateManualBooking_NestsFieldErrorsOfNewClient(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := postManualBooking(f, JSON{"client": JSON{"name": "Jonas", "email": "jonas"}})

	assert.Equal(t, "client.email", getRefusedField(response))
}
