package media

import (
	"slices"
	"strings"

	"tilelight/server/api"
	"tilelight/server/internal/apperror"
)

var formatByContentType = map[string]api.MediaFormat{
	"image/jpeg":                api.MediaFormatJpg,
	"image/jpg":                 api.MediaFormatJpg,
	"image/pjpeg":               api.MediaFormatJpg,
	"image/png":                 api.MediaFormatPng,
	"image/gif":                 api.MediaFormatGif,
	"multipart/x-mixed-replace": api.MediaFormatMjpg,
	"video/x-motion-jpeg":       api.MediaFormatMjpg,
}

var formatByExtension = map[string]api.MediaFormat{
	".jpg":   api.MediaFormatJpg,
	".jpeg":  api.MediaFormatJpg,
	".png":   api.MediaFormatPng,
	".gif":   api.MediaFormatGif,
	".mjpg":  api.MediaFormatMjpg,
	".mjpeg": api.MediaFormatMjpg,
}

// genericContentTypes name no format, so the extension decides.
var genericContentTypes = []string{"", "application/octet-stream", "binary/octet-stream"}

// resolveFormat returns the format that contentType names or, if that is generic, the one that extension names.
func resolveFormat(contentType, extension string) (api.MediaFormat, error) {
	// mime.ParseMediaType rejects the malformed boundary parameters that cameras send.
	mediaType, _, _ := strings.Cut(strings.ToLower(contentType), ";")
	mediaType = strings.TrimSpace(mediaType)
	format, ok := formatByContentType[mediaType]
	if slices.Contains(genericContentTypes, mediaType) {
		format, ok = formatByExtension[extension]
	}
	if !ok {
		return "", newUnsupportedFormatError("url")
	}
	return format, nil
}

func newUnsupportedFormatError(field string) error {
	return apperror.New(api.ErrorCodeUnsupportedFormat, "Unsupported format").WithField(field)
}
