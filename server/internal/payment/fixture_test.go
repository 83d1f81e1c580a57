package payment_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

type JSON = testserver.JSON

var (
	parseTime  = testserver.ParseTime
	mondayNoon = parseTime("2027-06-07T12:00:00+02:00")
	// defaultDueAt is 48 hours after testserver.StartTime.
	defaultDueAt   = parseTime("2027-06-03T07:00:00Z")
	defaultPricing = JSON{"priceMinor": 42000, "depositMinor": 10000}
)

// pricedRequest is a request with a price of €420 and a deposit of €100.
type pricedRequest struct {
	contract.BookingRequest
	server *testserver.Server
	artist *testserver.Artist
	path   string
}

func createPricedRequest(artist *testserver.Artist, options testserver.RequestOptions) pricedRequest {
	created := artist.CreateRequest(options)
	request := pricedRequest{BookingRequest: created, server: artist.Server, artist: artist, path: "/requests/" + created.ID.String()}
	request.updatePricing(defaultPricing)
	return request
}

// createConfirmedRequest books a priced request dayOffset days after mondayNoon.
func createConfirmedRequest(artist *testserver.Artist, options testserver.RequestOptions, dayOffset int) pricedRequest {
	request := createPricedRequest(artist, options)
	request.BookingRequest = artist.ConfirmRequest(request.ID, mondayNoon.AddDate(0, 0, dayOffset), 60)
	return request
}

// startWithDueDeposit starts a server with one confirmed request whose deposit is due at defaultDueAt.
func startWithDueDeposit(t *testing.T) pricedRequest {
	t.Helper()
	return createConfirmedRequest(testserver.Start(t).CreateArtist(), testserver.RequestOptions{}, 0)
}

func (r pricedRequest) updatePricing(pricing JSON) contract.Billing {
	return testserver.Decode[contract.Billing](r.artist.Put(r.path+"/pricing", pricing))
}

func (r pricedRequest) postEntry(kind string, amountMinor int) testserver.Response {
	return r.artist.Post(r.path+"/payments", JSON{"kind": kind, "amountMinor": amountMinor, "note": " Cash from Maya "})
}

func (r pricedRequest) recordEntry(kind string, amountMinor int) contract.Billing {
	return testserver.Decode[contract.Billing](r.postEntry(kind, amountMinor))
}

func (r pricedRequest) getBilling() contract.Billing { return r.artist.GetRequest(r.ID).Billing }

func (r pricedRequest) cancelBooking() {
	r.artist.Post(r.path+"/status-changes", JSON{"to": "cancelled"}).RequireStatus(http.StatusOK)
}

func (r pricedRequest) sendReminder() testserver.Response {
	return r.artist.Post(r.path+"/deposit-reminders", JSON{})
}

func (r pricedRequest) reportDepositPaid(t *testing.T) {
	t.Helper()
	require.NoError(t, r.server.Services.Payments.ReportDepositPaid(t.Context(), r.server.LoadRequestRow(r.ID)))
}

func listDeposits(artist *testserver.Artist) []contract.Deposit {
	return testserver.Decode[contract.DepositPage](artist.Get("/deposits")).Items
}

func listPayments(artist *testserver.Artist, query string) contract.PaymentPage {
	return testserver.Decode[contract.PaymentPage](artist.Get("/payments?" + query))
}

func listTotals(artist *testserver.Artist, month string) []contract.PaymentTotal {
	return testserver.Decode[contract.PaymentTotalList](artist.Get("/payment-totals?month=" + month)).Items
}

func decodeFieldErrors(response testserver.Response) []contract.FieldError {
	return *response.RequireStatus(http.StatusUnprocessableEntity).DecodeProblem().Errors
}
