package capability

import (
	"slices"

	"tilelight/server/api"
)

// control combines the capabilities of one component that a user operates as one thing.
type control struct {
	controlType api.ControlType
	// A component has the control if it has one of identifiers or its device has one of categories.
	identifiers        []string
	categories         []string
	excludedCategories []string
	// anchors are the attributes that can address the tile. The first that the component has is used.
	anchors []string
	// parts, like identifiers, are owned: a later control cannot use them.
	parts []string
	// sensors are shown on the tile and keep their own tile options.
	sensors []string
}

var climateSensors = []string{"temperatureMeasurement", "relativeHumidityMeasurement"}

// controls is ordered from specific to general, because many kinds of device have a switch.
var controls = []control{
	{controlType: api.ControlTypeLock, identifiers: []string{"lock"}, anchors: []string{"lock"}},
	{controlType: api.ControlTypeDoor, identifiers: []string{"doorControl", "garageDoorControl"}, anchors: []string{"door"}},
	{controlType: api.ControlTypeValve, identifiers: []string{"valve"}, anchors: []string{"valve"}},
	{
		controlType: api.ControlTypeAirConditioner,
		identifiers: []string{"airConditionerMode"},
		anchors:     []string{"airConditionerMode"},
		parts:       []string{"switch", "thermostatCoolingSetpoint", "airConditionerFanMode"},
		sensors:     climateSensors,
	},
	{
		controlType: api.ControlTypeThermostat,
		// A cooling setpoint alone does not identify a thermostat: refrigerators have one.
		identifiers: []string{"thermostat", "thermostatMode", "thermostatHeatingSetpoint"},
		anchors:     []string{"thermostatMode", "heatingSetpoint"},
		parts:       []string{"thermostatCoolingSetpoint", "thermostatOperatingState", "thermostatFanMode"},
		sensors:     climateSensors,
	},
	{
		controlType: api.ControlTypeShade,
		identifiers: []string{"windowShade"},
		anchors:     []string{"windowShade"},
		// Cloud-connected shades report their position in switchLevel.
		parts: []string{"windowShadeLevel", "switchLevel"},
	},
	{
		controlType: api.ControlTypeFan,
		identifiers: []string{"fanSpeed", "airConditionerFanMode"},
		categories:  []string{"Fan"},
		anchors:     []string{"switch", "fanSpeed"},
		parts:       []string{"switch"},
	},
	{
		controlType: api.ControlTypeSpeaker,
		// audioVolume alone does not identify a speaker: appliances use it for their beep volume.
		identifiers:        []string{"mediaPlayback"},
		categories:         []string{"Speaker", "NetworkAudio", "Television"},
		excludedCategories: []string{"RobotCleaner"},
		anchors:            []string{"playbackStatus", "volume"},
		parts:              []string{"switch", "mediaTrackControl", "audioVolume", "audioMute", "audioTrackData"},
	},
	{controlType: api.ControlTypeCamera, identifiers: []string{"videoCamera"}, anchors: []string{"camera"}},
	{controlType: api.ControlTypeCamera, categories: []string{"Camera"}, anchors: []string{"switch"}, parts: []string{"switch"}},
	{
		controlType: api.ControlTypeLight,
		identifiers: []string{"switchLevel", "colorTemperature", "colorControl"},
		categories:  []string{"Light"},
		anchors:     []string{"switch"},
		parts:       []string{"switch"},
	},
	{controlType: api.ControlTypeSwitch, identifiers: []string{"switch"}, anchors: []string{"switch"}},
}

// leadingAttributes precede a component's controls. An appliance's default tile shows whether it is
// running, so that a tap does not cut its power.
var leadingAttributes = []string{"machineState", "robotCleanerMovement"}

func (c control) matchesComponent(category string, definitions []definition) bool {
	if slices.Contains(c.excludedCategories, category) {
		return false
	}
	return slices.Contains(c.categories, category) || slices.ContainsFunc(definitions, func(entry definition) bool {
		return slices.Contains(c.identifiers, entry.id)
	})
}

func (c control) ownsCapability(entry definition) bool {
	return slices.Contains(c.identifiers, entry.id) || slices.Contains(c.parts, entry.id)
}

// buildOption returns the control's tile option, or false if definitions have none of its anchors.
func (c control) buildOption(source component, definitions []definition) (Option, bool) {
	var keys []AttributeKey
	specs := []api.CommandSpec{}
	for _, entry := range definitions {
		if c.ownsCapability(entry) || slices.Contains(c.sensors, entry.id) {
			keys = append(keys, source.listKeys(entry)...)
			specs = source.appendCommandSpecs(specs, entry)
		}
	}
	for _, anchor := range c.anchors {
		if index := slices.IndexFunc(keys, func(key AttributeKey) bool { return key.Attribute == anchor }); index >= 0 {
			option := newOption(keys[index], c.controlType)
			option.Attributes, option.Commands = keys, specs
			return option, true
		}
	}
	return Option{}, false
}
