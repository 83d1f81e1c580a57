package importer

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/unicode/norm"
)

const cleanCSV = "Name,Email,Price\nÁlvaro Novák,alvaro@example.com,420\nMaya Okafor,maya@example.com,300\n"

func listCells(data table) [][]string {
	cells := [][]string{data.headers}
	for _, source := range data.rows {
		cells = append(cells, source.cells)
	}
	return cells
}

func TestReadTable_ReadsVariantsLikeCleanFile(t *testing.T) {
	t.Parallel()
	utf16, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(cleanCSV)
	require.NoError(t, err)
	expected := [][]string{
		{"Name", "Email", "Price"},
		{"Álvaro Novák", "alvaro@example.com", "420"},
		{"Maya Okafor", "maya@example.com", "300"},
	}
	for name, content := range map[string]string{
		"semicolons":         strings.ReplaceAll(cleanCSV, ",", ";"),
		"tabs":               strings.ReplaceAll(cleanCSV, ",", "\t"),
		"padded cells":       strings.ReplaceAll(cleanCSV, ",", " , "),
		"delimiter hint":     "sep=;\n" + strings.ReplaceAll(cleanCSV, ",", ";"),
		"byte-order mark":    "\uFEFF" + cleanCSV,
		"UTF-16":             utf16,
		"decomposed accents": norm.NFD.String(cleanCSV),
		"CRLF":               strings.ReplaceAll(cleanCSV, "\n", "\r\n"),
		"CR":                 strings.ReplaceAll(cleanCSV, "\n", "\r"),
		"title rows":         "Client list,,\nExported,2027-06-01,\n\n" + cleanCSV,
		"empty rows":         strings.ReplaceAll(cleanCSV, "\n", "\n\n,,\n"),
		"repeated header":    cleanCSV + "Name,Email,Price\n",
		"separator row":      cleanCSV + "---,---,---\n",
		"total row":          cleanCSV + "Total,,720\n",
	} {
		data, err := readTable([]byte(content))

		require.NoError(t, err, name)
		assert.Equal(t, expected, listCells(data), name)
	}
}

func TestReadTable_KeepsFirstRowOfFileWithoutHeader(t *testing.T) {
	t.Parallel()

	data, err := readTable([]byte("Maya Okafor,maya@example.com\nJonas Weber,\n"))

	require.NoError(t, err)
	assert.Equal(t, [][]string{{"Column 1", "Column 2"}, {"Maya Okafor", "maya@example.com"}, {"Jonas Weber", ""}}, listCells(data))
}

func TestReadTable_FindsUnknownHeaderBelowTitle(t *testing.T) {
	t.Parallel()

	data, err := readTable([]byte("Client list\nImię,Adres\nMaya,maya@example.com\n"))

	require.NoError(t, err)
	assert.Equal(t, []string{"Imię", "Adres"}, data.headers)
}

func TestReadTable_KeepsPunctuationInsideCells(t *testing.T) {
	t.Parallel()

	data, err := readTable([]byte("Name;Idea\nOkafor, Maya;5\" rose, red, fine line\n"))

	require.NoError(t, err)
	assert.Equal(t, []string{"Okafor, Maya", `5" rose, red, fine line`}, data.rows[0].cells)
}

func FuzzReadTable(f *testing.F) {
	f.Add([]byte(cleanCSV))
	f.Add([]byte("sep=;\n\"a\nb\";c\n;\n1;2;3"))
	f.Fuzz(func(t *testing.T, content []byte) {
		if data, err := readTable(content); err == nil {
			assert.NotEmpty(t, data.rows)
			assert.Len(t, describeColumns(data), len(data.headers))
		}
	})
}
