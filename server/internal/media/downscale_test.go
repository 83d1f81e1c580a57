package media

import (
	"bytes"
	"image"
	"image/color"
	"testing"

	"github.com/kovidgoyal/imaging"
	"github.com/stretchr/testify/assert"
)

func TestAveragePlane_WeighsPartlyCoveredSamples(t *testing.T) {
	source := plane{samples: []uint8{0, 90, 180, 30, 120, 210}, stride: 3, size: image.Pt(3, 2), channelCount: 1}
	actual := plane{samples: make([]uint8, 2), stride: 2, size: image.Pt(2, 1), channelCount: 1}

	averagePlane(actual, source)

	assert.Equal(t, []uint8{45, 165}, actual.samples)
}

func TestDownscaleImage_KeepsColorAtEverySubsampleRatio(t *testing.T) {
	for ratio := image.YCbCrSubsampleRatio444; ratio <= image.YCbCrSubsampleRatio410; ratio++ {
		source := image.NewYCbCr(image.Rect(0, 0, 101, 67), ratio)
		source.Y = bytes.Repeat([]byte{255}, len(source.Y))
		source.Cb = bytes.Repeat([]byte{90}, len(source.Cb))

		actual := downscaleImage(source, 33, imaging.Linear)

		assert.Equal(t, image.Rect(0, 0, 33, 22), actual.Bounds(), ratio)
		assert.Equal(t, color.YCbCr{Y: 255, Cb: 90}, actual.At(32, 21), ratio)
	}
}
