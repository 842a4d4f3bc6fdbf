package secret_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/internal/secret"
)

var keyring = secret.NewKeyring("first secret")

func TestDecryptReversesEncrypt(t *testing.T) {
	plaintext, err := keyring.Decrypt("url", keyring.Encrypt("url", []byte("camera")))

	require.NoError(t, err)
	assert.Equal(t, "camera", string(plaintext))
}

func TestDecryptRejectsAnotherPurpose(t *testing.T) {
	_, err := keyring.Decrypt("token", keyring.Encrypt("url", []byte("camera")))

	assert.Error(t, err)
}

func TestHMACDependsOnTheSecretKey(t *testing.T) {
	otherKeyring := secret.NewKeyring("second secret")

	assert.NotEqual(t, keyring.ComputeHMAC("code", "123456"), otherKeyring.ComputeHMAC("code", "123456"))
}
