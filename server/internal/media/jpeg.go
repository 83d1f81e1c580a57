package media

import (
	"bytes"
	"encoding/binary"
	"io"
)

// The second bytes of JPEG markers (ITU-T T.81, table B.1).
const (
	markerBaselineFrame     = 0xc0
	markerSequentialFrame   = 0xc1
	markerHuffmanTable      = 0xc4
	markerQuantizationTable = 0xdb
	markerRestartInterval   = 0xdd
	markerFirstApplication  = 0xe0
	markerComment           = 0xfe
)

const (
	// scanHeaderPrefix is the start-of-scan marker and the high byte of its length.
	scanHeaderPrefix = "\xff\xda\x00"
	// maxScanCount is ten times what encoders write. A scan of a few bytes can cost a pass over every pixel.
	maxScanCount = 100
	// maxSegmentCount bounds the reads that precede the frame header.
	maxSegmentCount = 1000
)

// isSequentialJPEG reports whether well-formed segments lead to a frame header that is not progressive.
func isSequentialJPEG(source io.ReaderAt) bool {
	header, offset := make([]byte, 4), int64(2)
	for range maxSegmentCount {
		if _, err := source.ReadAt(header, offset); err != nil || header[0] != 0xff {
			return false
		}
		marker := header[1]
		isTable := marker == markerHuffmanTable || marker == markerQuantizationTable || marker == markerRestartInterval
		if isMetadata := marker >= markerFirstApplication && marker <= markerComment; !isTable && !isMetadata {
			return marker == markerBaselineFrame || marker == markerSequentialFrame
		}
		offset += 2 + int64(binary.BigEndian.Uint16(header[2:]))
	}
	return false
}

func hasBoundedJPEGScans(content []byte) bool {
	return bytes.Count(content, []byte(scanHeaderPrefix)) <= maxScanCount
}
