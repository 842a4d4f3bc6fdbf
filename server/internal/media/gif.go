package media

import (
	"bufio"
	"bytes"
	"fmt"
	"image"
	"image/gif"
	"io"

	"tilelight/server/api"
)

const (
	// minGIFFramePixelCount charges a tiny frame for its palette, which takes about 5 kB when decoded.
	minGIFFramePixelCount = 10_000

	gifExtensionIntroducer = 0x21
	gifImageSeparator      = 0x2C
	gifTrailer             = 0x3B
	gifPlainTextLabel      = 0x01
	gifApplicationLabel    = 0xFF
)

// transcodeGIF keeps every frame and its timing. It does not scale, since that would need new palettes.
func transcodeGIF(reader io.Reader) (encodedImage, error) {
	animation, err := gif.DecodeAll(reader)
	if err != nil {
		return encodedImage{}, newUnsupportedFormatError("file")
	}
	var output bytes.Buffer
	if err := gif.EncodeAll(&output, animation); err != nil {
		return encodedImage{}, fmt.Errorf("encode gif: %w", err)
	}
	size := image.Pt(animation.Config.Width, animation.Config.Height)
	return encodedImage{content: output.Bytes(), format: api.MediaFormatGif, size: size}, nil
}

// countGIFFrames walks the blocks of a GIF without decompressing them. gif.DecodeAll has no frame limit,
// so a small file could otherwise allocate gigabytes.
func countGIFFrames(source io.Reader) (int64, error) {
	reader := &gifReader{source: bufio.NewReader(source)}
	reader.skipBytes(10) // Signature, width and height.
	screenFlags := reader.readByte()
	reader.skipBytes(2) // Background color and aspect ratio.
	reader.skipColorTable(screenFlags)

	var frameCount int64
	for {
		switch blockType := reader.readByte(); {
		case reader.err != nil:
			return 0, reader.err
		case blockType == gifTrailer:
			return frameCount, nil
		case blockType == gifImageSeparator:
			frameCount++
			reader.skipBytes(8) // Position and size.
			reader.skipColorTable(reader.readByte())
			reader.skipBytes(1) // LZW code size.
		case blockType == gifExtensionIntroducer:
			reader.skipExtensionHeader()
		default:
			return 0, fmt.Errorf("unknown GIF block type %#x", blockType)
		}
		reader.skipSubBlocks()
	}
}

// gifReader keeps its first error, after which every read returns zero.
type gifReader struct {
	source *bufio.Reader
	err    error
}

func (r *gifReader) readByte() (value byte) {
	if r.err == nil {
		value, r.err = r.source.ReadByte()
	}
	return value
}

func (r *gifReader) skipBytes(count int) {
	if r.err == nil {
		_, r.err = r.source.Discard(count)
	}
}

func (r *gifReader) skipColorTable(flags byte) {
	if flags&0x80 != 0 {
		r.skipBytes(3 << (flags&0x07 + 1))
	}
}

// skipExtensionHeader skips as many bytes as image/gif does, so both find the same frames in a malformed file.
func (r *gifReader) skipExtensionHeader() {
	switch r.readByte() {
	case gifPlainTextLabel:
		r.skipBytes(13)
	case gifApplicationLabel:
		r.skipBytes(int(r.readByte()))
	}
}

func (r *gifReader) skipSubBlocks() {
	for size := r.readByte(); size > 0; size = r.readByte() {
		r.skipBytes(int(size))
	}
}
