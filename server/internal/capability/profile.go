package capability

import (
	"slices"

	"tilelight/server/api"
	"tilelight/server/internal/hub"
)

// AttributeKey addresses one attribute of a device.
type AttributeKey struct {
	Component  string `json:"component"`
	Capability string `json:"capability"`
	Attribute  string `json:"attribute"`
}

// selectsKey reports whether each field of k is empty or equal to that of key.
func (k AttributeKey) selectsKey(key AttributeKey) bool {
	return (k.Component == "" || k.Component == key.Component) &&
		(k.Capability == "" || k.Capability == key.Capability) &&
		(k.Attribute == "" || k.Attribute == key.Attribute)
}

// Option is one way to show a device on a tile.
type Option struct {
	api.TileOption
	// Attributes lists everything that the tile shows. A shared user receives nothing else.
	Attributes []AttributeKey `json:"attributes"`
}

func newOption(anchor AttributeKey, controlType api.ControlType) Option {
	return Option{
		TileOption: api.TileOption{
			Component:   anchor.Component,
			Capability:  anchor.Capability,
			Attribute:   anchor.Attribute,
			ControlType: controlType,
			Commands:    []api.CommandSpec{},
		},
		Attributes: []AttributeKey{anchor},
	}
}

// HealthOption returns the option of a device that has no catalog attribute.
func HealthOption() Option {
	return newOption(AttributeKey{hub.MainComponent, "healthCheck", "health"}, api.ControlTypeHealth)
}

// Anchor returns the attribute that a tile stores to refer to the option.
func (o Option) Anchor() AttributeKey {
	return AttributeKey{o.Component, o.Capability, o.Attribute}
}

// IsControl reports whether the option's control type can send commands.
func (o Option) IsControl() bool {
	return slices.ContainsFunc(controls, func(entry control) bool { return entry.controlType == o.ControlType })
}

// ShowsCapability reports whether the option's tile shows an attribute of capabilityID.
func (o Option) ShowsCapability(capabilityID string) bool {
	return slices.ContainsFunc(o.Attributes, AttributeKey{Capability: capabilityID}.selectsKey)
}

// Profile is what a device can show and do. It is stored as JSON in devices.profile.
type Profile struct {
	Components []api.DeviceComponent `json:"components"`
	// Options is never empty. The first is the device's default tile.
	Options []Option `json:"options"`
}

// FindOption returns the first option whose anchor matches selector, in which an empty field matches
// any value. If there is none, it returns the first that shows a matching attribute, so that a
// light's level selects the light.
func (p Profile) FindOption(selector AttributeKey) (Option, bool) {
	for _, option := range p.Options {
		if selector.selectsKey(option.Anchor()) {
			return option, true
		}
	}
	for _, option := range p.Options {
		if slices.ContainsFunc(option.Attributes, selector.selectsKey) {
			return option, true
		}
	}
	return Option{}, false
}
