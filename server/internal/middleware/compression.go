package middleware

import (
	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"
)

// minCompressedBytes is about one TCP segment, below which compression saves no packet.
const minCompressedBytes = 1400

// CompressText gzips the responses of a route group that serves text.
func CompressText() gin.HandlerFunc {
	return gzip.Gzip(gzip.BestSpeed, gzip.WithMinLength(minCompressedBytes))
}
