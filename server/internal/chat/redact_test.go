package chat

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

const pageToken = "abcdefghijklm234567nopqrst"

func TestRedactPrivateLinks(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct{ body, expected string }{
		"end of sentence": {"See https://n.test/bookings/" + pageToken + ".", "See [private link]."},
		"offer link":      {"Pick: https://n.test/offers/abc?next=/bookings/" + pageToken, "Pick: [private link]"},
		"subpage":         {"<https://n.test/bookings/" + pageToken + "/consent>", "<[private link]>"},
		"bare upper case": {"Code " + strings.ToUpper(pageToken), "Code [private link]"},
		"wrapped":         {"> https://n.test/bookings/abcdefghij\r\n> klm234567nopqrst ok", "> [private link] ok"},
		"percent-encoded": {"https://scan.test/?url=https%3A%2F%2Fn.test%2Fbookings%2F" + pageToken + "&data=1", "[private link]"},
		"other request":   {"https://n.test/bookings/" + strings.Repeat("z", 26), "[private link]"},
		"unsubscribe":     {"https://n.test/unsubscribe/" + strings.Repeat("z", 26), "[private link]"},
		"unrelated link":  {"https://hotel.test/bookings/1234", "https://hotel.test/bookings/1234"},
	} {
		assert.Equal(t, testCase.expected, redactPrivateLinks(testCase.body, pageToken), name)
	}
}

func FuzzRedactPrivateLinks_RemovesPageToken(f *testing.F) {
	f.Add("https://n.test/bookings/", "/healed")
	f.Add("bookings/aaaa", pageToken)
	f.Fuzz(func(t *testing.T, prefix, suffix string) {
		assert.NotContains(t, redactPrivateLinks(prefix+pageToken+suffix, pageToken), pageToken)
	})
}
