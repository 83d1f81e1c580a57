package account_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/model"
	"needlebook/server/test/fakechannel"
	"needlebook/server/test/testserver"
)

func getErasurePath(server *testserver.Server, request contract.BookingRequest) string {
	return "/bookings/" + server.LoadRequestRow(request.ID).PageToken + "/delete"
}

func receiveErasureCode(server *testserver.Server, request contract.BookingRequest, recipient string) fakechannel.Accepted {
	server.PostForm(getErasurePath(server, request), nil).RequireStatus(http.StatusSeeOther)
	return server.ReceiveCode(recipient)
}

func confirmErasure(server *testserver.Server, request contract.BookingRequest, code string) testserver.Response {
	return server.PostForm(getErasurePath(server, request)+"/confirm", url.Values{"code": {code}})
}

// eraseRequest goes through the pages as the client, and returns the last one.
func eraseRequest(server *testserver.Server, request contract.BookingRequest) testserver.Response {
	code := receiveErasureCode(server, request, clientEmail).Code
	return server.GetPage(confirmErasure(server, request, code).RequireStatus(http.StatusSeeOther).Header.Get("Location"))
}

func TestErasurePages_SendNoCodeOnGet(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	erasurePath := getErasurePath(server, createConfirmedRequest(server.CreateArtist()))

	server.GetPage(erasurePath).RequireStatus(http.StatusOK)
	server.GetPage(erasurePath + "/confirm").RequireStatus(http.StatusOK)

	assert.NotContains(t, countRowsByTable(t, server, ""), "one_time_codes")
}

func TestEraseRequest_RemovesClientPageAndSaysSo(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	request := createConfirmedRequest(server.CreateArtist())
	erasurePath := getErasurePath(server, request)

	page := eraseRequest(server, request)

	assert.Contains(t, page.Body, "Your data is deleted")
	assert.Equal(t, http.StatusNotFound, server.GetPage(strings.TrimSuffix(erasurePath, "/delete")).Status)
}

func TestEraseRequest_KeepsNameOnlyInConsentRecordFor30Days(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	eraseRequest(server, fillArtistTables(t, server.CreateArtist()))

	assert.Equal(t, map[string]int64{"consent_records": 1}, countRowsByTable(t, server, "maya"))
	server.AdvanceClock(erasureDeadline)
	assert.Empty(t, countRowsByTable(t, server, "maya"))
}

func TestEraseRequest_FreesTimeOfAppointment(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()

	eraseRequest(server, createConfirmedRequest(artist))

	assert.Equal(t, contract.RequestStatusConfirmed, createConfirmedRequest(artist).Status)
}

func TestEraseRequest_KeepsClientWithAnotherRequest(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	otherRequest := artist.CreateRequest(testserver.RequestOptions{})

	eraseRequest(server, createConfirmedRequest(artist))

	assert.Equal(t, 1, artist.GetRequest(otherRequest.ID).Client.RequestCount)
}

func TestEraseRequest_TellsArtistOfAppointmentAndConsentRecord(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()

	eraseRequest(server, fillArtistTables(t, artist))

	assert.Equal(t, "Their appointment on Mon 7 Jun at 10:00 is cancelled. "+
		"1 signed consent form will be erased in 30 days, so print what you need to keep.", artist.ListNotifications()[0].Body)
}

func TestEraseRequest_TellsArtistOfUnbookedRequest(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()

	eraseRequest(server, artist.CreateRequest(testserver.RequestOptions{}))

	assert.Equal(t, "Their request from Tue 1 Jun has been erased.", artist.ListNotifications()[0].Body)
}

func TestEraseRequest_RefusesCodeOfAnotherRequest(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	request := createConfirmedRequest(artist)
	otherCode := receiveErasureCode(server, artist.CreateRequest(testserver.RequestOptions{}), clientEmail).Code

	page := confirmErasure(server, request, otherCode).RequireStatus(http.StatusUnprocessableEntity)

	assert.Contains(t, page.Body, "Check it and try again.")
	assert.Equal(t, contract.RequestStatusConfirmed, artist.GetRequest(request.ID).Status)
}

func TestSendErasureCode_UsesChannelOfClient(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	request := server.CreateArtist().CreateRequest(testserver.RequestOptions{WhatsappNumber: "+4915112345678"})

	assert.Equal(t, model.ChannelWhatsapp, receiveErasureCode(server, request, "+4915112345678").Channel)
}

func TestSendErasureCode_ReachesClientWhoOptedOut(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	request := artist.CreateRequest(testserver.RequestOptions{})
	server.PostForm("/unsubscribe/"+server.LoadRequestRow(request.ID).ReplyToken, nil)
	require.True(t, artist.GetRequest(request.ID).Client.OptedOut)

	assert.Regexp(t, `^\d{6}$`, receiveErasureCode(server, request, clientEmail).Code)
}

func TestSendErasureCode_RefusesSixthInOneHour(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	erasurePath := getErasurePath(server, createConfirmedRequest(server.CreateArtist()))
	for range 5 {
		server.PostForm(erasurePath, nil).RequireStatus(http.StatusSeeOther)
	}

	assert.Contains(t, server.PostForm(erasurePath, nil).RequireStatus(http.StatusTooManyRequests).Body, "We can send 5 codes an hour.")
}
