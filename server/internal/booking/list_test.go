package booking_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/model"
	"needlebook/server/test/testserver"
)

// submitSortableRequests submits Ada, Ben, Cleo and Dev, a minute apart, and shortlists Ben.
func submitSortableRequests(f fixture) {
	f.t.Helper()
	f.usePredefinedForm()
	for index, row := range []struct{ name, placement, size, budget string }{
		{"Ada", "Forearm", "20", "300"},
		{"Ben", "", "", ""},
		{"Cleo", "Upper arm", "5,5", "900"},
		{"Dev", "Calf", "20", "150"},
	} {
		f.Server.Clock.Set(testserver.StartTime.Add(time.Duration(index) * time.Minute))
		submission := f.BuildSubmission(testserver.RequestOptions{Name: row.name})
		setAnswer(submission, model.PresetPlacement, row.placement)
		setAnswer(submission, model.PresetSize, row.size)
		setAnswer(submission, model.PresetBudget, row.budget)
		require.NoError(f.t, f.Submit(submission))
		f.Patch(buildRequestPath(submission.ID, ""), JSON{"isShortlisted": row.name == "Ben"}).RequireStatus(http.StatusOK)
	}
}

// listNamesOfAllPages follows the cursors of query, one row a page.
func listNamesOfAllPages(f fixture, query string) []string {
	f.t.Helper()
	page := f.listRequests(query + "&limit=1")
	names := listClientNames(page)
	for !page.NextCursor.IsNull() {
		page = f.listRequests(query + "&limit=1&cursor=" + page.NextCursor.MustGet())
		names = append(names, listClientNames(page)...)
		require.Less(f.t, len(names), 10, "paging does not terminate")
	}
	return names
}

func TestListRequests_PagesThroughEverySort(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	submitSortableRequests(f)

	for sort, expected := range map[string][]string{
		"newest":           {"Dev", "Cleo", "Ben", "Ada"},
		"oldest":           {"Ada", "Ben", "Cleo", "Dev"},
		"sizeAscending":    {"Cleo", "Ada", "Dev", "Ben"},
		"sizeDescending":   {"Dev", "Ada", "Cleo", "Ben"},
		"budgetAscending":  {"Dev", "Ada", "Cleo", "Ben"},
		"budgetDescending": {"Cleo", "Ada", "Dev", "Ben"},
		"placement":        {"Dev", "Ada", "Cleo", "Ben"},
		"shortlisted":      {"Ben", "Dev", "Cleo", "Ada"},
	} {
		assert.Equal(t, expected, listNamesOfAllPages(f, "status=new&sort="+sort), sort)
	}
}

func TestListRequests_PagesThroughRowsWithEqualKeys(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, name := range []string{"Ada", "Ben", "Cleo"} {
		f.submitAs(name)
	}

	assert.Equal(t, []string{"Ada", "Ben", "Cleo"}, listNamesOfAllPages(f, "sort=budgetAscending"))
}

func TestListRequests_AppliesFilters(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	submitSortableRequests(f)

	for query, expected := range map[string][]string{
		"placement=ARM":                      {"Cleo", "Ada"},
		"minSizeCm=20":                       {"Dev", "Ada"},
		"maxSizeCm=5.5":                      {"Cleo"},
		"minBudgetMinor=30000":               {"Cleo", "Ada"},
		"maxBudgetMinor=30000&placement=arm": {"Ada"},
		"isShortlisted=true":                 {"Ben"},
	} {
		assert.Equal(t, expected, listClientNames(f.listRequests(query)), query)
	}
}

func TestListRequests_SelectsSeveralStatuses(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.submitAs("Ada")
	f.changeStatus(f.submitAs("Ben"), "declined")
	f.changeStatus(f.bookAppointment(mondayAt10).RequestID, "cancelled")

	assert.Equal(t, []string{"Maya Okafor", "Ben"}, listClientNames(f.listRequests("status=declined&status=cancelled")))
}

func TestListRequests_SelectsRequestsOfReturningClient(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first := f.CreateRequest(testserver.RequestOptions{})
	f.CreateRequest(testserver.RequestOptions{})
	f.submitAs("Ben")

	assert.Equal(t, []string{"Maya Okafor", "Maya Okafor"}, listClientNames(f.listRequests("clientId="+first.ClientID.String())))
}

func TestListRequests_SearchIgnoresCaseAndAccentsInEveryStatus(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.changeStatus(f.submitAs("Álvaro Novák"), "declined")
	f.submitRequest()

	for _, search := range []string{"alvaro", "NOVAK", " Álvaro nov "} {
		assert.Equal(t, []string{"Álvaro Novák"}, listClientNames(f.listRequests("search="+url.QueryEscape(search))), search)
	}
}

func TestListRequests_SearchTreatsWildcardsAsText(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, name := range []string{"100% Ada", "ben_ink", "Cleo"} {
		f.submitAs(name)
	}

	for search, expected := range map[string][]string{"%": {"100% Ada"}, "_": {"ben_ink"}, `\`: nil} {
		assert.Equal(t, expected, listClientNames(f.listRequests("search="+url.QueryEscape(search))), search)
	}
}

func TestListRequests_OmitsRequestsOfOtherArtists(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createOtherArtist().submitRequest()

	assert.Empty(t, f.listRequests("").Items)
}

func TestListRequests_RefusesMalformedCursor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, "cursor", getRefusedField(f.Get("/requests?cursor=not-a-cursor")))
}

func TestGetRequestCounts_CountsEveryStatus(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.submitRequest()
	f.submitRequest()
	f.changeStatus(f.submitRequest(), "declined")
	f.changeStatus(f.bookAppointment(mondayAt10).RequestID, "cancelled")
	f.changeStatus(f.bookAppointment(mondayAt10).RequestID, "completed")
	f.bookAppointment(mondayAt11)
	f.OfferSlots(f.submitRequest(), 60, mondayAt14)
	require.NoError(t, f.bookings.RejectOffer(t.Context(), f.OfferSlots(f.submitRequest(), 60, mondayAt14).Token, ""))

	actual := testserver.Decode[contract.RequestCounts](f.Get("/request-counts"))

	expected := contract.RequestCounts{
		New: 2, Consultation: 1, SlotOffered: 1, Confirmed: 1, Completed: 1, Declined: 1, Cancelled: 1, UnreadChatCount: 1,
	}
	assert.Equal(t, expected, actual)
}

func TestGetRequestCounts_OmitsErasedRequests(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	erased := f.changeStatus(f.submitRequest(), "declined")
	f.changeStatus(f.submitRequest(), "declined")

	require.NoError(t, f.Server.DB.Exec("DELETE FROM clients WHERE id = ?", erased.ClientID).Error)

	assert.Equal(t, contract.RequestCounts{Declined: 1}, testserver.Decode[contract.RequestCounts](f.Get("/request-counts")))
}

func TestRequestCounts_AreErasedWithUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.bookAppointment(mondayAt10)

	require.NoError(t, f.Server.DB.Exec("DELETE FROM users").Error)

	assert.Zero(t, f.countRows("request_counts", ""))
}
