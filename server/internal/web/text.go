package web

import (
	"slices"
	"strings"
)

// joinDetails returns text such as "Sternum · 14 cm" from the details that are not empty.
func joinDetails(details ...string) string {
	return strings.Join(slices.DeleteFunc(details, func(detail string) bool { return detail == "" }), " · ")
}
