package media

import (
	"bytes"
	"compress/zlib"
	"hash/crc32"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"io"
	"slices"
	"testing"

	"github.com/kovidgoyal/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/test/testimage"
)

// onePixelWebP is a lossless WebP file with one transparent pixel.
const onePixelWebP = "RIFF\x1a\x00\x00\x00WEBPVP8L\x0d\x00\x00\x00\x2f\x00\x00\x00\x10\x07\x10\x11\x11\x88\x88\xfe\x07\x00"

var terracotta = color.NRGBA{R: 200, G: 100, B: 50, A: 255}

func processUpload(t testing.TB, content []byte) (map[variant][]byte, error) {
	t.Helper()
	return NewProcessor().encodeVariants(t.Context(), io.NewSectionReader(bytes.NewReader(content), 0, int64(len(content))))
}

func decodeVariant(t *testing.T, content []byte, name variant) image.Image {
	t.Helper()
	variants, err := processUpload(t, content)
	require.NoError(t, err)
	decoded, err := jpeg.Decode(bytes.NewReader(variants[name]))
	require.NoError(t, err)
	return decoded
}

func assertColor(t *testing.T, expectedRGB []uint32, actual color.Color) {
	t.Helper()
	red, green, blue, _ := actual.RGBA()
	assert.InDeltaSlice(t, expectedRGB, []uint32{red >> 8, green >> 8, blue >> 8}, 4)
}

func buildJPEG(t testing.TB, source image.Image) []byte {
	t.Helper()
	content, err := encodeJPEG(source)
	require.NoError(t, err)
	return content
}

func buildPNG(t testing.TB, width, height int, fill color.Color) []byte {
	t.Helper()
	var buffer bytes.Buffer
	require.NoError(t, png.Encode(&buffer, imaging.New(width, height, fill)))
	return buffer.Bytes()
}

func buildPNGChunk(t testing.TB, chunkType string, data []byte) []byte {
	t.Helper()
	body := testimage.EncodeBigEndian(chunkType, data)
	return testimage.EncodeBigEndian(uint32(len(data)), body, crc32.ChecksumIEEE(body))
}

// buildPNGWithChunk returns a terracotta PNG with chunk after its header.
func buildPNGWithChunk(t testing.TB, chunk []byte) []byte {
	t.Helper()
	const headerEnd = 33
	content := buildPNG(t, 8, 8, terracotta)
	return slices.Concat(content[:headerEnd], chunk, content[headerEnd:])
}

// buildPNGHeader returns a file that declares dimensions and has no pixels.
func buildPNGHeader(t testing.TB, width, height uint32, bitDepth uint8) []byte {
	t.Helper()
	return testimage.EncodeBigEndian(pngSignature, buildPNGChunk(t, "IHDR", testimage.EncodeBigEndian(width, height, bitDepth, "\x02\x00\x00\x00")))
}

func buildPNGWithProfile(t testing.TB, profile []byte) []byte {
	t.Helper()
	data := bytes.NewBufferString("profile\x00\x00")
	writer := zlib.NewWriter(data)
	_, err := writer.Write(profile)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return buildPNGWithChunk(t, buildPNGChunk(t, "iCCP", data.Bytes()))
}

// buildJPEGHeader returns a file that declares the dimensions of three components and has no pixels.
func buildJPEGHeader(t testing.TB, frameMarker, width, height uint16) []byte {
	t.Helper()
	return testimage.EncodeBigEndian(jpegSignature, frameMarker, uint16(17), uint8(8), height, width,
		"\x03\x01\x11\x00\x02\x11\x00\x03\x11\x00", scanHeaderPrefix, uint8(12))
}
