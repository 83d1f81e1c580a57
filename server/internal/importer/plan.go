package importer

import (
	"cmp"
	"errors"
	"time"

	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/booking"
	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
)

const (
	maxReportedErrorCount = 200
	maxSampleEntryCount   = 20
)

// Report says what an import adds and what it leaves out.
type Report struct {
	// AmbiguousDate and NationalPhoneNumber are cells that need an option. Their rows are not counted.
	AmbiguousDate       *string
	NationalPhoneNumber *string
	NewClientCount      int
	NewBookingCount     int
	// DuplicateRowCount counts the rows whose client and booking exist.
	DuplicateRowCount int
	// PastBookingCount counts the rows whose booking is left out as past or cancelled.
	PastBookingCount int
	ErrorCount       int
	Errors           []RowError
	SampleEntries    []Entry
}

// RowError is the cause for which a row is left out.
type RowError struct {
	RowNumber int
	Message   string
}

// plan is the outcome of an import, computed in memory. Preview reports it and commit stores it.
type plan struct {
	report      Report
	clients     *clientIndex
	bookings    *bookingIndex
	newBookings []booking.ImportedBooking
}

func buildPlan(db *gorm.DB, owner model.Artist, now time.Time, data table, options Options) (*plan, error) {
	parser, err := newRowParser(owner, now, data, options)
	if err != nil {
		return nil, err
	}
	result := &plan{}
	if result.clients, err = loadClientIndex(db, owner.ID, now); err != nil {
		return nil, err
	}
	if result.bookings, err = loadBookingIndex(db, owner.ID, now); err != nil {
		return nil, err
	}
	for _, source := range data.rows {
		entry, err := parser.parseRow(source)
		if err == nil {
			err = result.addEntry(entry)
		}
		if err != nil {
			result.report.addError(source.number, err)
		}
	}
	return result, nil
}

// addEntry takes the whole of entry, or nothing of it.
func (p *plan) addEntry(entry Entry) error {
	isNewBooking := entry.Booking != nil && !p.bookings.containsBooking(entry.Client.Name, entry.Booking.StartAt)
	if isNewBooking {
		if err := p.bookings.checkOverlap(entry.Booking.Interval); err != nil {
			return err
		}
	}
	// A known booking whose client has no match means that the artist has edited that client.
	if entry.Booking != nil && !isNewBooking && p.clients.findClient(entry.Client) == nil {
		p.report.DuplicateRowCount++
		return nil
	}
	clientID, isNewClient, err := p.clients.mergeClient(entry.Client)
	if err != nil {
		return err
	}
	if isNewClient {
		p.report.NewClientCount++
	}

	switch {
	case isNewBooking:
		newBooking := *entry.Booking
		newBooking.RequestID, newBooking.ClientID = database.NewID(), clientID
		p.newBookings = append(p.newBookings, newBooking)
		p.bookings.addInterval(busyInterval{Interval: newBooking.Interval, clientName: entry.Client.Name, rowNumber: entry.RowNumber})
		p.report.NewBookingCount++
	case entry.isBookingInactive:
		p.report.PastBookingCount++
	case !isNewClient:
		p.report.DuplicateRowCount++
	}
	if len(p.report.SampleEntries) < maxSampleEntryCount {
		p.report.SampleEntries = append(p.report.SampleEntries, entry)
	}
	return nil
}

func (r *Report) addError(rowNumber int, err error) {
	missingOption, isOptionMissing := errors.AsType[*missingOptionError](err)
	switch {
	case isOptionMissing && errors.Is(err, errDateOrderRequired):
		r.AmbiguousDate = cmp.Or(r.AmbiguousDate, &missingOption.cell)
	case isOptionMissing:
		r.NationalPhoneNumber = cmp.Or(r.NationalPhoneNumber, &missingOption.cell)
	default:
		r.ErrorCount++
		if len(r.Errors) < maxReportedErrorCount {
			r.Errors = append(r.Errors, RowError{RowNumber: rowNumber, Message: apperror.Classify(err).Detail})
		}
	}
}
