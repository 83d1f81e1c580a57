package calendar_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/calendar"
	"needlebook/server/internal/model"
	"needlebook/server/test/fakeclock"
	"needlebook/server/test/testserver"
)

var (
	mondayNoon = testserver.ParseTime("2027-06-07T12:00:00+02:00")

	// standaloneService has no database, which invitations and client events do not use.
	standaloneService = &calendar.Service{
		Clock:             fakeclock.New(testserver.StartTime),
		BuildReplyAddress: func(replyToken string) string { return "reply+" + replyToken + "@needlebook.test" },
	}
)

func unfoldLines(content string) string { return strings.ReplaceAll(content, "\r\n ", "") }

// parseProperties unfolds content without golang-ical and returns the escaped values by property
// name. It requires CRLF line endings, at most 75 octets a line, and folds between characters.
func parseProperties(t *testing.T, content string) map[string][]string {
	t.Helper()
	content, hasFinalLineBreak := strings.CutSuffix(content, "\r\n")
	require.True(t, hasFinalLineBreak)
	for line := range strings.SplitSeq(content, "\r\n") {
		require.LessOrEqual(t, len(line), 75, line)
		require.True(t, utf8.ValidString(line), line)
		require.NotRegexp(t, `[\x00-\x08\x0a-\x1f\x7f]`, line)
	}
	valuesByName := map[string][]string{}
	for line := range strings.SplitSeq(unfoldLines(content), "\r\n") {
		nameAndParameters, value, _ := strings.Cut(line, ":")
		name, _, _ := strings.Cut(nameAndParameters, ";")
		valuesByName[name] = append(valuesByName[name], value)
	}
	return valuesByName
}

func newAppointment(address string) model.Appointment {
	return model.Appointment{
		ID:        uuid.MustParse("0198c5a0-0000-7000-8000-000000000001"),
		Kind:      model.AppointmentTouchUp,
		Status:    model.AppointmentScheduled,
		StartAt:   mondayNoon,
		EndAt:     mondayNoon.Add(90 * time.Minute),
		Address:   address,
		Revision:  2,
		UpdatedAt: testserver.StartTime,
	}
}

func newEmailClient(address string) model.Client {
	return model.Client{Email: &address, PreferredChannel: new(model.ChannelEmail)}
}

func TestBuildClientEvent_DescribesAppointmentInUTC(t *testing.T) {
	t.Parallel()

	actual := parseProperties(t, standaloneService.BuildClientEvent(model.Artist{DisplayName: "Ink & Iron"}, newAppointment("Torstraße 1")))

	assert.Equal(t, map[string][]string{
		"BEGIN":    {"VCALENDAR", "VEVENT"},
		"VERSION":  {"2.0"},
		"PRODID":   {"-//Needlebook//Appointments//EN"},
		"UID":      {"0198c5a0-0000-7000-8000-000000000001@needlebook"},
		"SEQUENCE": {"2"},
		"DTSTAMP":  {"20270601T070000Z"},
		"DTSTART":  {"20270607T100000Z"},
		"DTEND":    {"20270607T113000Z"},
		"SUMMARY":  {"Touch-up with Ink & Iron"},
		"STATUS":   {"CONFIRMED"},
		"LOCATION": {"Torstraße 1"},
		"END":      {"VEVENT", "VCALENDAR"},
	}, actual)
}

func TestBuildClientEvent_KeepsNameAndAddressAsText(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"A\r\nEND:VEVENT\r\nBEGIN:VEVENT":  `A\nEND:VEVENT\nBEGIN:VEVENT`,
		"A\rATTENDEE:mailto:a@example.com": `A\nATTENDEE:mailto:a@example.com`,
		"A\u2028B\x00\x1b\u0085C":          `A\nBC`,
		`O'Neil; "Ink", \n <b>`:            `O'Neil\; "Ink"\, \\n <b>`,
		strings.Repeat("刺青", 40):           strings.Repeat("刺青", 40),
	} {
		actual := parseProperties(t, standaloneService.BuildClientEvent(model.Artist{DisplayName: text}, newAppointment(text)))

		assert.Equal(t, []string{"Touch-up with " + expected}, actual["SUMMARY"])
		assert.Equal(t, []string{expected}, actual["LOCATION"])
	}
}

func TestClientEvent_OmitsSignInAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	request := bookAppointment(artist, mondayNoon)
	path := fmt.Sprintf("/bookings/%s/appointments/%s/event.ics", server.LoadRequestRow(request.ID).PageToken, request.Appointments[0].ID)

	actual := server.GetPage(path).RequireStatus(http.StatusOK).Body

	assert.NotContains(t, unfoldLines(actual), artist.Email)
}

func FuzzBuildInvitation_AddsNoProperty(f *testing.F) {
	f.Add("Ink Lab")
	f.Add("a\r\nATTENDEE:mailto:b@example.com\nEND:VEVENT\r")
	f.Add(strings.Repeat("é <", 60))
	f.Fuzz(func(t *testing.T, text string) {
		invitation := standaloneService.BuildInvitation(model.Artist{DisplayName: text}, newEmailClient(text),
			model.BookingRequest{}, newAppointment("1 "+text))

		actual := parseProperties(t, invitation.Content)

		assert.Len(t, actual, 15)
		assert.Len(t, actual["ATTENDEE"], 1)
		assert.Equal(t, []string{"VEVENT", "VCALENDAR"}, actual["END"])
	})
}
