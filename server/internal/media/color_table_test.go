package media

import (
	"image"
	"math/rand/v2"
	"testing"

	"github.com/kovidgoyal/imaging"
	"github.com/stretchr/testify/assert"

	"needlebook/server/test/testimage"
)

func TestApplyColorTable_KeepsColorsUnderIdentity(t *testing.T) {
	source := image.NewYCbCr(image.Rect(0, 0, 1000, 1), image.YCbCrSubsampleRatio444)
	random := rand.New(rand.NewPCG(1, 1))
	for index := range source.Y {
		source.Y[index], source.Cb[index], source.Cr[index] = uint8(random.Uint32()), uint8(random.Uint32()), uint8(random.Uint32())
	}

	actual := applyColorTable(source, buildIdentityTable())

	for x := range source.Y {
		assert.Equal(t, actual.ColorModel().Convert(source.At(x, 0)), actual.At(x, 0))
	}
}

func TestProcessor_ConvertsLargeDisplayP3PhotoLikeSmallOne(t *testing.T) {
	convertPhoto := func(edge int) image.Image {
		photo := buildJPEG(t, imaging.New(edge, edge, terracotta))
		return decodeVariant(t, testimage.InsertICCProfile(photo, testimage.BuildDisplayP3Profile()), variantImage)
	}
	red, green, blue, _ := convertPhoto(8).At(4, 4).RGBA()

	actual := convertPhoto(400).At(4, 4)

	assertColor(t, []uint32{red >> 8, green >> 8, blue >> 8}, actual)
}
