package apperror

import (
	"database/sql/driver"
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
)

// SQLSTATE values with which PostgreSQL refuses NUL or invalid UTF-8 in text and in JSON.
const (
	sqlStateInvalidCharacter        = "22021"
	sqlStateUntranslatableCharacter = "22P05"
)

// sqlStateShutdownPrefix starts the SQLSTATE values with which PostgreSQL ends a connection.
const sqlStateShutdownPrefix = "57P"

// ErrDatabaseUnavailable answers a request that failed for want of a database connection.
var ErrDatabaseUnavailable = New(CodeUnavailable, "Needlebook is unavailable just now. Please try again in a moment.")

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
	if isConnectionFailure(err) {
		return ErrDatabaseUnavailable
	}
	return New(CodeInternal, "Something went wrong on our side. Please try again.")
}

// socketError matches the unexported types in which pgconn wraps a failed read or write.
type socketError interface {
	error
	SafeToRetry() bool
}

func isConnectionFailure(err error) bool {
	_, isConnectErr := errors.AsType[*pgconn.ConnectError](err)
	_, isSocketErr := errors.AsType[socketError](err)
	sqlErr, isSQLErr := errors.AsType[*pgconn.PgError](err)
	isShutdown := isSQLErr && strings.HasPrefix(sqlErr.Code, sqlStateShutdownPrefix)
	return isConnectErr || isSocketErr || isShutdown || errors.Is(err, driver.ErrBadConn)
}
