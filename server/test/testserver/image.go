package testserver

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"

	"needlebook/server/internal/contract"
)

// EncodeJPEG returns a gradient of the given size, and panics on a size that JPEG cannot hold.
func EncodeJPEG(width, height int) []byte {
	gradient := image.NewRGBA(image.Rect(0, 0, width, height))
	for y := range height {
		for x := range width {
			gradient.SetRGBA(x, y, color.RGBA{R: uint8(255 * x / width), G: uint8(255 * y / height), B: 128, A: 255})
		}
	}
	var buffer bytes.Buffer
	if err := jpeg.Encode(&buffer, gradient, nil); err != nil {
		panic(err)
	}
	return buffer.Bytes()
}

// UploadImage uploads a small JPEG and leaves it unattached.
func (c *APIClient) UploadImage() contract.UploadedImage {
	c.Server.t.Helper()
	return Decode[contract.UploadedImage](c.UploadFile("/images", EncodeJPEG(40, 30)))
}
