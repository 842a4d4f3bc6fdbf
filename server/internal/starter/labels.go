package starter

import (
	"strings"

	"tilelight/server/internal/capability"
	"tilelight/server/internal/device"
	"tilelight/server/internal/hub"
)

const maxNameLength = 80

// suffixesByAttribute covers the attributes that the app's default label does not name.
var suffixesByAttribute = map[string]string{
	"alarm":          " siren",
	"carbonMonoxide": " CO",
	"contact":        " contact",
	"motion":         " motion",
	"presence":       " presence",
	"smoke":          " smoke",
	"switch":         " switch",
	"temperature":    " temperature",
	"water":          " leak",
}

// getLabel returns a label that distinguishes option from the device's default tile. It returns nil if
// the app's default label does so, because that label also follows a renamed device.
func getLabel(record device.Record, option capability.Option) *string {
	if isAppliance(record) && option.Component != hub.MainComponent {
		return findComponentLabel(record, option.Component)
	}
	suffix, needsSuffix := suffixesByAttribute[option.Attribute]
	if !needsSuffix || isDefaultOption(record, option) || option.Component != hub.MainComponent ||
		strings.HasSuffix(strings.ToLower(record.Label), strings.ToLower(suffix)) {
		return nil
	}
	return new(AppendSuffix(record.Label, suffix))
}

func findComponentLabel(record device.Record, componentID string) *string {
	for _, component := range record.Profile.Components {
		if component.ID == componentID && component.Label != nil {
			return new(AppendSuffix(*component.Label, ""))
		}
	}
	return nil
}

// AppendSuffix returns name with suffix, truncating name so that the result is a valid name or label.
func AppendSuffix(name, suffix string) string {
	characters := []rune(name)
	maxLength := maxNameLength - len([]rune(suffix))
	return strings.TrimSpace(string(characters[:min(len(characters), maxLength)])) + suffix
}
