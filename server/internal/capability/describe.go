package capability

import (
	"slices"

	"tilelight/server/api"
	"tilelight/server/internal/hub"
)

// Description is the part of a hub device that the catalog covers.
type Description struct {
	Profile Profile
	// Capabilities lists, in alphabetical order, those that the profile's options use.
	Capabilities []string
	IsSupported  bool
	// States has one entry for each attribute that an option shows, unreported ones included.
	States []hub.State
}

// DescribeDevice applies the catalog to device. temperatureScale is the unit of a setpoint for which
// the device reports none.
func DescribeDevice(device hub.Device, temperatureScale string) Description {
	description := Description{Capabilities: []string{}}
	description.Profile.Components = []api.DeviceComponent{{ID: hub.MainComponent}}
	for _, source := range listEnabledComponents(device, temperatureScale) {
		options := buildOptions(source, device.Category)
		if len(options) > 0 && source.ID != hub.MainComponent {
			description.Profile.Components = append(description.Profile.Components,
				api.DeviceComponent{ID: source.ID, Label: new(formatComponentLabel(source.Component))})
		}
		description.addOptions(source, options)
	}
	if len(description.Profile.Options) == 0 {
		description.Profile.Options = []Option{HealthOption()}
	}
	slices.Sort(description.Capabilities)
	description.Capabilities = slices.Compact(description.Capabilities)
	return description
}

func (d *Description) addOptions(source component, options []Option) {
	isAdded := map[AttributeKey]bool{}
	for _, option := range options {
		d.Profile.Options = append(d.Profile.Options, option)
		d.IsSupported = d.IsSupported || slices.ContainsFunc(source.definitions, func(entry definition) bool {
			return entry.id == option.Capability && !entry.isDisplayOnly
		})
		for _, spec := range option.Commands {
			d.Capabilities = append(d.Capabilities, spec.Capability)
		}
		for _, key := range option.Attributes {
			if isAdded[key] {
				continue
			}
			isAdded[key] = true
			state, _ := SanitizeState(source.getState(key.Capability, key.Attribute))
			d.States = append(d.States, state)
			d.Capabilities = append(d.Capabilities, key.Capability)
		}
	}
}

func buildOptions(source component, category string) []Option {
	var leadingOptions, options []Option
	unowned := slices.Clone(source.definitions)
	for _, candidate := range controls {
		if !candidate.matchesComponent(category, unowned) {
			continue
		}
		if option, hasAnchor := candidate.buildOption(source, unowned); hasAnchor {
			options = append(options, option)
			unowned = slices.DeleteFunc(unowned, candidate.ownsCapability)
		}
	}
	for _, entry := range unowned {
		if entry.displayType == "" {
			continue
		}
		for _, key := range source.listKeys(entry) {
			if slices.Contains(leadingAttributes, key.Attribute) {
				leadingOptions = append(leadingOptions, newOption(key, entry.displayType))
			} else {
				options = append(options, newOption(key, entry.displayType))
			}
		}
	}
	return append(leadingOptions, options...)
}
