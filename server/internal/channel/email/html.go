package email

import (
	_ "embed"
	"encoding/base64"
	"fmt"
	"html/template"
	"strings"

	"needlebook/server/internal/delivery"
	"needlebook/server/internal/display"
)

//go:embed layout.gohtml
var layoutSource string

var layoutTemplate = template.Must(template.New("layout").Funcs(template.FuncMap{"splitLinks": display.SplitLinks}).Parse(layoutSource))

type layoutData struct {
	delivery.Envelope
	BodyLines []string
	ImageURL  template.URL
}

// RenderHTML returns the HTML part of envelope as a self-contained document, for a preview.
func RenderHTML(envelope delivery.Envelope) (string, error) {
	imageURL := "data:image/jpeg;base64," + base64.StdEncoding.EncodeToString(envelope.ImageJPEG)
	return renderLayout(envelope, template.URL(imageURL)) //nolint:gosec // The URL is a fixed prefix and base64.
}

func renderLayout(envelope delivery.Envelope, imageURL template.URL) (string, error) {
	var html strings.Builder
	data := layoutData{Envelope: envelope, BodyLines: strings.Split(envelope.Body, "\n"), ImageURL: imageURL}
	if err := layoutTemplate.Execute(&html, data); err != nil {
		return "", fmt.Errorf("render mail layout: %w", err)
	}
	return html.String(), nil
}
