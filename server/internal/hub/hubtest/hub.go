// Package hubtest provides an in-memory hub.Client and device builders for tests.
package hubtest

import (
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"tilelight/server/internal/hub"
)

// AllMethods is the method name with which SetError and CountCalls address every hub.Client method.
const AllMethods = "*"

// Location is a hub location with its contents.
type Location struct {
	hub.Location
	Rooms   []hub.Room
	Scenes  []hub.Scene
	Devices []hub.Device
	// ReusesInstall makes a repeated consent replace the tokens of the existing install. The real hub
	// can do either that or create another install.
	ReusesInstall bool
}

// Hub is an in-memory hub platform. It records commands and does not apply them, so that each test
// decides whether and when a device confirms.
type Hub struct {
	// AfterListDevices runs between reading the devices and returning them, to simulate a concurrent event.
	AfterListDevices func()

	clock clockwork.Clock

	mutex            sync.Mutex
	locations        map[string]*Location
	locationIDByCode map[string]string
	installs         []*Install
	errorsByMethod   map[string]error
	callCounts       map[string]int
	commands         []hub.Command
	executedSceneIDs []string
}

var _ hub.Client = (*Hub)(nil)

// NewHub returns a hub without locations.
func NewHub(clock clockwork.Clock) *Hub {
	return &Hub{
		AfterListDevices: func() {},
		clock:            clock,
		locations:        map[string]*Location{},
		locationIDByCode: map[string]string{},
		errorsByMethod:   map[string]error{},
		callCounts:       map[string]int{},
	}
}

// AddLocation creates a Fahrenheit location and returns its id. Each RoomID of devices becomes a room
// of that name.
func (h *Hub) AddLocation(name string, devices ...hub.Device) string {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	location := &Location{Location: hub.Location{ID: uuid.NewString(), Name: name, TemperatureScale: "F"}, Devices: cloneDevices(devices)}
	for _, device := range devices {
		if room := (hub.Room{ID: device.RoomID, Name: device.RoomID}); room.ID != "" && !slices.Contains(location.Rooms, room) {
			location.Rooms = append(location.Rooms, room)
		}
	}
	h.locations[location.ID] = location
	return location.ID
}

// UpdateLocation lets update change the location's contents. It sends no event.
func (h *Hub) UpdateLocation(locationID string, update func(*Location)) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	update(h.locations[locationID])
}

// SetState stores the state that later reads of the device return. It sends no event.
func (h *Hub) SetState(locationID string, event hub.StateEvent) {
	h.UpdateLocation(locationID, func(location *Location) {
		device := location.findDevice(event.DeviceID)
		device.States = append(slices.DeleteFunc(device.States, func(state hub.State) bool {
			return state.Component == event.Component && state.Capability == event.Capability && state.Attribute == event.Attribute
		}), event.State)
	})
}

// SetError makes the named hub.Client method return err, until it is called again with nil.
func (h *Hub) SetError(method string, err error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.errorsByMethod[method] = err
}

// CountCalls returns how often the named hub.Client method was called, failed calls included.
func (h *Hub) CountCalls(method string) int {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return h.callCounts[method]
}

// Commands returns the commands that the hub accepted, oldest first.
func (h *Hub) Commands() []hub.Command {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return slices.Clone(h.commands)
}

// ExecutedSceneIDs returns the scenes that the hub ran, oldest first.
func (h *Hub) ExecutedSceneIDs() []string {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return slices.Clone(h.executedSceneIDs)
}

// recordCall counts a call and returns its injected error. The caller holds the mutex.
func (h *Hub) recordCall(method string) error {
	h.callCounts[method]++
	h.callCounts[AllMethods]++
	if err := h.errorsByMethod[method]; err != nil {
		return err
	}
	return h.errorsByMethod[AllMethods]
}

func (l *Location) findDevice(deviceID string) *hub.Device {
	index := slices.IndexFunc(l.Devices, func(device hub.Device) bool { return device.ID == deviceID })
	if index < 0 {
		return nil
	}
	return &l.Devices[index]
}

func cloneDevices(devices []hub.Device) []hub.Device {
	clones := slices.Clone(devices)
	for index := range clones {
		clones[index].States = slices.Clone(clones[index].States)
	}
	return clones
}
