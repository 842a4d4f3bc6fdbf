package panel

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/database"
)

const (
	defaultHistoryHours = 24
	// historyBucketCount bounds the points of a numeric series, and maxHistoryChanges those of a string series.
	historyBucketCount = 96
	maxHistoryChanges  = 50
)

// GetHistory returns the recent values of the attributes that a panel's tiles show. A shared user's
// history starts no earlier than their access.
func (s *Service) GetHistory(ctx context.Context, principal access.Principal, panelID uuid.UUID, hours *int) (api.PanelHistory, error) {
	grant, err := s.Access.RequirePanelViewer(ctx, principal, panelID)
	if err != nil {
		return api.PanelHistory{}, err
	}
	series, err := s.listSeries(ctx, panelID)
	if err != nil {
		return api.PanelHistory{}, fmt.Errorf("list attributes of panel %s: %w", panelID, err)
	}

	now := s.Clock.Now()
	window := time.Duration(getOrDefault(hours, defaultHistoryHours)) * time.Hour
	params := database.ListHistoryPointsParams{
		StartsAt: now.Add(-window), BucketSec: window.Seconds() / historyBucketCount, MaxChangeCount: maxHistoryChanges,
	}
	if grant.AcceptedAt != nil && grant.AcceptedAt.After(params.StartsAt) {
		params.StartsAt = *grant.AcceptedAt
	}
	for _, item := range series {
		params.DeviceIDs = append(params.DeviceIDs, item.DeviceID)
		params.Components = append(params.Components, item.Component)
		params.Capabilities = append(params.Capabilities, item.Capability)
		params.Attributes = append(params.Attributes, item.Attribute)
	}
	points, err := s.DB.ListHistoryPoints(ctx, params)
	if err != nil {
		return api.PanelHistory{}, fmt.Errorf("list history of panel %s: %w", panelID, err)
	}
	for _, point := range points {
		item := &series[point.SeriesIndex]
		item.Points = append(item.Points, api.HistoryPoint{At: point.OccurredAt, Value: point.Value})
	}
	series = slices.DeleteFunc(series, func(item api.HistorySeries) bool { return len(item.Points) == 0 })
	return api.PanelHistory{StartsAt: params.StartsAt, EndsAt: now, Items: series}, nil
}

// listSeries returns an empty series for each distinct attribute that the tiles of panelID show.
func (s *Service) listSeries(ctx context.Context, panelID uuid.UUID) ([]api.HistorySeries, error) {
	tiles, err := s.DB.ListTiles(ctx, panelID)
	if err != nil {
		return nil, err
	}
	tiles = slices.DeleteFunc(tiles, func(tile database.Tile) bool { return tile.DeviceID == nil })
	references, err := loadReferences(ctx, s.DB.Queries, tiles, nil)
	if err != nil {
		return nil, err
	}
	series := []api.HistorySeries{}
	isListed := map[target]bool{}
	for _, tile := range tiles {
		for _, key := range references.findOption(tile).Attributes {
			if attribute := (target{id: *tile.DeviceID, anchor: key}); !isListed[attribute] {
				isListed[attribute] = true
				series = append(series, api.HistorySeries{
					DeviceID: *tile.DeviceID, Component: key.Component, Capability: key.Capability, Attribute: key.Attribute,
				})
			}
		}
	}
	return series, nil
}
