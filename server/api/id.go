package api

import "github.com/google/uuid"

// ResolveID returns a create request's client-generated id, or a new id if it has none.
func ResolveID(clientID *uuid.UUID) uuid.UUID {
	if clientID != nil {
		return *clientID
	}
	return uuid.New()
}
