package middleware

import (
	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"
)

// minCompressedBytes is about one TCP segment, below which compression saves no packet.
const minCompressedBytes = 1400

// CompressJSON gzips the responses of the API. Its handlers must not set Content-Length: the library
// would label a short response as compressed.
func CompressJSON() gin.HandlerFunc {
	return gzip.Gzip(gzip.BestSpeed, gzip.WithMinLength(minCompressedBytes))
}
