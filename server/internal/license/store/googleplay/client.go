// Package googleplay verifies and consumes Google Play purchases through the Play Developer API.
package googleplay

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"time"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/jwt"

	"tilelight/server/internal/config"
)

const (
	// APIURL is the address of the real Play Developer API.
	APIURL = "https://androidpublisher.googleapis.com"

	publisherScope = "https://www.googleapis.com/auth/androidpublisher"
	// tokenTimeout bounds the token request, which oauth2 sends without the caller's context.
	tokenTimeout   = 5 * time.Second
	requestTimeout = 15 * time.Second
)

// Verifier implements store.Verifier and store.Consumer for Google Play.
type Verifier struct {
	settings     config.License
	purchasesURL string
	httpClient   *http.Client
}

// apiError is a response with a status other than 2xx.
type apiError struct {
	status int
	reason string
}

func (e *apiError) Error() string {
	return fmt.Sprintf("Play Developer API status %d, reason %q", e.status, e.reason)
}

// NewVerifier returns a Verifier that calls apiURL as the configured service account.
func NewVerifier(settings config.License, apiURL string) (*Verifier, error) {
	var account struct {
		Email        string `json:"client_email"`
		PrivateKey   string `json:"private_key"`
		PrivateKeyID string `json:"private_key_id"`
		TokenURL     string `json:"token_uri"`
	}
	err := json.Unmarshal([]byte(settings.GooglePlay.ServiceAccountJSON), &account)
	if err != nil || account.Email == "" || account.PrivateKey == "" || account.TokenURL == "" {
		return nil, errors.New("GOOGLE_PLAY_SERVICE_ACCOUNT_FILE must be JSON with client_email, private_key and token_uri")
	}
	credentials := jwt.Config{
		Email:        account.Email,
		PrivateKey:   []byte(account.PrivateKey),
		PrivateKeyID: account.PrivateKeyID,
		TokenURL:     account.TokenURL,
		Scopes:       []string{publisherScope},
	}
	tokenCtx := context.WithValue(context.Background(), oauth2.HTTPClient, &http.Client{Timeout: tokenTimeout})
	httpClient := credentials.Client(tokenCtx)
	httpClient.Timeout = requestTimeout
	return &Verifier{
		settings:     settings,
		purchasesURL: apiURL + "/androidpublisher/v3/applications/" + settings.GooglePlay.PackageName + "/purchases",
		httpClient:   httpClient,
	}, nil
}

// sendRequest calls path, which is relative to purchasesURL, and decodes the response unless result is nil.
func (v *Verifier) sendRequest(ctx context.Context, method, path string, result any) error {
	request, err := http.NewRequestWithContext(ctx, method, v.purchasesURL+path, nil)
	if err != nil {
		return err
	}
	response, err := v.httpClient.Do(request)
	if err != nil {
		// Unwrap the url.Error, whose text would put the purchase token in the log.
		return fmt.Errorf("call Play Developer API: %w", errors.Unwrap(err))
	}
	defer response.Body.Close()
	if response.StatusCode/100 != 2 {
		return readAPIError(response)
	}
	if result == nil {
		return nil
	}
	return json.NewDecoder(response.Body).Decode(result)
}

func readAPIError(response *http.Response) error {
	var body struct {
		Error struct {
			Errors []struct {
				Reason string `json:"reason"`
			} `json:"errors"`
		} `json:"error"`
	}
	apiErr := &apiError{status: response.StatusCode}
	if json.NewDecoder(response.Body).Decode(&body) == nil && len(body.Error.Errors) > 0 {
		apiErr.reason = body.Error.Errors[0].Reason
	}
	return apiErr
}
