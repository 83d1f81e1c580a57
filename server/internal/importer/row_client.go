package importer

import (
	"errors"
	"regexp"
	"strings"
	"unicode"

	"github.com/nyaruka/phonenumbers"

	"needlebook/server/internal/contact"
	"needlebook/server/internal/display"
	"needlebook/server/internal/model"
)

var scientificNotationPattern = regexp.MustCompile(`(?i)^\d[.,]\d+e\+?\d+$`)

func (p rowParser) parseClient(source row) (model.Client, error) {
	client := model.Client{
		Name:      p.joinName(source),
		Notes:     p.getValue(source, FieldNotes),
		Allergies: p.getValue(source, FieldAllergies),
	}
	if client.Name == "" {
		return model.Client{}, newRowError("The name is missing.")
	}
	isFootnote := len(source.listValues()) == 1 && strings.ContainsAny(client.Name, "#*:0123456789")
	if isFootnote || !strings.ContainsFunc(client.Name, unicode.IsLetter) {
		return model.Client{}, newRowError("%s doesn't look like a client's name.", quoteCell(client.Name))
	}
	if cell := p.getValue(source, FieldEmail); cell != "" {
		address, err := contact.NormalizeEmail(cell)
		if err != nil {
			return model.Client{}, newRowError("%s isn't an email address.", quoteCell(cell))
		}
		client.Email = &address
	}
	if cell := p.getValue(source, FieldPhone); cell != "" {
		number, err := parsePhone(cell, p.regionCode)
		if err != nil {
			return model.Client{}, err
		}
		client.WhatsappNumber = &number
	}
	return client, nil
}

// joinName combines the name columns. Beside a first or last name, a column called "Name" holds
// either the whole name or its other part.
func (p rowParser) joinName(source row) string {
	name := p.getValue(source, FieldName)
	firstName, lastName := p.getValue(source, FieldFirstName), p.getValue(source, FieldLastName)
	switch {
	case firstName != "" && lastName != "":
		name = firstName + " " + lastName
	case !strings.HasPrefix(name, firstName+" ") && !strings.HasSuffix(name, " "+lastName):
		name = firstName + " " + name + " " + lastName
	}
	return display.CollapseWhitespace(name)
}

func parsePhone(cell, regionCode string) (string, error) {
	if scientificNotationPattern.MatchString(cell) {
		return "", newRowError("Your spreadsheet shortened this phone number to %s. Format the column as text and enter it again.", quoteCell(cell))
	}
	text := strings.Trim(cell, `'="`)
	number, err := contact.NormalizePhone(text, regionCode)
	if errors.Is(err, contact.ErrCountryCodeMissing) {
		return "", &missingOptionError{cause: err, cell: cell}
	}
	if lacksPlusSign(text, regionCode) {
		number, err = contact.NormalizePhone("+"+text, "")
	}
	if err != nil {
		return "", newRowError("%s isn't a full phone number.", quoteCell(cell))
	}
	return number, nil
}

// lacksPlusSign reports whether text is an international number that a spreadsheet stored as a
// number. A valid mobile number of regionCode takes precedence over that reading.
func lacksPlusSign(text, regionCode string) bool {
	if strings.HasPrefix(text, "+") || strings.HasPrefix(text, "0") {
		return false
	}
	if national, err := phonenumbers.Parse(text, regionCode); err == nil {
		if numberType := phonenumbers.GetNumberType(national); numberType == phonenumbers.MOBILE || numberType == phonenumbers.FIXED_LINE_OR_MOBILE {
			return false
		}
	}
	international, err := phonenumbers.Parse("+"+text, "")
	return err == nil && phonenumbers.IsValidNumber(international)
}
