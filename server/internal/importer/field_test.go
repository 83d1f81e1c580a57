package importer

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestMatchHeader(t *testing.T) {
	t.Parallel()
	for expected, headers := range map[Field][]string{
		FieldName:      {"NAME", "Client", "customer_name", "What's your name?", "First and last name", "Kunde"},
		FieldFirstName: {"firstName", "Client first name", "Prénom"},
		FieldLastName:  {"Last Name", "Surname", "Nachname"},
		FieldEmail:     {"Email Address", "E-Mail", "Client email"},
		FieldPhone:     {"Mobile number", "WhatsApp", "Téléphone", "Telefonnummer"},
		FieldDate:      {"Appointment date", "Start Date", "Datum"},
		FieldStartTime: {"Start Time", "start_at", "Uhrzeit"},
		FieldEndTime:   {"End Time", "To"},
		FieldDuration:  {"Duration (mins)", "Hours"},
		FieldIdea:      {"Describe your tattoo idea", "Service name"},
		FieldPlacement: {"Where on your body?", "Tattoo placement"},
		FieldPrice:     {"Price (€)", "Appointment Price"},
		FieldDeposit:   {"Deposit paid", "Anzahlung"},
		FieldStatus:    {"Status", "Canceled"},
		FieldIgnore:    {"Timestamp", "Date of birth", "Date Scheduled", "Client ID", "Staff name", "Emergency phone", "Deposit due"},
	} {
		for _, header := range headers {
			assert.Equal(t, expected, matchHeader(header), header)
		}
	}
}

func TestDescribeColumns_SuggestsFirstColumnWhoseCellsFit(t *testing.T) {
	t.Parallel()
	data, err := readTable([]byte("Name,Email opt-in,Email,Second email\nMaya,Yes,maya@example.com,okafor@example.com\n"))
	require.NoError(t, err)

	var actual []Field
	for _, column := range describeColumns(data) {
		actual = append(actual, column.SuggestedField)
	}

	assert.Equal(t, []Field{FieldName, FieldIgnore, FieldEmail, FieldIgnore}, actual)
}
