package main

import (
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/app"
	"needlebook/server/internal/contract"
	"needlebook/server/test/testdatabase"
)

// devServer is the dev entry point, running on a port and a database of its own.
type devServer struct {
	t   *testing.T
	url string
	// header is sent with each request.
	header http.Header
}

type response struct {
	status int
	header http.Header
	body   string
}

type deliveryItem struct {
	ID, Channel, To, Body, ReplyTo, ProviderID string
}

func startServer(t *testing.T) *devServer {
	t.Helper()
	databaseURL := testdatabase.Create(t)
	listener, err := app.Listen(t.Context(), "127.0.0.1:0")
	require.NoError(t, err)
	parsed := options{environment: map[string]string{"DATABASE_URL": databaseURL, "DATABASE_MAX_CONNECTIONS": "4", "MEDIA_DIR": t.TempDir()}}
	var group sync.WaitGroup
	group.Go(func() {
		if err := runServer(t.Context(), listener, parsed); err != nil {
			t.Error(errors.Join(err, listener.Close()))
		}
	})
	t.Cleanup(group.Wait)
	return &devServer{t: t, url: "http://" + listener.Addr().String(), header: http.Header{"Content-Type": {"application/json"}}}
}

func (s *devServer) sendText(method, path, body string) response {
	s.t.Helper()
	request, err := http.NewRequestWithContext(s.t.Context(), method, s.url+path, strings.NewReader(body))
	require.NoError(s.t, err)
	request.Header = s.header.Clone()
	httpResponse, err := http.DefaultClient.Do(request)
	require.NoError(s.t, err)
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(s.t, errors.Join(err, httpResponse.Body.Close()))
	return response{status: httpResponse.StatusCode, header: httpResponse.Header, body: string(responseBody)}
}

// sendJSON requires a 2xx response, and decodes its body into result unless that is nil.
func (s *devServer) sendJSON(method, path string, body gin.H, result any) {
	s.t.Helper()
	var encodedBody strings.Builder
	if body != nil {
		require.NoError(s.t, json.NewEncoder(&encodedBody).Encode(body))
	}
	received := s.sendText(method, path, encodedBody.String())
	require.Less(s.t, received.status, http.StatusMultipleChoices, received.body)
	if result != nil {
		require.NoError(s.t, json.Unmarshal([]byte(received.body), result))
	}
}

func (s *devServer) setClock(now string) {
	s.t.Helper()
	s.sendJSON(http.MethodPut, "/dev/clock", gin.H{"now": now}, nil)
}

func (s *devServer) listDeliveries() []deliveryItem {
	s.t.Helper()
	var list struct{ Items []deliveryItem }
	s.sendJSON(http.MethodGet, "/dev/deliveries", nil, &list)
	return list.Items
}

// createThread signs up an artist at 07:00 on 1 June 2027, books a client on channel without a
// message, and returns the path of the messages.
func (s *devServer) createThread(channel string) string {
	s.t.Helper()
	s.setClock("2027-06-01T07:00:00Z")
	var tokens contract.TokenPair
	s.sendJSON(http.MethodPost, "/api/v1/auth/sign-up", gin.H{"email": "noor@example.com", "password": "correct horse"}, &tokens)
	s.header.Set("Authorization", "Bearer "+tokens.AccessToken)
	s.sendJSON(http.MethodPost, "/api/v1/profile", gin.H{"displayName": "Ink Lab", "handle": "ink-lab", "timezone": "Europe/Berlin"}, nil)
	var request contract.BookingRequest
	s.sendJSON(http.MethodPost, "/api/v1/requests", gin.H{
		"startAt": "2027-07-05T08:00:00Z", "durationMin": 60, "notifyClient": false,
		"client": gin.H{
			"name": "Maya Okafor", "email": "maya@example.com", "whatsappNumber": "+4915112345678",
			"hasWhatsappConsent": true, "preferredChannel": channel,
		},
	}, &request)
	s.setClock("2027-06-01T07:01:00Z")
	return "/api/v1/requests/" + request.ID.String() + "/messages"
}

// deliverMessage sends "Hello" to the client at 07:01 and returns the latest delivery at 07:02.
func (s *devServer) deliverMessage(messagesPath string) deliveryItem {
	s.t.Helper()
	s.sendJSON(http.MethodPost, messagesPath, gin.H{"body": "Hello"}, nil)
	s.setClock("2027-06-01T07:02:00Z")
	deliveries := s.listDeliveries()
	return deliveries[len(deliveries)-1]
}

func (s *devServer) getLatestMessage(messagesPath string) contract.Message {
	s.t.Helper()
	var page contract.MessagePage
	s.sendJSON(http.MethodGet, messagesPath, nil, &page)
	return page.Items[0]
}
