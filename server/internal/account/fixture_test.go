package account_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

const clientEmail = "maya@example.com"

var appointmentStart = testserver.ParseTime("2027-06-07T08:00:00Z")

// directInserts fill the tables that only a long exchange with a client or a provider would fill.
var directInserts = []string{
	`INSERT INTO healed_photos (id, artist_id, request_id, image_id, submission_id, is_posting_permitted, is_touch_up_requested, created_at)
	 SELECT id, artist_id, request_id, id, id, true, false, created_at FROM images WHERE request_id = @request`,
	`INSERT INTO opt_outs (artist_id, address_hash) VALUES (@artist, 'hash')`,
	`INSERT INTO whatsapp_artist_options (sender_hash, artist_id, position, created_at) VALUES ('hash', @artist, 1, @now)`,
}

// sweptInserts fill the tables whose rows belong to no artist, and which a job empties.
var sweptInserts = []string{
	`INSERT INTO unmatched_status_reports (id, provider_id, report, created_at) VALUES (gen_random_uuid(), 'wamid.1', '{}', ?)`,
	`INSERT INTO whatsapp_windows (number_hash, expires_at) VALUES ('hash', ?)`,
	`INSERT INTO whatsapp_processed_messages (provider_id_hash, sender_hash, is_keyword, sent_at, created_at)
	 VALUES ('hash', 'hash', false, 'epoch', ?)`,
	`INSERT INTO whatsapp_held_messages (id, sender_hash, provider_id, body, media_id, unsupported_label, created_at)
	 VALUES (gen_random_uuid(), 'hash', 'wamid.2', 'This is Maya', '', '', ?)`,
}

func createConfirmedRequest(artist *testserver.Artist) contract.BookingRequest {
	return artist.ConfirmRequest(artist.CreateRequest(testserver.RequestOptions{}).ID, appointmentStart, 60)
}

// fillArtistTables gives artist a row in every table, and returns the confirmed request of Maya
// Okafor, which holds a one-off design, a photo, a payment of 4000 and a consent record.
func fillArtistTables(t *testing.T, artist *testserver.Artist) contract.BookingRequest {
	t.Helper()
	server := artist.Server
	request := artist.CreateRequest(testserver.RequestOptions{FlashDesignID: new(artist.CreateFlashDesign(nil).ID)})
	artist.OfferSlots(request.ID, 60, appointmentStart)
	request = artist.ConfirmRequest(request.ID, appointmentStart, 60)

	requestPath, installationPath := "/requests/"+request.ID.String(), "/push-installations/"+uuid.NewString()
	for _, response := range []testserver.Response{
		artist.Patch("/profile", testserver.JSON{"faqs": []contract.Faq{{Question: "Does it hurt?", Answer: "A little."}}}),
		artist.Post("/blocks", testserver.JSON{"startAt": "2027-06-08T08:00:00Z", "endAt": "2027-06-08T09:00:00Z"}),
		artist.Post("/calendar-feed", nil),
		artist.Post("/reply-templates", testserver.JSON{"title": "Thanks", "template": "Thank you."}),
		artist.Post("/portfolio-items", testserver.JSON{"imageId": artist.UploadImage().ID}),
		artist.Put(requestPath+"/pricing", testserver.JSON{"priceMinor": 20000, "depositMinor": 10000}),
		artist.Post(requestPath+"/payments", testserver.JSON{"kind": "payment", "amountMinor": 4000, "note": "Cash from Maya"}),
		artist.Post(requestPath+"/messages", testserver.JSON{"body": "Hi Maya", "imageId": artist.UploadImage().ID}),
		artist.Put(installationPath, nil),
		artist.Put("/notification-preferences", contract.NotificationPreferences{MutedKinds: []contract.NotificationKind{}, IsEmailFallbackEnabled: true}),
		artist.Post("/auth/magic-link", testserver.JSON{"email": artist.Email}),
	} {
		require.Less(t, response.Status, http.StatusMultipleChoices, response.Body)
	}
	artist.CreateRequest(testserver.RequestOptions{Name: "Jonas Weber", Email: "jonas@example.com"})
	artist.Post(installationPath+"/claims", nil).RequireStatus(http.StatusOK)
	artist.EnableConsent("I agree.")
	server.SignConsentForm(request.ID)
	artist.UploadImport("Name,Date,Time\nPriya Nair,2027-06-21,10:00\n").PostOptions("commit", nil).RequireStatus(http.StatusOK)
	joinWaitlist(t, artist)

	for _, statement := range directInserts {
		arguments := map[string]any{"artist": artist.ID, "request": request.ID, "now": server.Clock.Now()}
		require.NoError(t, server.DB.Exec(statement, arguments).Error)
	}
	return request
}

func joinWaitlist(t *testing.T, artist *testserver.Artist) {
	t.Helper()
	artist.Put("/intake", testserver.JSON{"mode": "closed"}).RequireStatus(http.StatusOK)
	owner, err := artist.Server.Services.Artists.GetByHandle(t.Context(), artist.Handle)
	require.NoError(t, err)
	require.NoError(t, artist.Server.Services.Waitlist.Subscribe(t.Context(), owner, "lena@example.com"))
}

func fillSweptTables(t *testing.T, server *testserver.Server) {
	t.Helper()
	for _, statement := range sweptInserts {
		require.NoError(t, server.DB.Exec(statement, server.Clock.Now()).Error)
	}
}
