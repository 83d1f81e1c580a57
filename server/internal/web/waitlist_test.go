package web_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/model"
	"needlebook/server/test/testserver"
)

// joinWaitlist closes the intake, subscribes an address and returns its confirmation path.
func (f pageFixture) joinWaitlist() string {
	f.t.Helper()
	f.closeIntake()
	action := f.openPage("/ink-lab").getAttribute("form", "action")
	f.Server.PostForm(action, url.Values{"email": {"maya@example.com"}}).RequireStatus(http.StatusSeeOther)
	var entry model.WaitlistEntry
	require.NoError(f.t, f.Server.DB.Take(&entry).Error)
	return "/waitlist/" + entry.Token
}

func (f pageFixture) countConfirmedEntries() int {
	f.t.Helper()
	entryCount, err := f.Server.Services.Waitlist.CountConfirmed(f.t.Context(), f.ID)
	require.NoError(f.t, err)
	return entryCount
}

func TestClosedProfile_KeepsWorkAndSaysWhenItOpens(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	f.createFlashDesign()
	f.Put("/intake", testserver.JSON{"mode": "scheduled", "intakeOpensAt": mondayStart}).RequireStatus(http.StatusOK)

	actual := f.openPage("/ink-lab")

	assert.Contains(t, actual.getText("form"), "They open on Monday 14 June at 11:00 (Berlin time).")
	assert.Equal(t, "Fern", actual.getText(".flash h3"))
	assert.Empty(t, actual.getLinkTarget("Request"))
}

func TestClosedRequestForm_LeadsToWaitlist(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	f.closeIntake()

	actual := f.openPage(requestFormPath)

	assert.Equal(t, "Not accepting requests", actual.getText("h1"))
	assert.Equal(t, "/ink-lab", actual.getLinkTarget("Join the waitlist"))
}

func TestWaitlist_RefusesInvalidAddressAndKeepsIt(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	f.closeIntake()

	actual := f.submitForm("/ink-lab/waitlist", url.Values{"email": {"maya at example"}})

	assert.Equal(t, http.StatusUnprocessableEntity, actual.Status)
	assert.Equal(t, "maya at example", actual.getAttribute("[aria-invalid]", "value"))
}

func TestWaitlist_ConfirmsOnPostOnly(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	action := f.openPage(f.joinWaitlist()).getAttribute("form", "action")
	assert.Zero(t, f.countConfirmedEntries())

	actual := f.submitForm(action, nil)

	assert.Equal(t, "You’re on the waitlist", actual.getText("h1"))
	assert.Equal(t, 1, f.countConfirmedEntries())
}

func TestWaitlist_UnsubscribesOnPostOnlyWithoutRedirect(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	entryPath := f.joinWaitlist()
	f.Server.PostForm(entryPath, nil).RequireStatus(http.StatusOK)
	action := f.openPage(entryPath+"/unsubscribe").getAttribute("form", "action")
	assert.Equal(t, 1, f.countConfirmedEntries())

	f.Server.PostForm(action, url.Values{"List-Unsubscribe": {"One-Click"}}).RequireStatus(http.StatusOK)

	assert.Zero(t, f.countConfirmedEntries())
}
