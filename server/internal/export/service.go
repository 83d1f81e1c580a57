// Package export writes all data of an artist as a ZIP.
package export

// Service writes all data of an artist as a ZIP.
type Service struct{}
