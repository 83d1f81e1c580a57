package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"needlebook/server/internal/artist"
	"needlebook/server/internal/model"
	"needlebook/server/internal/payment"
)

const studioCountsQuery = `
	SELECT
		(SELECT count(*) FROM questions JOIN form_versions ON form_versions.id = form_version_id
		 WHERE artist_id = artists.id AND purpose = ? AND is_current) AS question_count,
		(SELECT count(*) FROM portfolio_items WHERE artist_id = artists.id) AS portfolio_item_count,
		(SELECT count(*) FROM flash_designs WHERE artist_id = artists.id AND archived_at IS NULL) AS flash_design_count,
		(SELECT count(*) FROM automations WHERE artist_id = artists.id AND enabled) AS enabled_automation_count,
		(SELECT count(*) FROM reply_templates WHERE artist_id = artists.id) AS reply_template_count,
		EXISTS (SELECT FROM consent_settings WHERE artist_id = artists.id AND is_enabled) AS is_consent_enabled
	FROM artists WHERE id = ?`

// StudioSummary holds one figure for each row of the Studio screen.
type StudioSummary struct {
	StudioCounts
	Availability model.AvailabilitySettings
	// DepositDueMinor totals the due and overdue deposits in the currency of the profile.
	DepositDueMinor int64
}

// StudioCounts is the result of studioCountsQuery.
type StudioCounts struct {
	QuestionCount          int
	PortfolioItemCount     int
	FlashDesignCount       int
	EnabledAutomationCount int
	ReplyTemplateCount     int
	IsConsentEnabled       bool
}

// GetStudioSummary returns the figures of an artist.
func (s *Service) GetStudioSummary(ctx context.Context, artistID uuid.UUID) (StudioSummary, error) {
	db := s.DB.WithContext(ctx)
	owner, err := artist.Load(db, artistID)
	if err != nil {
		return StudioSummary{}, err
	}
	var summary StudioSummary
	if err := db.Raw(studioCountsQuery, model.FormBooking, artistID).Scan(&summary.StudioCounts).Error; err != nil {
		return StudioSummary{}, fmt.Errorf("count studio rows of artist %s: %w", artistID, err)
	}
	if summary.Availability, err = s.Availability.GetSettings(ctx, artistID); err != nil {
		return StudioSummary{}, err
	}
	summary.DepositDueMinor, err = payment.SumOutstandingDeposits(db, owner)
	return summary, err
}
