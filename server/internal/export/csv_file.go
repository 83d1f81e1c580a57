package export

import (
	"archive/zip"
	"database/sql"
	"embed"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strconv"
	"strings"
	"time"

	"gorm.io/gorm"

	"needlebook/server/internal/amount"
	"needlebook/server/internal/formula"
)

const (
	// byteOrderMark makes Excel read a CSV file as UTF-8.
	byteOrderMark = "\uFEFF"
	instantLayout = "2006-01-02 15:04:05-07:00"
	// A column whose name ends in minorUnitSuffix is written in major units of its row's currency column.
	minorUnitSuffix = "_minor"
)

// queryFiles holds one query per CSV file, under the name of that file. Each takes @artist_id.
//
//go:embed queries/*.sql
var queryFiles embed.FS

func (a archive) addCSVFiles(tx *gorm.DB) error {
	files, err := queryFiles.ReadDir("queries")
	if err != nil {
		return fmt.Errorf("list embedded queries: %w", err)
	}
	for _, file := range files {
		if err := a.addCSVFile(tx, file.Name()); err != nil {
			return fmt.Errorf("export %s: %w", file.Name(), err)
		}
	}
	return nil
}

func (a archive) addCSVFile(tx *gorm.DB, queryFileName string) error {
	query, err := queryFiles.ReadFile("queries/" + queryFileName)
	if err != nil {
		return err
	}
	entry, err := a.createEntry(strings.TrimSuffix(queryFileName, ".sql")+".csv", zip.Deflate)
	if err != nil {
		return err
	}
	if _, err := io.WriteString(entry, byteOrderMark); err != nil {
		return err
	}
	rows, err := tx.Raw(string(query), sql.Named("artist_id", a.artist.ID)).Rows()
	if err != nil {
		return err
	}
	return errors.Join(a.writeRows(entry, rows), rows.Err(), rows.Close())
}

func (a archive) writeRows(output io.Writer, rows *sql.Rows) error {
	columns, err := rows.Columns()
	if err != nil {
		return err
	}
	record := make([]string, len(columns))
	values, destinations := make([]any, len(columns)), make([]any, len(columns))
	for index, column := range columns {
		record[index] = strings.TrimSuffix(column, minorUnitSuffix)
		destinations[index] = &values[index]
	}
	writer := csv.NewWriter(output)
	if err := writer.Write(record); err != nil {
		return err
	}
	for rows.Next() {
		if err := rows.Scan(destinations...); err != nil {
			return err
		}
		for index, value := range values {
			if amountMinor, ok := value.(int64); ok && strings.HasSuffix(columns[index], minorUnitSuffix) {
				value = amount.ConvertToMajor(amountMinor, fmt.Sprint(values[slices.Index(columns, "currency")]))
			}
			record[index] = formula.Escape(a.formatValue(value))
		}
		if err := writer.Write(record); err != nil {
			return err
		}
	}
	writer.Flush()
	return writer.Error()
}

func (a archive) formatValue(value any) string {
	switch typed := value.(type) {
	case nil:
		return ""
	case time.Time:
		return typed.In(a.artist.Timezone.Location).Format(instantLayout)
	case float64:
		return strconv.FormatFloat(typed, 'f', -1, 64)
	case []byte:
		return string(typed)
	default:
		return fmt.Sprint(typed)
	}
}
