package smartthings

import (
	"encoding/json"
	"errors"
	"strconv"
	"strings"
	"time"
)

// nulRemover deletes U+0000, with which some firmware pads strings and which PostgreSQL rejects. The
// first pair skips escaped backslashes.
var nulRemover = strings.NewReplacer(`\\`, `\\`, `\u0000`, "")

// decodeJSON skips a field of the wrong type inside a device's components, where third-party drivers
// supply the data, so that one device cannot fail a location's sync.
func decodeJSON(body []byte, target any) error {
	err := json.Unmarshal([]byte(nulRemover.Replace(string(body))), target)
	if typeErr, isTypeErr := errors.AsType[*json.UnmarshalTypeError](err); isTypeErr && strings.Contains(typeErr.Field, "components.") {
		return nil
	}
	return err
}

// timestamp decodes RFC 3339 or epoch milliseconds. Any other value gives the zero time, so that one
// malformed time does not discard a whole device list or webhook.
type timestamp struct{ time.Time }

func (t *timestamp) UnmarshalJSON(data []byte) error {
	text := strings.Trim(string(data), `"`)
	parsed, _ := time.Parse(time.RFC3339, text)
	if epochMs, err := strconv.ParseInt(text, 10, 64); err == nil {
		parsed = time.UnixMilli(epochMs)
	}
	if parsed.Unix() > 0 {
		t.Time = parsed.UTC()
	}
	return nil
}
