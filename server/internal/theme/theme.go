// Package theme holds the rules for color themes.
package theme

import (
	"github.com/jonboulle/clockwork"

	"tilelight/server/internal/database"
	"tilelight/server/internal/stream"
)

// Service holds the theme rules.
type Service struct {
	DB        *database.DB
	Clock     clockwork.Clock
	Publisher *stream.Publisher
}
