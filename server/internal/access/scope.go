package access

import (
	"slices"

	"github.com/google/uuid"

	"tilelight/server/api"
	"tilelight/server/internal/capability"
)

// DeviceScope holds the devices that an audience receives, each with its visible attributes. A nil
// list, which the owner has, makes every attribute of the device visible.
type DeviceScope map[uuid.UUID][]capability.AttributeKey

// AddTile extends the scope of role by a tile that shows option of deviceID.
func (s DeviceScope) AddTile(role api.Role, deviceID uuid.UUID, option capability.Option) {
	if role == api.RoleOwner {
		s[deviceID] = nil
		return
	}
	s[deviceID] = append(s[deviceID], option.Attributes...)
}

// FilterStates returns the visible subset of states, without modifying them. isInScope is false if the
// audience does not receive deviceID at all.
func (s DeviceScope) FilterStates(deviceID uuid.UUID, states []api.AttributeState) (visibleStates []api.AttributeState, isInScope bool) {
	keys, isInScope := s[deviceID]
	if !isInScope {
		return nil, false
	}
	visibleStates = make([]api.AttributeState, 0, len(states))
	for _, state := range states {
		key := capability.AttributeKey{Component: state.Component, Capability: state.Capability, Attribute: state.Attribute}
		if keys == nil || slices.Contains(keys, key) {
			visibleStates = append(visibleStates, state)
		}
	}
	return visibleStates, true
}
