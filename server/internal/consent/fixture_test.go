package consent_test

import (
	"testing"

	"github.com/google/uuid"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

const consentText = "I agree to be tattooed."

// fixture is a confirmed request of an artist who asks for consent.
type fixture struct {
	*testserver.Server
	artist    *testserver.Artist
	requestID uuid.UUID
}

// startFixture books Monday 7 June 2027, 14:00 to 17:00 in Berlin.
func startFixture(t *testing.T) fixture {
	t.Helper()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	artist.EnableConsent(consentText)
	request := artist.CreateRequest(testserver.RequestOptions{})
	artist.ConfirmRequest(request.ID, testserver.ParseTime("2027-06-07T12:00:00Z"), 180)
	return fixture{Server: server, artist: artist, requestID: request.ID}
}

func startSignedFixture(t *testing.T) fixture {
	t.Helper()
	f := startFixture(t)
	f.SignConsentForm(f.requestID)
	return f
}

func (f fixture) addAppointment(kind, startAt string) {
	testserver.Decode[contract.Appointment](f.artist.Post("/requests/"+f.requestID.String()+"/appointments",
		testserver.JSON{"kind": kind, "startAt": startAt, "durationMin": 60}))
}

func (f fixture) listStates() []contract.ConsentState {
	var states []contract.ConsentState
	for _, appointment := range f.artist.GetRequest(f.requestID).Appointments {
		states = append(states, appointment.ConsentState)
	}
	return states
}

func (f fixture) listRecords() []contract.ConsentRecordSummary {
	return testserver.Decode[contract.ConsentRecordPage](f.artist.Get("/consent-records")).Items
}

func (f fixture) getRecordPath() string { return "/consent-records/" + f.listRecords()[0].ID.String() }

func (f fixture) getRecord() contract.ConsentRecord {
	return testserver.Decode[contract.ConsentRecord](f.artist.Get(f.getRecordPath()))
}

func (f fixture) getBookingPath() string {
	return "/bookings/" + f.LoadRequestRow(f.requestID).PageToken
}

func (f fixture) createPrintURL() string {
	return testserver.Decode[contract.SignedLink](f.artist.Post(f.getRecordPath()+"/print-links", nil)).URL
}
