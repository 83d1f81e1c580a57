package importer

import (
	"errors"
	"regexp"
	"strings"

	"needlebook/server/internal/amount"
	"needlebook/server/internal/apperror"
	"needlebook/server/internal/booking"
	"needlebook/server/internal/model"
)

var (
	inactiveStatusPattern = regexp.MustCompile(`cancel|declin|reject|no.?show|deleted|storn|abgesagt|annul`)
	affirmativePattern    = regexp.MustCompile(`^(yes|y|true|1|x|ja|oui|si)$`)
	consultationPattern   = regexp.MustCompile(`consult|beratung`)
	touchUpPattern        = regexp.MustCompile(`touch|nachstechen|retoque`)
)

// parseBooking returns nil for a row without a date or time, and for a past or cancelled booking.
func (p rowParser) parseBooking(source row) (parsed *booking.ImportedBooking, isInactive bool, err error) {
	if p.getValue(source, FieldDate) == "" && p.getValue(source, FieldStartTime) == "" {
		return nil, false, nil
	}
	if p.isCancelled(source) {
		return nil, true, nil
	}
	interval, err := p.parseInterval(source)
	if errors.Is(err, errPastBooking) {
		return nil, true, nil
	}
	if err != nil {
		return nil, false, err
	}

	parsed = &booking.ImportedBooking{
		Interval:  interval,
		Kind:      parseKind(p.getValue(source, FieldKind)),
		Idea:      p.getValue(source, FieldIdea),
		Placement: p.getValue(source, FieldPlacement),
	}
	if parsed.PriceMinor, err = p.parseAmount(source, FieldPrice); err != nil {
		return nil, false, err
	}
	if parsed.DepositMinor, err = p.parseAmount(source, FieldDeposit); err != nil {
		return nil, false, err
	}
	if parsed.PriceMinor != nil && parsed.DepositMinor != nil && *parsed.DepositMinor > *parsed.PriceMinor {
		return nil, false, newRowError("The deposit is more than the price.")
	}
	return parsed, false, nil
}

// isCancelled reads a status such as "No-show", or a "Yes" under a header such as "Cancelled".
func (p rowParser) isCancelled(source row) bool {
	status := normalizeCell(p.getValue(source, FieldStatus))
	if affirmativePattern.MatchString(status) {
		status = normalizeCell(p.headers[p.indexesByField[FieldStatus][0]])
	}
	return inactiveStatusPattern.MatchString(status)
}

func parseKind(cell string) model.AppointmentKind {
	switch text := normalizeCell(cell); {
	case consultationPattern.MatchString(text):
		return model.AppointmentConsultation
	case touchUpPattern.MatchString(text):
		return model.AppointmentTouchUp
	default:
		return model.AppointmentTattoo
	}
}

// parseAmount returns nil for a blank cell, and for the 0 that booking tools write in its place.
func (p rowParser) parseAmount(source row, field Field) (*int64, error) {
	cell := p.getValue(source, field)
	if cell == "" {
		return nil, nil
	}
	amountMinor, err := amount.ParseMinor(cell, p.artist.Currency)
	if err != nil {
		return nil, newRowError("We can't read %s as the %s. %s.", quoteCell(cell), field, strings.TrimSuffix(apperror.Classify(err).Detail, "."))
	}
	if amountMinor == 0 {
		return nil, nil
	}
	return &amountMinor, nil
}
