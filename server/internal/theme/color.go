package theme

import "strings"

// NormalizeColor converts a color that matches the contract's HexColor pattern to #RRGGBB.
func NormalizeColor(color string) string {
	digits := strings.ToUpper(strings.TrimPrefix(strings.TrimSpace(color), "#"))
	if len(digits) == 3 {
		digits = string([]byte{digits[0], digits[0], digits[1], digits[1], digits[2], digits[2]})
	}
	return "#" + digits
}

// NormalizeOptionalColor is NormalizeColor for a color that can be nil.
func NormalizeOptionalColor(color *string) *string {
	if color == nil {
		return nil
	}
	return new(NormalizeColor(*color))
}
