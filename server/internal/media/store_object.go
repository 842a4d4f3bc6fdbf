package media

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"io/fs"

	"github.com/google/uuid"
	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"

	"tilelight/server/internal/config"
)

type objectStore struct {
	client *minio.Client
	bucket string
}

func newObjectStore(settings config.S3) (Store, error) {
	client, err := minio.New(settings.Endpoint, &minio.Options{
		Creds:  credentials.NewStaticV4(settings.AccessKeyID, settings.SecretAccessKey, ""),
		Secure: settings.UseTLS,
		Region: settings.Region,
	})
	if err != nil {
		return nil, fmt.Errorf("parse S3_ENDPOINT: %w", err)
	}
	return objectStore{client: client, bucket: settings.Bucket}, nil
}

func (s objectStore) Put(ctx context.Context, assetID uuid.UUID, content []byte) error {
	_, err := s.client.PutObject(ctx, s.bucket, assetID.String(), bytes.NewReader(content), int64(len(content)), minio.PutObjectOptions{})
	return err
}

func (s objectStore) Open(ctx context.Context, assetID uuid.UUID) (io.ReadSeekCloser, error) {
	object, err := s.client.GetObject(ctx, s.bucket, assetID.String(), minio.GetObjectOptions{})
	if err != nil {
		return nil, err
	}
	// GetObject is lazy: Stat sends the first request, so a failure is known before the response starts.
	if _, err := object.Stat(); err != nil {
		object.Close()
		if minio.ToErrorResponse(err).Code == minio.NoSuchKey {
			return nil, fs.ErrNotExist
		}
		return nil, err
	}
	return object, nil
}

func (s objectStore) Delete(ctx context.Context, assetID uuid.UUID) error {
	return s.client.RemoveObject(ctx, s.bucket, assetID.String(), minio.RemoveObjectOptions{})
}
