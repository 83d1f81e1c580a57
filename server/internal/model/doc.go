// Package model declares the rows of the database. Its types hold no business rules and are
// never encoded as API responses.
package model
