package consent_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

func TestSetIDChecked_RecordsAndWithdrawsCheck(t *testing.T) {
	t.Parallel()
	f := startSignedFixture(t)
	for _, expected := range []bool{true, false} {
		f.artist.Patch(f.getRecordPath(), testserver.JSON{"isIdChecked": expected})

		assert.Equal(t, expected, f.getRecord().IsIDChecked)
	}
}

func TestListRecords_PagesNewestFirst(t *testing.T) {
	t.Parallel()
	f := startSignedFixture(t)
	f.addAppointment("tattoo", "2027-06-02T12:00:00Z")
	f.AdvanceClock(time.Hour)
	f.SignConsentForm(f.requestID)

	first := testserver.Decode[contract.ConsentRecordPage](f.artist.Get("/consent-records?limit=1"))
	second := testserver.Decode[contract.ConsentRecordPage](f.artist.Get("/consent-records?limit=1&cursor=" + first.NextCursor.MustGet()))

	assert.Equal(t, testserver.StartTime.Add(time.Hour), first.Items[0].SignedAt)
	assert.Equal(t, testserver.StartTime, second.Items[0].SignedAt)
	assert.True(t, second.NextCursor.IsNull())
}

func TestRecord_IsHiddenFromAnotherArtist(t *testing.T) {
	t.Parallel()
	f := startSignedFixture(t)
	other, path := f.CreateArtistWith(testserver.ArtistOptions{Handle: "other-studio"}), f.getRecordPath()

	assert.Empty(t, testserver.Decode[contract.ConsentRecordPage](other.Get("/consent-records")).Items)
	assert.Equal(t, http.StatusNotFound, other.Get(path).Status)
	assert.Equal(t, http.StatusNotFound, other.Patch(path, testserver.JSON{"isIdChecked": true}).Status)
	assert.Equal(t, http.StatusNotFound, other.Post(path+"/print-links", nil).Status)
}

func TestPrintPage_ShowsWholeRecord(t *testing.T) {
	t.Parallel()
	f := startSignedFixture(t)

	body := f.GetPage(f.createPrintURL()).Body

	for _, expected := range []string{consentText, testserver.ConsentAnswer, "4 March 1995", "1 June 2027, 09:00 (Berlin time)", `d="M10 20L30 40"`} {
		assert.Contains(t, body, expected)
	}
}

func TestPrintPage_RequiresSignature(t *testing.T) {
	t.Parallel()
	f := startSignedFixture(t)

	assert.Equal(t, http.StatusForbidden, f.GetPage(f.getRecordPath()).Status)
}

func TestPrintPage_ExpiresAfter15Minutes(t *testing.T) {
	t.Parallel()
	f := startSignedFixture(t)
	printURL := f.createPrintURL()

	f.AdvanceClock(15 * time.Minute)

	assert.Contains(t, f.GetPage(printURL).RequireStatus(http.StatusForbidden).Body, "This link has expired")
}

func TestScheduleErasure_KeepsRecordFor30DaysAfterRequestIsDeleted(t *testing.T) {
	t.Parallel()
	f := startSignedFixture(t)
	eraseAt := testserver.ParseTime("2027-07-01T07:00:00Z")

	recordCount, err := f.Services.Consents.ScheduleErasure(f.DB, f.requestID)
	require.NoError(t, err)
	require.NoError(t, f.DB.Exec("DELETE FROM booking_requests").Error)

	assert.Equal(t, 1, recordCount)
	f.SetClock(eraseAt.Add(-time.Second))
	assert.Equal(t, &eraseAt, f.getRecord().EraseAt)
	f.SetClock(eraseAt)
	assert.Empty(t, f.listRecords())
}
