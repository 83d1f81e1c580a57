package media_test

import (
	"errors"
	"image/jpeg"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"testing/iotest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/media"
	"needlebook/server/test/testserver"
)

// listStoredImages returns the directories of stored and of staged images.
func listStoredImages(t *testing.T, server *testserver.Server) []string {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(server.Settings.MediaDir, "*", "*"))
	require.NoError(t, err)
	return paths
}

func TestUploadImage_ServesBothVariants(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	uploaded := server.CreateArtist().UploadImage()

	for _, imageURL := range []string{uploaded.ImageURL, uploaded.ThumbnailURL} {
		response := server.GetPage(imageURL).RequireStatus(http.StatusOK)
		header, err := jpeg.DecodeConfig(strings.NewReader(response.Body))
		require.NoError(t, err)
		assert.Equal(t, 40, header.Width)
		assert.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
	}
}

func TestUploadImage_AcceptsFileOfExactlyTenMegabytes(t *testing.T) {
	t.Parallel()
	content := make([]byte, media.MaxUploadBytes)
	copy(content, testserver.EncodeJPEG(40, 30))

	response := testserver.Start(t).CreateArtist().UploadFile("/images", content)

	assert.Equal(t, http.StatusCreated, response.Status)
}

func TestUploadImage_RefusesFileOverTenMegabytes(t *testing.T) {
	t.Parallel()

	response := testserver.Start(t).CreateArtist().UploadFile("/images", make([]byte, media.MaxUploadBytes+1))

	assert.Equal(t, http.StatusRequestEntityTooLarge, response.Status)
	assert.Equal(t, "That photo is too large. The limit is 10 MB.", response.DecodeProblem().Detail)
}

func TestUploadImage_KeepsNothingOfRefusedFile(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.CreateArtist().UploadFile("/images", []byte("plain text")).RequireStatus(http.StatusUnprocessableEntity)

	assert.Empty(t, listStoredImages(t, server))
}

func TestUploadImage_ReportsUnwritableMediaDirectory(t *testing.T) {
	t.Parallel()
	regularFile := filepath.Join(t.TempDir(), "file")
	require.NoError(t, os.WriteFile(regularFile, nil, 0o600))
	server := testserver.StartWithEnvironment(t, map[string]string{"MEDIA_DIR": regularFile})

	response := server.CreateArtist().UploadFile("/images", testserver.EncodeJPEG(40, 30))

	assert.Equal(t, http.StatusServiceUnavailable, response.Status)
	assert.Equal(t, "We can't save photos right now. Please try again in a few minutes.", response.DecodeProblem().Detail)
}

func TestStore_ReportsInterruptedUpload(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	_, err := server.Services.Media.Store(t.Context(), server.CreateArtist().ID, iotest.ErrReader(errors.New("connection reset")))

	assert.Equal(t, "The upload was interrupted. Please try again.", apperror.Classify(err).Detail)
}

func TestErasure_ErasesUnattachedUploadAfter24Hours(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.CreateArtist().UploadImage()
	server.AdvanceClock(23 * time.Hour)
	require.Len(t, listStoredImages(t, server), 1)

	server.AdvanceClock(time.Hour)

	assert.Empty(t, listStoredImages(t, server))
}

func TestErasure_KeepsAttachedImage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	item := server.CreateArtist().CreatePortfolioItem("Moth")

	server.AdvanceClock(48 * time.Hour)

	assert.Equal(t, http.StatusOK, server.GetPage(item.ImageURL).Status)
}

func TestErasure_ErasesFilesOfImagesDeletedByCascade(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	artist.CreatePortfolioItem("Moth")
	artist.CreatePortfolioItem("Fern")
	require.NoError(t, server.DB.Exec("DELETE FROM users").Error)

	server.RunJobs()

	var queuedCount int64
	require.NoError(t, server.DB.Table("image_erasures").Count(&queuedCount).Error)
	assert.Zero(t, queuedCount)
	assert.Empty(t, listStoredImages(t, server))
}

func TestErasure_ErasesOnlyAbandonedStagedUploads(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	abandoned := filepath.Join(server.Settings.MediaDir, "staging", "abandoned")
	inProgress := filepath.Join(server.Settings.MediaDir, "staging", "in-progress")
	require.NoError(t, errors.Join(os.MkdirAll(abandoned, 0o750), os.MkdirAll(inProgress, 0o750)))
	require.NoError(t, os.Chtimes(abandoned, time.Time{}, time.Now().Add(-25*time.Hour)))

	server.RunJobs()

	assert.Equal(t, []string{inProgress}, listStoredImages(t, server))
}
