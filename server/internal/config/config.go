// Package config reads the settings of the server from environment variables.
package config

import (
	"fmt"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

// Config holds every setting.
type Config struct {
	DatabaseURL            string   `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int      `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	HTTPAddr               string   `env:"HTTP_ADDR" envDefault:":8080"`
	MetricsAddr            string   `env:"METRICS_ADDR" envDefault:"127.0.0.1:9464"`
	PublicURL              string   `env:"PUBLIC_URL,notEmpty"`
	TrustedProxies         []string `env:"TRUSTED_PROXIES"`
	TLSCertFile            string   `env:"TLS_CERT_FILE"`
	TLSKeyFile             string   `env:"TLS_KEY_FILE"`
	MediaDir               string   `env:"MEDIA_DIR,notEmpty"`
	// SecretKey is the root of the keys that sign tokens and links.
	SecretKey string `env:"SECRET_KEY,notEmpty"`

	Mail       Mail
	Whatsapp   Whatsapp   `envPrefix:"WHATSAPP_"`
	RateLimits RateLimits `envPrefix:"LIMIT_"`
}

// Mail holds the settings of outbound and inbound email.
type Mail struct {
	FromAddress string `env:"MAIL_FROM_ADDRESS,notEmpty"`
	// ReplyAddress takes a plus suffix per request: reply+TOKEN@example.com.
	ReplyAddress     string        `env:"MAIL_REPLY_ADDRESS,notEmpty"`
	SMTPAddr         string        `env:"SMTP_ADDR"`
	SMTPUsername     string        `env:"SMTP_USERNAME"`
	SMTPPassword     string        `env:"SMTP_PASSWORD"`
	IMAPAddr         string        `env:"IMAP_ADDR"`
	IMAPUsername     string        `env:"IMAP_USERNAME"`
	IMAPPassword     string        `env:"IMAP_PASSWORD"`
	IMAPPollInterval time.Duration `env:"IMAP_POLL_INTERVAL" envDefault:"15s"`
}

// Whatsapp holds the settings of the WhatsApp Cloud API. The channel is off without PhoneNumberID.
type Whatsapp struct {
	APIURL           string `env:"API_URL" envDefault:"https://graph.facebook.com/v26.0"`
	PhoneNumberID    string `env:"PHONE_NUMBER_ID"`
	AccessToken      string `env:"ACCESS_TOKEN"`
	AppSecret        string `env:"APP_SECRET"`
	VerifyToken      string `env:"VERIFY_TOKEN"`
	TemplateLanguage string `env:"TEMPLATE_LANGUAGE" envDefault:"en"`
}

// RateLimits holds the rates past which a caller is refused.
type RateLimits struct {
	SubmissionsPerMinute     int `env:"SUBMISSIONS_PER_MINUTE" envDefault:"30"`
	ReceiptsPerHour          int `env:"RECEIPTS_PER_HOUR" envDefault:"5"`
	SignInFailures           int `env:"SIGN_IN_FAILURES" envDefault:"10"`
	SignUpsPerHour           int `env:"SIGN_UPS_PER_HOUR" envDefault:"10"`
	MagicLinksPerHour        int `env:"MAGIC_LINKS_PER_HOUR" envDefault:"5"`
	MessagesPerDay           int `env:"MESSAGES_PER_DAY" envDefault:"2000"`
	UnverifiedMessagesPerDay int `env:"UNVERIFIED_MESSAGES_PER_DAY" envDefault:"50"`
}

// Parse reads the settings from environment, which maps variable names to values.
func Parse(environment map[string]string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, fmt.Errorf("read settings: %w", err)
	}
	settings.PublicURL = strings.TrimSuffix(settings.PublicURL, "/")
	return settings, nil
}
