package apperror

import (
	"errors"
	"fmt"
	"net/http"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
)

// SQLSTATE values with which PostgreSQL refuses NUL or invalid UTF-8 in text and in JSON.
const (
	sqlStateInvalidCharacter        = "22021"
	sqlStateUntranslatableCharacter = "22P05"
)

// Classify returns what the user is told about err. Anything unexpected is CodeInternal.
func Classify(err error) *Error {
	if refusal, ok := errors.AsType[*Error](err); ok {
		return refusal
	}
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return ErrNotFound
	}
	if sizeErr, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return New(CodeTooLarge, fmt.Sprintf("That is too large. The limit is %d MB.", sizeErr.Limit>>20))
	}
	if sqlErr, ok := errors.AsType[*pgconn.PgError](err); ok &&
		(sqlErr.Code == sqlStateInvalidCharacter || sqlErr.Code == sqlStateUntranslatableCharacter) {
		return New(CodeValidation, "The text has an invisible character that can't be saved. Please retype it.")
	}
	return New(CodeInternal, "Something went wrong on our side. Please try again.")
}
