// Package mail renders Tilelight's email and sends it by SMTP.
package mail

import (
	"context"
	"crypto/rand"
	"embed"
	"fmt"
	htmltemplate "html/template"
	"io"
	"net/mail"
	"strings"
	texttemplate "text/template"
	"time"

	"gopkg.in/gomail.v2"

	"tilelight/server/internal/config"
)

const sendTimeout = 10 * time.Second

var (
	//go:embed message.html.tmpl message.txt.tmpl
	templateFiles embed.FS
	htmlTemplate  = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "message.html.tmpl"))
	textTemplate  = texttemplate.Must(texttemplate.ParseFS(templateFiles, "message.txt.tmpl"))
)

// Message is the content of one email. Every field is plain text; rendering escapes it.
type Message struct {
	To          string
	Subject     string
	Heading     string
	Paragraphs  []string
	Code        string
	ActionLabel string
	ActionURL   string
	Footnote    string
}

// Sender delivers messages.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// SMTPSender delivers messages through an SMTP server, as text and HTML.
type SMTPSender struct {
	Config config.Mail
}

// Send delivers message, waiting at most sendTimeout.
func (s SMTPSender) Send(ctx context.Context, message Message) error {
	from, err := mail.ParseAddress(s.Config.From)
	if err != nil {
		return fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()

	// gomail takes no context, so the caller waits on a channel instead.
	result := make(chan error, 1)
	go func() {
		dialer := gomail.NewDialer(s.Config.Host, s.Config.Port, s.Config.Username, s.Config.Password)
		// Some relays refuse the default, "localhost".
		dialer.LocalName = getDomain(from.Address)
		result <- dialer.DialAndSend(Render(*from, message))
	}()
	select {
	case err := <-result:
		return err
	case <-ctx.Done():
		return fmt.Errorf("send mail through %s: %w", s.Config.Host, ctx.Err())
	}
}

// Render builds the MIME message for message, sent by the address from.
func Render(from mail.Address, message Message) *gomail.Message {
	mimeMessage := gomail.NewMessage()
	// gomail adds no Message-ID, and Gmail rejects mail without one.
	mimeMessage.SetHeader("Message-ID", "<"+rand.Text()+"@"+getDomain(from.Address)+">")
	mimeMessage.SetAddressHeader("From", from.Address, from.Name)
	mimeMessage.SetAddressHeader("To", message.To, "")
	mimeMessage.SetHeader("Subject", strings.Join(strings.Fields(message.Subject), " "))
	mimeMessage.AddAlternativeWriter("text/plain", func(w io.Writer) error { return textTemplate.Execute(w, message) })
	mimeMessage.AddAlternativeWriter("text/html", func(w io.Writer) error { return htmlTemplate.Execute(w, message) })
	return mimeMessage
}
