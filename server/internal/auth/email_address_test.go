package auth_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

func verifyEmail(client *testserver.APIClient, code string) testserver.Response {
	return client.Post("/account/verification", testserver.JSON{"code": code})
}

func correctEmail(client *testserver.APIClient, email string) testserver.Response {
	return client.Put("/account/email", testserver.JSON{"email": email})
}

func TestVerifyEmail_AcceptsCodeFromSignUp(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.NewTokenClient(server.SignUp(userEmail).AccessToken)

	account := testserver.Decode[contract.Account](verifyEmail(client, server.ReceiveCode(userEmail).Code))

	assert.True(t, account.IsEmailVerified)
}

func TestVerifyEmail_RefusesCodeAfter24Hours(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtistWith(testserver.ArtistOptions{IsUnverified: true})
	artist.Post("/account/verification-codes", nil).RequireStatus(http.StatusAccepted)
	code := server.ReceiveCode(artist.Email).Code

	server.AdvanceClock(24 * time.Hour)

	assert.Equal(t, "code_expired", verifyEmail(artist.APIClient, code).DecodeProblem().Code)
}

func TestCorrectEmail_MailsCodeToNewAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.NewTokenClient(server.SignUp("nor@example.com").AccessToken)

	correctEmail(client, userEmail).RequireStatus(http.StatusOK)

	account := testserver.Decode[contract.Account](verifyEmail(client, server.ReceiveCode(userEmail).Code))
	assert.Equal(t, userEmail, account.Email)
	assert.True(t, account.IsEmailVerified)
}

func TestCorrectEmail_InvalidatesCodeOfEarlierAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.NewTokenClient(server.SignUp(userEmail).AccessToken)
	earlierCode := server.ReceiveCode(userEmail).Code

	correctEmail(client, "other@example.com").RequireStatus(http.StatusOK)

	assert.Equal(t, "code_invalid", verifyEmail(client, earlierCode).DecodeProblem().Code)
}

func TestCorrectEmail_RefusesToReplaceVerifiedAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	assert.Equal(t, "conflict", correctEmail(server.CreateArtist().APIClient, userEmail).DecodeProblem().Code)
}

func TestCorrectEmail_RefusesAddressInUse(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.NewTokenClient(server.SignUp(userEmail).AccessToken)

	assert.Equal(t, "email_in_use", correctEmail(client, server.CreateArtist().Email).DecodeProblem().Code)
}

func TestCorrectEmail_SharesHourlyCodeLimitAcrossAddresses(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.NewTokenClient(server.SignUp(userEmail).AccessToken)
	for index := range 4 {
		correctEmail(client, fmt.Sprintf("noor%d@example.com", index)).RequireStatus(http.StatusOK)
	}

	assert.Equal(t, "rate_limited", correctEmail(client, "other@example.com").DecodeProblem().Code)
}
