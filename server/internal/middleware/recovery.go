package middleware

import (
	"fmt"
	"runtime/debug"

	"github.com/gin-gonic/gin"
)

// RecoverPanic hands a panic to writeError as an error with its stack. The log of Gin is off,
// because it prints the path and headers.
func RecoverPanic(writeError func(*gin.Context, error)) gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
		c.Abort()
	})
}
