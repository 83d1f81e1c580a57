// Package link builds the absolute URLs of the public pages, and signs expiring ones.
package link

import (
	"net/url"
	"strconv"
	"time"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/clock"
	"needlebook/server/internal/token"
)

const signaturePurpose = "link"

// ErrExpired answers an expired signature and an invalid one alike.
var ErrExpired = apperror.New(apperror.CodeLinkExpired, "This link has expired.")

// Signed is a URL that works until ExpiresAt.
type Signed struct {
	URL       string
	ExpiresAt time.Time
}

// Builder builds URLs under PublicURL, which has no trailing slash.
type Builder struct {
	PublicURL string
	Signer    token.Signer
	Clock     clock.Clock
}

// BuildProfileURL returns the booking link of an artist.
func (b Builder) BuildProfileURL(handle string) string { return b.PublicURL + "/" + handle }

// BuildOfferURL returns the slot pick page of an offer. Its next parameter is the private page that
// follows a pick, so the URL must never be shown to the artist.
func (b Builder) BuildOfferURL(offerToken, pageToken string) string {
	return b.PublicURL + "/offers/" + offerToken + "?next=/bookings/" + pageToken
}

// BuildBookingURL returns the private client page of a request.
func (b Builder) BuildBookingURL(pageToken string) string {
	return b.PublicURL + "/bookings/" + pageToken
}

// BuildConsentURL returns the page on which a client signs the consent form.
func (b Builder) BuildConsentURL(pageToken string) string {
	return b.BuildBookingURL(pageToken) + "/consent"
}

// BuildHealedPhotoURL returns the page on which a client uploads healed photos.
func (b Builder) BuildHealedPhotoURL(pageToken string) string {
	return b.BuildBookingURL(pageToken) + "/healed"
}

// BuildUnsubscribeURL returns the one-click opt-out of the client of a request.
func (b Builder) BuildUnsubscribeURL(replyToken string) string {
	return b.PublicURL + "/unsubscribe/" + replyToken
}

// SignPath returns a URL for path that VerifySignature accepts until expiresAt.
func (b Builder) SignPath(path string, expiresAt time.Time) Signed {
	target := path + "?expires=" + strconv.FormatInt(expiresAt.Unix(), 10)
	return Signed{
		URL:       b.PublicURL + target + "&signature=" + b.Signer.Sign(signaturePurpose, target),
		ExpiresAt: expiresAt,
	}
}

// VerifySignature returns ErrExpired unless requestURL came from SignPath and is still valid.
func (b Builder) VerifySignature(requestURL *url.URL) error {
	query := requestURL.Query()
	target := requestURL.Path + "?expires=" + query.Get("expires")
	expiresUnix, err := strconv.ParseInt(query.Get("expires"), 10, 64)
	if err != nil || b.Clock.Now().Unix() >= expiresUnix ||
		!b.Signer.Verify(signaturePurpose, target, query.Get("signature")) {
		return ErrExpired
	}
	return nil
}
