package link_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/link"
	"needlebook/server/internal/token"
	"needlebook/server/test/fakeclock"
)

func FuzzVerifySignature_AcceptsOnlySignedPath(f *testing.F) {
	now := time.Date(2027, time.June, 1, 0, 0, 0, 0, time.UTC)
	links := link.Builder{Signer: token.Signer{SecretKey: "test-secret-key"}, Clock: fakeclock.New(now)}
	f.Add(links.SignPath("/exports/1", now.Add(time.Hour)).URL)
	f.Fuzz(func(t *testing.T, target string) {
		if parsed, err := url.Parse(target); err == nil && links.VerifySignature(parsed) == nil {
			assert.Equal(t, "/exports/1", parsed.Path)
		}
	})
}
