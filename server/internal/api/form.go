package api

import (
	"context"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/form"
	"needlebook/server/internal/media"
	"needlebook/server/internal/model"
)

// GetCurrentFormVersion implements GET /form-versions/current.
func (s *Server) GetCurrentFormVersion(ctx context.Context, _ contract.GetCurrentFormVersionRequestObject) (contract.GetCurrentFormVersionResponseObject, error) {
	version, err := s.Forms.GetCurrent(ctx, getArtistID(ctx), model.FormBooking)
	if err != nil {
		return nil, err
	}
	return contract.GetCurrentFormVersion200JSONResponse(encodeFormVersion(version)), nil
}

// CreateFormVersion implements POST /form-versions.
func (s *Server) CreateFormVersion(ctx context.Context, request contract.CreateFormVersionRequestObject) (contract.CreateFormVersionResponseObject, error) {
	version, err := s.Forms.SaveBookingForm(ctx, getArtistID(ctx), mapSlice(request.Body.Questions, decodeQuestion))
	if err != nil {
		return nil, err
	}
	return contract.CreateFormVersion201JSONResponse(encodeFormVersion(version)), nil
}

// ListPredefinedQuestions implements GET /predefined-questions.
func (s *Server) ListPredefinedQuestions(context.Context, contract.ListPredefinedQuestionsRequestObject) (contract.ListPredefinedQuestionsResponseObject, error) {
	return contract.ListPredefinedQuestions200JSONResponse{Items: mapSlice(form.ListPredefinedQuestions(), encodeQuestionInput)}, nil
}

func decodeQuestion(input contract.QuestionInput) model.Question {
	return model.Question{
		Kind:      model.QuestionKind(input.Kind),
		PresetKey: (*model.PresetKey)(input.PresetKey),
		Label:     input.Label,
		Type:      model.QuestionType(input.Type),
		Required:  input.Required,
		Options:   getOrDefault(input.Options, nil),
	}
}

func encodeQuestionInput(question model.Question) contract.QuestionInput {
	return contract.QuestionInput{
		Kind:      contract.QuestionKind(question.Kind),
		PresetKey: (*contract.PresetKey)(question.PresetKey),
		Label:     question.Label,
		Type:      contract.QuestionType(question.Type),
		Required:  question.Required,
		Options:   new(append([]string{}, question.Options...)),
	}
}

func encodeQuestion(question model.Question) contract.Question {
	return contract.Question{
		ID:        question.ID,
		Kind:      contract.QuestionKind(question.Kind),
		PresetKey: (*contract.PresetKey)(question.PresetKey),
		Label:     question.Label,
		Type:      contract.QuestionType(question.Type),
		Required:  question.Required,
		Options:   question.Options,
		Position:  question.Position,
	}
}

func encodeFormVersion(version model.FormVersion) contract.FormVersion {
	return contract.FormVersion{
		ID:        version.ID,
		Version:   version.Version,
		Questions: mapSlice(version.Questions, encodeQuestion),
		CreatedAt: version.CreatedAt,
	}
}

func (s *Server) encodeAnswer(answer form.Answer, currencyCode string) contract.Answer {
	imageURLs := mapSlice(answer.Value.ImageIDs, s.Media.SignURLs)
	encoded := contract.Answer{
		QuestionID:    answer.Question.ID,
		Label:         answer.Question.Label,
		Type:          contract.QuestionType(answer.Question.Type),
		PresetKey:     (*contract.PresetKey)(answer.Question.PresetKey),
		DisplayValue:  form.FormatAnswer(answer, currencyCode),
		FileUrls:      mapSlice(imageURLs, func(urls media.URLs) string { return urls.Image }),
		ThumbnailUrls: mapSlice(imageURLs, func(urls media.URLs) string { return urls.Thumbnail }),
	}
	switch value := answer.Value; {
	case value.Number != nil:
		encoded.Value = *value.Number
	case value.Boolean != nil:
		encoded.Value = *value.Boolean
	case len(value.Choices) > 0:
		encoded.Value = value.Choices
	case value.Text != "":
		encoded.Value = value.Text
	}
	return encoded
}
