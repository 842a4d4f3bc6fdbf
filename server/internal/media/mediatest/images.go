// Package mediatest builds image files and storage back ends for tests.
package mediatest

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/gif"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"
)

// Metadata is the text that CreateSidewaysJPEG and CreateGIF embed in their files.
const Metadata = "GPS 51.5007 N 0.1246 W"

// CreateImage returns an image whose left half is white and whose right half is transparent black.
func CreateImage(t testing.TB, format imaging.Format, width, height int) []byte {
	picture := imaging.Paste(imaging.New(width, height, color.Transparent), imaging.New(width/2, height, color.White), image.Point{})
	var output bytes.Buffer
	require.NoError(t, imaging.Encode(&output, picture, format))
	return output.Bytes()
}

// CreateSidewaysJPEG returns a CreateImage JPEG whose EXIF data asks for a quarter turn clockwise.
func CreateSidewaysJPEG(t testing.TB, width, height int) []byte {
	const orientationEntry = "\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00"
	const exif = "Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01" + orientationEntry + "\x00\x00\x00\x00" + Metadata
	segment := append([]byte{0xFF, 0xE1, 0, byte(len(exif) + 2)}, exif...)
	return slices.Insert(CreateImage(t, imaging.JPEG, width, height), 2, segment...)
}

// CreatePNGBomb returns a tiny PNG whose header declares sidePx by sidePx pixels.
func CreatePNGBomb(t testing.TB, sidePx uint32) []byte {
	content := CreateImage(t, imaging.PNG, 2, 2)
	binary.BigEndian.PutUint32(content[16:], sidePx)
	binary.BigEndian.PutUint32(content[20:], sidePx)
	binary.BigEndian.PutUint32(content[29:], crc32.ChecksumIEEE(content[12:29]))
	return content
}

// CreateGIF returns an animation of frameCount one-pixel frames on a sidePx square, with a comment.
func CreateGIF(t testing.TB, sidePx, frameCount int) []byte {
	frame := image.NewPaletted(image.Rect(0, 0, 1, 1), color.Palette{color.Black, color.White})
	var output bytes.Buffer
	require.NoError(t, gif.EncodeAll(&output, &gif.GIF{
		Image:  slices.Repeat([]*image.Paletted{frame}, frameCount),
		Delay:  slices.Repeat([]int{25}, frameCount),
		Config: image.Config{Width: sidePx, Height: sidePx},
	}))
	comment := append([]byte{0x21, 0xFE, byte(len(Metadata))}, Metadata+"\x00"...)
	return slices.Insert(output.Bytes(), output.Len()-1, comment...)
}
