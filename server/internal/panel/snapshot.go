package panel

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/connector"
	"tilelight/server/internal/database"
	"tilelight/server/internal/hub"
	"tilelight/server/internal/stream"
	"tilelight/server/internal/theme"
)

// GetSnapshot returns everything that the principal needs to draw a panel.
func (s *Service) GetSnapshot(ctx context.Context, principal access.Principal, panelID uuid.UUID) (api.PanelSnapshot, error) {
	view, err := s.Access.RequireView(ctx, principal, panelID)
	if err != nil {
		return api.PanelSnapshot{}, err
	}
	snapshot, err := s.LoadSnapshot(ctx, view.Audience)
	return snapshot.Body, err
}

// ListTiles returns the tiles of a panel as the principal sees them.
func (s *Service) ListTiles(ctx context.Context, principal access.Principal, panelID uuid.UUID) (api.TileList, error) {
	snapshot, err := s.GetSnapshot(ctx, principal, panelID)
	return api.TileList{Items: snapshot.Tiles}, err
}

// LoadSnapshot implements stream.SnapshotLoader. The number of queries does not depend on the tile count.
func (s *Service) LoadSnapshot(ctx context.Context, audience access.Audience) (stream.Snapshot, error) {
	var snapshot stream.Snapshot
	// With repeatable read, the content is exactly that of the version, so a stream can continue from it.
	options := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	err := pgx.BeginTxFunc(ctx, s.DB.Pool, options, func(tx pgx.Tx) error {
		queries := s.DB.WithTx(tx)
		details, err := queries.GetPanelDetails(ctx, database.GetPanelDetailsParams{ID: audience.PanelID, DefaultThemeID: theme.DefaultID})
		if err != nil {
			return mapNoRows(err, "panel")
		}
		snapshot = newSnapshot(details, audience, s.Clock.Now())
		if err := s.readContent(ctx, queries, audience, &snapshot); err != nil {
			return err
		}
		markDelayedTiles(snapshot.Body.Tiles, details.Location.SubscribedCapabilities)
		return nil
	})
	if err != nil {
		return stream.Snapshot{}, fmt.Errorf("load snapshot of panel %s: %w", audience.PanelID, err)
	}
	return snapshot, nil
}

// newSnapshot returns a snapshot without the tiles and what they refer to.
func newSnapshot(row database.GetPanelDetailsRow, audience access.Audience, now time.Time) stream.Snapshot {
	body := api.PanelSnapshot{
		Panel: toAPIPanel(row.Panel),
		Theme: theme.ToAPITheme(row.Theme),
		Location: api.SnapshotLocation{
			ID:               row.Location.ID,
			Name:             row.Location.Name,
			TemperatureScale: row.Location.TemperatureScale,
			IsHubReachable:   row.Location.IsHubReachable,
			LastSyncAt:       row.Location.LastSyncAt,
		},
		Role:           audience.Role,
		ConnectorState: connector.GetState(row.Connector, now),
		ServerTime:     now,
	}
	if audience.Role == api.RoleOwner {
		body.Location.TrialEndsAt = &row.Connector.TrialEndsAt
	}
	version := access.Version{PanelRevision: row.Panel.Revision, LocationRevision: row.Location.Revision, ConnectorState: body.ConnectorState}
	return stream.Snapshot{Body: body, Version: version}
}

// markDelayedTiles flags each tile whose capability is past the subscription limit in capabilities.
func markDelayedTiles(tiles []api.Tile, capabilities []string) {
	for index, tile := range tiles {
		if tile.Capability != nil && slices.Index(capabilities, *tile.Capability) >= hub.MaxSubscribedCapabilities {
			tiles[index].IsDelayed = new(true)
		}
	}
}

func (s *Service) readContent(ctx context.Context, queries *database.Queries, audience access.Audience, snapshot *stream.Snapshot) error {
	tiles, err := queries.ListTiles(ctx, audience.PanelID)
	if err != nil {
		return err
	}
	references, err := loadReferences(ctx, queries, tiles, audience.LinkedPanelIDs)
	if err != nil {
		return err
	}
	scenes, err := queries.ListTileScenes(ctx, audience.PanelID)
	if err != nil {
		return err
	}

	snapshot.Scope = access.DeviceScope{}
	for _, tile := range tiles {
		if tile.DeviceID != nil {
			snapshot.Scope.AddTile(audience.Role, *tile.DeviceID, references.findOption(tile))
		}
	}
	body := &snapshot.Body
	body.Tiles = references.toAPITiles(tiles, body.ServerTime)
	body.Devices = make([]api.Device, len(references.devices))
	for index, record := range references.devices {
		body.Devices[index] = record.Device
		if audience.Role != api.RoleOwner {
			body.Devices[index] = restrictDevice(record.Device, snapshot.Scope)
		}
	}
	body.Scenes = make([]api.Scene, len(scenes))
	for index, scene := range scenes {
		body.Scenes[index] = api.Scene(scene)
	}
	body.MediaSources, err = s.Media.ListPanelSources(ctx, queries, audience.PanelID, audience.Role)
	return err
}

// restrictDevice returns device as a shared user sees it: without anything that the panel's tiles do not use.
func restrictDevice(device api.Device, scope access.DeviceScope) api.Device {
	device.HubDeviceID = nil
	device.LastStatus, _ = scope.FilterStates(device.ID, device.LastStatus)
	isCapabilityUsed, isComponentUsed := map[string]bool{}, map[string]bool{}
	for _, key := range scope[device.ID] {
		isCapabilityUsed[key.Capability], isComponentUsed[key.Component] = true, true
	}
	device.Capabilities = slices.DeleteFunc(device.Capabilities, func(id string) bool { return !isCapabilityUsed[id] })
	device.Components = slices.DeleteFunc(device.Components, func(component api.DeviceComponent) bool { return !isComponentUsed[component.ID] })
	return device
}
