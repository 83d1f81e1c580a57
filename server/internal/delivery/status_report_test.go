package delivery_test

import (
	"context"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/delivery"
	"needlebook/server/test/testserver"
	"needlebook/server/test/testthread"
)

const (
	codeTransient    = 131000
	codeUnreachable  = 131026
	codeWindowClosed = 131047
)

// sendTextInsideWindow returns a thread whose last message WhatsApp accepted as free text.
func sendTextInsideWindow(t *testing.T) (thread *testthread.Thread, providerID string) {
	t.Helper()
	thread = testthread.StartOnWhatsapp(t)
	thread.PostWhatsappText("Hi")
	thread.SendText("Hello")
	assert.True(t, thread.GetLastAccepted().IsWindowOpen)
	return thread, thread.GetLastAccepted().ProviderID
}

func TestReportStatus_PrefersDeliveredInAnyOrder(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnWhatsapp(t)
	for _, statuses := range []string{"delivered sent", "sent read", "delivered failed", "failed delivered", "delivered delivered"} {
		thread.SendText(statuses)

		for status := range strings.FieldsSeq(statuses) {
			thread.PostWhatsappStatus(thread.GetLastAccepted().ProviderID, status)
		}

		assert.Equal(t, contract.MessageStateDelivered, thread.GetLastMessage().State, statuses)
	}
}

func TestReportStatus_KeepsFailedAfterLateSent(t *testing.T) {
	t.Parallel()
	thread, providerID := sendTextInsideWindow(t)

	thread.PostWhatsappFailure(providerID, codeUnreachable)
	thread.PostWhatsappStatus(providerID, "sent")

	assert.Equal(t, contract.MessageStateFailed, thread.GetLastMessage().State)
}

func TestReportStatus_SchedulesRetryForTransientFailure(t *testing.T) {
	t.Parallel()
	thread, providerID := sendTextInsideWindow(t)

	thread.PostWhatsappFailure(providerID, codeTransient)

	assert.Equal(t, new(testserver.StartTime.Add(5*time.Minute)), thread.GetLastMessage().NextAttemptAt)
}

func TestReportStatus_ResendsOnceAsTemplateAfterClosedWindow(t *testing.T) {
	t.Parallel()
	thread, providerID := sendTextInsideWindow(t)

	for range 2 {
		thread.PostWhatsappFailure(providerID, codeWindowClosed)
		thread.RunJobs()
	}

	assert.Equal(t, []string{"Hello", "Hello"}, listAcceptedBodies(thread.Channel))
	assert.False(t, thread.GetLastAccepted().IsWindowOpen)
	assert.Equal(t, contract.MessageStateSent, thread.GetLastMessage().State)
}

func TestReportStatus_FailsWhenTemplateIsRefusedToo(t *testing.T) {
	t.Parallel()
	thread, providerID := sendTextInsideWindow(t)
	thread.PostWhatsappFailure(providerID, codeWindowClosed)
	thread.RunJobs()

	thread.PostWhatsappFailure(thread.GetLastAccepted().ProviderID, codeWindowClosed)

	assert.Equal(t, contract.MessageStateFailed, thread.GetLastMessage().State)
}

func TestOutbox_ResendsAsTemplateWhenResponseReportsClosedWindow(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnWhatsapp(t)
	thread.PostWhatsappText("Hi")
	thread.Channel.SetInterceptor(func(_ context.Context, envelope delivery.Envelope) error {
		if envelope.IsWindowOpen {
			return &delivery.RefusalError{Class: delivery.RefusalWindowClosed}
		}
		return nil
	})

	thread.SendText("Hello")

	assert.Equal(t, []string{"Hello"}, listAcceptedBodies(thread.Channel))
}

func TestReportStatus_AppliesReportThatPrecedesSendResponse(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnWhatsapp(t)
	thread.Channel.SetNextReceipt(delivery.Receipt{ProviderID: "wamid.early"})
	blocker := blockSends(t, thread.Channel, "Hello")
	thread.QueueText("Hello")
	blocker.waitForSend("Hello")

	thread.PostWhatsappStatus("wamid.early", "delivered")
	blocker.release()
	thread.RunJobs()

	assert.Equal(t, contract.MessageStateDelivered, thread.GetLastMessage().State)
}

func TestReportStatus_CancelsRetryOfSendWhoseResponseWasLost(t *testing.T) {
	t.Parallel()
	thread := testthread.StartOnWhatsapp(t)
	attempts := make(chan delivery.Envelope, 2)
	thread.Channel.SetInterceptor(func(_ context.Context, envelope delivery.Envelope) error {
		attempts <- envelope
		return context.DeadlineExceeded
	})
	thread.SendText("Hello")

	thread.PostWebhook("statuses", testserver.JSON{"id": "wamid.lost", "status": "sent", "biz_opaque_callback_data": (<-attempts).DeliveryID})
	thread.AdvanceClock(5 * time.Minute)

	assert.Empty(t, attempts)
	assert.Equal(t, contract.MessageStateSent, thread.GetLastMessage().State)
}
