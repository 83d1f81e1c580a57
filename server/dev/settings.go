package main

import (
	"fmt"
	"net"
	"os"
	"path/filepath"

	"needlebook/server/internal/config"
)

const (
	defaultHTTPAddr    = "127.0.0.1:8080"
	defaultDatabaseURL = "postgres://localhost:5432/needlebook_dev"
)

// buildLocalURL returns the loopback URL of a server on listenerAddr.
func buildLocalURL(listenerAddr net.Addr) (string, error) {
	_, port, err := net.SplitHostPort(listenerAddr.String())
	if err != nil {
		return "", fmt.Errorf("parse listener address %s: %w", listenerAddr, err)
	}
	return "http://localhost:" + port, nil
}

// parseSettings fills what environment omits with the defaults for a server at localURL.
func parseSettings(environment map[string]string, localURL string) (config.Config, error) {
	merged := map[string]string{
		"DATABASE_URL":             defaultDatabaseURL,
		"PUBLIC_URL":               localURL,
		"MEDIA_DIR":                filepath.Join(findModuleDirectory(), ".data", "media"),
		"SECRET_KEY":               "dev-secret-key",
		"MAIL_FROM_ADDRESS":        "hello@needlebook.test",
		"MAIL_REPLY_ADDRESS":       "reply@needlebook.test",
		"WHATSAPP_API_URL":         localURL + "/dev/whatsapp",
		"WHATSAPP_PHONE_NUMBER_ID": "1234567890",
		"WHATSAPP_ACCESS_TOKEN":    "dev-token",
		"WHATSAPP_APP_SECRET":      "dev-app-secret",
		"WHATSAPP_VERIFY_TOKEN":    "dev-verify",
	}
	for name, value := range environment {
		if value != "" {
			merged[name] = value
		}
	}
	settings, err := config.Parse(merged)
	// The default of production would make two dev servers compete for one port.
	settings.MetricsAddr = environment["METRICS_ADDR"]
	return settings, err
}

// findModuleDirectory returns the path of server/ from there or from the repository root.
func findModuleDirectory() string {
	if _, err := os.Stat(filepath.Join("server", "go.mod")); err == nil {
		return "server"
	}
	return "."
}
