import { createJsonClient } from '../client/http';

/** The fakes' adjustable clock, which keeps the dev server's clock at the same offset. */
export function createClock(state, apiUrl) {
    const advanceServerTime = (advanceSec) => createJsonClient(apiUrl).post('/dev/clock', { advanceSec });

    return {
        getNow: () => new Date(Date.now() + state.clockOffsetSec * 1000),

        async advanceTime(advanceSec) {
            await advanceServerTime(advanceSec);
            state.clockOffsetSec += advanceSec;
        },

        // A restart must not move time backward: the server ignores events older than the stored states.
        async restoreServerOffset() {
            if (state.clockOffsetSec > 0) await advanceServerTime(state.clockOffsetSec);
        },
    };
}
