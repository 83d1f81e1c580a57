package testserver

import (
	"slices"

	"github.com/stretchr/testify/require"

	"needlebook/server/internal/contract"
	"needlebook/server/test/fakechannel"
)

// SignUp creates a user with Password, who has not completed onboarding.
func (s *Server) SignUp(email string) contract.TokenPair {
	s.t.Helper()
	return Decode[contract.TokenPair](s.NewAnonymousClient().Post("/auth/sign-up", JSON{"email": email, "password": Password}))
}

// SignIn attempts a password sign-in.
func (s *Server) SignIn(email, password string) Response {
	s.t.Helper()
	return s.NewAnonymousClient().Post("/auth/sign-in", JSON{"email": email, "password": password})
}

// NewTokenClient returns a client that always sends accessToken.
func (s *Server) NewTokenClient(accessToken string) *APIClient {
	return &APIClient{Server: s, GetAccessToken: func() string { return accessToken }}
}

// ReceiveCode runs the outbox and returns the latest envelope with a one-time code for recipient.
func (s *Server) ReceiveCode(recipient string) fakechannel.Accepted {
	s.t.Helper()
	s.RunJobs()
	envelopes := slices.DeleteFunc(s.Channel.ListAccepted(), func(envelope fakechannel.Accepted) bool {
		return envelope.To != recipient || envelope.Code == ""
	})
	require.NotEmpty(s.t, envelopes, "no code was sent to %s", recipient)
	// Workers send concurrently, so only the delivery IDs are in the order of issue.
	return slices.MaxFunc(envelopes, func(left, right fakechannel.Accepted) int {
		return slices.Compare(left.DeliveryID[:], right.DeliveryID[:])
	})
}
