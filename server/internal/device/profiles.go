package device

import (
	"encoding/json"
	"fmt"

	"github.com/hashicorp/golang-lru/v2/expirable"

	"tilelight/server/internal/capability"
	"tilelight/server/internal/database"
)

const profileCacheSize = 2048

// profilesByJSON is keyed by content, so its entries need no expiry or invalidation.
var profilesByJSON = expirable.NewLRU[string, capability.Profile](profileCacheSize, nil, 0)

// decodeProfile returns the profile of device. The result is shared and must not be modified.
func decodeProfile(device database.Device) (capability.Profile, error) {
	if profile, isCached := profilesByJSON.Get(device.Profile); isCached {
		return profile, nil
	}
	var profile capability.Profile
	if err := json.Unmarshal([]byte(device.Profile), &profile); err != nil {
		return profile, fmt.Errorf("decode profile of device %s: %w", device.ID, err)
	}
	profilesByJSON.Add(device.Profile, profile)
	return profile, nil
}
