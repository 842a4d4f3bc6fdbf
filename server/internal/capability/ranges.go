package capability

import (
	"cmp"

	"tilelight/server/api"
)

// numberRange bounds a numeric argument. Both ends are inclusive.
type numberRange struct {
	minimum, maximum, step float64
	unit                   string
}

var (
	percentRange       = numberRange{0, 100, 1, "%"}
	defaultKelvinRange = numberRange{2200, 6500, 1, "K"}
	validKelvinRange   = numberRange{1000, 30000, 1, "K"}

	defaultSetpointRanges = map[string]numberRange{"C": {5, 35, 0.5, "C"}, "F": {40, 95, 1, "F"}}
	// A reported range beyond these is a device defect. Heat pumps heat water to about 70 C.
	validSetpointRanges = map[string]numberRange{"C": {-10, 100, 0.5, "C"}, "F": {14, 212, 1, "F"}}
)

func (r numberRange) containsRange(other numberRange) bool {
	return cmp.Or(other.unit, r.unit) == r.unit &&
		r.minimum <= other.minimum && other.minimum < other.maximum && other.maximum <= r.maximum
}

func setRange(spec *api.CommandSpec, bounds numberRange) bool {
	spec.Minimum, spec.Maximum, spec.Step = &bounds.minimum, &bounds.maximum, &bounds.step
	if bounds.unit != "" {
		spec.Unit = &bounds.unit
	}
	return true
}

// readRange decodes {minimum, maximum, step}, or the composite thermostat's [minimum, maximum].
func readRange(source component, capabilityID, attribute string) numberRange {
	state := source.getState(capabilityID, attribute)
	bounds := numberRange{unit: state.Unit}
	switch value := state.Value.(type) {
	case map[string]any:
		bounds.minimum, _ = value["minimum"].(float64)
		bounds.maximum, _ = value["maximum"].(float64)
		bounds.step, _ = value["step"].(float64)
	case []any:
		if len(value) == 2 {
			bounds.minimum, _ = value[0].(float64)
			bounds.maximum, _ = value[1].(float64)
		}
	}
	return bounds
}

// readVendorSetpointRange decodes the limits that Samsung air conditioners and heat pumps report.
func readVendorSetpointRange(source component) numberRange {
	const capabilityID = "custom.thermostatSetpointControl"
	minimum := source.getState(capabilityID, "minimumSetpoint")
	bounds := numberRange{unit: minimum.Unit}
	bounds.minimum, _ = minimum.Value.(float64)
	bounds.maximum, _ = source.getState(capabilityID, "maximumSetpoint").Value.(float64)
	return bounds
}

func setPercentRange(_ component, spec *api.CommandSpec) bool {
	return setRange(spec, percentRange)
}

func setKelvinRange(source component, spec *api.CommandSpec) bool {
	bounds := defaultKelvinRange
	if reported := readRange(source, spec.Capability, "colorTemperatureRange"); validKelvinRange.containsRange(reported) {
		bounds.minimum, bounds.maximum = reported.minimum, reported.maximum
	}
	return setRange(spec, bounds)
}

// setFanSpeedRange assumes three speeds, because the hub reports no maximum. A higher current speed
// identifies a fan with four speeds or with a percentage.
func setFanSpeedRange(source component, spec *api.CommandSpec) bool {
	speed, _ := source.getState(spec.Capability, "fanSpeed").Value.(float64)
	if speed > 4 {
		return setRange(spec, percentRange)
	}
	return setRange(spec, numberRange{minimum: 0, maximum: max(3, speed), step: 1})
}

// defineSetpointCommand describes a command that takes a temperature in the device's own unit.
func defineSetpointCommand(name, attribute string) command {
	return command{name, func(source component, spec *api.CommandSpec) bool {
		unit := cmp.Or(
			source.getState(spec.Capability, attribute).Unit,
			source.getState("temperatureMeasurement", "temperature").Unit,
			source.temperatureScale,
		)
		bounds, isKnownUnit := defaultSetpointRanges[unit]
		if !isKnownUnit {
			return false
		}
		reported := readRange(source, spec.Capability, attribute+"Range")
		if !validSetpointRanges[unit].containsRange(reported) {
			reported = readVendorSetpointRange(source)
		}
		if validSetpointRanges[unit].containsRange(reported) {
			bounds.minimum, bounds.maximum = reported.minimum, reported.maximum
		}
		// An air conditioner takes whole degrees unless it reports a finer step.
		if reported.step >= 1 || (reported.step == 0 && source.hasAttribute("airConditionerMode")) {
			bounds.step = 1
		}
		return setRange(spec, bounds)
	}}
}
