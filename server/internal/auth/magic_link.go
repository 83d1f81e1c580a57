package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"needlebook/server/internal/apperror"
	"needlebook/server/internal/database"
	"needlebook/server/internal/delivery"
	"needlebook/server/internal/model"
	"needlebook/server/internal/onetimecode"
)

// MagicLinkPath is the path of the landing page, up to its token.
const MagicLinkPath = "/sign-in/"

const magicLinkLifetime = 15 * time.Minute

var errCodeRequired = apperror.NewFieldError("code", "Enter the code from the email.")

// MagicLinkProof is either the Token of a link, or an Email with its typed Code.
type MagicLinkProof struct {
	Token string
	Email string
	Code  string
}

// MagicLinkSession is the result of a magic-link sign-in.
type MagicLinkSession struct {
	TokenPair
	// WasPasswordRevoked is true when the password was set before the address was verified.
	WasPasswordRevoked bool
}

// RequestMagicLink mails a link and a code, whether or not the address has an account.
func (s *Service) RequestMagicLink(ctx context.Context, rawEmail, clientIP string) error {
	email, err := normalizeEmail(rawEmail)
	if err != nil {
		return err
	}
	if err := s.Limits.magicLinks.countEvent(clientIP); err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, isFound, err := findUserByEmail(tx, email)
		if err != nil {
			return err
		}
		var userID *uuid.UUID
		if isFound {
			userID = &user.ID
		}
		scope := onetimecode.Scope{Purpose: model.CodePurposeMagicLink, Subject: email}
		secret, err := s.Codes.Issue(tx, scope, userID, magicLinkLifetime)
		if err != nil {
			return err
		}
		return s.enqueueCodeMail(tx, userID, delivery.Envelope{
			To:      email,
			Subject: "Your Needlebook sign-in link",
			Body: "Open the link on your phone, or type the code into the app. Either works once, for 15 minutes.\n\n" +
				"If you didn't ask to sign in, you can ignore this message.",
			Code:   secret.Code,
			Action: &model.MessageAction{Label: "Sign in to Needlebook", URL: s.Links.PublicURL + MagicLinkPath + secret.Token},
		})
	})
}

// CheckMagicLink returns nil if linkToken can still sign in. It consumes nothing.
func (s *Service) CheckMagicLink(ctx context.Context, linkToken string) error {
	return s.Codes.CheckToken(ctx, model.CodePurposeMagicLink, linkToken)
}

// VerifyMagicLink consumes proof and signs in, creating the user at a first sign-in.
func (s *Service) VerifyMagicLink(ctx context.Context, proof MagicLinkProof) (MagicLinkSession, error) {
	var session MagicLinkSession
	err := s.redeemProof(ctx, proof, func(tx *gorm.DB, email string) error {
		userID, wasPasswordRevoked, err := s.upsertVerifiedUser(tx, email)
		if err != nil {
			return err
		}
		session.WasPasswordRevoked = wasPasswordRevoked
		session.TokenPair, err = s.startSession(tx, model.Session{UserID: userID, IsMagicLink: true})
		return err
	})
	return session, err
}

func (s *Service) redeemProof(ctx context.Context, proof MagicLinkProof, operation onetimecode.Operation) error {
	if proof.Token != "" {
		return s.Codes.RedeemToken(ctx, model.CodePurposeMagicLink, proof.Token, operation)
	}
	email, err := normalizeEmail(proof.Email)
	if err != nil {
		return err
	}
	if proof.Code == "" {
		return errCodeRequired
	}
	return s.Codes.RedeemCode(ctx, onetimecode.Scope{Purpose: model.CodePurposeMagicLink, Subject: email}, proof.Code, operation)
}

// upsertVerifiedUser records that the caller controls email. Anyone can sign up with an address,
// so the password and sessions of an unverified user are revoked.
func (s *Service) upsertVerifiedUser(tx *gorm.DB, email string) (userID uuid.UUID, wasPasswordRevoked bool, err error) {
	user, isFound, err := findUserByEmail(tx.Clauses(database.ForNoKeyUpdate), email)
	if err != nil || user.EmailVerifiedAt != nil {
		return user.ID, false, err
	}
	if !isFound {
		user = model.User{ID: database.NewID(), Email: email, EmailVerifiedAt: new(s.Clock.Now())}
		if err := tx.Create(&user).Error; err != nil {
			return uuid.Nil, false, fmt.Errorf("insert user: %w", translateEmailConflict(err))
		}
		return user.ID, false, nil
	}
	hadPassword := user.PasswordHash != nil
	err = tx.Model(&user).Updates(map[string]any{"email_verified_at": s.Clock.Now(), "password_hash": nil}).Error
	if err != nil {
		return uuid.Nil, false, fmt.Errorf("verify email of user %s: %w", user.ID, err)
	}
	return user.ID, hadPassword, revokeSessionsExcept(tx, user.ID, uuid.Nil)
}
