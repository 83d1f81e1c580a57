package apperror

// FieldErrors collects the refusals of one input, so that all of them are reported at once.
type FieldErrors []FieldError

// Add appends a refusal of field.
func (f *FieldErrors) Add(field, message string) {
	*f = append(*f, FieldError{Field: field, Message: message})
}
