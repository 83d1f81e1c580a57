package importer

import (
	"maps"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/model"
)

type cellsByField = map[Field]string

var parserNow = time.Date(2027, time.June, 1, 7, 0, 0, 0, time.UTC)

// parseCells parses one row of a Berlin artist: a booking on 21 June 2027 at 14:00, with overrides.
func parseCells(t *testing.T, overrides cellsByField) (Entry, error) {
	t.Helper()
	cells := cellsByField{FieldName: "Maya Okafor", FieldDate: "2027-06-21", FieldStartTime: "14:00"}
	maps.Copy(cells, overrides)
	data, options := table{rows: []row{{number: 2}}}, Options{CallingCode: 49}
	for field, cell := range cells {
		data.headers, options.Fields = append(data.headers, string(field)), append(options.Fields, field)
		data.rows[0].cells = append(data.rows[0].cells, cell)
	}
	timezone, err := model.ParseTimezone("Europe/Berlin")
	require.NoError(t, err)
	parser, err := newRowParser(model.Artist{Timezone: timezone, Currency: "EUR"}, parserNow, data, options)
	require.NoError(t, err)
	return parser.parseRow(data.rows[0])
}

func requireEntry(t *testing.T, overrides cellsByField) Entry {
	t.Helper()
	entry, err := parseCells(t, overrides)
	require.NoError(t, err, overrides)
	return entry
}

func TestParseRow_ReadsDateSpellings(t *testing.T) {
	t.Parallel()
	for _, cell := range []string{
		"2027/6/21", "20270621", "21.06.2027", "21. 6. 2027", "21/06/27", "6/21/2027", "21-Jun-27", "21 June 2027", "21JUN2027",
		"21st of June, 2027", "Monday, June 21, 2027", "Jun. 21st 2027", "Mo, 21. Juni 2027", "21 de junio de 2027", "46559",
		"2027-06-21 00:00:00", "2027-06-21T00:00:00Z",
	} {
		entry := requireEntry(t, cellsByField{FieldDate: cell})

		assert.Equal(t, "2027-06-21T12:00:00Z", entry.Booking.StartAt.Format(time.RFC3339), cell)
	}
}

func TestParseRow_ReadsTimeSpellings(t *testing.T) {
	t.Parallel()
	for _, cell := range []string{
		"14:30", "14:30:00", "14.30", "1430", "14h30", "14:30 Uhr", "2:30 PM", "2:30\u202Fpm", "2.30 p.m.",
		"June 21, 2027 at 2:30 pm", "2027-06-21T14:30", "2027-06-21T12:30:00.000Z", "2027-06-21 08:30:00-04:00",
		"2027/06/21 1:30:00 PM GMT+1",
	} {
		entry := requireEntry(t, cellsByField{FieldStartTime: cell})

		assert.Equal(t, "2027-06-21T12:30:00Z", entry.Booking.StartAt.Format(time.RFC3339), cell)
	}
}

func TestParseRow_DerivesDuration(t *testing.T) {
	t.Parallel()
	for expected, variations := range map[time.Duration][]cellsByField{
		90 * time.Minute: {
			{FieldDuration: "90"}, {FieldDuration: "1.5"}, {FieldDuration: "1,5 h"}, {FieldDuration: "1:30"},
			{FieldDuration: "1h30"}, {FieldDuration: "1 hour 30 mins"}, {FieldDuration: "90 min"}, {FieldEndTime: "3:30 pm"},
		},
		2 * time.Hour: {{}, {FieldDuration: "n/a"}},
		3 * time.Hour: {
			{FieldStartTime: "14:00–17:00"}, {FieldStartTime: "2-5pm"}, {FieldStartTime: "11 to 2pm"}, {FieldStartTime: "22:00-01:00"},
		},
	} {
		for _, cells := range variations {
			booking := requireEntry(t, cells).Booking

			assert.Equal(t, expected, booking.EndAt.Sub(booking.StartAt), cells)
		}
	}
}

func TestParseRow_ReadsAmountSpellings(t *testing.T) {
	t.Parallel()
	for _, cell := range []string{"1200.5", "1,200.50", "1.200,50 €", "EUR 1 200,50"} {
		assert.Equal(t, new(int64(120050)), requireEntry(t, cellsByField{FieldPrice: cell}).Booking.PriceMinor, cell)
	}
}

func TestParseRow_ReadsPhoneSpellings(t *testing.T) {
	t.Parallel()
	for expected, cells := range map[string][]string{
		"+4915112345678": {"+49 151 1234-5678", "0049 (151) 12345678", "0151/12345678", "15112345678", "4915112345678", `="+4915112345678"`},
		"+447400123456":  {"+44 (0)7400 123456", "447400123456"},
	} {
		for _, cell := range cells {
			assert.Equal(t, expected, *requireEntry(t, cellsByField{FieldPhone: cell}).Client.WhatsappNumber, cell)
		}
	}
}

func TestParseRow_JoinsNameColumns(t *testing.T) {
	t.Parallel()
	for _, cells := range []cellsByField{
		{FieldName: "", FieldFirstName: "Maya", FieldLastName: "Okafor"},
		{FieldName: "Okafor", FieldFirstName: "Maya"},
		{FieldName: "Maya", FieldLastName: "Okafor"},
		{FieldName: "Maya Okafor", FieldFirstName: "Maya"},
	} {
		assert.Equal(t, "Maya Okafor", requireEntry(t, cells).Client.Name, cells)
	}
}

func TestParseRow_ReadsAppointmentKind(t *testing.T) {
	t.Parallel()
	for cell, expected := range map[string]model.AppointmentKind{
		"Free consultation": model.AppointmentConsultation, "Touch-up": model.AppointmentTouchUp, "Half day": model.AppointmentTattoo,
	} {
		assert.Equal(t, expected, requireEntry(t, cellsByField{FieldKind: cell}).Booking.Kind)
	}
}

func TestParseRow_NamesCauseOfInvalidRow(t *testing.T) {
	t.Parallel()
	for expected, cells := range map[string]cellsByField{
		"The name is missing":                       {FieldName: ""},
		"longer than 200 characters":                {FieldName: strings.Repeat("a", 201)},
		`"maya@" isn't an email address`:            {FieldEmail: "maya@"},
		`"ask Jo" isn't a full phone number`:        {FieldPhone: "ask Jo"},
		"shortened this phone number":               {FieldPhone: "4.91511E+12"},
		`"31.06.2027" isn't a date in the calendar`: {FieldDate: "31.06.2027"},
		`"21 June" isn't a date or time`:            {FieldDate: "21 June"},
		"more than 10 years away":                   {FieldDate: "21.06.2072"},
		"no start time":                             {FieldDate: "2027-06-21 00:00:00", FieldStartTime: ""},
		"a time but no date":                        {FieldDate: ""},
		"a date but no start time":                  {FieldStartTime: ""},
		`"2:30" could be morning or afternoon`:      {FieldStartTime: "2:30"},
		"the clocks go forward":                     {FieldDate: "2028-03-26", FieldStartTime: "02:30"},
		"between 15 minutes and 24 hours":           {FieldEndTime: "13:00"},
		`"all day" isn't a length`:                  {FieldDuration: "all day"},
		"Enter an amount in EUR":                    {FieldPrice: "£300"},
		"The deposit is more than the price":        {FieldPrice: "100", FieldDeposit: "150"},
	} {
		_, err := parseCells(t, cells)

		assert.Contains(t, apperror.Classify(err).Detail, expected)
	}
}

func FuzzParseRow(f *testing.F) {
	f.Add("21st June 2027", "2-5pm", "", "1h30", "0151 12345678")
	f.Add("46559.5", "", "2027-06-21T17:00:00+02:00", "", "4.9E+12")
	f.Fuzz(func(t *testing.T, date, start, end, duration, phone string) {
		entry, err := parseCells(t, cellsByField{FieldDate: date, FieldStartTime: start, FieldEndTime: end, FieldDuration: duration, FieldPhone: phone})
		if err == nil && entry.Booking != nil {
			assert.True(t, entry.Booking.StartAt.After(parserNow))
			assert.WithinRange(t, entry.Booking.EndAt, entry.Booking.StartAt.Add(15*time.Minute), entry.Booking.StartAt.Add(24*time.Hour))
		}
	})
}
