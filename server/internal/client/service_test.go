package client_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

func createClient(artist *testserver.Artist, input testserver.JSON) contract.Client {
	return testserver.Decode[contract.Client](artist.Post("/clients", input))
}

func patchClient(artist *testserver.Artist, stored contract.Client, patch testserver.JSON) contract.Client {
	return testserver.Decode[contract.Client](artist.Patch("/clients/"+stored.ID.String(), patch))
}

func reloadClient(artist *testserver.Artist, stored contract.Client) contract.Client {
	return testserver.Decode[contract.Client](artist.Get("/clients/" + stored.ID.String()))
}

// listNames follows the cursor through pages of two.
func listNames(artist *testserver.Artist, search string) []string {
	var names []string
	query := url.Values{"search": {search}, "limit": {"2"}}
	for {
		page := testserver.Decode[contract.ClientPage](artist.Get("/clients?" + query.Encode()))
		for _, summary := range page.Items {
			names = append(names, summary.Name)
		}
		if page.NextCursor.IsNull() {
			return names
		}
		query.Set("cursor", page.NextCursor.MustGet())
	}
}

func TestListClients_PagesByNameIgnoringCaseAndAccents(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	for _, name := range []string{"Zoe", "ben", "Álvaro", "ben", "Cleo"} {
		createClient(artist, testserver.JSON{"name": name})
	}

	assert.Equal(t, []string{"Álvaro", "ben", "ben", "Cleo", "Zoe"}, listNames(artist, ""))
}

func TestListClients_SearchIgnoresCaseAccentsAndWordOrder(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	createClient(artist, testserver.JSON{"name": "Álvaro Novák"})
	createClient(artist, testserver.JSON{"name": "Maya Okafor"})

	for _, search := range []string{"alvaro", "NOVAK", " novák  Alv ", "A\u0301lvaro"} {
		assert.Equal(t, []string{"Álvaro Novák"}, listNames(artist, search), search)
	}
}

func TestListClients_SearchTreatsWildcardsAsLiterals(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	for _, name := range []string{"100% Maya", "jon_berg", `Cleo\Ink`} {
		createClient(artist, testserver.JSON{"name": name})
	}

	for search, expected := range map[string]string{"%": "100% Maya", "_": "jon_berg", `\`: `Cleo\Ink`} {
		assert.Equal(t, []string{expected}, listNames(artist, search))
	}
}

func TestListClients_OmitsClientsOfAnotherArtist(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	createClient(server.CreateArtistWith(testserver.ArtistOptions{Handle: "other"}), testserver.JSON{"name": "Maya"})

	assert.Empty(t, listNames(server.CreateArtist(), "maya"))
}

func TestListClients_CountsRequestsAndNoShows(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	artist.ConfirmRequest(artist.CreateRequest(testserver.RequestOptions{}).ID, testserver.ParseTime("2027-06-07T08:00:00Z"), 60)
	missed := artist.ConfirmRequest(artist.CreateRequest(testserver.RequestOptions{}).ID, testserver.ParseTime("2027-06-08T08:00:00Z"), 60)
	server.Clock.Set(testserver.ParseTime("2027-06-08T10:00:00Z"))
	artist.Post("/appointments/"+missed.Appointments[0].ID.String()+"/status-changes", testserver.JSON{"to": "cancelled", "isNoShow": true}).
		RequireStatus(http.StatusOK)

	page := testserver.Decode[contract.ClientPage](artist.Get("/clients"))

	require.Len(t, page.Items, 1)
	assert.Equal(t, 2, page.Items[0].RequestCount)
	assert.Equal(t, 1, page.Items[0].NoShowCount)
}

func TestClientOperations_HideClientOfAnotherArtist(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	clientID := createClient(server.CreateArtistWith(testserver.ArtistOptions{Handle: "other"}), testserver.JSON{"name": "Maya"}).ID
	artist := server.CreateArtist()

	assert.Equal(t, http.StatusNotFound, artist.Get("/clients/"+clientID.String()).Status)
	assert.Equal(t, http.StatusNotFound, artist.Patch("/clients/"+clientID.String(), testserver.JSON{"name": "Jon"}).Status)
	assert.Equal(t, http.StatusNotFound, artist.Post("/clients", testserver.JSON{"id": clientID, "name": "Jon"}).Status)
}
