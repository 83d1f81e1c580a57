package middleware

import "github.com/gin-gonic/gin"

// SetSecurityHeaders requires HTTPS and keeps the tokens in page URLs from other sites. Its content
// security policy allows nothing; a page replaces it with one that names its own assets.
func SetSecurityHeaders(c *gin.Context) {
	c.Header("Strict-Transport-Security", "max-age=63072000; includeSubDomains")
	c.Header("Content-Security-Policy", "default-src 'none'; frame-ancestors 'none'")
	c.Header("Referrer-Policy", "same-origin")
	c.Header("X-Content-Type-Options", "nosniff")
}
