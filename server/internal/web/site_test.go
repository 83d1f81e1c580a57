package web_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/test/testserver"
)

func TestUnknownPage_SaysPageNotFound(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	for _, target := range []string{"/nobody", "/nobody/book", "/no/such/page", "/assets/unknown.js", "/apiary"} {
		actual := f.openPage(target)

		assert.Equal(t, http.StatusNotFound, actual.Status, target)
		assert.Equal(t, "Page not found", actual.getText("h1"), target)
	}
}

func TestUnknownToken_SaysLinkDoesNotWork(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	for _, target := range []string{"/offers/unknown", "/bookings/unknown", "/waitlist/unknown", "/unsubscribe/unknown"} {
		actual := f.openPage(target)

		assert.Equal(t, http.StatusNotFound, actual.Status, target)
		assert.Equal(t, "This link doesn’t work", actual.getText("h1"), target)
	}
}

func TestUnknownAPIRoute_AnswersWithProblem(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for _, target := range []string{"/api", "/api/book", "/api/v1/unknown"} {
		assert.Equal(t, "not_found", server.GetPage(target).DecodeProblem().Code, target)
	}
}

func TestSiteFiles_HaveTheirContentType(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for target, expected := range map[string]string{"/": "text/html", "/robots.txt": "text/plain", "/favicon.ico": "image/svg+xml"} {
		assert.Contains(t, server.GetPage(target).RequireStatus(http.StatusOK).Header.Get("Content-Type"), expected)
	}
}

func TestScript_IsCachedForAYear(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)

	actual := f.Server.GetPage(f.openPage("/").getAttribute("script", "src"))

	assert.Equal(t, "public, max-age=31536000, immutable", actual.Header.Get("Cache-Control"))
}

func TestRequestForm_TransfersUnder52kBInThreeRequests(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	form := f.openPage(requestFormPath)
	require.Len(t, form.listTexts(`[src], link:not([rel=canonical]):not([href^="data:"])`), 1)
	fontPath := regexp.MustCompile(`/assets/instrument-serif-latin\.\w+\.woff2`).FindString(form.Body)
	require.NotEmpty(t, fontPath)

	byteCount := 0
	for _, target := range []string{requestFormPath, form.getAttribute("script", "src"), fontPath} {
		request := f.Server.NewRequest(http.MethodGet, target, "", nil)
		request.Header.Set("Accept-Encoding", "gzip")
		byteCount += len(f.Server.SendRequest(request).RequireStatus(http.StatusOK).Body)
	}

	assert.Less(t, byteCount, 52_000)
}
