package app_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"needlebook/server/test/testserver"
)

func TestRouter_SendsSecurityHeadersOnEveryRoute(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for _, path := range []string{"/", "/healthz", "/api/v1/account", "/no/such/page"} {
		header := server.GetPage(path).Header

		assert.Equal(t, "max-age=63072000; includeSubDomains", header.Get("Strict-Transport-Security"), path)
		assert.Equal(t, "same-origin", header.Get("Referrer-Policy"), path)
		assert.Contains(t, header.Get("Content-Security-Policy"), "default-src 'none'", path)
		assert.NotContains(t, header.Get("Content-Security-Policy"), "unsafe", path)
	}
}

func TestRouter_CompressesOnlyLargeJSON(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	artist.Patch("/profile", testserver.JSON{"bio": strings.Repeat("Fine line. ", 200)}).RequireStatus(http.StatusOK)

	for path, expectedEncoding := range map[string]string{"/api/v1/profile": "gzip", "/api/v1/account": ""} {
		request := server.NewRequest(http.MethodGet, path, "", nil)
		request.Header.Set("Authorization", "Bearer "+artist.GetAccessToken())
		request.Header.Set("Accept-Encoding", "gzip")

		assert.Equal(t, expectedEncoding, server.SendRequest(request).RequireStatus(http.StatusOK).Header.Get("Content-Encoding"), path)
	}
}

func signUpFromForwardedAddress(server *testserver.Server, forwardedFor string) testserver.Response {
	body := fmt.Appendf(nil, `{"email": "artist.%s@example.com", "password": %q}`, forwardedFor, testserver.Password)
	request := server.NewRequest(http.MethodPost, "/api/v1/auth/sign-up", "application/json", body)
	request.Header.Set("X-Forwarded-For", forwardedFor)
	return server.SendRequest(request)
}

func TestRouter_ReadsForwardedAddressOnlyFromTrustedProxy(t *testing.T) {
	t.Parallel()

	for trustedProxy, expectedStatus := range map[string]int{"127.0.0.1": http.StatusCreated, "": http.StatusTooManyRequests} {
		server := testserver.StartWithEnvironment(t, map[string]string{"TRUSTED_PROXIES": trustedProxy, "LIMIT_SIGN_UPS_PER_HOUR": "1"})
		signUpFromForwardedAddress(server, "192.0.2.1").RequireStatus(http.StatusCreated)

		assert.Equal(t, expectedStatus, signUpFromForwardedAddress(server, "192.0.2.2").Status)
	}
}

func TestMetrics_ReportRequestsStatementsAndOutboxAge(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	// Over a socket, the response can arrive before its duration is recorded.
	server.Router.ServeHTTP(httptest.NewRecorder(), server.NewRequest(http.MethodGet, "/sign-in/secret-token", "", nil))

	response := httptest.NewRecorder()
	server.MetricsHandler.ServeHTTP(response, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/metrics", nil))

	assert.Contains(t, response.Body.String(), `needlebook_http_request_duration_seconds_count{route="GET /sign-in/:token",status="410"} 1`)
	assert.Regexp(t, `needlebook_sql_statements_total [1-9]`, response.Body.String())
	assert.Contains(t, response.Body.String(), "needlebook_outbox_age_seconds 0\n")
}

func TestRouter_AnswersPanicInCompressedOperationWith500(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.Services.Auth.Codes = nil

	response := server.NewAnonymousClient().Post("/auth/magic-link/verify", testserver.JSON{"token": "token"})

	assert.Equal(t, "internal", response.RequireStatus(http.StatusInternalServerError).DecodeProblem().Code)
}
