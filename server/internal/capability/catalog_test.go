package capability

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"tilelight/server/internal/hub"
)

func TestEverySupportedCapabilityFitsTheSubscriptionLimit(t *testing.T) {
	var everything Description
	for _, entry := range catalog {
		everything.Capabilities = append(everything.Capabilities, entry.id)
	}

	unsubscribed := ListSubscriptions([]Description{everything})[hub.MaxSubscribedCapabilities:]

	for _, entry := range catalog {
		if !entry.isDisplayOnly {
			assert.False(t, slices.Contains(unsubscribed, entry.id), entry.id)
		}
	}
}
