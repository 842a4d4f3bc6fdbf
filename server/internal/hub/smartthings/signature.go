package smartthings

import (
	"context"
	"crypto"
	"crypto/rsa"
	"crypto/sha256"
	"encoding/base64"
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"time"

	"tilelight/server/internal/hub"
)

const (
	maxClockSkew        = 15 * time.Minute
	maxKeyIDLength      = 200
	requestTargetHeader = "(request-target)"
)

var (
	signatureParameterPattern = regexp.MustCompile(`(\w+)="([^"]*)"`)
	// keyId is untrusted and is appended to the key server's URL.
	keyIDPattern = regexp.MustCompile(`^(/[A-Za-z0-9_-]+)+$`)
)

// signature is an Authorization header in the format of draft-cavage-http-signatures.
type signature struct {
	keyID       string
	headerNames []string
	value       []byte
}

func parseSignature(authorization string) (signature, error) {
	parameterList, hasScheme := strings.CutPrefix(authorization, "Signature ")
	if !hasScheme {
		return signature{}, errors.New("authorization scheme is not Signature")
	}
	parameters := map[string]string{}
	for _, match := range signatureParameterPattern.FindAllStringSubmatch(parameterList, -1) {
		parameters[match[1]] = match[2]
	}
	if parameters["algorithm"] != "rsa-sha256" {
		return signature{}, errors.New("algorithm is not rsa-sha256")
	}
	keyID := parameters["keyId"]
	if len(keyID) > maxKeyIDLength || !keyIDPattern.MatchString(keyID) {
		return signature{}, errors.New("keyId is not a plain path")
	}
	headerNames := strings.Fields(parameters["headers"])
	for _, name := range []string{requestTargetHeader, "digest", "date"} {
		if !slices.Contains(headerNames, name) {
			return signature{}, fmt.Errorf("headers does not include %s", name)
		}
	}
	value, err := base64.StdEncoding.DecodeString(parameters["signature"])
	if err != nil {
		return signature{}, fmt.Errorf("decode signature: %w", err)
	}
	return signature{keyID: keyID, headerNames: headerNames, value: value}, nil
}

func (s signature) buildSigningString(request hub.WebhookRequest) string {
	lines := make([]string, len(s.headerNames))
	for index, name := range s.headerNames {
		value := request.Header.Get(name)
		if name == requestTargetHeader {
			value = "post " + request.Path
		}
		lines[index] = name + ": " + value
	}
	return strings.Join(lines, "\n")
}

func checkDigest(request hub.WebhookRequest) error {
	algorithm, actual, _ := strings.Cut(request.Header.Get("Digest"), "=")
	expected := sha256.Sum256(request.Body)
	// SmartThings writes SHA256 where RFC 3230 has SHA-256.
	if (algorithm != "SHA256" && algorithm != "SHA-256") || actual != base64.StdEncoding.EncodeToString(expected[:]) {
		return errors.New("digest header does not match the body")
	}
	return nil
}

func checkDate(request hub.WebhookRequest, now time.Time) error {
	// The zone is written UTC, which http.ParseTime rejects.
	date, err := time.Parse(time.RFC1123, request.Header.Get("Date"))
	if err != nil || now.Sub(date).Abs() > maxClockSkew {
		return fmt.Errorf("date header is not within %s of the server time", maxClockSkew)
	}
	return nil
}

func (c *Client) verifySignature(ctx context.Context, request hub.WebhookRequest) error {
	parsed, parseErr := parseSignature(request.Header.Get("Authorization"))
	if err := errors.Join(parseErr, checkDigest(request), checkDate(request, c.clock.Now())); err != nil {
		return fmt.Errorf("%w: %w", hub.ErrInvalidSignature, err)
	}
	publicKey, err := c.getPublicKey(ctx, request.ClientID, parsed.keyID)
	if err != nil {
		return err
	}
	hash := sha256.Sum256([]byte(parsed.buildSigningString(request)))
	if err := rsa.VerifyPKCS1v15(publicKey, crypto.SHA256, hash[:], parsed.value); err != nil {
		return fmt.Errorf("%w: %w", hub.ErrInvalidSignature, err)
	}
	return nil
}
