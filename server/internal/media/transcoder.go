package media

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"io"
	"time"

	"github.com/disintegration/imaging"
	"golang.org/x/sync/semaphore"

	"tilelight/server/api"
	"tilelight/server/internal/apperror"
)

const (
	maxPixelCount     = 100_000_000
	maxOutputSidePx   = 2560
	maxConcurrentJobs = 4
	queueTimeout      = 30 * time.Second
	jpegQuality       = 85
)

// Transcoder re-encodes uploads. A decoder's memory grows with the pixel count, so the images being
// decoded at one time hold at most maxPixelCount pixels together.
type Transcoder struct {
	pixelBudget *semaphore.Weighted
}

type encodedImage struct {
	content []byte
	format  api.MediaFormat
	size    image.Point
}

// NewTranscoder returns a Transcoder with its full pixel budget.
func NewTranscoder() *Transcoder {
	return &Transcoder{pixelBudget: semaphore.NewWeighted(maxPixelCount)}
}

// transcode identifies file by its content and checks its dimensions before it decodes any pixel.
// Encoding from pixels drops all metadata.
func (t *Transcoder) transcode(ctx context.Context, file io.ReaderAt) (encodedImage, error) {
	newReader := func() io.Reader { return io.NewSectionReader(file, 0, MaxUploadBytes) }
	header, formatName, err := image.DecodeConfig(newReader())
	// The imaging package also registers the BMP and TIFF decoders.
	format, isSupported := formatByContentType["image/"+formatName]
	if err != nil || !isSupported || header.Width == 0 || header.Height == 0 {
		return encodedImage{}, newUnsupportedFormatError("file")
	}
	pixelCount := int64(header.Width) * int64(header.Height)
	if format == api.MediaFormatGif {
		frameCount, err := countGIFFrames(newReader())
		if err != nil {
			return encodedImage{}, newUnsupportedFormatError("file")
		}
		pixelCount = max(pixelCount, minGIFFramePixelCount) * frameCount
	}
	if pixelCount > maxPixelCount {
		return encodedImage{}, apperror.LimitExceeded(api.ErrorCodeImageTooLarge, maxPixelCount, "pixels per image, over all frames")
	}

	weight := max(pixelCount, maxPixelCount/maxConcurrentJobs)
	ctx, cancel := context.WithTimeout(ctx, queueTimeout)
	defer cancel()
	if err := t.pixelBudget.Acquire(ctx, weight); err != nil {
		return encodedImage{}, apperror.New(api.ErrorCodeUnavailable, "no capacity to decode the upload within %s", queueTimeout)
	}
	defer t.pixelBudget.Release(weight)

	if format == api.MediaFormatGif {
		return transcodeGIF(newReader())
	}
	return transcodeStill(newReader(), format)
}

func transcodeStill(reader io.Reader, format api.MediaFormat) (encodedImage, error) {
	upright, err := imaging.Decode(reader, imaging.AutoOrientation(true))
	if err != nil {
		return encodedImage{}, newUnsupportedFormatError("file")
	}
	scaled := imaging.Fit(upright, maxOutputSidePx, maxOutputSidePx, imaging.CatmullRom)
	encoding := imaging.JPEG
	if format == api.MediaFormatPng {
		encoding = imaging.PNG
	}
	var output bytes.Buffer
	if err := imaging.Encode(&output, scaled, encoding, imaging.JPEGQuality(jpegQuality)); err != nil {
		return encodedImage{}, fmt.Errorf("encode %s: %w", format, err)
	}
	return encodedImage{content: output.Bytes(), format: format, size: scaled.Bounds().Size()}, nil
}
