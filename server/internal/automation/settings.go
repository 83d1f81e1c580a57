package automation

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"needlebook/server/internal/artist"
	"needlebook/server/internal/model"
	"needlebook/server/internal/placeholder"
)

// Setting is an automation as its editor shows it.
type Setting struct {
	model.Automation
	DefaultTemplate string
	Preview         []placeholder.Segment
}

// Preview is a template filled with sample values.
type Preview struct {
	Segments            []placeholder.Segment
	UnknownPlaceholders []string
}

// ListSettings returns the four automations in the order in which they are due.
func (s *Service) ListSettings(ctx context.Context, artistID uuid.UUID) ([]Setting, error) {
	values, err := s.loadSampleValues(ctx, artistID)
	if err != nil {
		return nil, err
	}
	var automations []model.Automation
	if err := s.DB.WithContext(ctx).Find(&automations, "artist_id = ?", artistID).Error; err != nil {
		return nil, fmt.Errorf("list automations of artist %s: %w", artistID, err)
	}
	slices.SortFunc(automations, func(left, right model.Automation) int {
		return slices.Index(kinds, left.Kind) - slices.Index(kinds, right.Kind)
	})
	settings := make([]Setting, len(automations))
	for index, automation := range automations {
		settings[index] = buildSetting(automation, values)
	}
	return settings, nil
}

// UpdateSetting stores automation. It applies to every send that has not gone out yet.
func (s *Service) UpdateSetting(ctx context.Context, automation model.Automation) (Setting, error) {
	automation.Template = strings.TrimSpace(automation.Template)
	if err := placeholder.Validate("template", automation.Template); err != nil {
		return Setting{}, err
	}
	values, err := s.loadSampleValues(ctx, automation.ArtistID)
	if err != nil {
		return Setting{}, err
	}
	err = s.DB.WithContext(ctx).Model(&model.Automation{}).
		Where("artist_id = ? AND kind = ?", automation.ArtistID, automation.Kind).
		Updates(map[string]any{"enabled": automation.Enabled, "template": automation.Template}).Error
	if err != nil {
		return Setting{}, fmt.Errorf("update %s automation of artist %s: %w", automation.Kind, automation.ArtistID, err)
	}
	return buildSetting(automation, values), nil
}

// PreviewTemplate fills template with sample values and names what it cannot fill.
func (s *Service) PreviewTemplate(ctx context.Context, artistID uuid.UUID, template string) (Preview, error) {
	values, err := s.loadSampleValues(ctx, artistID)
	if err != nil {
		return Preview{}, err
	}
	return Preview{
		Segments:            placeholder.RenderSegments(template, values),
		UnknownPlaceholders: placeholder.FindUnknown(template),
	}, nil
}

func buildSetting(automation model.Automation, values placeholder.Values) Setting {
	return Setting{
		Automation:      automation,
		DefaultTemplate: defaultTemplateByKind[automation.Kind],
		Preview:         placeholder.RenderSegments(automation.Template, values),
	}
}

func (s *Service) loadSampleValues(ctx context.Context, artistID uuid.UUID) (placeholder.Values, error) {
	owner, err := artist.Load(s.DB.WithContext(ctx), artistID)
	if err != nil {
		return placeholder.Values{}, err
	}
	return placeholder.NewSampleValues(owner, s.Clock.Now()), nil
}
