package middleware

import (
	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"
)

// minCompressedBytes is about one TCP segment, below which compression saves no packet.
const minCompressedBytes = 1400

// CompressText gzips responses other than photos, archives, fonts and sockets.
func CompressText() gin.HandlerFunc {
	return gzip.Gzip(gzip.BestSpeed,
		gzip.WithMinLength(minCompressedBytes),
		gzip.WithExcludedPaths([]string{"/media/", "/exports/"}),
		gzip.WithExcludedExtensions([]string{".woff2", ".png", ".jpg", ".webp", ".ico"}),
	)
}
