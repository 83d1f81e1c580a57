package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/model"
	"needlebook/server/test/fakechannel"
	"needlebook/server/test/testserver"
)

const erasureDeadline = 30 * 24 * time.Hour

func requestDeletion(client *testserver.APIClient) {
	client.Post("/account/deletion", nil).RequireStatus(http.StatusAccepted)
}

func TestDeletionPreview_CountsEachClientWithUpcomingAppointmentOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	for dayOffset, name := range []string{"Past Client", "Maya Okafor", "Maya Okafor", "Jonas Weber"} {
		artist.ConfirmRequest(artist.CreateRequest(testserver.RequestOptions{Name: name}).ID, appointmentStart.AddDate(0, 0, dayOffset), 60)
	}
	artist.CreateRequest(testserver.RequestOptions{Name: "Unbooked Client"})
	server.SetClock(appointmentStart.Add(time.Hour))

	preview := testserver.Decode[contract.DeletionPreview](artist.Get("/account/deletion-preview"))

	assert.Equal(t, 2, preview.BookedClientCount)
}

func TestRequestDeletion_RemovesEveryPageAtOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	request := artist.CreateRequest(testserver.RequestOptions{})
	targets := []string{
		"/ink-lab",
		"/ink-lab/book",
		"/offers/" + artist.OfferSlots(request.ID, 60, appointmentStart).Token,
		"/bookings/" + server.LoadRequestRow(request.ID).PageToken,
		*testserver.Decode[contract.CalendarFeed](artist.Post("/calendar-feed", nil)).URL,
		artist.CreateFlashDesign(nil).ImageURL,
	}
	for _, target := range targets {
		server.GetPage(target).RequireStatus(http.StatusOK)
	}

	requestDeletion(artist.APIClient)

	for _, target := range targets {
		assert.Equal(t, http.StatusNotFound, server.GetPage(target).Status, target)
	}
}

func TestRequestDeletion_RevokesTokensAndPassword(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()

	requestDeletion(artist.APIClient)

	assert.Equal(t, http.StatusUnauthorized, artist.Get("/account").Status)
	assert.Equal(t, http.StatusUnauthorized, server.SignIn(artist.Email, testserver.Password).Status)
}

func TestRequestDeletion_ClosesSockets(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	socket := artist.OpenSocket()

	requestDeletion(artist.APIClient)

	assert.Equal(t, websocket.ClosePolicyViolation, socket.WaitForClose())
}

func TestRequestDeletion_CancelsRetriesBeforeErasure(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	server.Channel.SetRefusal(fakechannel.ErrTransient)
	createConfirmedRequest(artist)
	server.RunJobs()

	requestDeletion(artist.APIClient)

	var states []string
	require.NoError(t, server.DB.Model(&model.Delivery{}).Pluck("state", &states).Error)
	assert.Equal(t, []string{"cancelled", "cancelled"}, states)
}

func TestRequestDeletion_SendsClientsNothingMore(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	createConfirmedRequest(artist)
	server.RunJobs()
	expected := server.Channel.CountAttempts()

	requestDeletion(artist.APIClient)
	server.SetClock(appointmentStart.AddDate(0, 0, -1))

	assert.Equal(t, expected, server.Channel.CountAttempts())
}

func TestRequestDeletion_FreesEmailAddressButNotHandle(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	requestDeletion(artist.APIClient)

	client := server.NewTokenClient(server.SignUp(artist.Email).AccessToken)
	server.RunJobs()

	assert.Equal(t, "handle_in_use", completeOnboarding(client, artist.Handle).DecodeProblem().Code)
}

func TestErasure_CoversUserWhoNeverCompletedOnboarding(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	requestDeletion(signUpUser(server))
	server.RunJobs()

	assert.Empty(t, countRowsByTable(t, server, ""))
}

func TestErasure_LeavesOnlyHashOfHandle(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	fillArtistTables(t, artist)
	fillSweptTables(t, server)
	require.NotEmpty(t, listMediaFiles(t, server))

	requestDeletion(artist.APIClient)
	server.AdvanceClock(erasureDeadline)

	assert.Equal(t, map[string]int64{"reserved_handles": 1}, countRowsByTable(t, server, ""))
	assert.Empty(t, listMediaFiles(t, server))
}

func TestErasure_KeepsDataOfOtherArtists(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	fillArtistTables(t, server.CreateArtistWith(testserver.ArtistOptions{Handle: "other"}))
	server.RunJobs()
	expectedRowCounts, expectedFiles := countRowsByTable(t, server, ""), listMediaFiles(t, server)
	expectedRowCounts["reserved_handles"] = 1
	artist := server.CreateArtist()
	fillArtistTables(t, artist)

	requestDeletion(artist.APIClient)
	server.RunJobs()

	assert.Equal(t, expectedRowCounts, countRowsByTable(t, server, ""))
	assert.Equal(t, expectedFiles, listMediaFiles(t, server))
}
