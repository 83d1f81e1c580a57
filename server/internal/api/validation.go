package api

import (
	"errors"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"needlebook/server/internal/apperror"
)

const (
	maxFieldErrorCount = 100
	maxJSONBodyBytes   = 1 << 20
	// maxUploadBodyBytes is a 10 MB file and its multipart framing.
	maxUploadBodyBytes = 10<<20 + 16<<10
)

// indexRoutes keys the operations of spec by method and Gin path, as in "GET /api/v1/blocks/:id".
func indexRoutes(spec *openapi3.T) map[string]*routers.Route {
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	routes := map[string]*routers.Route{}
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes[method+" "+BasePath+toGinPath.Replace(path)] = &routers.Route{
				Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: operation,
			}
		}
	}
	return routes
}

// enforceContract authenticates a request and validates it against its operation.
func (s *Server) enforceContract(routes map[string]*routers.Route) gin.HandlerFunc {
	return func(c *gin.Context) {
		c.Header("Cache-Control", "no-store")
		route := routes[c.Request.Method+" "+c.FullPath()]
		if err := s.authenticate(c, route.Operation); err != nil {
			WriteProblem(c, err)
			return
		}
		if err := validateRequest(c, route); err != nil {
			WriteProblem(c, err)
		}
	}
}

func validateRequest(c *gin.Context, route *routers.Route) error {
	body := route.Operation.RequestBody
	isUpload := body != nil && body.Value.Content["multipart/form-data"] != nil
	maxBodyBytes := int64(maxJSONBodyBytes)
	if isUpload {
		maxBodyBytes = maxUploadBodyBytes
	}
	if c.Request.ContentLength > maxBodyBytes {
		return &http.MaxBytesError{Limit: maxBodyBytes}
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)

	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParams,
		Route:      route,
		Options: &openapi3filter.Options{
			AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
			ExcludeRequestBody: isUpload,
			MultiError:         true,
		},
	})
	if err == nil {
		return validateStorableText(c.Request, body != nil && !isUpload)
	}

	// The text of err quotes the submitted values, passwords too, so err itself goes no further.
	if sizeErr, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return sizeErr
	}
	if fields := collectFieldErrors(err, nil); len(fields) > 0 {
		return apperror.NewValidationError(fields[:min(len(fields), maxFieldErrorCount)])
	}
	return errMalformedRequest
}
