package middleware

import (
	"fmt"
	"io"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"
)

// minCompressedBytes is about one TCP segment, below which compression saves no packet.
const minCompressedBytes = 1400

// compressingWriter sends the body through compressor, and leaves the status to Gin.
type compressingWriter struct {
	gin.ResponseWriter
	compressor io.Writer
}

func (w compressingWriter) Write(data []byte) (int, error) { return w.compressor.Write(data) }

func (w compressingWriter) WriteString(text string) (int, error) {
	return io.WriteString(w.compressor, text)
}

// NewCompression returns a handler that gzips responses of at least minCompressedBytes.
func NewCompression() (gin.HandlerFunc, error) {
	wrapHandler, err := gzhttp.NewWrapper(
		gzhttp.MinSize(minCompressedBytes), gzhttp.CompressionLevel(gzip.BestSpeed), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, fmt.Errorf("configure compression: %w", err)
	}
	return func(c *gin.Context) {
		writer := c.Writer
		defer func() { c.Writer = writer }()
		wrapHandler(http.HandlerFunc(func(compressor http.ResponseWriter, _ *http.Request) {
			c.Writer = compressingWriter{ResponseWriter: writer, compressor: compressor}
			c.Next()
		}))(writer, c.Request)
	}, nil
}
