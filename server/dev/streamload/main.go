// Command streamload is the load generator of `npm run bench`. It opens the streams of a plan, posts the plan's
// signed webhooks at a fixed rate, and records the latency of every event that a stream receives.
package main

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"os"
	"sync"
	"time"
)

// drainTimeout is how long after the last webhook's response an event can arrive without counting as lost.
const drainTimeout = 3 * time.Second

type loadPlan struct {
	Streams    []streamTarget `json:"streams"`
	WebhookURL string         `json:"webhookUrl"`
	// Webhooks[i] holds one event whose value is FirstEventValue + i.
	Webhooks        []webhook `json:"webhooks"`
	FirstEventValue int       `json:"firstEventValue"`
	EventsPerSec    int       `json:"eventsPerSec"`
}

// computeSendTime returns the scheduled time of a webhook. Latency counts from it, so a backlog is not hidden.
func (p loadPlan) computeSendTime(startTime time.Time, webhookIndex int) time.Time {
	return startTime.Add(time.Duration(webhookIndex) * time.Second / time.Duration(p.EventsPerSec))
}

type loadResult struct {
	LatenciesMs        []float64 `json:"latenciesMs"`
	FailedWebhookCount int64     `json:"failedWebhookCount"`
	ClosedStreamCount  int       `json:"closedStreamCount"`
	ExtraSnapshotCount int       `json:"extraSnapshotCount"`
}

func main() {
	if len(os.Args) != 3 {
		fmt.Fprintln(os.Stderr, "Usage: streamload PLAN_PATH RESULT_PATH")
		os.Exit(2)
	}
	if err := runPlanFile(os.Args[1], os.Args[2]); err != nil {
		fmt.Fprintln(os.Stderr, "streamload:", err)
		os.Exit(1)
	}
}

func runPlanFile(planPath, resultPath string) error {
	planJSON, err := os.ReadFile(planPath)
	if err != nil {
		return err
	}
	var plan loadPlan
	if err := json.Unmarshal(planJSON, &plan); err != nil {
		return fmt.Errorf("parse %s: %w", planPath, err)
	}
	result, err := runPlan(plan)
	if err != nil {
		return err
	}
	resultJSON, err := json.Marshal(result)
	if err != nil {
		return err
	}
	return os.WriteFile(resultPath, resultJSON, 0o600)
}

func runPlan(plan loadPlan) (loadResult, error) {
	ctx, closeStreams := context.WithCancel(context.Background())
	defer closeStreams()
	client := &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: maxConcurrentWebhooks}}

	streams, err := openStreams(ctx, client, plan.Streams)
	if err != nil {
		return loadResult{}, err
	}
	var readers sync.WaitGroup
	for _, stream := range streams {
		readers.Go(func() { stream.recordEvents(ctx) })
	}

	startTime := time.Now().Add(time.Second)
	result := loadResult{LatenciesMs: []float64{}, FailedWebhookCount: postWebhooks(client, plan, startTime)}
	time.Sleep(drainTimeout)
	closeStreams()
	readers.Wait()

	for _, stream := range streams {
		for value, arrivalTime := range stream.arrivalTimesByValue {
			latency := arrivalTime.Sub(plan.computeSendTime(startTime, value-plan.FirstEventValue))
			result.LatenciesMs = append(result.LatenciesMs, latency.Seconds()*1000)
		}
		result.ExtraSnapshotCount += stream.extraSnapshotCount
		if stream.isClosedByServer {
			result.ClosedStreamCount++
		}
	}
	return result, nil
}
