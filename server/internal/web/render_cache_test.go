package web_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"needlebook/server/test/testserver"
)

func TestRenderCache_ShowsEditAtOnce(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	for _, expected := range []string{"Yes", "No"} {
		f.updateProfile(testserver.JSON{"faqs": []testserver.JSON{{"question": "Cover-ups?", "answer": expected}}})

		assert.Equal(t, expected, f.openPage("/ink-lab").getText(".faq p"))
	}
}

func TestRenderCache_ServesSameHTMLWithoutGzip(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	expected := f.Server.GetPage(requestFormPath).RequireStatus(http.StatusOK).Body
	request := f.Server.NewRequest(http.MethodGet, requestFormPath, "", nil)
	request.Header.Set("Accept-Encoding", "identity")

	assert.Equal(t, expected, f.Server.SendRequest(request).Body)
}
