package media

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"io"
	"slices"
	"testing"

	"github.com/kovidgoyal/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/internal/apperror"
	"needlebook/server/test/testimage"
)

func TestProcessor_FitsVariantsWithoutUpscaling(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct{ source, expectedImage, expectedThumbnail image.Point }{
		{image.Pt(2000, 500), image.Pt(1600, 400), image.Pt(480, 120)},
		{image.Pt(500, 2000), image.Pt(400, 1600), image.Pt(120, 480)},
		{image.Pt(300, 200), image.Pt(300, 200), image.Pt(300, 200)},
		{image.Pt(9000, 1), image.Pt(1600, 1), image.Pt(480, 1)},
	} {
		content := buildPNG(t, testCase.source.X, testCase.source.Y, terracotta)

		assert.Equal(t, testCase.expectedImage, decodeVariant(t, content, variantImage).Bounds().Size())
		assert.Equal(t, testCase.expectedThumbnail, decodeVariant(t, content, variantThumbnail).Bounds().Size())
	}
}

func TestProcessor_TurnsPhotoUpright(t *testing.T) {
	t.Parallel()
	markedTopLeft := buildJPEG(t, imaging.Paste(imaging.New(400, 300, color.White), imaging.New(64, 64, color.Black), image.Point{}))
	for orientation, expected := range map[uint16]struct{ size, mark image.Point }{
		1: {image.Pt(400, 300), image.Pt(10, 10)},
		2: {image.Pt(400, 300), image.Pt(390, 10)},
		3: {image.Pt(400, 300), image.Pt(390, 290)},
		4: {image.Pt(400, 300), image.Pt(10, 290)},
		5: {image.Pt(300, 400), image.Pt(10, 10)},
		6: {image.Pt(300, 400), image.Pt(290, 10)},
		7: {image.Pt(300, 400), image.Pt(290, 390)},
		8: {image.Pt(300, 400), image.Pt(10, 390)},
	} {
		actual := decodeVariant(t, testimage.InsertEXIF(markedTopLeft, testimage.BuildEXIF(orientation)), variantImage)

		assert.Equal(t, expected.size, actual.Bounds().Size(), "orientation %d", orientation)
		assertColor(t, []uint32{0, 0, 0}, actual.At(expected.mark.X, expected.mark.Y))
	}
}

func TestReadOrientation_ReadsLittleEndianData(t *testing.T) {
	t.Parallel()
	exifData := "II\x2a\x00\x08\x00\x00\x00\x01\x00\x12\x01\x03\x00\x01\x00\x00\x00\x06\x00\x00\x00"

	assert.Equal(t, uint16(6), readOrientation([]byte(exifData)))
}

func TestProcessor_StripsGPSTagsAndColorProfile(t *testing.T) {
	t.Parallel()
	photo := testimage.InsertICCProfile(buildJPEG(t, imaging.New(400, 300, terracotta)), testimage.BuildDisplayP3Profile())

	variants, err := processUpload(t, testimage.InsertEXIF(photo, testimage.BuildEXIF(6)))

	require.NoError(t, err)
	require.Len(t, variants, 2)
	for _, content := range variants {
		assert.NotRegexp(t, "Exif|WGS-84|ICC_PROFILE", string(content))
	}
}

func TestProcessor_ConvertsDisplayP3ToSRGB(t *testing.T) {
	t.Parallel()
	for name, content := range map[string][]byte{
		"JPEG with ICC profile": testimage.InsertICCProfile(buildJPEG(t, imaging.New(8, 8, terracotta)), testimage.BuildDisplayP3Profile()),
		"PNG with ICC profile":  buildPNGWithProfile(t, testimage.BuildDisplayP3Profile()),
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			red, _, blue, _ := decodeVariant(t, content, variantImage).At(4, 4).RGBA()

			assert.InDelta(t, 215, red>>8, 4)
			assert.InDelta(t, 27, blue>>8, 8)
		})
	}
}

func TestProcessor_IgnoresUnreadableMetadata(t *testing.T) {
	t.Parallel()
	photo := buildJPEG(t, imaging.New(8, 8, terracotta))
	corruptProfile := func(offset int) []byte {
		profile := testimage.BuildDisplayP3Profile()
		profile[offset] = 0x01
		return testimage.InsertICCProfile(photo, profile)
	}
	for name, content := range map[string][]byte{
		"truncated EXIF":        testimage.InsertEXIF(photo, testimage.BuildEXIF(6)[:20]),
		"ICC tag count":         corruptProfile(iccHeaderBytes),
		"ICC tag size":          corruptProfile(iccHeaderBytes + 12),
		"ICC curve point count": corruptProfile(bytes.Index(testimage.BuildDisplayP3Profile(), []byte("curv")) + 8),
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			assertColor(t, []uint32{200, 100, 50}, decodeVariant(t, content, variantImage).At(4, 4))
		})
	}
}

func TestProcessor_FlattensTransparencyOntoWhite(t *testing.T) {
	t.Parallel()
	for _, content := range [][]byte{buildPNG(t, 8, 8, color.Transparent), buildPNG(t, 2000, 8, color.Transparent), []byte(onePixelWebP)} {
		assertColor(t, []uint32{255, 255, 255}, decodeVariant(t, content, variantImage).At(0, 0))
	}
}

func TestProcessor_RefusesUnusableFile(t *testing.T) {
	t.Parallel()
	photo := buildJPEG(t, imaging.New(400, 300, terracotta))
	for name, testCase := range map[string]struct {
		content  []byte
		expected error
	}{
		"empty":                  {nil, errUnsupportedFormat},
		"GIF":                    {[]byte("GIF89a\x01\x00\x01\x00\x00\x00\x00"), errUnsupportedFormat},
		"SVG":                    {[]byte(`<svg width="1" height="1"/>`), errUnsupportedFormat},
		"HEIC":                   {[]byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"), errHEIC},
		"truncated JPEG":         {photo[:len(photo)/2], errDamaged},
		"over 64 megapixels":     {buildPNGHeader(t, 8001, 8000, 8), errTooManyPixels},
		"large progressive JPEG": {buildJPEGHeader(t, 0xffc2, 8000, 4001), errTooMuchMemory},
		"large 16-bit PNG":       {buildPNGHeader(t, 8000, 4001, 16), errTooMuchMemory},
		"too many JPEG scans":    {slices.Concat(photo, bytes.Repeat([]byte(scanHeaderPrefix), maxScanCount)), errDamaged},
		"overlong edge":          {buildPNGHeader(t, 70_000, 1, 8), errEdgeTooLong},
		"animated PNG":           {buildPNGWithChunk(t, buildPNGChunk(t, "acTL", []byte{0, 0, 0, 2, 0, 0, 0, 0})), errAnimated},
		"oversized PNG profile":  {buildPNGWithProfile(t, make([]byte, maxProfileBytes+1)), errDamaged},
		"PNG chunk past end":     {buildPNGWithChunk(t, []byte("\x01\x00\x00\x00eXIf")), errDamaged},
		"WebP chunk past end":    {[]byte(onePixelWebP + "EXIF\x00\x00\x00\x01"), errDamaged},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			_, err := processUpload(t, testCase.content)

			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}

func TestInspectHeader_WeighsPixelsByDecoderMemory(t *testing.T) {
	t.Parallel()
	for name, content := range map[string][]byte{
		"baseline JPEG":    testimage.InsertEXIF(buildJPEGHeader(t, 0xffc0, 8000, 8000), testimage.BuildEXIF(1)),
		"progressive JPEG": buildJPEGHeader(t, 0xffc2, 8000, 4000),
		"8-bit PNG":        buildPNGHeader(t, 8000, 8000, 8),
		"16-bit PNG":       buildPNGHeader(t, 8000, 4000, 16),
	} {
		weightedCount, err := inspectHeader(io.NewSectionReader(bytes.NewReader(content), 0, int64(len(content))))

		require.NoError(t, err, name)
		assert.EqualValues(t, 64_000_000, weightedCount, name)
	}
}

func TestProcessor_StopsWaitingForPixelBudgetWhenContextEnds(t *testing.T) {
	t.Parallel()
	processor := NewProcessor()
	require.True(t, processor.pixelBudget.TryAcquire(maxPixelCount))
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := processor.encodeVariants(ctx, io.NewSectionReader(bytes.NewReader([]byte(onePixelWebP)), 0, int64(len(onePixelWebP))))

	assert.ErrorIs(t, err, context.Canceled)
}

func FuzzProcessor(f *testing.F) {
	photo := buildJPEG(f, imaging.New(8, 8, terracotta))
	f.Add(testimage.InsertEXIF(photo, testimage.BuildEXIF(6)))
	f.Add(testimage.InsertICCProfile(photo, testimage.BuildDisplayP3Profile()))
	f.Add(buildPNGWithProfile(f, testimage.BuildDisplayP3Profile()))
	f.Add([]byte(onePixelWebP))
	f.Fuzz(func(t *testing.T, content []byte) {
		if header, _, err := image.DecodeConfig(bytes.NewReader(content)); err == nil && header.Width*header.Height > 1<<16 {
			t.Skip("decoding a large image would dominate the fuzzing time")
		}
		if _, err := processUpload(t, content); err != nil {
			assert.NotEqual(t, apperror.CodeInternal, apperror.Classify(err).Code)
		}
	})
}

func BenchmarkProcessor(b *testing.B) {
	for _, size := range []image.Point{{1600, 1200}, {4032, 3024}} {
		b.Run(fmt.Sprintf("%dx%d", size.X, size.Y), func(b *testing.B) {
			content := buildJPEG(b, imaging.New(size.X, size.Y, terracotta))
			b.ReportAllocs()
			for b.Loop() {
				_, err := processUpload(b, content)
				require.NoError(b, err)
			}
		})
	}
}

func FuzzApplyOrientation_KeepsPixelCount(f *testing.F) {
	f.Add(testimage.BuildEXIF(6))
	f.Fuzz(func(t *testing.T, exifData []byte) {
		size := applyOrientation(imaging.New(2, 3, terracotta), exifData).Bounds().Size()
		assert.Equal(t, 6, size.X*size.Y)
	})
}
