package capability

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestEverySupportedCapabilityFitsTheSubscriptionLimit(t *testing.T) {
	const capabilitySubscriptionLimit = 37
	var everything Description
	for _, entry := range catalog {
		everything.Capabilities = append(everything.Capabilities, entry.id)
	}

	unsubscribed := ListSubscriptions([]Description{everything})[capabilitySubscriptionLimit:]

	for _, entry := range catalog {
		if !entry.isDisplayOnly {
			assert.False(t, slices.Contains(unsubscribed, entry.id), entry.id)
		}
	}
}
