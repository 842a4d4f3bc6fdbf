CREATE TABLE shares (
    id uuid PRIMARY KEY,
    panel_id uuid NOT NULL REFERENCES panels ON DELETE CASCADE,
    invitee_email text NOT NULL,
    user_id uuid REFERENCES users ON DELETE CASCADE,
    role text NOT NULL CHECK (role IN ('member', 'viewer')),
    state text NOT NULL CHECK (state IN ('pending', 'active', 'revoked')),
    token_hmac bytea NOT NULL UNIQUE,
    -- An active share grants access until ends_at, or indefinitely when it is NULL.
    ends_at timestamptz,
    invited_at timestamptz NOT NULL,
    -- True from an invitation or resend until the SMTP server accepts its mail.
    is_mail_due boolean NOT NULL DEFAULT true,
    accepted_at timestamptz,
    revoked_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX shares_invitee_idx ON shares (panel_id, invitee_email) WHERE state <> 'revoked';
CREATE INDEX shares_panel_id_idx ON shares (panel_id);
CREATE INDEX shares_user_id_idx ON shares (user_id, panel_id);
CREATE INDEX shares_invitee_email_idx ON shares (invitee_email);
CREATE INDEX shares_mail_due_idx ON shares (invited_at) WHERE is_mail_due AND state = 'pending';
