package media

import (
	"bytes"
	"encoding/binary"
	"image"

	"github.com/kovidgoyal/imaging"
)

const (
	exifHeaderBytes    = 8
	exifEntryBytes     = 12
	exifOrientationTag = 0x0112
)

// transformsByOrientation maps the values of the EXIF Orientation tag. Rotations are anticlockwise.
var transformsByOrientation = map[uint16]func(image.Image) image.Image{
	2: imaging.FlipH,
	3: imaging.Rotate180,
	4: imaging.FlipV,
	5: imaging.Transpose,
	6: imaging.Rotate270,
	7: imaging.Transverse,
	8: imaging.Rotate90,
}

// applyOrientation turns source upright. Like a browser, it ignores EXIF data that it cannot read.
func applyOrientation(source image.Image, exifData []byte) image.Image {
	if transform := transformsByOrientation[readOrientation(exifData)]; transform != nil {
		return transform(source)
	}
	return source
}

// readOrientation returns the Orientation tag of the first directory, or 0. The EXIF parser of
// imaging is not used: it allocates without bound on a cycle of directories or a corrupt count.
func readOrientation(exifData []byte) uint16 {
	tiff := bytes.TrimPrefix(exifData, []byte("Exif\x00\x00"))
	if len(tiff) < exifHeaderBytes {
		return 0
	}
	var order binary.ByteOrder = binary.BigEndian
	if bytes.HasPrefix(tiff, []byte("II")) {
		order = binary.LittleEndian
	}
	directoryOffset := int64(order.Uint32(tiff[4:]))
	if directoryOffset+2 > int64(len(tiff)) {
		return 0
	}

	entries := tiff[directoryOffset+2:]
	for range min(int(order.Uint16(tiff[directoryOffset:])), len(entries)/exifEntryBytes) {
		if order.Uint16(entries) == exifOrientationTag {
			return order.Uint16(entries[8:])
		}
		entries = entries[exifEntryBytes:]
	}
	return 0
}
