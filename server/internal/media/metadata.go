package media

import (
	"bytes"
	"compress/zlib"
	"encoding/binary"
	"io"

	"github.com/kovidgoyal/imaging/prism/meta"
	"github.com/kovidgoyal/imaging/prism/meta/autometa"
)

const (
	jpegSignature    = "\xff\xd8"
	pngSignature     = "\x89PNG\r\n\x1a\n"
	pngChecksumBytes = 4
	webpHeaderBytes  = 12
	chunkHeaderBytes = 8
	maxProfileBytes  = 4 << 20
)

// loadMetadata checks the declared sizes of a PNG or WebP file first, because imaging allocates
// them, and inflates a PNG colour profile, without a limit. It also bounds the scans of a JPEG.
func loadMetadata(content []byte) (*meta.Data, error) {
	if bytes.HasPrefix(content, []byte(jpegSignature)) && !hasBoundedJPEGScans(content) ||
		bytes.HasPrefix(content, []byte(pngSignature)) && !hasBoundedPNGChunks(content) ||
		bytes.HasPrefix(content, []byte("RIFF")) && !hasBoundedWebPChunks(content) {
		return nil, errDamaged
	}
	metadata, _, err := autometa.Load(bytes.NewReader(content))
	if err != nil || metadata == nil {
		return nil, errDamaged
	}
	return metadata, nil
}

// hasBoundedPNGChunks checks the chunks before the image data, which hold the metadata.
func hasBoundedPNGChunks(content []byte) bool {
	var profileBytes int64
	for rest := content[len(pngSignature):]; len(rest) >= chunkHeaderBytes; {
		chunkType, dataEnd := string(rest[4:8]), chunkHeaderBytes+int64(binary.BigEndian.Uint32(rest))
		if dataEnd+pngChecksumBytes > int64(len(rest)) || profileBytes > maxProfileBytes {
			return false
		}
		switch chunkType {
		case "IDAT":
			return true
		case "iCCP":
			profileBytes += measureProfile(rest[chunkHeaderBytes:dataEnd])
		}
		rest = rest[dataEnd+pngChecksumBytes:]
	}
	return false
}

// measureProfile returns the number of bytes that an iCCP chunk inflates to, up to maxProfileBytes+1.
func measureProfile(chunk []byte) int64 {
	// The profile name and its terminator are followed by compression method 0.
	_, compressed, _ := bytes.Cut(chunk, []byte{0, 0})
	reader, err := zlib.NewReader(bytes.NewReader(compressed))
	if err != nil {
		return 0
	}
	// An error ends the profile for imaging too, so the count holds either way.
	byteCount, _ := io.CopyN(io.Discard, reader, maxProfileBytes+1)
	return byteCount
}

func hasBoundedWebPChunks(content []byte) bool {
	fileBytes := int64(len(content))
	for offset := int64(webpHeaderBytes); offset+chunkHeaderBytes <= fileBytes; {
		dataBytes := int64(binary.LittleEndian.Uint32(content[offset+4:]))
		if offset+chunkHeaderBytes+dataBytes > fileBytes {
			return false
		}
		offset += chunkHeaderBytes + dataBytes + dataBytes%2
	}
	return true
}
