package api

import (
	"fmt"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"needlebook/server/internal/apperror"
)

const (
	messageRequired = "This is required."
	messageInvalid  = "This value isn't valid."
)

// collectFieldErrors flattens the error tree of the validator. path locates err in the request.
func collectFieldErrors(err error, path []string) []apperror.FieldError {
	switch node := err.(type) { //nolint:errorlint // Each node is visited in turn, so none may be unwrapped.
	case openapi3.MultiError:
		var fields []apperror.FieldError
		for _, child := range node {
			fields = append(fields, collectFieldErrors(child, path)...)
		}
		return fields
	case *openapi3filter.RequestError:
		if node.Parameter == nil {
			return collectFieldErrors(node.Err, path)
		}
		if fields := collectFieldErrors(node.Err, []string{node.Parameter.Name}); len(fields) > 0 {
			return fields
		}
		return []apperror.FieldError{{Field: node.Parameter.Name, Message: messageInvalid}}
	case *openapi3.SchemaError:
		field := strings.Join(slices.Concat(path, node.JSONPointer()), ".")
		return []apperror.FieldError{{Field: field, Message: describeSchemaError(node)}}
	default:
		return nil
	}
}

// describeSchemaError names the violated limit without quoting the submitted value.
func describeSchemaError(schemaErr *openapi3.SchemaError) string {
	schema := schemaErr.Schema
	switch schemaErr.SchemaField {
	case "required":
		return messageRequired
	case "minLength":
		if schema.MinLength == 1 {
			return messageRequired
		}
		return fmt.Sprintf("Use at least %d characters.", schema.MinLength)
	case "maxLength":
		return fmt.Sprintf("Use at most %d characters.", *schema.MaxLength)
	case "minimum":
		return fmt.Sprintf("Use %.0f or more.", *schema.Min)
	case "maximum":
		return fmt.Sprintf("Use %.0f or less.", *schema.Max)
	case "minItems":
		return fmt.Sprintf("Choose at least %d.", schema.MinItems)
	case "maxItems":
		return fmt.Sprintf("The limit is %d.", *schema.MaxItems)
	default:
		return messageInvalid
	}
}
