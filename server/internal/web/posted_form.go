package web

import (
	"crypto/sha256"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"net/url"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/form"
)

const (
	// maxTextBytes fits 50 long answers of 5,000 percent-encoded three-byte characters.
	maxTextBytes      = 3 << 20
	maxPartCount      = 3000
	maxImagesPerField = form.MaxImagesPerQuestion
	maxImagesPerForm  = 25
	maxMultipartBytes = 256 << 20

	// storedImagePrefix starts the name of a hidden field that carries an earlier upload.
	storedImagePrefix = "stored."
	// removedImageField lists the stored images that the client has taken off the form.
	removedImageField  = "removedImage"
	storedImagePurpose = "stored-image:"
)

var (
	errUnreadableForm = apperror.New(apperror.CodeMalformedRequest, "The form didn’t arrive in one piece. Please send it again.")
	errTooManyParts   = apperror.New(apperror.CodeTooLarge, fmt.Sprintf("A form can have up to %d fields.", maxPartCount))
	errTooManyImages  = apperror.New(apperror.CodeTooLarge, fmt.Sprintf("You can send up to %d photos in all.", maxImagesPerForm))
)

// postedForm is what a client entered, and why it was refused. Its zero value is an empty form.
type postedForm struct {
	Values          url.Values
	ImageIDsByField map[string][]uuid.UUID
	// FieldErrors starts with the uploads that readForm refused.
	FieldErrors []apperror.FieldError
	// Error is a refusal of the whole form.
	Error string
	// uploadHashes concatenates the SHA-256 of each stored file.
	uploadHashes []byte
}

// uploadPolicy says which files readForm stores. Its zero value stores none.
type uploadPolicy struct {
	ArtistID uuid.UUID
	// FieldPrefix starts the name of every field that takes images.
	FieldPrefix string
}

func (p uploadPolicy) acceptsField(name string) bool {
	return p.FieldPrefix != "" && strings.HasPrefix(name, p.FieldPrefix)
}

// readForm reads a URL-encoded or multipart body. Each file streams into the media store as an
// unattached image, and a refused file becomes a field error, so that the rest is kept.
func (h *Handler) readForm(c *gin.Context, uploads uploadPolicy) (postedForm, error) {
	posted := postedForm{Values: url.Values{}, ImageIDsByField: map[string][]uuid.UUID{}}
	if c.ContentType() == gin.MIMEMultipartPOSTForm {
		if err := h.readParts(c, uploads, &posted); err != nil {
			return postedForm{}, err
		}
	} else {
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxTextBytes)
		if err := c.Request.ParseForm(); err != nil {
			return postedForm{}, classifyReadError(err)
		}
		posted.Values = c.Request.PostForm
	}
	normalizeLineBreaks(posted.Values)
	h.restoreImages(uploads.ArtistID, &posted)
	return posted, nil
}

// normalizeLineBreaks undoes the CRLF that browsers post for each line break.
func normalizeLineBreaks(valuesByField url.Values) {
	for _, values := range valuesByField {
		for index, value := range values {
			values[index] = strings.ReplaceAll(value, "\r\n", "\n")
		}
	}
}

func (h *Handler) readParts(c *gin.Context, uploads uploadPolicy, posted *postedForm) error {
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxMultipartBytes)
	reader, err := c.Request.MultipartReader()
	if err != nil {
		return classifyReadError(err)
	}
	remainingTextBytes, imageCount := int64(maxTextBytes), 0
	for range maxPartCount {
		part, err := reader.NextPart()
		// A wrapped io.EOF means a truncated body, so errors.Is does not apply.
		if err == io.EOF {
			return nil
		}
		if err != nil {
			return classifyReadError(err)
		}
		if part.FileName() == "" {
			value, err := io.ReadAll(io.LimitReader(part, remainingTextBytes+1))
			if err != nil {
				return classifyReadError(err)
			}
			if remainingTextBytes -= int64(len(part.FormName()) + len(value)); remainingTextBytes < 0 {
				return &http.MaxBytesError{Limit: maxTextBytes}
			}
			posted.Values.Add(part.FormName(), string(value))
		} else if uploads.acceptsField(part.FormName()) {
			if imageCount++; imageCount > maxImagesPerForm {
				posted.addFieldError(part.FormName(), errTooManyImages.Detail)
				continue
			}
			h.storeImage(c, uploads.ArtistID, part, posted)
		}
	}
	return errTooManyParts
}

func (h *Handler) storeImage(c *gin.Context, artistID uuid.UUID, part *multipart.Part, posted *postedForm) {
	field := part.FormName()
	if !posted.checkImageCapacity(field) {
		return
	}
	contentHash := sha256.New()
	image, err := h.Media.Store(c.Request.Context(), artistID, io.TeeReader(part, contentHash))
	if err != nil {
		posted.addFieldError(field, classifyError(c, err).Detail)
		return
	}
	posted.ImageIDsByField[field] = append(posted.ImageIDsByField[field], image.ID)
	posted.uploadHashes = contentHash.Sum(posted.uploadHashes)
}

// restoreImages puts the images of an earlier, rejected post before the new ones of their field.
func (h *Handler) restoreImages(artistID uuid.UUID, posted *postedForm) {
	for name, references := range posted.Values {
		field, isStoredImage := strings.CutPrefix(name, storedImagePrefix)
		if !isStoredImage {
			continue
		}
		restoredCount := 0
		for _, reference := range references[:min(len(references), maxImagesPerField)] {
			if slices.Contains(posted.Values[removedImageField], reference) {
				continue
			}
			imageID, err := uuid.Parse(h.verifyValue(storedImagePurpose+artistID.String(), reference))
			if err != nil {
				posted.addFieldError(field, "One photo couldn’t be kept. Please add it again.")
			} else if posted.checkImageCapacity(field) {
				posted.ImageIDsByField[field] = slices.Insert(posted.ImageIDsByField[field], restoredCount, imageID)
				restoredCount++
			}
		}
	}
}

// checkImageCapacity reports whether field takes another image, and records the refusal if not.
func (p *postedForm) checkImageCapacity(field string) bool {
	if len(p.ImageIDsByField[field]) < maxImagesPerField {
		return true
	}
	p.addFieldError(field, fmt.Sprintf("You can add up to %d photos here. These are the ones we kept.", maxImagesPerField))
	return false
}

func (p *postedForm) addFieldError(field, message string) {
	p.FieldErrors = append(p.FieldErrors, apperror.FieldError{Field: field, Message: message})
}

// recordRefusal adds err to the form, and returns the status with which to show the form again.
func (p *postedForm) recordRefusal(c *gin.Context, err error) int {
	refusal := classifyError(c, err)
	p.FieldErrors = append(p.FieldErrors, refusal.Fields...)
	if len(refusal.Fields) == 0 {
		p.Error = refusal.Detail
	}
	return refusal.Code.HTTPStatus()
}

// getFieldError returns the first refusal of field, or "".
func (p *postedForm) getFieldError(field string) string {
	for _, fieldError := range p.FieldErrors {
		if fieldError.Field == field {
			return fieldError.Message
		}
	}
	return ""
}

// summarizeErrors returns the text of the "alert" partial above a rejected form, or "".
func (p *postedForm) summarizeErrors() string {
	if p.Error == "" && len(p.FieldErrors) > 0 {
		return "Not sent yet. Please check the answers marked below."
	}
	return p.Error
}

func classifyReadError(err error) error {
	if sizeErr, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return sizeErr
	}
	return errUnreadableForm
}
