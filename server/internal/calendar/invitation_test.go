package calendar_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/model"
	"needlebook/server/test/testserver"
)

func bookAppointment(artist *testserver.Artist, startAt time.Time) contract.BookingRequest {
	return artist.ConfirmRequest(artist.CreateRequest(testserver.RequestOptions{}).ID, startAt, 60)
}

func moveAppointment(artist *testserver.Artist, request contract.BookingRequest, startAt time.Time) {
	artist.Patch("/appointments/"+request.Appointments[0].ID.String(), testserver.JSON{"startAt": startAt, "endAt": startAt.Add(time.Hour)}).
		RequireStatus(http.StatusOK)
}

func cancelRequest(artist *testserver.Artist, request contract.BookingRequest) {
	artist.Post("/requests/"+request.ID.String()+"/status-changes", testserver.JSON{"to": "cancelled"}).RequireStatus(http.StatusOK)
}

// deliverInvitations sends what is queued and returns every envelope so far that has an invitation.
func deliverInvitations(server *testserver.Server) []delivery.Envelope {
	server.RunJobs()
	var envelopes []delivery.Envelope
	for _, accepted := range server.Channel.ListAccepted() {
		if accepted.Calendar != nil {
			envelopes = append(envelopes, accepted.Envelope)
		}
	}
	return envelopes
}

func TestInvitation_KeepsUIDThroughReschedulesAndCancellation(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()

	request := bookAppointment(artist, mondayNoon)
	server.RunJobs()
	moveAppointment(artist, request, mondayNoon.AddDate(0, 0, 1))
	server.RunJobs()
	moveAppointment(artist, request, mondayNoon.AddDate(0, 0, 2))
	server.RunJobs()
	cancelRequest(artist, request)

	var partMethods []string
	var contents strings.Builder
	for _, envelope := range deliverInvitations(server) {
		partMethods = append(partMethods, envelope.Calendar.Method)
		contents.WriteString(envelope.Calendar.Content)
	}
	actual := parseProperties(t, contents.String())
	uid := request.Appointments[0].ID.String() + "@needlebook"
	assert.Equal(t, []string{uid, uid, uid, uid}, actual["UID"])
	assert.Equal(t, []string{"0", "1", "2", "3"}, actual["SEQUENCE"])
	assert.Equal(t, []string{"20270607T100000Z", "20270608T100000Z", "20270609T100000Z", "20270609T100000Z"}, actual["DTSTART"])
	assert.Equal(t, []string{"CONFIRMED", "CONFIRMED", "CONFIRMED", "CANCELLED"}, actual["STATUS"])
	assert.Equal(t, []string{"REQUEST", "REQUEST", "REQUEST", "CANCEL"}, actual["METHOD"])
	assert.Equal(t, actual["METHOD"], partMethods)
}

func TestInvitation_UsesReplyAddressInsteadOfSignInAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()

	bookAppointment(artist, mondayNoon)

	envelopes := deliverInvitations(server)
	require.Len(t, envelopes, 1)
	actual := parseProperties(t, envelopes[0].Calendar.Content)
	assert.Equal(t, []string{"mailto:" + envelopes[0].ReplyTo}, actual["ORGANIZER"])
	assert.Equal(t, []string{"mailto:" + envelopes[0].To}, actual["ATTENDEE"])
	assert.NotContains(t, unfoldLines(envelopes[0].Calendar.Content), artist.Email)
}

func TestBuildInvitation_IsNilWithoutEmailChannel(t *testing.T) {
	t.Parallel()
	for _, client := range []model.Client{
		{},
		{Email: new("maya@example.com")},
		{Email: new("maya@example.com"), PreferredChannel: new(model.ChannelWhatsapp)},
	} {
		assert.Nil(t, standaloneService.BuildInvitation(model.Artist{}, client, model.BookingRequest{}, newAppointment("")))
	}
}

func TestBuildInvitation_EscapesURISyntaxInAttendeeAddress(t *testing.T) {
	t.Parallel()

	invitation := standaloneService.BuildInvitation(model.Artist{}, newEmailClient("maya+ink?cc=b\r\n@example.com"),
		model.BookingRequest{}, newAppointment(""))

	assert.Equal(t, []string{"mailto:maya+ink%3Fcc=b%0D%0A@example.com"}, parseProperties(t, invitation.Content)["ATTENDEE"])
}
