// Package storetest provides a generated certificate chain and local servers in place of the app stores.
package storetest

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/pem"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"
)

// The indexes of a Chain's certificates, in x5c order.
const (
	LeafIndex = iota
	IntermediateIndex
	RootIndex
)

// Chain is a certificate chain with the structure of the App Store's.
type Chain struct {
	// Certificates holds each certificate as DER.
	Certificates [][]byte
	leafKey      *ecdsa.PrivateKey
	t            testing.TB
}

// NewChain generates a chain that is valid for two years from now. Each edit changes the templates first.
func NewChain(t testing.TB, now time.Time, edits ...func(templates []*x509.Certificate)) *Chain {
	t.Helper()
	templates := []*x509.Certificate{
		LeafIndex:         {ExtraExtensions: buildAppleExtensions(11)},
		IntermediateIndex: {IsCA: true, ExtraExtensions: buildAppleExtensions(2)},
		RootIndex:         {IsCA: true},
	}
	for _, edit := range edits {
		edit(templates)
	}

	keys := []*ecdsa.PrivateKey{generateKey(t, elliptic.P256()), generateKey(t, elliptic.P384()), generateKey(t, elliptic.P384())}
	chain := &Chain{Certificates: make([][]byte, len(templates)), leafKey: keys[LeafIndex], t: t}
	for index := RootIndex; index >= LeafIndex; index-- {
		template, issuerIndex := templates[index], min(index+1, RootIndex)
		template.Subject = pkix.Name{CommonName: rand.Text()}
		template.NotBefore, template.NotAfter = now.Add(-time.Hour), now.AddDate(2, 0, 0)
		template.BasicConstraintsValid = true
		var err error
		chain.Certificates[index], err = x509.CreateCertificate(rand.Reader, template, templates[issuerIndex], keys[index].Public(), keys[issuerIndex])
		require.NoError(t, err)
	}
	return chain
}

// SignTransaction returns transaction as a JWS whose x5c header holds the chain.
func (c *Chain) SignTransaction(transaction Transaction) string {
	token := jwt.NewWithClaims(jwt.SigningMethodES256, transaction)
	token.Header["x5c"] = c.Certificates
	signedTransaction, err := token.SignedString(c.leafKey)
	require.NoError(c.t, err)
	return signedTransaction
}

func buildAppleExtensions(arc int) []pkix.Extension {
	return []pkix.Extension{{Id: asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, arc, 1}, Value: asn1.NullBytes}}
}

func generateKey(t testing.TB, curve elliptic.Curve) *ecdsa.PrivateKey {
	key, err := ecdsa.GenerateKey(curve, rand.Reader)
	require.NoError(t, err)
	return key
}

func encodePrivateKey(t testing.TB, key any) string {
	der, err := x509.MarshalPKCS8PrivateKey(key)
	require.NoError(t, err)
	return string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: der}))
}
