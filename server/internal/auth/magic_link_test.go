package auth_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

func TestMagicLink_CreatesVerifiedAccountAtFirstSignIn(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	session := signInWithMagicLink(server, userEmail)

	actual := testserver.Decode[contract.Account](getAccount(server, session.AccessToken))
	assert.Equal(t, contract.Account{ID: actual.ID, Email: userEmail, IsEmailVerified: true}, actual)
}

func TestMagicLink_KeepsPasswordOfVerifiedAccount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()

	session := signInWithMagicLink(server, artist.Email)

	assert.False(t, session.WasPasswordRevoked)
	assert.Equal(t, http.StatusOK, server.SignIn(artist.Email, testserver.Password).Status)
}

func TestMagicLink_RevokesPasswordAndTokensOfUnverifiedAccount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	earlierTokens := server.SignUp(userEmail)

	session := signInWithMagicLink(server, userEmail)

	assert.True(t, session.WasPasswordRevoked)
	assert.Equal(t, http.StatusUnauthorized, server.SignIn(userEmail, testserver.Password).Status)
	assert.Equal(t, http.StatusUnauthorized, getAccount(server, earlierTokens.AccessToken).Status)
}

func TestMagicLink_AcceptsCodeAsPeopleTypeIt(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for _, format := range []string{"%s%s", " %s %s ", "%s-%s"} {
		code := receiveMagicLink(server, userEmail).code

		assert.Equal(t, http.StatusOK, verifyCode(server, "Noor@example.com", fmt.Sprintf(format, code[:3], code[3:])).Status, format)
	}
}

func TestMagicLink_ConsumesLinkAndCodeTogether(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	link := receiveMagicLink(server, userEmail)

	verifyLink(server, link).RequireStatus(http.StatusOK)

	assert.Equal(t, "code_used", verifyLink(server, link).DecodeProblem().Code)
	assert.Equal(t, "code_used", verifyCode(server, userEmail, link.code).DecodeProblem().Code)
}

func TestMagicLink_SignsInOnceUnderConcurrentUse(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	link := receiveMagicLink(server, userEmail)

	statuses := make([]int, 3)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = verifyLink(server, link).Status })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusGone, http.StatusGone}, statuses)
}

func TestMagicLink_ExpiresAfter15Minutes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	link := receiveMagicLink(server, userEmail)

	server.AdvanceClock(15 * time.Minute)

	assert.Equal(t, "code_expired", verifyLink(server, link).DecodeProblem().Code)
	assert.Equal(t, "code_expired", verifyCode(server, userEmail, link.code).DecodeProblem().Code)
}

func submitWrongCodes(server *testserver.Server, count int) {
	for range count {
		verifyCode(server, userEmail, "1").RequireStatus(http.StatusUnprocessableEntity)
	}
}

func TestMagicLink_AllowsFiveTriesPerCode(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for failureCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusTooManyRequests} {
		link := receiveMagicLink(server, userEmail)
		submitWrongCodes(server, failureCount)

		assert.Equal(t, expectedStatus, verifyCode(server, userEmail, link.code).Status)
	}
}

func TestMagicLink_KeepsLinkValidAfterWrongCodes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	link := receiveMagicLink(server, userEmail)

	submitWrongCodes(server, 5)

	assert.Equal(t, http.StatusOK, verifyLink(server, link).Status)
}

func TestMagicLink_AcceptsEarlierCodeAfterResend(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	earlierLink := receiveMagicLink(server, userEmail)

	receiveMagicLink(server, userEmail)

	assert.Equal(t, http.StatusOK, verifyCode(server, userEmail, earlierLink.code).Status)
}

func TestMagicLink_RefusesCodeOfAnotherAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	link := receiveMagicLink(server, "other@example.com")

	assert.Equal(t, "code_invalid", verifyCode(server, userEmail, link.code).DecodeProblem().Code)
}

func TestMagicLink_RefusesVerificationCode(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.SignUp(userEmail)

	assert.Equal(t, "code_invalid", verifyCode(server, userEmail, server.ReceiveCode(userEmail).Code).DecodeProblem().Code)
}

func TestRequestMagicLink_AllowsFiveAnHourWithOrWithoutAccount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for _, email := range []string{server.CreateArtist().Email, "nobody@example.com"} {
		server.AdvanceClock(time.Hour)
		for range 5 {
			requestMagicLink(server, email).RequireStatus(http.StatusAccepted)
		}

		assert.Equal(t, "We can send 5 codes an hour. Use the latest one, or try again later.",
			requestMagicLink(server, email).DecodeProblem().Detail)
	}
}

func TestRequestMagicLink_RefusesEleventhInOneHourFromOneIPAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for index := range 10 {
		requestMagicLink(server, fmt.Sprintf("artist%d@example.com", index)).RequireStatus(http.StatusAccepted)
	}

	assert.Equal(t, "rate_limited", requestMagicLink(server, userEmail).DecodeProblem().Code)
}
