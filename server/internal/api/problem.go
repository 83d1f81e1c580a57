package api

import (
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/contract"
)

var errMalformedRequest = apperror.New(apperror.CodeMalformedRequest, "The request could not be read.")

// WriteProblem answers with the RFC 9457 form of err, and logs err if it is not a refusal.
func WriteProblem(c *gin.Context, err error) {
	refusal := apperror.Classify(err)
	status := refusal.Code.HTTPStatus()
	if apperror.IsServerFault(err) && c.Request.Context().Err() == nil {
		slog.ErrorContext(c.Request.Context(), "operation failed", "route", c.FullPath(), "error", err)
	}

	problem := contract.Problem{
		Type:   "about:blank",
		Title:  http.StatusText(status),
		Status: status,
		Code:   string(refusal.Code),
		Detail: refusal.Detail,
	}
	if len(refusal.Fields) > 0 {
		problem.Errors = new(mapSlice(refusal.Fields, func(field apperror.FieldError) contract.FieldError {
			return contract.FieldError(field)
		}))
	}
	c.Header("Content-Type", "application/problem+json")
	c.AbortWithStatusJSON(status, problem)
}
