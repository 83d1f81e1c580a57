package client_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/client"
	"needlebook/server/internal/model"
	"needlebook/server/test/testserver"
)

var (
	emailContact    = client.Contact{Channel: model.ChannelEmail, Address: "maya@example.com"}
	whatsappContact = client.Contact{Channel: model.ChannelWhatsapp, Address: "+493023125123"}
)

func findOrCreate(t *testing.T, artist *testserver.Artist, name string, contact client.Contact) model.Client {
	t.Helper()
	row, err := artist.Server.Services.Clients.FindOrCreate(artist.Server.DB, artist.ID, name, contact)
	require.NoError(t, err)
	return row
}

func TestFindOrCreate_ReturnsStoredClientUnchanged(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	for _, contact := range []client.Contact{emailContact, whatsappContact} {
		expected := findOrCreate(t, artist, "Álvaro Novák", contact)

		assert.Equal(t, expected, findOrCreate(t, artist, " alvaro  NOVAK", contact))
	}
}

func TestFindOrCreate_SeparatesNamesThatShareContact(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	findOrCreate(t, artist, "Maya", emailContact)

	findOrCreate(t, artist, "Jon", emailContact)

	assert.Equal(t, []string{"Jon", "Maya"}, listNames(artist, ""))
}

func TestFindOrCreate_DoesNotMatchClientWhoCannotBeMessagedOnChannel(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	for _, input := range []testserver.JSON{
		{"name": "Maya", "whatsappNumber": whatsappContact.Address, "preferredChannel": "whatsapp"},
		{"name": "Jon", "whatsappNumber": whatsappContact.Address, "hasWhatsappConsent": true, "email": "jon@example.com"},
	} {
		stored := createClient(artist, input)

		created := findOrCreate(t, artist, stored.Name, whatsappContact)

		assert.NotEqual(t, stored.ID, created.ID)
		assert.NotNil(t, created.WhatsappConsentAt)
		assert.Equal(t, stored, reloadClient(artist, stored))
	}
}

func TestIsSubmissionDenied_CoversEveryContactOfClientForOneArtist(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist, otherArtist := server.CreateArtist(), server.CreateArtistWith(testserver.ArtistOptions{Handle: "other"})
	stored := createClient(artist, testserver.JSON{"name": "Maya", "email": emailContact.Address, "whatsappNumber": whatsappContact.Address})
	patchClient(artist, stored, testserver.JSON{"isSubmissionDenied": true})
	findOrCreate(t, artist, "Another Name", emailContact)

	for name, testCase := range map[string]struct {
		artist   *testserver.Artist
		contact  client.Contact
		expected bool
	}{
		"email":         {artist, emailContact, true},
		"WhatsApp":      {artist, whatsappContact, true},
		"other address": {artist, client.Contact{Channel: model.ChannelEmail, Address: "jon@example.com"}, false},
		"other artist":  {otherArtist, emailContact, false},
	} {
		actual, err := client.IsSubmissionDenied(server.DB, testCase.artist.ID, testCase.contact)

		require.NoError(t, err)
		assert.Equal(t, testCase.expected, actual, name)
	}
}
