package importer

import (
	"bytes"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/formula"
)

const (
	maxRowCount    = 20_000
	maxColumnCount = 200
	// maxPreambleRowCount is how many non-empty rows are searched for the header.
	maxPreambleRowCount = 20
	// minKnownHeaderCount is how many named fields make a row the header beyond doubt.
	minKnownHeaderCount = 2
)

var (
	errNoRows         = newFileError("This file has no rows to import.")
	errTooManyRows    = newFileError("This file has more than 20,000 rows. Split it and import the parts one by one.")
	errTooManyColumns = newFileError("This file has more than 200 columns. Remove the ones you don't need.")

	zipSignature        = []byte("PK\x03\x04")
	alphanumericPattern = regexp.MustCompile(`[\pL\pN]`)
	totalLabelPattern   = regexp.MustCompile(`(?i)^((grand |sub-?)?totals?|sum|summe|gesamt|totale|totaal):?$`)
)

// row is one non-empty row of a file. number is its 1-based row number in a spreadsheet program.
type row struct {
	number int
	cells  []string
}

// table is the data of a file, without title rows, separators, repeated headers and totals.
type table struct {
	headers []string
	rows    []row
}

func newFileError(message string) *apperror.Error { return apperror.NewFieldError("file", message) }

// readTable parses the content of a CSV or XLSX file.
func readTable(content []byte) (table, error) {
	readRows := readCSVRows
	if bytes.HasPrefix(content, zipSignature) {
		readRows = readWorkbookRows
	}
	rows, err := readRows(content)
	if err != nil {
		return table{}, err
	}
	data := splitHeader(rows)
	switch {
	case len(data.rows) == 0:
		return table{}, errNoRows
	case len(data.rows) > maxRowCount:
		return table{}, errTooManyRows
	}
	return data, nil
}

// appendRow cleans cells and appends them to rows, unless all of them are empty. It refuses an
// oversized file while it is being read.
func appendRow(rows []row, number int, cells []string) ([]row, error) {
	isEmpty := true
	for index, cell := range cells {
		cells[index] = cleanCell(cell)
		if cells[index] == "" {
			continue
		}
		if index >= maxColumnCount {
			return nil, errTooManyColumns
		}
		isEmpty = false
	}
	if isEmpty {
		return rows, nil
	}
	if len(rows) > maxRowCount+maxPreambleRowCount {
		return nil, errTooManyRows
	}
	return append(rows, row{number: number, cells: slices.Clone(cells[:min(len(cells), maxColumnCount)])}), nil
}

func cleanCell(cell string) string {
	cell = strings.TrimFunc(norm.NFC.String(cell), func(character rune) bool {
		return unicode.IsSpace(character) || unicode.In(character, unicode.Cc, unicode.Cf)
	})
	return formula.Unescape(cell)
}

func splitHeader(rows []row) table {
	headerIndex := findHeaderIndex(rows)
	var data table
	if headerIndex >= 0 {
		data.headers = slices.Clone(rows[headerIndex].cells)
	} else {
		data.headers = make([]string, countColumns(rows))
	}
	for _, candidate := range rows[headerIndex+1:] {
		values := candidate.listValues()
		isTotal := totalLabelPattern.MatchString(values[0])
		isSeparator := !slices.ContainsFunc(values, alphanumericPattern.MatchString)
		if !isTotal && !isSeparator && !slices.Equal(candidate.cells, data.headers) {
			data.rows = append(data.rows, candidate)
		}
	}
	for index, header := range data.headers {
		if header == "" {
			data.headers[index] = fmt.Sprintf("Column %d", index+1)
		}
	}
	return data
}

// findHeaderIndex returns the index of the header, or -1 when rows begin with data. Of the rows
// above the data, the header names the most fields, or else has the most cells.
func findHeaderIndex(rows []row) int {
	headerIndex, bestScore, hasSeenData := -1, 0, false
	for index, candidate := range rows[:min(len(rows), maxPreambleRowCount)] {
		values := candidate.listValues()
		if slices.ContainsFunc(values, isContactOrDate) {
			hasSeenData = true
			continue
		}
		// Known headers outweigh a date or contact above them, which a title can hold too.
		fieldCount := countNamedFields(values)
		if fieldCount >= minKnownHeaderCount {
			return index
		}
		if len(values) == 1 {
			// A title such as "Client list" names a field too.
			fieldCount = 0
		}
		if score := fieldCount*maxColumnCount + len(values); score > bestScore && !hasSeenData {
			headerIndex, bestScore = index, score
		}
	}
	return headerIndex
}

func isContactOrDate(cell string) bool {
	_, _, isDate := cutDate(normalizeCell(cell))
	return isDate || emailPattern.MatchString(cell) || phonePattern.MatchString(cell)
}

func countColumns(rows []row) int {
	columnCount := 0
	for _, candidate := range rows {
		columnCount = max(columnCount, len(candidate.cells))
	}
	return columnCount
}

// getCell returns the cell at columnIndex, which a short row lacks.
func (r row) getCell(columnIndex int) string {
	if columnIndex >= len(r.cells) {
		return ""
	}
	return r.cells[columnIndex]
}

// listValues returns the cells that are not empty.
func (r row) listValues() []string {
	return slices.DeleteFunc(slices.Clone(r.cells), func(cell string) bool { return cell == "" })
}
