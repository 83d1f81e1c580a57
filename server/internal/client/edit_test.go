package client_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

func TestCreateClient_NormalizesNameAndContacts(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()

	created := createClient(artist, testserver.JSON{"name": " Maya\n Okafor ", "email": "Maya@Example.com ", "whatsappNumber": "0049 30 23125-123"})

	assert.Equal(t, "Maya Okafor", created.Name)
	assert.Equal(t, new("maya@example.com"), created.Email)
	assert.Equal(t, new("+493023125123"), created.WhatsappNumber)
}

func TestCreateClient_ReturnsFirstResultForRepeatedID(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	expected := createClient(artist, testserver.JSON{"id": uuid.New(), "name": "Maya"})

	assert.Equal(t, expected, createClient(artist, testserver.JSON{"id": expected.ID, "name": "Jon"}))
}

func TestCreateClient_DefaultsToChannelThatCanBeMessaged(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	for _, testCase := range []struct {
		input    testserver.JSON
		expected *contract.Channel
	}{
		{testserver.JSON{"name": "Maya"}, nil},
		{testserver.JSON{"name": "Maya", "whatsappNumber": "+493023125123"}, nil},
		{testserver.JSON{"name": "Maya", "whatsappNumber": "+493023125123", "hasWhatsappConsent": true}, new(contract.ChannelWhatsapp)},
		{testserver.JSON{"name": "Maya", "whatsappNumber": "+493023125123", "email": "maya@example.com"}, new(contract.ChannelEmail)},
	} {
		assert.Equal(t, testCase.expected, createClient(artist, testCase.input).PreferredChannel, "%v", testCase.input)
	}
}

func TestCreateClient_NamesInvalidField(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	for expectedField, inputs := range map[string][]testserver.JSON{
		"name":           {{"name": " "}},
		"email":          {{"name": "Maya", "email": "maya"}, {"name": "Maya", "preferredChannel": "email"}},
		"whatsappNumber": {{"name": "Maya", "whatsappNumber": "030 23125123"}, {"name": "Maya", "preferredChannel": "whatsapp"}},
	} {
		for _, input := range inputs {
			problem := artist.Post("/clients", input).DecodeProblem()

			require.NotNil(t, problem.Errors)
			assert.Equal(t, expectedField, (*problem.Errors)[0].Field)
		}
	}
}

func TestUpdateClient_ChangesOnlyGivenFields(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	expected := createClient(artist, testserver.JSON{"name": "Maya", "email": "maya@example.com", "notes": "Prefers mornings"})
	expected.Notes, expected.Allergies, expected.IsSubmissionDenied = "", "Latex", true
	expected.AllergyWarnings = []string{"Latex"}

	actual := patchClient(artist, expected, testserver.JSON{"notes": "", "allergies": " Latex ", "isSubmissionDenied": true})

	assert.Equal(t, expected, actual)
}

func TestUpdateClient_ClearsChannelWithItsContact(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	stored := createClient(artist, testserver.JSON{"name": "Maya", "email": "maya@example.com"})

	updated := patchClient(artist, stored, testserver.JSON{"email": ""})

	assert.Nil(t, updated.Email)
	assert.Nil(t, updated.PreferredChannel)
}

func TestUpdateClient_KeepsWhatsappConsentOnlyForSameNumber(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	for number, expected := range map[string]bool{"+49 30 23125 123": true, "+493023125999": false, "": false} {
		stored := createClient(artist, testserver.JSON{"name": "Maya", "whatsappNumber": "+493023125123", "hasWhatsappConsent": true})

		assert.Equal(t, expected, patchClient(artist, stored, testserver.JSON{"whatsappNumber": number}).HasWhatsappConsent, number)
	}
}
