package chat_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

func createTemplate(artist *testserver.Artist, template string) contract.ReplyTemplate {
	return testserver.Decode[contract.ReplyTemplate](artist.Post("/reply-templates", testserver.JSON{"title": "Reply", "template": template}))
}

func listTemplates(artist *testserver.Artist, query string) []contract.ReplyTemplate {
	return testserver.Decode[contract.ReplyTemplateList](artist.Get("/reply-templates" + query)).Items
}

func TestListReplyTemplates_FillsPlaceholdersForRequest(t *testing.T) {
	t.Parallel()
	f := newFixtureFor(testserver.Start(t).CreateArtist(), testserver.RequestOptions{Name: "Ben Adler"})
	f.artist.ConfirmRequest(f.request.ID, appointmentStart, 60)
	createTemplate(f.artist, "{client_name}: {date}, {time}")

	actual := listTemplates(f.artist, "?requestId="+f.request.ID.String())[0].Text

	assert.Equal(t, "Ben: Monday 21 June, 14:00 (Berlin time)", actual)
}

func TestCreateReplyTemplate_RepeatedIDReturnsFirstResult(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	expected := createTemplate(artist, "First")

	response := artist.Post("/reply-templates", testserver.JSON{"id": expected.ID, "title": "Other", "template": "Second"})

	assert.Equal(t, expected, testserver.Decode[contract.ReplyTemplate](response))
	assert.Len(t, listTemplates(artist, ""), 1)
}

func TestCreateReplyTemplate_RejectsInvalidField(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	for expectedField, body := range map[string]testserver.JSON{
		"title":    {"title": " ", "template": "Hello"},
		"template": {"title": "Reply", "template": "Hi {name}"},
	} {
		assert.Equal(t, expectedField, (*artist.Post("/reply-templates", body).DecodeProblem().Errors)[0].Field)
	}
}

func TestUpdateReplyTemplate_ReplacesTitleAndText(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	templateID := createTemplate(artist, "First").ID

	artist.Put("/reply-templates/"+templateID.String(), testserver.JSON{"title": "Greeting", "template": "Hi {client_name}"}).
		RequireStatus(http.StatusOK)

	expected := []contract.ReplyTemplate{{ID: templateID, Title: "Greeting", Template: "Hi {client_name}", Text: "Hi Maya"}}
	assert.Equal(t, expected, listTemplates(artist, ""))
}

func TestDeleteReplyTemplate_RemovesIt(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	artist.Delete("/reply-templates/" + createTemplate(artist, "First").ID.String()).RequireStatus(http.StatusNoContent)
	assert.Empty(t, listTemplates(artist, ""))
}

func TestReplyTemplate_CannotBeChangedByAnotherArtist(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	artist, other := server.CreateArtist(), server.CreateArtistWith(testserver.ArtistOptions{Handle: "other"})
	template := createTemplate(artist, "First")
	body := testserver.JSON{"id": template.ID, "title": "Mine", "template": "Mine"}

	other.Post("/reply-templates", body).RequireStatus(http.StatusNotFound)
	other.Put("/reply-templates/"+template.ID.String(), body).RequireStatus(http.StatusNotFound)
	other.Delete("/reply-templates/" + template.ID.String()).RequireStatus(http.StatusNotFound)

	assert.Equal(t, []contract.ReplyTemplate{template}, listTemplates(artist, ""))
}
