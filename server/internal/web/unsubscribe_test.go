package web_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
)

func (f requestFixture) getUnsubscribePath() string {
	f.t.Helper()
	return "/unsubscribe/" + f.Server.LoadRequestRow(f.requestID).ReplyToken
}

func TestUnsubscribe_GetOnlyShowsButton(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)

	actual := f.openPage(f.getUnsubscribePath())

	assert.Equal(t, "Unsubscribe", actual.getText("form[method=post] button"))
	assert.False(t, f.GetRequest(f.requestID).Client.OptedOut)
}

func TestUnsubscribe_OneClickPostOptsOutWithoutRedirect(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)

	actual := f.Server.PostForm(f.getUnsubscribePath(), url.Values{"List-Unsubscribe": {"One-Click"}})

	assert.Equal(t, http.StatusOK, actual.Status)
	assert.True(t, f.GetRequest(f.requestID).Client.OptedOut)
}
