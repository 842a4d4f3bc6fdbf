package smartthings

import (
	"sync"
	"time"
)

const (
	keyLimitWindow = time.Minute
	// The limit per client keeps one sender from using up maxKeyDownloads and blocking a key rotation.
	maxKeyDownloadsPerClient = 10
	maxKeyDownloads          = 300
)

// keyLimiter bounds the downloads of unknown keys, which any unauthenticated request can cause.
type keyLimiter struct {
	mutex            sync.Mutex
	windowEndsAt     time.Time
	totalCount       int
	countsByClientID map[string]int
}

func (l *keyLimiter) allowDownload(clientID string, now time.Time) bool {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if !now.Before(l.windowEndsAt) {
		l.windowEndsAt, l.totalCount, l.countsByClientID = now.Add(keyLimitWindow), 0, map[string]int{}
	}
	if l.totalCount >= maxKeyDownloads || l.countsByClientID[clientID] >= maxKeyDownloadsPerClient {
		return false
	}
	l.totalCount++
	l.countsByClientID[clientID]++
	return true
}
