package display

import (
	"fmt"

	"github.com/bojanz/currency"
)

var amountFormatter, wholeAmountFormatter = newFormatter(currency.DefaultDigits), newFormatter(0)

// FormatMoney returns text such as "€420" or "$99.50". It panics on an unknown currencyCode,
// which the profile refuses on save.
func FormatMoney(amountMinor int64, currencyCode string) string {
	amount, err := currency.NewAmountFromInt64(amountMinor, currencyCode)
	if err != nil {
		panic(fmt.Errorf("format amount in currency %q: %w", currencyCode, err))
	}
	if amount.Equal(amount.RoundTo(0, currency.RoundDown)) {
		return wholeAmountFormatter.Format(amount)
	}
	return amountFormatter.Format(amount)
}

func newFormatter(minDigits uint8) *currency.Formatter {
	formatter := currency.NewFormatter(currency.NewLocale("en"))
	formatter.MinDigits = minDigits
	return formatter
}
