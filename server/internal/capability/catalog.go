// Package capability is the catalog of device kinds. It derives what a hub device can show and do,
// and validates commands against that.
package capability

import (
	"slices"

	"tilelight/server/api"
)

// definition describes one hub capability. Attributes that it does not list are never stored.
type definition struct {
	id         string
	attributes []string
	commands   []command
	// displayType gives each attribute a tile option of its own, unless a control owns the capability.
	displayType api.ControlType
	// isDisplayOnly keeps the capability from making a device supported.
	isDisplayOnly bool
}

// catalog is ordered by priority, which decides the order of a component's sensor options and which
// capabilities get a subscription when a location has too many. Where two capabilities of a
// component have an attribute or a command of the same name, the earlier one provides it.
var catalog = []definition{
	defineControlPart("lock", "lock", defineListedCommands("supportedLockCommands", "lock", "unlock")...),
	defineControlPart("doorControl", "door", defineCommands("open", "close")...),
	defineControlPart("garageDoorControl", "door", defineCommands("open", "close")...),
	defineControlPart("valve", "valve", defineCommands("open", "close")...),
	defineSensor(api.ControlTypeStatus, "smokeDetector", "smoke"),
	defineSensor(api.ControlTypeStatus, "carbonMonoxideDetector", "carbonMonoxide"),
	defineSensor(api.ControlTypeStatus, "waterSensor", "water"),
	defineSensor(api.ControlTypeStatus, "contactSensor", "contact"),
	defineSensor(api.ControlTypeStatus, "motionSensor", "motion"),
	defineSensor(api.ControlTypeStatus, "presenceSensor", "presence"),

	defineControlPart("switch", "switch", defineCommands("on", "off")...),
	defineControlPart("switchLevel", "level", command{"setLevel", setPercentRange}),
	defineControlPart("colorTemperature", "colorTemperature", command{"setColorTemperature", setKelvinRange}),
	{id: "colorControl", attributes: []string{"hue", "saturation"}, commands: []command{{setColorCommand, setPercentRange}}},
	defineControlPart("videoCamera", "camera", defineCommands("on", "off")...),
	defineControlPart("windowShade", "windowShade", defineListedCommands("supportedWindowShadeCommands", "open", "close", "pause")...),
	defineControlPart("windowShadeLevel", "shadeLevel", command{"setShadeLevel", setPercentRange}),
	defineControlPart("fanSpeed", "fanSpeed", command{"setFanSpeed", setFanSpeedRange}),

	defineSensor(api.ControlTypeReading, "temperatureMeasurement", "temperature"),
	defineControlPart("thermostatMode", "thermostatMode", thermostatModeCommand),
	defineControlPart("thermostatHeatingSetpoint", "heatingSetpoint", heatingSetpointCommand),
	// Outside a thermostat or an air conditioner, this is a refrigerator's target temperature.
	{
		id: "thermostatCoolingSetpoint", attributes: []string{"coolingSetpoint"}, commands: []command{coolingSetpointCommand},
		displayType: api.ControlTypeReading, isDisplayOnly: true,
	},
	defineControlPart("thermostatOperatingState", "thermostatOperatingState"),
	defineControlPart("thermostatFanMode", "thermostatFanMode", thermostatFanModeCommand),
	{
		id: "thermostat",
		attributes: []string{
			"thermostatMode", "heatingSetpoint", "coolingSetpoint", "thermostatOperatingState", "thermostatFanMode", "temperature",
		},
		commands: []command{thermostatModeCommand, heatingSetpointCommand, coolingSetpointCommand, thermostatFanModeCommand},
	},
	defineControlPart("airConditionerMode", "airConditionerMode",
		defineEnumCommand("setAirConditionerMode", "airConditionerMode", "supportedAcModes")),
	defineControlPart("airConditionerFanMode", "fanMode", defineEnumCommand("setFanMode", "fanMode", "supportedAcFanModes")),

	defineControlPart("mediaPlayback", "playbackStatus", defineListedCommands("supportedPlaybackCommands", "play", "pause", "stop")...),
	{id: "mediaTrackControl", commands: defineListedCommands("supportedTrackControlCommands", "previousTrack", "nextTrack")},
	defineControlPart("audioVolume", "volume", command{"setVolume", setPercentRange}),
	defineControlPart("audioMute", "mute", defineCommands("mute", "unmute")...),

	defineSensor(api.ControlTypeReading, "relativeHumidityMeasurement", "humidity"),
	defineSensor(api.ControlTypeReading, "illuminanceMeasurement", "illuminance"),
	defineSensor(api.ControlTypeReading, "powerMeter", "power"),
	defineSensor(api.ControlTypeReading, "energyMeter", "energy"),
	defineSensor(api.ControlTypeReading, "battery", "battery"),

	defineDisplayOnly(api.ControlTypeStatus, "alarm", "alarm"),
	defineDisplayOnly(api.ControlTypeStatus, "washerOperatingState", "machineState"),
	defineDisplayOnly(api.ControlTypeStatus, "dryerOperatingState", "machineState"),
	defineDisplayOnly(api.ControlTypeStatus, "ovenOperatingState", "machineState"),
	defineDisplayOnly(api.ControlTypeStatus, "dishwasherOperatingState", "machineState"),
	defineDisplayOnly(api.ControlTypeStatus, "robotCleanerMovement", "robotCleanerMovement"),
	{id: "audioTrackData", attributes: []string{trackAttribute}, isDisplayOnly: true},
	defineDisplayOnly(api.ControlTypeStatus, "soundSensor", "sound"),
	defineDisplayOnly(api.ControlTypeStatus, "accelerationSensor", "acceleration"),
	defineDisplayOnly(api.ControlTypeStatus, "airQualityHealthConcern", "airQualityHealthConcern"),
	defineDisplayOnly(api.ControlTypeReading, "carbonDioxideMeasurement", "carbonDioxide"),
	defineDisplayOnly(api.ControlTypeReading, "airQualitySensor", "airQuality"),
	defineDisplayOnly(api.ControlTypeReading, "dustSensor", "fineDustLevel", "dustLevel"),
	defineDisplayOnly(api.ControlTypeReading, "fineDustSensor", "fineDustLevel"),
	defineDisplayOnly(api.ControlTypeReading, "tvocMeasurement", "tvocLevel"),
	defineDisplayOnly(api.ControlTypeReading, "gasMeter", "gasMeter"),
}

// defineControlPart describes a capability that appears only as a part of a control.
func defineControlPart(id, attribute string, commands ...command) definition {
	return definition{id: id, attributes: []string{attribute}, commands: commands}
}

func defineSensor(displayType api.ControlType, id, attribute string) definition {
	return definition{id: id, attributes: []string{attribute}, displayType: displayType}
}

func defineDisplayOnly(displayType api.ControlType, id string, attributes ...string) definition {
	return definition{id: id, attributes: attributes, displayType: displayType, isDisplayOnly: true}
}

// ListSubscriptions returns the capabilities whose events the described devices need, by descending
// priority.
func ListSubscriptions(descriptions []Description) []string {
	var capabilities []string
	for _, entry := range catalog {
		isUsed := slices.ContainsFunc(descriptions, func(description Description) bool {
			return slices.Contains(description.Capabilities, entry.id)
		})
		if isUsed && len(entry.attributes) > 0 {
			capabilities = append(capabilities, entry.id)
		}
	}
	return capabilities
}
