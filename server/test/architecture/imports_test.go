// Package architecture_test enforces the direction of the imports between the packages in internal/.
package architecture_test

import (
	"errors"
	"go/build"
	"io/fs"
	"maps"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	internalDirectory = "../../internal"
	importPrefix      = "needlebook/server/internal/"
)

// layers lists every package, highest first. A package imports only from the layers below its own.
var layers = [][]string{
	// Wiring and transports.
	{"app"},
	{"web"},
	{"api"},
	{"service", "channel/email", "channel/whatsapp", "contract", "middleware"},

	// Services.
	{"account"},
	{"export", "healedphoto", "importer"},
	{"booking"},
	{"automation", "calendar", "inbound", "payment"},
	{"auth", "chat", "consent", "waitlist"},
	{"notification"},
	{"delivery"},
	{"availability", "client", "form", "portfolio"},
	{"artist"},
	{"media", "onetimecode", "realtime"},

	// Libraries without business state.
	{"amount", "contact", "database", "link", "placeholder", "ratelimit"},
	{"display"},
	{"apperror", "clock", "config", "formula", "logging", "model", "token", "wallclock"},
}

// listImportsByPackage returns the internal imports of the production files of each package.
func listImportsByPackage(t *testing.T) map[string][]string {
	t.Helper()
	importsByPackage := map[string][]string{}
	require.NoError(t, fs.WalkDir(os.DirFS(internalDirectory), ".", func(name string, entry fs.DirEntry, err error) error {
		if err != nil || !entry.IsDir() {
			return err
		}
		parsed, err := build.ImportDir(filepath.Join(internalDirectory, name), 0)
		if _, hasNoGoFiles := errors.AsType[*build.NoGoError](err); hasNoGoFiles {
			return nil
		}
		importsByPackage[name] = nil
		for _, importPath := range parsed.Imports {
			if imported, isInternal := strings.CutPrefix(importPath, importPrefix); isInternal {
				importsByPackage[name] = append(importsByPackage[name], imported)
			}
		}
		return err
	}))
	return importsByPackage
}

func findLayerIndex(packageName string) int {
	return slices.IndexFunc(layers, func(layer []string) bool { return slices.Contains(layer, packageName) })
}

func TestLayers_ListEveryPackage(t *testing.T) {
	assert.ElementsMatch(t, slices.Concat(layers...), slices.Collect(maps.Keys(listImportsByPackage(t))))
}

func TestPackages_ImportOnlyLowerLayers(t *testing.T) {
	for packageName, imports := range listImportsByPackage(t) {
		for _, imported := range imports {
			assert.Greater(t, findLayerIndex(imported), findLayerIndex(packageName), "%s must not import %s", packageName, imported)
		}
	}
}

func TestChannelAdapters_ImportNoServiceButDeliveryAndInbound(t *testing.T) {
	importsByPackage := listImportsByPackage(t)
	allowed := []string{"delivery", "inbound", "apperror", "config", "display", "model"}

	assert.Subset(t, allowed, slices.Concat(importsByPackage["channel/email"], importsByPackage["channel/whatsapp"]))
}
