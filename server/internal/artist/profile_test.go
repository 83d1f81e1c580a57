package artist_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

func patchProfile(owner *testserver.Artist, patch testserver.JSON) contract.Profile {
	return testserver.Decode[contract.Profile](owner.Patch("/profile", patch))
}

func TestGetProfile_ReturnsPublishedProfileWithItsLink(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	profile := testserver.Decode[contract.Profile](server.CreateArtist().Get("/profile"))

	assert.True(t, profile.Published)
	assert.Equal(t, server.URL+"/ink-lab", profile.PublicURL)
}

func TestUpdateProfile_ChangesOnlyGivenFields(t *testing.T) {
	t.Parallel()
	owner := testserver.Start(t).CreateArtist()
	expected := patchProfile(owner, testserver.JSON{"bio": "Fine line", "faqs": []contract.Faq{{Question: "Deposit?", Answer: "Yes"}}})
	expected.City, expected.Published, expected.Currency, expected.Timezone = "", false, "GBP", "Europe/London"
	expected.Policies, expected.ClockFormat, expected.DepositDueHours = "18+\nNo guests", "h12", 24
	expected.StudioAddress, expected.PaymentInstructions = "1 Mare Street", "Bank transfer"

	actual := patchProfile(owner, testserver.JSON{
		"city": "", "published": false, "currency": "gbp", "timezone": "Europe/London", "policies": " 18+\nNo guests ",
		"clockFormat": "h12", "depositDueHours": 24, "studioAddress": "1 Mare Street", "paymentInstructions": "Bank transfer",
	})

	assert.Equal(t, expected, actual)
}

func TestUpdateProfile_DropsBlankAndRepeatedStyleTags(t *testing.T) {
	t.Parallel()
	owner := testserver.Start(t).CreateArtist()

	profile := patchProfile(owner, testserver.JSON{"styleTags": []string{" Fine  line", " ", "Dotwork", "fine line"}})

	assert.Equal(t, []string{"Fine line", "Dotwork"}, profile.StyleTags)
}

func TestUpdateProfile_ReplacesFaqs(t *testing.T) {
	t.Parallel()
	owner := testserver.Start(t).CreateArtist()
	deposit, coverUps := contract.Faq{Question: "Deposit?", Answer: "Yes"}, contract.Faq{Question: "Cover-ups?", Answer: "No"}

	for _, expected := range [][]contract.Faq{{deposit, coverUps}, {coverUps, deposit}, {}} {
		assert.Equal(t, expected, patchProfile(owner, testserver.JSON{"faqs": expected}).Faqs)
	}
}

func TestUpdateProfile_NamesInvalidField(t *testing.T) {
	t.Parallel()
	owner := testserver.Start(t).CreateArtist()
	for expectedField, patch := range map[string]testserver.JSON{
		"displayName":   {"displayName": "  "},
		"timezone":      {"timezone": "Europe/Atlantis"},
		"currency":      {"currency": "ZZZ"},
		"faqs.0.answer": {"faqs": []contract.Faq{{Question: "Deposit?", Answer: " "}}},
	} {
		problem := owner.Patch("/profile", patch).DecodeProblem()

		require.NotNil(t, problem.Errors)
		assert.Equal(t, expectedField, (*problem.Errors)[0].Field)
	}
}

func TestUpdateProfile_RefusesNULCharacter(t *testing.T) {
	t.Parallel()
	owner := testserver.Start(t).CreateArtist()

	for _, patch := range []testserver.JSON{{"bio": "a\x00b"}, {"styleTags": []string{"a\x00b"}}} {
		assert.Equal(t, http.StatusUnprocessableEntity, owner.Patch("/profile", patch).Status)
	}
}

func TestUpdateProfile_SavesNothingWhenAvatarIsRefused(t *testing.T) {
	t.Parallel()
	owner := testserver.Start(t).CreateArtist()
	expected := patchProfile(owner, testserver.JSON{"avatarImageId": owner.UploadImage().ID})

	owner.Patch("/profile", testserver.JSON{"avatarImageId": uuid.New(), "faqs": []contract.Faq{{Question: "Deposit?", Answer: "Yes"}}}).
		RequireStatus(http.StatusNotFound)

	assert.Equal(t, expected, testserver.Decode[contract.Profile](owner.Get("/profile")))
}

func TestUpdateProfile_DeletesReplacedAvatar(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.CreateArtist()
	previous := patchProfile(owner, testserver.JSON{"avatarImageId": owner.UploadImage().ID})

	current := patchProfile(owner, testserver.JSON{"avatarImageId": owner.UploadImage().ID})

	assert.Equal(t, http.StatusNotFound, server.GetPage(*previous.AvatarURL).Status)
	assert.Equal(t, http.StatusOK, server.GetPage(*current.AvatarURL).Status)
}

func TestUpdateProfile_KeepsAvatarWhenPatchIsRepeated(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.CreateArtist()
	patch := testserver.JSON{"avatarImageId": owner.UploadImage().ID}
	patchProfile(owner, patch)

	profile := patchProfile(owner, patch)

	assert.Equal(t, http.StatusOK, server.GetPage(*profile.AvatarURL).Status)
}

func TestUpdateProfile_RemovesAvatarOnNull(t *testing.T) {
	t.Parallel()
	owner := testserver.Start(t).CreateArtist()
	patchProfile(owner, testserver.JSON{"avatarImageId": owner.UploadImage().ID})

	assert.Nil(t, patchProfile(owner, testserver.JSON{"avatarImageId": nil}).AvatarURL)
}
