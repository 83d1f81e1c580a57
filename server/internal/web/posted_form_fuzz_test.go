package web

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"

	"needlebook/server/internal/apperror"
)

func FuzzReadForm_ReadsOrRefusesBody(f *testing.F) {
	gin.SetMode(gin.ReleaseMode)
	f.Add("--b\r\nContent-Disposition: form-data; name=\"stored.photos\"\r\n\r\nid.signature\r\n--b--\r\n")
	f.Fuzz(func(t *testing.T, body string) {
		c, _ := gin.CreateTestContext(httptest.NewRecorder())
		c.Request = httptest.NewRequestWithContext(t.Context(), http.MethodPost, "/", strings.NewReader(body))
		c.Request.Header.Set("Content-Type", "multipart/form-data; boundary=b")

		posted, err := new(Handler).readForm(c, uploadPolicy{})

		assert.False(t, apperror.IsServerFault(err))
		assert.Empty(t, posted.ImageIDsByField)
	})
}
