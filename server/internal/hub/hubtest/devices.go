package hubtest

import (
	"slices"

	"github.com/google/uuid"

	"tilelight/server/internal/hub"
)

// NewState returns a state of the main component. An int becomes a float64, as in decoded JSON.
func NewState(capability, attribute string, value any) hub.State {
	if number, isInt := value.(int); isInt {
		value = float64(number)
	}
	return hub.State{Component: hub.MainComponent, Capability: capability, Attribute: attribute, Value: value}
}

// NewMeasurement returns a state of the main component that has a unit.
func NewMeasurement(capability, attribute string, value any, unit string) hub.State {
	state := NewState(capability, attribute, value)
	state.Unit = unit
	return state
}

// MoveToComponent returns state with its component replaced.
func MoveToComponent(componentID string, state hub.State) hub.State {
	state.Component = componentID
	return state
}

// MoveToRoom returns device with its room replaced.
func MoveToRoom(roomName string, device hub.Device) hub.Device {
	device.RoomID = roomName
	return device
}

// NewDevice returns an online device with the components and capabilities that states name.
func NewDevice(label, category string, states ...hub.State) hub.Device {
	device := hub.Device{ID: uuid.NewString(), Label: label, Category: category, States: states, Health: hub.HealthOnline}
	for _, state := range states {
		index := slices.IndexFunc(device.Components, func(component hub.Component) bool { return component.ID == state.Component })
		if index < 0 {
			index = len(device.Components)
			device.Components = append(device.Components, hub.Component{ID: state.Component, Label: state.Component})
		}
		if component := &device.Components[index]; !slices.Contains(component.Capabilities, state.Capability) {
			component.Capabilities = append(component.Capabilities, state.Capability)
		}
	}
	return device
}

// NewSwitch returns a plain switch that is off.
func NewSwitch(label string) hub.Device {
	return NewDevice(label, "Switch", NewState("switch", "switch", "off"))
}

// NewLight returns a dimmable color light that is off.
func NewLight(label string) hub.Device {
	return NewDevice(label, "Light",
		NewState("switch", "switch", "off"),
		NewMeasurement("switchLevel", "level", 60, "%"),
		NewMeasurement("colorTemperature", "colorTemperature", 2700, "K"),
		NewState("colorControl", "hue", 10),
		NewState("colorControl", "saturation", 80),
	)
}

// NewLock returns a locked lock with a battery and a code holder's name, which must never be stored.
func NewLock(label string) hub.Device {
	return NewDevice(label, "SmartLock",
		NewState("lock", "lock", "locked"),
		NewMeasurement("battery", "battery", 86, "%"),
		NewState("lockCodes", "lockCodes", `{"1":"Dog walker"}`),
	)
}

// NewGarageDoor returns a closed garage door.
func NewGarageDoor(label string) hub.Device {
	return NewDevice(label, "GarageDoor", NewState("doorControl", "door", "closed"))
}

// NewMultiSensor returns a closed contact sensor that also reports temperature and battery.
func NewMultiSensor(label string) hub.Device {
	return NewDevice(label, "ContactSensor",
		NewState("contactSensor", "contact", "closed"),
		NewMeasurement("temperatureMeasurement", "temperature", 68.5, "F"),
		NewMeasurement("battery", "battery", 74, "%"),
	)
}

// NewThermostat returns a heating Celsius thermostat with the split capabilities.
func NewThermostat(label string) hub.Device {
	return NewDevice(label, "Thermostat",
		NewState("thermostatMode", "thermostatMode", "heat"),
		NewState("thermostatMode", "supportedThermostatModes", []any{"off", "heat", "cool", "auto"}),
		NewMeasurement("thermostatHeatingSetpoint", "heatingSetpoint", 21, "C"),
		NewMeasurement("thermostatCoolingSetpoint", "coolingSetpoint", 25, "C"),
		NewState("thermostatOperatingState", "thermostatOperatingState", "heating"),
		NewMeasurement("temperatureMeasurement", "temperature", 20.5, "C"),
	)
}
