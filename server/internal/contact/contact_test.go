package contact_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contact"
)

func TestNormalizeEmail_ReturnsBareLowercaseAddress(t *testing.T) {
	t.Parallel()
	for raw, expected := range map[string]string{
		" Maya@Example.COM\u00a0":        "maya@example.com",
		"Maya Okafor <maya@example.com>": "maya@example.com",
		"mailto:maya@example.com":        "maya@example.com",
		"\u202amaya@example.com\u200b":   "maya@example.com",
		"o'neil+ink@mail.example.co.uk":  "o'neil+ink@mail.example.co.uk",
		"jon@müller.example":             "jon@xn--mller-kva.example",
	} {
		actual, err := contact.NormalizeEmail(raw)

		require.NoError(t, err, raw)
		assert.Equal(t, expected, actual)
	}
}

func TestNormalizeEmail_RefusesUndeliverableText(t *testing.T) {
	t.Parallel()
	for _, raw := range []string{
		"", "maya", "maya@example", "maya@example,com", "maya okafor@example.com", "maya@@example.com",
		"maya..okafor@example.com", "maya@example.com, jon@example.com", `"maya okafor"@example.com`,
		"maya@example.com\r\nBcc: jon@example.com", "maya\x00@example.com", strings.Repeat("a", 250) + "@example.com",
	} {
		_, err := contact.NormalizeEmail(raw)

		assert.ErrorIs(t, err, contact.ErrInvalidEmail, raw)
	}
}

func TestNormalizePhone_ReturnsE164(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct{ raw, regionCode, expected string }{
		{"+49 30 23125 123", "", "+493023125123"},
		{"0049-30-23125-123", "US", "+493023125123"},
		{"(0049) 30 23125123", "", "+493023125123"},
		{"(+49) 30/23125123", "GB", "+493023125123"},
		{"+49 (0)30 23125123", "", "+493023125123"},
		{"\u202a+49\u00a030\u201123125123\u202c", "", "+493023125123"},
		{"tel:+493023125123", "", "+493023125123"},
		{"030 23125123", "de", "+493023125123"},
		{"07700 900123", "GB", "+447700900123"},
		{"(202) 555.0123", "US", "+12025550123"},
		{"+55 31 8888-7777", "", "+553188887777"},
	} {
		actual, err := contact.NormalizePhone(testCase.raw, testCase.regionCode)

		require.NoError(t, err, testCase.raw)
		assert.Equal(t, testCase.expected, actual)
	}
}

func TestNormalizePhone_AsksForCountryCodeOfNationalNumber(t *testing.T) {
	t.Parallel()

	_, err := contact.NormalizePhone("030 23125123", "")

	assert.ErrorIs(t, err, contact.ErrCountryCodeMissing)
}

func TestNormalizePhone_RefusesImpossibleNumber(t *testing.T) {
	t.Parallel()
	for _, raw := range []string{"", "123", "555 0123", "+999 12345678", "+1 202 555 O123", "202 555 0123 x12", "+1 202 555 0123 4567"} {
		_, err := contact.NormalizePhone(raw, "US")

		assert.ErrorIs(t, err, contact.ErrInvalidPhone, raw)
	}
}

func FuzzNormalizeEmail(f *testing.F) {
	f.Add("Maya <Maya@müller.example>")
	f.Add(`"maya..okafor"@example.com`)
	f.Fuzz(func(t *testing.T, raw string) {
		if address, err := contact.NormalizeEmail(raw); err == nil {
			repeated, err := contact.NormalizeEmail(address)
			require.NoError(t, err)
			assert.Equal(t, address, repeated)
		}
	})
}

func FuzzNormalizePhone(f *testing.F) {
	f.Add("0049 (0)30 23125123", "GB")
	f.Fuzz(func(t *testing.T, raw, regionCode string) {
		if number, err := contact.NormalizePhone(raw, regionCode); err == nil {
			assert.Regexp(t, `^\+[1-9]\d{1,14}$`, number)
		}
	})
}
