package api

import (
	"context"

	"needlebook/server/internal/availability"
	"needlebook/server/internal/contract"
)

// ListBlocks implements GET /blocks.
func (s *Server) ListBlocks(ctx context.Context, request contract.ListBlocksRequestObject) (contract.ListBlocksResponseObject, error) {
	period := availability.Interval{StartAt: request.Params.From, EndAt: request.Params.To}
	blocks, err := s.Availability.ListBlocks(ctx, getArtistID(ctx), period)
	if err != nil {
		return nil, err
	}
	return contract.ListBlocks200JSONResponse{Items: mapSlice(blocks, encodeBlock)}, nil
}

// CreateBlock implements POST /blocks.
func (s *Server) CreateBlock(ctx context.Context, request contract.CreateBlockRequestObject) (contract.CreateBlockResponseObject, error) {
	block, err := s.Availability.CreateBlock(ctx, getArtistID(ctx), request.Body.ID, decodeBlockInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return contract.CreateBlock201JSONResponse(encodeBlock(block)), nil
}

// UpdateBlock implements PUT /blocks/{id}.
func (s *Server) UpdateBlock(ctx context.Context, request contract.UpdateBlockRequestObject) (contract.UpdateBlockResponseObject, error) {
	block, err := s.Availability.UpdateBlock(ctx, getArtistID(ctx), request.ID, decodeBlockInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return contract.UpdateBlock200JSONResponse(encodeBlock(block)), nil
}

// DeleteBlock implements DELETE /blocks/{id}.
func (s *Server) DeleteBlock(ctx context.Context, request contract.DeleteBlockRequestObject) (contract.DeleteBlockResponseObject, error) {
	if err := s.Availability.DeleteBlock(ctx, getArtistID(ctx), request.ID); err != nil {
		return nil, err
	}
	return contract.DeleteBlock204Response{}, nil
}

func decodeBlockInput(input contract.BlockInput) availability.BlockInput {
	return availability.BlockInput{
		Interval: availability.Interval{StartAt: input.StartAt, EndAt: input.EndAt},
		Note:     getOrDefault(input.Note, ""),
	}
}

func encodeBlock(block availability.BlockDetail) contract.Block {
	return contract.Block{
		ID:                          block.ID,
		StartAt:                     block.StartAt,
		EndAt:                       block.EndAt,
		Note:                        block.Note,
		OverlappingAppointmentCount: block.OverlappingAppointmentCount,
	}
}
