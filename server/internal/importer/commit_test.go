package importer_test

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

func TestCommit_CreatesConfirmedBooking(t *testing.T) {
	t.Parallel()
	artist := startArtist(t)

	commitFile(artist, bookingsCSV, nil)

	request := artist.GetRequest(listAppointments(artist)[0].RequestID)
	assert.Equal(t, contract.RequestStatusConfirmed, request.Status)
	assert.Equal(t, contract.RequestSourceImport, request.Source)
	assert.Equal(t, "Maya Okafor", request.ClientName)
	assert.Equal(t, "Luna moth", request.Idea)
	assert.Equal(t, new("Sternum"), request.Placement)
	assert.Len(t, request.StatusChanges, 3)
}

func TestCommit_RecordsDepositAsPaid(t *testing.T) {
	t.Parallel()
	artist := startArtist(t)

	commitFile(artist, bookingsCSV, nil)

	billing := artist.GetRequest(listAppointments(artist)[0].RequestID).Billing
	assert.Equal(t, contract.DepositStatePaid, billing.DepositState)
	assert.Equal(t, new(int64(32000)), billing.BalanceMinor)
	assert.Empty(t, testserver.Decode[contract.DepositPage](artist.Get("/deposits")).Items)
}

func TestCommit_CountsDepositInNoMonth(t *testing.T) {
	t.Parallel()
	artist := startArtist(t)

	commitFile(artist, bookingsCSV, nil)

	assert.Zero(t, testserver.Decode[contract.PaymentTotalList](artist.Get("/payment-totals?month=2027-06")).Items[0].ReceivedMinor)
	assert.Empty(t, testserver.Decode[contract.PaymentPage](artist.Get("/payments?month=2027-06")).Items)
}

func TestCommit_DepositIsDueOnceItsPaymentIsRemoved(t *testing.T) {
	t.Parallel()
	artist := startArtist(t)
	commitFile(artist, bookingsCSV, nil)
	payment := artist.GetRequest(listAppointments(artist)[0].RequestID).Billing.Payments[0]

	artist.Delete("/payments/" + payment.ID.String()).RequireStatus(http.StatusNoContent)

	deposits := testserver.Decode[contract.DepositPage](artist.Get("/deposits")).Items
	require.Len(t, deposits, 1)
	assert.Equal(t, testserver.ParseTime("2027-06-03T07:00:00Z"), deposits[0].DepositDueAt)
}

func TestCommit_SendsNoMessage(t *testing.T) {
	t.Parallel()
	artist := startArtist(t)

	commitFile(artist, bookingsCSV, testserver.JSON{"sendReminders": true})
	artist.Server.AdvanceClock(time.Hour)

	assert.Zero(t, artist.Server.Channel.CountAttempts())
}

func TestCommit_SendsRemindersOnlyWhenChosen(t *testing.T) {
	t.Parallel()
	for sendReminders, expectedCount := range map[bool]int{true: 1, false: 0} {
		artist := startArtist(t)
		commitFile(artist, bookingsCSV, testserver.JSON{"sendReminders": sendReminders})

		artist.Server.SetClock(testserver.ParseTime("2027-06-14T08:00:00Z"))

		assert.Len(t, artist.Server.Channel.ListAccepted(), expectedCount)
	}
}

func TestCommit_IsRefusedWhileOptionIsMissing(t *testing.T) {
	t.Parallel()
	artist := startArtist(t)
	for expectedField, content := range map[string]string{"dateOrder": ambiguousDateCSV, "callingCode": nationalPhoneCSV} {
		problem := artist.UploadImport(content+"Jonas Weber,\n").PostOptions("commit", nil).DecodeProblem()

		assert.Equal(t, expectedField, (*problem.Errors)[0].Field)
		assert.Empty(t, listClients(artist))
	}
}

func TestCommit_ImportsValidRowsBesideInvalidOne(t *testing.T) {
	t.Parallel()
	artist := startArtist(t)

	report := commitFile(artist, bookingsCSV+"Ida Berg,,,2027-02-30,11:00\n", nil)

	assert.Equal(t, 1, report.ErrorCount)
	assert.Len(t, listClients(artist), 2)
}

func TestCommit_ImportsClientWithoutPastOrCancelledBooking(t *testing.T) {
	t.Parallel()
	artist := startArtist(t)

	report := commitFile(artist, "Name,Date,Status\nMaya Okafor,2026-11-20,Done\nJonas Weber,2027-06-21 14:00,Canceled\n", nil)

	assert.Equal(t, 2, report.PastBookingCount)
	assert.Len(t, listClients(artist), 2)
	assert.Empty(t, listAppointments(artist))
}

func TestCommit_AddsNothingTheSecondTime(t *testing.T) {
	t.Parallel()
	artist := startArtist(t)
	commitFile(artist, bookingsCSV, nil)

	report := commitFile(artist, strings.ToUpper(bookingsCSV), nil)

	assert.Equal(t, 2, report.DuplicateRowCount)
	assert.Len(t, listClients(artist), 2)
	assert.Len(t, listAppointments(artist), 2)
}

func TestCommit_ImportsOnceWhenRepeatedConcurrently(t *testing.T) {
	t.Parallel()
	file := startArtist(t).UploadImport(bookingsCSV)

	var group sync.WaitGroup
	for range 3 {
		group.Go(func() { assert.Equal(t, http.StatusOK, file.PostOptions("commit", nil).Status) })
	}
	group.Wait()

	assert.Len(t, listClients(file.Artist), 2)
}

func TestCommit_DoesNotRestoreMovedBooking(t *testing.T) {
	t.Parallel()
	artist := startArtist(t)
	commitFile(artist, bookingsCSV, nil)
	artist.Patch("/appointments/"+listAppointments(artist)[0].ID.String(),
		testserver.JSON{"startAt": "2027-07-05T12:00:00Z", "endAt": "2027-07-05T15:00:00Z"}).RequireStatus(http.StatusOK)

	report := commitFile(artist, bookingsCSV, nil)

	assert.Zero(t, report.NewBookingCount)
}

func TestCommit_DoesNotDuplicateBookedClientWhoseContactWasEdited(t *testing.T) {
	t.Parallel()
	artist := startArtist(t)
	commitFile(artist, bookingsCSV, nil)
	artist.Patch("/clients/"+listClients(artist)[0].ID.String(), testserver.JSON{"email": "novak@example.com"}).RequireStatus(http.StatusOK)

	report := commitFile(artist, bookingsCSV, nil)

	assert.Zero(t, report.NewClientCount)
}

func TestCommit_AddsMissingDetailsAndReplacesNone(t *testing.T) {
	t.Parallel()
	artist := startArtist(t)
	stored := testserver.Decode[contract.Client](artist.Post("/clients",
		testserver.JSON{"name": "Maya Okafor", "email": "maya@example.com", "whatsappNumber": "+4915112345678", "notes": "Likes tea"}))

	commitFile(artist, "Name,Email,Phone,Notes,Allergies\nmaya okafor,maya@example.com,+447700900123,Left-handed,Latex\n", nil)

	client := testserver.Decode[contract.Client](artist.Get("/clients/" + stored.ID.String()))
	assert.Equal(t, "Maya Okafor", client.Name)
	assert.Equal(t, new("+4915112345678"), client.WhatsappNumber)
	assert.Equal(t, "Likes tea\nLeft-handed", client.Notes)
	assert.Equal(t, "Latex", client.Allergies)
}

func TestCommit_KeepsSameNameWithOtherContactSeparate(t *testing.T) {
	t.Parallel()

	report := commitFile(startArtist(t), "Name,Email\nSam Lee,sam@example.com\nSam Lee,lee@example.com\n", nil)

	assert.Equal(t, 2, report.NewClientCount)
}

func TestCommit_RecordsNoWhatsappConsent(t *testing.T) {
	t.Parallel()
	artist := startArtist(t)

	commitFile(artist, nationalPhoneCSV, testserver.JSON{"callingCode": 49})

	client := testserver.Decode[contract.Client](artist.Get("/clients/" + listClients(artist)[0].ID.String()))
	assert.Equal(t, new("+4915112345678"), client.WhatsappNumber)
	assert.False(t, client.HasWhatsappConsent)
}

func TestCommit_StoresMoreRowsThanOneBatch(t *testing.T) {
	t.Parallel()
	artist := startArtist(t)
	lines := []string{"Name,Start,Deposit"}
	for index := range 1001 {
		lines = append(lines, fmt.Sprintf("Client %d,%s,50", index, testserver.StartTime.AddDate(0, 0, index+1).Format(time.RFC3339)))
	}

	commitFile(artist, strings.Join(lines, "\n"), nil)

	assert.Equal(t, 1001, testserver.Decode[contract.RequestCounts](artist.Get("/request-counts")).Confirmed)
}
