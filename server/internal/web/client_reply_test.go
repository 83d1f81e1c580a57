package web_test

import (
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/test/testserver"
)

func TestReply_ReachesThreadWithPhoto(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)
	photo := testserver.File{FieldName: "photos", Content: testserver.EncodeJPEG(40, 30)}

	f.submitForm(f.bookingPath+"/messages", url.Values{"body": {"Like\r\nthis"}}, photo).RequireStatus(http.StatusSeeOther)

	actual := f.listInboundMessages()
	require.Len(t, actual, 1)
	assert.Equal(t, "Like\nthis", actual[0].Body)
	assert.NotNil(t, actual[0].ImageURL)
}

func TestReply_RepeatedPostCreatesOneMessage(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)
	values := f.openPage(f.bookingPath).getFormValues()
	values.Set("body", "Hello")

	for range 2 {
		f.submitForm(f.bookingPath+"/messages", values).RequireStatus(http.StatusSeeOther)
	}

	assert.Len(t, f.listInboundMessages(), 1)
}

func TestReply_RepostWithAnotherPhotoIsKept(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)
	values := f.openPage(f.bookingPath).getFormValues()

	for _, width := range []int{40, 40, 50} {
		f.submitForm(f.bookingPath+"/messages", values, testserver.File{FieldName: "photos", Content: testserver.EncodeJPEG(width, 30)})
	}

	assert.Len(t, f.listInboundMessages(), 2)
}

func TestReply_RefusesInvalidBodyAndKeepsIt(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)
	for expected, body := range map[string]string{
		"Write a message or add a photo.":               "  ",
		"Please keep your message to 4,000 characters.": strings.Repeat("é", 4001),
	} {
		actual := f.submitForm(f.bookingPath+"/messages", url.Values{"body": {body}})

		assert.Equal(t, expected, actual.getText(".field-error"))
		assert.Equal(t, body, actual.getFormValues().Get("body"))
	}
	assert.Empty(t, f.listInboundMessages())
}

func TestReschedule_PostsNoteToThread(t *testing.T) {
	t.Parallel()
	f := newConfirmedFixture(t)
	reschedulePath := f.openPage(f.bookingPath).getLinkTarget("Ask to reschedule")

	f.Server.PostForm(reschedulePath, url.Values{"note": {"Any Friday"}}).RequireStatus(http.StatusSeeOther)

	actual := f.listInboundMessages()
	require.Len(t, actual, 1)
	assert.Equal(t, "I’d like to reschedule.\n\nAny Friday", actual[0].Body)
}

func TestThread_LinksToOlderMessages(t *testing.T) {
	t.Parallel()
	f := newRequestFixture(t)
	for index := range 22 {
		f.Server.PostForm(f.bookingPath+"/messages", url.Values{"body": {strconv.Itoa(index)}}).RequireStatus(http.StatusSeeOther)
	}

	actual := f.openPage(f.openPage(f.bookingPath).getLinkTarget("Show earlier messages"))

	assert.Equal(t, []string{"0", "1"}, actual.listTexts(".is-own .bubble"))
}
