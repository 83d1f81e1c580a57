package web_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

// newConfirmedFixture has an appointment at mondayStart, with a deposit due.
func newConfirmedFixture(t *testing.T) requestFixture {
	t.Helper()
	f := newRequestFixture(t)
	f.updateProfile(testserver.JSON{"studioAddress": "Weserstraße 21", "paymentInstructions": "Pay at https://pay.example/ink."})
	f.setPricing()
	f.ConfirmRequest(f.requestID, mondayStart, 180)
	return f
}

func TestClientBooking_ShowsAppointmentInItsOwnZone(t *testing.T) {
	t.Parallel()
	f := newConfirmedFixture(t)
	f.updateProfile(testserver.JSON{"timezone": "America/New_York"})

	actual := f.openPage(f.bookingPath)

	expected := []string{"Monday 14 June", "11:00 to 14:00, Berlin time", "Sternum · 14 cm", "Weserstraße 21"}
	assert.Equal(t, expected, actual.listTexts(".appointment h2, .appointment p"))
}

func TestClientBooking_HidesAddressBeforeConfirmation(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)
	f.updateProfile(testserver.JSON{"studioAddress": "Weserstraße 21"})

	for _, target := range []string{"/ink-lab", f.offerStarts(mondayStart), f.bookingPath} {
		assert.NotContains(t, f.Server.GetPage(target).RequireStatus(http.StatusOK).Body, "Weserstraße")
	}
}

func TestClientBooking_LinksToOpenOffer(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)

	expected := f.offerStarts(mondayStart)

	assert.Contains(t, f.openPage(f.bookingPath).getLinkTarget("Pick your time"), expected)
}

func TestClientBooking_ServesCalendarEvent(t *testing.T) {
	t.Parallel()
	f := newConfirmedFixture(t)

	actual := f.Server.GetPage(f.openPage(f.bookingPath).getLinkTarget("Add to calendar"))

	assert.Contains(t, actual.Header.Get("Content-Type"), "text/calendar")
	assert.Contains(t, actual.Body, "DTSTART:20270614T090000Z")
}

func TestClientBooking_RefusesCalendarEventOfAnotherRequest(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)
	other := f.ConfirmRequest(f.CreateRequest(testserver.RequestOptions{Email: "other@example.com"}).ID, mondayStart, 60)

	actual := f.Server.GetPage(f.bookingPath + "/appointments/" + other.Appointments[0].ID.String() + "/event.ics")

	assert.Equal(t, http.StatusNotFound, actual.Status)
}

func TestClientBooking_ShowsDepositAndBalance(t *testing.T) {
	t.Parallel()
	for paidMinor, expected := range map[int]string{
		4000:  "€60 deposit due By Thursday 3 June at 09:00 (Berlin time) €320 left to pay after that",
		10000: "Deposit received €100 paid · €320 left to pay",
		45000: "Paid in full €450 paid",
	} {
		t.Run(expected, func(t *testing.T) {
			t.Parallel()
			f := newConfirmedFixture(t)

			f.Post(f.apiPath+"/payments", testserver.JSON{"kind": "payment", "amountMinor": paidMinor}).RequireStatus(http.StatusCreated)

			assert.Equal(t, expected, f.openPage(f.bookingPath).getText("#deposit .row"))
		})
	}
}

func TestClientBooking_LinksPaymentInstructions(t *testing.T) {
	t.Parallel()
	f := newConfirmedFixture(t)

	assert.Equal(t, "https://pay.example/ink", f.openPage(f.bookingPath).getAttribute("#deposit a", "href"))
}

func TestClientBooking_ReportsDepositPaid(t *testing.T) {
	t.Parallel()
	f := newConfirmedFixture(t)

	f.Server.PostForm(f.openPage(f.bookingPath).getAttribute("#deposit form", "action"), nil).RequireStatus(http.StatusSeeOther)

	assert.NotNil(t, f.GetRequest(f.requestID).Billing.DepositReportedAt)
	assert.Equal(t, "€100 deposit marked as paid", f.openPage(f.bookingPath).getText("#deposit strong, #deposit button"))
}

func TestClientBooking_LinksToUnsignedConsent(t *testing.T) {
	t.Parallel()
	f := newConfirmedFixture(t)

	f.EnableConsent("I agree.")

	assert.Equal(t, f.bookingPath+"/consent", f.openPage(f.bookingPath).getLinkTarget("Sign the consent form"))
}

func TestClientBooking_LinksToHealedPhotosOnlyAfterAppointment(t *testing.T) {
	t.Parallel()
	f := newConfirmedFixture(t)
	assert.Empty(t, f.openPage(f.bookingPath).getLinkTarget("healed photo"))

	f.Server.Clock.Set(mondayStart.Add(3 * time.Hour))

	assert.Equal(t, f.bookingPath+"/healed", f.openPage(f.bookingPath).getLinkTarget("healed photo"))
}

func TestClientBooking_HidesHealthAnswers(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	fieldName := f.useSingleQuestion("longText")
	values := f.fillRequestForm()
	values.Set(fieldName, "Allergic to latex")
	f.submitForm(requestFormPath, values).RequireStatus(http.StatusSeeOther)

	actual := f.openPage("/bookings/" + f.Server.LoadRequestRow(f.getOnlyRequest().ID).PageToken)

	assert.Equal(t, "Request received", actual.getText("h1"))
	assert.NotContains(t, actual.Body, "latex")
}

func TestClientBooking_HidesDeclineReason(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)
	testserver.Decode[contract.BookingRequest](f.Post(f.apiPath+"/status-changes", testserver.JSON{"to": "declined", "declineReason": "Haggles"}))

	actual := f.openPage(f.bookingPath)

	assert.Equal(t, "Not this time", actual.getText("h1"))
	assert.NotContains(t, actual.Body, "Haggles")
}

func TestClientBooking_ExplainsOptOut(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)
	assert.NotContains(t, f.openPage(f.bookingPath).getText("#messages"), "START")

	f.Server.PostForm("/unsubscribe/"+f.Server.LoadRequestRow(f.requestID).ReplyToken, nil)

	assert.Contains(t, f.openPage(f.bookingPath).getText("#messages"), "reply START to an earlier email")
}

func TestClientBooking_LinksToNewRequestOnceClosed(t *testing.T) {
	t.Parallel()
	f := newConfirmedFixture(t)
	assert.Empty(t, f.openPage(f.bookingPath).getLinkTarget("Start a new request"))

	f.Post(f.apiPath+"/status-changes", testserver.JSON{"to": "cancelled"})

	assert.Equal(t, requestFormPath, f.openPage(f.bookingPath).getLinkTarget("Start a new request"))
}

func TestClientBooking_ThanksClientAfterLastAppointment(t *testing.T) {
	t.Parallel()
	f := newConfirmedFixture(t)

	f.Server.Clock.Set(mondayStart.AddDate(0, 0, 1))

	assert.Equal(t, "Wear it well", f.openPage(f.bookingPath).getText("h1"))
}
