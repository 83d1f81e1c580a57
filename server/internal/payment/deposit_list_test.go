package payment_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

func TestListDeposits_DescribesOutstandingDeposit(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)
	request.recordEntry("payment", 4000)
	request.reportDepositPaid(t)

	request.server.SetClock(defaultDueAt)

	assert.Equal(t, []contract.Deposit{{
		RequestID:         request.ID,
		ClientName:        "Maya Okafor",
		DepositState:      contract.DepositStateOverdue,
		OutstandingMinor:  6000,
		Currency:          "EUR",
		DepositDueAt:      defaultDueAt,
		DepositReportedAt: &testserver.StartTime,
		NextAppointmentAt: &mondayNoon,
		CanRemind:         true,
	}}, listDeposits(request.artist))
}

func TestListDeposits_PagesByEarliestDueDate(t *testing.T) {
	t.Parallel()
	latest := startWithDueDeposit(t)
	artist := latest.artist
	earliest := createConfirmedRequest(artist, testserver.RequestOptions{}, 1)
	tiedWithEarliest := createConfirmedRequest(artist, testserver.RequestOptions{}, 2)
	latest.updatePricing(JSON{"depositMinor": 10000, "depositDueAt": mondayNoon})

	firstPage := testserver.Decode[contract.DepositPage](artist.Get("/deposits?limit=1"))
	lastPage := testserver.Decode[contract.DepositPage](artist.Get("/deposits?limit=2&cursor=" + firstPage.NextCursor.MustGet()))

	var actual []uuid.UUID
	for _, deposit := range append(firstPage.Items, lastPage.Items...) {
		actual = append(actual, deposit.RequestID)
	}
	assert.Equal(t, []uuid.UUID{earliest.ID, tiedWithEarliest.ID, latest.ID}, actual)
	assert.True(t, lastPage.NextCursor.IsNull())
}

func TestListDeposits_CannotRemindClientWithoutContact(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()

	artist.Post("/requests", JSON{
		"client": JSON{"name": "Jonas Weber"}, "startAt": mondayNoon, "durationMin": 60, "pricing": defaultPricing, "notifyClient": false,
	}).RequireStatus(http.StatusCreated)

	assert.False(t, listDeposits(artist)[0].CanRemind)
}
