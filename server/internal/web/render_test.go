package web_test

import (
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"needlebook/server/test/testserver"
)

// listTokenPaths sends an offer, and returns the pages whose URL holds a token.
func (f requestFixture) listTokenPaths() []string {
	f.t.Helper()
	offerPath := f.offerStarts(thursdayStart)
	return []string{offerPath, offerPath + "/decline", f.bookingPath, f.bookingPath + "/reschedule", f.getUnsubscribePath()}
}

func (f requestFixture) listPagePaths() []string {
	f.t.Helper()
	return append(f.listTokenPaths(), "/ink-lab", requestFormPath, "/ink-lab/thanks", "/ink-lab/waitlist")
}

func TestPages_WithTokenAreNeitherIndexedNorStored(t *testing.T) {
	t.Parallel()
	f := newConfirmedFixture(t)
	for _, target := range f.listTokenPaths() {
		actual := f.Server.GetPage(target).RequireStatus(http.StatusOK).Header

		assert.Equal(t, "noindex", actual.Get("X-Robots-Tag"), target)
		assert.Equal(t, "no-store", actual.Get("Cache-Control"), target)
	}
}

func TestPages_NeverHoldSignInAddress(t *testing.T) {
	t.Parallel()
	f := newConfirmedFixture(t)
	for _, target := range append(f.listPagePaths(), f.openPage(f.bookingPath).getLinkTarget("Add to calendar")) {
		actual := f.Server.GetPage(target).RequireStatus(http.StatusOK)

		assert.NotContains(t, fmt.Sprint(actual.Header)+actual.Body, f.Email, target)
	}
}

func TestPages_SatisfyTheirSecurityPolicy(t *testing.T) {
	t.Parallel()
	f := newConfirmedFixture(t)
	for _, target := range append(f.listPagePaths(), "/", "/no/such/page") {
		actual := f.openPage(target)

		hash := sha256.Sum256([]byte(actual.document.Find("style").Text()))
		assert.Contains(t, actual.Header.Get("Content-Security-Policy"), "style-src 'sha256-"+base64.StdEncoding.EncodeToString(hash[:])+"';", target)
		assert.Empty(t, actual.listTexts("[style], script:not([src])"), target)
	}
}

func TestPages_KeepMarkupAsText(t *testing.T) {
	t.Parallel()
	const markup = `"></title><em>&amp;</em>`
	f := newConfirmedFixture(t)
	f.updateProfile(testserver.JSON{
		"displayName": markup, "city": markup, "bio": "https://ink.example/" + markup, "policies": markup, "paymentInstructions": markup,
		"styleTags": []string{markup}, "faqs": []testserver.JSON{{"question": markup, "answer": markup}},
	})
	f.useSingleQuestion("singleChoice", markup, "Other")
	f.Post("/portfolio-items", testserver.JSON{"imageId": f.UploadImage().ID, "caption": markup}).RequireStatus(http.StatusCreated)
	f.Server.PostForm(f.bookingPath+"/messages", url.Values{"body": {markup}}).RequireStatus(http.StatusSeeOther)

	for _, target := range f.listPagePaths() {
		actual := f.openPage(target)

		assert.Contains(t, actual.getText("main"), markup, target)
		assert.Empty(t, actual.listTexts("em"), target)
	}
}
