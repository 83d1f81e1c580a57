package api

import (
	"context"

	"needlebook/server/internal/auth"
	"needlebook/server/internal/contract"
)

// GetAccount implements GET /account.
func (s *Server) GetAccount(ctx context.Context, _ contract.GetAccountRequestObject) (contract.GetAccountResponseObject, error) {
	account, err := s.Auth.GetAccount(ctx, getPrincipal(ctx))
	if err != nil {
		return nil, err
	}
	return contract.GetAccount200JSONResponse(encodeAccount(account)), nil
}

// CorrectEmail implements PUT /account/email.
func (s *Server) CorrectEmail(ctx context.Context, request contract.CorrectEmailRequestObject) (contract.CorrectEmailResponseObject, error) {
	account, err := s.Auth.CorrectEmail(ctx, getPrincipal(ctx), request.Body.Email)
	if err != nil {
		return nil, err
	}
	return contract.CorrectEmail200JSONResponse(encodeAccount(account)), nil
}

// SendVerificationCode implements POST /account/verification-codes.
func (s *Server) SendVerificationCode(ctx context.Context, _ contract.SendVerificationCodeRequestObject) (contract.SendVerificationCodeResponseObject, error) {
	if err := s.Auth.SendVerificationCode(ctx, getPrincipal(ctx).UserID); err != nil {
		return nil, err
	}
	return contract.SendVerificationCode202Response{}, nil
}

// VerifyEmail implements POST /account/verification.
func (s *Server) VerifyEmail(ctx context.Context, request contract.VerifyEmailRequestObject) (contract.VerifyEmailResponseObject, error) {
	account, err := s.Auth.VerifyEmail(ctx, getPrincipal(ctx), request.Body.Code)
	if err != nil {
		return nil, err
	}
	return contract.VerifyEmail200JSONResponse(encodeAccount(account)), nil
}

// SetPassword implements PUT /account/password.
func (s *Server) SetPassword(ctx context.Context, request contract.SetPasswordRequestObject) (contract.SetPasswordResponseObject, error) {
	currentPassword := getOrDefault(request.Body.CurrentPassword, "")
	account, err := s.Auth.SetPassword(ctx, getPrincipal(ctx), currentPassword, request.Body.NewPassword)
	if err != nil {
		return nil, err
	}
	return contract.SetPassword200JSONResponse(encodeAccount(account)), nil
}

func encodeAccount(account auth.Account) contract.Account {
	return contract.Account{
		ID:                        account.ID,
		Email:                     account.Email,
		IsEmailVerified:           account.EmailVerifiedAt != nil,
		HasPassword:               account.PasswordHash != nil,
		IsCurrentPasswordRequired: account.IsCurrentPasswordRequired,
		IsOnboarded:               account.IsOnboarded,
	}
}
