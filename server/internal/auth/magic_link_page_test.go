package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"needlebook/server/test/testserver"
)

func TestMagicLinkPage_LinksToApp(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	link := receiveMagicLink(server, userEmail)

	page := server.GetPage(link.url).RequireStatus(http.StatusOK)

	assert.Contains(t, page.Body, `href="needlebook://sign-in?token=`+strings.TrimPrefix(link.url, server.URL+"/sign-in/")+`"`)
}

func TestMagicLinkPage_LeavesLinkUsableAfterHeadAndGet(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	link := receiveMagicLink(server, userEmail)

	server.SendRequest(server.NewRequest(http.MethodHead, link.url, "", nil)).RequireStatus(http.StatusOK)
	server.GetPage(link.url).RequireStatus(http.StatusOK)

	assert.Equal(t, http.StatusOK, verifyLink(server, link).Status)
}

func TestMagicLinkPage_ShowsExpiredState(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	link := receiveMagicLink(server, userEmail)

	server.AdvanceClock(15 * time.Minute)

	assert.Contains(t, server.GetPage(link.url).RequireStatus(http.StatusGone).Body, "Link expired")
}

func TestMagicLinkPage_ShowsUsedState(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	link := receiveMagicLink(server, userEmail)

	verifyLink(server, link).RequireStatus(http.StatusOK)

	assert.Contains(t, server.GetPage(link.url).RequireStatus(http.StatusGone).Body, "Link already used")
}
