package media

import (
	"bytes"
	"compress/zlib"
	"encoding/binary"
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

func encodeBigEndian(t testing.TB, values ...any) []byte {
	t.Helper()
	var buffer bytes.Buffer
	for _, value := range values {
		if text, isText := value.(string); isText {
			value = []byte(text)
		}
		require.NoError(t, binary.Write(&buffer, binary.BigEndian, value))
	}
	return buffer.Bytes()
}

func insertJPEGSegment(t testing.TB, content []byte, marker uint16, payload []byte) []byte {
	t.Helper()
	return encodeBigEndian(t, content[:2], marker, uint16(len(payload)+2), payload, content[2:])
}

// buildEXIF returns a directory with an orientation and a link to a GPS directory.
func buildEXIF(t testing.TB, orientation uint16) []byte {
	t.Helper()
	return encodeBigEndian(t, "Exif\x00\x00MM", uint16(42), uint32(8),
		uint16(2),
		uint16(0x0112), uint16(3), uint32(1), orientation, uint16(0),
		uint16(0x8825), uint16(4), uint32(1), uint32(38),
		uint32(0),
		uint16(1),
		uint16(0x0012), uint16(2), uint32(7), uint32(56),
		uint32(0), "WGS-84\x00")
}

func insertEXIF(t testing.TB, content, exifData []byte) []byte {
	t.Helper()
	return insertJPEGSegment(t, content, 0xffe1, exifData)
}

// buildDisplayP3Profile returns a matrix profile with the Display P3 primaries and a gamma of 2.2.
func buildDisplayP3Profile(t testing.TB) []byte {
	t.Helper()
	encodeXYZ := func(x, y, z float64) []byte {
		return encodeBigEndian(t, "XYZ ", uint32(0), int32(x*65536), int32(y*65536), int32(z*65536))
	}
	whitePoint := encodeXYZ(0.9642, 1, 0.8249)
	curve := encodeBigEndian(t, "curv", uint32(0), uint32(1), uint16(563), uint16(0))
	signatures := []string{"wtpt", "rXYZ", "gXYZ", "bXYZ", "rTRC", "gTRC", "bTRC"}
	tags := [][]byte{
		whitePoint, encodeXYZ(0.5151, 0.2412, -0.0011), encodeXYZ(0.292, 0.6922, 0.0419), encodeXYZ(0.1571, 0.0666, 0.7841),
		curve, curve, curve,
	}

	table := encodeBigEndian(t, uint32(len(tags)))
	offset := iccHeaderBytes + 4 + len(tags)*iccTagBytes
	for index, tag := range tags {
		table = encodeBigEndian(t, table, signatures[index], uint32(offset), uint32(len(tag)))
		offset += len(tag)
	}
	header := encodeBigEndian(t, uint32(offset), uint32(0), uint32(0x02400000), "mntrRGB XYZ ", make([]byte, 12),
		"acsp", make([]byte, 28), whitePoint[8:], make([]byte, 48))
	return slices.Concat(header, table, slices.Concat(tags...))
}

func insertICCProfile(t testing.TB, content, profile []byte) []byte {
	t.Helper()
	return insertJPEGSegment(t, content, 0xffe2, encodeBigEndian(t, "ICC_PROFILE\x00\x01\x01", profile))
}

func buildPNGChunk(t testing.TB, chunkType string, data []byte) []byte {
	t.Helper()
	body := encodeBigEndian(t, chunkType, data)
	return encodeBigEndian(t, uint32(len(data)), body, crc32.ChecksumIEEE(body))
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
	return encodeBigEndian(t, pngSignature, buildPNGChunk(t, "IHDR", encodeBigEndian(t, width, height, bitDepth, "\x02\x00\x00\x00")))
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
	return encodeBigEndian(t, jpegSignature, frameMarker, uint16(17), uint8(8), height, width,
		"\x03\x01\x11\x00\x02\x11\x00\x03\x11\x00", scanHeaderPrefix, uint8(12))
}
