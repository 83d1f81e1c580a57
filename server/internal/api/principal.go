package api

import (
	"context"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/auth"
)

const (
	principalKey = "principal"
	clientIPKey  = "clientIP"
)

var errOnboardingRequired = apperror.New(apperror.CodeOnboardingRequired, "Set up your profile first.")

// authenticate stores the caller of a private operation, or the IP address of a public one, in c.
func (s *Server) authenticate(c *gin.Context, operation *openapi3.Operation) error {
	if operation.Security != nil && len(*operation.Security) == 0 {
		c.Set(clientIPKey, c.ClientIP())
		return nil
	}
	accessToken := strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
	principal, err := s.Auth.Authenticate(c.Request.Context(), accessToken)
	if err != nil {
		return err
	}
	_, isAllowedBeforeOnboarding := operation.Extensions["x-allow-before-onboarding"]
	if principal.ArtistID == uuid.Nil && !isAllowedBeforeOnboarding {
		return errOnboardingRequired
	}
	c.Set(principalKey, principal)
	return nil
}

// getPrincipal returns the caller of a private operation.
func getPrincipal(ctx context.Context) auth.Principal {
	principal, _ := ctx.Value(principalKey).(auth.Principal)
	return principal
}

// getArtistID returns the artist that scopes every query of a private operation.
func getArtistID(ctx context.Context) uuid.UUID { return getPrincipal(ctx).ArtistID }

// getClientIP returns the IP address of the caller of a public operation.
func getClientIP(ctx context.Context) string {
	clientIP, _ := ctx.Value(clientIPKey).(string)
	return clientIP
}
