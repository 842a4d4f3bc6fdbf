package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"

	"github.com/stretchr/testify/require"

	"tilelight/server/api"
)

// Object is a JSON object, for request bodies that the generated models cannot express.
type Object = map[string]any

// Client calls the API as one session. Paths are relative to api.BasePath.
type Client struct {
	Token  string
	User   api.User
	server *Server
}

// NewClient returns a client that sends token, or no Authorization header if token is empty.
func (s *Server) NewClient(token string) *Client {
	return &Client{Token: token, server: s}
}

// SignIn opens a new session for email through the sign-in endpoints.
func (s *Server) SignIn(email string) *Client {
	s.t.Helper()
	response := s.NewClient("").Post("/auth/sessions", api.SessionCreate{Email: email, Code: s.RequestSignInCode(email)})
	credentials := Decode[api.Credentials](response)
	return &Client{Token: credentials.Token, User: credentials.User, server: s}
}

// RequestSignInCode requests a sign-in code for email and returns it from the mailbox.
func (s *Server) RequestSignInCode(email string) string {
	s.t.Helper()
	s.NewClient("").Post("/auth/codes", api.SignInCodeRequest{Email: email}).RequireSuccess()
	return s.Mailbox.GetLastMessage(email).Code
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request with body as JSON.
func (c *Client) Post(path string, body any) *Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request with body as JSON.
func (c *Client) Put(path string, body any) *Response { return c.Send(http.MethodPut, path, body) }

// Patch sends a PATCH request with body as JSON.
func (c *Client) Patch(path string, body any) *Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends a request. A string body is sent unchanged; any other non-nil body is encoded as JSON.
func (c *Client) Send(method, path string, body any) *Response {
	return c.Do(c.newJSONRequest(method, path, body))
}

// TrySend is Send for an instance that may be down. It reports whether a 2xx response arrived.
func (c *Client) TrySend(method, path string, body any) bool {
	response, err := c.server.transport.RoundTrip(c.newJSONRequest(method, path, body))
	if err != nil {
		return false
	}
	defer response.Body.Close()
	return response.StatusCode/100 == 2
}

func (c *Client) newJSONRequest(method, path string, body any) *http.Request {
	var encoded []byte
	switch body := body.(type) {
	case nil:
	case string:
		encoded = []byte(body)
	default:
		var err error
		encoded, err = json.Marshal(body)
		require.NoError(c.server.t, err)
	}
	request := c.NewRequest(method, path, bytes.NewReader(encoded))
	request.Header.Set("Content-Type", "application/json")
	return request
}

// NewRequest builds a request that carries the client's token.
func (c *Client) NewRequest(method, path string, body io.Reader) *http.Request {
	request, err := http.NewRequestWithContext(c.server.t.Context(), method, c.server.URL+api.BasePath+path, body)
	require.NoError(c.server.t, err)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	return request
}

// Do sends request without following redirects, and validates the response against the contract.
func (c *Client) Do(request *http.Request) *Response {
	t := c.server.t
	httpResponse, err := c.server.transport.RoundTrip(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	body, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)

	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: body, t: t}
	response.validateAgainstContract(request)
	return response
}
