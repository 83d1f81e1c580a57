package availability_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/availability"
	"needlebook/server/internal/contract"
	"needlebook/server/internal/model"
	"needlebook/server/test/testserver"
)

func offerSlot(artist *testserver.Artist, startAt time.Time, durationMin int) contract.SlotOffer {
	return artist.OfferSlots(artist.CreateRequest(testserver.RequestOptions{}).ID, durationMin, startAt)
}

func cancelRequest(artist *testserver.Artist, requestID uuid.UUID) {
	artist.Post("/requests/"+requestID.String()+"/status-changes", JSON{"to": "cancelled"}).RequireStatus(http.StatusOK)
}

func newOneHourSlot(timeOfDay string) availability.Interval {
	startAt := parseMondayTime(timeOfDay)
	return availability.Interval{StartAt: startAt, EndAt: startAt.Add(time.Hour)}
}

func checkPick(artist *testserver.Artist, slot availability.Interval) error {
	return artist.Server.Services.Availability.CheckPick(artist.Server.DB, model.Artist{ID: artist.ID}, slot, nil)
}

func TestPickSlot_AcceptsEachStartListedAroundOffGridAppointment(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	bookAppointment(artist, parseMondayTime("12:00"), 90)

	starts := listMondayStarts(artist, "durationMin=120")

	require.Equal(t, []string{"10:00", "14:00", "15:00", "16:00"}, starts)
	for _, start := range starts {
		offer := offerSlot(artist, parseMondayTime(start), 120)
		require.NoError(t, server.Services.Bookings.PickSlot(t.Context(), offer.Token, parseMondayTime(start)), start)
		cancelRequest(artist, offer.RequestID)
	}
}

func TestPickSlot_AcceptsTimeOfCancelledAppointment(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	startAt := parseMondayTime("12:00")
	cancelRequest(artist, bookAppointment(artist, startAt, 60).ID)

	require.Contains(t, listMondayStarts(artist, ""), "12:00")
	require.NoError(t, server.Services.Bookings.PickSlot(t.Context(), offerSlot(artist, startAt, 60).Token, startAt))
	assert.NotContains(t, listMondayStarts(artist, ""), "12:00")
}

func TestCheckPick_AgreesWithSlotList(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	putAvailability(artist, JSON{"bufferMin": 15}).RequireStatus(http.StatusOK)
	bookAppointment(artist, parseMondayTime("12:00"), 45)
	createBlock(artist, newMondayPeriod("15:30", "17:00"))

	var acceptedStarts []string
	for hour := 10; hour < 18; hour++ {
		start := fmt.Sprintf("%d:00", hour)
		if err := checkPick(artist, newOneHourSlot(start)); err != nil {
			require.ErrorIs(t, err, availability.ErrSlotUnavailable)
			continue
		}
		acceptedStarts = append(acceptedStarts, start)
	}

	expected := []string{"10:00", "13:00", "14:00", "17:00"}
	assert.Equal(t, expected, acceptedStarts)
	assert.Equal(t, expected, listMondayStarts(artist, ""))
}

func TestCheckPick_AcceptsSlotUntilItStarts(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	slot := newOneHourSlot("12:00")

	server.Clock.Set(slot.StartAt.Add(-time.Second))
	require.NoError(t, checkPick(artist, slot))

	server.Clock.Set(slot.StartAt)
	assert.ErrorIs(t, checkPick(artist, slot), availability.ErrSlotUnavailable)
}

func TestCheckArtistBooking_RefusesOnlyOtherAppointments(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	putAvailability(artist, JSON{"bufferMin": 60}).RequireStatus(http.StatusOK)
	appointment := bookAppointment(artist, parseMondayTime("17:00"), 60).Appointments[0]
	createBlock(artist, newMondayPeriod("18:00", "23:00"))
	service, owner := server.Services.Availability, model.Artist{ID: artist.ID}

	require.NoError(t, service.CheckArtistBooking(server.DB, owner, newOneHourSlot("18:00"), nil))
	require.NoError(t, service.CheckArtistBooking(server.DB, owner, newOneHourSlot("17:30"), &appointment.ID))
	assert.ErrorIs(t, service.CheckArtistBooking(server.DB, owner, newOneHourSlot("17:30"), nil), availability.ErrSlotUnavailable)
}
