package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/model"
	"needlebook/server/test/testserver"
)

func deleteClient(artist *testserver.Artist, request contract.BookingRequest) testserver.Response {
	return artist.Delete("/clients/" + request.ClientID.String())
}

func TestDeleteClient_LeavesNoRowWithNameOrContact(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()

	deleteClient(artist, fillArtistTables(t, artist)).RequireStatus(http.StatusNoContent)

	assert.Empty(t, countRowsByTable(t, server, "maya"))
	assert.EqualValues(t, 1, countRowsByTable(t, server, "jonas")["clients"])
}

func TestDeleteClient_ErasesPhotoFiles(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	request := fillArtistTables(t, artist)
	var photo model.Image
	require.NoError(t, server.DB.Take(&photo, "request_id = ?", request.ID).Error)
	require.Contains(t, listMediaFiles(t, server), photo.ID.String())

	deleteClient(artist, request).RequireStatus(http.StatusNoContent)
	server.RunJobs()

	assert.NotContains(t, listMediaFiles(t, server), photo.ID.String())
}

func TestDeleteClient_KeepsPaymentAmountWithoutName(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()

	deleteClient(artist, fillArtistTables(t, artist)).RequireStatus(http.StatusNoContent)

	payments := testserver.Decode[contract.PaymentPage](artist.Get("/payments?month=2027-06")).Items
	require.Len(t, payments, 1)
	assert.EqualValues(t, 4000, payments[0].AmountMinor)
	assert.Nil(t, payments[0].ClientName)
}

func TestDeleteClient_FreesOneOffFlashDesign(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()

	deleteClient(artist, fillArtistTables(t, artist)).RequireStatus(http.StatusNoContent)

	assert.False(t, testserver.Decode[contract.FlashDesignList](artist.Get("/flash-designs")).Items[0].IsTaken)
}

func TestDeleteClient_PublishesRemovalOfRequest(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	request := artist.CreateRequest(testserver.RequestOptions{})
	socket := artist.OpenSocket()

	deleteClient(artist, request).RequireStatus(http.StatusNoContent)

	event := socket.WaitForEvent("request.updated")
	// The event of the submission can still be on its way when the socket opens.
	for event.Request != nil {
		event = socket.WaitForEvent("request.updated")
	}
	assert.Equal(t, request.ID, event.RequestID)
}

func TestDeleteClient_DoesNotFindClientOfAnotherArtist(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	request := artist.CreateRequest(testserver.RequestOptions{})

	deleteClient(server.CreateArtistWith(testserver.ArtistOptions{Handle: "other"}), request).RequireStatus(http.StatusNotFound)

	assert.Equal(t, "Maya Okafor", artist.GetRequest(request.ID).ClientName)
}

func TestClientDeletion_ErasesImportUpload(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	for name, deleteData := range map[string]func(contract.BookingRequest) testserver.Response{
		"by artist": func(request contract.BookingRequest) testserver.Response { return deleteClient(artist, request) },
		"by client": func(request contract.BookingRequest) testserver.Response { return eraseRequest(artist.Server, request) },
	} {
		upload := artist.UploadImport("Name,Email\nMaya Okafor," + clientEmail)

		deleteData(artist.CreateRequest(testserver.RequestOptions{Email: clientEmail}))

		assert.Equal(t, "We no longer have this file. Please choose it again.", upload.PostOptions("commit", nil).DecodeProblem().Detail, name)
	}
}
