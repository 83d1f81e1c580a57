package auth_test

import (
	"path"

	"needlebook/server/internal/contract"
	"needlebook/server/test/testserver"
)

const userEmail = "noor@example.com"

func signUp(server *testserver.Server, email, password string) testserver.Response {
	return server.NewAnonymousClient().Post("/auth/sign-up", testserver.JSON{"email": email, "password": password})
}

func refreshTokens(server *testserver.Server, refreshToken string) testserver.Response {
	return server.NewAnonymousClient().Post("/auth/refresh", testserver.JSON{"refreshToken": refreshToken})
}

func signOut(server *testserver.Server, refreshToken string) testserver.Response {
	return server.NewAnonymousClient().Post("/auth/sign-out", testserver.JSON{"refreshToken": refreshToken})
}

func getAccount(server *testserver.Server, accessToken string) testserver.Response {
	return server.NewTokenClient(accessToken).Get("/account")
}

func requestMagicLink(server *testserver.Server, email string) testserver.Response {
	return server.NewAnonymousClient().Post("/auth/magic-link", testserver.JSON{"email": email})
}

type magicLink struct {
	url  string
	code string
}

func receiveMagicLink(server *testserver.Server, email string) magicLink {
	requestMagicLink(server, email)
	envelope := server.ReceiveCode(email)
	return magicLink{url: envelope.Action.URL, code: envelope.Code}
}

func verifyLink(server *testserver.Server, link magicLink) testserver.Response {
	return server.NewAnonymousClient().Post("/auth/magic-link/verify", testserver.JSON{"token": path.Base(link.url)})
}

func verifyCode(server *testserver.Server, email, code string) testserver.Response {
	return server.NewAnonymousClient().Post("/auth/magic-link/verify", testserver.JSON{"email": email, "code": code})
}

func signInWithMagicLink(server *testserver.Server, email string) contract.MagicLinkSession {
	return testserver.Decode[contract.MagicLinkSession](verifyLink(server, receiveMagicLink(server, email)))
}
