// Package importer imports clients and bookings from spreadsheets.
package importer

// Service imports clients and bookings from spreadsheets.
type Service struct{}
