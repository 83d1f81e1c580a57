// Package middleware holds the handlers that wrap every route.
package middleware

import (
	"github.com/gin-gonic/gin"

	"needlebook/server/internal/logging"
	"needlebook/server/internal/token"
)

// AssignRequestID gives a request an ID, which its response and its log records carry.
func AssignRequestID(c *gin.Context) {
	requestID := token.Generate()
	c.Header("X-Request-Id", requestID)
	c.Request = c.Request.WithContext(logging.WithRequestID(c.Request.Context(), requestID))
}
