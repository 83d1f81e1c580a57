package importer

import (
	"fmt"

	"github.com/nyaruka/phonenumbers"

	"needlebook/server/internal/apperror"
)

// Options are the choices that the artist makes for a file.
type Options struct {
	// Fields has one element per column.
	Fields    []Field
	DateOrder DateOrder
	// CallingCode applies to phone numbers in national form. It is 0 when it has not been given.
	CallingCode   int
	SendReminders bool
}

// missingOptionError marks a cell that cannot be read without an option.
type missingOptionError struct {
	cause error
	cell  string
}

func (e *missingOptionError) Error() string { return e.cause.Error() }

func (e *missingOptionError) Unwrap() error { return e.cause }

// indexColumns returns the column indexes of each mapped field.
func (o Options) indexColumns(headers []string) (map[Field][]int, error) {
	if len(o.Fields) != len(headers) {
		return nil, apperror.NewFieldError("fields", fmt.Sprintf("Say what each of the %d columns holds.", len(headers)))
	}
	indexesByField := map[Field][]int{}
	for index, field := range o.Fields {
		if previous := indexesByField[field]; len(previous) > 0 && !field.acceptsManyColumns() {
			return nil, apperror.NewFieldError("fields", fmt.Sprintf("%s and %s are set to the same thing. Choose one of them.",
				quoteCell(headers[previous[0]]), quoteCell(headers[index])))
		}
		indexesByField[field] = append(indexesByField[field], index)
	}
	if indexesByField[FieldName] == nil && indexesByField[FieldFirstName] == nil && indexesByField[FieldLastName] == nil {
		return nil, apperror.NewFieldError("fields", "Choose the column that holds your clients' names.")
	}
	return indexesByField, nil
}

// resolveRegionCode returns the main region of CallingCode, or "" without one.
func (o Options) resolveRegionCode() (string, error) {
	if o.CallingCode == 0 {
		return "", nil
	}
	regionCode := phonenumbers.GetRegionCodeForCountryCode(o.CallingCode)
	if !phonenumbers.GetSupportedRegions()[regionCode] {
		return "", apperror.NewFieldError("callingCode", fmt.Sprintf("+%d isn't a country's calling code.", o.CallingCode))
	}
	return regionCode, nil
}
