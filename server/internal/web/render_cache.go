package web

import (
	"bytes"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"strings"
	"sync"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzip"
)

// renderCacheSize is a number of pages. A typical one is 10 kB when compressed.
const renderCacheSize = 1024

// pageHash identifies everything that a template can read of a page.
type pageHash [sha256.Size]byte

// gzipWriters reuses compressors, each of which allocates about 1 MB.
var gzipWriters sync.Pool

// renderCachedPage is renderPage for a route outside the gzip middleware. The compressed HTML is
// cached by the hash of content, which the caller has just loaded, so it is never stale.
func (h *Handler) renderCachedPage(c *gin.Context, status int, content page) error {
	c.Writer.Header().Add("Vary", "Accept-Encoding")
	if !strings.Contains(c.GetHeader("Accept-Encoding"), "gzip") {
		return h.renderPage(c, status, content)
	}
	encodedContent, err := json.Marshal(content)
	if err != nil {
		return fmt.Errorf("hash input of template %q: %w", content.Template, err)
	}
	hash := sha256.Sum256(encodedContent)
	body, isCached := h.renderCache.Get(hash)
	if !isCached {
		if body, err = h.compressPage(content); err != nil {
			return err
		}
		h.renderCache.Add(hash, body)
	}
	c.Header("Content-Encoding", "gzip")
	h.writePage(c, status, content, body)
	return nil
}

func (h *Handler) compressPage(content page) ([]byte, error) {
	body, err := h.executeTemplate(content)
	if err != nil {
		return nil, err
	}
	writer, isPooled := gzipWriters.Get().(*gzip.Writer)
	if !isPooled {
		if writer, err = gzip.NewWriterLevel(nil, gzip.BestSpeed); err != nil {
			return nil, fmt.Errorf("create gzip writer: %w", err)
		}
	}
	defer gzipWriters.Put(writer)

	var compressed bytes.Buffer
	writer.Reset(&compressed)
	_, err = writer.Write(body)
	if err := errors.Join(err, writer.Close()); err != nil {
		return nil, fmt.Errorf("compress template %q: %w", content.Template, err)
	}
	return compressed.Bytes(), nil
}
