package media_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/test/testserver"
)

func TestSignedURL_IsStableWithinOneDay(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	uploaded := server.CreateArtist().UploadImage()

	server.Clock.Set(testserver.ParseTime("2027-06-01T23:59:00Z"))

	assert.Equal(t, uploaded.ImageURL, server.Services.Media.SignURLs(uploaded.ID).Image)
}

func TestSignedURL_ExpiresOneWeekAfterItsDay(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	item := server.CreateArtist().CreatePortfolioItem("Moth")
	server.SetClock(testserver.ParseTime("2027-06-08T23:59:00Z"))
	server.GetPage(item.ImageURL).RequireStatus(http.StatusOK)

	server.AdvanceClock(time.Minute)

	assert.Equal(t, http.StatusForbidden, server.GetPage(item.ImageURL).Status)
}

func TestSignedURL_RequiresSignatureOfItsOwnPath(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	first, second := artist.UploadImage(), artist.UploadImage()
	unsignedURL, _, _ := strings.Cut(first.ImageURL, "?")

	for _, imageURL := range []string{
		unsignedURL,
		strings.Replace(first.ImageURL, first.ID.String(), second.ID.String(), 1),
		strings.Replace(first.ThumbnailURL, "thumbnail.jpg", "image.jpg", 1),
	} {
		assert.Equal(t, http.StatusForbidden, server.GetPage(imageURL).Status, imageURL)
	}
}

func TestSignedURL_StopsWorkingOnceDeletionIsRequested(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	uploaded := server.CreateArtist().UploadImage()

	require.NoError(t, server.DB.Exec("UPDATE artists SET deletion_requested_at = ?", server.Clock.Now()).Error)

	assert.Equal(t, http.StatusNotFound, server.GetPage(uploaded.ImageURL).Status)
}

func TestPublicURL_DoesNotServePrivateImage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	uploaded := server.CreateArtist().UploadImage()

	response := server.GetPage(server.Services.Media.BuildPublicURLs(uploaded.ID).Image)

	assert.Equal(t, http.StatusNotFound, response.Status)
}

func TestPublicURL_ServesPortfolioOnlyWhilePublished(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	imageID := artist.UploadImage().ID
	artist.Post("/portfolio-items", testserver.JSON{"imageId": imageID}).RequireStatus(http.StatusCreated)
	publicURL := server.Services.Media.BuildPublicURLs(imageID).Thumbnail
	server.GetPage(publicURL).RequireStatus(http.StatusOK)

	artist.Patch("/profile", testserver.JSON{"published": false}).RequireStatus(http.StatusOK)

	assert.Equal(t, http.StatusNotFound, server.GetPage(publicURL).Status)
}

func TestPublicURL_ServesAvatarOfUnpublishedProfile(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	imageID := artist.UploadImage().ID

	artist.Patch("/profile", testserver.JSON{"avatarImageId": imageID, "published": false}).RequireStatus(http.StatusOK)

	assert.Equal(t, http.StatusOK, server.GetPage(server.Services.Media.BuildPublicURLs(imageID).Thumbnail).Status)
}
