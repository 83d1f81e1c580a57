// Package testimage builds the metadata that a phone camera writes into a photo.
package testimage

import (
	"bytes"
	"encoding/binary"
	"slices"
)

const (
	iccHeaderBytes = 128
	iccTagBytes    = 12
)

// EncodeBigEndian concatenates strings and fixed-size values, and panics on any other.
func EncodeBigEndian(values ...any) []byte {
	var buffer bytes.Buffer
	for _, value := range values {
		if text, isText := value.(string); isText {
			value = []byte(text)
		}
		if err := binary.Write(&buffer, binary.BigEndian, value); err != nil {
			panic(err)
		}
	}
	return buffer.Bytes()
}

// InsertJPEGSegment adds a segment after the start marker of content.
func InsertJPEGSegment(content []byte, marker uint16, payload []byte) []byte {
	return EncodeBigEndian(content[:2], marker, uint16(len(payload)+2), payload, content[2:])
}

// BuildEXIF returns a directory with an orientation and a link to a GPS directory.
func BuildEXIF(orientation uint16) []byte {
	return EncodeBigEndian("Exif\x00\x00MM", uint16(42), uint32(8),
		uint16(2),
		uint16(0x0112), uint16(3), uint32(1), orientation, uint16(0),
		uint16(0x8825), uint16(4), uint32(1), uint32(38),
		uint32(0),
		uint16(1),
		uint16(0x0012), uint16(2), uint32(7), uint32(56),
		uint32(0), "WGS-84\x00")
}

// InsertEXIF adds exifData to the JPEG file in content.
func InsertEXIF(content, exifData []byte) []byte {
	return InsertJPEGSegment(content, 0xffe1, exifData)
}

// BuildDisplayP3Profile returns a matrix profile with the Display P3 primaries and a gamma of 2.2.
func BuildDisplayP3Profile() []byte {
	encodeXYZ := func(x, y, z float64) []byte {
		return EncodeBigEndian("XYZ ", uint32(0), int32(x*65536), int32(y*65536), int32(z*65536))
	}
	whitePoint := encodeXYZ(0.9642, 1, 0.8249)
	curve := EncodeBigEndian("curv", uint32(0), uint32(1), uint16(563), uint16(0))
	signatures := []string{"wtpt", "rXYZ", "gXYZ", "bXYZ", "rTRC", "gTRC", "bTRC"}
	tags := [][]byte{
		whitePoint, encodeXYZ(0.5151, 0.2412, -0.0011), encodeXYZ(0.292, 0.6922, 0.0419), encodeXYZ(0.1571, 0.0666, 0.7841),
		curve, curve, curve,
	}

	table := EncodeBigEndian(uint32(len(tags)))
	offset := iccHeaderBytes + 4 + len(tags)*iccTagBytes
	for index, tag := range tags {
		table = EncodeBigEndian(table, signatures[index], uint32(offset), uint32(len(tag)))
		offset += len(tag)
	}
	header := EncodeBigEndian(uint32(offset), uint32(0), uint32(0x02400000), "mntrRGB XYZ ", make([]byte, 12),
		"acsp", make([]byte, 28), whitePoint[8:], make([]byte, 48))
	return slices.Concat(header, table, slices.Concat(tags...))
}

// InsertICCProfile adds profile to the JPEG file in content.
func InsertICCProfile(content, profile []byte) []byte {
	return InsertJPEGSegment(content, 0xffe2, EncodeBigEndian("ICC_PROFILE\x00\x01\x01", profile))
}
