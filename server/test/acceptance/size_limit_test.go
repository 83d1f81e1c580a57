package acceptance_test

import (
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/api"
	"needlebook/server/test/testserver"
)

const (
	megabyte = 1 << 20
	// readAheadBytes allows for multipart framing and buffered reads.
	readAheadBytes = 64 << 10

	multipartContentType = "multipart/form-data; boundary=boundary"
	textPartHeader       = "--boundary\r\nContent-Disposition: form-data; name=\"note\"\r\n\r\n"
	filePartHeader       = "--boundary\r\nContent-Disposition: form-data; name=\"file\"; filename=\"upload\"\r\n\r\n"
)

// infiniteReader returns zero bytes forever, and counts them.
type infiniteReader struct{ byteCount int }

func (r *infiniteReader) Read(buffer []byte) (int, error) {
	clear(buffer)
	r.byteCount += len(buffer)
	return len(buffer), nil
}

// assertBodyLimit appends an infinite stream to the body of request, and checks where the server stops reading.
func assertBodyLimit(t *testing.T, server *testserver.Server, request *http.Request, limitMegabytes int) {
	t.Helper()
	stream, response := &infiniteReader{}, httptest.NewRecorder()
	request.Body, request.GetBody, request.ContentLength = io.NopCloser(io.MultiReader(request.Body, stream)), nil, -1

	server.Router.ServeHTTP(response, request)

	assert.Equal(t, http.StatusRequestEntityTooLarge, response.Code, request.URL.Path)
	assert.Contains(t, response.Body.String(), fmt.Sprintf("The limit is %d MB.", limitMegabytes), request.URL.Path)
	assert.Less(t, stream.byteCount, limitMegabytes*megabyte+readAheadBytes, request.URL.Path)
}

func TestOperations_StopReadingBodyAtLimit(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	for _, definition := range loadOperations(t) {
		operationPath := definition.buildPath(uuid.NewString())
		if definition.isUpload() {
			assertBodyLimit(t, artist.Server, artist.NewRequest(definition.method, operationPath, multipartContentType, []byte(filePartHeader)), 10)
		} else if definition.RequestBody != nil {
			assertBodyLimit(t, artist.Server, artist.NewRequest(definition.method, operationPath, "application/json", nil), 1)
		}
	}
}

func TestUploads_RefuseTruncatedBody(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	for operationID, definition := range loadOperations(t) {
		if definition.isUpload() {
			request := artist.NewRequest(definition.method, definition.pathTemplate, multipartContentType, []byte(filePartHeader+"Name"))
			assert.Equal(t, "The upload was interrupted. Please try again.", artist.Server.SendRequest(request).DecodeProblem().Detail, operationID)
		}
	}
}

func TestPublicForms_StopReadingTextAtLimit(t *testing.T) {
	t.Parallel()
	f := startFixture(t, "Sample")
	for _, definition := range publicFormsByRoute {
		actionPath := definition.getActionPath(f)
		assertBodyLimit(t, f.Server, f.Server.NewRequest(http.MethodPost, actionPath, "application/x-www-form-urlencoded", nil), 3)
		assertBodyLimit(t, f.Server, f.Server.NewRequest(http.MethodPost, actionPath, multipartContentType, []byte(textPartHeader)), 3)
	}
}

func TestBookingForm_StopsReadingFilesAtLimit(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t).CreateArtist().Server
	assertBodyLimit(t, server, server.NewRequest(http.MethodPost, "/ink-lab/book", multipartContentType, []byte(filePartHeader)), 256)
}

func TestWebhook_StopsReadingBodyAtLimit(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	assertBodyLimit(t, server, server.NewRequest(http.MethodPost, api.WhatsappWebhookPath, "application/json", nil), 3)
}

func TestOperations_AcceptDocumentedLimitAndRefuseOneMore(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()
	messagesPath := "/requests/" + artist.CreateRequest(testserver.RequestOptions{}).ID.String() + "/messages"
	// Lengths count characters, so the text has two bytes in each.
	buildText := func(length int) string { return strings.Repeat("é", length) }
	saveForm := func(questionCount int, questionType string, optionCount int) testserver.Response {
		options := make([]string, optionCount)
		for index := range options {
			options[index] = strconv.Itoa(index)
		}
		question := JSON{"kind": "custom", "label": "Question", "type": questionType, "required": false, "options": options}
		return artist.Post("/form-versions", JSON{"questions": slices.Repeat([]JSON{question}, questionCount)})
	}

	for name, boundary := range map[string]struct {
		limit     int
		sendInput func(size int) testserver.Response
	}{
		"questions":       {50, func(size int) testserver.Response { return saveForm(size, "shortText", 0) }},
		"image questions": {5, func(size int) testserver.Response { return saveForm(size, "image", 0) }},
		"options":         {50, func(size int) testserver.Response { return saveForm(1, "singleChoice", size) }},
		"short text":      {200, func(size int) testserver.Response { return artist.Post("/clients", JSON{"name": buildText(size)}) }},
		"long text":       {5000, func(size int) testserver.Response { return artist.Patch("/profile", JSON{"bio": buildText(size)}) }},
		"message":         {4000, func(size int) testserver.Response { return artist.Post(messagesPath, JSON{"body": buildText(size)}) }},
		"policies":        {20000, func(size int) testserver.Response { return artist.Patch("/profile", JSON{"policies": buildText(size)}) }},
	} {
		assert.Less(t, boundary.sendInput(boundary.limit).Status, http.StatusMultipleChoices, name)
		assert.Contains(t, boundary.sendInput(boundary.limit+1).DecodeProblem().Detail, strconv.Itoa(boundary.limit), name)
	}
}

func TestValidation_ReportsAtMostHundredFieldErrors(t *testing.T) {
	t.Parallel()
	artist := testserver.Start(t).CreateArtist()

	problem := artist.Patch("/profile", JSON{"styleTags": make([]int, 500)}).DecodeProblem()

	assert.Len(t, *problem.Errors, 100)
}
