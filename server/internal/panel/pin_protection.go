package panel

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/database"
)

// A kiosk can be signed in as the owner, so the rules in this file keep the editor from being a way
// around a PIN.

// protection holds the PIN-protected tiles, on any panel, of a set of devices and scenes.
type protection struct {
	tiles      []database.Tile
	references references
}

// loadProtection reads the protection of the targets of tiles.
func (e *edit) loadProtection(ctx context.Context, tiles []database.Tile) (protection, error) {
	targetIDs := make([]uuid.UUID, len(tiles))
	for index, tile := range tiles {
		targetIDs[index] = getTarget(tile).id
	}
	protectedTiles, err := e.queries.ListProtectedTiles(ctx, targetIDs)
	if err != nil || len(protectedTiles) == 0 {
		return protection{}, err
	}
	references, err := loadReferences(ctx, e.queries, protectedTiles, nil)
	return protection{tiles: protectedTiles, references: references}, err
}

// findPINSource returns the other tile whose PIN guards the device or scene that tile controls. A
// device can have several controls with different PINs, so a tile for the same control is preferred.
func (p protection) findPINSource(tile database.Tile) (database.Tile, bool) {
	tileTarget := getTarget(tile)
	var candidates []database.Tile
	for _, other := range p.tiles {
		if other.ID != tile.ID && getTarget(other).id == tileTarget.id && p.canControl(other) {
			candidates = append(candidates, other)
		}
	}
	if len(candidates) == 0 || !p.canControl(tile) {
		return database.Tile{}, false
	}
	index := slices.IndexFunc(candidates, func(other database.Tile) bool { return getTarget(other) == tileTarget })
	return candidates[max(index, 0)], true
}

func (p protection) canControl(tile database.Tile) bool {
	return tile.Kind == api.TileKindScene || p.references.findOption(tile).IsControl()
}

// fillMissingPIN gives an unprotected tile the PIN that guards its target, if there is one.
func (p protection) fillMissingPIN(tile *database.Tile) {
	if source, isFound := p.findPINSource(*tile); isFound && !isProtected(*tile) {
		copyPIN(tile, source)
	}
}

// applyPINRules sets the PIN of tile, which was previous until change was applied to its other fields.
func (e *edit) applyPINRules(ctx context.Context, tile *database.Tile, previous database.Tile, change tileChange) error {
	// The source of a copy can be unprotected because it predates its target's PIN.
	hasNewTarget := getTarget(*tile) != getTarget(previous) || (change.isCreation && !isProtected(previous))
	if !hasNewTarget && !change.PIN.IsSpecified() {
		return nil
	}
	if err := e.requirePINAuthority(ctx, previous); err != nil {
		return err
	}
	if hasNewTarget {
		if err := e.inheritTargetPIN(ctx, tile, change); err != nil {
			return err
		}
	}
	if change.PIN.IsSpecified() {
		copyPIN(tile, database.Tile{PINHash: change.pinHash, PINLength: change.pinLength})
	}
	return nil
}

// inheritTargetPIN replaces the PIN of tile with the one that guards its target, if there is one. A
// change that overrides that PIN needs a recent sign-in.
func (e *edit) inheritTargetPIN(ctx context.Context, tile *database.Tile, change tileChange) error {
	protection, err := e.loadProtection(ctx, []database.Tile{*tile})
	if err != nil {
		return err
	}
	source, isFound := protection.findPINSource(*tile)
	if !isFound {
		return nil
	}
	copyPIN(tile, source)
	if change.PIN.IsSpecified() {
		return e.principal.RequireRecentSignIn(e.now)
	}
	return nil
}

// requirePINAuthority returns a pinRequired error if tile is protected, unless the session holds its
// grant or has signed in recently.
func (e *edit) requirePINAuthority(ctx context.Context, tile database.Tile) error {
	if !isProtected(tile) || e.principal.HasRecentSignIn(e.now) {
		return nil
	}
	hasGrant, err := e.queries.HasPINGrant(ctx, database.HasPINGrantParams{TileID: tile.ID, SessionID: e.principal.SessionID, Now: e.now})
	if err != nil {
		return fmt.Errorf("check PIN grant of tile %s: %w", tile.ID, err)
	}
	if !hasGrant {
		return apperror.New(api.ErrorCodePINRequired, "this change to tile %s needs its PIN grant or a recent sign-in", tile.ID)
	}
	return nil
}

// copyPIN includes the failed attempts and the lockout, so that a copy allows no extra guesses.
func copyPIN(tile *database.Tile, source database.Tile) {
	tile.PINHash, tile.PINLength = source.PINHash, source.PINLength
	tile.FailedAttemptCount, tile.PINLockedUntil = source.FailedAttemptCount, source.PINLockedUntil
}

func isProtected(tile database.Tile) bool {
	return tile.PINHash != nil
}

func hasSamePIN(a, b database.Tile) bool {
	return getOrDefault(a.PINHash, "") == getOrDefault(b.PINHash, "")
}
