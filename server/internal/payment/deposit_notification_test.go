package payment_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

func listNotifications(artist *testserver.Artist, kind contract.NotificationKind) []contract.Notification {
	notifications := artist.ListNotifications()
	return slices.DeleteFunc(notifications, func(notification contract.Notification) bool { return notification.Kind != kind })
}

func TestReportDepositPaid_NotifiesArtistOnce(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)

	request.reportDepositPaid(t)
	request.reportDepositPaid(t)

	actual := listNotifications(request.artist, contract.NotificationKindDepositReported)
	require.Len(t, actual, 1)
	assert.Equal(t, "Maya Okafor says the deposit is paid", actual[0].Title)
	assert.Equal(t, "Check that €100 has arrived, then record the payment.", actual[0].Body)
}

func TestReportDepositPaid_LeavesDepositDue(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)
	expected := request.Billing
	expected.DepositReportedAt = &testserver.StartTime

	request.reportDepositPaid(t)

	assert.Equal(t, expected, request.getBilling())
}

func TestReportDepositPaid_IgnoresPaidDeposit(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)
	request.recordEntry("payment", 10000)

	request.reportDepositPaid(t)

	assert.Empty(t, listNotifications(request.artist, contract.NotificationKindDepositReported))
}

func TestRecordPayment_ClearsReportOfClient(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)
	request.reportDepositPaid(t)

	request.recordEntry("payment", 4000)

	assert.Nil(t, request.getBilling().DepositReportedAt)
}

func TestNotifyOverdueDeposits_NotifiesOnceAcrossConcurrentAndLaterRuns(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)
	request.server.Clock.Set(defaultDueAt)

	var group errgroup.Group
	for range 3 {
		group.Go(func() error { return request.server.Services.Payments.NotifyOverdueDeposits(t.Context()) })
	}
	require.NoError(t, group.Wait())
	request.server.AdvanceClock(24 * time.Hour)

	actual := listNotifications(request.artist, contract.NotificationKindDepositOverdue)
	require.Len(t, actual, 1)
	assert.Equal(t, &request.ID, actual[0].RequestID)
	assert.Equal(t, "Deposit overdue from Maya Okafor", actual[0].Title)
	assert.Equal(t, "€100 is outstanding. You can send a reminder or cancel the booking.", actual[0].Body)
}

func TestNotifyOverdueDeposits_KeepsBookingConfirmed(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)

	request.server.SetClock(defaultDueAt.AddDate(0, 0, 2))

	assert.Equal(t, contract.RequestStatusConfirmed, request.artist.GetRequest(request.ID).Status)
}

func TestNotifyOverdueDeposits_MentionsReportOfClient(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)
	request.reportDepositPaid(t)

	request.server.SetClock(defaultDueAt)

	actual := listNotifications(request.artist, contract.NotificationKindDepositOverdue)
	require.Len(t, actual, 1)
	assert.Equal(t, "€100 is outstanding. Maya says it's paid, so check whether it has arrived.", actual[0].Body)
}

func TestNotifyOverdueDeposits_SkipsDepositsThatAreNotOverdue(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	createConfirmedRequest(artist, testserver.RequestOptions{}, 0).recordEntry("payment", 10000)
	createConfirmedRequest(artist, testserver.RequestOptions{}, 1).cancelBooking()
	createConfirmedRequest(artist, testserver.RequestOptions{}, 2).updatePricing(JSON{"depositMinor": 100, "depositDueAt": mondayNoon})
	createPricedRequest(artist, testserver.RequestOptions{}).updatePricing(JSON{"depositMinor": 100, "depositDueAt": defaultDueAt})

	artist.Server.SetClock(defaultDueAt)

	assert.Empty(t, listNotifications(artist, contract.NotificationKindDepositOverdue))
}

func TestNotifyOverdueDeposits_NotifiesAgainAfterExtendedTerm(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)
	request.server.SetClock(defaultDueAt)
	request.updatePricing(JSON{"depositMinor": 10000, "depositDueAt": defaultDueAt.Add(24 * time.Hour)})

	request.server.AdvanceClock(24 * time.Hour)

	assert.Len(t, listNotifications(request.artist, contract.NotificationKindDepositOverdue), 2)
}
