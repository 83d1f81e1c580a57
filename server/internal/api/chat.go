package api

import (
	"context"

	"needlebook/server/internal/chat"
	"needlebook/server/internal/contract"
	"needlebook/server/internal/model"
)

// ListChats implements GET /chats.
func (s *Server) ListChats(ctx context.Context, request contract.ListChatsRequestObject) (contract.ListChatsResponseObject, error) {
	params := request.Params
	page, err := s.Chats.ListChats(ctx, getArtistID(ctx), getOrDefault(params.Search, ""), decodePageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return contract.ListChats200JSONResponse{Items: mapSlice(page.Items, s.encodeChat), NextCursor: encodeCursor(page.NextCursor)}, nil
}

// ListMessages implements GET /requests/{id}/messages.
func (s *Server) ListMessages(ctx context.Context, request contract.ListMessagesRequestObject) (contract.ListMessagesResponseObject, error) {
	page, err := s.Chats.ListMessages(ctx, getArtistID(ctx), request.ID, decodePageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return contract.ListMessages200JSONResponse{Items: mapSlice(page.Items, s.encodeMessage), NextCursor: encodeCursor(page.NextCursor)}, nil
}

// SendMessage implements POST /requests/{id}/messages.
func (s *Server) SendMessage(ctx context.Context, request contract.SendMessageRequestObject) (contract.SendMessageResponseObject, error) {
	message, err := s.Chats.Send(ctx, getArtistID(ctx), request.ID, chat.SendInput{
		ID: request.Body.ID, Body: getOrDefault(request.Body.Body, ""), ImageID: request.Body.ImageID,
	})
	if err != nil {
		return nil, err
	}
	return contract.SendMessage201JSONResponse(s.encodeMessage(message)), nil
}

// MarkChatRead implements POST /requests/{id}/read-receipts.
func (s *Server) MarkChatRead(ctx context.Context, request contract.MarkChatReadRequestObject) (contract.MarkChatReadResponseObject, error) {
	if err := s.Chats.MarkRead(ctx, getArtistID(ctx), request.ID); err != nil {
		return nil, err
	}
	return contract.MarkChatRead204Response{}, nil
}

// RetryMessage implements POST /messages/{id}/retry.
func (s *Server) RetryMessage(ctx context.Context, request contract.RetryMessageRequestObject) (contract.RetryMessageResponseObject, error) {
	message, err := s.Chats.Retry(ctx, getArtistID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.RetryMessage200JSONResponse(s.encodeMessage(message)), nil
}

func (s *Server) encodeMessage(message model.Message) contract.Message {
	encoded := contract.Message{
		ID:             message.ID,
		RequestID:      message.RequestID,
		Direction:      contract.MessageDirection(message.Direction),
		Kind:           contract.MessageKind(message.Kind),
		AutomationKind: (*contract.AutomationKind)(message.AutomationKind),
		Body:           message.Body,
		Channel:        contract.Channel(message.Channel),
		State:          contract.MessageState(message.State),
		Offer:          mapOptional(message.Offer, encodeSlotOffer),
		FailureReason:  message.FailureReason,
		NextAttemptAt:  message.NextAttemptAt,
		CanRetry:       chat.CanRetry(message),
		SenderAddress:  message.SenderAddress,
		CreatedAt:      message.CreatedAt,
	}
	if message.ImageID != nil {
		urls := s.Media.SignURLs(*message.ImageID)
		encoded.ImageURL, encoded.ThumbnailURL = &urls.Image, &urls.Thumbnail
	}
	return encoded
}

func (s *Server) encodeChat(summary chat.Summary) contract.Chat {
	return contract.Chat{
		RequestID:         summary.RequestID,
		ClientName:        summary.ClientName,
		Status:            contract.RequestStatus(summary.Status),
		Channel:           (*contract.Channel)(summary.PreferredChannel),
		ThumbnailURL:      s.encodeThumbnailURL(summary.CoverImageID),
		HasUnreadMessages: summary.HasUnreadMessages,
		LastMessage: contract.MessagePreview{
			Body:      summary.LastMessage.Body,
			Direction: contract.MessageDirection(summary.LastMessage.Direction),
			Kind:      contract.MessageKind(summary.LastMessage.Kind),
			State:     contract.MessageState(summary.LastMessage.State),
			HasImage:  summary.LastMessage.HasImage,
			CreatedAt: summary.LastMessage.CreatedAt,
		},
	}
}
