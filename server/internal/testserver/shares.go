package testserver

import (
	"path"

	"github.com/stretchr/testify/require"

	"tilelight/server/api"
)

// Invitation is a pending share and the token from its mail.
type Invitation struct {
	api.Share
	Token string
}

// SharedUser is a session of a user who has accepted a share.
type SharedUser struct {
	*Client
	Share api.Share
}

// PostShare sends the owner's request to invite email to the panel.
func (p *Panel) PostShare(email string, role api.ShareRole) *Response {
	return p.Location.Owner.Post("/shares", api.ShareCreate{PanelID: p.ID, InviteeEmail: email, Role: role})
}

// InviteUser invites email to the panel and delivers the invitation.
func (p *Panel) InviteUser(email string, role api.ShareRole) Invitation {
	server := p.Location.server
	server.t.Helper()
	share := Decode[api.Share](p.PostShare(email, role))
	require.NoError(server.t, server.RunTasks())
	return Invitation{Share: share, Token: path.Base(server.Mailbox.GetLastMessage(share.InviteeEmail).ActionURL)}
}

// AddUser invites email to the panel, signs it in and accepts.
func (p *Panel) AddUser(email string, role api.ShareRole) *SharedUser {
	p.Location.server.t.Helper()
	invitation := p.InviteUser(email, role)
	client := p.Location.server.SignIn(email)
	return &SharedUser{Client: client, Share: Decode[api.Share](client.AcceptInvitation(invitation))}
}

// AcceptInvitation sends the request that accepts invitation.
func (c *Client) AcceptInvitation(invitation Invitation) *Response {
	return c.Post("/shares/accept", api.ShareAcceptance{Token: invitation.Token})
}

// GetSharePath returns the API path of share.
func GetSharePath(share api.Share) string {
	return "/shares/" + share.ID.String()
}
