package capability

import (
	"fmt"
	"math"
	"slices"

	"tilelight/server/api"
)

// FindCommand returns the spec of a command that the option's tile can send.
func (o Option) FindCommand(capabilityID, name string) (api.CommandSpec, bool) {
	for _, spec := range o.Commands {
		if spec.Capability == capabilityID && spec.Command == name {
			return spec, true
		}
	}
	return api.CommandSpec{}, false
}

// ValidateArguments checks the count, types and bounds of arguments, which is decoded JSON.
func ValidateArguments(spec api.CommandSpec, arguments []any) error {
	expectedCount := 0
	if spec.Values != nil || spec.Minimum != nil {
		expectedCount = 1
	}
	switch {
	case len(arguments) != expectedCount:
		return fmt.Errorf("%s takes %d arguments, got %d", spec.Command, expectedCount, len(arguments))
	case expectedCount == 0:
		return nil
	case spec.Values != nil:
		return validateEnum(spec, arguments[0])
	case spec.Command == setColorCommand:
		return validateColor(spec, arguments[0])
	default:
		return validateNumber(spec, arguments[0])
	}
}

func validateEnum(spec api.CommandSpec, argument any) error {
	if value, isString := argument.(string); !isString || !slices.Contains(spec.Values, value) {
		return fmt.Errorf("%s takes one of %q", spec.Command, spec.Values)
	}
	return nil
}

func validateColor(spec api.CommandSpec, argument any) error {
	color, _ := argument.(map[string]any)
	if len(color) != 2 || !isInRange(spec, color["hue"]) || !isInRange(spec, color["saturation"]) {
		return fmt.Errorf("%s takes {hue, saturation}, each from %v to %v", spec.Command, *spec.Minimum, *spec.Maximum)
	}
	return nil
}

func validateNumber(spec api.CommandSpec, argument any) error {
	if !isInRange(spec, argument) {
		return fmt.Errorf("%s takes a number from %v to %v", spec.Command, *spec.Minimum, *spec.Maximum)
	}
	isSetpoint := spec.Command == heatingSetpointCommand.name || spec.Command == coolingSetpointCommand.name
	if number, _ := argument.(float64); !isSetpoint && number != math.Trunc(number) {
		return fmt.Errorf("%s takes an integer, got %v", spec.Command, number)
	}
	return nil
}

func isInRange(spec api.CommandSpec, argument any) bool {
	number, isNumber := argument.(float64)
	return isNumber && *spec.Minimum <= number && number <= *spec.Maximum
}
