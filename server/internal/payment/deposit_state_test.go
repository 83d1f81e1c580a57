package payment_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

func TestDepositState_FollowsLedgerOnRequestAppointmentAndList(t *testing.T) {
	t.Parallel()
	type entry struct {
		kind        string
		amountMinor int
	}
	artist := testserver.Start(t).CreateArtist()
	for index, testCase := range []struct {
		entries                  []entry
		expectedState            contract.DepositState
		expectedOutstandingMinor int64
	}{
		{nil, contract.DepositStateDue, 10000},
		{[]entry{{"payment", 4000}}, contract.DepositStateDue, 6000},
		{[]entry{{"payment", 4000}, {"payment", 6000}}, contract.DepositStatePaid, 0},
		{[]entry{{"payment", 15000}, {"refund", 5000}}, contract.DepositStatePaid, 0},
		{[]entry{{"payment", 10000}, {"refund", 10000}}, contract.DepositStateRefunded, 0},
		{[]entry{{"payment", 10000}, {"forfeit", 5000}}, contract.DepositStateForfeited, 0},
		{[]entry{{"payment", 10000}, {"forfeit", 10000}, {"payment", 3000}}, contract.DepositStateDue, 7000},
	} {
		request := createConfirmedRequest(artist, testserver.RequestOptions{}, index)

		for _, entry := range testCase.entries {
			request.recordEntry(entry.kind, entry.amountMinor)
		}

		actual := artist.GetRequest(request.ID)
		var listedOutstandingMinor int64
		for _, deposit := range listDeposits(artist) {
			if deposit.RequestID == request.ID {
				listedOutstandingMinor = deposit.OutstandingMinor
			}
		}
		assert.Equal(t, testCase.expectedState, actual.Billing.DepositState, "entries %v", testCase.entries)
		assert.Equal(t, testCase.expectedState, actual.Appointments[0].DepositState, "entries %v", testCase.entries)
		assert.Equal(t, testCase.expectedOutstandingMinor, actual.Billing.DepositOutstandingMinor, "entries %v", testCase.entries)
		assert.Equal(t, testCase.expectedOutstandingMinor, listedOutstandingMinor, "entries %v", testCase.entries)
	}
}

func TestDepositState_BecomesOverdueAtDueDate(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)

	request.server.SetClock(defaultDueAt.Add(-time.Second))
	assert.Equal(t, contract.DepositStateDue, request.getBilling().DepositState)

	request.server.SetClock(defaultDueAt)
	assert.Equal(t, contract.DepositStateOverdue, request.getBilling().DepositState)
}

func TestDepositState_IsNoneWhenCancelledUnpaid(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)

	request.cancelBooking()

	assert.Equal(t, contract.DepositStateNone, request.getBilling().DepositState)
	assert.Empty(t, listDeposits(request.artist))
}
