package availability

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/model"
	"needlebook/server/internal/wallclock"
)

// SettingsInput replaces the settings. A nil BufferMin or DateOverrides keeps the stored value.
type SettingsInput struct {
	Rules          []model.AvailabilityRule
	GranularityMin int
	MinNoticeDays  int
	HorizonDays    int
	BufferMin      *int
	DateOverrides  *[]model.DateOverride
}

// CreateDefaults gives a new artist the hours Monday to Saturday, 10:00 to 18:00.
func CreateDefaults(tx *gorm.DB, artistID uuid.UUID) error {
	settings := model.AvailabilitySettings{
		ArtistID:       artistID,
		DateOverrides:  []model.DateOverride{},
		GranularityMin: 60,
		MinNoticeDays:  2,
		HorizonDays:    90,
	}
	hours := model.OpeningHours{StartMin: 10 * 60, EndMin: 18 * 60}
	for weekday := time.Monday; weekday <= time.Saturday; weekday++ {
		settings.Rules = append(settings.Rules, model.AvailabilityRule{Weekday: weekday, OpeningHours: hours})
	}
	if err := tx.Create(&settings).Error; err != nil {
		return fmt.Errorf("create availability of artist %s: %w", artistID, err)
	}
	return nil
}

// GetSettings returns the settings of an artist, without the overrides of past dates.
func (s *Service) GetSettings(ctx context.Context, artistID uuid.UUID) (model.AvailabilitySettings, error) {
	schedule, err := loadSchedule(s.DB.WithContext(ctx), artistID)
	if err != nil {
		return model.AvailabilitySettings{}, err
	}
	today, _ := wallclock.SplitInstant(s.Clock.Now(), schedule.Timezone.Location)
	schedule.DateOverrides = slices.DeleteFunc(schedule.DateOverrides,
		func(override model.DateOverride) bool { return override.Date.Before(today) })
	return schedule.AvailabilitySettings, nil
}

// UpdateSettings stores input and returns the result. Appointments and open offers are kept.
func (s *Service) UpdateSettings(ctx context.Context, artistID uuid.UUID, input SettingsInput) (model.AvailabilitySettings, error) {
	// The slices are copied into non-nil ones, because GORM writes a nil slice as NULL.
	settings := model.AvailabilitySettings{
		Rules:          append([]model.AvailabilityRule{}, input.Rules...),
		GranularityMin: input.GranularityMin,
		MinNoticeDays:  input.MinNoticeDays,
		HorizonDays:    input.HorizonDays,
		SavedAt:        new(s.Clock.Now()),
	}
	columns := []string{"rules", "granularity_min", "min_notice_days", "horizon_days", "saved_at"}
	if input.BufferMin != nil {
		settings.BufferMin = *input.BufferMin
		columns = append(columns, "buffer_min")
	}
	if input.DateOverrides != nil {
		settings.DateOverrides = append([]model.DateOverride{}, *input.DateOverrides...)
		columns = append(columns, "date_overrides")
	}
	if fieldErrors := append(validateRules(settings.Rules), validateOverrides(settings.DateOverrides)...); len(fieldErrors) > 0 {
		return model.AvailabilitySettings{}, apperror.NewValidationError(fieldErrors)
	}
	slices.SortFunc(settings.Rules, func(a, b model.AvailabilityRule) int { return cmp.Compare(a.Weekday, b.Weekday) })
	slices.SortFunc(settings.DateOverrides, func(a, b model.DateOverride) int { return a.Date.Compare(b.Date) })

	if err := s.DB.WithContext(ctx).Where("artist_id = ?", artistID).Select(columns).Updates(&settings).Error; err != nil {
		return model.AvailabilitySettings{}, fmt.Errorf("update availability of artist %s: %w", artistID, err)
	}
	return s.GetSettings(ctx, artistID)
}

func validateRules(rules []model.AvailabilityRule) []apperror.FieldError {
	var fieldErrors []apperror.FieldError
	isWeekdayListed := map[time.Weekday]bool{}
	for index, rule := range rules {
		path := fmt.Sprintf("rules.%d.", index)
		if isWeekdayListed[rule.Weekday] {
			fieldErrors = append(fieldErrors, newDuplicateDayError(path+"weekday", rule.Weekday.String()))
		}
		isWeekdayListed[rule.Weekday] = true
		if rule.EndMin <= rule.StartMin {
			fieldErrors = append(fieldErrors, newEmptyHoursError(path+"endMin", rule.Weekday.String()))
		}
	}
	return fieldErrors
}

func validateOverrides(overrides []model.DateOverride) []apperror.FieldError {
	var fieldErrors []apperror.FieldError
	isDateListed := map[string]bool{}
	for index, override := range overrides {
		path, dateText := fmt.Sprintf("dateOverrides.%d.", index), override.Date.Format("2 January 2006")
		if isDateListed[dateText] {
			fieldErrors = append(fieldErrors, newDuplicateDayError(path+"date", dateText))
		}
		isDateListed[dateText] = true
		if override.EndMin <= override.StartMin {
			fieldErrors = append(fieldErrors, newEmptyHoursError(path+"endMin", dateText))
		}
	}
	return fieldErrors
}

func newDuplicateDayError(field, dayName string) apperror.FieldError {
	return apperror.FieldError{Field: field, Message: dayName + " is listed twice. Keep one set of hours."}
}

func newEmptyHoursError(field, dayName string) apperror.FieldError {
	return apperror.FieldError{Field: field, Message: "The hours on " + dayName + " must end after they start."}
}

func loadSchedule(db *gorm.DB, artistID uuid.UUID) (Schedule, error) {
	var schedule Schedule
	err := db.Table("availability_settings").
		Select("availability_settings.*, artists.timezone").
		Joins("JOIN artists ON artists.id = availability_settings.artist_id").
		Where("artist_id = ?", artistID).
		Take(&schedule).Error
	if err != nil {
		return Schedule{}, fmt.Errorf("load availability of artist %s: %w", artistID, err)
	}
	return schedule, nil
}
