package auth_test

import (
	"net/http"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

func TestAuthenticate_RefusesAccessTokenAfter15Minutes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	tokens := server.SignUp(userEmail)

	server.AdvanceClock(15 * time.Minute)

	assert.Equal(t, "unauthenticated", getAccount(server, tokens.AccessToken).DecodeProblem().Code)
}

func TestAuthenticate_RefusesAnythingButAccessToken(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	tokens := server.SignUp(userEmail)
	const unsignedHeader = "eyJhbGciOiJub25lIn0" // {"alg":"none"}

	for name, bearerToken := range map[string]string{
		"empty":         "",
		"refresh token": tokens.RefreshToken,
		"unsigned":      unsignedHeader + "." + strings.Split(tokens.AccessToken, ".")[1] + ".",
	} {
		assert.Equal(t, http.StatusUnauthorized, getAccount(server, bearerToken).Status, name)
	}
}

func TestAuthenticate_RequiresOnboardingForArtistOperations(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.NewTokenClient(server.SignUp(userEmail).AccessToken)

	assert.Equal(t, "onboarding_required", client.Get("/profile").DecodeProblem().Code)
}

func TestRefreshTokens_ExtendsSessionAtEachRotation(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	tokens := server.SignUp(userEmail)

	for range 3 {
		server.AdvanceClock(179 * 24 * time.Hour)
		tokens = testserver.Decode[contract.TokenPair](refreshTokens(server, tokens.RefreshToken))
	}

	assert.Equal(t, http.StatusOK, getAccount(server, tokens.AccessToken).Status)
}

func TestRefreshTokens_RefusesTokenUnusedFor180Days(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	tokens := server.SignUp(userEmail)

	server.AdvanceClock(180 * 24 * time.Hour)

	assert.Equal(t, http.StatusUnauthorized, refreshTokens(server, tokens.RefreshToken).Status)
}

func TestRefreshTokens_RefusesAccessToken(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	assert.Equal(t, http.StatusUnauthorized, refreshTokens(server, server.SignUp(userEmail).AccessToken).Status)
}

func TestRefreshTokens_RepeatsLostResponseWithinGracePeriod(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	original := server.SignUp(userEmail)
	expected := testserver.Decode[contract.TokenPair](refreshTokens(server, original.RefreshToken))
	server.AdvanceClock(2 * time.Minute)

	actual := testserver.Decode[contract.TokenPair](refreshTokens(server, original.RefreshToken))

	assert.Equal(t, expected.RefreshToken, actual.RefreshToken)
}

func TestRefreshTokens_AcceptsConcurrentCallsWithOneToken(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	original := server.SignUp(userEmail)

	statuses := make([]int, 8)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = refreshTokens(server, original.RefreshToken).Status })
	}
	group.Wait()

	assert.Equal(t, []int{http.StatusOK}, slices.Compact(statuses))
}

func TestRefreshTokens_RevokesFamilyOnReuseAfterGracePeriod(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	original := server.SignUp(userEmail)
	rotated := testserver.Decode[contract.TokenPair](refreshTokens(server, original.RefreshToken))
	server.AdvanceClock(2*time.Minute + time.Second)

	refreshTokens(server, original.RefreshToken).RequireStatus(http.StatusUnauthorized)

	assert.Equal(t, http.StatusUnauthorized, getAccount(server, rotated.AccessToken).Status)
	assert.Equal(t, http.StatusUnauthorized, refreshTokens(server, rotated.RefreshToken).Status)
}

func TestSignOut_RevokesTokensAtOnceOnEveryReplica(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	replica := testserver.StartWithEnvironment(t, map[string]string{"DATABASE_URL": server.Settings.DatabaseURL})
	tokens := server.SignUp(userEmail)
	getAccount(replica, tokens.AccessToken).RequireStatus(http.StatusOK)

	signOut(server, tokens.RefreshToken).RequireStatus(http.StatusNoContent)

	assert.Equal(t, http.StatusUnauthorized, getAccount(replica, tokens.AccessToken).Status)
	assert.Equal(t, http.StatusUnauthorized, refreshTokens(replica, tokens.RefreshToken).Status)
}

func TestSignOut_KeepsOtherSessions(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	tokens := testserver.Decode[contract.TokenPair](server.SignIn(artist.Email, testserver.Password))

	signOut(server, tokens.RefreshToken).RequireStatus(http.StatusNoContent)

	assert.Equal(t, http.StatusOK, artist.Get("/account").Status)
}

func TestSignOut_SucceedsWhenRepeated(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	tokens := server.SignUp(userEmail)
	signOut(server, tokens.RefreshToken)

	assert.Equal(t, http.StatusNoContent, signOut(server, tokens.RefreshToken).Status)
}
