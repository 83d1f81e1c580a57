package apperror

import (
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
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

// ErrDatabaseUnavailable answers a request that failed because it had no database connection.
var ErrDatabaseUnavailable = New(CodeUnavailable, "Needlebook is unavailable just now. Please try again in a moment.")

var errUploadInterrupted = New(CodeMalformedRequest, "The upload was interrupted. Please try again.")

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

// IsServerFault reports whether err is a failure of the server, and not a refusal of the caller.
func IsServerFault(err error) bool {
	return err != nil && Classify(err).Code.HTTPStatus() >= http.StatusInternalServerError
}

// ClassifyUploadError returns the refusal for err, a failure to read an uploaded file.
func ClassifyUploadError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return Classify(err)
	}
	return fmt.Errorf("%w: read upload: %w", errUploadInterrupted, err)
}

// socketError matches the unexported types in which pgconn wraps a failed read or write.
type socketError interface {
	error
	SafeToRetry() bool
}

func isConnectionFailure(err error) bool {
	_, isConnectErr := errors.AsType[*pgconn.ConnectError](err)
	_, isSocketErr := errors.AsType[socketError](err)
	_, isNetworkErr := errors.AsType[*net.OpError](err)
	sqlErr, isSQLErr := errors.AsType[*pgconn.PgError](err)
	isShutdown := isSQLErr && strings.HasPrefix(sqlErr.Code, sqlStateShutdownPrefix)
	// pgconn returns the bare read error when a connection ends during a statement.
	isInterrupted := isNetworkErr || errors.Is(err, io.ErrUnexpectedEOF)
	return isConnectErr || isSocketErr || isShutdown || isInterrupted || errors.Is(err, driver.ErrBadConn)
}
