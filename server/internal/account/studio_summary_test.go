package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

func TestStudioSummary_ShowsDefaultsOfNewArtist(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	fillArtistTables(t, server.CreateArtistWith(testserver.ArtistOptions{Handle: "other"}))

	actual := testserver.Decode[contract.StudioSummary](server.CreateArtist().Get("/studio-summary"))

	assert.Equal(t, contract.StudioSummary{QuestionCount: 4, EnabledAutomationCount: 4, OpenWeekdays: []int{1, 2, 3, 4, 5, 6}}, actual)
}

func TestStudioSummary_FollowsChangesOfArtist(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist := server.CreateArtist()
	fillArtistTables(t, artist)
	artist.Delete("/flash-designs/" + artist.CreateFlashDesign(nil).ID.String()).RequireStatus(http.StatusNoContent)
	artist.Put("/automations/week", testserver.JSON{"enabled": false, "template": "See you soon."}).RequireStatus(http.StatusOK)
	artist.Put("/availability", testserver.JSON{
		"rules": []contract.AvailabilityRule{{Weekday: 2, StartMin: 600, EndMin: 1080}}, "granularityMin": 60, "minNoticeDays": 2, "horizonDays": 90,
	}).RequireStatus(http.StatusOK)

	actual := testserver.Decode[contract.StudioSummary](artist.Get("/studio-summary"))

	assert.Equal(t, contract.StudioSummary{
		QuestionCount:          4,
		PortfolioItemCount:     1,
		FlashDesignCount:       1,
		OpenWeekdays:           []int{2},
		HasSavedAvailability:   true,
		EnabledAutomationCount: 3,
		DepositDueMinor:        6000,
		IsConsentEnabled:       true,
		ReplyTemplateCount:     1,
	}, actual)
}
