package capability_test

import (
	"encoding/json"
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/api"
	"tilelight/server/internal/capability"
	"tilelight/server/internal/hub"
	"tilelight/server/internal/hub/hubtest"
)

// findSpec returns the named command of the default option of a Fahrenheit location's device, or nil.
func findSpec(name string, states ...hub.State) *api.CommandSpec {
	for _, spec := range capability.DescribeDevice(hubtest.NewDevice("Device", "Other", states...), "F").Profile.Options[0].Commands {
		if spec.Command == name {
			return &spec
		}
	}
	return nil
}

func formatRange(spec *api.CommandSpec) string {
	return fmt.Sprintf("%v to %v by %v", *spec.Minimum, *spec.Maximum, *spec.Step)
}

func TestSetpointUsesTheDeviceUnitAndAValidRange(t *testing.T) {
	cases := map[string]struct {
		unit          string
		reportedRange any
		expected      string
	}{
		"Celsius default":    {"C", nil, "5 to 35 by 0.5 C"},
		"location scale":     {"", nil, "40 to 95 by 1 F"},
		"fine step":          {"C", map[string]any{"minimum": 7.0, "maximum": 30.0, "step": 0.1}, "7 to 30 by 0.5 C"},
		"whole degrees":      {"C", map[string]any{"minimum": 16.0, "maximum": 30.0, "step": 1.0}, "16 to 30 by 1 C"},
		"array":              {"F", []any{50.0, 86.0}, "50 to 86 by 1 F"},
		"inverted range":     {"F", map[string]any{"minimum": 90.0, "maximum": 50.0}, "40 to 95 by 1 F"},
		"implausible range":  {"F", map[string]any{"minimum": 50.0, "maximum": 3000.0}, "40 to 95 by 1 F"},
		"non-numeric bounds": {"F", map[string]any{"minimum": "low"}, "40 to 95 by 1 F"},
	}
	for name, testCase := range cases {
		spec := findSpec("setHeatingSetpoint",
			hubtest.NewMeasurement("thermostatHeatingSetpoint", "heatingSetpoint", nil, testCase.unit),
			hubtest.NewState("thermostatHeatingSetpoint", "heatingSetpointRange", testCase.reportedRange))

		assert.Equal(t, testCase.expected, formatRange(spec)+" "+*spec.Unit, name)
	}
}

func TestHeatPumpSetpointUsesTheVendorRange(t *testing.T) {
	spec := findSpec("setCoolingSetpoint",
		hubtest.NewState("airConditionerMode", "airConditionerMode", "eco"),
		hubtest.NewMeasurement("thermostatCoolingSetpoint", "coolingSetpoint", 50, "C"),
		hubtest.NewMeasurement("custom.thermostatSetpointControl", "minimumSetpoint", 40, "C"),
		hubtest.NewMeasurement("custom.thermostatSetpointControl", "maximumSetpoint", 60, "C"))

	assert.Equal(t, "40 to 60 by 1", formatRange(spec))
}

func TestColorTemperatureUsesTheReportedRange(t *testing.T) {
	spec := findSpec("setColorTemperature", hubtest.NewState("switch", "switch", "on"),
		hubtest.NewState("colorTemperature", "colorTemperatureRange", map[string]any{"minimum": 2700.0, "maximum": 5000.0}))

	assert.Equal(t, "2700 to 5000 by 1", formatRange(spec))
}

func TestFanSpeedRangeIncludesTheCurrentSpeed(t *testing.T) {
	for speed, expected := range map[int]string{0: "0 to 3 by 1", 4: "0 to 4 by 1", 60: "0 to 100 by 1"} {
		assert.Equal(t, expected, formatRange(findSpec("setFanSpeed", hubtest.NewState("fanSpeed", "fanSpeed", speed))))
	}
}

func TestModesIncludeTheCurrentOne(t *testing.T) {
	spec := findSpec("setThermostatMode",
		hubtest.NewState("thermostatMode", "thermostatMode", "heat"),
		hubtest.NewState("thermostatMode", "supportedThermostatModes", []any{"off", "cool"}))

	assert.Equal(t, []string{"off", "cool", "heat"}, spec.Values)
}

func TestHeatOnlyThermostatWithoutAModeListOffersNoCooling(t *testing.T) {
	spec := findSpec("setThermostatMode",
		hubtest.NewState("thermostatMode", "thermostatMode", nil), hubtest.NewState("thermostatHeatingSetpoint", "heatingSetpoint", nil))

	assert.Equal(t, []string{"off", "heat"}, spec.Values)
}

func TestCommandThatTheDeviceDoesNotListIsNotOffered(t *testing.T) {
	listedCommands := hubtest.NewState("windowShade", "supportedWindowShadeCommands", []any{"open", "close"})

	assert.NotNil(t, findSpec("open", listedCommands))
	assert.Nil(t, findSpec("pause", listedCommands))
}

func TestValidateArguments(t *testing.T) {
	light, thermostat := hubtest.NewLight("Lamp").States, hubtest.NewThermostat("Hall").States
	cases := []struct {
		states         []hub.State
		command        string
		valid, invalid []string
	}{
		{light, "on", []string{`[]`, `null`}, []string{`[1]`}},
		{light, "setLevel", []string{`[0]`, `[100]`}, []string{`[]`, `[-1]`, `[101]`, `[40.5]`, `["40"]`, `[null]`, `[40,1]`}},
		{
			light, "setColor",
			[]string{`[{"hue":60.8,"saturation":100}]`},
			[]string{`[50]`, `[{"hue":360,"saturation":1}]`, `[{"hue":1}]`, `[{"hue":1,"saturation":1,"switch":"on"}]`},
		},
		{thermostat, "setHeatingSetpoint", []string{`[21.5]`}, []string{`[70]`}},
		{thermostat, "setThermostatMode", []string{`["cool"]`}, []string{`["eco"]`, `[1]`, `[]`}},
	}
	for _, testCase := range cases {
		validateJSON := func(encoded string) error {
			var arguments []any
			require.NoError(t, json.Unmarshal([]byte(encoded), &arguments))
			return capability.ValidateArguments(*findSpec(testCase.command, testCase.states...), arguments)
		}
		for _, encoded := range testCase.valid {
			require.NoError(t, validateJSON(encoded), encoded)
		}
		for _, encoded := range testCase.invalid {
			assert.ErrorContains(t, validateJSON(encoded), testCase.command, encoded)
		}
	}
}
