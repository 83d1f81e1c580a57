package amount

import (
	"cmp"
	"fmt"
	"regexp"
	"strings"

	"golang.org/x/text/currency"
	"golang.org/x/text/width"

	"needlebook/server/internal/display"
)

const unitCentimetre = "cm"

var (
	errNegative       = newRefusal("Enter a number without a minus sign")
	errSeveralNumbers = newRefusal("That looks like more than one number. Enter just one")

	numeralPattern    = regexp.MustCompile(`[.,]?\d+(?:[.,'’ ]\d+)*`)
	approximationWord = regexp.MustCompile(`^(~|about|around|roughly|approximately|approx\b\.?|circa|ca[. ])`)
	// abbreviationPeriod ends a unit, as in "Fr.50", and is not a decimal point.
	abbreviationPeriod = regexp.MustCompile(`(\pL)\.`)
	// emptyFraction is the ending of "300,-" and "12.".
	emptyFraction = regexp.MustCompile(`^[.,][-–]*`)
	currencySign  = regexp.MustCompile(`^\p{Sc}$`)
)

var unitsByName = map[string]string{
	"cms": unitCentimetre, "centimetres": unitCentimetre, "centimeters": unitCentimetre,
	"euro": "€", "euros": "€",
	"pound": "£", "pounds": "£",
	"dollar": "$", "dollars": "$",
	"fr": "chf",
}

// splitUnit returns the one numeral in raw and the lowercase text before or after it.
func splitUnit(raw string) (numeral, unit string, err error) {
	text := strings.ToLower(display.CollapseWhitespace(width.Fold.String(display.RemoveFormatCharacters(raw))))
	text = approximationWord.ReplaceAllString(text, "")
	text = abbreviationPeriod.ReplaceAllString(text, "$1 ")

	spans := numeralPattern.FindAllStringIndex(text, 2)
	if len(spans) == 0 {
		return "", "", ErrNotANumber
	}
	if len(spans) > 1 {
		return "", "", errSeveralNumbers
	}
	start, end := spans[0][0], spans[0][1]
	prefix := strings.TrimSpace(text[:start])
	suffix := strings.TrimSpace(emptyFraction.ReplaceAllString(text[end:], ""))
	if strings.ContainsAny(prefix, "-−–") {
		return "", "", errNegative
	}
	// Text on both sides must name one currency, as in "$300 USD".
	if prefix != "" && suffix != "" && !isUnitOfCurrency(prefix, suffix) {
		return "", "", ErrNotANumber
	}
	unit = cmp.Or(suffix, prefix)
	return text[start:end], cmp.Or(unitsByName[unit], unit), nil
}

func isCurrencyUnit(unit string) bool {
	_, err := currency.ParseISO(unit)
	return err == nil || currencySign.MatchString(unit)
}

func isUnitOfCurrency(unit, currencyCode string) bool {
	parsed, err := currency.ParseISO(currencyCode)
	return strings.EqualFold(unit, currencyCode) || err == nil &&
		(strings.EqualFold(unit, fmt.Sprint(currency.Symbol(parsed))) ||
			strings.EqualFold(unit, fmt.Sprint(currency.NarrowSymbol(parsed))))
}
