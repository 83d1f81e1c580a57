package main

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
)

func TestRequireLoopback_RefusesOtherCallers(t *testing.T) {
	t.Parallel()

	for name, testCase := range map[string]struct {
		remoteAddr, host, forwardedFor string
		expectedStatus                 int
	}{
		"this machine":    {"[::1]:5000", "localhost:8080", "", http.StatusOK},
		"another machine": {"192.0.2.1:5000", "localhost:8080", "", http.StatusForbidden},
		"rebound domain":  {"127.0.0.1:5000", "example.com:8080", "", http.StatusForbidden},
		"tunnel":          {"127.0.0.1:5000", "localhost:8080", "192.0.2.1", http.StatusForbidden},
	} {
		recorder := httptest.NewRecorder()
		c, _ := gin.CreateTestContext(recorder)
		c.Request = &http.Request{RemoteAddr: testCase.remoteAddr, Host: testCase.host, Header: http.Header{"X-Forwarded-For": {testCase.forwardedFor}}}

		requireLoopback(c)

		assert.Equal(t, testCase.expectedStatus, recorder.Code, name)
	}
}

func TestIsSocketOriginAllowed_AcceptsPreviewAndPhone(t *testing.T) {
	t.Parallel()

	for origin, expected := range map[string]bool{
		"":                      true,
		"http://localhost:8081": true,
		"http://192.0.2.1:8080": true,
		"https://example.com":   false,
	} {
		request := &http.Request{Host: "192.0.2.1:8080", Header: http.Header{"Origin": {origin}}}

		assert.Equal(t, expected, isSocketOriginAllowed(request), origin)
	}
}
