package importer

import (
	"cmp"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"needlebook/server/internal/booking"
	"needlebook/server/internal/model"
)

const (
	maxShortTextLength = 200
	maxLongTextLength  = 5000
)

// Entry is one valid row. Its client and booking have no IDs yet.
type Entry struct {
	RowNumber int
	Client    model.Client
	// Booking is nil when the row has none, or when isBookingInactive.
	Booking *booking.ImportedBooking
	// isBookingInactive is set for a booking that is past or cancelled.
	isBookingInactive bool
}

// rowParser reads the rows of one table under one set of options.
type rowParser struct {
	artist         model.Artist
	now            time.Time
	headers        []string
	indexesByField map[Field][]int
	dateOrder      DateOrder
	regionCode     string
}

func newRowParser(owner model.Artist, now time.Time, data table, options Options) (rowParser, error) {
	parser := rowParser{artist: owner, now: now, headers: data.headers}
	var err error
	if parser.indexesByField, err = options.indexColumns(data.headers); err != nil {
		return rowParser{}, err
	}
	if parser.regionCode, err = options.resolveRegionCode(); err != nil {
		return rowParser{}, err
	}
	var dateCells []string
	for _, source := range data.rows {
		dateCells = append(dateCells, cmp.Or(parser.getValue(source, FieldDate), parser.getValue(source, FieldStartTime)))
	}
	parser.dateOrder = cmp.Or(options.DateOrder, inferDateOrder(dateCells))
	return parser, nil
}

// parseRow returns an *apperror.Error that names what is wrong with source, or a *missingOptionError.
func (p rowParser) parseRow(source row) (Entry, error) {
	entry := Entry{RowNumber: source.number}
	err := p.checkCells(source)
	if err != nil {
		return Entry{}, err
	}
	if entry.Booking, entry.isBookingInactive, err = p.parseBooking(source); err != nil {
		return Entry{}, err
	}
	entry.Client, err = p.parseClient(source)
	return entry, err
}

func (p rowParser) checkCells(source row) error {
	overflow := source.cells[min(len(source.cells), len(p.headers)):]
	if slices.ContainsFunc(overflow, func(cell string) bool { return cell != "" }) {
		return newRowError("This row has more cells than the header. A cell with a comma or semicolon in it needs quotation marks.")
	}
	for _, field := range []Field{FieldName, FieldFirstName, FieldLastName, FieldPlacement, FieldIdea, FieldNotes, FieldAllergies} {
		value, maxLength := p.getValue(source, field), maxShortTextLength
		if field.acceptsManyColumns() {
			maxLength = maxLongTextLength
		}
		if utf8.RuneCountInString(value) > maxLength {
			return newRowError("%s is longer than %d characters.", quoteCell(value), maxLength)
		}
		if before, _, hasNUL := strings.Cut(value, "\x00"); hasNUL {
			return newRowError("%s is followed by an invisible character that can't be saved.", quoteCell(before))
		}
	}
	return nil
}

// getValue returns the cell of field, or "" for a blank one. Several columns are joined, each
// after its header.
func (p rowParser) getValue(source row, field Field) string {
	var values []string
	for _, index := range p.indexesByField[field] {
		value := source.getCell(index)
		if isBlank(value) {
			continue
		}
		if len(p.indexesByField[field]) > 1 {
			value = strings.TrimRight(p.headers[index], ":?") + ": " + value
		}
		values = append(values, value)
	}
	return strings.Join(values, "\n")
}
