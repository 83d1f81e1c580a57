package api

import (
	"context"

	"needlebook/server/internal/auth"
	"needlebook/server/internal/contract"
)

// SignUp implements POST /auth/sign-up.
func (s *Server) SignUp(ctx context.Context, request contract.SignUpRequestObject) (contract.SignUpResponseObject, error) {
	tokens, err := s.Auth.SignUp(ctx, auth.Credentials(*request.Body), getClientIP(ctx))
	if err != nil {
		return nil, err
	}
	return contract.SignUp201JSONResponse(tokens), nil
}

// SignIn implements POST /auth/sign-in.
func (s *Server) SignIn(ctx context.Context, request contract.SignInRequestObject) (contract.SignInResponseObject, error) {
	tokens, err := s.Auth.SignIn(ctx, auth.Credentials(*request.Body), getClientIP(ctx))
	if err != nil {
		return nil, err
	}
	return contract.SignIn200JSONResponse(tokens), nil
}

// RefreshTokens implements POST /auth/refresh.
func (s *Server) RefreshTokens(ctx context.Context, request contract.RefreshTokensRequestObject) (contract.RefreshTokensResponseObject, error) {
	tokens, err := s.Auth.RefreshTokens(ctx, request.Body.RefreshToken)
	if err != nil {
		return nil, err
	}
	return contract.RefreshTokens200JSONResponse(tokens), nil
}

// SignOut implements POST /auth/sign-out.
func (s *Server) SignOut(ctx context.Context, request contract.SignOutRequestObject) (contract.SignOutResponseObject, error) {
	if err := s.Auth.SignOut(ctx, request.Body.RefreshToken); err != nil {
		return nil, err
	}
	return contract.SignOut204Response{}, nil
}

// RequestMagicLink implements POST /auth/magic-link.
func (s *Server) RequestMagicLink(ctx context.Context, request contract.RequestMagicLinkRequestObject) (contract.RequestMagicLinkResponseObject, error) {
	if err := s.Auth.RequestMagicLink(ctx, request.Body.Email, getClientIP(ctx)); err != nil {
		return nil, err
	}
	return contract.RequestMagicLink202Response{}, nil
}

// VerifyMagicLink implements POST /auth/magic-link/verify.
func (s *Server) VerifyMagicLink(ctx context.Context, request contract.VerifyMagicLinkRequestObject) (contract.VerifyMagicLinkResponseObject, error) {
	session, err := s.Auth.VerifyMagicLink(ctx, auth.MagicLinkProof{
		Token: getOrDefault(request.Body.Token, ""),
		Email: getOrDefault(request.Body.Email, ""),
		Code:  getOrDefault(request.Body.Code, ""),
	})
	if err != nil {
		return nil, err
	}
	return contract.VerifyMagicLink200JSONResponse{
		AccessToken:        session.AccessToken,
		RefreshToken:       session.RefreshToken,
		WasPasswordRevoked: session.WasPasswordRevoked,
	}, nil
}
