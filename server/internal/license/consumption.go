package license

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"

	"tilelight/server/api"
	"tilelight/server/internal/license/store"
)

const (
	consumeTask = "license:consume"
	// After these retries, ConsumptionTimer enqueues a new task.
	consumeRetryCount = 5
	consumeUniqueTTL  = 30 * time.Minute
)

func (s *Service) enqueueConsumption(ctx context.Context, licenseID uuid.UUID) error {
	return s.Jobs.Enqueue(ctx, consumeTask, licenseID, asynq.MaxRetry(consumeRetryCount), asynq.Unique(consumeUniqueTTL))
}

// enqueueUnconsumed replaces tasks that Redis lost or that ran out of retries.
func (s *Service) enqueueUnconsumed(ctx context.Context) error {
	licenseIDs, err := s.DB.ListLicensesToConsume(ctx)
	if err != nil {
		return fmt.Errorf("list licenses to consume: %w", err)
	}
	for _, licenseID := range licenseIDs {
		if err := s.enqueueConsumption(ctx, licenseID); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) consumePurchase(ctx context.Context, licenseID uuid.UUID) error {
	license, err := s.DB.GetLicense(ctx, licenseID)
	if err != nil {
		return fmt.Errorf("get license %s: %w", licenseID, err)
	}
	if !license.NeedsConsumption {
		return nil
	}
	consumer, ok := s.Verifiers[api.LicenseReceiptPlatform(license.Platform)].(store.Consumer)
	if !ok {
		return fmt.Errorf("license %s: platform %s has no consumer", licenseID, license.Platform)
	}
	if err := consumer.ConsumePurchase(ctx, license.LookupKey); err != nil {
		return fmt.Errorf("license %s: %w", licenseID, err)
	}
	return s.DB.MarkLicenseConsumed(ctx, licenseID)
}
