package testserver

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"mime/multipart"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/PuerkitoBio/goquery"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
)

// Response is an HTTP response whose body has been read. Redirects are not followed.
type Response struct {
	Status int
	Header http.Header
	Body   string

	t testing.TB
}

// File is one file of a multipart body.
type File struct {
	FieldName string
	Content   []byte
}

// Decode requires a 2xx response and returns its JSON body.
func Decode[Body any](response Response) Body {
	response.t.Helper()
	require.Less(response.t, response.Status, http.StatusMultipleChoices, response.Body)
	var body Body
	require.NoError(response.t, json.Unmarshal([]byte(response.Body), &body))
	return body
}

// DecodeProblem requires a refusal and returns its body.
func (r Response) DecodeProblem() contract.Problem {
	r.t.Helper()
	require.GreaterOrEqual(r.t, r.Status, http.StatusBadRequest, r.Body)
	var problem contract.Problem
	require.NoError(r.t, json.Unmarshal([]byte(r.Body), &problem))
	return problem
}

// ParseHTML returns the body as a document.
func (r Response) ParseHTML() *goquery.Document {
	r.t.Helper()
	document, err := goquery.NewDocumentFromReader(strings.NewReader(r.Body))
	require.NoError(r.t, err)
	return document
}

// RequireStatus fails the test unless the response has the expected status.
func (r Response) RequireStatus(expected int) Response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, r.Body)
	return r
}

// GetPage requests target, which is a path or an absolute URL of this server, as a browser would.
func (s *Server) GetPage(target string) Response {
	s.t.Helper()
	return s.SendRequest(s.NewRequest(http.MethodGet, target, "", nil))
}

// PostForm posts URL-encoded fields to target.
func (s *Server) PostForm(target string, fields url.Values) Response {
	s.t.Helper()
	return s.SendRequest(s.NewRequest(http.MethodPost, target, "application/x-www-form-urlencoded", []byte(fields.Encode())))
}

// PostMultipart posts fields and files to target.
func (s *Server) PostMultipart(target string, fields url.Values, files ...File) Response {
	s.t.Helper()
	return s.SendRequest(s.NewMultipartRequest(target, fields, files...))
}

// NewMultipartRequest builds the request that PostMultipart sends.
func (s *Server) NewMultipartRequest(target string, fields url.Values, files ...File) *http.Request {
	s.t.Helper()
	contentType, body := encodeMultipart(s.t, fields, files)
	return s.NewRequest(http.MethodPost, target, contentType, body)
}

// NewRequest builds a request to this server, for a test that sets its own headers.
func (s *Server) NewRequest(method, target, contentType string, body []byte) *http.Request {
	s.t.Helper()
	requestURL := s.baseURL + strings.TrimPrefix(target, s.URL)
	request, err := http.NewRequestWithContext(s.t.Context(), method, requestURL, bytes.NewReader(body))
	require.NoError(s.t, err)
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	return request
}

// SendRequest sends request and reads its response.
func (s *Server) SendRequest(request *http.Request) Response {
	s.t.Helper()
	response, err := s.TrySendRequest(request)
	require.NoError(s.t, err)
	return response
}

// TrySendRequest is SendRequest for another goroutine, or for a connection that may fail.
func (s *Server) TrySendRequest(request *http.Request) (Response, error) {
	response, err := s.transport.RoundTrip(request)
	if err != nil {
		return Response{}, err
	}
	body, err := io.ReadAll(response.Body)
	return Response{Status: response.StatusCode, Header: response.Header, Body: string(body), t: s.t}, errors.Join(err, response.Body.Close())
}

func encodeMultipart(t testing.TB, fields url.Values, files []File) (contentType string, body []byte) {
	t.Helper()
	var buffer bytes.Buffer
	writer := multipart.NewWriter(&buffer)
	for name, values := range fields {
		for _, value := range values {
			require.NoError(t, writer.WriteField(name, value))
		}
	}
	for _, file := range files {
		part, err := writer.CreateFormFile(file.FieldName, "upload")
		require.NoError(t, err)
		_, err = part.Write(file.Content)
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())
	return writer.FormDataContentType(), buffer.Bytes()
}
