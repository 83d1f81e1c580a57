package media

import (
	"image"
	"image/color"
	"image/draw"
)

const (
	// tableNodeCount is the number of nodes on each axis of the RGB cube, as in Little CMS.
	tableNodeCount  = 33
	tableColorCount = tableNodeCount * tableNodeCount * tableNodeCount
	tableNodeStep   = 255.0 / (tableNodeCount - 1)
)

// buildIdentityTable returns the colour of each node as one row of pixels, with blue changing fastest.
// Converting this image gives the table of that conversion.
func buildIdentityTable() *image.NRGBA {
	table := image.NewNRGBA(image.Rect(0, 0, tableColorCount, 1))
	getLevel := func(node int) uint8 { return uint8(float32(node%tableNodeCount)*tableNodeStep + 0.5) }
	for index := range tableColorCount {
		table.SetNRGBA(index, 0, color.NRGBA{
			R: getLevel(index / tableNodeCount / tableNodeCount), G: getLevel(index / tableNodeCount), B: getLevel(index), A: 255,
		})
	}
	return table
}

// applyColorTable interpolates each pixel of source between the eight nodes of table around it.
func applyColorTable(source *image.YCbCr, table *image.NRGBA) *image.NRGBA {
	const blueStride, greenStride, redStride = 4, 4 * tableNodeCount, 4 * tableNodeCount * tableNodeCount
	result := image.NewRGBA(source.Rect)
	draw.Draw(result, result.Rect, source, source.Rect.Min, draw.Src)
	for offset := 0; offset < len(result.Pix); offset += 4 {
		pixel := result.Pix[offset : offset+3]
		redNode, redFraction := locateLevel(pixel[0])
		greenNode, greenFraction := locateLevel(pixel[1])
		blueNode, blueFraction := locateLevel(pixel[2])
		for channel := range pixel {
			cell := table.Pix[redNode*redStride+greenNode*greenStride+blueNode*blueStride+channel:]
			interpolateBlue := func(corner int) float32 {
				return interpolateLinearly(float32(cell[corner]), float32(cell[corner+blueStride]), blueFraction)
			}
			lowRed := interpolateLinearly(interpolateBlue(0), interpolateBlue(greenStride), greenFraction)
			highRed := interpolateLinearly(interpolateBlue(redStride), interpolateBlue(redStride+greenStride), greenFraction)
			pixel[channel] = uint8(interpolateLinearly(lowRed, highRed, redFraction) + 0.5)
		}
	}
	// The two pixel formats are the same for an opaque image.
	return (*image.NRGBA)(result)
}

// locateLevel returns the node below level, and how far level is towards the next one.
func locateLevel(level uint8) (node int, fraction float32) {
	position := float32(level) * (1 / tableNodeStep)
	node = min(int(position), tableNodeCount-2)
	return node, position - float32(node)
}

func interpolateLinearly(low, high, fraction float32) float32 { return low + (high-low)*fraction }
