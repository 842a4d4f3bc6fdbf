package main

import (
	"bufio"
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"
)

const maxConcurrentOpens = 32

type streamTarget struct {
	URL   string `json:"url"`
	Token string `json:"token"`
}

type panelStream struct {
	reader              *bufio.Reader
	arrivalTimesByValue map[int]time.Time
	extraSnapshotCount  int
	isClosedByServer    bool
}

// openStreams returns after every stream has received its first snapshot. Canceling ctx closes them.
func openStreams(ctx context.Context, client *http.Client, targets []streamTarget) ([]*panelStream, error) {
	streams := make([]*panelStream, len(targets))
	var group errgroup.Group
	group.SetLimit(maxConcurrentOpens)
	for index, target := range targets {
		group.Go(func() (err error) {
			streams[index], err = openStream(ctx, client, target)
			return err
		})
	}
	return streams, group.Wait()
}

func openStream(ctx context.Context, client *http.Client, target streamTarget) (*panelStream, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, target.URL, nil)
	if err != nil {
		return nil, err
	}
	request.Header.Set("Authorization", "Bearer "+target.Token)
	response, err := client.Do(request)
	if err != nil {
		return nil, err
	}
	context.AfterFunc(ctx, func() { response.Body.Close() })
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("GET %s returned %s", target.URL, response.Status)
	}
	stream := &panelStream{reader: bufio.NewReader(response.Body), arrivalTimesByValue: map[int]time.Time{}}
	_, _, err = stream.readEvent()
	return stream, err
}

// readEvent relies on the server's framing: an event line, then one data line.
func (s *panelStream) readEvent() (string, []byte, error) {
	var name string
	for {
		line, err := s.reader.ReadBytes('\n')
		if err != nil {
			return "", nil, err
		}
		if value, isName := bytes.CutPrefix(line, []byte("event:")); isName {
			name = string(bytes.TrimSpace(value))
		} else if data, isData := bytes.CutPrefix(line, []byte("data:")); isData {
			return name, data, nil
		}
	}
}

func (s *panelStream) recordEvents(ctx context.Context) {
	for {
		name, data, err := s.readEvent()
		if err != nil {
			s.isClosedByServer = ctx.Err() == nil
			return
		}
		switch name {
		case "snapshot":
			s.extraSnapshotCount++
		case "deviceState":
			s.recordDeviceState(data, time.Now())
		}
	}
}

// recordDeviceState skips a malformed event, which then counts as lost.
func (s *panelStream) recordDeviceState(data []byte, arrivalTime time.Time) {
	var event struct{ States []struct{ Value int } }
	if json.Unmarshal(data, &event) != nil {
		return
	}
	for _, state := range event.States {
		s.arrivalTimesByValue[state.Value] = arrivalTime
	}
}
