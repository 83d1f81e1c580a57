// Package inbound matches the replies of clients to requests.
package inbound

// Service matches the replies of clients to requests.
type Service struct{}
