// Package apperror declares the errors whose text is safe to show to artists and clients.
package apperror

import "errors"

// FieldError is a refusal of one input field.
type FieldError struct {
	Field   string
	Message string
}

// Error is a refusal with a machine-readable code and a sentence for the user.
type Error struct {
	Code   Code
	Detail string
	Fields []FieldError
}

// ErrNotFound answers an unknown ID and the ID of another artist alike.
var ErrNotFound = New(CodeNotFound, "We couldn't find that. It may have been deleted.")

// New returns a refusal. detail is shown to the user as it is.
func New(code Code, detail string) *Error {
	return &Error{Code: code, Detail: detail}
}

// NewFieldError returns a validation refusal of one field.
func NewFieldError(field, message string) *Error {
	return NewValidationError([]FieldError{{Field: field, Message: message}})
}

// NewValidationError returns a refusal of fields, which must not be empty.
func NewValidationError(fields []FieldError) *Error {
	return &Error{Code: CodeValidation, Detail: fields[0].Message, Fields: fields}
}

// HasCode reports whether err wraps a refusal with code.
func HasCode(err error, code Code) bool {
	refusal, ok := errors.AsType[*Error](err)
	return ok && refusal.Code == code
}

// Error returns the code alone, because Detail can quote user input and errors are logged.
func (e *Error) Error() string { return string(e.Code) }
