package formula_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/formula"
)

func TestEscape_MarksEveryFormulaStart(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		"=1+1":           "'=1+1",
		"+4915112345678": "'+4915112345678",
		"-2+3":           "'-2+3",
		"@SUM(A1)":       "'@SUM(A1)",
		"\t =1":          "\t '=1",
		"＝1":             "'＝1",
		"moth;=1":        "moth;'=1",
		"moth\n=1":       "moth\n'=1",
	} {
		assert.Equal(t, expected, formula.Escape(text))
	}
}

func TestEscape_KeepsOrdinaryText(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"", "maya@example.com", "2027-06-07 14:00:00+02:00", "black-and-grey; 1 + 1 = 2"} {
		assert.Equal(t, text, formula.Escape(text))
	}
}

func FuzzUnescape_ReversesEscape(f *testing.F) {
	f.Add("=1;+2\n- three")
	f.Fuzz(func(t *testing.T, text string) {
		text = strings.ReplaceAll(text, "'", "")
		assert.Equal(t, text, formula.Unescape(formula.Escape(text)))
	})
}
