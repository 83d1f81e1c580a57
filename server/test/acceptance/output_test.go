package acceptance_test

import (
	"archive/zip"
	"bytes"
	"encoding/csv"
	"io/fs"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/jhillyerd/enmime/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/channel/email"
	"needlebook/server/internal/contract"
	"needlebook/server/test/mailserver"
	"needlebook/server/test/testserver"
)

func TestPages_ShowMarkupAsText(t *testing.T) {
	t.Parallel()
	f := startFixture(t, markupText)
	printLink := testserver.Decode[contract.SignedLink](f.Post(f.expandVariables("/consent-records/${consentRecord}/print-links"), nil))

	for _, pagePath := range []string{
		"/ink-lab", "/ink-lab/book?flashDesignId=${flashDesign}", "/ink-lab/thanks", "/ink-lab/waitlist",
		"/offers/${offerToken}", "/offers/${offerToken}/decline", "/unsubscribe/${replyToken}",
		"/bookings/${pageToken}", "/bookings/${pageToken}/reschedule", "/bookings/${pageToken}/consent",
		"/bookings/${pageToken}/healed", "/bookings/${pageToken}/delete", printLink.URL,
	} {
		response := f.Server.GetPage(f.expandVariables(pagePath)).RequireStatus(http.StatusOK)

		assert.NotContains(t, response.Body, "<b id=injected>", pagePath)
		assert.Contains(t, response.ParseHTML().Find("body").Text(), markupText, pagePath)
	}
}

func TestMail_ShowsMarkupAsText(t *testing.T) {
	t.Parallel()
	var allHTML strings.Builder
	for _, mail := range sendAllMail(t, startFixture(t, markupText)) {
		allHTML.WriteString(mail.HTML)
	}

	assert.NotContains(t, allHTML.String(), "<b id=injected>")
	assert.Contains(t, allHTML.String(), "&lt;b id=injected&gt;")
}

func TestMail_GainsNoHeaderFromLineBreak(t *testing.T) {
	t.Parallel()
	var subjects []string
	for _, mail := range sendAllMail(t, startFixture(t, headerBreakText)) {
		assert.Empty(t, mail.GetHeader("X-Injected"))
		subjects = append(subjects, mail.GetHeader("Subject"))
	}
	assert.Contains(t, subjects, "Your tattoo with Ida X-Injected: yes")
}

func TestCalendarFeed_GainsNoPropertyFromLineBreak(t *testing.T) {
	t.Parallel()
	f := startFixture(t, headerBreakText)

	feed := f.Server.GetPage(*testserver.Decode[contract.CalendarFeed](f.Post("/calendar-feed", nil)).URL).Body

	assert.Contains(t, feed, `LOCATION:Ida\nX-Injected: yes`)
	assert.NotContains(t, feed, "\nX-Injected")
}

func TestExport_HasNoCellThatRunsAsFormula(t *testing.T) {
	t.Parallel()
	f := startFixture(t, formulaText)

	content := f.Server.GetPage(testserver.Decode[contract.SignedLink](f.Post("/account/export-links", nil)).URL).Body

	archive, err := zip.NewReader(strings.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	fileNames, err := fs.Glob(archive, "*.csv")
	require.NoError(t, err)
	var cells []string
	for _, fileName := range fileNames {
		file, err := fs.ReadFile(archive, fileName)
		require.NoError(t, err)
		records, err := csv.NewReader(bytes.NewReader(file)).ReadAll()
		require.NoError(t, err)
		cells = append(cells, slices.Concat(records...)...)
	}
	assert.Contains(t, cells, "'"+formulaText)
	assert.Empty(t, slices.DeleteFunc(cells, func(cell string) bool { return !strings.HasPrefix(cell, "=") }))
}

// sendAllMail passes every envelope of f through SMTP, the week reminders and the alert included.
func sendAllMail(t *testing.T, f fixture) []*enmime.Envelope {
	t.Helper()
	f.Server.SetClock(testserver.ParseTime("2027-06-15T08:00:00Z"))
	mailServer := mailserver.Start(t, mailserver.Options{})
	channel := email.NewChannel(mailServer.Settings)
	channel.RootCAs = mailServer.RootCAs

	var mails []*enmime.Envelope
	for _, accepted := range f.Server.Channel.ListAccepted() {
		_, err := channel.Send(t.Context(), accepted.Envelope)
		require.NoError(t, err)
		mail, err := enmime.ReadEnvelope(bytes.NewReader((<-mailServer.Submissions).Content))
		require.NoError(t, err)
		mails = append(mails, mail)
	}
	return mails
}
