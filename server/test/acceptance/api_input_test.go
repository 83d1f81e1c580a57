package acceptance_test

import (
	"fmt"
	"net/http"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
)

// Each text fits the shortest free-text field, which takes 30 characters.
const (
	markupText      = `"'></textarea><b id=injected>`
	sqlText         = `'); DROP TABLE users; -- ? @id`
	headerBreakText = "Ida\r\nX-Injected: yes"
	formulaText     = `=HYPERLINK("injected")`
)

var specialTextsByName = map[string]string{
	"markup":       markupText,
	"SQL":          sqlText,
	"header break": headerBreakText,
	"formula":      formulaText,
	"NUL":          "Ida\x00Berg-Lund",
}

// unstoredLocationPattern matches the inputs that are only compared or hashed.
var unstoredLocationPattern = regexp.MustCompile(`^query\.|(?i)(password|token)$`)

// assertContainsText checks that encodedJSON holds text, whose line break may have been normalised.
func assertContainsText(t *testing.T, encodedJSON, text string) {
	t.Helper()
	encodedJSON = strings.NewReplacer(`\u003c`, "<", `\u003e`, ">").Replace(encodedJSON)
	isFound := slices.ContainsFunc([]string{"\r\n", "\n", " "}, func(lineBreak string) bool {
		quoted := strconv.Quote(strings.ReplaceAll(text, "\r\n", lineBreak))
		return strings.Contains(encodedJSON, strings.ReplaceAll(quoted[1:len(quoted)-1], `\x00`, `\u0000`))
	})
	assert.True(t, isFound, "%q was accepted, but is neither stored nor returned unchanged", text)
}

func TestTextInputs_KeepSpecialTextOrRefuseIt(t *testing.T) {
	t.Parallel()
	f := startFixture(t, "Sample")
	for _, textTarget := range listTargets(t, input.isText) {
		for name, text := range specialTextsByName {
			f.runIsolated(t, textTarget.String()+" "+name, func(t *testing.T, f fixture) {
				response := f.sendCall(t, textTarget.buildCallWith(t, text))

				if response.Status >= http.StatusBadRequest {
					assert.Contains(t, []int{http.StatusUnauthorized, http.StatusGone, http.StatusUnprocessableEntity}, response.Status, response.Body)
					assert.NotEmpty(t, response.DecodeProblem().Detail)
				} else if !unstoredLocationPattern.MatchString(textTarget.location) {
					assertContainsText(t, response.Body+f.snapshot.loadCurrentRows(t), text)
				}
			})
		}
	}
}

func TestTextInputs_NameFieldThatHoldsNUL(t *testing.T) {
	t.Parallel()
	f := startFixture(t, "Sample")
	for _, textTarget := range listTargets(t, input.isText) {
		response := f.sendCall(t, textTarget.buildCallWith(t, "a\x00b"))

		assert.Contains(t, response.Body, fmt.Sprintf(`"field":%q`, textTarget.getFieldName()), textTarget.String())
	}
}

func TestTextInputs_RefuseExcessLengthByLimit(t *testing.T) {
	t.Parallel()
	f := startFixture(t, "Sample")
	for _, textTarget := range listTargets(t, input.isText) {
		maxLength := textTarget.schema.MaxLength
		require.NotNil(t, maxLength, "%s has no maxLength", textTarget)

		problem := f.sendCall(t, textTarget.buildCallWith(t, strings.Repeat("a", int(*maxLength)+1))).DecodeProblem()

		expected := contract.FieldError{Field: textTarget.getFieldName(), Message: fmt.Sprintf("Use at most %d characters.", *maxLength)}
		assert.Equal(t, &[]contract.FieldError{expected}, problem.Errors, textTarget.String())
	}
}

func TestInstantInputs_AreNotStoredWithExtremeYear(t *testing.T) {
	t.Parallel()
	f := startFixture(t, "Sample")
	for _, instantTarget := range listTargets(t, input.isInstant) {
		// In UTC these are in the years -1 and 10000, which JSON responses cannot hold.
		for _, instant := range []string{"0000-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"} {
			f.runIsolated(t, instantTarget.String()+" "+instant, func(t *testing.T, f fixture) {
				response := f.sendCall(t, instantTarget.buildCallWith(t, instant))

				assert.Less(t, response.Status, http.StatusInternalServerError, response.Body)
				assert.Equal(t, f.snapshot.rows, f.snapshot.loadCurrentRows(t))
			})
		}
	}
}
