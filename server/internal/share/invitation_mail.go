package share

import (
	"context"
	"fmt"
	"log/slog"
	"strings"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"

	"tilelight/server/api"
	"tilelight/server/internal/database"
	"tilelight/server/internal/jobs"
	"tilelight/server/internal/mail"
)

const (
	// DueMailTimer names the timer that queues the invitation mail that a Redis outage lost.
	DueMailTimer       = "share:dueMail"
	invitationMailTask = "share:invitationMail"
	maxMailRetries     = 12
)

var roleDescriptions = map[api.ShareRole]string{
	api.ShareRoleMember: "You can see and control the devices on it.",
	api.ShareRoleViewer: "You can see the devices on it, but not control them.",
}

// RegisterJobs adds the service's task handler and timer to runner.
func (s *Service) RegisterJobs(runner *jobs.Runner) {
	jobs.AddHandler(runner, invitationMailTask, s.sendInvitationMail)
	runner.AddTimer(jobs.Timer{Name: DueMailTimer, Schedule: "*/5 * * * *", Run: s.enqueueDueMail})
}

// enqueueInvitationMail only logs a failure: the share stays marked as due, and DueMailTimer queues it later.
func (s *Service) enqueueInvitationMail(ctx context.Context, share database.Share) {
	taskID := fmt.Sprintf("%s:%s:%d", invitationMailTask, share.ID, share.InvitedAt.UnixMicro())
	if err := s.Jobs.Enqueue(ctx, invitationMailTask, share.ID, asynq.TaskID(taskID), asynq.MaxRetry(maxMailRetries)); err != nil {
		slog.Warn("enqueue invitation mail", "shareId", share.ID, "error", err)
	}
}

func (s *Service) enqueueDueMail(ctx context.Context) error {
	shares, err := s.DB.ListSharesWithMailDue(ctx, s.Clock.Now().Add(-invitationLifetime))
	if err != nil {
		return fmt.Errorf("list shares with mail due: %w", err)
	}
	for _, share := range shares {
		s.enqueueInvitationMail(ctx, share)
	}
	return nil
}

func (s *Service) sendInvitationMail(ctx context.Context, shareID uuid.UUID) error {
	invitation, err := s.DB.GetDueInvitation(ctx, shareID)
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get invitation of share %s: %w", shareID, err)
	}
	if err := s.Mailer.Send(ctx, s.buildInvitationMessage(invitation)); err != nil {
		return fmt.Errorf("send invitation of share %s: %w", shareID, err)
	}
	return s.DB.MarkInvitationMailed(ctx, shareID)
}

func (s *Service) buildInvitationMessage(invitation database.GetDueInvitationRow) mail.Message {
	share := invitation.Share
	ownerName, panelName := collapseWhitespace(invitation.OwnerName), collapseWhitespace(invitation.PanelName)
	return mail.Message{
		To:      share.InviteeEmail,
		Subject: fmt.Sprintf("%s shared “%s” with you", ownerName, panelName),
		Heading: "You're invited to a panel",
		Paragraphs: []string{
			fmt.Sprintf("%s (%s) shared the panel “%s” with you on Tilelight.", ownerName, invitation.OwnerEmail, panelName),
			roleDescriptions[share.Role],
		},
		ActionLabel: "Open the panel",
		ActionURL:   s.AppURL + "/invitations/" + s.deriveToken(share.ID),
		Footnote:    fmt.Sprintf("The link works once, for up to 7 days. Sign in as %s to accept.", share.InviteeEmail),
	}
}

// collapseWhitespace keeps a name with line breaks from appearing as separate paragraphs of the mail.
func collapseWhitespace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
