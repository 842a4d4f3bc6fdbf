package testserver

import (
	"github.com/google/uuid"

	"tilelight/server/api"
)

// Kiosk is the session of a registered kiosk.
type Kiosk struct {
	*Client
	ID uuid.UUID
}

// Path returns the kiosk's API path.
func (k *Kiosk) Path() string {
	return "/kiosks/" + k.ID.String()
}

// BeginPairing requests a pairing code, as a signed-out kiosk does.
func (s *Server) BeginPairing() api.Pairing {
	s.t.Helper()
	return Decode[api.Pairing](s.NewClient("").Post("/pairings", api.PairingCreate{}))
}

// ClaimPairing sends the kiosk's polling request for pairing.
func (s *Server) ClaimPairing(pairing api.Pairing) *Response {
	return s.NewClient("").Post("/pairings/claim", api.PairingClaim{Secret: pairing.Secret})
}

// PairKiosk pairs a kiosk with the panel, confirmed by user with role.
func (p *Panel) PairKiosk(user *Client, role api.ShareRole) *Kiosk {
	server := p.Location.server
	server.t.Helper()
	pairing := server.BeginPairing()
	confirmation := api.PairingConfirmation{Code: pairing.Code, PanelIDs: []uuid.UUID{p.ID}, Role: &role}
	kiosk := Decode[api.Kiosk](user.Post("/pairings/confirm", confirmation))
	credentials := Decode[api.PairingResult](server.ClaimPairing(pairing)).Credentials
	return &Kiosk{Client: server.NewClient(credentials.Token), ID: kiosk.ID}
}

// ReportKioskStatus registers the session as a kiosk with status, awake.
func (c *Client) ReportKioskStatus(status api.KioskStatus) *Kiosk {
	c.server.t.Helper()
	status.ScreenState = api.ScreenStateAwake
	return &Kiosk{Client: c, ID: Decode[api.Kiosk](c.Put("/kiosks/current", status)).ID}
}
