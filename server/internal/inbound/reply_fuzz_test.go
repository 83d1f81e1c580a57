package inbound

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/database"
)

func FuzzParseKeyword_MatchesOnlyWholeMessage(f *testing.F) {
	f.Add(" Stop! ")
	f.Fuzz(func(t *testing.T, text string) {
		_, isKeyword := parseKeyword(text + " please")
		assert.False(t, isKeyword)
	})
}

func FuzzSanitizeText_ReturnsStorableText(f *testing.F) {
	f.Add("Ida\x00\xff Berg")
	f.Fuzz(func(t *testing.T, text string) {
		assert.True(t, database.IsStorableText(sanitizeText(text, 8)))
	})
}
