package capability_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tilelight/server/api"
	"tilelight/server/internal/capability"
	"tilelight/server/internal/hub"
	"tilelight/server/internal/hub/hubtest"
)

// newDevice returns a device that has capabilityIDs on main and has reported nothing.
func newDevice(category, capabilityIDs string) hub.Device {
	return hub.Device{Category: category, Components: []hub.Component{{ID: "main", Capabilities: strings.Fields(capabilityIDs)}}}
}

// summarizeOptions formats each option as "controlType component/attribute commands".
func summarizeOptions(device hub.Device) string {
	var summaries []string
	for _, option := range capability.DescribeDevice(device, "F").Profile.Options {
		words := []string{fmt.Sprintf("%s %s/%s", option.ControlType, option.Component, option.Attribute)}
		for _, spec := range option.Commands {
			words = append(words, spec.Command)
		}
		summaries = append(summaries, strings.Join(words, " "))
	}
	return strings.Join(summaries, "; ")
}

func TestCapabilitiesOfOneControlFormOneOption(t *testing.T) {
	cases := []struct{ category, capabilityIDs, expected string }{
		{"SmartPlug", "powerMeter switch", "switch main/switch on off; reading main/power"},
		{"Light", "switch", "light main/switch on off"},
		{"Switch", "switch switchLevel colorTemperature colorControl", "light main/switch on off setLevel setColorTemperature setColor"},
		{"SmartLock", "battery lock lockCodes", "lock main/lock lock unlock; reading main/battery"},
		{"GarageDoor", "garageDoorControl", "door main/door open close"},
		{"GarageDoor", "garageDoorControl doorControl contactSensor", "door main/door open close; status main/contact"},
		{"WaterValve", "valve", "valve main/valve open close"},
		{"Blind", "windowShade switchLevel", "shade main/windowShade setLevel open close pause"},
		{"Fan", "switch fanSpeed", "fan main/switch on off setFanSpeed"},
		{"Fan", "fanSpeed", "fan main/fanSpeed setFanSpeed"},
		{"Camera", "switch motionSensor", "camera main/switch on off; status main/motion"},
		{"Camera", "videoCamera videoStream", "camera main/camera on off"},
		{"Speaker", "mediaPlayback mediaTrackControl", "speaker main/playbackStatus play pause stop previousTrack nextTrack"},
		{"NetworkAudio", "switch audioVolume audioMute", "speaker main/volume on off setVolume mute unmute"},
		{"Thermostat", "thermostat", "thermostat main/thermostatMode setThermostatMode setHeatingSetpoint setCoolingSetpoint"},
		{
			"Thermostat", "thermostat thermostatMode thermostatHeatingSetpoint",
			"thermostat main/thermostatMode setThermostatMode setHeatingSetpoint setCoolingSetpoint",
		},
		{
			"Thermostat", "thermostatHeatingSetpoint temperatureMeasurement",
			"thermostat main/heatingSetpoint setHeatingSetpoint; reading main/temperature",
		},
		{
			"AirConditioner", "switch airConditionerMode thermostatCoolingSetpoint audioVolume",
			"airConditioner main/airConditionerMode on off setCoolingSetpoint",
		},
		{"Refrigerator", "thermostatCoolingSetpoint temperatureMeasurement", "reading main/temperature; reading main/coolingSetpoint"},
		{"Washer", "switch washerOperatingState", "status main/machineState; switch main/switch on off"},
		{"RobotCleaner", "switch mediaPlayback audioVolume", "switch main/switch on off"},
		{"RemoteController", "button refresh", "health main/health"},
	}
	for _, testCase := range cases {
		t.Run(testCase.category+" "+testCase.capabilityIDs, func(t *testing.T) {
			assert.Equal(t, testCase.expected, summarizeOptions(newDevice(testCase.category, testCase.capabilityIDs)))
		})
	}
}

func TestEachCoreCapabilityMakesADeviceSupported(t *testing.T) {
	for _, capabilityID := range []string{
		"switch", "contactSensor", "motionSensor", "temperatureMeasurement", "battery", "powerMeter",
		"lock", "thermostat", "thermostatMode", "waterSensor", "smokeDetector", "doorControl",
	} {
		assert.True(t, capability.DescribeDevice(newDevice("Other", capabilityID), "F").IsSupported, capabilityID)
	}
}

func TestDisplayOnlyCapabilitiesDoNotMakeADeviceSupported(t *testing.T) {
	description := capability.DescribeDevice(newDevice("Washer", "washerOperatingState airQualitySensor"), "F")

	assert.Len(t, description.Profile.Options, 2)
	assert.False(t, description.IsSupported)
}

func TestDeviceWithoutComponentsShowsItsHealth(t *testing.T) {
	assert.Equal(t, "health main/health", summarizeOptions(hub.Device{Category: "Hub"}))
}

func TestDisabledCapabilitiesAndComponentsAreOmitted(t *testing.T) {
	device := hubtest.NewDevice("Range", "Oven",
		hubtest.NewState("switch", "switch", "off"),
		hubtest.NewState("doorControl", "door", "closed"),
		hubtest.NewState("custom.disabledCapabilities", "disabledCapabilities", []any{"doorControl"}),
		hubtest.NewState("custom.disabledComponents", "disabledComponents", []any{"burner-6"}),
		hubtest.MoveToComponent("burner-06", hubtest.NewState("switch", "switch", "on")),
	)

	assert.Equal(t, "switch main/switch on off", summarizeOptions(device))
}

func TestComponentWithoutValuesFollowsTheOthers(t *testing.T) {
	device := hubtest.NewDevice("Heat pump", "Other",
		hubtest.NewState("temperatureMeasurement", "temperature", nil),
		hubtest.MoveToComponent("INDOOR", hubtest.NewState("temperatureMeasurement", "temperature", 0)),
	)

	assert.Equal(t, "reading INDOOR/temperature; reading main/temperature", summarizeOptions(device))
}

func TestComponentLabelsAreReadable(t *testing.T) {
	cases := []struct{ id, label, expected string }{
		{"relay1", "Pool pump", "Pool pump"},
		{"relay1", "relay1", "Relay 1"},
		{"cavity-01", "1", "Cavity 1"},
		{"INDOOR2", "", "Indoor 2"},
		{"icemaker-02", "", "Ice maker 2"},
		{"leftOutlet", "", "Left outlet"},
		{"1", "1", "Part 1"},
	}
	for _, testCase := range cases {
		device := hub.Device{Components: []hub.Component{{ID: testCase.id, Label: testCase.label, Capabilities: []string{"switch"}}}}

		assert.Equal(t, []api.DeviceComponent{{ID: "main"}, {ID: testCase.id, Label: &testCase.expected}},
			capability.DescribeDevice(device, "F").Profile.Components)
	}
}

func TestOnlyCatalogAttributesAreStored(t *testing.T) {
	description := capability.DescribeDevice(hubtest.NewLock("Front door"), "F")

	assert.Equal(t, []string{"battery", "lock"}, description.Capabilities)
	assert.Equal(t, []hub.State{hubtest.NewState("lock", "lock", "locked"), hubtest.NewMeasurement("battery", "battery", 86, "%")},
		description.States)
}

func TestStoredValuesAreScalars(t *testing.T) {
	cases := []struct {
		state    hub.State
		expected any
	}{
		{hubtest.NewState("powerMeter", "power", 0), 0.0},
		{hubtest.NewState("airConditionerMode", "airConditionerMode", "aIComfort"), "aIComfort"},
		{hubtest.NewState("lock", "lock", map[string]any{"codeName": "Sitter"}), nil},
		{hubtest.NewState("audioTrackData", "audioTrackData", map[string]any{"title": "Nocturne", "albumArtUrl": "/art"}), "Nocturne"},
	}
	for _, testCase := range cases {
		actual, isKnown := capability.SanitizeState(testCase.state)

		assert.True(t, isKnown)
		assert.Equal(t, testCase.expected, actual.Value)
	}
}

func TestSubscriptionsCoverUsedCapabilitiesWithSecurityFirst(t *testing.T) {
	descriptions := []capability.Description{
		capability.DescribeDevice(newDevice("Washer", "washerOperatingState switch audioVolume"), "F"),
		capability.DescribeDevice(newDevice("Speaker", "mediaPlayback mediaTrackControl"), "F"),
		capability.DescribeDevice(hubtest.NewLock("Front door"), "F"),
	}

	assert.Equal(t, []string{"lock", "switch", "mediaPlayback", "battery", "washerOperatingState"}, capability.ListSubscriptions(descriptions))
}
