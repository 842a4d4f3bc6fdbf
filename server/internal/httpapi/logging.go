package httpapi

import (
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
)

func logRequest(c *gin.Context) {
	startedAt := time.Now()
	c.Next()
	writeRequestLog(c, time.Since(startedAt))
}

// writeRequestLog logs the route pattern, not the URL, because paths and queries can hold tokens.
func writeRequestLog(c *gin.Context, duration time.Duration) {
	status := c.Writer.Status()
	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", status),
		slog.Int64("durationMs", duration.Milliseconds()),
	}
	if lastErr := c.Errors.Last(); lastErr != nil && status >= http.StatusInternalServerError {
		level = slog.LevelError
		attributes = append(attributes, slog.String("error", lastErr.Error()))
	}
	slog.LogAttrs(c.Request.Context(), level, "request", attributes...)
}
