package appstore

import (
	"crypto/x509"
	"encoding/asn1"
	"encoding/base64"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// chainLength counts the leaf, the intermediate and the root.
const chainLength = 3

// Apple issues certificates for other programs under the same root. Only the App Store's have these extensions.
var (
	leafExtensionID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateExtensionID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// parseSignedTransaction verifies the certificate chain and the signature of a JWS, and returns its payload.
func (v *Verifier) parseSignedTransaction(signedTransaction string) (*transaction, error) {
	var payload transaction
	_, err := jwt.ParseWithClaims(signedTransaction, &payload, func(token *jwt.Token) (any, error) {
		certificates, err := parseCertificates(token.Header["x5c"])
		if err != nil {
			return nil, err
		}
		leaf, intermediate := certificates[0], certificates[1]
		return leaf.PublicKey, v.verifyChain(leaf, intermediate, time.UnixMilli(payload.SignedDate))
	}, jwt.WithValidMethods([]string{jwt.SigningMethodES256.Alg()}))
	if err != nil {
		return nil, err
	}
	return &payload, nil
}

// verifyChain checks validity at signedAt, so a transaction stays valid after its certificate expires.
func (v *Verifier) verifyChain(leaf, intermediate *x509.Certificate, signedAt time.Time) error {
	intermediates := x509.NewCertPool()
	intermediates.AddCert(intermediate)
	chains, err := leaf.Verify(x509.VerifyOptions{
		Roots:         v.roots,
		Intermediates: intermediates,
		CurrentTime:   signedAt,
		KeyUsages:     []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	})
	if err != nil {
		return err
	}
	chain := chains[0]
	if len(chain) != chainLength || !hasExtension(chain[0], leafExtensionID) || !hasExtension(chain[1], intermediateExtensionID) {
		return errors.New("x5c is not an App Store signing chain")
	}
	return nil
}

func parseCertificates(x5cHeader any) ([]*x509.Certificate, error) {
	entries, _ := x5cHeader.([]any)
	if len(entries) != chainLength {
		return nil, fmt.Errorf("x5c has %d certificates, expected %d", len(entries), chainLength)
	}
	certificates := make([]*x509.Certificate, chainLength)
	for index, entry := range entries {
		encoded, _ := entry.(string)
		der, err := base64.StdEncoding.DecodeString(encoded)
		if err == nil {
			certificates[index], err = x509.ParseCertificate(der)
		}
		if err != nil {
			return nil, fmt.Errorf("parse x5c[%d]: %w", index, err)
		}
	}
	return certificates, nil
}

func hasExtension(certificate *x509.Certificate, id asn1.ObjectIdentifier) bool {
	for _, extension := range certificate.Extensions {
		if extension.Id.Equal(id) {
			return true
		}
	}
	return false
}
