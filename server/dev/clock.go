package main

import (
	"encoding/json"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"
)

// adjustableClock is the real clock plus an offset. Its timers and tickers run in real time.
type adjustableClock struct {
	clockwork.Clock
	offsetNs atomic.Int64
}

func newAdjustableClock() *adjustableClock {
	return &adjustableClock{Clock: clockwork.NewRealClock()}
}

func (c *adjustableClock) Now() time.Time {
	return c.Clock.Now().Add(time.Duration(c.offsetNs.Load()))
}

func (c *adjustableClock) Since(t time.Time) time.Duration { return c.Now().Sub(t) }
func (c *adjustableClock) Until(t time.Time) time.Duration { return t.Sub(c.Now()) }

func (c *adjustableClock) handleRead(w http.ResponseWriter, _ *http.Request) {
	w.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(w).Encode(map[string]time.Time{"now": c.Now()})
}

func (c *adjustableClock) handleAdvance(w http.ResponseWriter, r *http.Request) {
	var request struct {
		AdvanceSec float64 `json:"advanceSec"`
	}
	if err := json.NewDecoder(r.Body).Decode(&request); err != nil {
		http.Error(w, "body must be {advanceSec: number}", http.StatusBadRequest)
		return
	}
	c.offsetNs.Add(int64(request.AdvanceSec * float64(time.Second)))
	c.handleRead(w, r)
}
