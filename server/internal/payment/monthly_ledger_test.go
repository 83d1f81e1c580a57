package payment_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

func listAmounts(page contract.PaymentPage) []int64 {
	var amounts []int64
	for _, entry := range page.Items {
		amounts = append(amounts, entry.AmountMinor)
	}
	return amounts
}

func TestListPayments_IncludesClientNameAndTrimmedNote(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)
	request.recordEntry("payment", 10000)

	actual := listPayments(request.artist, "month=2027-06").Items

	require.Len(t, actual, 1)
	assert.Equal(t, new("Maya Okafor"), actual[0].ClientName)
	assert.Equal(t, "Cash from Maya", actual[0].Note)
}

func TestListPayments_PagesNewestFirst(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)
	for _, amountMinor := range []int{100, 200, 300} {
		request.recordEntry("payment", amountMinor)
	}

	firstPage := listPayments(request.artist, "month=2027-06&limit=2")
	lastPage := listPayments(request.artist, "month=2027-06&limit=2&cursor="+firstPage.NextCursor.MustGet())

	assert.Equal(t, []int64{300, 200}, listAmounts(firstPage))
	assert.Equal(t, []int64{100}, listAmounts(lastPage))
	assert.True(t, lastPage.NextCursor.IsNull())
}

func TestListPayments_SplitsMonthsAtMidnightInArtistZone(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)

	request.server.Clock.Set(parseTime("2027-06-30T23:59:59+02:00"))
	request.recordEntry("payment", 100)
	request.server.Clock.Set(parseTime("2027-07-01T00:00:00+02:00"))
	request.recordEntry("payment", 200)

	assert.Equal(t, []int64{100}, listAmounts(listPayments(request.artist, "month=2027-06")))
	assert.Equal(t, []int64{200}, listAmounts(listPayments(request.artist, "month=2027-07")))
}

func TestMonthQueries_RejectMalformedMonth(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	for _, target := range []string{"/payments?month=2027-13", "/payment-totals?month=06-2027"} {
		assert.Equal(t, "month", decodeFieldErrors(artist.Get(target))[0].Field)
	}
}

func TestListPaymentTotals_SumsMonthAndOutstandingDeposits(t *testing.T) {
	t.Parallel()
	overdueRequest := startWithDueDeposit(t)
	artist := overdueRequest.artist
	overdueRequest.recordEntry("payment", 4000)
	artist.Server.SetClock(defaultDueAt)
	createConfirmedRequest(artist, testserver.RequestOptions{}, 1)
	forfeitedRequest := createConfirmedRequest(artist, testserver.RequestOptions{}, 2)
	forfeitedRequest.recordEntry("payment", 10000)
	forfeitedRequest.recordEntry("refund", 3000)
	forfeitedRequest.recordEntry("forfeit", 7000)

	assert.Equal(t, []contract.PaymentTotal{
		{Currency: "EUR", ReceivedMinor: 14000, RefundedMinor: 3000, ForfeitedMinor: 7000, DueMinor: 10000, OverdueMinor: 6000},
	}, listTotals(artist, "2027-06"))
	assert.Equal(t, []contract.PaymentTotal{{Currency: "EUR", DueMinor: 10000, OverdueMinor: 6000}}, listTotals(artist, "2027-05"))
}

func TestListPaymentTotals_SeparatesCurrenciesWithProfileCurrencyFirst(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)
	request.artist.Patch("/profile", JSON{"currency": "GBP"}).RequireStatus(http.StatusOK)

	request.recordEntry("payment", 10000)

	assert.Equal(t, []contract.PaymentTotal{{Currency: "GBP"}, {Currency: "EUR", ReceivedMinor: 10000}}, listTotals(request.artist, "2027-06"))
}
