package media_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/media"
	"needlebook/server/test/testserver"
)

func TestAttach_RefusesImageOfAnotherArtist(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	imageID := server.CreateArtistWith(testserver.ArtistOptions{Handle: "other"}).UploadImage().ID

	err := server.Services.Media.Attach(server.DB, server.CreateArtist().ID, imageID, media.Attachment{IsPublic: true})

	assert.ErrorIs(t, err, media.ErrImageUnavailable)
}

func TestAttach_KeepsPrivateImageWithItsRequest(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	requestID := artist.CreateRequest(testserver.RequestOptions{}).ID
	otherRequestID := artist.CreateRequest(testserver.RequestOptions{Name: "Jon Berg"}).ID
	imageID := artist.UploadImage().ID
	require.NoError(t, server.Services.Media.Attach(server.DB, artist.ID, imageID, media.Attachment{RequestID: &requestID}))

	for name, testCase := range map[string]struct {
		attachment media.Attachment
		expected   error
	}{
		"same request":           {media.Attachment{RequestID: &requestID}, nil},
		"other request":          {media.Attachment{RequestID: &otherRequestID}, media.ErrImageUnavailable},
		"public":                 {media.Attachment{IsPublic: true}, media.ErrImageUnavailable},
		"public in same request": {media.Attachment{RequestID: &requestID, IsPublic: true}, media.ErrImageUnavailable},
	} {
		assert.Equal(t, testCase.expected, server.Services.Media.Attach(server.DB, artist.ID, imageID, testCase.attachment), name)
	}
}
