package importer

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"needlebook/server/internal/apperror"
)

func addClientSheet(t *testing.T, workbook *excelize.File, sheet string, value any) {
	t.Helper()
	_, err := workbook.NewSheet(sheet)
	require.NoError(t, err)
	require.NoError(t, workbook.SetSheetRow(sheet, "A1", &[]any{"Name", "Notes"}))
	require.NoError(t, workbook.SetSheetRow(sheet, "A2", &[]any{"Maya Okafor", value}))
}

func readWorkbook(t *testing.T, workbook *excelize.File) (table, error) {
	t.Helper()
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return readTable(content.Bytes())
}

func TestReadTable_ReadsWorkbookCellWhateverItsFormat(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		value            any
		format, expected string
	}{
		{46450, "mm-dd-yy", "2027-03-04"},
		{46450, "dd.mm.yyyy", "2027-03-04"},
		{46450.583333333, "d mmm yyyy h:mm AM/PM", "2027-03-04 14:00"},
		{0.604166666666667, "h:mm AM/PM", "14:30"},
		{0.125, "[h]:mm", "03:00"},
		{46450, `#,##0.00 "€"`, "46450"},
		{99.90000000000002, "0", "99.9"},
		{112.125, "General", "112.1250"},
		{4915112345678, "0.00E+00", "4915112345678"},
		{"015112345678", "@", "015112345678"},
	} {
		workbook := excelize.NewFile()
		addClientSheet(t, workbook, "Sheet1", testCase.value)
		style, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: &testCase.format})
		require.NoError(t, err)
		require.NoError(t, workbook.SetCellStyle("Sheet1", "B2", "B2", style))

		data, err := readWorkbook(t, workbook)

		require.NoError(t, err)
		assert.Equal(t, testCase.expected, data.rows[0].cells[1], testCase.format)
	}
}

func TestFormatWorkbookCell_Applies1904DateSystem(t *testing.T) {
	t.Parallel()

	assert.Equal(t, "2027-03-04", formatWorkbookCell("44988", "03-04-27", true))
}

func TestReadTable_SkipsCoverSheet(t *testing.T) {
	t.Parallel()
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetSheetCol("Sheet1", "A1", &[]any{"Studio book", "Keep private"}))
	addClientSheet(t, workbook, "Clients", "Likes tea")

	data, err := readWorkbook(t, workbook)

	require.NoError(t, err)
	assert.Equal(t, [][]string{{"Name", "Notes"}, {"Maya Okafor", "Likes tea"}}, listCells(data))
}

func TestReadTable_RefusesWorkbookWithTwoClientSheets(t *testing.T) {
	t.Parallel()
	workbook := excelize.NewFile()
	addClientSheet(t, workbook, "June", "")
	addClientSheet(t, workbook, "July", "")

	_, err := readWorkbook(t, workbook)

	assert.Contains(t, apperror.Classify(err).Detail, `The sheets "June" and "July" both have rows`)
}

func TestReadTable_RefusesWorkbookThatWouldFillMemory(t *testing.T) {
	t.Parallel()
	for partName, content := range map[string][]byte{
		"xl/media/image1.png":      make([]byte, maxUnzippedBytes),
		"xl/drawings/drawing1.xml": bytes.Repeat([]byte("<a/>"), maxOtherTagCount+1),
		"xl/worksheets/sheet2.xml": bytes.Repeat([]byte("<"), maxDataTagCount+1),
	} {
		workbook := excelize.NewFile()
		addClientSheet(t, workbook, "Sheet1", "")
		workbook.Pkg.Store(partName, content)

		_, err := readWorkbook(t, workbook)

		assert.ErrorIs(t, err, errUnreadableWorkbook, partName)
	}
}
