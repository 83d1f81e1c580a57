package automation_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/delivery"
	"needlebook/server/test/fakechannel"
	"needlebook/server/test/testserver"
)

// The default appointment is 20 days after testserver.StartTime, from 14:00 to 16:00 in Berlin.
var (
	appointmentStart = testserver.ParseTime("2027-06-21T12:00:00Z")
	weekDueAt        = testserver.ParseTime("2027-06-14T08:00:00Z")
	dayDueAt         = testserver.ParseTime("2027-06-20T08:00:00Z")
	aftercareDueAt   = testserver.ParseTime("2027-06-21T16:00:00Z")
	followupDueAt    = testserver.ParseTime("2027-08-02T08:00:00Z")
	allPending       = []string{"pending", "pending", "pending", "pending"}
)

// fixture is a confirmed request with one appointment of two hours.
type fixture struct {
	server        *testserver.Server
	artist        *testserver.Artist
	request       contract.BookingRequest
	requestPath   string
	appointmentID uuid.UUID
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	return newFixtureFor(testserver.Start(t).CreateArtist(), testserver.RequestOptions{}, appointmentStart)
}

func newFixtureFor(artist *testserver.Artist, options testserver.RequestOptions, startAt time.Time) fixture {
	request := artist.ConfirmRequest(artist.CreateRequest(options).ID, startAt, 120)
	artist.Server.RunJobs()
	return fixture{
		server: artist.Server, artist: artist, request: request,
		requestPath: "/requests/" + request.ID.String(), appointmentID: request.Appointments[0].ID,
	}
}

// listOutcomes returns the skip reason, or else the state, of each send in due order.
func listOutcomes(artist *testserver.Artist, appointmentID uuid.UUID) []string {
	var outcomes []string
	for _, send := range artist.ListScheduledSends(appointmentID) {
		if send.State == contract.ScheduledSendStateSkipped {
			outcomes = append(outcomes, string(*send.SkipReason))
		} else {
			outcomes = append(outcomes, string(send.State))
		}
	}
	return outcomes
}

func (f fixture) listOutcomes() []string { return listOutcomes(f.artist, f.appointmentID) }

func (f fixture) listDueTimes() []string {
	var dueTimes []string
	for _, send := range f.artist.ListScheduledSends(f.appointmentID) {
		dueTimes = append(dueTimes, send.DueAt.Format("01-02T15:04Z07"))
	}
	return dueTimes
}

// listEnvelopes returns the accepted envelopes of automations.
func (f fixture) listEnvelopes() []fakechannel.Accepted {
	return slices.DeleteFunc(f.server.Channel.ListAccepted(), func(accepted fakechannel.Accepted) bool {
		return accepted.Purpose != delivery.PurposeReminder && accepted.Purpose != delivery.PurposeNewMessage
	})
}

func (f fixture) refuseWeekReminder(refusal error) {
	f.server.Channel.SetRefusal(refusal)
	f.server.SetClock(weekDueAt)
	f.server.Channel.SetRefusal(nil)
}

func (f fixture) updateAutomation(kind string, isEnabled bool, template string) {
	f.artist.Put("/automations/"+kind, testserver.JSON{"enabled": isEnabled, "template": template}).RequireStatus(http.StatusOK)
}

func (f fixture) changeRequestStatus(status string) {
	f.artist.Post(f.requestPath+"/status-changes", testserver.JSON{"to": status}).RequireStatus(http.StatusOK)
}

func (f fixture) changeAppointmentStatus(appointmentID uuid.UUID, body testserver.JSON) {
	f.artist.Post("/appointments/"+appointmentID.String()+"/status-changes", body).RequireStatus(http.StatusOK)
}

func (f fixture) moveAppointment(startAt time.Time) {
	body := testserver.JSON{"startAt": startAt, "endAt": startAt.Add(2 * time.Hour)}
	f.artist.Patch("/appointments/"+f.appointmentID.String(), body).RequireStatus(http.StatusOK)
}

// addAppointment books an appointment two weeks after the first.
func (f fixture) addAppointment(kind string) uuid.UUID {
	body := testserver.JSON{"startAt": appointmentStart.AddDate(0, 0, 14), "durationMin": 60, "kind": kind}
	return testserver.Decode[contract.Appointment](f.artist.Post(f.requestPath+"/appointments", body)).ID
}
