package device

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/database"
	"tilelight/server/internal/hub"
)

// sceneCommand is the command name under which a scene's execution is logged.
const sceneCommand = "execute"

// ListScenes returns the scenes that one of the principal's locations currently has.
func (s *Service) ListScenes(ctx context.Context, principal access.Principal, locationID uuid.UUID) (api.SceneList, error) {
	if err := s.Access.RequireLocationOwner(ctx, principal, locationID); err != nil {
		return api.SceneList{}, err
	}
	rows, err := s.DB.ListPresentScenes(ctx, locationID)
	if err != nil {
		return api.SceneList{}, fmt.Errorf("list scenes of location %s: %w", locationID, err)
	}
	scenes := make([]api.Scene, len(rows))
	for index, row := range rows {
		scenes[index] = api.Scene{ID: row.ID, Name: row.Name}
	}
	return api.SceneList{Items: scenes}, nil
}

// ExecuteScene runs sceneID if the tile that request names permits it, and logs the attempt.
func (s *Service) ExecuteScene(ctx context.Context, principal access.Principal, sceneID uuid.UUID, request api.SceneExecution) error {
	current, err := s.beginAttempt(ctx, principal, request.TileID)
	if err != nil {
		return err
	}
	scene, err := s.DB.GetLocationScene(ctx, database.GetLocationSceneParams{ID: sceneID, LocationID: current.location.ID})
	if database.IsNoRows(err) {
		return apperror.NotFound("scene")
	}
	if err != nil {
		return fmt.Errorf("get scene %s: %w", sceneID, err)
	}
	current.log.SceneID, current.log.TargetLabel, current.log.Command = &scene.ID, scene.Name, sceneCommand

	if err := s.checkScene(current.grant, scene); err != nil {
		return s.logAttempt(ctx, current, err)
	}
	return s.sendAttempt(ctx, current, func(ctx context.Context, token hub.Token) error {
		return s.Hub.ExecuteScene(ctx, token, scene.HubSceneID)
	})
}

func (s *Service) checkScene(grant access.TileGrant, scene database.Scene) error {
	if grant.Tile.SceneID == nil || *grant.Tile.SceneID != scene.ID {
		return apperror.NotFound("scene")
	}
	if err := grant.RequireControl(s.Clock.Now()); err != nil {
		return err
	}
	if scene.IsRemoved {
		return newRemovedTargetError()
	}
	return nil
}

// StoreScenes makes scenes the location's current ones. Other scenes are kept and marked as removed.
func StoreScenes(ctx context.Context, queries *database.Queries, locationID uuid.UUID, scenes []hub.Scene) error {
	hubSceneIDs, names := make([]string, len(scenes)), make([]string, len(scenes))
	for index, scene := range scenes {
		hubSceneIDs[index], names[index] = scene.ID, scene.Name
	}
	return queries.ReplaceScenes(ctx, database.ReplaceScenesParams{LocationID: locationID, HubSceneIDs: hubSceneIDs, Names: names})
}
