package capability_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tilelight/server/api"
	"tilelight/server/internal/capability"
	"tilelight/server/internal/hub/hubtest"
)

func TestFindOptionPrefersAnAnchorOverAShownAttribute(t *testing.T) {
	profile := capability.DescribeDevice(hubtest.NewThermostat("Hall"), "C").Profile
	expectedTypes := map[capability.AttributeKey]api.ControlType{
		{}:                             api.ControlTypeThermostat,
		{Attribute: "temperature"}:     api.ControlTypeReading,
		{Attribute: "heatingSetpoint"}: api.ControlTypeThermostat,
		{Component: "relay1"}:          "",
	}
	for selector, expected := range expectedTypes {
		option, isFound := profile.FindOption(selector)

		assert.Equal(t, expected != "", isFound, selector)
		assert.Equal(t, expected, option.ControlType, selector)
	}
}

func TestBatteryOptionOfALockNeitherShowsNorControlsTheLock(t *testing.T) {
	profile := capability.DescribeDevice(hubtest.NewLock("Front door"), "F").Profile

	option, _ := profile.FindOption(capability.AttributeKey{Attribute: "battery"})

	assert.Equal(t, []capability.AttributeKey{{Component: "main", Capability: "battery", Attribute: "battery"}}, option.Attributes)
	assert.Empty(t, option.Commands)
	assert.False(t, option.IsControl())
}
