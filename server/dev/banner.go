package main

import (
	"strings"

	"needlebook/server/dev/demo"
)

// previewURL is where Metro, started by `npm run dev`, serves the app.
const previewURL = "http://localhost:8081/preview.html"

// formatBanner returns the addresses that are printed at start. localURL is that of the server on
// loopback, where the controls answer.
func formatBanner(publicURL, localURL string, hasDemoData bool) string {
	lines := []string{
		"App preview   " + previewURL,
		"Dev inbox     " + localURL + "/dev/inbox",
	}
	if hasDemoData {
		lines = append(lines,
			"Artist's page "+publicURL+"/"+demo.Handle,
			"Test login    "+demo.Email+" / "+demo.Password)
	}
	return "\n  " + strings.Join(lines, "\n  ") + "\n"
}
