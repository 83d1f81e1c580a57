package portfolio_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/media"
	"needlebook/server/internal/model"
	"needlebook/server/test/testserver"
)

func listCaptions(artist *testserver.Artist) []string {
	var captions []string
	for _, item := range testserver.Decode[contract.PortfolioItemList](artist.Get("/portfolio-items")).Items {
		captions = append(captions, item.Caption)
	}
	return captions
}

func addHealedItem(t *testing.T, artist *testserver.Artist) model.PortfolioItem {
	t.Helper()
	server := artist.Server
	requestID, imageID := artist.CreateRequest(testserver.RequestOptions{}).ID, artist.UploadImage().ID
	require.NoError(t, server.Services.Media.Attach(server.DB, artist.ID, imageID, media.Attachment{RequestID: &requestID}))
	item, err := server.Services.Portfolio.AddHealedImage(server.DB, artist.ID, imageID)
	require.NoError(t, err)
	return item
}

func TestCreateItem_AddsAtStart(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	artist.CreatePortfolioItem("Moth")

	artist.CreatePortfolioItem(" Fern ")

	assert.Equal(t, []string{"Fern", "Moth"}, listCaptions(artist))
}

func TestCreateItem_AddsOneItemForRepeatedID(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	input := testserver.JSON{"id": uuid.New(), "imageId": artist.UploadImage().ID, "caption": "Moth"}
	artist.Post("/portfolio-items", input).RequireStatus(http.StatusCreated)

	artist.Post("/portfolio-items", input).RequireStatus(http.StatusCreated)

	assert.Equal(t, []string{"Moth"}, listCaptions(artist))
}

func TestCreateItem_RefusesItemPastLimit(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	require.NoError(t, server.DB.Exec(`
		WITH inserted AS (
			INSERT INTO images (id, artist_id, is_public, created_at)
			SELECT gen_random_uuid(), ?, true, now() FROM generate_series(1, 200) RETURNING *)
		INSERT INTO portfolio_items SELECT id, artist_id, id, '', '', '', false, 0, created_at FROM inserted`, artist.ID).Error)

	response := artist.Post("/portfolio-items", testserver.JSON{"imageId": artist.UploadImage().ID})

	assert.Equal(t, "Your portfolio can hold 200 photos. Remove one to add another.", response.DecodeProblem().Detail)
}

func TestUpdateItem_ChangesOnlyGivenFields(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	expected := artist.CreatePortfolioItem("Moth")
	expected.StyleTag, expected.Placement = "Dotwork", "Sternum"

	artist.Patch("/portfolio-items/"+expected.ID.String(), testserver.JSON{"styleTag": "Dotwork", "placement": "Sternum"}).
		RequireStatus(http.StatusOK)

	assert.Equal(t, []contract.PortfolioItem{expected}, testserver.Decode[contract.PortfolioItemList](artist.Get("/portfolio-items")).Items)
}

func TestDeleteItem_DeletesItsImage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	item := artist.CreatePortfolioItem("Moth")

	artist.Delete("/portfolio-items/" + item.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listCaptions(artist))
	assert.Equal(t, http.StatusNotFound, server.GetPage(item.ImageURL).Status)
}

func TestReorderItems_PutsOmittedItemsFirst(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	moth, _, lotus := artist.CreatePortfolioItem("Moth"), artist.CreatePortfolioItem("Fern"), artist.CreatePortfolioItem("Lotus")

	artist.Put("/portfolio-order", testserver.JSON{"ids": []uuid.UUID{moth.ID, lotus.ID}}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Fern", "Moth", "Lotus"}, listCaptions(artist))
}

func TestReorderItems_RefusesRepeatedID(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	itemID := artist.CreatePortfolioItem("Moth").ID

	response := artist.Put("/portfolio-order", testserver.JSON{"ids": []uuid.UUID{itemID, itemID}})

	assert.Equal(t, "A photo is listed twice.", response.DecodeProblem().Detail)
}

func TestItemOperations_HideItemOfAnotherArtist(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	itemID := server.CreateArtistWith(testserver.ArtistOptions{Handle: "other"}).CreatePortfolioItem("Moth").ID
	artist := server.CreateArtist()

	assert.Equal(t, http.StatusNotFound, artist.Patch("/portfolio-items/"+itemID.String(), testserver.JSON{"caption": "Fern"}).Status)
	assert.Equal(t, http.StatusNotFound, artist.Delete("/portfolio-items/"+itemID.String()).Status)
	assert.Equal(t, http.StatusNotFound, artist.Put("/portfolio-order", testserver.JSON{"ids": []uuid.UUID{itemID}}).Status)
	assert.Equal(t, http.StatusNotFound, artist.Post("/portfolio-items", testserver.JSON{"id": itemID, "imageId": artist.UploadImage().ID}).Status)
}

func TestHealedItem_IsAddedOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	expected := addHealedItem(t, server.CreateArtist())

	actual, err := server.Services.Portfolio.AddHealedImage(server.DB, expected.ArtistID, expected.ImageID)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestHealedItem_BecomesPrivateWhenDeleted(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	item := addHealedItem(t, artist)
	publicURL := server.Services.Media.BuildPublicURLs(item.ImageID).Image
	server.GetPage(publicURL).RequireStatus(http.StatusOK)

	artist.Delete("/portfolio-items/" + item.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, http.StatusNotFound, server.GetPage(publicURL).Status)
	assert.Equal(t, http.StatusOK, server.GetPage(server.Services.Media.SignURLs(item.ImageID).Image).Status)
}

func TestHealedItem_IsErasedWithItsRequest(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	addHealedItem(t, artist)

	require.NoError(t, server.DB.Exec("DELETE FROM booking_requests").Error)

	assert.Empty(t, listCaptions(artist))
}
