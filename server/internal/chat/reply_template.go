package chat

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/artist"
	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
	"needlebook/server/internal/placeholder"
)

const maxReplyTemplateCount = 100

var errTooManyReplyTemplates = apperror.New(apperror.CodeConflict,
	fmt.Sprintf("You can keep up to %d saved replies. Remove one to add another.", maxReplyTemplateCount))

// RenderedTemplate is a reply template with its placeholders filled in Text.
type RenderedTemplate struct {
	model.ReplyTemplate
	Text string
}

// ListReplyTemplates returns the templates, oldest first, filled for requestID or, when that is
// nil, with sample values.
func (s *Service) ListReplyTemplates(ctx context.Context, artistID uuid.UUID, requestID *uuid.UUID) ([]RenderedTemplate, error) {
	db := s.DB.WithContext(ctx)
	values, err := s.loadPlaceholderValues(db, artistID, requestID)
	if err != nil {
		return nil, err
	}
	templates, err := loadReplyTemplates(db, artistID)
	if err != nil {
		return nil, err
	}
	rendered := make([]RenderedTemplate, len(templates))
	for index, template := range templates {
		rendered[index] = renderReplyTemplate(template, values)
	}
	return rendered, nil
}

// CreateReplyTemplate stores template. Repeating its ID returns the first result.
func (s *Service) CreateReplyTemplate(ctx context.Context, template model.ReplyTemplate) (RenderedTemplate, error) {
	template, err := normalizeReplyTemplate(template)
	if err != nil {
		return RenderedTemplate{}, err
	}
	var values placeholder.Values
	err = artist.RunLocked(s.DB.WithContext(ctx), template.ArtistID, func(tx *gorm.DB, owner model.Artist) error {
		values = placeholder.NewSampleValues(owner, s.Clock.Now())
		stored, err := loadReplyTemplates(tx, owner.ID)
		if err != nil {
			return err
		}
		if index := slices.IndexFunc(stored, func(row model.ReplyTemplate) bool { return row.ID == template.ID }); index >= 0 {
			template = stored[index]
			return nil
		}
		if len(stored) >= maxReplyTemplateCount {
			return errTooManyReplyTemplates
		}
		return database.InsertUnique(tx, &template)
	})
	if err != nil {
		return RenderedTemplate{}, fmt.Errorf("create reply template %s: %w", template.ID, err)
	}
	return renderReplyTemplate(template, values), nil
}

// UpdateReplyTemplate replaces the title and text of a stored template.
func (s *Service) UpdateReplyTemplate(ctx context.Context, template model.ReplyTemplate) (RenderedTemplate, error) {
	template, err := normalizeReplyTemplate(template)
	if err != nil {
		return RenderedTemplate{}, err
	}
	db := s.DB.WithContext(ctx)
	result := db.Model(&model.ReplyTemplate{}).Where("id = ? AND artist_id = ?", template.ID, template.ArtistID).
		Updates(map[string]any{"title": template.Title, "template": template.Template})
	if result.Error != nil {
		return RenderedTemplate{}, fmt.Errorf("update reply template %s: %w", template.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return RenderedTemplate{}, apperror.ErrNotFound
	}
	values, err := s.loadPlaceholderValues(db, template.ArtistID, nil)
	return renderReplyTemplate(template, values), err
}

// DeleteReplyTemplate removes a template.
func (s *Service) DeleteReplyTemplate(ctx context.Context, artistID, templateID uuid.UUID) error {
	return database.DeleteOwned[model.ReplyTemplate](s.DB.WithContext(ctx), artistID, templateID)
}

func normalizeReplyTemplate(template model.ReplyTemplate) (model.ReplyTemplate, error) {
	template.Title, template.Template = strings.TrimSpace(template.Title), strings.TrimSpace(template.Template)
	if template.Title == "" {
		return template, apperror.NewFieldError("title", "Give this reply a name.")
	}
	return template, placeholder.Validate("template", template.Template)
}

func renderReplyTemplate(template model.ReplyTemplate, values placeholder.Values) RenderedTemplate {
	return RenderedTemplate{ReplyTemplate: template, Text: placeholder.Render(template.Template, values)}
}

func loadReplyTemplates(db *gorm.DB, artistID uuid.UUID) ([]model.ReplyTemplate, error) {
	var templates []model.ReplyTemplate
	if err := db.Where("artist_id = ?", artistID).Order("sequence").Find(&templates).Error; err != nil {
		return nil, fmt.Errorf("list reply templates of artist %s: %w", artistID, err)
	}
	return templates, nil
}

// loadPlaceholderValues takes the date from the next appointment of requestID, or else from its last.
func (s *Service) loadPlaceholderValues(db *gorm.DB, artistID uuid.UUID, requestID *uuid.UUID) (placeholder.Values, error) {
	now := s.Clock.Now()
	if requestID == nil {
		owner, err := artist.Load(db, artistID)
		if err != nil {
			return placeholder.Values{}, err
		}
		return placeholder.NewSampleValues(owner, now), nil
	}

	thread, err := LoadThread(db, artistID, *requestID)
	if err != nil {
		return placeholder.Values{}, err
	}
	var appointments []model.Appointment
	err = db.Where("request_id = ? AND status <> ?", thread.ID, model.AppointmentCancelled).Order("start_at").Find(&appointments).Error
	if err != nil {
		return placeholder.Values{}, fmt.Errorf("list appointments of request %s: %w", thread.ID, err)
	}
	var selected *model.Appointment
	for _, appointment := range appointments {
		selected = &appointment
		if appointment.EndAt.After(now) {
			break
		}
	}
	return placeholder.NewValues(thread.Artist, thread.Client, selected), nil
}
