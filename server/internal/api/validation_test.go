package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

func TestValidation_NamesEachInvalidField(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewAnonymousClient()

	problem := client.Post("/auth/sign-in", testserver.JSON{"password": strings.Repeat("x", 201)}).DecodeProblem()

	assert.ElementsMatch(t, []contract.FieldError{
		{Field: "email", Message: "This is required."},
		{Field: "password", Message: "Use at most 200 characters."},
	}, *problem.Errors)
}

func TestValidation_DoesNotEchoSubmittedValues(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewAnonymousClient()

	response := client.Post("/auth/sign-in", testserver.JSON{"email": 1, "password": "correct horse"})

	assert.NotContains(t, response.RequireStatus(http.StatusUnprocessableEntity).Body, "correct horse")
}

func TestValidation_RefusesJSONBodyOverOneMegabyte(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewAnonymousClient()

	problem := client.Post("/auth/sign-in", testserver.JSON{"email": strings.Repeat("x", 1<<20)}).DecodeProblem()

	assert.Equal(t, "That is too large. The limit is 1 MB.", problem.Detail)
}

func TestValidation_RefusesMalformedJSON(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	response := server.SendRequest(server.NewRequest(http.MethodPost, "/api/v1/auth/sign-in", "application/json", []byte("{")))

	assert.Equal(t, "malformed_request", response.DecodeProblem().Code)
}
