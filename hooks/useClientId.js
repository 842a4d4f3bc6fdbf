import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** Returns a stable id for a create call, so that repeating the call creates no duplicate. */
export function useClientId() {
    const [id] = useState(() => randomUUID());
    return id;
}
