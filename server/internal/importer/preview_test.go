package importer_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

const (
	ambiguousDateCSV = "Name,Date\nMaya Okafor,07/08/2027 14:00\n"
	nationalPhoneCSV = "Name,Phone\nMaya Okafor,0151 12345678\n"
)

func TestPreview_ReportsRowsAsTheyWereRead(t *testing.T) {
	t.Parallel()

	report := previewFile(startArtist(t), bookingsCSV, nil)

	assert.Equal(t, 2, report.NewClientCount)
	assert.Equal(t, 2, report.NewBookingCount)
	assert.Equal(t, contract.ImportRow{
		RowNumber:    2,
		Name:         "Maya Okafor",
		Email:        new("maya@example.com"),
		Phone:        new("+4915112345678"),
		StartAt:      new(testserver.ParseTime("2027-06-21T12:00:00Z")),
		EndAt:        new(testserver.ParseTime("2027-06-21T15:00:00Z")),
		PriceMinor:   new(int64(42000)),
		DepositMinor: new(int64(10000)),
	}, report.SampleRows[0])
}

func TestPreview_StoresNothing(t *testing.T) {
	t.Parallel()
	artist := startArtist(t)

	previewFile(artist, bookingsCSV, nil)

	assert.Empty(t, listClients(artist))
}

func TestPreview_AsksAboutAmbiguousDate(t *testing.T) {
	t.Parallel()

	report := previewFile(startArtist(t), ambiguousDateCSV, nil)

	assert.Equal(t, new("07/08/2027 14:00"), report.AmbiguousDate)
	assert.Zero(t, report.ErrorCount)
}

func TestPreview_AppliesDateOrder(t *testing.T) {
	t.Parallel()
	artist := startArtist(t)
	for order, expected := range map[string]string{"dayFirst": "2027-08-07T12:00:00Z", "monthFirst": "2027-07-08T12:00:00Z"} {
		report := previewFile(artist, ambiguousDateCSV, testserver.JSON{"dateOrder": order})

		assert.Equal(t, new(testserver.ParseTime(expected)), report.SampleRows[0].StartAt)
	}
}

func TestPreview_InfersDateOrderFromAnotherRow(t *testing.T) {
	t.Parallel()

	report := previewFile(startArtist(t), ambiguousDateCSV+"Jonas Weber,07/25/2027 14:00\n", nil)

	assert.Equal(t, new(testserver.ParseTime("2027-07-08T12:00:00Z")), report.SampleRows[0].StartAt)
}

func TestPreview_AsksWhenRowsProveBothDateOrders(t *testing.T) {
	t.Parallel()

	report := previewFile(startArtist(t), ambiguousDateCSV+"Jonas Weber,07/25/2027 14:00\nIda Berg,26/07/2027 14:00\n", nil)

	assert.Equal(t, new("07/08/2027 14:00"), report.AmbiguousDate)
}

func TestPreview_AsksAboutNationalPhoneNumber(t *testing.T) {
	t.Parallel()

	report := previewFile(startArtist(t), nationalPhoneCSV, nil)

	assert.Equal(t, new("0151 12345678"), report.NationalPhoneNumber)
}

func TestPreview_ReportsOverlaps(t *testing.T) {
	t.Parallel()
	artist := startArtist(t)
	artist.ConfirmRequest(artist.CreateRequest(testserver.RequestOptions{}).ID, testserver.ParseTime("2027-06-21T08:00:00Z"), 120)

	report := previewFile(artist, "Name,Start\nIda Berg,2027-06-21 11:00\nJonas Weber,2027-06-21 12:00\nLi Na,2027-06-21 13:00\n", nil)

	assert.Equal(t, []contract.ImportRowError{
		{RowNumber: 2, Message: "This booking overlaps your appointment with Maya Okafor."},
		{RowNumber: 4, Message: "This booking overlaps the one for Jonas Weber in row 3."},
	}, report.Errors)
}

func TestPreview_NumbersRowsAsSpreadsheetDoes(t *testing.T) {
	t.Parallel()

	report := previewFile(startArtist(t), "My clients\n\nName,Email,Notes\nMaya,maya@example.com,\"two\nlines\"\n\nJonas,jonas@,\n", nil)

	assert.Equal(t, []contract.ImportRowError{{RowNumber: 6, Message: `"jonas@" isn't an email address.`}}, report.Errors)
}

func TestPreview_ListsFirst200Errors(t *testing.T) {
	t.Parallel()

	report := previewFile(startArtist(t), "Name,Email\n"+strings.Repeat("Maya,maya@\n", 250), nil)

	assert.Equal(t, 250, report.ErrorCount)
	assert.Len(t, report.Errors, 200)
}

func TestPreview_RefusesInvalidOptions(t *testing.T) {
	t.Parallel()
	file := startArtist(t).UploadImport(nationalPhoneCSV)
	for expected, options := range map[string]testserver.JSON{
		"Say what each of the 2 columns holds.":                             {"fields": []string{"name"}},
		"Choose the column that holds your clients' names.":                 {"fields": []string{"ignore", "phone"}},
		`"Name" and "Phone" are set to the same thing. Choose one of them.`: {"fields": []string{"name", "name"}},
		"+999 isn't a country's calling code.":                              {"callingCode": 999},
	} {
		assert.Equal(t, expected, file.PostOptions("preview", options).DecodeProblem().Detail)
	}
}
