package importer

import (
	"bytes"
	"encoding/gob"
	"fmt"
)

// encodedTable is a table as it is stored, so that a file is parsed once however often it is previewed.
type encodedTable struct {
	Headers    []string
	RowNumbers []int
	Cells      [][]string
}

func encodeTable(data table) ([]byte, error) {
	encoded := encodedTable{Headers: data.headers}
	for _, source := range data.rows {
		encoded.RowNumbers = append(encoded.RowNumbers, source.number)
		encoded.Cells = append(encoded.Cells, source.cells)
	}
	var content bytes.Buffer
	if err := gob.NewEncoder(&content).Encode(encoded); err != nil {
		return nil, fmt.Errorf("encode import table: %w", err)
	}
	return content.Bytes(), nil
}

func decodeTable(content []byte) (table, error) {
	var encoded encodedTable
	if err := gob.NewDecoder(bytes.NewReader(content)).Decode(&encoded); err != nil {
		return table{}, fmt.Errorf("decode import table: %w", err)
	}
	data := table{headers: encoded.Headers}
	for index, cells := range encoded.Cells {
		data.rows = append(data.rows, row{number: encoded.RowNumbers[index], cells: cells})
	}
	return data, nil
}
