package hub

import "time"

// MainComponent is the id of every device's primary component.
const MainComponent = "main"

// Location is the hub platform's top-level group of devices.
type Location struct {
	ID   string
	Name string
	// TemperatureScale is "C" or "F".
	TemperatureScale string
}

// Room is a named group of devices.
type Room struct {
	ID   string
	Name string
}

// Scene is a list of commands that the user saved in the hub's own app.
type Scene struct {
	ID   string
	Name string
}

// Health tells whether the hub can reach a device.
type Health string

// Health values.
const (
	HealthOnline  Health = "online"
	HealthOffline Health = "offline"
	HealthUnknown Health = "unknown"
)

// Device is a device's description with its current states.
type Device struct {
	ID         string
	Label      string
	RoomID     string
	Category   string
	Components []Component
	States     []State
	Health     Health
	// HealthChangedAt is zero when the hub reports no time.
	HealthChangedAt time.Time
}

// Component is an independently addressed part of a device, such as one relay of three.
type Component struct {
	ID           string
	Label        string
	Capabilities []string
}

// State is the value of one attribute.
type State struct {
	Component  string
	Capability string
	Attribute  string
	// Value is decoded JSON. nil means unknown.
	Value any
	Unit  string
	// ChangedAt is zero when the hub reports no time.
	ChangedAt time.Time
}

// Command is an instruction to one component of a device.
type Command struct {
	DeviceID   string
	Component  string
	Capability string
	Name       string
	Arguments  []any
}

// StateEvent reports a new attribute value.
type StateEvent struct {
	DeviceID string
	State
}

// HealthEvent reports that a device became reachable or unreachable.
type HealthEvent struct {
	DeviceID  string
	Health    Health
	ChangedAt time.Time
}

// Notification is the content of one webhook request.
type Notification struct {
	InstallID    string
	StateEvents  []StateEvent
	HealthEvents []HealthEvent
	// HasInventoryChange is set when a device or a scene was added, changed or removed.
	HasInventoryChange bool
	// IsUninstalled is set when the user revoked the install in the hub's own app.
	IsUninstalled bool
}
