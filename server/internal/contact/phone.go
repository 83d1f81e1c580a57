package contact

import (
	"errors"
	"regexp"
	"strings"
	"unicode"

	"github.com/nyaruka/phonenumbers"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/display"
)

// maxE164Length is a plus sign and 15 digits.
const maxE164Length = 16

// The refusals of NormalizePhone.
var (
	ErrInvalidPhone       = apperror.New(apperror.CodeValidation, "Enter a full phone number, such as +44 7700 900123")
	ErrCountryCodeMissing = apperror.New(apperror.CodeValidation, "Start the number with its country code, such as +44")
)

// internationalPrefix includes 00, which phonenumbers reads as a prefix only in regions that dial it.
var internationalPrefix = regexp.MustCompile(`^\(? ?(00|\+)`)

// NormalizePhone returns raw in E.164 form. regionCode, such as "DE", applies to a number in
// national form. When it is empty, such a number gives ErrCountryCodeMissing.
func NormalizePhone(raw, regionCode string) (string, error) {
	text := strings.TrimPrefix(display.CollapseWhitespace(display.RemoveFormatCharacters(raw)), "tel:")
	text = internationalPrefix.ReplaceAllString(text, "+")
	// phonenumbers would convert letters to their keypad digits.
	if strings.ContainsFunc(text, unicode.IsLetter) {
		return "", ErrInvalidPhone
	}

	number, err := phonenumbers.Parse(text, strings.ToUpper(regionCode))
	if errors.Is(err, phonenumbers.ErrInvalidCountryCode) && !strings.HasPrefix(text, "+") {
		return "", ErrCountryCodeMissing
	}
	// IsValidNumber would refuse the eight-digit Brazilian mobile numbers that WhatsApp still uses.
	if err != nil || number.GetExtension() != "" ||
		phonenumbers.IsPossibleNumberWithReason(number) != phonenumbers.IS_POSSIBLE {
		return "", ErrInvalidPhone
	}
	formatted := phonenumbers.Format(number, phonenumbers.E164)
	if len(formatted) > maxE164Length {
		return "", ErrInvalidPhone
	}
	return formatted, nil
}
