package main

import (
	"fmt"
	"os"
	"time"

	"github.com/alicebob/miniredis/v2"
)

// prepareRedis starts an in-process miniredis and points REDIS_URL at it, unless REDIS_URL is set.
func prepareRedis() error {
	if os.Getenv("REDIS_URL") != "" {
		return nil
	}
	server, err := miniredis.Run()
	if err != nil {
		return fmt.Errorf("start miniredis: %w", err)
	}
	// miniredis expires keys only when told to, and asynq's uniqueness locks depend on expiry.
	go func() {
		for range time.Tick(time.Second) {
			server.FastForward(time.Second)
		}
	}()
	return os.Setenv("REDIS_URL", "redis://"+server.Addr())
}
