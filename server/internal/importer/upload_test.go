package importer_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

func TestUpload_DescribesColumns(t *testing.T) {
	t.Parallel()

	file := startArtist(t).UploadImport("Client,Shoe size\nMaya Okafor,39\nJonas Weber,\n")

	assert.Equal(t, 2, file.RowCount)
	assert.Equal(t, []contract.ImportColumn{
		{Header: "Client", Samples: []string{"Maya Okafor", "Jonas Weber"}, SuggestedField: "name"},
		{Header: "Shoe size", Samples: []string{"39"}, SuggestedField: "ignore"},
	}, file.Columns)
}

func TestUpload_RefusesFileWithItsCause(t *testing.T) {
	t.Parallel()
	artist := startArtist(t)
	for name, testCase := range map[string]struct{ content, expected string }{
		"Windows-1252":            {"Name\n\xc1lvaro\n", `save it as "CSV UTF-8"`},
		"Windows-1252 after BOM":  {"\uFEFFName\n\xc1lvaro\n", `save it as "CSV UTF-8"`},
		"UTF-16 without BOM":      {"N\x00a\x00m\x00e\x00", `save it as "CSV UTF-8"`},
		"damaged workbook":        {"PK\x03\x04damaged", "can't open this workbook"},
		"empty":                   {"", "no rows"},
		"header only":             {"Name,Email\n", "no rows"},
		"unclosed quotation mark": {"Name,Notes\nMaya,\"open\nJonas,next\n", "line 2"},
		"20,001 rows":             {"Name\n" + strings.Repeat("Maya\n", 20_001), "more than 20,000 rows"},
		"201 columns":             {strings.Repeat("a,", 200) + "a\n", "more than 200 columns"},
		"oversized line":          {strings.Repeat(",", 1<<20), "256 kB"},
		"over 10 MB":              {strings.Repeat("a", 10<<20+1), "10 MB"},
	} {
		problem := artist.UploadFile("/imports", []byte(testCase.content)).DecodeProblem()

		assert.Contains(t, problem.Detail, testCase.expected, name)
	}
}

func TestUpload_IsErasedAfter24Hours(t *testing.T) {
	t.Parallel()
	file := startArtist(t).UploadImport(bookingsCSV)

	file.Artist.Server.AdvanceClock(24 * time.Hour)

	assert.Equal(t, http.StatusNotFound, file.PostOptions("preview", nil).Status)
}

func TestUpload_IsHiddenFromAnotherArtist(t *testing.T) {
	t.Parallel()
	file := startArtist(t).UploadImport(bookingsCSV)

	file.Artist = file.Artist.Server.CreateArtistWith(testserver.ArtistOptions{Handle: "other-studio"})

	assert.Equal(t, http.StatusNotFound, file.PostOptions("preview", nil).Status)
	assert.Equal(t, http.StatusNotFound, file.PostOptions("commit", nil).Status)
}
