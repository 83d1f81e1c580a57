package payment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

func TestUpdatePricing_LeavesDepositPendingBeforeConfirmation(t *testing.T) {
	t.Parallel()

	request := createPricedRequest(testserver.Start(t).CreateArtist(), testserver.RequestOptions{})

	assert.Equal(t, contract.Billing{
		Currency:                "EUR",
		PriceMinor:              new(int64(42000)),
		DepositMinor:            new(int64(10000)),
		DepositState:            contract.DepositStatePending,
		DepositOutstandingMinor: 10000,
		BalanceMinor:            new(int64(42000)),
		Payments:                []contract.Payment{},
	}, request.getBilling())
}

func TestPickSlot_StartsDepositTermOfProfile(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	artist.Patch("/profile", JSON{"depositDueHours": 24}).RequireStatus(http.StatusOK)
	request := createPricedRequest(artist, testserver.RequestOptions{})
	offer := artist.OfferSlots(request.ID, 60, mondayNoon)
	server.AdvanceClock(5 * time.Hour)

	require.NoError(t, server.Services.Bookings.PickSlot(t.Context(), offer.Token, mondayNoon))

	actual := request.getBilling()
	assert.Equal(t, contract.DepositStateDue, actual.DepositState)
	assert.Equal(t, new(parseTime("2027-06-02T12:00:00Z")), actual.DepositDueAt)
}

func TestConfirmRequest_KeepsExplicitDueDate(t *testing.T) {
	t.Parallel()
	request := createPricedRequest(testserver.Start(t).CreateArtist(), testserver.RequestOptions{})
	request.updatePricing(JSON{"depositMinor": 10000, "depositDueAt": mondayNoon})

	actual := request.artist.ConfirmRequest(request.ID, mondayNoon, 60)

	assert.Equal(t, &mondayNoon, actual.Billing.DepositDueAt)
}

func TestUpdatePricing_RestartsTermOnlyWhenDepositIsRaised(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)
	request.server.AdvanceClock(24 * time.Hour)

	assert.Equal(t, &defaultDueAt, request.updatePricing(JSON{"priceMinor": 50000, "depositMinor": 10000}).DepositDueAt)
	assert.Equal(t, new(parseTime("2027-06-04T07:00:00Z")), request.updatePricing(JSON{"depositMinor": 15000}).DepositDueAt)
}

func TestUpdatePricing_TreatsZeroDepositAsNone(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)

	request.updatePricing(JSON{"depositMinor": 0})

	expected := contract.Billing{Currency: "EUR", DepositState: contract.DepositStateNone, Payments: []contract.Payment{}}
	assert.Equal(t, expected, request.getBilling())
}

func TestUpdatePricing_RejectsInvalidPricingWithoutSaving(t *testing.T) {
	t.Parallel()
	request := startWithDueDeposit(t)
	for expectedField, pricing := range map[string]JSON{
		"depositMinor": {"priceMinor": 10000, "depositMinor": 10001},
		"priceMinor":   {"priceMinor": -1},
		"depositDueAt": {"depositMinor": 10000, "depositDueAt": "9999-12-31T23:00:00-05:00"},
	} {
		actual := decodeFieldErrors(request.artist.Put(request.path+"/pricing", pricing))

		assert.Equal(t, expectedField, actual[0].Field)
		assert.Equal(t, request.Billing, request.getBilling())
	}
}

func TestCreateSlotOffer_RejectsDepositOverPrice(t *testing.T) {
	t.Parallel()
	request := createPricedRequest(testserver.Start(t).CreateArtist(), testserver.RequestOptions{})

	response := request.artist.Post(request.path+"/slot-offers",
		JSON{"starts": []time.Time{mondayNoon}, "durationMin": 60, "pricing": JSON{"priceMinor": 100, "depositMinor": 101}})

	expected := []contract.FieldError{{Field: "pricing.depositMinor", Message: "The deposit can't be more than the price."}}
	assert.Equal(t, expected, decodeFieldErrors(response))
	assert.Nil(t, request.artist.GetRequest(request.ID).OpenOffer)
}
