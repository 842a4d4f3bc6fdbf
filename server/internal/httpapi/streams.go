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

func (h *handlers) StreamPanel(c *gin.Context, id api.ID) {
	ctx := c.Request.Context()
	subscription, err := h.Streams.Subscribe(ctx, getPrincipal(c), id)
	if err != nil {
		abortWithError(c, err)
		return
	}
	defer subscription.Close()

	setStreamHeaders(c)
	c.Stream(func(io.Writer) bool {
		events, isOpen := subscription.ReadEvents(ctx)
		return writeEvents(c, events) && isOpen
	})
}

func setStreamHeaders(c *gin.Context) {
	c.Header("Content-Type", "text/event-stream")
	// Turns off response buffering in nginx.
	c.Header("X-Accel-Buffering", "no")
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
