package api

import (
	"context"

	"needlebook/server/internal/artist"
	"needlebook/server/internal/contract"
	"needlebook/server/internal/model"
)

// CreateProfile implements POST /profile.
func (s *Server) CreateProfile(ctx context.Context, request contract.CreateProfileRequestObject) (contract.CreateProfileResponseObject, error) {
	profile, err := s.Accounts.CompleteOnboarding(ctx, getPrincipal(ctx), artist.CreateInput{
		DisplayName: request.Body.DisplayName,
		Handle:      request.Body.Handle,
		Timezone:    request.Body.Timezone,
		City:        getOrDefault(request.Body.City, ""),
		Currency:    getOrDefault(request.Body.Currency, ""),
		ClockFormat: model.ClockFormat(getOrDefault(request.Body.ClockFormat, "")),
	})
	if err != nil {
		return nil, err
	}
	return contract.CreateProfile201JSONResponse(s.encodeProfile(profile)), nil
}
