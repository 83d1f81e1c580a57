package web_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

func (f requestFixture) pickStart(offerPath string, startAt time.Time) htmlPage {
	f.t.Helper()
	return f.parsePage(f.Server.PostForm(offerPath, url.Values{"startAt": {startAt.Format(time.RFC3339)}}))
}

func TestOffer_ShowsLocalTimesPriceAndDeposit(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)
	f.setPricing()

	actual := f.openPage(f.offerStarts(mondayStart, thursdayStart))

	assert.Equal(t, "3 hours · €420 · times are Berlin time", actual.getText(".intro .lead"))
	assert.Equal(t, []string{"Mon 14 11:00 to 14:00 June 2027", "Thu 17 14:00 to 17:00 June 2027"}, actual.listTexts("label.slot"))
	assert.Contains(t, actual.listTexts(".detail"), "A deposit of €100 is due after you book")
}

func TestOffer_PickConfirmsAfterScannerRequests(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)
	offerPath := f.offerStarts(mondayStart)
	for _, method := range []string{http.MethodHead, http.MethodGet} {
		for _, target := range []string{offerPath, offerPath + "/decline"} {
			f.Server.SendRequest(f.Server.NewRequest(method, target, "", nil)).RequireStatus(http.StatusOK)
		}
	}

	f.Server.PostForm(offerPath, f.openPage(offerPath).getFormValues()).RequireStatus(http.StatusSeeOther)

	assert.Equal(t, contract.RequestStatusConfirmed, f.GetRequest(f.requestID).Status)
	assert.Equal(t, "You’re booked in", f.openPage(offerPath).getText("h1"))
}

func TestOffer_ExpiredReturnsRequestToConsultation(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)
	offerPath := f.offerStarts(mondayStart)
	f.Server.Clock.Set(testserver.StartTime.Add(73 * time.Hour))

	actual := f.openPage(offerPath)

	assert.Equal(t, "Offer expired", actual.getText("h1"))
	assert.Equal(t, contract.RequestStatusConsultation, f.GetRequest(f.requestID).Status)
}

func TestOffer_TakenSlotShowsRemainingChoices(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)
	offerPath := f.offerStarts(mondayStart, thursdayStart)
	f.ConfirmRequest(f.CreateRequest(testserver.RequestOptions{Email: "other@example.com"}).ID, mondayStart, 60)

	actual := f.pickStart(offerPath, mondayStart)

	assert.Equal(t, http.StatusConflict, actual.Status)
	assert.Equal(t, "Slot no longer available", actual.getText(".alert"))
	assert.Equal(t, []string{"Thu 17 14:00 to 17:00 June 2027"}, actual.listTexts("label.slot"))
}

func TestOffer_RefusesStartThatWasNotOffered(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)
	offerPath := f.offerStarts(mondayStart)
	for _, startAt := range []string{"", "tomorrow", "2027-06-15T09:00:00Z"} {
		actual := f.submitForm(offerPath, url.Values{"startAt": {startAt}})

		assert.Equal(t, "Choose one of the offered times.", actual.getText(".alert"))
	}
	assert.Equal(t, contract.RequestStatusSlotOffered, f.GetRequest(f.requestID).Status)
}

func TestOffer_ReplacedSaysWithdrawn(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)
	offerPath := f.offerStarts(mondayStart)

	f.offerStarts(thursdayStart)

	assert.Equal(t, "Offer withdrawn", f.openPage(offerPath).getText("h1"))
}

func TestOffer_SecondPickShowsFirstTime(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)
	offerPath := f.offerStarts(mondayStart, thursdayStart)
	f.pickStart(offerPath, mondayStart).RequireStatus(http.StatusSeeOther)

	actual := f.pickStart(offerPath, thursdayStart)

	assert.Equal(t, "You have already picked a time from this offer.", actual.getText(".alert"))
	assert.Equal(t, "Monday 14 June", actual.getText(".card p"))
}

func TestOffer_PickedThenCancelledSaysSo(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)
	offerPath := f.offerStarts(mondayStart)
	f.pickStart(offerPath, mondayStart).RequireStatus(http.StatusSeeOther)

	testserver.Decode[contract.BookingRequest](f.Post(f.apiPath+"/status-changes", testserver.JSON{"to": "cancelled"}))

	assert.Equal(t, "Appointment cancelled", f.openPage(offerPath).getText("h1"))
}

func TestOffer_RejectionWithdrawsAndPostsNote(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)
	declinePath := f.openPage(f.offerStarts(mondayStart)).getLinkTarget("None of these work for me")

	f.Server.PostForm(declinePath, url.Values{"note": {"Saturdays only"}}).RequireStatus(http.StatusOK)

	assert.Equal(t, contract.RequestStatusConsultation, f.GetRequest(f.requestID).Status)
	actual := f.listInboundMessages()
	require.Len(t, actual, 1)
	assert.Equal(t, "None of these times work for me.\n\nSaturdays only", actual[0].Body)
}

func TestOffer_NeverRevealsClientPage(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)
	offerPath := f.offerStarts(mondayStart)
	pageToken := f.Server.LoadRequestRow(f.requestID).PageToken

	pages := []htmlPage{f.openPage(offerPath), f.openPage(offerPath + "/decline"), f.pickStart(offerPath, mondayStart), f.openPage(offerPath)}

	for _, actual := range pages {
		assert.Less(t, actual.Status, http.StatusBadRequest)
		assert.NotContains(t, actual.Body+actual.Header.Get("Location"), pageToken)
	}
}

func TestOffer_PickFromDeliveredLinkRedirectsToClientPage(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)
	f.offerStarts(mondayStart)
	f.Server.RunJobs()
	offerURL := f.Server.Channel.ListAccepted()[1].Action.URL

	assert.Equal(t, f.bookingPath, f.pickStart(offerURL, mondayStart).Header.Get("Location"))
}

func TestOffer_ReopenedLinkFromClientPageLinksBack(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)
	f.offerStarts(mondayStart)
	offerURL := f.openPage(f.bookingPath).getLinkTarget("Pick your time")

	f.pickStart(offerURL, mondayStart)

	assert.Equal(t, f.bookingPath, f.openPage(offerURL).getLinkTarget("View your booking"))
}

func TestOffer_PickIgnoresExternalNextPath(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)
	offerPath := f.offerStarts(mondayStart)

	actual := f.pickStart(offerPath+"?next=//example.com"+f.bookingPath, mondayStart)

	assert.Equal(t, offerPath, actual.Header.Get("Location"))
}
