package payment_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/client"
	"needlebook/server/internal/model"
	"needlebook/server/test/fakechannel"
	"needlebook/server/test/testserver"
)

// deliverReminders sends what is queued and returns the text of every deposit reminder so far.
func deliverReminders(server *testserver.Server) []string {
	server.RunJobs()
	var bodies []string
	for _, accepted := range server.Channel.ListAccepted() {
		if strings.Contains(accepted.Body, "reminder about your deposit") {
			bodies = append(bodies, accepted.Body)
		}
	}
	return bodies
}

func TestSendReminder_GivesOutstandingAmountDueDateAndInstructions(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)
	request.artist.Patch("/profile", JSON{"paymentInstructions": "Bank transfer to Ink & Iron"}).RequireStatus(http.StatusOK)
	request.recordEntry("payment", 4000)

	request.sendReminder().RequireStatus(http.StatusAccepted)

	assert.Equal(t, []string{
		"Hi Maya, a quick reminder about your deposit: €60 is due by Thursday 3 June at 09:00 (Berlin time).\n\n" +
			"How to pay:\nBank transfer to Ink & Iron\n\n" +
			`Once you've sent it, tap "I've paid" on your booking page.`,
	}, deliverReminders(request.server))
}

func TestSendReminder_UsesPastTenseWhenOverdue(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)
	request.server.SetClock(defaultDueAt)

	request.sendReminder().RequireStatus(http.StatusAccepted)

	assert.Contains(t, deliverReminders(request.server)[0], "€100 was due on Thursday 3 June at 09:00 (Berlin time).")
}

func TestSendReminder_SendsOnceForRepeatedID(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)
	body := JSON{"id": uuid.New()}

	request.artist.Post(request.path+"/deposit-reminders", body).RequireStatus(http.StatusAccepted)
	request.artist.Post(request.path+"/deposit-reminders", body).RequireStatus(http.StatusAccepted)

	assert.Len(t, deliverReminders(request.server), 1)
}

func TestSendReminder_AllowsOneAnHour(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)
	request.sendReminder().RequireStatus(http.StatusAccepted)

	request.server.AdvanceClock(59 * time.Minute)
	request.sendReminder().RequireStatus(http.StatusTooManyRequests)

	request.server.AdvanceClock(time.Minute)
	request.sendReminder().RequireStatus(http.StatusAccepted)
}

func TestSendReminder_RejectsPaidDeposit(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)
	request.recordEntry("payment", 10000)

	assert.Equal(t, "No deposit is due for this booking.", request.sendReminder().DecodeProblem().Detail)
}

func TestSendReminder_IsUnavailableAfterOptOut(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)
	contact := client.Contact{Channel: model.ChannelEmail, Address: *request.Client.Email}

	require.NoError(t, request.server.Services.Clients.SetOptOut(request.server.DB, request.artist.ID, contact, true))

	assert.False(t, listDeposits(request.artist)[0].CanRemind)
	assert.Equal(t, "client_unreachable", request.sendReminder().DecodeProblem().Code)
}

func TestSendReminder_ClearsReportOfClient(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)
	request.reportDepositPaid(t)

	request.sendReminder().RequireStatus(http.StatusAccepted)

	assert.Nil(t, request.getBilling().DepositReportedAt)
}

func TestSendReminder_IsRetriedOnlyWhileAccurate(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		applyChange   func(pricedRequest)
		expectedCount int
	}{
		"unchanged": {func(pricedRequest) {}, 1},
		"paid":      {func(request pricedRequest) { request.recordEntry("payment", 10000) }, 0},
		"repriced":  {func(request pricedRequest) { request.updatePricing(JSON{}) }, 0},
		"cancelled": {pricedRequest.cancelBooking, 0},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			request := startWithDueDeposit(t)
			request.server.Channel.SetRefusal(fakechannel.ErrTransient)
			request.sendReminder().RequireStatus(http.StatusAccepted)
			request.server.RunJobs()

			testCase.applyChange(request)
			request.server.Channel.SetRefusal(nil)
			request.server.AdvanceClock(5 * time.Minute)

			assert.Len(t, deliverReminders(request.server), testCase.expectedCount)
		})
	}
}
