package config_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/config"
)

type environment = map[string]string

func parseProduction(overrides environment) (config.Config, error) {
	merged := environment{
		"DATABASE_URL":       "postgres://localhost/needlebook",
		"PUBLIC_URL":         "https://book.example.com/",
		"TRUSTED_PROXIES":    "127.0.0.1",
		"MEDIA_DIR":          "media",
		"SECRET_KEY":         "0123456789abcdef0123456789abcdef",
		"MAIL_FROM_ADDRESS":  "hello@example.com",
		"MAIL_REPLY_ADDRESS": "reply@example.com",
		"SMTP_ADDR":          "mail.example.com:587",
		"IMAP_ADDR":          "mail.example.com:993",
		"IMAP_USERNAME":      "reply@example.com",
		"IMAP_PASSWORD":      "imap password",
	}
	maps.Copy(merged, overrides)
	return config.ParseProduction(merged)
}

func TestParseProduction_AcceptsSettingsWithoutWhatsapp(t *testing.T) {
	t.Parallel()

	settings, err := parseProduction(nil)

	require.NoError(t, err)
	assert.Equal(t, "https://book.example.com", settings.PublicURL)
}

func TestParseProduction_NamesMissingOrWeakSetting(t *testing.T) {
	t.Parallel()

	for _, testCase := range []struct{ name, value, expected string }{
		{"DATABASE_URL", "", `"DATABASE_URL" should not be empty`},
		{"PUBLIC_URL", "http://book.example.com", "PUBLIC_URL must be an https:// URL"},
		{"PUBLIC_URL", "book.example.com", "PUBLIC_URL must be an https:// URL"},
		{"PUBLIC_URL", "https://example.com/book", "PUBLIC_URL must have no path"},
		{"SECRET_KEY", "dev-secret-key", "SECRET_KEY must have at least 32 random characters"},
		{"SECRET_KEY", strings.Repeat("ab", 20), "SECRET_KEY must have at least 32 random characters"},
		{"TRUSTED_PROXIES", "", "TLS_CERT_FILE and TLS_KEY_FILE are required, unless TRUSTED_PROXIES"},
		{"TLS_CERT_FILE", "missing.pem", "TLS_CERT_FILE and TLS_KEY_FILE must name a PEM certificate"},
		{"MAIL_FROM_ADDRESS", "Ink <hello@example.com>", "MAIL_FROM_ADDRESS must be an email address"},
		{"SMTP_ADDR", "mail.example.com", "SMTP_ADDR is required, as host:port"},
		{"SMTP_USERNAME", "hello", "SMTP_PASSWORD is required"},
		{"IMAP_PASSWORD", "", "IMAP_PASSWORD is required"},
		{"WHATSAPP_PHONE_NUMBER_ID", "1234567890", "WHATSAPP_APP_SECRET must have at least 16"},
		{"WHATSAPP_ACCESS_TOKEN", "token", "WHATSAPP_PHONE_NUMBER_ID is required"},
		{"LIMIT_SIGN_IN_FAILURES", "0", "LIMIT_SIGN_IN_FAILURES must be greater than 0"},
	} {
		_, err := parseProduction(environment{testCase.name: testCase.value})

		assert.ErrorContains(t, err, testCase.expected)
	}
}

func TestParseProduction_ReportsEachProblemWithoutItsValue(t *testing.T) {
	t.Parallel()

	_, err := parseProduction(environment{"PUBLIC_URL": "http://book.example.com", "SECRET_KEY": "short"})

	assert.EqualError(t, err, "PUBLIC_URL must be an https:// URL\nSECRET_KEY must have at least 32 random characters")
}
