package smartthings

import (
	"strconv"
	"strings"
	"time"
)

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
