package capability

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"tilelight/server/api"
	"tilelight/server/internal/hub"
)

// component is a hub component with its states and its enabled catalog capabilities.
type component struct {
	hub.Component
	states           []hub.State
	definitions      []definition
	temperatureScale string
}

// listEnabledComponents returns the components that device has not disabled, in display order.
func listEnabledComponents(device hub.Device, temperatureScale string) []component {
	main := component{Component: hub.Component{ID: hub.MainComponent}, states: device.States}
	disabledIDs := main.getStrings("custom.disabledComponents", "disabledComponents")

	var components []component
	for _, hubComponent := range device.Components {
		// The list can name component "burner-06" as "burner-6".
		if slices.ContainsFunc(disabledIDs, func(id string) bool { return splitWords(id) == splitWords(hubComponent.ID) }) {
			continue
		}
		source := component{Component: hubComponent, states: device.States, temperatureScale: temperatureScale}
		source.definitions = source.listDefinitions()
		components = append(components, source)
	}
	slices.SortStableFunc(components, func(a, b component) int { return cmp.Compare(a.getSortRank(), b.getSortRank()) })
	return components
}

// listDefinitions returns the enabled capabilities, without the attributes that an earlier one provides.
func (c component) listDefinitions() []definition {
	disabledIDs := c.getStrings("custom.disabledCapabilities", "disabledCapabilities")
	var definitions []definition
	var providedAttributes []string
	for _, entry := range catalog {
		if !slices.Contains(c.Capabilities, entry.id) || slices.Contains(disabledIDs, entry.id) {
			continue
		}
		entry.attributes = slices.DeleteFunc(slices.Clone(entry.attributes), func(attribute string) bool {
			return slices.Contains(providedAttributes, attribute)
		})
		providedAttributes = append(providedAttributes, entry.attributes...)
		definitions = append(definitions, entry)
	}
	return definitions
}

// getSortRank puts components that report a value first, and main first within each group. A heat pump
// without a water tank reports nothing on main.
func (c component) getSortRank() int {
	rank := 0
	if c.ID != hub.MainComponent {
		rank = 1
	}
	for _, entry := range c.definitions {
		for _, attribute := range entry.attributes {
			if c.getState(entry.id, attribute).Value != nil {
				return rank
			}
		}
	}
	return rank + 2
}

func (c component) hasAttribute(attribute string) bool {
	return slices.ContainsFunc(c.definitions, func(entry definition) bool { return slices.Contains(entry.attributes, attribute) })
}

// getState returns a state with a nil value for an attribute that the hub did not report.
func (c component) getState(capabilityID, attribute string) hub.State {
	for _, state := range c.states {
		if state.Component == c.ID && state.Capability == capabilityID && state.Attribute == attribute {
			return state
		}
	}
	return hub.State{Component: c.ID, Capability: capabilityID, Attribute: attribute}
}

func (c component) getStrings(capabilityID, attribute string) []string {
	items, _ := c.getState(capabilityID, attribute).Value.([]any)
	var values []string
	for _, item := range items {
		if value, isString := item.(string); isString && !slices.Contains(values, value) {
			values = append(values, value)
		}
	}
	return values
}

func (c component) listKeys(entry definition) []AttributeKey {
	keys := make([]AttributeKey, len(entry.attributes))
	for index, attribute := range entry.attributes {
		keys[index] = AttributeKey{c.ID, entry.id, attribute}
	}
	return keys
}

// appendCommandSpecs appends the commands of entry that the component supports and specs lacks.
func (c component) appendCommandSpecs(specs []api.CommandSpec, entry definition) []api.CommandSpec {
	for _, candidate := range entry.commands {
		spec := api.CommandSpec{Capability: entry.id, Command: candidate.name}
		isProvided := slices.ContainsFunc(specs, func(other api.CommandSpec) bool { return other.Command == candidate.name })
		if !isProvided && candidate.configure(c, &spec) {
			specs = append(specs, spec)
		}
	}
	return specs
}

var (
	wordPattern = regexp.MustCompile(`\p{Lu}+\p{Ll}*|\p{L}[\p{Ll}\p{Lo}]*|[1-9][0-9]*`)
	// Samsung refrigerators name their compartments with internal identifiers.
	compartmentNames = strings.NewReplacer("cooler", "fridge", "onedoor", "fridge", "cvroom", "flex zone", "icemaker", "ice maker")
)

// splitWords converts an identifier such as "cavity-01" or "INDOOR1" to "cavity 1" or "indoor 1".
func splitWords(identifier string) string {
	return strings.ToLower(strings.Join(wordPattern.FindAllString(identifier, -1), " "))
}

func formatComponentLabel(source hub.Component) string {
	if source.Label != source.ID && strings.ContainsFunc(source.Label, unicode.IsLetter) {
		return source.Label
	}
	if !strings.ContainsFunc(source.ID, unicode.IsLetter) {
		return "Part " + source.ID
	}
	label := []rune(compartmentNames.Replace(splitWords(source.ID)))
	label[0] = unicode.ToUpper(label[0])
	return string(label)
}
