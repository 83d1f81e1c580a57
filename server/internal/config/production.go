package config

import (
	"crypto/tls"
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/url"
	"slices"
)

const (
	minSecretKeyLength      = 32
	minWhatsappSecretLength = 16
	// minDistinctCharacterCount refuses a secret that reaches its length by repetition.
	minDistinctCharacterCount = 8
)

// ParseProduction is Parse for a public deployment. It names every missing or weak setting, one
// per line, and quotes no value.
func ParseProduction(environment map[string]string) (Config, error) {
	settings, err := Parse(environment)
	if err != nil {
		return Config{}, err
	}
	return settings, errors.Join(
		validatePublicURL(settings.PublicURL),
		validateSecret("SECRET_KEY", settings.SecretKey, minSecretKeyLength),
		requirePositive("DATABASE_MAX_CONNECTIONS", settings.DatabaseMaxConnections),
		settings.validateTLS(),
		settings.Mail.validate(),
		settings.Whatsapp.validate(),
		settings.RateLimits.validate(),
	)
}

func (c Config) validateTLS() error {
	if c.TLSCertFile == "" && c.TLSKeyFile == "" {
		if len(c.TrustedProxies) == 0 {
			return errors.New("TLS_CERT_FILE and TLS_KEY_FILE are required, unless TRUSTED_PROXIES names a proxy that terminates TLS")
		}
		return nil
	}
	if _, err := tls.LoadX509KeyPair(c.TLSCertFile, c.TLSKeyFile); err != nil {
		return fmt.Errorf("TLS_CERT_FILE and TLS_KEY_FILE must name a PEM certificate and its key: %w", err)
	}
	return nil
}

func (m Mail) validate() error {
	return errors.Join(
		validateEmailAddress("MAIL_FROM_ADDRESS", m.FromAddress),
		validateEmailAddress("MAIL_REPLY_ADDRESS", m.ReplyAddress),
		validateHostPort("SMTP_ADDR", m.SMTPAddr),
		m.validateSMTPCredentials(),
		validateHostPort("IMAP_ADDR", m.IMAPAddr),
		requireValue("IMAP_USERNAME", m.IMAPUsername),
		requireValue("IMAP_PASSWORD", m.IMAPPassword),
		requirePositive("IMAP_POLL_INTERVAL", int(m.IMAPPollInterval.Milliseconds())),
	)
}

// validateSMTPCredentials accepts a relay that needs no credentials.
func (m Mail) validateSMTPCredentials() error {
	if m.SMTPUsername == "" && m.SMTPPassword == "" {
		return nil
	}
	return errors.Join(requireValue("SMTP_USERNAME", m.SMTPUsername), requireValue("SMTP_PASSWORD", m.SMTPPassword))
}

// validate accepts a channel that is either off or fully configured.
func (w Whatsapp) validate() error {
	if w.PhoneNumberID == "" && w.AccessToken == "" && w.AppSecret == "" && w.VerifyToken == "" {
		return nil
	}
	_, apiURLErr := parseHTTPSURL("WHATSAPP_API_URL", w.APIURL)
	return errors.Join(
		apiURLErr,
		requireValue("WHATSAPP_PHONE_NUMBER_ID", w.PhoneNumberID),
		requireValue("WHATSAPP_ACCESS_TOKEN", w.AccessToken),
		validateSecret("WHATSAPP_APP_SECRET", w.AppSecret, minWhatsappSecretLength),
		validateSecret("WHATSAPP_VERIFY_TOKEN", w.VerifyToken, minWhatsappSecretLength),
	)
}

func (r RateLimits) validate() error {
	return errors.Join(
		requirePositive("LIMIT_SUBMISSIONS_PER_MINUTE", r.SubmissionsPerMinute),
		requirePositive("LIMIT_RECEIPTS_PER_HOUR", r.ReceiptsPerHour),
		requirePositive("LIMIT_SIGN_IN_FAILURES", r.SignInFailures),
		requirePositive("LIMIT_SIGN_UPS_PER_HOUR", r.SignUpsPerHour),
		requirePositive("LIMIT_MAGIC_LINKS_PER_HOUR", r.MagicLinksPerHour),
		requirePositive("LIMIT_MESSAGES_PER_DAY", r.MessagesPerDay),
		requirePositive("LIMIT_UNVERIFIED_MESSAGES_PER_DAY", r.UnverifiedMessagesPerDay),
	)
}

func validatePublicURL(value string) error {
	publicURL, err := parseHTTPSURL("PUBLIC_URL", value)
	if err == nil && value != "https://"+publicURL.Host {
		return errors.New("PUBLIC_URL must have no path, query or credentials, as in https://book.example.com")
	}
	return err
}

func parseHTTPSURL(name, value string) (*url.URL, error) {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Scheme != "https" || parsed.Host == "" {
		return nil, fmt.Errorf("%s must be an https:// URL", name)
	}
	return parsed, nil
}

func validateSecret(name, value string, minLength int) error {
	characters := []rune(value)
	slices.Sort(characters)
	if len(characters) < minLength || len(slices.Compact(characters)) < minDistinctCharacterCount {
		return fmt.Errorf("%s must have at least %d random characters", name, minLength)
	}
	return nil
}

func validateEmailAddress(name, value string) error {
	if address, err := mail.ParseAddress(value); err != nil || address.Address != value {
		return fmt.Errorf("%s must be an email address without a display name", name)
	}
	return nil
}

func validateHostPort(name, value string) error {
	if host, port, err := net.SplitHostPort(value); err != nil || host == "" || port == "" {
		return fmt.Errorf("%s is required, as host:port", name)
	}
	return nil
}

func requireValue(name, value string) error {
	if value == "" {
		return fmt.Errorf("%s is required", name)
	}
	return nil
}

func requirePositive(name string, value int) error {
	if value <= 0 {
		return fmt.Errorf("%s must be greater than 0", name)
	}
	return nil
}
