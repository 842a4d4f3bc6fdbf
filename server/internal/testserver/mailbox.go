package testserver

import (
	"context"
	"sync"

	"tilelight/server/internal/mail"
)

// Mailbox is a mail.Sender that records messages.
type Mailbox struct {
	mutex    sync.Mutex
	messages []mail.Message
	sendErr  error
}

// Send records message, or returns the error from SetError.
func (m *Mailbox) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.sendErr == nil {
		m.messages = append(m.messages, message)
	}
	return m.sendErr
}

// SetError makes Send return err. A nil err restores delivery.
func (m *Mailbox) SetError(err error) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.sendErr = err
}

// ListMessages returns the messages sent to address, oldest first.
func (m *Mailbox) ListMessages(address string) []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	var messages []mail.Message
	for _, message := range m.messages {
		if message.To == address {
			messages = append(messages, message)
		}
	}
	return messages
}

// GetLastMessage returns the newest message sent to address, or the zero Message if there is none.
func (m *Mailbox) GetLastMessage(address string) mail.Message {
	messages := m.ListMessages(address)
	if len(messages) == 0 {
		return mail.Message{}
	}
	return messages[len(messages)-1]
}
