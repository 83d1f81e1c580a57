package web_test

import (
	"image/jpeg"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"needlebook/server/test/testserver"
)

// exifSegment is a JPEG APP1 segment with orientation 6 and a GPS latitude reference.
const exifSegment = "\xff\xe1\x00\x40Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x02" +
	"\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" +
	"\x88\x25\x00\x04\x00\x00\x00\x01\x00\x00\x00\x26\x00\x00\x00\x00" +
	"\x00\x01\x00\x01\x00\x02\x00\x00\x00\x02N\x00\x00\x00\x00\x00\x00\x00"

// uploadFixture is a pageFixture whose form is one required image question.
type uploadFixture struct {
	pageFixture
	photo testserver.File
}

func newUploadFixture(t *testing.T) uploadFixture {
	t.Helper()
	f := newPageFixture(t)
	return uploadFixture{pageFixture: f, photo: testserver.File{FieldName: f.useSingleQuestion("image"), Content: testserver.EncodeJPEG(40, 30)}}
}

// storePhotos posts photoCount photos without a name, and returns the corrected form.
func (f uploadFixture) storePhotos(photoCount int) url.Values {
	f.t.Helper()
	rejected := f.submitForm(requestFormPath, nil, slices.Repeat([]testserver.File{f.photo}, photoCount)...)
	rejected.RequireStatus(http.StatusUnprocessableEntity)
	return f.addValidAnswers(rejected.getFormValues())
}

func TestUpload_SurvivesRejection(t *testing.T) {
	t.Parallel()
	f := newUploadFixture(t)

	f.submitForm(requestFormPath, f.storePhotos(2), f.photo).RequireStatus(http.StatusSeeOther)

	assert.Len(t, f.getOnlyRequest().Answers[0].FileUrls, 3)
}

func TestUpload_CanBeRemovedAfterRejection(t *testing.T) {
	t.Parallel()
	f := newUploadFixture(t)
	values := f.storePhotos(2)
	values.Set("removedImage", values.Get("stored."+f.photo.FieldName))

	f.submitForm(requestFormPath, values).RequireStatus(http.StatusSeeOther)

	assert.Len(t, f.getOnlyRequest().Answers[0].FileUrls, 1)
}

func TestUpload_RefusesUnsignedImageID(t *testing.T) {
	t.Parallel()
	f := newUploadFixture(t)
	imageID := f.UploadImage().ID.String()
	values := f.fillRequestForm()
	values.Set("stored."+f.photo.FieldName, imageID+".invalid")

	actual := f.submitForm(requestFormPath, values)

	assert.Equal(t, "One photo couldn’t be kept. Please add it again.", actual.getText(".field-error"))
	assert.NotContains(t, actual.Body, imageID)
}

func TestUpload_RefusesSixthPhotoAndKeepsFive(t *testing.T) {
	t.Parallel()
	f := newUploadFixture(t)

	actual := f.submitForm(requestFormPath, f.storePhotos(4), f.photo, f.photo)

	assert.Contains(t, actual.getText(".field-error"), "up to 5 photos")
	assert.Len(t, actual.getFormValues()["stored."+f.photo.FieldName], 5)
}

func TestUpload_RefusedFileKeepsFollowingPhoto(t *testing.T) {
	t.Parallel()
	for expected, content := range map[string][]byte{"JPEG": []byte("%PDF-1.7"), "10 MB": make([]byte, 10<<20+1)} {
		t.Run(expected, func(t *testing.T) {
			t.Parallel()
			f := newUploadFixture(t)

			actual := f.submitForm(requestFormPath, f.fillRequestForm(), testserver.File{FieldName: f.photo.FieldName, Content: content}, f.photo)

			assert.Contains(t, actual.getText(".field-error"), expected)
			assert.Len(t, actual.getFormValues()["stored."+f.photo.FieldName], 1)
			assert.Empty(t, f.listRequestIDs())
		})
	}
}

func TestUpload_IsStoredUprightWithoutGPS(t *testing.T) {
	t.Parallel()
	f := newUploadFixture(t)
	f.photo.Content = slices.Insert(testserver.EncodeJPEG(400, 300), 2, []byte(exifSegment)...)

	f.submitForm(requestFormPath, f.fillRequestForm(), f.photo).RequireStatus(http.StatusSeeOther)

	stored := f.Server.GetPage(f.getOnlyRequest().Answers[0].FileUrls[0]).Body
	actual, err := jpeg.DecodeConfig(strings.NewReader(stored))
	require.NoError(t, err)
	assert.Equal(t, []int{300, 400}, []int{actual.Width, actual.Height})
	assert.NotContains(t, stored, "Exif")
}

func TestReadForm_RefusesOversizedText(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	values := url.Values{"name": {strings.Repeat("a", 3<<20+1)}}

	for _, actual := range []testserver.Response{f.Server.PostForm(requestFormPath, values), f.Server.PostMultipart(requestFormPath, values)} {
		assert.Equal(t, http.StatusRequestEntityTooLarge, actual.Status)
		assert.Contains(t, actual.Body, "The limit is 3 MB.")
	}
}

func TestReadForm_RefusesTruncatedBody(t *testing.T) {
	t.Parallel()
	f := newPageFixture(t)
	body := []byte("--edge\r\nContent-Disposition: form-data; name=\"name\"\r\n\r\nMay")

	actual := f.Server.SendRequest(f.Server.NewRequest(http.MethodPost, requestFormPath, "multipart/form-data; boundary=edge", body))

	assert.Equal(t, http.StatusBadRequest, actual.Status)
}
