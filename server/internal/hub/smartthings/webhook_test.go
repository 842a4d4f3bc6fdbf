package smartthings

import (
	"crypto"
	"crypto/rand"
	"crypto/rsa"
	"crypto/sha256"
	"crypto/x509"
	"encoding/base64"
	"encoding/pem"
	"fmt"
	"net/http"
	"net/url"
	"path"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tilelight/server/internal/hub"
)

const (
	keyRoute   = "GET /keys/pl/test/key-1"
	eventsBody = `{"messageType":"EVENT","eventData":{"installedApp":{"installedAppId":"install-1"},"events":[
		{"eventType":"DEVICE_EVENT","eventTime":"2027-03-01T12:00:00Z","deviceEvent":{"deviceId":"device-1",
			"componentId":"main","capability":"lock","attribute":"lock","value":"unlocked","data":{"codeName":"Sitter"}}},
		{"eventType":"DEVICE_HEALTH_EVENT","eventTime":1803902400000,"deviceHealthEvent":{"deviceId":"device-2","status":"OFFLINE"}},
		{"eventType":"DEVICE_LIFECYCLE_EVENT","deviceLifecycleEvent":{"lifecycle":"UPDATE"}},
		{"eventType":"INSTALLED_APP_LIFECYCLE_EVENT","installedAppLifecycleEvent":{"lifecycle":"DELETE"}},
		{"eventType":"MODE_EVENT"}]}}`
)

var getSigningKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) })

func newStubAPIWithKey(t testing.TB) *stubAPI {
	t.Helper()
	key, err := getSigningKey()
	require.NoError(t, err)
	certificate, err := x509.CreateCertificate(rand.Reader, &x509.Certificate{}, &x509.Certificate{}, key.Public(), key)
	require.NoError(t, err)
	stub := newStubAPI(t)
	stub.addResponse(keyRoute, http.StatusOK, string(pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificate})))
	return stub
}

func formatDigest(body string) string {
	digest := sha256.Sum256([]byte(body))
	return "SHA256=" + base64.StdEncoding.EncodeToString(digest[:])
}

func (s *stubAPI) signWebhook(t testing.TB, body string) hub.WebhookRequest {
	t.Helper()
	key, err := getSigningKey()
	require.NoError(t, err)
	date := s.clock.Now().Format(time.RFC1123)
	hash := sha256.Sum256([]byte("(request-target): post /webhook\ndigest: " + formatDigest(body) + "\ndate: " + date))
	value, err := rsa.SignPKCS1v15(nil, key, crypto.SHA256, hash[:])
	require.NoError(t, err)
	authorization := fmt.Sprintf(`Signature keyId="/pl/test/key-1",signature="%s",headers="(request-target) digest date",algorithm="rsa-sha256"`,
		base64.StdEncoding.EncodeToString(value))
	header := http.Header{"Authorization": {authorization}, "Digest": {formatDigest(body)}, "Date": {date}}
	return hub.WebhookRequest{Path: "/webhook", Header: header, Body: []byte(body)}
}

func TestSignedWebhookIsDecoded(t *testing.T) {
	stub := newStubAPIWithKey(t)

	notification, err := stub.client.ReceiveWebhook(t.Context(), stub.signWebhook(t, eventsBody))

	require.NoError(t, err)
	state := hub.State{Component: "main", Capability: "lock", Attribute: "lock", Value: "unlocked", ChangedAt: stub.clock.Now()}
	assert.Equal(t, hub.Notification{
		InstallID:          "install-1",
		StateEvents:        []hub.StateEvent{{DeviceID: "device-1", State: state}},
		HealthEvents:       []hub.HealthEvent{{DeviceID: "device-2", Health: hub.HealthOffline, ChangedAt: stub.clock.Now()}},
		HasInventoryChange: true,
		IsUninstalled:      true,
	}, notification)
}

func TestUnsignedOrAlteredWebhookIsRejected(t *testing.T) {
	replaceInHeader := func(name, old, replacement string) func(*hub.WebhookRequest) {
		return func(request *hub.WebhookRequest) {
			request.Header.Set(name, strings.Replace(request.Header.Get(name), old, replacement, 1))
		}
	}
	alterations := map[string]func(*hub.WebhookRequest){
		"no signature": func(request *hub.WebhookRequest) { request.Header.Del("Authorization") },
		"other body":   func(request *hub.WebhookRequest) { request.Body = []byte("{}") },
		"other body and digest": func(request *hub.WebhookRequest) {
			request.Body = []byte("{}")
			request.Header.Set("Digest", formatDigest("{}"))
		},
		"other path":           func(request *hub.WebhookRequest) { request.Path = "/other" },
		"other date":           replaceInHeader("Date", "12:00:00", "12:00:01"),
		"other algorithm":      replaceInHeader("Authorization", "rsa-sha256", "hmac-sha256"),
		"digest not signed":    replaceInHeader("Authorization", " digest", ""),
		"unknown keyId":        replaceInHeader("Authorization", "key-1", "key-2"),
		"keyId with traversal": replaceInHeader("Authorization", "/pl/", "/pl/../pl/"),
	}
	for name, alter := range alterations {
		t.Run(name, func(t *testing.T) {
			stub := newStubAPIWithKey(t)
			request := stub.signWebhook(t, eventsBody)
			alter(&request)

			_, err := stub.client.ReceiveWebhook(t.Context(), request)

			assert.ErrorIs(t, err, hub.ErrInvalidSignature)
		})
	}
}

func TestWebhookOlderThanTheClockSkewIsRejected(t *testing.T) {
	stub := newStubAPIWithKey(t)
	request := stub.signWebhook(t, eventsBody)
	stub.clock.Advance(maxClockSkew + time.Second)

	_, err := stub.client.ReceiveWebhook(t.Context(), request)

	assert.ErrorIs(t, err, hub.ErrInvalidSignature)
}

func TestConfirmationIsFollowedOnlyForThisAppAndTheAPIOrigin(t *testing.T) {
	const confirmRoute = "GET /confirm"
	stub, otherStub := newStubAPIWithKey(t), newStubAPI(t)
	stub.addResponse(confirmRoute, http.StatusOK, `{}`)
	otherStub.addResponse(confirmRoute, http.StatusOK, `{}`)
	sendConfirmation := func(appID, origin string) error {
		body := fmt.Sprintf(`{"messageType":"CONFIRMATION","confirmationData":{"appId":%q,"confirmationUrl":"%s/confirm"}}`, appID, origin)
		_, err := stub.client.ReceiveWebhook(t.Context(), stub.signWebhook(t, body))
		return err
	}

	require.NoError(t, sendConfirmation("app-1", stub.url))
	require.ErrorIs(t, sendConfirmation("app-2", stub.url), hub.ErrInvalidMessage)
	require.ErrorIs(t, sendConfirmation("app-1", otherStub.url), hub.ErrInvalidMessage)

	assert.Len(t, stub.listRequests(confirmRoute), 1)
	assert.Empty(t, otherStub.listRequests(confirmRoute))
}

func FuzzParseSignature(f *testing.F) {
	f.Add(`Signature keyId="/pl/a",signature="AAAA",headers="(request-target) digest date",algorithm="rsa-sha256"`)
	f.Add(`Signature keyId="@other.example.test/a",signature="",headers="(request-target) digest date",algorithm="rsa-sha256"`)
	f.Add(`Signature keyId="/a",keyId="/../b",headers="date"`)
	f.Fuzz(func(t *testing.T, authorization string) {
		parsed, err := parseSignature(authorization)
		if err != nil {
			return
		}
		keyURL, err := url.Parse("https://keys.example.test" + parsed.keyID)
		require.NoError(t, err)
		assert.Equal(t, url.URL{Scheme: "https", Host: "keys.example.test", Path: path.Clean(parsed.keyID)}, *keyURL)
		assert.Subset(t, parsed.headerNames, []string{"(request-target)", "digest", "date"})
	})
}

func FuzzParseMessage(f *testing.F) {
	f.Add([]byte(eventsBody))
	f.Add([]byte(`{"eventData":{"events":[null,{"eventType":"DEVICE_EVENT","eventTime":{}}]}}`))
	f.Add([]byte(`{"eventData":[]}`))
	f.Fuzz(func(t *testing.T, body []byte) {
		message, err := parseMessage(body)
		if err != nil {
			require.ErrorIs(t, err, hub.ErrInvalidMessage)
			return
		}
		for _, event := range convertEvents(message).StateEvents {
			assert.NotEmpty(t, event.Component)
			assert.True(t, event.ChangedAt.IsZero() || event.ChangedAt.Unix() > 0)
		}
	})
}
