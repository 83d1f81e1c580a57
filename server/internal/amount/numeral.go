package amount

import (
	"cmp"
	"fmt"
	"regexp"
	"strings"
)

var (
	// ambiguousNumeral has one separator, which may group thousands or start three decimals.
	ambiguousNumeral = regexp.MustCompile(`^([1-9]\d{0,2})[.,](\d{3})$`)

	// numeralFormats capture the integer part and the fraction. The first match wins.
	numeralFormats = []*regexp.Regexp{
		regexp.MustCompile(`^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$`),       // 1,234.5
		regexp.MustCompile(`^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$`),       // 1.234,5
		regexp.MustCompile(`^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d*))?$`), // 1 234,5 and 1'234.5
		regexp.MustCompile(`^([1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d*))?$`),     // 1,23,456.5
		regexp.MustCompile(`^(\d*)(?:[.,](\d*))?$`),                         // 1234.5 and 1234,5
	}

	groupSeparator = regexp.MustCompile(`\D`)
)

// checkUnambiguous refuses a numeral such as "1,200" with a message that names both readings.
func checkUnambiguous(numeral string) error {
	match := ambiguousNumeral.FindStringSubmatch(numeral)
	if match == nil {
		return nil
	}
	decimalReading := strings.TrimSuffix(match[1]+"."+strings.TrimRight(match[2], "0"), ".")
	if ambiguousNumeral.MatchString(decimalReading) {
		decimalReading += "0"
	}
	return newRefusal(fmt.Sprintf("Do you mean %s or %s? Enter one of those", match[1]+match[2], decimalReading))
}

// splitDecimal returns the digits of numeral, without trailing zeros in fraction. It reads the
// separator of an ambiguous numeral as a group separator.
func splitDecimal(numeral string) (integer, fraction string, err error) {
	for _, format := range numeralFormats {
		if match := format.FindStringSubmatch(numeral); match != nil {
			return cmp.Or(groupSeparator.ReplaceAllString(match[1], ""), "0"), strings.TrimRight(match[2], "0"), nil
		}
	}
	return "", "", ErrNotANumber
}
