package artist_test

import (
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/artist"
	"needlebook/server/internal/model"
	"needlebook/server/test/testserver"
)

func createWithHandle(t *testing.T, server *testserver.Server, handle string) error {
	t.Helper()
	user := model.User{ID: uuid.New(), Email: uuid.NewString() + "@example.com"}
	require.NoError(t, server.DB.Create(&user).Error)
	_, err := server.Services.Artists.Create(server.DB, user.ID, artist.CreateInput{DisplayName: "Ink Lab", Handle: handle, Timezone: "UTC"})
	return err
}

func TestCreate_RefusesTakenHandleInAnyCase(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.CreateArtist()

	refusal := apperror.Classify(createWithHandle(t, server, " Ink-Lab"))

	assert.Equal(t, "Handle in use", refusal.Detail)
	assert.Equal(t, []apperror.FieldError{{Field: "handle", Message: "Handle in use"}}, refusal.Fields)
}

func TestCreate_RefusesEveryTopLevelRouteAsHandle(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	firstSegment := regexp.MustCompile(`^/([a-z0-9-]{3,30})(/|$)`)
	handles := map[string]bool{"dev": true}
	for _, route := range server.Router.Routes() {
		if match := firstSegment.FindStringSubmatch(route.Path); match != nil {
			handles[match[1]] = true
		}
	}

	require.Contains(t, handles, "media")
	for handle := range handles {
		assert.ErrorIs(t, createWithHandle(t, server, handle), artist.ErrHandleInUse, handle)
	}
}

func TestCreate_RefusesReservedHandle(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	require.NoError(t, server.Services.Artists.ReserveHandle(server.DB, "ink-lab"))

	assert.ErrorIs(t, createWithHandle(t, server, "ink-lab"), artist.ErrHandleInUse)
}

func TestCreate_RefusesMalformedHandle(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for _, handle := range []string{"ab", "ink lab", "ink_lab", "ink/lab", "tätto", strings.Repeat("a", 31)} {
		refusal := apperror.Classify(createWithHandle(t, server, handle))

		assert.Equal(t, "Use 3 to 30 lowercase letters, digits and hyphens.", refusal.Detail, handle)
	}
}

func TestGetByHandle_IgnoresCase(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	expected := server.CreateArtist()

	actual, err := server.Services.Artists.GetByHandle(t.Context(), "Ink-Lab")

	require.NoError(t, err)
	assert.Equal(t, expected.ID, actual.ID)
}

func TestGetByHandle_HidesArtistWhoRequestedDeletion(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.CreateArtist()
	require.NoError(t, server.DB.Exec("UPDATE artists SET deletion_requested_at = ?", server.Clock.Now()).Error)

	_, err := server.Services.Artists.GetByHandle(t.Context(), "ink-lab")

	assert.Equal(t, apperror.ErrNotFound, apperror.Classify(err))
}
