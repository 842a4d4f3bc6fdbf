// Package panel holds the rules for panels, their tiles and tile PINs.
package panel

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"tilelight/server/api"
	"tilelight/server/internal/access"
	"tilelight/server/internal/database"
	"tilelight/server/internal/jobs"
	"tilelight/server/internal/secret"
	"tilelight/server/internal/stream"
)

// MediaLister returns the media sources with the given ids, as role may see them.
type MediaLister interface {
	ListSources(ctx context.Context, queries *database.Queries, ids []uuid.UUID, role api.Role) ([]api.MediaSource, error)
}

// Service holds the panel rules.
type Service struct {
	DB        *database.DB
	Clock     clockwork.Clock
	Keyring   *secret.Keyring
	Access    *access.Service
	Publisher *stream.Publisher
	Media     MediaLister
}

// RegisterJobs adds the service's timers to runner.
func (s *Service) RegisterJobs(*jobs.Runner) {}
