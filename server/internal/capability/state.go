package capability

import (
	"slices"

	"tilelight/server/internal/hub"
)

const trackAttribute = "audioTrackData"

// SanitizeState returns state as it may be stored, or false if the catalog lacks its attribute. The
// value becomes a number, a string or nil, so that no nested data from the hub reaches a user.
func SanitizeState(state hub.State) (hub.State, bool) {
	isKnown := slices.ContainsFunc(catalog, func(entry definition) bool {
		return entry.id == state.Capability && slices.Contains(entry.attributes, state.Attribute)
	})
	if !isKnown {
		return hub.State{}, false
	}
	// The other fields of a track include addresses on the home network.
	if track, isObject := state.Value.(map[string]any); isObject && state.Attribute == trackAttribute {
		state.Value = track["title"]
	}
	switch state.Value.(type) {
	case float64, string:
	default:
		state.Value = nil
	}
	return state, true
}

// GetDefaultUnit returns the unit of an attribute for which the hub has never reported one, or "".
func GetDefaultUnit(attribute, temperatureScale string) string {
	switch attribute {
	case "temperature", "heatingSetpoint", "coolingSetpoint":
		return temperatureScale
	case "battery", "humidity", "level", "shadeLevel", "volume":
		return "%"
	case "colorTemperature":
		return "K"
	case "illuminance":
		return "lux"
	case "power":
		return "W"
	case "energy":
		return "kWh"
	default:
		return ""
	}
}
