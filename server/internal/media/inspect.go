package media

import (
	"errors"
	"fmt"
	"image"
	"image/color"
	"io"
	"net/http"
	"regexp"

	"needlebook/server/internal/apperror"
)

const (
	maxPixelCount = 64_000_000
	// maxSourceEdge is the limit of JPEG. It bounds the resampling tables of a long, thin PNG.
	maxSourceEdge  = 65_535
	signatureBytes = 16
	// highMemoryWeight applies to a progressive JPEG and a 16-bit PNG, whose decoders hold up to
	// 16 bytes a pixel where the others hold up to 8.
	highMemoryWeight = 2
)

var (
	errUnsupportedFormat = newFileError("That file isn't a photo we can use. Choose a JPEG, PNG or WebP.")
	errHEIC              = newFileError("We can't open HEIC photos. Save it as a JPEG, or send a screenshot of it.")
	errAnimated          = newFileError("That image is animated. Choose a still photo.")
	errDamaged           = newFileError("We couldn't open that photo. It may be damaged, so try another.")
	errTooManyPixels     = apperror.New(apperror.CodeTooLarge, "That photo is too large. The limit is 64 megapixels.")
	errTooMuchMemory     = apperror.New(apperror.CodeTooLarge,
		"That photo is too large. The limit for a progressive JPEG or a 16-bit PNG is 32 megapixels.")
	errEdgeTooLong = apperror.New(apperror.CodeTooLarge, "That photo is too long. The limit is 65,535 pixels a side.")

	heicSignature = regexp.MustCompile(`ftyp(hei[cxms]|hev[cx]|m[is]f1)`)
)

func newFileError(message string) *apperror.Error { return apperror.NewFieldError("file", message) }

// inspectHeader checks the format and dimensions of source without decoding it, and returns its
// pixel count weighted by the memory of its decoder.
func inspectHeader(source *io.SectionReader) (int64, error) {
	signature := make([]byte, signatureBytes)
	if _, err := source.ReadAt(signature, 0); err != nil && !errors.Is(err, io.EOF) {
		return 0, fmt.Errorf("read image signature: %w", err)
	}
	contentType := http.DetectContentType(signature)
	switch contentType {
	case "image/jpeg", "image/png", "image/webp":
	default:
		if heicSignature.Match(signature) {
			return 0, errHEIC
		}
		return 0, errUnsupportedFormat
	}

	header, _, err := image.DecodeConfig(source)
	pixelCount := int64(header.Width) * int64(header.Height)
	weightedCount := pixelCount
	if has16BitChannels(header.ColorModel) || contentType == "image/jpeg" && !isSequentialJPEG(source) {
		weightedCount *= highMemoryWeight
	}
	switch {
	case err != nil || pixelCount == 0:
		return 0, errDamaged
	case pixelCount > maxPixelCount:
		return 0, errTooManyPixels
	case weightedCount > maxPixelCount:
		return 0, errTooMuchMemory
	case max(header.Width, header.Height) > maxSourceEdge:
		return 0, errEdgeTooLong
	default:
		return weightedCount, nil
	}
}

func has16BitChannels(colorModel color.Model) bool {
	return colorModel == color.RGBA64Model || colorModel == color.NRGBA64Model || colorModel == color.Gray16Model
}
