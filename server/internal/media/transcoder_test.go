package media

import (
	"bytes"
	"image"
	"image/color"
	"image/gif"
	"testing"
	"testing/synctest"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/api"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/media/mediatest"
)

func transcodeAndDecode(t *testing.T, content []byte) (encodedImage, image.Image) {
	t.Helper()
	output, err := NewTranscoder().transcode(t.Context(), bytes.NewReader(content))
	require.NoError(t, err)
	decoded, err := imaging.Decode(bytes.NewReader(output.content))
	require.NoError(t, err)
	return output, decoded
}

func TestSidewaysPhotoIsTurnedUprightAndLosesItsMetadata(t *testing.T) {
	output, decoded := transcodeAndDecode(t, mediatest.CreateSidewaysJPEG(t, 64, 32))

	assert.Equal(t, image.Pt(32, 64), output.size)
	assert.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(decoded.At(16, 4)), "the left half becomes the top")
	assert.NotContains(t, string(output.content), "Exif")
	assert.NotContains(t, string(output.content), mediatest.Metadata)
}

func TestLargePhotoIsScaledDown(t *testing.T) {
	_, decoded := transcodeAndDecode(t, mediatest.CreateImage(t, imaging.JPEG, 5120, 40))

	assert.Equal(t, image.Pt(2560, 20), decoded.Bounds().Size())
}

func TestPNGKeepsItsTransparency(t *testing.T) {
	output, decoded := transcodeAndDecode(t, mediatest.CreateImage(t, imaging.PNG, 8, 8))

	assert.Equal(t, api.MediaFormatPng, output.format)
	assert.Equal(t, color.NRGBA{}, decoded.At(7, 0))
}

func TestGIFKeepsItsFramesAndLosesItsComment(t *testing.T) {
	output, _ := transcodeAndDecode(t, mediatest.CreateGIF(t, 10, 3))

	animation, err := gif.DecodeAll(bytes.NewReader(output.content))
	require.NoError(t, err)
	assert.Equal(t, []int{25, 25, 25}, animation.Delay)
	assert.NotContains(t, string(output.content), mediatest.Metadata)
}

func TestTruncatedPhotoIsRefused(t *testing.T) {
	content := mediatest.CreateImage(t, imaging.JPEG, 256, 256)

	_, err := NewTranscoder().transcode(t.Context(), bytes.NewReader(content[:len(content)-200]))

	assert.Equal(t, api.ErrorCodeUnsupportedFormat, apperror.GetCode(err))
}

// With the pixel budget exhausted, only a refusal that needs no decoding can have a code other than unavailable.
func TestOutcomeWhileThePixelBudgetIsExhausted(t *testing.T) {
	cases := map[string]struct {
		content      []byte
		expectedCode api.ErrorCode
	}{
		"empty file":           {nil, api.ErrorCodeUnsupportedFormat},
		"HTML":                 {[]byte("<!doctype html><title>Sign in</title>"), api.ErrorCodeUnsupportedFormat},
		"BMP":                  {mediatest.CreateImage(t, imaging.BMP, 2, 2), api.ErrorCodeUnsupportedFormat},
		"TIFF":                 {mediatest.CreateImage(t, imaging.TIFF, 2, 2), api.ErrorCodeUnsupportedFormat},
		"PNG bomb":             {mediatest.CreatePNGBomb(t, 10_001), api.ErrorCodeImageTooLarge},
		"GIF of large frames":  {mediatest.CreateGIF(t, 5000, 5), api.ErrorCodeImageTooLarge},
		"GIF of 10,001 frames": {mediatest.CreateGIF(t, 1, 10_001), api.ErrorCodeImageTooLarge},
		"valid photo":          {mediatest.CreateImage(t, imaging.JPEG, 2, 2), api.ErrorCodeUnavailable},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			synctest.Test(t, func(t *testing.T) {
				transcoder := NewTranscoder()
				require.True(t, transcoder.pixelBudget.TryAcquire(maxPixelCount))

				_, err := transcoder.transcode(t.Context(), bytes.NewReader(testCase.content))

				assert.Equal(t, testCase.expectedCode, apperror.GetCode(err))
			})
		})
	}
}

func FuzzCountGIFFrames(f *testing.F) {
	f.Add(mediatest.CreateGIF(f, 4, 1))
	f.Add(mediatest.CreateGIF(f, 4, 7))
	f.Fuzz(func(t *testing.T, content []byte) {
		frameCount, countErr := countGIFFrames(bytes.NewReader(content))
		if animation, err := gif.DecodeAll(bytes.NewReader(content)); err == nil && countErr == nil {
			assert.Len(t, animation.Image, int(frameCount))
		}
	})
}
