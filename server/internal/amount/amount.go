// Package amount parses non-negative numbers and sums of money as people type them.
package amount

import (
	"fmt"
	"math"
	"strconv"
	"strings"

	"github.com/bojanz/currency"

	"needlebook/server/internal/apperror"
)

// maxValue bounds a number and an amount in minor units. It is the limit of the API contract.
const maxValue = 100_000_000_000

// ErrNotANumber refuses text that holds no number, or a word that may change its meaning.
var ErrNotANumber = newRefusal("Enter just a number, such as 12")

var errTooLarge = newRefusal("That number is too large")

// ParseNumber reads text such as "12,5 cm" or "about 1 200". It refuses "1,200" as ambiguous.
func ParseNumber(raw string) (float64, error) {
	numeral, unit, err := splitUnit(raw)
	if err != nil {
		return 0, err
	}
	if unit != "" && unit != unitCentimetre && !isCurrencyUnit(unit) {
		return 0, ErrNotANumber
	}
	if err := checkUnambiguous(numeral); err != nil {
		return 0, err
	}
	integer, fraction, err := splitDecimal(numeral)
	if err != nil {
		return 0, err
	}
	number, err := strconv.ParseFloat(integer+"."+fraction, 64)
	if err != nil || number > maxValue {
		return 0, errTooLarge
	}
	return number, nil
}

// ParseMinor reads text such as "€1.200,50" in minor units of currencyCode. It refuses the sign
// of another currency. "1,200" is ambiguous only in a currency with three decimals.
func ParseMinor(raw, currencyCode string) (int64, error) {
	numeral, unit, err := splitUnit(raw)
	if err != nil {
		return 0, err
	}
	if unit != "" && !isUnitOfCurrency(unit, currencyCode) {
		return 0, newRefusal(fmt.Sprintf("Enter an amount in %s, such as 300", currencyCode))
	}
	decimalCount := countDecimals(currencyCode)
	if err := checkUnambiguous(numeral); err != nil && decimalCount >= 3 {
		return 0, err
	}
	integer, fraction, err := splitDecimal(numeral)
	if err != nil {
		return 0, err
	}
	if len(fraction) > decimalCount {
		return 0, newRefusal(fmt.Sprintf("An amount in %s has %d decimal places", currencyCode, decimalCount))
	}
	amountMinor, err := strconv.ParseInt(integer+fraction+strings.Repeat("0", decimalCount-len(fraction)), 10, 64)
	if err != nil || amountMinor > maxValue {
		return 0, errTooLarge
	}
	return amountMinor, nil
}

// ConvertToMinor rounds amountMajor to minor units of currencyCode.
func ConvertToMinor(amountMajor float64, currencyCode string) int64 {
	return int64(math.Round(amountMajor * math.Pow10(countDecimals(currencyCode))))
}

// ConvertToMajor returns amountMinor in major units of currencyCode.
func ConvertToMajor(amountMinor int64, currencyCode string) float64 {
	return float64(amountMinor) / math.Pow10(countDecimals(currencyCode))
}

// countDecimals returns 0 for an unknown currencyCode, which the profile refuses on save.
func countDecimals(currencyCode string) int {
	digitCount, _ := currency.GetDigits(currencyCode)
	return int(digitCount)
}

func newRefusal(message string) *apperror.Error {
	return apperror.New(apperror.CodeValidation, message)
}
