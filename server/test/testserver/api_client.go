package testserver

import (
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/api"
	"needlebook/server/internal/contract"
)

// JSON is the body of a request.
type JSON = map[string]any

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := contract.LoadSpec()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(spec)
})

// APIClient calls the operations under api.BasePath, and validates each response against the contract.
type APIClient struct {
	Server *Server
	// GetAccessToken is nil for a caller who is not signed in.
	GetAccessToken func() string
}

// NewAnonymousClient returns a client without an access token.
func (s *Server) NewAnonymousClient() *APIClient { return &APIClient{Server: s} }

// Get sends a GET request.
func (c *APIClient) Get(path string) Response {
	c.Server.t.Helper()
	return c.callOperation(http.MethodGet, path, "", nil)
}

// Delete sends a DELETE request.
func (c *APIClient) Delete(path string) Response {
	c.Server.t.Helper()
	return c.callOperation(http.MethodDelete, path, "", nil)
}

// Post sends body, which may be nil, as JSON.
func (c *APIClient) Post(path string, body any) Response {
	c.Server.t.Helper()
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends body, which may be nil, as JSON.
func (c *APIClient) Put(path string, body any) Response {
	c.Server.t.Helper()
	return c.SendJSON(http.MethodPut, path, body)
}

// Patch sends body as JSON.
func (c *APIClient) Patch(path string, body any) Response {
	c.Server.t.Helper()
	return c.SendJSON(http.MethodPatch, path, body)
}

// UploadFile posts content as the multipart field named "file".
func (c *APIClient) UploadFile(path string, content []byte) Response {
	c.Server.t.Helper()
	contentType, body := encodeMultipart(c.Server.t, nil, []File{{FieldName: "file", Content: content}})
	return c.callOperation(http.MethodPost, path, contentType, body)
}

// SendJSON sends body, which may be nil, with any method.
func (c *APIClient) SendJSON(method, path string, body any) Response {
	c.Server.t.Helper()
	if body == nil {
		return c.callOperation(method, path, "", nil)
	}
	encodedBody, err := json.Marshal(body)
	require.NoError(c.Server.t, err)
	return c.callOperation(method, path, "application/json", encodedBody)
}

// NewRequest builds an authorised request for the operation at path.
func (c *APIClient) NewRequest(method, path, contentType string, body []byte) *http.Request {
	c.Server.t.Helper()
	request := c.Server.NewRequest(method, api.BasePath+path, contentType, body)
	if c.GetAccessToken != nil {
		request.Header.Set("Authorization", "Bearer "+c.GetAccessToken())
	}
	return request
}

func (c *APIClient) callOperation(method, path, contentType string, body []byte) Response {
	t := c.Server.t
	t.Helper()
	request := c.NewRequest(method, path, contentType, body)
	response := c.Server.SendRequest(request)

	router, err := loadContractRouter()
	require.NoError(t, err)
	relativeRequest := request.Clone(t.Context())
	relativeRequest.URL.Scheme, relativeRequest.URL.Host = "", ""
	route, _, err := router.FindRoute(relativeRequest)
	require.NoError(t, err, "%s %s is not in the contract", method, path)
	require.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(strings.NewReader(response.Body)),
	}), "response %d to %s %s violates the contract", response.Status, method, path)
	return response
}
