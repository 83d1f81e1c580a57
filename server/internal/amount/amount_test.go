package amount_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/amount"
	"needlebook/server/internal/apperror"
	"needlebook/server/internal/display"
)

func TestParseNumber_ReadsCommonSpellings(t *testing.T) {
	t.Parallel()
	for raw, expected := range map[string]float64{
		"12": 12, " 12,5 ": 12.5, "12.5cm": 12.5, "12 CM.": 12, ".5": 0.5, "12.": 12, "0,125": 0.125, "１２": 12,
		"about 12 centimetres": 12, "ca. 12": 12, "~12": 12, "€300": 300, "300 usd": 300, "1 200": 1200,
		"1234,567": 1234.567, "1.234.567": 1234567, "1,234.5": 1234.5, "1.234,5": 1234.5, "1,23,456": 123456,
	} {
		actual, err := amount.ParseNumber(raw)

		require.NoError(t, err, raw)
		assert.InDelta(t, expected, actual, 0, raw)
	}
}

func TestParseNumber_NamesReasonForRefusal(t *testing.T) {
	t.Parallel()
	for expected, inputs := range map[string][]string{
		"Do you mean 1200 or 1.2? Enter one of those":          {"1,200", "1.200 cm"},
		"That looks like more than one number. Enter just one": {"10-12", "10 x 15", "1/2", "1e9", "10, 12"},
		"Enter a number without a minus sign":                  {"-5", "−5"},
		"That number is too large":                             {"999999999999999999999"},
		"Enter just a number, such as 12":                      {"", "small", "NaN", "5k", "5 inches", `5"`, "10 12", "1,2,3"},
	} {
		for _, raw := range inputs {
			_, err := amount.ParseNumber(raw)

			assert.Equal(t, expected, apperror.Classify(err).Detail, raw)
		}
	}
}

func TestParseMinor_ReadsCommonSpellings(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		raw, currencyCode string
		expected          int64
	}{
		{"420", "EUR", 42000}, {"19,99 €", "EUR", 1999}, {"€1.200,5", "EUR", 120050}, {"1,200", "EUR", 120000},
		{"1.200", "EUR", 120000}, {"1\u202f200 euros", "EUR", 120000}, {"300,- EUR", "EUR", 30000}, {"99.5000", "EUR", 9950},
		{"£80", "GBP", 8000}, {"$300 USD", "USD", 30000}, {"US$300", "USD", 30000}, {"$300", "CAD", 30000},
		{"CA$300", "CAD", 30000}, {"CAD 300", "CAD", 30000}, {"R$ 1.500,00", "BRL", 150000}, {"1 500 kr.", "SEK", 150000},
		{"600 zł", "PLN", 60000}, {"Fr.1'200.–", "CHF", 120000}, {"¥30,000", "JPY", 30000}, {"12.5", "KWD", 12500},
	} {
		actual, err := amount.ParseMinor(testCase.raw, testCase.currencyCode)

		require.NoError(t, err, testCase.raw)
		assert.Equal(t, testCase.expected, actual, testCase.raw)
	}
}

func TestParseMinor_NamesReasonForRefusal(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct{ raw, currencyCode, expected string }{
		{"$300", "EUR", "Enter an amount in EUR, such as 300"},
		{"1.5k", "EUR", "Enter an amount in EUR, such as 300"},
		{"0.125", "EUR", "An amount in EUR has 2 decimal places"},
		{"99.5", "JPY", "An amount in JPY has 0 decimal places"},
		{"1.250", "KWD", "Do you mean 1250 or 1.25? Enter one of those"},
		{"1000000001", "EUR", "That number is too large"},
	} {
		_, err := amount.ParseMinor(testCase.raw, testCase.currencyCode)

		assert.Equal(t, testCase.expected, apperror.Classify(err).Detail, testCase.raw)
	}
}

func TestParseNumber_SuggestsDecimalSpellingThatIsNotAmbiguous(t *testing.T) {
	t.Parallel()

	_, err := amount.ParseNumber("1.125")

	assert.Equal(t, "Do you mean 1125 or 1.1250? Enter one of those", apperror.Classify(err).Detail)
}

func TestConvertToMinor_RoundsBinaryFractions(t *testing.T) {
	t.Parallel()

	assert.Equal(t, int64(1999), amount.ConvertToMinor(19.99, "EUR"))
}

func FuzzParseNumber(f *testing.F) {
	f.Add("about 1.234,5 cm")
	f.Fuzz(func(t *testing.T, raw string) {
		if number, err := amount.ParseNumber(raw); err == nil {
			assert.True(t, number >= 0 && number <= 1e11, "%q gave %f", raw, number)
		}
	})
}

func FuzzParseMinor(f *testing.F) {
	f.Add("€1.200,50")
	f.Fuzz(func(t *testing.T, raw string) {
		if expected, err := amount.ParseMinor(raw, "EUR"); err == nil {
			actual, err := amount.ParseMinor(display.FormatMoney(expected, "EUR"), "EUR")
			require.NoError(t, err)
			assert.Equal(t, expected, actual)
		}
	})
}
