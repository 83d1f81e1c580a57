package media

import (
	"bytes"
	"encoding/binary"
	"image"

	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/prism/meta"
	"github.com/kovidgoyal/imaging/prism/meta/icc"
)

const (
	iccHeaderBytes = 128
	iccTagBytes    = 12
	// iccCurveSignature precedes the point count of a tone curve.
	iccCurveSignature = "curv\x00\x00\x00\x00"
)

// applyICCProfile converts source to sRGB. Like a browser, it ignores a profile that it cannot use.
func applyICCProfile(source image.Image, metadata *meta.Data) image.Image {
	profileData, err := metadata.ICCProfileData()
	if err != nil || !hasBoundedTags(profileData) || !hasBoundedCurves(profileData) {
		return source
	}
	profile, err := metadata.ICCProfile()
	if err != nil {
		return source
	}
	converted, err := convertToSRGB(source, profile)
	if err != nil {
		return source
	}
	return converted
}

// convertToSRGB converts a large JPEG photo through a table, because the exact conversion computes
// six powers for each pixel.
func convertToSRGB(source image.Image, profile *icc.Profile) (image.Image, error) {
	photo, isYCbCr := source.(*image.YCbCr)
	if !isYCbCr || photo.Rect.Dx()*photo.Rect.Dy() <= tableColorCount || profile.IsSRGB() {
		return imaging.ConvertToSRGB(profile, imaging.Relative, true, source)
	}
	table, err := imaging.ConvertToSRGB(profile, imaging.Relative, true, buildIdentityTable())
	if err != nil {
		return nil, err
	}
	return applyColorTable(photo, imaging.AsNRGBA(table)), nil
}

// hasBoundedTags reports whether the tag table and its tags lie within profile. imaging allocates
// the declared sizes before it reads them.
func hasBoundedTags(profile []byte) bool {
	if len(profile) < iccHeaderBytes+4 {
		return false
	}
	tagCount, table := int64(binary.BigEndian.Uint32(profile[iccHeaderBytes:])), profile[iccHeaderBytes+4:]
	if tagCount*iccTagBytes > int64(len(table)) {
		return false
	}
	for index := range tagCount {
		tag := table[index*iccTagBytes:]
		offset, size := int64(binary.BigEndian.Uint32(tag[4:])), int64(binary.BigEndian.Uint32(tag[8:]))
		if offset+size > int64(len(profile)) {
			return false
		}
	}
	return true
}

// hasBoundedCurves reports whether no tone curve declares more points than profile has bytes.
func hasBoundedCurves(profile []byte) bool {
	for _, curve := range bytes.Split(profile, []byte(iccCurveSignature))[1:] {
		if len(curve) < 4 || int64(binary.BigEndian.Uint32(curve)) > int64(len(profile)) {
			return false
		}
	}
	return true
}
