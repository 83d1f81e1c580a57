package importer

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"strings"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

const (
	delimiterSampleRowCount = 50
	// maxLineBytes bounds the cells that csv.Reader allocates before their count can be checked.
	maxLineBytes = 256 << 10
)

var (
	errUndecodable = newFileError(`We can't read the text in this file. Open it in your spreadsheet app, save it as "CSV UTF-8" or as an Excel workbook (.xlsx) without a password, and try again.`)

	lineEndingReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

func readCSVRows(content []byte) ([]row, error) {
	text, _, err := transform.String(unicode.BOMOverride(encoding.UTF8Validator), string(content))
	// After a byte-order mark, the decoder replaces invalid bytes with U+FFFD instead of failing.
	if err != nil || strings.ContainsAny(text, "\x00\uFFFD") {
		return nil, errUndecodable
	}
	text = lineEndingReplacer.Replace(text)
	for line := range strings.Lines(text) {
		if len(line) > maxLineBytes {
			return nil, newFileError("This file has a line of more than 256 kB. Check that it is a spreadsheet.")
		}
	}
	delimiter := detectDelimiter(text)
	if err := checkQuotes(text, delimiter); err != nil {
		return nil, err
	}

	reader := newCSVReader(text, delimiter)
	var rows []row
	embeddedLineCount := 0
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return rows, nil
		}
		if err != nil {
			return nil, fmt.Errorf("read CSV record: %w", err)
		}
		lineNumber, _ := reader.FieldPos(0)
		rowNumber := lineNumber - embeddedLineCount
		for _, cell := range cells {
			embeddedLineCount += strings.Count(cell, "\n")
		}
		if rows, err = appendRow(rows, rowNumber, cells); err != nil {
			return nil, err
		}
	}
}

func newCSVReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.LazyQuotes = true
	reader.ReuseRecord = true
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}

// detectDelimiter returns the delimiter that splits the most leading records into the same
// number of cells. On a tie, the one that gives more cells wins.
func detectDelimiter(text string) rune {
	bestDelimiter, bestScore := ',', 0
	for _, delimiter := range "\t;,|" {
		reader := newCSVReader(text, delimiter)
		recordCountByWidth := map[int]int{}
		for range delimiterSampleRowCount {
			cells, err := reader.Read()
			if err != nil {
				break
			}
			width := min(len(cells), maxColumnCount)
			recordCountByWidth[width]++
			if score := recordCountByWidth[width]*maxColumnCount + width; width > 1 && score > bestScore {
				bestDelimiter, bestScore = delimiter, score
			}
		}
	}
	return bestDelimiter
}

// checkQuotes refuses a quoted cell that is never closed. LazyQuotes, which lets 5" be a size,
// would read the following rows into that cell.
func checkQuotes(text string, delimiter rune) error {
	reader := newCSVReader(text, delimiter)
	reader.LazyQuotes = false
	for {
		_, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if parseErr, ok := errors.AsType[*csv.ParseError](err); ok && errors.Is(err, csv.ErrQuote) {
			return newFileError(fmt.Sprintf(
				"A cell on line %d starts with a quotation mark but doesn't end with one. Correct it and try again.", parseErr.StartLine))
		}
	}
}
