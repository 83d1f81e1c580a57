package media

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"io"
	"runtime"

	"github.com/kovidgoyal/imaging"
	"golang.org/x/sync/semaphore"
)

const (
	imageEdge     = 1600
	thumbnailEdge = 480
	jpegQuality   = 82
)

// Processor converts uploads to JPEG variants. The images that it holds at one time total at
// most maxPixelCount, and number one fewer than the CPUs.
type Processor struct {
	pixelBudget *semaphore.Weighted
	// minWeight limits the number of small images that are processed concurrently.
	minWeight int64
}

// NewProcessor returns a processor sized for the CPUs of this process.
func NewProcessor() *Processor {
	// By default, imaging spreads each resize over every CPU.
	imaging.SetMaxProcs(1)
	concurrency := int64(max(1, runtime.GOMAXPROCS(0)-1))
	return &Processor{pixelBudget: semaphore.NewWeighted(maxPixelCount), minWeight: maxPixelCount / concurrency}
}

// encodeVariants returns source as upright sRGB JPEG files without metadata.
func (p *Processor) encodeVariants(ctx context.Context, source *io.SectionReader) (map[variant][]byte, error) {
	weightedCount, err := inspectHeader(source)
	if err != nil {
		return nil, err
	}
	weight := max(weightedCount, p.minWeight)
	if err := p.pixelBudget.Acquire(ctx, weight); err != nil {
		return nil, fmt.Errorf("wait for image processor: %w", err)
	}
	defer p.pixelBudget.Release(weight)

	content := make([]byte, source.Size())
	if _, err := source.ReadAt(content, 0); err != nil {
		return nil, fmt.Errorf("read spooled upload: %w", err)
	}
	// This thread may be the one that polled the network. Yielding wakes another to take that over;
	// otherwise other requests wait up to 10 ms for the runtime to notice.
	runtime.Gosched()
	normalized, err := decodeNormalized(content)
	if err != nil {
		return nil, err
	}
	imageJPEG, err := encodeJPEG(normalized)
	if err != nil {
		return nil, err
	}
	thumbnailJPEG, err := encodeJPEG(downscaleImage(normalized, thumbnailEdge, imaging.Linear))
	if err != nil {
		return nil, err
	}
	return map[variant][]byte{variantImage: imageJPEG, variantThumbnail: thumbnailJPEG}, nil
}

// decodeNormalized downscales before it converts and rotates. The decode options of imaging work
// in the opposite order, which copies the full-size image at each step.
func decodeNormalized(content []byte) (result image.Image, err error) {
	// imaging panics on some malformed colour profiles.
	defer func() {
		if cause := recover(); cause != nil {
			err = fmt.Errorf("%w: decoder panicked: %v", errDamaged, cause)
		}
	}()
	metadata, err := loadMetadata(content)
	if err != nil {
		return nil, err
	}
	// The pixel limit covers one frame, and imaging would decode them all.
	if metadata.HasFrames {
		return nil, errAnimated
	}
	decoded, err := imaging.Decode(bytes.NewReader(content),
		imaging.Backends(imaging.GO_IMAGE), imaging.ColorSpace(imaging.NO_CHANGE_OF_COLORSPACE), imaging.AutoOrientation(false))
	if err != nil {
		return nil, errDamaged
	}

	result = applyICCProfile(downscaleImage(decoded, imageEdge, imaging.CatmullRom), metadata)
	if !imaging.IsOpaque(result) {
		result = imaging.PasteOntoBackground(result, color.White)
	}
	return applyOrientation(result, metadata.ExifData()), nil
}

func encodeJPEG(source image.Image) ([]byte, error) {
	// The encoder reads other pixel formats through an interface call per pixel.
	if _, isYCbCr := source.(*image.YCbCr); !isYCbCr {
		source = imaging.AsNRGBA(source)
	}
	var buffer bytes.Buffer
	if err := imaging.Encode(&buffer, source, imaging.JPEG, imaging.JPEGQuality(jpegQuality)); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return buffer.Bytes(), nil
}
