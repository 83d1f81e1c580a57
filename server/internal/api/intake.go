package api

import (
	"context"

	"needlebook/server/internal/artist"
	"needlebook/server/internal/contract"
	"needlebook/server/internal/model"
)

// GetIntake implements GET /intake.
func (s *Server) GetIntake(ctx context.Context, _ contract.GetIntakeRequestObject) (contract.GetIntakeResponseObject, error) {
	intake, err := s.loadIntake(ctx)
	if err != nil {
		return nil, err
	}
	return contract.GetIntake200JSONResponse(intake), nil
}

// UpdateIntake implements PUT /intake.
func (s *Server) UpdateIntake(ctx context.Context, request contract.UpdateIntakeRequestObject) (contract.UpdateIntakeResponseObject, error) {
	err := s.Artists.UpdateIntake(ctx, getArtistID(ctx), artist.IntakeInput{
		Mode:     model.IntakeMode(request.Body.Mode),
		OpensAt:  request.Body.IntakeOpensAt,
		ClosesAt: request.Body.IntakeClosesAt,
	})
	if err != nil {
		return nil, err
	}
	intake, err := s.loadIntake(ctx)
	if err != nil {
		return nil, err
	}
	return contract.UpdateIntake200JSONResponse(intake), nil
}

func (s *Server) loadIntake(ctx context.Context) (contract.Intake, error) {
	intake, err := s.Artists.GetIntake(ctx, getArtistID(ctx))
	if err != nil {
		return contract.Intake{}, err
	}
	waitlistCount, err := s.Waitlist.CountConfirmed(ctx, getArtistID(ctx))
	if err != nil {
		return contract.Intake{}, err
	}
	return contract.Intake{
		Mode:           contract.IntakeMode(intake.Mode),
		IsIntakeOpen:   intake.IsOpen,
		IntakeOpensAt:  intake.OpensAt,
		IntakeClosesAt: intake.ClosesAt,
		WaitlistCount:  waitlistCount,
	}, nil
}
