package auth_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

func TestSignUp_CreatesUnverifiedAccountWithNormalisedAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	tokens := server.SignUp("  Noor@Example.COM ")

	actual := testserver.Decode[contract.Account](getAccount(server, tokens.AccessToken))
	assert.Equal(t, contract.Account{ID: actual.ID, Email: userEmail, HasPassword: true, IsCurrentPasswordRequired: true}, actual)
}

func TestSignUp_RefusesAddressInUse(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.SignUp(userEmail)

	assert.Equal(t, "email_in_use", signUp(server, "NOOR@example.com", "another password").DecodeProblem().Code)
}

func TestSignUp_NamesInvalidField(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for name, testCase := range map[string]struct{ email, password, expectedField string }{
		"address without a domain":  {"noor", testserver.Password, "email"},
		"7 characters":              {userEmail, "1234567", "password"},
		"only spaces":               {userEmail, strings.Repeat(" ", 8), "password"},
		"74 bytes in 37 characters": {userEmail, strings.Repeat("é", 37), "password"},
	} {
		problem := signUp(server, testCase.email, testCase.password).DecodeProblem()

		require.NotNil(t, problem.Errors, name)
		assert.Equal(t, testCase.expectedField, (*problem.Errors)[0].Field, name)
	}
}

func TestSignUp_RefusesEleventhInOneHourFromOneIPAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for index := range 10 {
		server.SignUp(fmt.Sprintf("artist%d@example.com", index))
	}

	problem := signUp(server, userEmail, testserver.Password).DecodeProblem()

	assert.Equal(t, "The limit is 10 sign-ups an hour from one network. Please try again later.", problem.Detail)
}

func TestSignIn_IgnoresCaseAndSpaceInAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.SignUp(userEmail)

	tokens := testserver.Decode[contract.TokenPair](server.SignIn(" NOOR@example.com ", testserver.Password))

	assert.Equal(t, http.StatusOK, getAccount(server, tokens.AccessToken).Status)
}

func TestSignIn_AnswersUnknownAddressLikeWrongPassword(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.SignUp(userEmail)

	wrongPassword := server.SignIn(userEmail, "wrong password").DecodeProblem()
	unknownAddress := server.SignIn("nobody@example.com", testserver.Password).DecodeProblem()

	assert.Equal(t, "invalid_credentials", wrongPassword.Code)
	assert.Equal(t, wrongPassword, unknownAddress)
}

func TestSignIn_RefusesPasswordThatMatchesOnlyInFirst72Bytes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	password := strings.Repeat("x", 72)
	signUp(server, userEmail, password).RequireStatus(http.StatusCreated)

	assert.Equal(t, http.StatusUnauthorized, server.SignIn(userEmail, password+"y").Status)
}

func TestSignIn_IsRefusedFor15MinutesAfterTenFailures(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.SignUp(userEmail)
	for range 10 {
		server.SignIn(userEmail, "wrong password").RequireStatus(http.StatusUnauthorized)
	}

	assert.Equal(t, http.StatusTooManyRequests, server.SignIn(userEmail, testserver.Password).Status)
	server.AdvanceClock(15 * time.Minute)
	assert.Equal(t, http.StatusOK, server.SignIn(userEmail, testserver.Password).Status)
}

func TestSignIn_DoesNotCountSuccessesAgainstLimit(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.SignUp(userEmail)

	for range 11 {
		assert.Equal(t, http.StatusOK, server.SignIn(userEmail, testserver.Password).Status)
	}
}

func setPassword(client *testserver.APIClient, currentPassword string) testserver.Response {
	return client.Put("/account/password", testserver.JSON{"currentPassword": currentPassword, "newPassword": "a new password"})
}

func TestSetPassword_ReplacesPassword(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()

	setPassword(artist.APIClient, testserver.Password).RequireStatus(http.StatusOK)

	assert.Equal(t, http.StatusUnauthorized, server.SignIn(artist.Email, testserver.Password).Status)
	assert.Equal(t, http.StatusOK, server.SignIn(artist.Email, "a new password").Status)
}

func TestSetPassword_RevokesOnlyOtherSessions(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	otherSession := testserver.Decode[contract.TokenPair](server.SignIn(artist.Email, testserver.Password))

	setPassword(artist.APIClient, testserver.Password).RequireStatus(http.StatusOK)

	assert.Equal(t, http.StatusUnauthorized, getAccount(server, otherSession.AccessToken).Status)
	assert.Equal(t, http.StatusOK, artist.Get("/account").Status)
}

func TestSetPassword_RefusesWrongCurrentPasswordAsFieldError(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	response := setPassword(server.CreateArtist().APIClient, "wrong password")

	assert.Equal(t, http.StatusUnprocessableEntity, response.Status)
	assert.Equal(t, "That isn't your current password.", response.DecodeProblem().Detail)
}

func TestSetPassword_NeedsNoCurrentPasswordAfterMagicLink(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	session := signInWithMagicLink(server, server.CreateArtist().Email)

	assert.Equal(t, http.StatusOK, setPassword(server.NewTokenClient(session.AccessToken), "").Status)
}

func TestSetPassword_NeedsCurrentPasswordOneHourAfterMagicLink(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	session := signInWithMagicLink(server, server.CreateArtist().Email)
	server.AdvanceClock(time.Hour)
	tokens := testserver.Decode[contract.TokenPair](refreshTokens(server, session.RefreshToken))

	assert.Equal(t, http.StatusUnprocessableEntity, setPassword(server.NewTokenClient(tokens.AccessToken), "").Status)
}
