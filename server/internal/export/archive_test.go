package export_test

import (
	"fmt"
	"image/jpeg"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

func TestExport_HasRowsInEveryCSVFile(t *testing.T) {
	t.Parallel()

	files := downloadArchive(t, startPopulatedArtist(t))

	for name := range files {
		if strings.HasSuffix(name, ".csv") {
			assert.NotEmpty(t, files.readRows(t, name), name)
		}
	}
}

func TestExport_HasNothingOfAnotherArtist(t *testing.T) {
	t.Parallel()
	options := testserver.ArtistOptions{Handle: "other-studio"}
	sharedServer := startPopulatedArtist(t).Server
	sharedServer.Clock.Set(testserver.StartTime)
	expected := downloadArchive(t, testserver.Start(t).CreateArtistWith(options))

	actual := downloadArchive(t, sharedServer.CreateArtistWith(options))

	assert.Equal(t, expected, actual)
}

func TestExport_WritesLocalTimesAndMajorUnits(t *testing.T) {
	t.Parallel()

	appointment := downloadArchive(t, startPopulatedArtist(t)).readRows(t, "appointments.csv")[1]

	assert.Equal(t, "2027-07-26 14:00:00+02:00", appointment["start_at"])
	assert.Equal(t, "420.5", appointment["price"])
}

func TestExport_HasEveryPhotoThatItLists(t *testing.T) {
	t.Parallel()

	files := downloadArchive(t, startPopulatedArtist(t))

	rows := files.readRows(t, "photos.csv")
	require.Len(t, rows, 4)
	for _, row := range rows {
		_, err := jpeg.Decode(strings.NewReader(files[row["photo"]]))
		assert.NoError(t, err)
	}
}

func TestExport_HasWholeConsentRecord(t *testing.T) {
	t.Parallel()

	files := downloadArchive(t, startPopulatedArtist(t))

	record := files.readRows(t, "consent_records.csv")[0]
	assert.Equal(t, "I agree to be tattooed.", record["text"])
	assert.Equal(t, "1995-03-04", record["date_of_birth"])
	assert.Contains(t, files[record["signature"]], `d="M10 20L30 40"`)
	assert.Equal(t, testserver.ConsentAnswer, files.readRows(t, "consent_answers.csv")[0]["answer"])
}

func TestExport_EscapesFormulas(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	artist.Post("/clients", testserver.JSON{"name": "=1+1"}).RequireStatus(http.StatusCreated)

	client := downloadArchive(t, artist).readRows(t, "clients.csv")[0]

	assert.Equal(t, "'=1+1", client["name"])
}

func TestExport_ImportsIntoNewAccount(t *testing.T) {
	t.Parallel()
	source := startPopulatedArtist(t)
	exported := downloadArchive(t, source)
	target := source.Server.CreateArtistWith(testserver.ArtistOptions{Handle: "other-studio"})

	for _, name := range []string{"appointments.csv", "clients.csv"} {
		report := testserver.Decode[contract.ImportReport](target.UploadImport(exported[name]).PostOptions("commit", nil))
		require.Empty(t, report.Errors)
	}

	imported := downloadArchive(t, target)
	for index, expected := range exported.readRows(t, "clients.csv") {
		for _, column := range []string{"name", "email", "phone", "notes", "allergies"} {
			assert.Equal(t, expected[column], imported.readRows(t, "clients.csv")[index][column])
		}
	}
	for _, column := range []string{"client_name", "start_at", "end_at", "kind", "idea", "placement", "price", "deposit_paid"} {
		assert.Equal(t, exported.readRows(t, "appointments.csv")[1][column], imported.readRows(t, "appointments.csv")[0][column])
	}
}

func TestExportLink_NamesDownload(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()

	header := artist.Server.GetPage(createExportURL(artist)).Header

	assert.Equal(t, `attachment; filename="needlebook-ink-lab-2027-06-01.zip"`, header.Get("Content-Disposition"))
}

func TestExportLink_ExpiresAfter15Minutes(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	exportURL := createExportURL(artist)

	artist.Server.AdvanceClock(15 * time.Minute)

	assert.Equal(t, http.StatusForbidden, artist.Server.GetPage(exportURL).Status)
}

func TestExportLink_IsValidForOneArtist(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist, other := server.CreateArtist(), server.CreateArtistWith(testserver.ArtistOptions{Handle: "other-studio"})

	response := server.GetPage(strings.Replace(createExportURL(artist), artist.ID.String(), other.ID.String(), 1))

	assert.Equal(t, http.StatusForbidden, response.Status)
}

func TestExportLink_EndsWithAccountDeletion(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	exportURL := createExportURL(artist)

	artist.Post("/account/deletion", nil).RequireStatus(http.StatusAccepted)

	assert.Equal(t, http.StatusNotFound, artist.Server.GetPage(exportURL).Status)
}

func TestExport_HasNoTokenOrHash(t *testing.T) {
	t.Parallel()
	artist := startPopulatedArtist(t)
	var columns []struct{ TableName, ColumnName string }
	require.NoError(t, artist.Server.DB.Raw(`SELECT table_name, column_name FROM information_schema.columns
		WHERE table_schema = 'public' AND column_name ~ '(token|hash|secret)$'`).Scan(&columns).Error)
	var secrets []string
	for _, column := range columns {
		var values []string
		require.NoError(t, artist.Server.DB.Raw(fmt.Sprintf("SELECT %s::text FROM %s", column.ColumnName, column.TableName)).Scan(&values).Error)
		secrets = append(secrets, values...)
	}
	require.Contains(t, secrets, "waitlist-token")

	for name, content := range downloadArchive(t, artist) {
		for _, secret := range secrets {
			assert.NotContains(t, content, secret, name)
		}
	}
}
