package mail_test

import (
	"bytes"
	"io"
	"mime"
	"mime/multipart"
	netmail "net/mail"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/api"
	"tilelight/server/internal/apperror"
	"tilelight/server/internal/mail"
)

var sender = netmail.Address{Name: "Tilelight Zürich", Address: "hello@tilelight.test"}

type parsedMessage struct {
	header     netmail.Header
	text, html string
}

func renderAndParse(t *testing.T, message mail.Message) parsedMessage {
	t.Helper()
	message.To = "guest@example.test"
	var encoded bytes.Buffer
	_, err := mail.Render(sender, message).WriteTo(&encoded)
	require.NoError(t, err)
	parsed, err := netmail.ReadMessage(&encoded)
	require.NoError(t, err)
	_, parameters, err := mime.ParseMediaType(parsed.Header.Get("Content-Type"))
	require.NoError(t, err)

	parts := multipart.NewReader(parsed.Body, parameters["boundary"])
	readNextPart := func() string {
		part, err := parts.NextPart()
		require.NoError(t, err)
		content, err := io.ReadAll(part)
		require.NoError(t, err)
		return string(content)
	}
	return parsedMessage{header: parsed.Header, text: readNextPart(), html: readNextPart()}
}

func TestCodeAppearsInTextAndHTML(t *testing.T) {
	message := renderAndParse(t, mail.Message{Code: "042137"})

	assert.Contains(t, message.text, "042137")
	assert.Contains(t, message.html, ">042137<")
}

func TestSenderNameCanHoldNonASCIICharacters(t *testing.T) {
	senders, err := renderAndParse(t, mail.Message{}).header.AddressList("From")

	require.NoError(t, err)
	assert.Equal(t, sender, *senders[0])
}

func TestMessageHasAnIDInTheSendersDomain(t *testing.T) {
	assert.Regexp(t, `^<\w+@tilelight\.test>$`, renderAndParse(t, mail.Message{}).header.Get("Message-ID"))
}

func TestMarkupStaysTextInTheHTMLPart(t *testing.T) {
	message := renderAndParse(t, mail.Message{Subject: "<b>", Heading: "<b>", Paragraphs: []string{"<b>Hall</b>"}})

	assert.NotContains(t, message.html, "<b>")
	assert.Contains(t, message.html, "&lt;b&gt;Hall&lt;/b&gt;")
}

func TestLineBreakInTheSubjectAddsNoHeader(t *testing.T) {
	message := renderAndParse(t, mail.Message{Subject: "Hall\r\nBcc: other@example.test"})

	assert.Empty(t, message.header.Get("Bcc"))
	assert.Equal(t, "Hall Bcc: other@example.test", message.header.Get("Subject"))
}

func TestNormalizeAddressAcceptsTypedAndPastedForms(t *testing.T) {
	for _, input := range []string{"dana@example.test", " Dana@Example.TEST\n", "Dana Reyes <dana@example.test>"} {
		address, err := mail.NormalizeAddress("email", input)

		require.NoError(t, err, input)
		assert.Equal(t, "dana@example.test", address)
	}
}

func TestNormalizeAddressRejectsOtherText(t *testing.T) {
	inputs := []string{
		"", "dana", "dana@example", "dana@@example.test", `"da na"@example.test`, "dana@[192.0.2.1]",
		"a@example.test, b@example.test", "a@example.test\r\nBcc: b@example.test",
	}
	for _, input := range inputs {
		_, err := mail.NormalizeAddress("email", input)

		assert.Equal(t, api.ErrorCodeInvalidEmail, apperror.GetCode(err), input)
	}
}
