package capability

import (
	"slices"

	"tilelight/server/api"
)

const setColorCommand = "setColor"

// command describes one command of a capability.
type command struct {
	name string
	// configure sets the argument bounds of spec and reports whether source supports the command.
	configure func(source component, spec *api.CommandSpec) bool
}

// The split thermostat capabilities and the composite one share these commands.
var (
	thermostatModeCommand    = command{"setThermostatMode", setThermostatModes}
	thermostatFanModeCommand = defineEnumCommand("setThermostatFanMode", "thermostatFanMode", "supportedThermostatFanModes")
	heatingSetpointCommand   = defineSetpointCommand("setHeatingSetpoint", "heatingSetpoint")
	coolingSetpointCommand   = defineSetpointCommand("setCoolingSetpoint", "coolingSetpoint")
)

// defineCommands describes commands without arguments that every device with the capability supports.
func defineCommands(names ...string) []command {
	return defineListedCommands("", names...)
}

// defineListedCommands describes commands without arguments. A device that reports listAttribute
// supports only those that it lists there.
func defineListedCommands(listAttribute string, names ...string) []command {
	commands := make([]command, len(names))
	for index, name := range names {
		commands[index] = command{name, func(source component, spec *api.CommandSpec) bool {
			listedNames := source.getStrings(spec.Capability, listAttribute)
			return len(listedNames) == 0 || slices.Contains(listedNames, name)
		}}
	}
	return commands
}

// defineEnumCommand describes a command that sets attribute to one of the values in listAttribute.
func defineEnumCommand(name, attribute, listAttribute string) command {
	return command{name, func(source component, spec *api.CommandSpec) bool {
		return setValues(source, spec, attribute, source.getStrings(spec.Capability, listAttribute))
	}}
}

// setThermostatModes infers the modes from the setpoints when the thermostat lists none.
func setThermostatModes(source component, spec *api.CommandSpec) bool {
	modes := source.getStrings(spec.Capability, "supportedThermostatModes")
	if len(modes) == 0 {
		modes = []string{"off"}
		if source.hasAttribute("heatingSetpoint") {
			modes = append(modes, "heat")
		}
		if source.hasAttribute("coolingSetpoint") {
			modes = append(modes, "cool")
		}
	}
	return setValues(source, spec, "thermostatMode", modes)
}

// setValues adds the current value of attribute, which devices can omit from their own list, and
// reports whether there is more than one value to choose from.
func setValues(source component, spec *api.CommandSpec, attribute string, values []string) bool {
	if current, _ := source.getState(spec.Capability, attribute).Value.(string); current != "" && !slices.Contains(values, current) {
		values = append(values, current)
	}
	spec.Values = values
	return len(values) > 1
}
