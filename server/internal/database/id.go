package database

import "github.com/google/uuid"

// NewID returns a row ID. IDs from one process sort in the order of their creation.
func NewID() uuid.UUID { return uuid.Must(uuid.NewV7()) }

// ResolveID returns the client-generated requestedID, or a new ID when it is nil.
func ResolveID(requestedID *uuid.UUID) uuid.UUID {
	if requestedID == nil || *requestedID == uuid.Nil {
		return NewID()
	}
	return *requestedID
}
