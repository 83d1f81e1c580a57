package display

import (
	"fmt"
	"strings"
)

// FormatCount returns text such as "1 hour" or "3 hours". noun must have a regular plural.
func FormatCount(count int, noun string) string {
	if count == 1 {
		return "1 " + noun
	}
	return fmt.Sprintf("%d %ss", count, noun)
}

// FormatFirstName returns the first word of fullName, for a greeting.
func FormatFirstName(fullName string) string {
	firstName, _, _ := strings.Cut(strings.TrimSpace(fullName), " ")
	return firstName
}
