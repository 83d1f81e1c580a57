package importer

import (
	"bytes"
	"errors"
	"fmt"
	"math"
	"regexp"
	"strconv"
	"strings"
	"time"

	"github.com/xuri/excelize/v2"
)

const (
	maxUnzippedBytes = 64 << 20
	// The serial numbers of 1954 and 2119. A number outside them is never read as a date.
	minDateSerial = 20_000
	maxDateSerial = 80_000
)

var (
	errUnreadableWorkbook = newFileError(`We can't open this workbook: it is damaged, too large or not an Excel file. Save it as "CSV UTF-8" and try again.`)

	fiveDigitNumberPattern = regexp.MustCompile(`\b\d{2}\D?\d{3}\b`)
	threeDecimalsPattern   = regexp.MustCompile(`^\d{1,3}\.\d\d[1-9]$`)
	displayedTimePattern   = regexp.MustCompile(`\d:\d|[AP]M`)
)

// readWorkbookRows returns the rows of the visible sheet whose header names the most fields.
func readWorkbookRows(content []byte) (bestRows []row, err error) {
	if err := checkWorkbookSize(content); err != nil {
		return nil, err
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(content),
		excelize.Options{UnzipSizeLimit: maxUnzippedBytes, UnzipXMLSizeLimit: maxUnzippedBytes})
	if err != nil {
		return nil, errUnreadableWorkbook
	}
	defer func() { err = errors.Join(err, workbook.Close()) }()

	var clientSheets []string
	bestFieldCount := -1
	for _, sheet := range workbook.GetSheetList() {
		if isVisible, err := workbook.GetSheetVisible(sheet); err != nil || !isVisible {
			continue
		}
		rows, err := readSheetRows(workbook, sheet)
		if err != nil {
			return nil, err
		}
		data := splitHeader(rows)
		if len(data.rows) == 0 {
			continue
		}
		fieldCount := countNamedFields(data.headers)
		if fieldCount >= minKnownHeaderCount {
			clientSheets = append(clientSheets, sheet)
		}
		if len(clientSheets) > 1 {
			return nil, newFileError(fmt.Sprintf("The sheets %s and %s both have rows to import. Save each as its own file and import them one by one.",
				quoteCell(clientSheets[0]), quoteCell(clientSheets[1])))
		}
		if fieldCount > bestFieldCount {
			bestRows, bestFieldCount = rows, fieldCount
		}
	}
	return bestRows, nil
}

// readSheetRows streams sheet twice in step: a stored number is exact, but only its displayed
// text tells a date or a time from an amount.
func readSheetRows(workbook *excelize.File, sheet string) (rows []row, err error) {
	properties, propertiesErr := workbook.GetWorkbookProps()
	storedRows, storedErr := workbook.Rows(sheet)
	displayedRows, displayedErr := workbook.Rows(sheet)
	if errors.Join(propertiesErr, storedErr, displayedErr) != nil {
		return nil, errUnreadableWorkbook
	}
	defer func() {
		if errors.Join(storedRows.Close(), displayedRows.Close()) != nil {
			err = errUnreadableWorkbook
		}
	}()
	isDate1904 := properties.Date1904 != nil && *properties.Date1904

	// Cells can share one stored string, so their text can exceed the size of the workbook.
	textBytes := 0
	for rowNumber := 1; storedRows.Next() && displayedRows.Next(); rowNumber++ {
		cells, storedErr := storedRows.Columns(excelize.Options{RawCellValue: true})
		displayedCells, displayedErr := displayedRows.Columns()
		if errors.Join(storedErr, displayedErr) != nil {
			return nil, errUnreadableWorkbook
		}
		if len(cells) > maxColumnCount {
			return nil, errTooManyColumns
		}
		for index := range min(len(cells), len(displayedCells)) {
			cells[index] = formatWorkbookCell(cells[index], displayedCells[index], isDate1904)
			if textBytes += len(cells[index]); textBytes > maxUnzippedBytes {
				return nil, errUnreadableWorkbook
			}
		}
		if rows, err = appendRow(rows, rowNumber, cells); err != nil {
			return nil, err
		}
	}

	// A sheet omits trailing empty cells, so a column without a header would look like an overflow.
	columnCount := countColumns(rows)
	for index := range rows {
		rows[index].cells = append(rows[index].cells, make([]string, columnCount-len(rows[index].cells))...)
	}
	return rows, nil
}

// formatWorkbookCell returns a cell as locale-independent text.
func formatWorkbookCell(stored, displayed string, isDate1904 bool) string {
	number, err := strconv.ParseFloat(stored, 64)
	if err != nil || stored == displayed {
		return padThreeDecimals(stored)
	}
	if date, isDate := formatDateSerial(number, isDate1904); isDate && !fiveDigitNumberPattern.MatchString(displayed) {
		return date
	}
	if displayedTimePattern.MatchString(displayed) {
		minutes := int(math.Round(number * minutesPerDay))
		return fmt.Sprintf("%02d:%02d", minutes/60, minutes%60)
	}
	// Rounding removes the binary error of a computed cell, as in 99.900000000000006.
	return padThreeDecimals(strings.TrimSuffix(strings.TrimRight(strconv.FormatFloat(number, 'f', 6, 64), "0"), "."))
}

// padThreeDecimals keeps the point of a stored number such as 112.125 from being read as a thousands separator.
func padThreeDecimals(text string) string {
	return threeDecimalsPattern.ReplaceAllString(text, "${0}0")
}

// formatDateSerial returns a spreadsheet's day number as an ISO date, with its time unless that is midnight.
func formatDateSerial(serial float64, isDate1904 bool) (text string, isDate bool) {
	if isInRange := serial >= minDateSerial && serial <= maxDateSerial; !isInRange {
		return "", false
	}
	instant, err := excelize.ExcelDateToTime(serial, isDate1904)
	if err != nil {
		return "", false
	}
	if serial == math.Trunc(serial) {
		return instant.Format(time.DateOnly), true
	}
	return instant.Round(time.Minute).Format("2006-01-02 15:04"), true
}
