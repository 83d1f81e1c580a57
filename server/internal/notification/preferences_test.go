package notification_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"needlebook/server/test/testserver"
)

func savePreferences(artist *testserver.Artist, isEmailFallbackEnabled bool, mutedKinds []string) {
	artist.Put("/notification-preferences", testserver.JSON{
		"mutedKinds": mutedKinds, "isEmailFallbackEnabled": isEmailFallbackEnabled, "appointmentReminderMin": 0,
	}).RequireStatus(http.StatusOK)
}

func TestPreferences_DefaultToEverythingOn(t *testing.T) {
	t.Parallel()
	actual := testserver.Start(t).CreateArtist().Get("/notification-preferences").Body
	assert.JSONEq(t, `{"mutedKinds": [], "isEmailFallbackEnabled": true, "appointmentReminderMin": 60}`, actual)
}

func TestUpdatePreferences_ReplacesEveryField(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	savePreferences(artist, true, []string{"newRequest"})

	savePreferences(artist, false, []string{"reply", "reply"})

	actual := artist.Get("/notification-preferences").Body
	assert.JSONEq(t, `{"mutedKinds": ["reply"], "isEmailFallbackEnabled": false, "appointmentReminderMin": 0}`, actual)
}
