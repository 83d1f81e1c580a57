package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

func signUpUser(server *testserver.Server) *testserver.APIClient {
	return server.NewTokenClient(server.SignUp("noor@example.com").AccessToken)
}

func completeOnboarding(client *testserver.APIClient, handle string) testserver.Response {
	return client.Post("/profile", testserver.JSON{"displayName": "Noor Haddad", "handle": handle, "timezone": "Europe/Berlin"})
}

func TestOnboarding_PublishesProfileAtHandle(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	profile := testserver.Decode[contract.Profile](completeOnboarding(signUpUser(server), "ink-lab"))

	assert.Equal(t, server.URL+"/ink-lab", profile.PublicURL)
	assert.Contains(t, server.GetPage(profile.PublicURL).RequireStatus(http.StatusOK).Body, "Noor Haddad")
}

func TestOnboarding_DefaultsCurrencyToEuro(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	assert.Equal(t, "EUR", testserver.Decode[contract.Profile](completeOnboarding(signUpUser(server), "ink-lab")).Currency)
}

func TestOnboarding_AppliesToExistingAccessToken(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := signUpUser(server)

	completeOnboarding(client, "ink-lab").RequireStatus(http.StatusCreated)

	assert.True(t, testserver.Decode[contract.Account](client.Get("/account")).IsOnboarded)
}

func TestOnboarding_RefusesHandleInUse(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	assert.Equal(t, "Handle in use", completeOnboarding(signUpUser(server), server.CreateArtist().Handle).DecodeProblem().Detail)
}

func TestOnboarding_RefusesEveryTopLevelRouteAsHandle(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := signUpUser(server)

	for _, route := range server.Router.Routes() {
		firstSegment := strings.Split(route.Path, "/")[1]

		require.NotEqual(t, http.StatusCreated, completeOnboarding(client, firstSegment).Status, firstSegment)
	}
}

func TestOnboarding_RefusesSecondProfile(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	assert.Equal(t, "conflict", completeOnboarding(server.CreateArtist().APIClient, "second").DecodeProblem().Code)
}

func TestOnboarding_ReturnsSameProfileWhenRepeated(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()

	assert.Equal(t, artist.ID, testserver.Decode[contract.Profile](completeOnboarding(artist.APIClient, artist.Handle)).ID)
}
