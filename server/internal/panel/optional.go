package panel

import "github.com/oapi-codegen/nullable"

// getOrDefault returns *value, or defaultValue if value is nil.
func getOrDefault[T any](value *T, defaultValue T) T {
	if value == nil {
		return defaultValue
	}
	return *value
}

// applyNullable returns current if field is absent, nil if it is null, and otherwise its value.
func applyNullable[T any](field nullable.Nullable[T], current *T) *T {
	switch {
	case !field.IsSpecified():
		return current
	case field.IsNull():
		return nil
	default:
		return new(field.MustGet())
	}
}

// toNullable returns an absent field for a nil value.
func toNullable[T any](value *T) nullable.Nullable[T] {
	if value == nil {
		return nil
	}
	return nullable.NewNullableWithValue(*value)
}
