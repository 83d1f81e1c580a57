package client_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/client"
	"needlebook/server/internal/model"
	"needlebook/server/test/testserver"
)

func setOptOut(t *testing.T, artist *testserver.Artist, contact client.Contact, isOptedOut bool) {
	t.Helper()
	require.NoError(t, artist.Server.Services.Clients.SetOptOut(artist.Server.DB, artist.ID, contact, isOptedOut))
}

func TestOptOut_AppliesPerArtistOnEmailAndToAllOnWhatsapp(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist, otherArtist := server.CreateArtist(), server.CreateArtistWith(testserver.ArtistOptions{Handle: "other"})
	ownEmail, otherEmail := findOrCreate(t, artist, "Maya", emailContact), findOrCreate(t, otherArtist, "Maya", emailContact)
	otherWhatsapp := findOrCreate(t, otherArtist, "Maya", whatsappContact)
	setOptOut(t, artist, emailContact, true)
	setOptOut(t, artist, whatsappContact, true)

	actual, err := server.Services.Clients.ResolveContacts(server.DB, []model.Client{ownEmail, otherEmail, otherWhatsapp})

	require.NoError(t, err)
	assert.Equal(t, map[uuid.UUID]client.Resolution{
		ownEmail.ID:      {Contact: emailContact, Refusal: client.ErrOptedOut},
		otherEmail.ID:    {Contact: emailContact},
		otherWhatsapp.ID: {Contact: whatsappContact, Refusal: client.ErrOptedOut},
	}, actual)
}

func TestOptOut_CoversClientCreatedLater(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	setOptOut(t, artist, emailContact, true)

	assert.True(t, createClient(artist, testserver.JSON{"name": "Maya", "email": "MAYA@example.com"}).OptedOut)
}

func TestOptOut_IsUndoneAfterRepeatedStop(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	for _, expected := range []client.Contact{emailContact, whatsappContact} {
		setOptOut(t, artist, expected, true)
		setOptOut(t, artist, expected, true)

		setOptOut(t, artist, expected, false)

		actual, err := server.Services.Clients.ResolveContact(server.DB, findOrCreate(t, artist, "Maya", expected))
		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	}
}

func TestResolveContact_RefusesClientWithoutContactOrConsent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for _, row := range []model.Client{{}, {PreferredChannel: new(model.ChannelWhatsapp), WhatsappNumber: &whatsappContact.Address}} {
		_, err := server.Services.Clients.ResolveContact(server.DB, row)

		assert.ErrorIs(t, err, client.ErrNoContact)
	}
}
