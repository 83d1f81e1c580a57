package main

import (
	"net"
	"net/http"
	"net/url"

	"github.com/gin-gonic/gin"
)

// requireLoopback refuses other machines. The Host check stops a web page that rebinds its own
// domain to loopback, and the header check stops a tunnel or proxy on this machine.
func requireLoopback(c *gin.Context) {
	if !isLoopbackHost(c.RemoteIP()) || !isLoopbackOrigin("http://"+c.Request.Host) || c.GetHeader("X-Forwarded-For") != "" {
		c.String(http.StatusForbidden, "The dev controls answer only on localhost.\n")
		c.Abort()
	}
}

// isSocketOriginAllowed adds the browser preview to the default check of the WebSocket library.
func isSocketOriginAllowed(request *http.Request) bool {
	origin := request.Header.Get("Origin")
	originURL, err := url.Parse(origin)
	return origin == "" || isLoopbackOrigin(origin) || (err == nil && originURL.Host == request.Host)
}

func isLoopbackOrigin(origin string) bool {
	originURL, err := url.Parse(origin)
	return err == nil && isLoopbackHost(originURL.Hostname())
}

func isLoopbackHost(host string) bool { return host == "localhost" || net.ParseIP(host).IsLoopback() }
