package payment_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/model"
	"needlebook/server/test/testserver"
)

func TestRecordPayment_CountsOnlyHeldAmountTowardsBalance(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)

	request.recordEntry("payment", 20000)
	request.recordEntry("refund", 3000)
	actual := request.recordEntry("forfeit", 5000)

	assert.Equal(t, int64(12000), actual.PaidMinor)
	assert.Equal(t, new(int64(30000)), actual.BalanceMinor)
}

func TestRecordPayment_RejectsDeductionBeyondHeldAmount(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)
	request.recordEntry("payment", 10000)
	request.recordEntry("forfeit", 2550)
	expected := []contract.FieldError{{Field: "amountMinor", Message: "That's more than the €74.50 you hold for this booking."}}

	assert.Equal(t, expected, decodeFieldErrors(request.postEntry("refund", 7451)))
	assert.Equal(t, expected, decodeFieldErrors(request.postEntry("forfeit", 7451)))
}

func TestRecordPayment_AcceptsRefundAfterCancellation(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)
	request.recordEntry("payment", 10000)
	request.cancelBooking()

	assert.Equal(t, contract.DepositStateRefunded, request.recordEntry("refund", 10000).DepositState)
}

func TestRecordPayment_AcceptsOneOfConcurrentFullRefunds(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)
	request.recordEntry("payment", 10000)

	statuses := make([]int, 5)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = request.postEntry("refund", 10000).Status })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{201, 422, 422, 422, 422}, statuses)
}

func TestRecordPayment_AddsNothingForRepeatedID(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)
	request.recordEntry("payment", 10000)
	body := JSON{"id": uuid.New(), "kind": "refund", "amountMinor": 10000}
	expected := testserver.Decode[contract.Billing](request.artist.Post(request.path+"/payments", body))

	actual := testserver.Decode[contract.Billing](request.artist.Post(request.path+"/payments", body))

	assert.Equal(t, expected, actual)
}

func TestDeletePayment_MakesDepositDueAgain(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)
	entry := request.recordEntry("payment", 10000).Payments[0]

	request.artist.Delete("/payments/" + entry.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, request.Billing, request.getBilling())
	assert.Len(t, listDeposits(request.artist), 1)
}

func TestDeletePayment_RejectsPaymentThatWasRefunded(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)
	entry := request.recordEntry("payment", 10000).Payments[0]
	expected := request.recordEntry("refund", 100)

	request.artist.Delete("/payments/" + entry.ID.String()).RequireStatus(http.StatusConflict)

	assert.Equal(t, expected, request.getBilling())
}

func TestLedger_IsIsolatedFromOtherArtists(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)
	expected := request.recordEntry("payment", 4000)
	otherArtist := request.server.CreateArtistWith(testserver.ArtistOptions{Handle: "other-studio"})
	otherRequest := createPricedRequest(otherArtist, testserver.RequestOptions{})
	body := JSON{"id": expected.Payments[0].ID, "kind": "payment", "amountMinor": 1}

	otherArtist.Post(request.path+"/payments", body).RequireStatus(http.StatusNotFound)
	otherArtist.Post(otherRequest.path+"/payments", body).RequireStatus(http.StatusNotFound)
	otherArtist.Delete("/payments/" + expected.Payments[0].ID.String()).RequireStatus(http.StatusNotFound)
	otherArtist.Put(request.path+"/pricing", JSON{}).RequireStatus(http.StatusNotFound)
	otherArtist.Post(request.path+"/deposit-reminders", JSON{}).RequireStatus(http.StatusNotFound)

	assert.Empty(t, listDeposits(otherArtist))
	assert.Empty(t, listPayments(otherArtist, "month=2027-06").Items)
	assert.Equal(t, []contract.PaymentTotal{{Currency: "EUR"}}, listTotals(otherArtist, "2027-06"))
	assert.Equal(t, expected, request.getBilling())
}

func TestLedger_KeepsAmountWithoutNameOrNoteAfterClientErasure(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)
	entry := request.recordEntry("payment", 10000).Payments[0]

	request.artist.Delete("/clients/" + request.ClientID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []contract.Payment{
		{ID: entry.ID, Kind: contract.PaymentKindPayment, AmountMinor: 10000, Currency: "EUR", RecordedAt: testserver.StartTime},
	}, listPayments(request.artist, "month=2027-06").Items)
}

func TestLedger_IsErasedWithArtist(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)
	request.recordEntry("payment", 10000)

	request.artist.Post("/account/deletion", nil).RequireStatus(http.StatusAccepted)
	request.server.SetClock(testserver.StartTime.AddDate(0, 0, 30))

	var entries []model.Payment
	require.NoError(t, request.server.DB.Find(&entries).Error)
	assert.Empty(t, entries)
}
