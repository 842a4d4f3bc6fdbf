package smartthings

import (
	"context"
	"crypto/rsa"
	"crypto/x509"
	"encoding/pem"
	"errors"
	"fmt"
	"net/http"
	"sync"
	"time"

	"golang.org/x/sync/singleflight"

	"tilelight/server/internal/hub"
)

const (
	keyCacheDuration = 24 * time.Hour
	// keyRetryDelay extends a cached key while the key server is unavailable.
	keyRetryDelay = 10 * time.Minute
)

// keyCache holds only keys that the key server returned, so requests cannot grow it.
type keyCache struct {
	mutex     sync.Mutex
	entries   map[string]cachedKey
	downloads singleflight.Group
}

type cachedKey struct {
	publicKey *rsa.PublicKey
	expiresAt time.Time
}

func (k *keyCache) getEntry(keyID string) cachedKey {
	k.mutex.Lock()
	defer k.mutex.Unlock()
	return k.entries[keyID]
}

func (k *keyCache) setEntry(keyID string, entry cachedKey) {
	k.mutex.Lock()
	defer k.mutex.Unlock()
	k.entries[keyID] = entry
}

func (c *Client) getPublicKey(ctx context.Context, clientID, keyID string) (*rsa.PublicKey, error) {
	now, entry := c.clock.Now(), c.keys.getEntry(keyID)
	if now.Before(entry.expiresAt) {
		return entry.publicKey, nil
	}
	isKnown := entry.publicKey != nil
	_, err, _ := c.keys.downloads.Do(keyID, func() (any, error) {
		if !isKnown && !c.keyLimiter.allowDownload(clientID, now) {
			return nil, hub.ErrRateLimited
		}
		// Concurrent webhooks share the download, so the first one's cancellation must not end it.
		return nil, c.downloadPublicKey(context.WithoutCancel(ctx), keyID)
	})
	if err != nil && isKnown && !errors.Is(err, hub.ErrInvalidSignature) {
		c.keys.setEntry(keyID, cachedKey{publicKey: entry.publicKey, expiresAt: now.Add(keyRetryDelay)})
	} else if err != nil {
		return nil, fmt.Errorf("download key %s: %w", keyID, err)
	}
	return c.keys.getEntry(keyID).publicKey, nil
}

// downloadPublicKey trusts the certificate because of its origin, the configured key server.
func (c *Client) downloadPublicKey(ctx context.Context, keyID string) error {
	body, err := c.sendRequest(ctx, request{method: http.MethodGet, url: c.settings.KeyURL + keyID})
	if errors.Is(err, hub.ErrNotFound) {
		return fmt.Errorf("%w: unknown keyId", hub.ErrInvalidSignature)
	}
	if err != nil {
		return err
	}
	block, _ := pem.Decode(body)
	if block == nil {
		return fmt.Errorf("%w: keyId does not name a PEM file", hub.ErrInvalidSignature)
	}
	certificate, err := x509.ParseCertificate(block.Bytes)
	if err != nil {
		return fmt.Errorf("%w: %w", hub.ErrInvalidSignature, err)
	}
	publicKey, isRSA := certificate.PublicKey.(*rsa.PublicKey)
	if !isRSA {
		return fmt.Errorf("%w: certificate has no RSA key", hub.ErrInvalidSignature)
	}
	c.keys.setEntry(keyID, cachedKey{publicKey: publicKey, expiresAt: c.clock.Now().Add(keyCacheDuration)})
	return nil
}
