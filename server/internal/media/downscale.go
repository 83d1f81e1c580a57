package media

import (
	"image"
	"math"

	"github.com/kovidgoyal/imaging"
)

// minAveragedRatio is the reduction from which an area average looks like the slower filters.
const minAveragedRatio = 2

// plane is a grid of 8-bit samples, of which each pixel has channelCount.
type plane struct {
	samples      []uint8
	stride       int
	size         image.Point
	channelCount int
}

// span lists the share of each source index, from firstIndex on, in one target index.
type span struct {
	firstIndex int
	weights    []float32
}

// downscaleImage fits source into a square of maxEdge. Averaging the planes of a photo takes a
// twentieth of the time of filter, which serves the other cases.
func downscaleImage(source image.Image, maxEdge int, filter imaging.ResampleFilter) image.Image {
	size := source.Bounds().Size()
	ratio := float64(max(size.X, size.Y)) / float64(maxEdge)
	if ratio <= 1 {
		return source
	}
	scaleEdge := func(edge int) int { return max(1, int(math.Round(float64(edge)/ratio))) }
	bounds := image.Rect(0, 0, scaleEdge(size.X), scaleEdge(size.Y))
	isOpaque := imaging.IsOpaque(source)
	if ratio >= minAveragedRatio && isOpaque {
		switch typed := source.(type) {
		case *image.YCbCr:
			return averageYCbCr(typed, bounds)
		case *image.NRGBA:
			target := image.NewNRGBA(bounds)
			averagePlane(plane{target.Pix, target.Stride, bounds.Size(), 4}, plane{typed.Pix, typed.Stride, size, 4})
			return target
		}
	}
	return imaging.ResizeWithOpacity(source, bounds.Dx(), bounds.Dy(), filter, isOpaque)
}

func averageYCbCr(source *image.YCbCr, bounds image.Rectangle) *image.YCbCr {
	target := image.NewYCbCr(bounds, image.YCbCrSubsampleRatio420)
	sourcePlanes := listPlanes(source)
	for index, targetPlane := range listPlanes(target) {
		averagePlane(targetPlane, sourcePlanes[index])
	}
	return target
}

func listPlanes(source *image.YCbCr) []plane {
	lastChromaOffset := source.COffset(source.Rect.Max.X-1, source.Rect.Max.Y-1)
	chromaSize := image.Pt(lastChromaOffset%source.CStride+1, lastChromaOffset/source.CStride+1)
	return []plane{
		{source.Y, source.YStride, source.Rect.Size(), 1},
		{source.Cb, source.CStride, chromaSize, 1},
		{source.Cr, source.CStride, chromaSize, 1},
	}
}

// averagePlane sets each sample of target to the mean of the area of source that it covers.
func averagePlane(target, source plane) {
	channelCount := source.channelCount
	columnSpans := computeSpans(target.size.X, source.size.X)
	rowMeans := make([]float32, source.size.X*channelCount)
	for y, rows := range computeSpans(target.size.Y, source.size.Y) {
		clear(rowMeans)
		for offset, weight := range rows.weights {
			for index, sample := range source.samples[(rows.firstIndex+offset)*source.stride:][:len(rowMeans)] {
				rowMeans[index] += weight * float32(sample)
			}
		}
		for x, columns := range columnSpans {
			for channel := range channelCount {
				var mean float32
				for offset, weight := range columns.weights {
					mean += weight * rowMeans[(columns.firstIndex+offset)*channelCount+channel]
				}
				target.samples[y*target.stride+x*channelCount+channel] = uint8(mean + 0.5)
			}
		}
	}
}

func computeSpans(targetLength, sourceLength int) []span {
	spans := make([]span, targetLength)
	for targetIndex := range spans {
		// In these units, a source sample is targetLength wide and a target sample sourceLength.
		start, end := targetIndex*sourceLength, (targetIndex+1)*sourceLength
		current := span{firstIndex: start / targetLength}
		for position := current.firstIndex * targetLength; position < end; position += targetLength {
			overlap := min(end, position+targetLength) - max(start, position)
			current.weights = append(current.weights, float32(overlap)/float32(sourceLength))
		}
		spans[targetIndex] = current
	}
	return spans
}
