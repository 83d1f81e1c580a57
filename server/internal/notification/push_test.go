package notification_test

import (
	"net/http"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

func registerInstallation(artist *testserver.Artist) (installationPath string) {
	installationPath = "/push-installations/" + uuid.NewString()
	artist.Put(installationPath, nil).RequireStatus(http.StatusNoContent)
	return installationPath
}

func claimEntries(artist *testserver.Artist, installationPath string) []contract.Notification {
	return testserver.Decode[contract.NotificationList](artist.Post(installationPath+"/claims", nil)).Items
}

func TestSubmission_AppearsUnderNewWithPushNotification(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	installationPath := registerInstallation(artist)
	socket := artist.OpenSocket()

	request := artist.CreateRequest(testserver.RequestOptions{})

	assert.Equal(t, request.ID, testserver.Decode[contract.RequestPage](artist.Get("/requests?status=new")).Items[0].ID)
	claimed := claimEntries(artist, installationPath)
	require.Len(t, claimed, 1)
	assert.Equal(t, socket.WaitForEvent("notification.new").NotificationID, claimed[0].ID)
	assert.Equal(t, &request.ID, claimed[0].RequestID)
}

func TestClaim_ReturnsEntryOncePerInstallation(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	phonePath, tabletPath := registerInstallation(artist), registerInstallation(artist)
	createRequests(artist, "Ada")

	var phoneEntryCount atomic.Int64
	var claims sync.WaitGroup
	for range 3 {
		claims.Go(func() { phoneEntryCount.Add(int64(len(claimEntries(artist, phonePath)))) })
	}
	claims.Wait()

	assert.Equal(t, int64(1), phoneEntryCount.Load())
	assert.Len(t, claimEntries(artist, tabletPath), 1)
}

func TestRegisterInstallation_KeepsClaimsWhenRepeated(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	installationPath := registerInstallation(artist)
	createRequests(artist, "Ada")
	claimEntries(artist, installationPath)

	artist.Put(installationPath, nil).RequireStatus(http.StatusNoContent)

	assert.Empty(t, claimEntries(artist, installationPath))
}

func TestClaim_ReturnsGrownGroupUnderSameID(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	installationPath := registerInstallation(artist)
	createRequests(artist, "Ada")
	first := claimEntries(artist, installationPath)[0]
	createRequests(artist, "Ben", "Cleo")

	claimed := claimEntries(artist, installationPath)

	require.Len(t, claimed, 1)
	assert.Equal(t, first.ID, claimed[0].ID)
	assert.Equal(t, 3, claimed[0].Count)
}

func TestClaim_OmitsReadEntry(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	createRequests(artist, "Ada")
	markRead(artist, testserver.JSON{})
	assert.Empty(t, claimEntries(artist, registerInstallation(artist)))
}

func TestClaim_OmitsMutedKindThatFeedKeeps(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	savePreferences(artist, true, []string{"newRequest"})
	createRequests(artist, "Ada")
	assert.Empty(t, claimEntries(artist, registerInstallation(artist)))
	assert.Len(t, artist.ListNotifications(), 1)
}

func TestClaim_IsNotFoundForInstallationOfAnotherArtist(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	installationPath := registerInstallation(server.CreateArtist())
	other := server.CreateArtistWith(testserver.ArtistOptions{Handle: "other"})
	assert.Equal(t, http.StatusNotFound, other.Post(installationPath+"/claims", nil).Status)
}
