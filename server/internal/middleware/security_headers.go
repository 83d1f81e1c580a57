package middleware

import "github.com/gin-gonic/gin"

// blob: images are the previews of photos that are not uploaded yet. data: images are CSS icons.
const contentSecurityPolicy = "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; " +
	"img-src 'self' blob: data:; connect-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"

// SetSecurityHeaders requires HTTPS, forbids inline script and style, and keeps the tokens in page
// URLs from other sites.
func SetSecurityHeaders(c *gin.Context) {
	c.Header("Strict-Transport-Security", "max-age=63072000; includeSubDomains")
	c.Header("Content-Security-Policy", contentSecurityPolicy)
	c.Header("Referrer-Policy", "same-origin")
	c.Header("X-Content-Type-Options", "nosniff")
}
