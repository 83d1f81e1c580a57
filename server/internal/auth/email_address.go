package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/contact"
	"needlebook/server/internal/database"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/model"
	"needlebook/server/internal/onetimecode"
)

const (

	// verificationCodeLifetime is long because the app asks for the code without blocking work.
	verificationCodeLifetime = 24 * time.Hour
	emailInUseMessage        = "There is already an account with this email. Sign in instead."
)

var (
	errEmailInUse = &apperror.Error{
		Code:   apperror.CodeEmailInUse,
		Detail: emailInUseMessage,
		Fields: []apperror.FieldError{{Field: "email", Message: emailInUseMessage}},
	}
	errEmailAlreadyVerified = apperror.New(apperror.CodeConflict, "Your email is already verified.")
)

// SendVerificationCode mails a new code to the unverified address of a user.
func (s *Service) SendVerificationCode(ctx context.Context, userID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := lockUnverifiedUser(tx, userID)
		if err != nil {
			return err
		}
		return s.enqueueVerificationCode(tx, user.ID, user.Email)
	})
}

// CorrectEmail replaces an unverified address and mails a code to the new one.
func (s *Service) CorrectEmail(ctx context.Context, principal Principal, rawEmail string) (Account, error) {
	email, err := normalizeEmail(rawEmail)
	if err != nil {
		return Account{}, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := lockUnverifiedUser(tx, principal.UserID)
		if err != nil {
			return err
		}
		if err := tx.Model(&user).Update("email", email).Error; err != nil {
			return fmt.Errorf("change email of user %s: %w", user.ID, translateEmailConflict(err))
		}
		return s.enqueueVerificationCode(tx, user.ID, email)
	})
	if err != nil {
		return Account{}, err
	}
	return s.GetAccount(ctx, principal)
}

// VerifyEmail verifies the address of principal with typedCode. A repeated call succeeds.
func (s *Service) VerifyEmail(ctx context.Context, principal Principal, typedCode string) (Account, error) {
	account, err := s.GetAccount(ctx, principal)
	if err != nil || account.EmailVerifiedAt != nil {
		return account, err
	}
	scope := onetimecode.Scope{Purpose: model.CodePurposeVerification, Subject: account.Email}
	err = s.Codes.RedeemCode(ctx, scope, typedCode, func(tx *gorm.DB, email string) error {
		// The condition stops a concurrent correction from verifying another address.
		return tx.Model(&account.User).Where("email = ?", email).Update("email_verified_at", s.Clock.Now()).Error
	})
	if err != nil {
		return Account{}, fmt.Errorf("verify email of user %s: %w", principal.UserID, err)
	}
	return s.GetAccount(ctx, principal)
}

func (s *Service) enqueueVerificationCode(tx *gorm.DB, userID uuid.UUID, email string) error {
	scope := onetimecode.Scope{Purpose: model.CodePurposeVerification, Subject: email}
	secret, err := s.Codes.Issue(tx, scope, &userID, verificationCodeLifetime)
	if err != nil {
		return err
	}
	return s.enqueueCodeMail(tx, &userID, delivery.Envelope{
		To:      email,
		Subject: "Verify your email for Needlebook",
		Body: "Enter this code in the Needlebook app to verify your email. It works for 24 hours.\n\n" +
			"If you didn't sign up, you can ignore this message.",
		Code: secret.Code,
	})
}

// enqueueCodeMail completes envelope as automated mail from the product, and queues it.
func (s *Service) enqueueCodeMail(tx *gorm.DB, userID *uuid.UUID, envelope delivery.Envelope) error {
	envelope.Channel = model.ChannelEmail
	envelope.Purpose = delivery.PurposeCode
	envelope.SenderName = delivery.ProductName
	envelope.IsAutomated = true
	return s.Deliveries.EnqueueEnvelope(tx, delivery.Owner{UserID: userID}, envelope)
}

func lockUnverifiedUser(tx *gorm.DB, userID uuid.UUID) (model.User, error) {
	user, err := LockUser(tx, userID)
	if err == nil && user.EmailVerifiedAt != nil {
		return user, errEmailAlreadyVerified
	}
	return user, err
}

func normalizeEmail(rawEmail string) (string, error) {
	email, err := contact.NormalizeEmail(rawEmail)
	if err != nil {
		return "", apperror.NewFieldError("email", apperror.Classify(err).Detail)
	}
	return email, nil
}

func translateEmailConflict(err error) error {
	if database.ViolatesConstraint(err, "users_active_email") {
		return errEmailInUse
	}
	return err
}
