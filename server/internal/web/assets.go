package web

import (
	"crypto/sha256"
	"embed"
	"encoding/base64"
	"fmt"
	"html/template"
	"io/fs"
	"path"
	"strings"

	"needlebook/server/internal/display"
)

//go:embed assets templates
var embeddedFiles embed.FS

type embeddedFile struct {
	name    string
	content string
}

type servedAsset struct {
	contentType string
	content     []byte
}

// assetSet holds the embedded assets as pages use them. The stylesheet, icons and favicon are
// inlined and the scripts are concatenated, so a page takes three requests: HTML, script and font.
type assetSet struct {
	stylesheet   string
	scriptURL    string
	favicon      []byte
	iconsByName  map[string]template.HTML
	servedByName map[string]servedAsset
	// securityPolicy is the Content-Security-Policy, which allows stylesheet by its hash.
	securityPolicy string
}

func loadAssets() (*assetSet, error) {
	assets := &assetSet{iconsByName: map[string]template.HTML{}, servedByName: map[string]servedAsset{}}
	for _, load := range []func() error{assets.loadStylesheet, assets.loadScript, assets.loadIcons} {
		if err := load(); err != nil {
			return nil, err
		}
	}
	return assets, nil
}

func (a *assetSet) loadStylesheet() error {
	styles, err := readEmbeddedFiles("assets/styles/*.css")
	if err != nil {
		return err
	}
	fonts, err := readEmbeddedFiles("assets/fonts/*.woff2")
	if err != nil {
		return err
	}
	var source strings.Builder
	for _, style := range styles {
		source.WriteString(style.content)
	}
	stylesheet := display.CollapseWhitespace(source.String())
	for _, font := range fonts {
		stylesheet = strings.ReplaceAll(stylesheet, "../fonts/"+font.name, a.publishFile(font, "font/woff2"))
	}

	hash := sha256.Sum256([]byte(stylesheet))
	a.stylesheet = stylesheet
	a.securityPolicy = "default-src 'none'; script-src 'self'; font-src 'self'; connect-src 'self'; " +
		"style-src 'sha256-" + base64.StdEncoding.EncodeToString(hash[:]) + "'; " +
		"img-src 'self' data: blob:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
	return nil
}

// loadScript joins the scripts into one module. Each gets its own block scope, so none may
// import or export.
func (a *assetSet) loadScript() error {
	scripts, err := readEmbeddedFiles("assets/scripts/*.js")
	if err != nil {
		return err
	}
	var module strings.Builder
	for _, script := range scripts {
		module.WriteString("{\n" + script.content + "}\n")
	}
	a.scriptURL = a.publishFile(embeddedFile{name: "pages.js", content: module.String()}, "text/javascript; charset=utf-8")
	return nil
}

// loadIcons keeps the shapes of each icon. The stylesheet supplies the stroke attributes.
func (a *assetSet) loadIcons() error {
	icons, err := readEmbeddedFiles("assets/icons/*.svg")
	if err != nil {
		return err
	}
	for _, icon := range icons {
		_, element, _ := strings.Cut(icon.content, "<svg")
		_, shapes, _ := strings.Cut(element, ">")
		markup := `<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">` + display.CollapseWhitespace(shapes)
		a.iconsByName[strings.TrimSuffix(icon.name, ".svg")] = template.HTML(markup) //nolint:gosec // Embedded source, not user input.
	}
	a.favicon, err = embeddedFiles.ReadFile("assets/favicon.svg")
	return err
}

// publishFile serves file under a name that holds the hash of its content, and returns its path.
func (a *assetSet) publishFile(file embeddedFile, contentType string) string {
	hash := sha256.Sum256([]byte(file.content))
	extension := path.Ext(file.name)
	hashedName := fmt.Sprintf("%s.%x%s", strings.TrimSuffix(file.name, extension), hash[:6], extension)
	a.servedByName[hashedName] = servedAsset{contentType: contentType, content: []byte(file.content)}
	return "/assets/" + hashedName
}

func (a *assetSet) getIcon(name string) (template.HTML, error) {
	icon, ok := a.iconsByName[name]
	if !ok {
		return "", fmt.Errorf("icon %q is not in assets/icons", name)
	}
	return icon, nil
}

// readEmbeddedFiles returns the files that match pattern, ordered by name.
func readEmbeddedFiles(pattern string) ([]embeddedFile, error) {
	filePaths, err := fs.Glob(embeddedFiles, pattern)
	if err != nil {
		return nil, fmt.Errorf("match pattern %q: %w", pattern, err)
	}
	files := make([]embeddedFile, len(filePaths))
	for index, filePath := range filePaths {
		content, err := embeddedFiles.ReadFile(filePath)
		if err != nil {
			return nil, err
		}
		files[index] = embeddedFile{name: path.Base(filePath), content: string(content)}
	}
	return files, nil
}
