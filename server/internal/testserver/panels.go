package testserver

import (
	"tilelight/server/api"
)

// Panel is a panel of a linked location.
type Panel struct {
	// Panel is the response to the create request.
	api.Panel
	Location *LinkedLocation
}

// CreatePanel creates an empty panel with the default settings.
func (l *LinkedLocation) CreatePanel(name string) *Panel {
	l.server.t.Helper()
	response := l.Owner.Post("/panels", api.PanelCreate{LocationID: l.ID, Name: name})
	return &Panel{Panel: Decode[api.Panel](response), Location: l}
}

// Path returns the panel's API path.
func (p *Panel) Path() string {
	return "/panels/" + p.ID.String()
}

// PostTile sends the owner's request to create a tile with fields on the panel.
func (p *Panel) PostTile(fields api.TileCreate) *Response {
	fields.PanelID = p.ID
	return p.Location.Owner.Post("/tiles", fields)
}

// AddTile creates a tile with fields.
func (p *Panel) AddTile(fields api.TileCreate) api.Tile {
	p.Location.server.t.Helper()
	return Decode[api.Tile](p.PostTile(fields))
}

// AddDeviceTile creates a tile for attribute of the device with label. An empty attribute selects the
// device's default tile.
func (p *Panel) AddDeviceTile(label, attribute string) api.Tile {
	p.Location.server.t.Helper()
	return p.AddTile(api.TileCreate{Kind: new(api.TileKindDevice), DeviceID: new(p.Location.GetDevice(label).ID), Attribute: &attribute})
}

// AddProtectedTile creates the default tile of the device with label, protected by pin.
func (p *Panel) AddProtectedTile(label, pin string) api.Tile {
	p.Location.server.t.Helper()
	return p.AddTile(api.TileCreate{Kind: new(api.TileKindDevice), DeviceID: new(p.Location.GetDevice(label).ID), PIN: &pin})
}

// GetSnapshot returns the panel as user sees it now.
func (p *Panel) GetSnapshot(user *Client) api.PanelSnapshot {
	p.Location.server.t.Helper()
	return Decode[api.PanelSnapshot](user.Get(p.Path() + "/snapshot"))
}

// ListTiles returns the panel's current tiles in reading order.
func (p *Panel) ListTiles() []api.Tile {
	p.Location.server.t.Helper()
	return Decode[api.TileList](p.Location.Owner.Get("/tiles?panelId=" + p.ID.String())).Items
}

// GetTilePath returns the API path of tile.
func GetTilePath(tile api.Tile) string {
	return "/tiles/" + tile.ID.String()
}

// SubmitPIN requests a PIN grant for tile.
func (c *Client) SubmitPIN(tile api.Tile, pin string) *Response {
	return c.Post(GetTilePath(tile)+"/pin-grants", api.PINAttempt{PIN: pin})
}
