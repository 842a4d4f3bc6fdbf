package media

import (
	"cmp"
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/api"
	"tilelight/server/internal/apperror"
)

// The app's tests read the same cases.
func TestURLRules(t *testing.T) {
	var cases []struct {
		Input, URL, ContentType, UnsupportedKind string
		Format                                   api.MediaFormat
		MayHoldSecret, IsInvalid                 bool
	}
	content, err := os.ReadFile("testdata/url_cases.json")
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, &cases))

	for _, expected := range cases {
		t.Run(expected.Input, func(t *testing.T) {
			var format api.MediaFormat
			url, err := parseSourceURL(expected.Input)
			if err == nil {
				format, err = resolveFormat(expected.ContentType, url.extension)
			}

			switch {
			case expected.IsInvalid:
				assert.Equal(t, api.ErrorCodeInvalidRequest, apperror.GetCode(err))
			case expected.UnsupportedKind != "":
				assert.Equal(t, api.ErrorCodeUnsupportedFormat, apperror.GetCode(err))
			default:
				require.NoError(t, err)
				assert.Equal(t, cmp.Or(expected.URL, expected.Input), url.text)
				assert.Equal(t, expected.Format, format)
				assert.Equal(t, expected.MayHoldSecret, url.mayHoldSecret)
			}
		})
	}
}
