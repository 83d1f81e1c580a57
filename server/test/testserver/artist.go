package testserver

import (
	"cmp"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"needlebook/server/internal/contract"
	"needlebook/server/internal/database"
	"needlebook/server/internal/model"
)

// Password is the password of every artist that CreateArtist makes.
const Password = "correct horse battery"

// Artist is a signed-in artist who has completed onboarding.
type Artist struct {
	*APIClient
	ID     uuid.UUID
	UserID uuid.UUID
	Handle string
	Email  string
}

// ArtistOptions overrides the defaults of CreateArtist.
type ArtistOptions struct {
	Handle       string
	DisplayName  string
	Timezone     string
	IsUnverified bool
}

// CreateArtist creates "Ink Lab", with the handle ink-lab, in Europe/Berlin, with a verified address.
func (s *Server) CreateArtist() *Artist {
	s.t.Helper()
	return s.CreateArtistWith(ArtistOptions{})
}

// CreateArtistWith creates an artist without sending mail. The artist stays signed in however far
// the clock moves.
func (s *Server) CreateArtistWith(options ArtistOptions) *Artist {
	s.t.Helper()
	handle := cmp.Or(options.Handle, "ink-lab")
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(Password), bcrypt.MinCost)
	require.NoError(s.t, err)
	user := model.User{ID: database.NewID(), Email: handle + "@artists.example.com", PasswordHash: new(string(passwordHash))}
	if !options.IsUnverified {
		user.EmailVerifiedAt = new(s.Clock.Now())
	}
	require.NoError(s.t, s.DB.Create(&user).Error)

	client := s.newSignedInClient(user.ID)
	profile := Decode[contract.Profile](client.Post("/profile", JSON{
		"displayName": cmp.Or(options.DisplayName, "Ink Lab"),
		"handle":      handle,
		"timezone":    cmp.Or(options.Timezone, "Europe/Berlin"),
		"city":        "Berlin",
	}))
	return &Artist{APIClient: client, ID: profile.ID, UserID: user.ID, Handle: handle, Email: user.Email}
}

// WithServer returns a copy of a that calls server, which shares its database.
func (a *Artist) WithServer(server *Server) *Artist {
	copied := *a
	copied.APIClient = &APIClient{Server: server, GetAccessToken: a.GetAccessToken}
	return &copied
}

func (s *Server) newSignedInClient(userID uuid.UUID) *APIClient {
	s.t.Helper()
	session := model.Session{ID: database.NewID(), UserID: userID, RotatedAt: StartTime, ExpiresAt: StartTime.AddDate(100, 0, 0)}
	require.NoError(s.t, s.DB.Create(&session).Error)
	return &APIClient{Server: s, GetAccessToken: func() string {
		tokens, err := s.Services.Auth.IssueTokens(session)
		require.NoError(s.t, err)
		return tokens.AccessToken
	}}
}
