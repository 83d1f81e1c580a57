package demo_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/dev/demo"
	"needlebook/server/internal/artist"
	"needlebook/server/internal/auth"
	"needlebook/server/internal/database"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/model"
	"needlebook/server/internal/payment"
	"needlebook/server/test/testserver"
)

var testLogin = auth.Credentials{Email: demo.Email, Password: demo.Password}

// loadDemo returns a server with the demo data as of now, and the demo artist.
func loadDemo(t *testing.T, now string) (*testserver.Server, model.Artist) {
	t.Helper()
	server := testserver.Start(t)
	server.Clock.Set(testserver.ParseTime(now))
	require.NoError(t, demo.Load(t.Context(), server.App, server.Clock))
	owner, err := server.Services.Artists.GetByHandle(t.Context(), demo.Handle)
	require.NoError(t, err)
	return server, owner
}

func countRows(t *testing.T, server *testserver.Server, source string) int {
	t.Helper()
	var rowCount int
	require.NoError(t, server.DB.Raw("SELECT count(*) FROM "+source).Scan(&rowCount).Error)
	return rowCount
}

// The subtests share one load, which processes about 60 images.
func TestLoad_BuildsTheSameMonthAtAnyTime(t *testing.T) {
	t.Parallel()
	for name, now := range map[string]string{
		"first minutes of a Monday":            "2027-06-07T00:05:00+02:00",
		"late on the Sunday of a clock change": "2027-03-28T23:50:00+02:00",
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server, owner := loadDemo(t, now)
			checks := monthChecks{server: server, owner: owner, now: testserver.ParseTime(now).In(owner.Timezone.Location)}

			t.Run("clock is restored", checks.checkClock)
			t.Run("test login signs in", checks.checkTestLogin)
			t.Run("requests await each decision", checks.checkRequestCounts)
			t.Run("today has appointments", checks.checkToday)
			t.Run("deposits are due and overdue", checks.checkDeposits)
			t.Run("each feature has an example", checks.checkExamples)
			t.Run("contacts are fictional", checks.checkContacts)
			t.Run("second load adds nothing", checks.checkSecondLoad)
		})
	}
}

type monthChecks struct {
	server *testserver.Server
	owner  model.Artist
	now    time.Time
}

func (m monthChecks) checkClock(t *testing.T) {
	assert.Equal(t, m.now.UTC(), m.server.Clock.Now())
}

func (m monthChecks) checkTestLogin(t *testing.T) {
	_, err := m.server.Services.Auth.SignIn(t.Context(), testLogin, "127.0.0.1")

	assert.NoError(t, err)
}

func (m monthChecks) checkRequestCounts(t *testing.T) {
	counts, err := m.server.Services.Bookings.CountRequests(t.Context(), m.owner.ID)

	require.NoError(t, err)
	assert.Subset(t, counts.ByStatus, map[model.RequestStatus]int{
		model.RequestNew: 12, model.RequestConsultation: 5, model.RequestSlotOffered: 2,
		model.RequestDeclined: 2, model.RequestCancelled: 2,
	})
}

func (m monthChecks) checkToday(t *testing.T) {
	midnight := time.Date(m.now.Year(), m.now.Month(), m.now.Day(), 0, 0, 0, 0, m.now.Location())

	appointments, err := m.server.Services.Bookings.ListAppointments(t.Context(), m.owner.ID, midnight, midnight.AddDate(0, 0, 1))

	require.NoError(t, err)
	var actualNames []string
	for _, appointment := range appointments {
		actualNames = append(actualNames, appointment.Request.ClientName)
	}
	assert.Equal(t, []string{"Lena Fischer", "Arjun Rao"}, actualNames)
}

func (m monthChecks) checkDeposits(t *testing.T) {
	deposits, err := m.server.Services.Payments.ListDeposits(t.Context(), m.owner.ID, database.PageRequest{Limit: 20})

	require.NoError(t, err)
	var actualStates []payment.DepositState
	for _, deposit := range deposits.Items {
		actualStates = append(actualStates, deposit.State)
	}
	assert.Equal(t, []payment.DepositState{payment.DepositOverdue, payment.DepositDue, payment.DepositDue}, actualStates)
}

func (m monthChecks) checkExamples(t *testing.T) {
	for source, expectedCount := range map[string]int{
		"booking_requests WHERE has_unread_messages":           5,
		"booking_requests WHERE planned_appointment_count = 5": 1,
		"messages WHERE state = 'failed'":                      1,
		"appointments WHERE is_no_show":                        1,
		"consent_records WHERE signer_name = 'Lena Fischer'":   1,
		"healed_photos": 1,
	} {
		assert.Equal(t, expectedCount, countRows(t, m.server, source), source)
	}
}

func (m monthChecks) checkContacts(t *testing.T) {
	assert.Zero(t, countRows(t, m.server, "clients WHERE email NOT LIKE '%example.com' OR whatsapp_number NOT LIKE '+493023125___'"))
}

func (m monthChecks) checkSecondLoad(t *testing.T) {
	expectedCount := countRows(t, m.server, "booking_requests")

	require.NoError(t, demo.Load(t.Context(), m.server.App, m.server.Clock))

	assert.Equal(t, expectedCount, countRows(t, m.server, "booking_requests"))
}

func TestLoad_LeavesNothingWhenCancelled(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	ctx, cancel := context.WithCancel(t.Context())
	server.Channel.SetInterceptor(func(_ context.Context, envelope delivery.Envelope) error {
		if envelope.Purpose == delivery.PurposeReceipt {
			cancel()
		}
		return nil
	})

	err := demo.Load(ctx, server.App, server.Clock)

	require.ErrorIs(t, err, context.Canceled)
	assert.Zero(t, countRows(t, server, "users"))
}

func TestLoad_RefusesTheHandleOfAnotherArtist(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.CreateArtist()

	err := demo.Load(t.Context(), server.App, server.Clock)

	require.ErrorIs(t, err, artist.ErrHandleInUse)
	assert.Equal(t, 1, countRows(t, server, "users"))
}

func TestEraseIncompleteData_DeletesTheAccountOfAKilledLoad(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.CreateArtist()
	require.NoError(t, server.DB.Exec("UPDATE users SET email = ?", "demo-staging@example.com").Error)

	require.NoError(t, demo.EraseIncompleteData(t.Context(), server.DB))

	assert.Zero(t, countRows(t, server, "artists"))
}
