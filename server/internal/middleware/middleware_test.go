package middleware_test

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/api"
	"needlebook/server/internal/logging"
	"needlebook/server/internal/middleware"
)

// serveLoggedRequest runs handler behind the middleware, at a URL that holds a token and a name.
func serveLoggedRequest(t *testing.T, handler gin.HandlerFunc) (response *httptest.ResponseRecorder, logText string) {
	t.Helper()
	var output strings.Builder
	logger := logging.NewLogger(slog.NewTextHandler(&output, nil))
	durations := prometheus.NewHistogramVec(prometheus.HistogramOpts{Name: "duration"}, []string{"route", "status"})
	router := gin.New()
	router.Use(middleware.AssignRequestID, middleware.RecordAccess(logger, durations), middleware.RecoverPanic(api.WriteProblem))
	router.GET("/offers/:token", handler)

	response = httptest.NewRecorder()
	router.ServeHTTP(response, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/offers/secret-token?search=Maya", nil))
	return response, output.String()
}

func respondNoContent(c *gin.Context) { c.Status(http.StatusNoContent) }

func TestRecordAccess_LogsRoutePatternInPlaceOfURL(t *testing.T) {
	t.Parallel()

	_, logText := serveLoggedRequest(t, respondNoContent)

	assert.Contains(t, logText, `route="GET /offers/:token" status=204`)
	assert.NotRegexp(t, "secret-token|Maya", logText)
}

func TestAssignRequestID_GivesResponseAndLogSameID(t *testing.T) {
	t.Parallel()

	response, logText := serveLoggedRequest(t, respondNoContent)

	assert.Contains(t, logText, "httpRequestId="+response.Header().Get("X-Request-Id")+"\n")
}

func TestRecoverPanic_AnswersWithoutPanicValue(t *testing.T) {
	t.Parallel()

	response, _ := serveLoggedRequest(t, func(*gin.Context) { panic("internal state") })

	assert.Equal(t, http.StatusInternalServerError, response.Code)
	assert.NotContains(t, response.Body.String(), "internal state")
}
