// Package whatsappserver is a local HTTP server that enforces the documented shapes, limits and
// 24-hour window of the WhatsApp Cloud API.
package whatsappserver

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/config"
	"needlebook/server/internal/token"
)

const (
	accessToken    = "test-access-token"
	phoneNumberID  = "1234567890"
	maxUploadBytes = 5 << 20
)

type object = map[string]any

// Server is a running Cloud API.
type Server struct {
	Settings config.Whatsapp
	// Messages receives each accepted message.
	Messages chan Message
	// IsWindowOpen allows messages other than templates.
	IsWindowOpen atomic.Bool
	// ErrorCode, unless 0, is the answer to every request.
	ErrorCode atomic.Int64

	t         testing.TB
	mutex     sync.Mutex
	mediaByID map[string][]byte
}

// Start runs a server until t ends.
func Start(t testing.TB) *Server {
	server := &Server{Messages: make(chan Message, 100), t: t, mediaByID: map[string][]byte{}}
	routes := http.NewServeMux()
	routes.HandleFunc("POST /"+phoneNumberID+"/messages", server.handleMessage)
	routes.HandleFunc("POST /"+phoneNumberID+"/media", server.handleUpload)
	routes.HandleFunc("GET /{mediaID}", server.handleMediaLookup)
	routes.HandleFunc("GET /files/{mediaID}", server.handleDownload)

	httpServer := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		switch errorCode := server.ErrorCode.Load(); {
		case request.Header.Get("Authorization") != "Bearer "+accessToken:
			server.writeError(writer, 190)
		case errorCode != 0:
			server.writeError(writer, int(errorCode))
		default:
			routes.ServeHTTP(writer, request)
		}
	}))
	t.Cleanup(httpServer.Close)
	server.Settings = config.Whatsapp{
		APIURL:           httpServer.URL,
		PhoneNumberID:    phoneNumberID,
		AccessToken:      accessToken,
		TemplateLanguage: "en",
	}
	return server
}

// StoreMedia returns the media ID under which content can be downloaded.
func (s *Server) StoreMedia(content []byte) string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	mediaID := token.Generate()
	s.mediaByID[mediaID] = content
	return mediaID
}

// GetMedia returns nil for an unknown mediaID.
func (s *Server) GetMedia(mediaID string) []byte {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.mediaByID[mediaID]
}

func (s *Server) handleMessage(writer http.ResponseWriter, request *http.Request) {
	var message Message
	decoder := json.NewDecoder(request.Body)
	decoder.DisallowUnknownFields()
	if request.Header.Get("Content-Type") != "application/json" || decoder.Decode(&message) != nil {
		s.writeError(writer, 100)
		return
	}
	if errorCode := s.validateMessage(message); errorCode != 0 {
		s.writeError(writer, errorCode)
		return
	}
	s.Messages <- message
	s.writeJSON(writer, http.StatusOK, object{
		"contacts": []object{{"input": message.To, "wa_id": strings.TrimPrefix(message.To, "+")}},
		"messages": []object{{"id": "wamid." + message.CallbackData}},
	})
}

func (s *Server) handleUpload(writer http.ResponseWriter, request *http.Request) {
	file, header, err := request.FormFile("file")
	if err != nil || request.FormValue("messaging_product") != "whatsapp" {
		s.writeError(writer, 100)
		return
	}
	content, err := io.ReadAll(file)
	contentType := http.DetectContentType(content)
	if err != nil || len(content) > maxUploadBytes ||
		contentType != request.FormValue("type") || contentType != header.Header.Get("Content-Type") {
		s.writeError(writer, 131053)
		return
	}
	s.writeJSON(writer, http.StatusOK, object{"id": s.StoreMedia(content)})
}

func (s *Server) handleMediaLookup(writer http.ResponseWriter, request *http.Request) {
	mediaID := request.PathValue("mediaID")
	content := s.GetMedia(mediaID)
	if content == nil {
		s.writeError(writer, 100)
		return
	}
	s.writeJSON(writer, http.StatusOK, object{"url": "http://" + request.Host + "/files/" + mediaID, "file_size": len(content)})
}

func (s *Server) handleDownload(writer http.ResponseWriter, request *http.Request) {
	http.ServeContent(writer, request, "", time.Time{}, bytes.NewReader(s.GetMedia(request.PathValue("mediaID"))))
}

func (s *Server) writeError(writer http.ResponseWriter, errorCode int) {
	s.writeJSON(writer, http.StatusBadRequest, object{"error": object{"code": errorCode, "message": "Refused"}})
}

func (s *Server) writeJSON(writer http.ResponseWriter, statusCode int, body object) {
	writer.WriteHeader(statusCode)
	assert.NoError(s.t, json.NewEncoder(writer).Encode(body))
}
