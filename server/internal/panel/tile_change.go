package panel

import (
	"context"
	"strings"

	"tilelight/server/api"
	"tilelight/server/internal/database"
	"tilelight/server/internal/theme"
)

// tileChange is a tile update with its PIN hashed.
type tileChange struct {
	api.TileUpdate
	isCreation bool
	// pinHash and pinLength are nil unless the update sets a PIN.
	pinHash   *string
	pinLength *int
}

// prepareChange runs before the transaction, so that no lock is held while the PIN is hashed.
func (s *Service) prepareChange(update api.TileUpdate) (tileChange, error) {
	pin := applyNullable(update.PIN, nil)
	if pin == nil {
		return tileChange{TileUpdate: update}, nil
	}
	hash, err := s.hashPIN(*pin)
	return tileChange{TileUpdate: update, pinHash: &hash, pinLength: new(len(*pin))}, err
}

// applyChange applies change to tile, which is a stored tile, the source of a copy, or empty.
func (e *edit) applyChange(ctx context.Context, tile *database.Tile, change tileChange) error {
	previous := *tile
	tile.X = getOrDefault(change.X, tile.X)
	tile.Y = getOrDefault(change.Y, tile.Y)
	tile.W = getOrDefault(change.W, tile.W)
	tile.H = getOrDefault(change.H, tile.H)
	tile.IconID = getOrDefault(change.IconID, tile.IconID)
	tile.Label = normalizeLabel(applyNullable(change.Label, tile.Label))
	tile.ColorOverride = theme.NormalizeOptionalColor(applyNullable(change.ColorOverride, tile.ColorOverride))
	if err := e.applyTarget(ctx, tile, change.TileUpdate); err != nil {
		return err
	}
	return e.applyPINRules(ctx, tile, previous, change)
}

// normalizeLabel returns nil, which selects the default label, for a blank one.
func normalizeLabel(label *string) *string {
	trimmed := strings.TrimSpace(getOrDefault(label, ""))
	if trimmed == "" {
		return nil
	}
	return &trimmed
}
