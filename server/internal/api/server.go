// Package api implements the JSON operations of the contract. A handler decodes its request,
// calls one service method and encodes the result.
package api

import (
	"fmt"

	"github.com/gin-gonic/gin"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/service"
)

// BasePath is the prefix of every operation.
const BasePath = "/api/v1"

// Server implements contract.StrictServerInterface.
type Server struct {
	*service.Set
}

// RegisterRoutes adds every operation of the contract to router.
func (s *Server) RegisterRoutes(router gin.IRouter) error {
	spec, err := contract.LoadSpec()
	if err != nil {
		return fmt.Errorf("load OpenAPI contract: %w", err)
	}
	handler := contract.NewStrictHandlerWithOptions(s, []contract.StrictMiddlewareFunc{copyContext},
		contract.StrictGinServerOptions{
			RequestErrorHandlerFunc:  func(c *gin.Context, _ error) { WriteProblem(c, errMalformedRequest) },
			HandlerErrorFunc:         WriteProblem,
			ResponseErrorHandlerFunc: WriteProblem,
		})
	group := router.Group(BasePath, s.enforceContract(indexRoutes(spec)))
	contract.RegisterHandlersWithOptions(group, handler, contract.GinServerOptions{
		ErrorHandler: func(c *gin.Context, _ error, _ int) { WriteProblem(c, errMalformedRequest) },
	})
	return nil
}

// copyContext hands handlers a copy, because Gin reuses its context while database/sql may
// still be watching it.
func copyContext(next contract.StrictHandlerFunc, _ string) contract.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) { return next(c.Copy(), request) }
}
