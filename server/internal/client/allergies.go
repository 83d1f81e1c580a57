package client

import (
	"regexp"
	"slices"
	"strings"
)

// noAllergiesPattern matches blank text and negative answers, such as "None." or "n/a".
var noAllergiesPattern = regexp.MustCompile(
	`(?i)^(no|none|nope|nothing|n/?a|none known|no (known )?allergies|(none|not) that i know of)?[-.!\s]*$`)

// ListAllergyWarnings returns the distinct allergies of the client record, then of its requests.
func (s Summary) ListAllergyWarnings() []string {
	warnings := []string{}
	for _, text := range append([]string{s.Allergies}, s.AllergyAnswers...) {
		isListed := slices.ContainsFunc(warnings, func(warning string) bool { return strings.EqualFold(warning, text) })
		if !isListed && !noAllergiesPattern.MatchString(text) {
			warnings = append(warnings, text)
		}
	}
	return warnings
}
