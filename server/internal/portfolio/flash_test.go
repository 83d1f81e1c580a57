package portfolio_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/portfolio"
	"needlebook/server/test/testserver"
)

func listDesigns(artist *testserver.Artist) []contract.FlashDesign {
	return testserver.Decode[contract.FlashDesignList](artist.Get("/flash-designs")).Items
}

func updateDesign(artist *testserver.Artist, designID uuid.UUID, overrides testserver.JSON) testserver.Response {
	return artist.Put("/flash-designs/"+designID.String(), testserver.BuildFlashInput(overrides))
}

func TestCreateFlashDesign_AddsOneDesignForRepeatedID(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	expected := artist.CreateFlashDesign(testserver.JSON{"id": uuid.New()})

	artist.CreateFlashDesign(testserver.JSON{"id": expected.ID, "title": "Fern"})

	assert.Equal(t, []contract.FlashDesign{expected}, listDesigns(artist))
}

func TestCreateFlashDesign_RequiresImageAndTitle(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()

	for expected, overrides := range map[string]testserver.JSON{
		"Add a picture of the design.": {},
		"Give the design a name.":      {"imageId": artist.UploadImage().ID, "title": " "},
	} {
		assert.Equal(t, expected, artist.Post("/flash-designs", testserver.BuildFlashInput(overrides)).DecodeProblem().Detail)
	}
}

func TestUpdateFlashDesign_KeepsImageWhenOmitted(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	expected := artist.CreateFlashDesign(testserver.JSON{"isRepeatable": true})
	expected.Title, expected.PriceMinor, expected.IsRepeatable = "Fern", 0, false

	response := updateDesign(artist, expected.ID, testserver.JSON{"title": "Fern", "priceMinor": 0, "isRepeatable": false})

	assert.Equal(t, expected, testserver.Decode[contract.FlashDesign](response))
}

func TestUpdateFlashDesign_ReplacesImageEverywhere(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	previous, replacement := artist.CreateFlashDesign(nil), artist.UploadImage()
	requestID := artist.CreateRequest(testserver.RequestOptions{}).ID
	require.NoError(t, server.DB.Exec("UPDATE booking_requests SET cover_image_id = (SELECT image_id FROM flash_designs)").Error)

	updated := testserver.Decode[contract.FlashDesign](updateDesign(artist, previous.ID, testserver.JSON{"imageId": replacement.ID}))

	assert.Equal(t, replacement.ImageURL, updated.ImageURL)
	assert.Equal(t, &replacement.ID, server.LoadRequestRow(requestID).CoverImageID)
	assert.Equal(t, http.StatusNotFound, server.GetPage(previous.ImageURL).Status)
}

func TestDeleteFlashDesign_UnpublishesDesignButKeepsItForRequests(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	design := artist.CreateFlashDesign(nil)

	artist.Delete("/flash-designs/" + design.ID.String()).RequireStatus(http.StatusNoContent)

	archived, err := portfolio.LoadFlashDesign(server.DB, artist.ID, design.ID)
	require.NoError(t, err)
	assert.Empty(t, listDesigns(artist))
	assert.Equal(t, http.StatusNotFound, server.GetPage(server.Services.Media.BuildPublicURLs(archived.ImageID).Image).Status)
	assert.Equal(t, http.StatusOK, server.GetPage(design.ImageURL).Status)
}

func TestFlashOperations_HideDesignOfAnotherArtist(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	designID := server.CreateArtistWith(testserver.ArtistOptions{Handle: "other"}).CreateFlashDesign(nil).ID
	artist := server.CreateArtist()
	input := testserver.BuildFlashInput(testserver.JSON{"id": designID, "imageId": artist.UploadImage().ID})

	assert.Equal(t, http.StatusNotFound, artist.Post("/flash-designs", input).Status)
	assert.Equal(t, http.StatusNotFound, updateDesign(artist, designID, nil).Status)
	assert.Equal(t, http.StatusNotFound, artist.Delete("/flash-designs/"+designID.String()).Status)
}

func TestTakeFlashDesign_GivesOneOffToOneConcurrentCaller(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	designID := server.CreateArtist().CreateFlashDesign(nil).ID

	errs := make([]error, 10)
	var group sync.WaitGroup
	for index := range errs {
		group.Go(func() { errs[index] = portfolio.TakeFlashDesign(server.DB, designID) })
	}
	group.Wait()

	assert.ElementsMatch(t, append(slices.Repeat([]error{portfolio.ErrFlashTaken}, 9), nil), errs)
}

func TestReleaseFlashDesign_MakesOneOffAvailable(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	designID := artist.CreateFlashDesign(nil).ID
	require.NoError(t, portfolio.TakeFlashDesign(server.DB, designID))
	require.True(t, listDesigns(artist)[0].IsTaken)

	require.NoError(t, portfolio.ReleaseFlashDesign(server.DB, designID))

	assert.False(t, listDesigns(artist)[0].IsTaken)
}

func TestUpdateFlashDesign_MarksBookedDesignTakenWhenItBecomesOneOff(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	designID := artist.CreateFlashDesign(testserver.JSON{"isRepeatable": true}).ID
	require.NoError(t, portfolio.TakeFlashDesign(server.DB, designID))
	require.NoError(t, portfolio.TakeFlashDesign(server.DB, designID))
	require.NoError(t, portfolio.ReleaseFlashDesign(server.DB, designID))

	response := updateDesign(artist, designID, testserver.JSON{"isRepeatable": false})

	assert.True(t, testserver.Decode[contract.FlashDesign](response).IsTaken)
}
