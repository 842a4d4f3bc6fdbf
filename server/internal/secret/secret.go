// Package secret derives per-purpose keys from SECRET_KEY, and signs and encrypts with them.
package secret

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
)

// Keyring derives an independent key for each purpose string.
type Keyring struct {
	rootKey []byte
}

// NewKeyring returns the keyring for secretKey.
func NewKeyring(secretKey string) *Keyring {
	return &Keyring{rootKey: []byte(secretKey)}
}

// DeriveKey returns the 32-byte key for purpose.
func (k *Keyring) DeriveKey(purpose string) []byte {
	return computeHMAC(k.rootKey, purpose)
}

// ComputeHMAC returns the HMAC-SHA256 of message under the key for purpose.
func (k *Keyring) ComputeHMAC(purpose, message string) []byte {
	return computeHMAC(k.DeriveKey(purpose), message)
}

// Encrypt seals plaintext with AES-256-GCM under the key for purpose.
func (k *Keyring) Encrypt(purpose string, plaintext []byte) []byte {
	return k.newAEAD(purpose).Seal(nil, nil, plaintext, nil)
}

// Decrypt opens a ciphertext that Encrypt produced for the same purpose.
func (k *Keyring) Decrypt(purpose string, ciphertext []byte) ([]byte, error) {
	plaintext, err := k.newAEAD(purpose).Open(nil, nil, ciphertext, nil)
	if err != nil {
		return nil, fmt.Errorf("decrypt %s: %w", purpose, err)
	}
	return plaintext, nil
}

// newAEAD panics only on a key length or block size that DeriveKey and AES cannot produce.
func (k *Keyring) newAEAD(purpose string) cipher.AEAD {
	block, err := aes.NewCipher(k.DeriveKey(purpose))
	if err != nil {
		panic(err)
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		panic(err)
	}
	return aead
}

func computeHMAC(key []byte, message string) []byte {
	mac := hmac.New(sha256.New, key)
	mac.Write([]byte(message))
	return mac.Sum(nil)
}
