// Package demo loads a working month of one artist. It replays a script through the real services
// with the clock moved back, so that histories, messages and notifications are their own output.
// Its phone numbers are in +49 30 23125, a range that Germany reserves for fiction.
package demo

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"needlebook/server/internal/app"
	"needlebook/server/internal/clock"
	"needlebook/server/internal/model"
)

// The test login and the handle of the demo artist.
const (
	Email    = "demo@example.com"
	Password = "needlebook-demo"
	Handle   = "ink-lab"
)

// stagingEmail is the address of the account until its data is complete.
const stagingEmail = "demo-staging@example.com"

const timezone = "Europe/Berlin"

// Clock is the business clock of the replica that receives the data.
type Clock interface {
	clock.Clock
	Set(now time.Time)
}

// Load adds the demo data around the current time of businessClock, unless the test login exists.
// It returns artist.ErrHandleInUse when another account has or had Handle.
func Load(ctx context.Context, replica *app.App, businessClock Clock) error {
	var userCount int64
	if err := replica.DB.WithContext(ctx).Model(&model.User{}).Where("email = ?", Email).Count(&userCount).Error; err != nil {
		return fmt.Errorf("look up user %s: %w", Email, err)
	}
	if userCount > 0 {
		return nil
	}
	location, err := time.LoadLocation(timezone)
	if err != nil {
		return fmt.Errorf("load time zone %s: %w", timezone, err)
	}

	s := &script{Set: replica.Services, replica: replica, clock: businessClock, now: businessClock.Now().In(location)}
	s.addStudio()
	s.addBookings()
	s.addConversations()
	s.addNewRequests()
	s.addStep(s.subtractHours(1.5), s.markNotificationsRead)
	s.addStep(s.now, replica.RunJobsOnce)
	s.addStep(s.now, s.activateAccount)
	if err := s.runSteps(ctx); err != nil {
		return errors.Join(fmt.Errorf("load demo data: %w", err), EraseIncompleteData(context.WithoutCancel(ctx), replica.DB))
	}
	return nil
}

// EraseIncompleteData deletes what an interrupted Load has left.
func EraseIncompleteData(ctx context.Context, db *gorm.DB) error {
	if err := db.WithContext(ctx).Delete(&model.User{}, "email = ?", stagingEmail).Error; err != nil {
		return fmt.Errorf("erase user %s: %w", stagingEmail, err)
	}
	return nil
}

// activateAccount marks the data as complete, in one statement.
func (s *script) activateAccount(ctx context.Context) error {
	return s.replica.DB.WithContext(ctx).Model(&model.User{}).Where("email = ?", stagingEmail).
		Updates(model.User{Email: Email, EmailVerifiedAt: &s.now}).Error
}
