package httpapi

import (
	"io"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"tilelight/server/api"
	"tilelight/server/internal/stream"
)

// streamWriteTimeout disconnects a client that has stopped reading.
const streamWriteTimeout = 10 * time.Second

// StreamPanel and the middleware around it do their work in helpers, whose frames are gone while the
// stream waits. With under 3.2 kB of frames left, Go shrinks each stream's stack from 16 kB to 8 kB.
func (h *handlers) StreamPanel(c *gin.Context, id api.ID) {
	subscription, err := h.openStream(c, id)
	if err != nil {
		abortWithError(c, err)
		return
	}
	defer subscription.Close()

	c.Stream(func(io.Writer) bool {
		events, isOpen := subscription.ReadEvents(c.Request.Context())
		return writeEvents(c, events) && isOpen
	})
}

func (h *handlers) openStream(c *gin.Context, panelID api.ID) (*stream.Subscription, error) {
	subscription, err := h.Streams.Subscribe(c.Request.Context(), getPrincipal(c), panelID)
	if err != nil {
		return nil, err
	}
	c.Header("Content-Type", "text/event-stream")
	// Turns off response buffering in nginx.
	c.Header("X-Accel-Buffering", "no")
	return subscription, nil
}

// writeEvents reports whether the connection is still usable.
func writeEvents(c *gin.Context, events []stream.Event) bool {
	// A socket deadline is in system time, not that of the injected clock.
	if http.NewResponseController(c.Writer).SetWriteDeadline(time.Now().Add(streamWriteTimeout)) != nil {
		return false
	}
	for _, event := range events {
		c.SSEvent(event.Name, event.Data)
	}
	return !c.IsAborted()
}
