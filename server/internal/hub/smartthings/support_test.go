package smartthings

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"

	"tilelight/server/internal/hub"
)

var testToken = hub.Token{InstallID: "install-1", AccessToken: "access-1", RefreshToken: "refresh-1"}

type recordedRequest struct {
	*http.Request
	body string
}

// stubAPI serves canned responses to a Client and records its requests.
type stubAPI struct {
	url      string
	client   *Client
	clock    *clockwork.FakeClock
	router   *http.ServeMux
	mutex    sync.Mutex
	requests map[string][]recordedRequest
}

func newStubAPI(t testing.TB) *stubAPI {
	t.Helper()
	stub := &stubAPI{
		clock:    clockwork.NewFakeClockAt(time.Date(2027, 3, 1, 12, 0, 0, 0, time.UTC)),
		router:   http.NewServeMux(),
		requests: map[string][]recordedRequest{},
	}
	server := httptest.NewServer(stub.router)
	t.Cleanup(server.Close)
	stub.url = server.URL
	stub.client = NewClient(Settings{
		ClientID:     "client-1",
		ClientSecret: "secret-1",
		AppID:        "app-1",
		APIURL:       server.URL + "/v1",
		KeyURL:       server.URL + "/keys",
		RedirectURL:  "https://tilelight.example.test/api/v1/hub/callback",
	}, stub.clock)
	return stub
}

// addResponse answers requests that match pattern. ORIGIN in body stands for the stub's own origin.
func (s *stubAPI) addResponse(pattern string, status int, body string) {
	s.router.HandleFunc(pattern, func(writer http.ResponseWriter, request *http.Request) {
		requestBody, _ := io.ReadAll(request.Body)
		s.mutex.Lock()
		s.requests[pattern] = append(s.requests[pattern], recordedRequest{request, string(requestBody)})
		s.mutex.Unlock()
		writer.Header().Set("Content-Type", "application/json")
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, strings.ReplaceAll(body, "ORIGIN", s.url))
	})
}

func (s *stubAPI) listRequests(pattern string) []recordedRequest {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.requests[pattern]
}
