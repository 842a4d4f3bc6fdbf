-- name: CountRateLimitHit :one
INSERT INTO rate_limits AS stored (key, hit_count, window_ends_at)
VALUES (@key, 1, @window_ends_at)
ON CONFLICT (key) DO UPDATE SET
    hit_count = CASE WHEN stored.window_ends_at > @now THEN stored.hit_count + 1 ELSE 1 END,
    window_ends_at = CASE WHEN stored.window_ends_at > @now THEN stored.window_ends_at ELSE excluded.window_ends_at END
RETURNING hit_count, window_ends_at;

-- name: DeleteExpiredRateLimits :exec
DELETE FROM rate_limits WHERE window_ends_at <= @now;
