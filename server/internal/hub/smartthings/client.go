// Package smartthings implements hub.Client on the SmartThings cloud API.
package smartthings

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/jonboulle/clockwork"
	"golang.org/x/oauth2"

	"tilelight/server/internal/hub"
)

const (
	requestTimeout = 15 * time.Second
	// A page holds 200 devices, and an appliance's status is up to about 50 kB.
	maxResponseBytes = 32 << 20
	maxPageCount     = 50
	// The official SDK sends this version with the includeStatus and includeHealth parameters.
	deviceMediaType = "application/vnd.smartthings+json;v=20170916"
	jsonMediaType   = "application/json"
)

// Settings identifies the registered SmartThings app and the service's addresses.
type Settings struct {
	ClientID     string
	ClientSecret string
	AppID        string
	// APIURL includes the version, as in https://api.smartthings.com/v1.
	APIURL string
	// KeyURL is the server of the certificates that verify webhooks.
	KeyURL      string
	RedirectURL string
}

// Client is the SmartThings implementation of hub.Client.
type Client struct {
	settings   Settings
	clock      clockwork.Clock
	httpClient *http.Client
	oauth      oauth2.Config
	keys       keyCache
	keyLimiter keyLimiter
}

var _ hub.Client = (*Client)(nil)

// NewClient returns a client for the app that settings identifies.
func NewClient(settings Settings, clock clockwork.Clock) *Client {
	settings.APIURL = strings.TrimSuffix(settings.APIURL, "/")
	settings.KeyURL = strings.TrimSuffix(settings.KeyURL, "/")
	return &Client{
		settings: settings,
		clock:    clock,
		oauth:    newOAuthConfig(settings),
		keys:     keyCache{entries: map[string]cachedKey{}},
		httpClient: &http.Client{
			Timeout: requestTimeout,
			// A redirect could send a token to another host, or supply a signing key from one.
			CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		},
	}
}

// request is one HTTP call. accessToken, accept and body are optional.
type request struct {
	method      string
	url         string
	accessToken string
	accept      string
	body        any
}

// newRequest formats path with the escaped ids and resolves it against the API URL.
func (c *Client) newRequest(token hub.Token, method, path string, ids ...string) request {
	escapedIDs := make([]any, len(ids))
	for index, id := range ids {
		escapedIDs[index] = url.QueryEscape(id)
	}
	return request{
		method:      method,
		url:         c.settings.APIURL + fmt.Sprintf(path, escapedIDs...),
		accessToken: token.AccessToken,
		accept:      jsonMediaType,
	}
}

// sendRequest returns the body of a 2xx response, or one of the hub package's errors.
func (c *Client) sendRequest(ctx context.Context, call request) ([]byte, error) {
	var requestBody bytes.Buffer
	header := http.Header{"User-Agent": {"Tilelight"}}
	if call.body != nil {
		header.Set("Content-Type", jsonMediaType)
		if err := json.NewEncoder(&requestBody).Encode(call.body); err != nil {
			return nil, fmt.Errorf("encode request body: %w", err)
		}
	}
	if call.accessToken != "" {
		header.Set("Authorization", "Bearer "+call.accessToken)
	}
	if call.accept != "" {
		header.Set("Accept", call.accept)
	}
	httpRequest, err := http.NewRequestWithContext(ctx, call.method, call.url, &requestBody)
	if err != nil {
		return nil, fmt.Errorf("create request: %w", err)
	}
	httpRequest.Header = header

	response, err := c.httpClient.Do(httpRequest)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", hub.ErrUnavailable, err)
	}
	defer func() { _ = response.Body.Close() }()
	responseBody, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	if err != nil {
		return nil, fmt.Errorf("%w: read response of %s: %w", hub.ErrUnavailable, httpRequest.URL.Path, err)
	}
	if response.StatusCode >= http.StatusMultipleChoices {
		return nil, fmt.Errorf("%s %s returned status %d: %w",
			call.method, httpRequest.URL.Path, response.StatusCode, classifyStatus(response.StatusCode))
	}
	return responseBody, nil
}

// classifyStatus uses the status alone, because an error response can have an empty body.
func classifyStatus(status int) error {
	switch status {
	case http.StatusUnauthorized:
		return hub.ErrUnauthorized
	case http.StatusForbidden, http.StatusNotFound:
		// SmartThings answers 403 for an unknown id.
		return hub.ErrNotFound
	case http.StatusBadRequest, http.StatusConflict, http.StatusUnprocessableEntity:
		return hub.ErrRejected
	case http.StatusTooManyRequests:
		return hub.ErrRateLimited
	default:
		// This includes 402 (quota exhausted) and 418 (client blocked), which only the operator can fix.
		return hub.ErrUnavailable
	}
}

func fetchJSON[Response any](ctx context.Context, client *Client, call request) (Response, error) {
	var response Response
	body, err := client.sendRequest(ctx, call)
	if err != nil {
		return response, err
	}
	if err := decodeJSON(body, &response); err != nil {
		return response, fmt.Errorf("%w: decode response of %s: %w", hub.ErrUnavailable, call.url, err)
	}
	return response, nil
}

type page[Item any] struct {
	Items []Item `json:"items"`
	Links struct {
		Next struct {
			Href string `json:"href"`
		} `json:"next"`
	} `json:"_links"`
}

// fetchList follows the next links of a paged list and converts each item.
func fetchList[Item, Result any](ctx context.Context, client *Client, call request, convert func(Item) Result) ([]Result, error) {
	var results []Result
	for range maxPageCount {
		response, err := fetchJSON[page[Item]](ctx, client, call)
		if err != nil {
			return nil, err
		}
		for _, item := range response.Items {
			results = append(results, convert(item))
		}
		call.url = response.Links.Next.Href
		if call.url == "" {
			return results, nil
		}
		if !client.hasAPIOrigin(call.url) {
			return nil, fmt.Errorf("%w: next page %q has another origin", hub.ErrUnavailable, call.url)
		}
	}
	return nil, fmt.Errorf("%w: list has more than %d pages", hub.ErrUnavailable, maxPageCount)
}

func (c *Client) hasAPIOrigin(rawURL string) bool {
	parsed, err := url.Parse(rawURL)
	return err == nil && strings.HasPrefix(c.settings.APIURL+"/", parsed.Scheme+"://"+parsed.Host+"/")
}
