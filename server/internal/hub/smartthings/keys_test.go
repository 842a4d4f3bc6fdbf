package smartthings

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/internal/hub"
)

const unknownKeyRoute = "GET /keys/unknown/{id}"

// requestUnknownKeys asks for 20 different keys from each of clientCount clients.
func requestUnknownKeys(t *testing.T, clientCount int) *stubAPI {
	t.Helper()
	stub := newStubAPIWithKey(t)
	stub.addResponse(unknownKeyRoute, http.StatusNotFound, "")
	for index := range 20 * clientCount {
		_, err := stub.client.getPublicKey(t.Context(), fmt.Sprint("client-", index%clientCount), fmt.Sprint("/unknown/", index))
		require.Error(t, err)
	}
	return stub
}

func TestSigningKeyIsCachedForADay(t *testing.T) {
	stub := newStubAPIWithKey(t)

	for range 3 {
		_, err := stub.client.ReceiveWebhook(t.Context(), stub.signWebhook(t, eventsBody))
		require.NoError(t, err)
		stub.clock.Advance(13 * time.Hour)
	}

	assert.Len(t, stub.listRequests(keyRoute), 2)
}

func TestKeyServerOutageIsNotAnInvalidSignature(t *testing.T) {
	stub := newStubAPI(t)
	stub.addResponse(keyRoute, http.StatusServiceUnavailable, "")

	_, err := stub.client.ReceiveWebhook(t.Context(), stub.signWebhook(t, eventsBody))

	assert.ErrorIs(t, err, hub.ErrUnavailable)
}

func TestExpiredKeyIsUsedWhileTheKeyServerIsDown(t *testing.T) {
	stub := newStubAPIWithKey(t)
	_, err := stub.client.ReceiveWebhook(t.Context(), stub.signWebhook(t, eventsBody))
	require.NoError(t, err)
	stub.addResponse("GET /unavailable/", http.StatusServiceUnavailable, "")
	stub.client.settings.KeyURL = stub.url + "/unavailable"
	stub.clock.Advance(keyCacheDuration)

	_, err = stub.client.ReceiveWebhook(t.Context(), stub.signWebhook(t, eventsBody))

	assert.NoError(t, err)
}

func TestOneClientsUnknownKeysAreLimitedWithoutBlockingAnother(t *testing.T) {
	stub := requestUnknownKeys(t, 1)

	_, err := stub.client.ReceiveWebhook(t.Context(), stub.signWebhook(t, eventsBody))

	require.NoError(t, err)
	assert.Len(t, stub.listRequests(unknownKeyRoute), maxKeyDownloadsPerClient)
}

func TestUnknownKeysOfAllClientsAreLimitedForOneWindow(t *testing.T) {
	stub := requestUnknownKeys(t, 50)
	stub.clock.Advance(keyLimitWindow)

	_, err := stub.client.ReceiveWebhook(t.Context(), stub.signWebhook(t, eventsBody))

	require.NoError(t, err)
	assert.Len(t, stub.listRequests(unknownKeyRoute), maxKeyDownloads)
}
