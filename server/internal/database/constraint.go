package database

import (
	"errors"

	"github.com/jackc/pgx/v5/pgconn"
)

// ViolatesConstraint reports whether err is a violation of the named constraint or unique index.
func ViolatesConstraint(err error, constraintName string) bool {
	sqlErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && sqlErr.ConstraintName == constraintName
}
