// Package media holds the rules for media sources and uploaded images. It never fetches a user's URL.
package media

import (
	"github.com/jonboulle/clockwork"

	"tilelight/server/internal/database"
	"tilelight/server/internal/ratelimit"
	"tilelight/server/internal/secret"
	"tilelight/server/internal/stream"
)

// Service holds the media rules.
type Service struct {
	DB         *database.DB
	Clock      clockwork.Clock
	Keyring    *secret.Keyring
	Limiter    *ratelimit.Limiter
	Publisher  *stream.Publisher
	Store      Store
	Transcoder *Transcoder
}
