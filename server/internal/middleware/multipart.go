package middleware

import (
	"log/slog"

	"github.com/gin-gonic/gin"
)

// RemoveMultipartFiles deletes the temporary files of a parsed multipart form. net/http does so
// only for the original request, which AssignRequestID replaces with a copy.
func RemoveMultipartFiles(c *gin.Context) {
	c.Next()
	if c.Request.MultipartForm == nil {
		return
	}
	if err := c.Request.MultipartForm.RemoveAll(); err != nil {
		slog.ErrorContext(c.Request.Context(), "temporary upload files were not removed", "error", err)
	}
}
