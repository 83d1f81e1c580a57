package api

import (
	"context"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/model"
	"needlebook/server/internal/notification"
)

// ListNotifications implements GET /notifications.
func (s *Server) ListNotifications(ctx context.Context, request contract.ListNotificationsRequestObject) (contract.ListNotificationsResponseObject, error) {
	feed, err := s.Notifications.ListFeed(ctx, getArtistID(ctx), decodePageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return contract.ListNotifications200JSONResponse{
		Items: mapSlice(feed.Items, encodeNotification), NextCursor: encodeCursor(feed.NextCursor), UnreadCount: feed.UnreadCount,
	}, nil
}

// MarkNotificationsRead implements POST /notifications/read-receipts.
func (s *Server) MarkNotificationsRead(ctx context.Context, request contract.MarkNotificationsReadRequestObject) (contract.MarkNotificationsReadResponseObject, error) {
	selection := notification.Selection{GroupIDs: request.Body.Ids, RequestID: request.Body.RequestID}
	if err := s.Notifications.MarkRead(ctx, getArtistID(ctx), selection); err != nil {
		return nil, err
	}
	return contract.MarkNotificationsRead204Response{}, nil
}

// GetNotificationPreferences implements GET /notification-preferences.
func (s *Server) GetNotificationPreferences(ctx context.Context, _ contract.GetNotificationPreferencesRequestObject) (contract.GetNotificationPreferencesResponseObject, error) {
	preferences, err := s.Notifications.GetPreferences(ctx, getArtistID(ctx))
	if err != nil {
		return nil, err
	}
	return contract.GetNotificationPreferences200JSONResponse(encodeNotificationPreferences(preferences)), nil
}

// UpdateNotificationPreferences implements PUT /notification-preferences.
func (s *Server) UpdateNotificationPreferences(ctx context.Context, request contract.UpdateNotificationPreferencesRequestObject) (contract.UpdateNotificationPreferencesResponseObject, error) {
	preferences, err := s.Notifications.UpdatePreferences(ctx, model.NotificationPreferences{
		ArtistID: getArtistID(ctx),
		MutedKinds: mapSlice(request.Body.MutedKinds, func(kind contract.NotificationKind) model.NotificationKind {
			return model.NotificationKind(kind)
		}),
		IsEmailFallbackEnabled: request.Body.IsEmailFallbackEnabled,
		AppointmentReminderMin: request.Body.AppointmentReminderMin,
	})
	if err != nil {
		return nil, err
	}
	return contract.UpdateNotificationPreferences200JSONResponse(encodeNotificationPreferences(preferences)), nil
}

// RegisterPushInstallation implements PUT /push-installations/{token}.
func (s *Server) RegisterPushInstallation(ctx context.Context, request contract.RegisterPushInstallationRequestObject) (contract.RegisterPushInstallationResponseObject, error) {
	if err := s.Notifications.RegisterInstallation(ctx, getArtistID(ctx), request.Token); err != nil {
		return nil, err
	}
	return contract.RegisterPushInstallation204Response{}, nil
}

// ClaimPushNotifications implements POST /push-installations/{token}/claims.
func (s *Server) ClaimPushNotifications(ctx context.Context, request contract.ClaimPushNotificationsRequestObject) (contract.ClaimPushNotificationsResponseObject, error) {
	entries, err := s.Notifications.ClaimEntries(ctx, getArtistID(ctx), request.Token)
	if err != nil {
		return nil, err
	}
	return contract.ClaimPushNotifications200JSONResponse{Items: mapSlice(entries, encodeNotification)}, nil
}

func encodeNotification(entry notification.Entry) contract.Notification {
	return contract.Notification{
		ID:        entry.GroupID,
		Kind:      contract.NotificationKind(entry.Kind),
		RequestID: entry.RequestID,
		Title:     entry.Title,
		Body:      entry.Body,
		Count:     entry.Count,
		IsRead:    !entry.HasUnread,
		CreatedAt: entry.CreatedAt,
	}
}

func encodeNotificationPreferences(preferences model.NotificationPreferences) contract.NotificationPreferences {
	return contract.NotificationPreferences{
		MutedKinds: mapSlice(preferences.MutedKinds, func(kind model.NotificationKind) contract.NotificationKind {
			return contract.NotificationKind(kind)
		}),
		IsEmailFallbackEnabled: preferences.IsEmailFallbackEnabled,
		AppointmentReminderMin: preferences.AppointmentReminderMin,
	}
}
