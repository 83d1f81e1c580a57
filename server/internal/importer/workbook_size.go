package importer

import (
	"archive/zip"
	"bytes"
	"errors"
	"io"
	"strings"
)

// excelize allocates up to 200 bytes for an XML tag of 4 bytes, so the unzipped size bounds too little.
const (
	// maxDataTagCount applies to each sheet and to the shared strings.
	maxDataTagCount  = 4_000_000
	maxOtherTagCount = 500_000
)

// checkWorkbookSize refuses a workbook that would fill memory. It holds one buffer at a time.
func checkWorkbookSize(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return errUnreadableWorkbook
	}
	remainingBytes := uint64(maxUnzippedBytes)
	for _, entry := range archive.File {
		if entry.UncompressedSize64 > remainingBytes {
			return errUnreadableWorkbook
		}
		remainingBytes -= entry.UncompressedSize64

		maxTagCount := maxOtherTagCount
		if strings.HasPrefix(entry.Name, "xl/worksheets/sheet") || entry.Name == "xl/sharedStrings.xml" {
			maxTagCount = maxDataTagCount
		}
		if tagCount, err := countTags(entry); err != nil || tagCount > maxTagCount {
			return errUnreadableWorkbook
		}
	}
	return nil
}

// countTags fails for an entry that inflates past its declared size.
func countTags(entry *zip.File) (int, error) {
	reader, err := entry.Open()
	if err != nil {
		return 0, err
	}
	var counter tagCounter
	_, err = io.Copy(&counter, io.LimitReader(reader, maxUnzippedBytes))
	return counter.tagCount, errors.Join(err, reader.Close())
}

type tagCounter struct{ tagCount int }

func (c *tagCounter) Write(chunk []byte) (int, error) {
	c.tagCount += bytes.Count(chunk, []byte("<"))
	return len(chunk), nil
}
