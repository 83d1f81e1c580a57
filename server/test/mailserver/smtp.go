package mailserver

import (
	"crypto/tls"
	"io"
	"log"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
)

// Submission is one mail with its SMTP envelope.
type Submission struct {
	Sender    string
	Recipient string
	Content   []byte
}

type smtpSession struct {
	options         Options
	submissions     chan<- Submission
	current         Submission
	isAuthenticated bool
}

func (s *Server) startSMTP(tlsConfig *tls.Config, options Options) {
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{options: options, submissions: s.Submissions}, nil
	}))
	smtpServer.ErrorLog = log.New(io.Discard, "", 0)
	smtpServer.AllowInsecureAuth = options.IsTLSDisabled
	if !options.IsTLSDisabled {
		smtpServer.TLSConfig = tlsConfig
	}
	listener := ListenOnLoopback(s.t)
	s.Settings.SMTPAddr = listener.Addr().String()
	go smtpServer.Serve(listener) //nolint:errcheck // Serve ends with an error when the listener closes.
}

func (s *smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, actualUsername, actualPassword string) error {
		s.isAuthenticated = actualUsername == username && actualPassword == password
		if !s.isAuthenticated {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *smtpSession) Mail(sender string, _ *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	s.current.Sender = sender
	return nil
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.current.Recipient = recipient
	return s.options.RecipientRefusal
}

func (s *smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	s.current.Content = content
	s.submissions <- s.current
	if s.options.BeforeDataReply != nil {
		s.options.BeforeDataReply(s.current)
	}
	return nil
}

func (s *smtpSession) Reset() {}

func (s *smtpSession) Logout() error { return nil }
