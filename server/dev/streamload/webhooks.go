package main

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"os"
	"strings"
	"sync/atomic"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	maxConcurrentWebhooks = 512
	// webhookTimeout equals SmartThings' own.
	webhookTimeout = 10 * time.Second
)

type webhook struct {
	Headers map[string]string `json:"headers"`
	Body    string            `json:"body"`
}

// postWebhooks sends each webhook at its scheduled time, and returns the number that failed.
func postWebhooks(client *http.Client, plan loadPlan, startTime time.Time) int64 {
	var failureCount atomic.Int64
	var group errgroup.Group
	group.SetLimit(maxConcurrentWebhooks)
	for index, message := range plan.Webhooks {
		time.Sleep(time.Until(plan.computeSendTime(startTime, index)))
		group.Go(func() error {
			err := postWebhook(client, plan.WebhookURL, message)
			if err != nil {
				failureCount.Add(1)
			}
			return err
		})
	}
	if err := group.Wait(); err != nil {
		fmt.Fprintln(os.Stderr, "first failed webhook:", err)
	}
	return failureCount.Load()
}

func postWebhook(client *http.Client, url string, message webhook) error {
	ctx, cancel := context.WithTimeout(context.Background(), webhookTimeout)
	defer cancel()
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, url, strings.NewReader(message.Body))
	if err != nil {
		return err
	}
	for name, value := range message.Headers {
		request.Header.Set(name, value)
	}
	response, err := client.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("POST %s returned %s: %s", url, response.Status, body)
	}
	return err
}
