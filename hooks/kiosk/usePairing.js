import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { claimPairing, createPairing } from '../../services/api/pairings';
import { getDeviceName } from '../../services/deviceName';
import { startKiosk } from '../../stores/kioskStore';
import { startSession } from '../../stores/session';
import { isTransientError } from '../../utils/errors';

const POLL_INTERVAL_MS = 2_000;

async function startPairedSession({ credentials, startPanelId }) {
    // The config comes first, so that no account screen mounts with the paired token.
    await startKiosk(startPanelId, { isPaired: true, autoLaunch: true, startPanelId });
    await startSession(credentials);
}

/** Requests a pairing code, renews it when it expires, and signs in when it is confirmed. */
export function usePairing() {
    const pairingQuery = useQuery({
        queryKey: ['pairing'],
        queryFn: () => createPairing(getDeviceName()),
        staleTime: Infinity,
        gcTime: 0,
    });
    const { data: pairing, refetch: renewPairing } = pairingQuery;
    const { data: claim, error: claimError } = useQuery({
        queryKey: ['pairingClaim', pairing?.secret],
        queryFn: pairing && !pairingQuery.error ? () => claimPairing(pairing.secret) : skipToken,
        refetchInterval: POLL_INTERVAL_MS,
        gcTime: 0,
    });
    const isExpired = claimError?.code === 'pairingExpired';

    useEffect(() => {
        if (isExpired) renewPairing();
    }, [isExpired, renewPairing]);

    useEffect(() => {
        if (claim?.credentials) startPairedSession(claim);
    }, [claim]);

    return { pairingQuery, isServerUnreachable: claimError !== null && isTransientError(claimError) };
}
