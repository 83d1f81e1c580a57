// Package client keeps the clients of each artist and their opt-outs.
package client

// Service keeps the clients of each artist and their opt-outs.
type Service struct{}
