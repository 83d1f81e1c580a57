package media

import (
	"image"

	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/prism/meta"
)

// transformsByOrientation maps the values of the EXIF Orientation tag. Rotations are anticlockwise.
var transformsByOrientation = map[int]func(image.Image) image.Image{
	2: imaging.FlipH,
	3: imaging.Rotate180,
	4: imaging.FlipV,
	5: imaging.Transpose,
	6: imaging.Rotate270,
	7: imaging.Transverse,
	8: imaging.Rotate90,
}

// applyOrientation turns source upright. Like a browser, it ignores EXIF data that it cannot read.
func applyOrientation(source image.Image, metadata *meta.Data) image.Image {
	exifData, err := metadata.Exif()
	if err != nil || exifData == nil {
		return source
	}
	tag, err := exifData.Get("Orientation")
	if err != nil || tag.Count == 0 {
		return source
	}
	orientation, err := tag.Int(0)
	transform := transformsByOrientation[orientation]
	if err != nil || transform == nil {
		return source
	}
	return transform(source)
}
