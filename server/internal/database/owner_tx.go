package database

import (
	"context"
	"fmt"

	"github.com/google/uuid"
)

// RunInOwnerTx is RunInTx with the row of user ownerID locked. One owner's transactions run one at a
// time, so per-account limits hold and edits of several panels cannot deadlock.
func (db *DB) RunInOwnerTx(ctx context.Context, ownerID uuid.UUID, run func(queries *Queries) error) error {
	return db.RunInTx(ctx, func(queries *Queries) error {
		if err := queries.LockOwner(ctx, ownerID); err != nil {
			return fmt.Errorf("lock user %s: %w", ownerID, err)
		}
		return run(queries)
	})
}
