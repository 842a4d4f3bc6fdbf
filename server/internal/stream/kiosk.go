package stream

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"tilelight/server/api"
)

const (
	receiptTimeout = time.Second
	// receiptLifetime removes a receipt that arrives after its sender has stopped waiting.
	receiptLifetime = time.Minute
)

// kioskDelivery is a command for the streams of one session.
type kioskDelivery struct {
	SessionID uuid.UUID        `json:"sessionId"`
	Command   api.KioskCommand `json:"command"`
	// ReceiptKey names the Redis list to which an instance pushes once it has queued the command.
	ReceiptKey string `json:"receiptKey"`
}

// DeliverKioskCommand sends command to the open streams of sessionID only. isDelivered is false if no
// instance confirms such a stream within receiptTimeout. The command is never stored for later.
func (p *Publisher) DeliverKioskCommand(ctx context.Context, sessionID uuid.UUID, command api.KioskCommand) (isDelivered bool, err error) {
	delivery := kioskDelivery{SessionID: sessionID, Command: command, ReceiptKey: "tilelight:receipt:" + uuid.NewString()}
	if err := p.publishChanges(ctx, change{Kiosk: &delivery}); err != nil {
		return false, err
	}
	err = p.Redis.BLPop(ctx, receiptTimeout, delivery.ReceiptKey).Err()
	if err != nil && !errors.Is(err, redis.Nil) {
		return false, fmt.Errorf("wait for the receipt from session %s: %w", sessionID, err)
	}
	return err == nil, nil
}

func (b *Broker) deliverKioskCommand(delivery kioskDelivery) (isDelivered bool) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for subscription := range b.subscriptions {
		if subscription.key.SessionID == delivery.SessionID && subscription.hasSnapshot() {
			subscription.queue.addEvents(encodeEvents(KioskCommandEvent, delivery.Command))
			isDelivered = true
		}
	}
	return isDelivered
}

func (b *Broker) sendReceipt(ctx context.Context, receiptKey string) {
	ctx, cancel := context.WithTimeout(ctx, receiptTimeout)
	defer cancel()
	_, err := b.Redis.TxPipelined(ctx, func(pipeline redis.Pipeliner) error {
		pipeline.RPush(ctx, receiptKey, 1)
		pipeline.Expire(ctx, receiptKey, receiptLifetime)
		return nil
	})
	if err != nil {
		slog.Warn("send kiosk command receipt", "error", err)
	}
}
