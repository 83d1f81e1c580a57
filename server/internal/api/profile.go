package api

import (
	"context"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"needlebook/server/internal/artist"
	"needlebook/server/internal/contract"
	"needlebook/server/internal/model"
)

// GetProfile implements GET /profile.
func (s *Server) GetProfile(ctx context.Context, _ contract.GetProfileRequestObject) (contract.GetProfileResponseObject, error) {
	profile, err := s.Artists.GetProfile(ctx, getArtistID(ctx))
	if err != nil {
		return nil, err
	}
	return contract.GetProfile200JSONResponse(s.encodeProfile(profile)), nil
}

// UpdateProfile implements PATCH /profile.
func (s *Server) UpdateProfile(ctx context.Context, request contract.UpdateProfileRequestObject) (contract.UpdateProfileResponseObject, error) {
	profile, err := s.Artists.UpdateProfile(ctx, getArtistID(ctx), decodeProfilePatch(*request.Body))
	if err != nil {
		return nil, err
	}
	return contract.UpdateProfile200JSONResponse(s.encodeProfile(profile)), nil
}

func decodeProfilePatch(patch contract.ProfilePatch) artist.Patch {
	return artist.Patch{
		DisplayName:         patch.DisplayName,
		Timezone:            patch.Timezone,
		City:                patch.City,
		Bio:                 patch.Bio,
		AvatarImageID:       decodeNullableID(patch.AvatarImageID),
		StyleTags:           patch.StyleTags,
		Faqs:                mapOptional(patch.Faqs, decodeFaqs),
		Policies:            patch.Policies,
		Published:           patch.Published,
		StudioAddress:       patch.StudioAddress,
		Currency:            patch.Currency,
		ClockFormat:         (*model.ClockFormat)(patch.ClockFormat),
		PaymentInstructions: patch.PaymentInstructions,
		DepositDueHours:     patch.DepositDueHours,
	}
}

func decodeNullableID(field nullable.Nullable[uuid.UUID]) *uuid.NullUUID {
	switch {
	case !field.IsSpecified():
		return nil
	case field.IsNull():
		return &uuid.NullUUID{}
	default:
		return &uuid.NullUUID{UUID: field.MustGet(), Valid: true}
	}
}

func decodeFaqs(faqs []contract.Faq) []artist.FaqInput {
	return mapSlice(faqs, func(faq contract.Faq) artist.FaqInput {
		return artist.FaqInput{Question: faq.Question, Answer: faq.Answer}
	})
}

func (s *Server) encodeProfile(profile artist.Profile) contract.Profile {
	return contract.Profile{
		ID:                  profile.ID,
		DisplayName:         profile.DisplayName,
		Handle:              profile.Handle,
		Timezone:            profile.Timezone.String(),
		City:                profile.City,
		Bio:                 profile.Bio,
		AvatarURL:           s.encodeThumbnailURL(profile.AvatarImageID),
		StyleTags:           profile.StyleTags,
		Faqs:                mapSlice(profile.Faqs, encodeFaq),
		Policies:            profile.Policies,
		Published:           profile.Published,
		PublicURL:           s.Artists.Links.BuildProfileURL(profile.Handle),
		StudioAddress:       profile.StudioAddress,
		Currency:            profile.Currency,
		ClockFormat:         contract.ClockFormat(profile.ClockFormat),
		PaymentInstructions: profile.PaymentInstructions,
		DepositDueHours:     profile.DepositDueHours,
		IsWhatsappAvailable: s.Artists.IsWhatsappAvailable,
		CreatedAt:           profile.CreatedAt,
	}
}

func encodeFaq(faq model.Faq) contract.Faq {
	return contract.Faq{Question: faq.Question, Answer: faq.Answer}
}
