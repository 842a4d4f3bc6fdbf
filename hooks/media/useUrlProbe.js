import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { probeMedia } from '../../services/media/probe';
import { hasHttpScheme, normalizeMediaUrl, parseMediaUrl } from '../../utils/media/mediaUrl';

const TYPING_PAUSE_MS = 700;

function getProbeQuery(url) {
    return {
        queryKey: ['mediaProbe', url],
        queryFn: ({ signal }) => probeMedia(url, signal),
        staleTime: Infinity,
        gcTime: 0,
    };
}

/**
 * Probes the typed `input` after a pause. A URL that may hold a password waits for `commit`, since a
 * half-typed one would send a wrong password, or the right one to a wrong host.
 */
export function useUrlProbe(input) {
    const queryClient = useQueryClient();
    const url = normalizeMediaUrl(input);
    const [committedUrl, setCommittedUrl] = useState(url);
    const parsedUrl = parseMediaUrl(url);
    const mayHoldSecret = Boolean(parsedUrl?.mayHoldSecret);
    const isCommitted = url !== '' && url === committedUrl && (parsedUrl !== null || !hasHttpScheme(url));
    const { data, isFetching } = useQuery({ ...getProbeQuery(url), enabled: isCommitted });

    useEffect(() => {
        if (mayHoldSecret) return undefined;
        const timeoutId = setTimeout(() => setCommittedUrl(url), TYPING_PAUSE_MS);
        return () => clearTimeout(timeoutId);
    }, [url, mayHoldSecret]);

    return {
        ...data,
        url,
        mayHoldSecret,
        isFetching,
        isFormatUnknown: data !== undefined && !data.format && !data.unsupportedKind,
        commit: () => setCommittedUrl(url),
        fetchResult: () => queryClient.fetchQuery(getProbeQuery(url)),
    };
}
