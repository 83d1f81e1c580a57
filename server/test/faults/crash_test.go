package faults_test

import (
	"bytes"
	"context"
	"net/http"
	"strings"
	"testing"

	"github.com/jhillyerd/enmime/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/model"
	"needlebook/server/test/mailserver"
	"needlebook/server/test/testserver"
)

// killDuringSubmission kills a replica that has acknowledged one form and is storing another.
func killDuringSubmission(t *testing.T) (c cluster, remaining replica, forms []filledForm) {
	t.Helper()
	c = createCluster(t)
	killed, remaining := c.startReplicas(nil)
	artist := killed.CreateArtist()
	acknowledged, interrupted := fillForm(artist, "Maya Okafor"), fillForm(artist, "Jonas Weber")
	acknowledged.submitTo(killed).RequireStatus(http.StatusSeeOther)

	releaseLock := c.blockSubmissions()
	status := c.sendInBackground(interrupted.buildRequest(killed))
	c.waitForBlockedStatements(1)
	killed.killProcess()
	releaseLock()
	require.Zero(t, <-status)
	return c, remaining, []filledForm{acknowledged, interrupted}
}

func TestCrash_KeepsOnlyAcknowledgedSubmissionWithItsPhoto(t *testing.T) {
	c, remaining, _ := killDuringSubmission(t)

	assert.Equal(t, oneSubmission, c.countSubmissionRows())
	var request model.BookingRequest
	require.NoError(t, c.DB.Take(&request).Error)
	remaining.GetPage(c.Services.Media.SignURLs(*request.CoverImageID).Image).RequireStatus(http.StatusOK)
}

func TestCrash_RepeatedFormsAreStoredOnce(t *testing.T) {
	c, remaining, forms := killDuringSubmission(t)

	for _, repeated := range forms {
		repeated.submitTo(remaining).RequireStatus(http.StatusSeeOther)
	}

	assert.Equal(t, twoSubmissions, c.countSubmissionRows())
}

func TestCrash_RepeatsOnlySendInFlight(t *testing.T) {
	blockedCtx, unblockReplies := context.WithCancel(t.Context())
	defer unblockReplies()
	mailServer := mailserver.Start(t, mailserver.Options{BeforeDataReply: func(mail mailserver.Submission) {
		if bytes.Contains(mail.Content, []byte("In flight")) {
			<-blockedCtx.Done()
		}
	}})
	mailSettings := map[string]string{
		"SMTP_ADDR":     mailServer.Settings.SMTPAddr,
		"SMTP_USERNAME": mailServer.Settings.SMTPUsername,
		"SMTP_PASSWORD": mailServer.Settings.SMTPPassword,
	}
	c := createCluster(t)
	killed := c.startReplica(mailSettings)
	artist := killed.CreateArtist()
	request := artist.CreateRequest(testserver.RequestOptions{})
	for _, body := range []string{"Sent", "In flight", "Queued"} {
		artist.SendMessage(request.ID, body)
	}
	waitUntil(t, func() bool { return len(mailServer.Submissions) == 3 })
	// The second replica starts only now, so that the first is the one that holds the lease.
	c.startReplica(mailSettings).GetPage("/readyz").RequireStatus(http.StatusOK)

	killed.killProcess()
	unblockReplies()
	// This replaces the 30 seconds after which the lease expires.
	require.NoError(t, c.DB.Exec("UPDATE deliveries SET lease_expires_at = now() WHERE lease_id IS NOT NULL").Error)
	c.waitForEmptyOutbox()

	bodies, messageIDs := drainMail(t, mailServer)
	require.Equal(t, []string{"Sent", "In flight", "In flight", "Queued"}, bodies[1:], "the receipt is first")
	assert.Equal(t, messageIDs[2], messageIDs[3])
	assert.Equal(t, 4, c.countRows("messages WHERE state = 'sent'"))
}

// drainMail returns the first line and the Message-ID of each accepted mail, oldest first.
func drainMail(t *testing.T, mailServer *mailserver.Server) (bodies, messageIDs []string) {
	t.Helper()
	for len(mailServer.Submissions) > 0 {
		mail, err := enmime.ReadEnvelope(bytes.NewReader((<-mailServer.Submissions).Content))
		require.NoError(t, err)
		firstLine, _, _ := strings.Cut(mail.Text, "\n")
		bodies, messageIDs = append(bodies, strings.TrimSpace(firstLine)), append(messageIDs, mail.GetHeader("Message-ID"))
	}
	return bodies, messageIDs
}
