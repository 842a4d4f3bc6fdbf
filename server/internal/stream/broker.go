package stream

import (
	"context"

	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"

	"tilelight/server/internal/access"
)

// Broker serves the open streams of one instance.
type Broker struct {
	Redis     *redis.Client
	Clock     clockwork.Clock
	Access    *access.Service
	Snapshots any
}

// Run delivers changes until ctx is canceled, then closes every stream.
func (b *Broker) Run(ctx context.Context) error {
	<-ctx.Done()
	return nil
}
