package web

import (
	"encoding/base64"
	"fmt"
	"html/template"
	"strings"

	"needlebook/server/internal/display"
)

// parseTemplates returns each file of templates/pages, joined with the layout and the partials,
// by its name without the extension.
func parseTemplates(assets *assetSet) (map[string]*template.Template, error) {
	assetTags := buildAssetTags(assets)
	layout, err := template.New("layout.gohtml").Funcs(template.FuncMap{
		"icon":               assets.getIcon,
		"selectRegionOption": selectRegionOption,
		"splitLinks":         display.SplitLinks,
		"assetTags":          func() template.HTML { return assetTags },
	}).ParseFS(embeddedFiles, "templates/layout.gohtml", "templates/partials/*.gohtml")
	if err != nil {
		return nil, err
	}
	pageFiles, err := readEmbeddedFiles("templates/pages/*.gohtml")
	if err != nil {
		return nil, err
	}

	templatesByName := make(map[string]*template.Template, len(pageFiles))
	for _, file := range pageFiles {
		pageTemplate, err := layout.Clone()
		if err != nil {
			return nil, fmt.Errorf("clone layout for %s: %w", file.name, err)
		}
		if _, err := pageTemplate.New(file.name).Parse(file.content); err != nil {
			return nil, err
		}
		templatesByName[strings.TrimSuffix(file.name, ".gohtml")] = pageTemplate
	}
	return templatesByName, nil
}

// buildAssetTags renders the constant part of <head> once, so that no request escapes it again.
func buildAssetTags(assets *assetSet) template.HTML {
	return template.HTML(fmt.Sprintf( //nolint:gosec // Embedded source, not user input.
		`<link rel="icon" href="data:image/svg+xml;base64,%s"><style>%s</style><script type="module" src="%s"></script>`,
		base64.StdEncoding.EncodeToString(assets.favicon), assets.stylesheet, assets.scriptURL))
}
