package faults_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/contract"
	"needlebook/server/test/mailserver"
	"needlebook/server/test/testserver"
)

// startWithHangingMailServer returns an artist whose replicas connect to an SMTP port that never answers.
func startWithHangingMailServer(t *testing.T, smtpTimeout time.Duration) (cluster, *testserver.Artist) {
	t.Helper()
	c := createCluster(t)
	first, _ := c.startReplicas(map[string]string{
		"SMTP_ADDR":         mailserver.ListenOnLoopback(t).Addr().String(),
		"TEST_SMTP_TIMEOUT": smtpTimeout.String(),
	})
	return c, first.CreateArtist()
}

func TestHangingMailServer_DelaysNeitherSubmissionsNorWhatsapp(t *testing.T) {
	c, artist := startWithHangingMailServer(t, time.Hour)
	// These exceed the database connections of both replicas, so a send must hold none.
	const emailCount = 10
	for index := range emailCount {
		fields := artist.BuildFormFields(testserver.RequestOptions{Email: fmt.Sprintf("client%d@example.com", index)})
		artist.Server.PostForm("/ink-lab/book", fields).RequireStatus(http.StatusSeeOther)
	}
	waitUntil(t, func() bool { return c.countRows("deliveries WHERE lease_id IS NOT NULL") == emailCount })

	request := artist.CreateRequest(testserver.RequestOptions{WhatsappNumber: "+4915112345678"})

	waitUntil(t, func() bool { return artist.ListMessages(request.ID)[0].State == contract.MessageStateSent })
	assert.Equal(t, emailCount, c.countRows("deliveries WHERE state = 'pending' AND attempt_count = 0"))
}

func TestHangingMailServer_TimesOutWithReasonAndRetry(t *testing.T) {
	_, artist := startWithHangingMailServer(t, 100*time.Millisecond)

	request := artist.CreateRequest(testserver.RequestOptions{})

	waitUntil(t, func() bool { return artist.ListMessages(request.ID)[0].FailureReason != nil })
	receipt := artist.ListMessages(request.ID)[0]
	assert.Equal(t, contract.MessageStateQueued, receipt.State)
	assert.Equal(t, "The messaging service couldn't be reached.", *receipt.FailureReason)
	assert.Equal(t, new(testserver.StartTime.Add(5*time.Minute)), receipt.NextAttemptAt)
}
