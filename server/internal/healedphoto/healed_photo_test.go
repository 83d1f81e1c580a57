package healedphoto_test

import (
	"net/http"
	"net/url"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

// fixture is a request whose tattoo was six weeks ago.
type fixture struct {
	*testserver.Server
	artist      *testserver.Artist
	requestPath string
	pagePath    string
}

func startFixture(t *testing.T) fixture {
	t.Helper()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	request := artist.CreateRequest(testserver.RequestOptions{})
	artist.ConfirmRequest(request.ID, testserver.ParseTime("2027-06-07T12:00:00Z"), 180)
	server.Clock.Set(testserver.ParseTime("2027-07-19T12:00:00Z"))
	return fixture{
		Server:      server,
		artist:      artist,
		requestPath: "/requests/" + request.ID.String(),
		pagePath:    "/bookings/" + server.LoadRequestRow(request.ID).PageToken + "/healed",
	}
}

func (f fixture) postPhotos(photoCount int, fields url.Values) testserver.Response {
	photo := testserver.File{FieldName: "photos", Content: testserver.EncodeJPEG(40, 30)}
	return f.PostMultipart(f.pagePath, fields, slices.Repeat([]testserver.File{photo}, photoCount)...)
}

func (f fixture) listPhotos() []contract.HealedPhoto {
	return testserver.Decode[contract.HealedPhotoList](f.artist.Get(f.requestPath + "/healed-photos")).Items
}

func (f fixture) listClientMessages() []string {
	var bodies []string
	for _, message := range testserver.Decode[contract.MessagePage](f.artist.Get(f.requestPath + "/messages")).Items {
		if message.Direction == contract.MessageDirectionIn {
			bodies = append(bodies, message.Body)
		}
	}
	return bodies
}

func (f fixture) getPublishPath() string {
	return "/healed-photos/" + f.listPhotos()[0].ID.String() + "/portfolio-item"
}

func TestSubmitPhotos_StoresPhotosWithoutPermissionByDefault(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.postPhotos(2, nil).RequireStatus(http.StatusSeeOther)

	photos := f.listPhotos()
	require.Len(t, photos, 2)
	assert.False(t, photos[0].IsPostingPermitted)
	assert.Equal(t, http.StatusOK, f.GetPage(photos[0].ImageURL).Status)
}

func TestSubmitPhotos_NotifiesArtist(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.postPhotos(2, nil)

	notification := f.artist.ListNotifications()[0]
	assert.Equal(t, "Maya Okafor sent 2 healed photos", notification.Title)
}

func TestSubmitPhotos_PostsTouchUpRequestToThreadEvenWithoutPhoto(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.postPhotos(0, url.Values{"isTouchUpRequested": {"yes"}, "note": {"The left wing has faded."}})

	assert.Equal(t, []string{"I've sent a healed photo, and I'd like a touch-up, please.\n\nThe left wing has faded."}, f.listClientMessages())
}

func TestSubmitPhotos_StoresRepeatedPostOnce(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	fields := url.Values{"submissionId": {"first"}, "isTouchUpRequested": {"yes"}}
	f.postPhotos(1, fields)

	f.postPhotos(1, fields).RequireStatus(http.StatusSeeOther)

	assert.Len(t, f.listPhotos(), 1)
	assert.Equal(t, []string{"I've sent a healed photo, and I'd like a touch-up, please."}, f.listClientMessages())
}

func TestSubmitPhotos_RefusesPostWithoutPhotoAndKeepsNote(t *testing.T) {
	t.Parallel()

	body := startFixture(t).postPhotos(0, url.Values{"note": {"Healed well"}}).RequireStatus(http.StatusUnprocessableEntity).Body

	assert.Contains(t, body, "Add at least one photo")
	assert.Contains(t, body, "Healed well")
}

func TestSubmitPhotos_StoresNothingWhenOneFileIsNotAnImage(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	response := f.PostMultipart(f.pagePath, nil,
		testserver.File{FieldName: "photos", Content: testserver.EncodeJPEG(40, 30)},
		testserver.File{FieldName: "photos", Content: []byte("plain text")})

	assert.Equal(t, http.StatusUnprocessableEntity, response.Status)
	assert.Empty(t, f.listPhotos())
}

func TestSubmitPhotos_RefusesMoreThan20Photos(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	for range 4 {
		f.postPhotos(5, nil).RequireStatus(http.StatusSeeOther)
	}

	assert.Contains(t, f.postPhotos(1, nil).Body, "You can send 20 healed photos in all")
}

func TestSubmitPhotos_IsRefusedBeforeTattoo(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.Clock.Set(testserver.StartTime)

	assert.Equal(t, http.StatusConflict, f.postPhotos(1, nil).Status)
}

func TestPublishPhoto_AddsPermittedPhotoOnce(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.postPhotos(1, url.Values{"isPostingPermitted": {"yes"}})

	for range 2 {
		f.artist.Post(f.getPublishPath(), nil).RequireStatus(http.StatusCreated)
	}

	assert.Len(t, testserver.Decode[contract.PortfolioItemList](f.artist.Get("/portfolio-items")).Items, 1)
	assert.True(t, f.listPhotos()[0].IsInPortfolio)
}

func TestPublishPhoto_RefusesPhotoWithoutPermission(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.postPhotos(1, nil)

	problem := f.artist.Post(f.getPublishPath(), nil).DecodeProblem()

	assert.Equal(t, "Your client hasn't given permission to post this photo.", problem.Detail)
}

func TestPhotos_AreHiddenFromAnotherArtist(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.postPhotos(1, url.Values{"isPostingPermitted": {"yes"}})
	other := f.CreateArtistWith(testserver.ArtistOptions{Handle: "other-studio"})

	assert.Equal(t, http.StatusNotFound, other.Get(f.requestPath+"/healed-photos").Status)
	assert.Equal(t, http.StatusNotFound, other.Post(f.getPublishPath(), nil).Status)
}
