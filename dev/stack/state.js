import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import throttle from 'lodash/throttle';
import { buildLocation, DEMO_LOCATION } from '../demo/location';
import { createSigningKey } from '../smartthings/signature';

const SAVE_INTERVAL_MS = 2000;

function createInitialState(now) {
    return {
        clockOffsetSec: 0,
        signingKey: createSigningKey(now),
        installs: [],
        locations: [buildLocation(DEMO_LOCATION, now)],
    };
}

/** Loads the fakes' mutable `state`. It is written back after `scheduleSave()` and when the process exits. */
export function openState(stateDirectory) {
    // Metro watches *.json files under dev/ and would show its refresh indicator on every save.
    const filePath = path.join(stateDirectory, 'fakes.state');
    const state = existsSync(filePath)
        ? JSON.parse(readFileSync(filePath, 'utf8'))
        : createInitialState(new Date());

    function saveState() {
        mkdirSync(stateDirectory, { recursive: true });
        writeFileSync(`${filePath}.tmp`, JSON.stringify(state));
        renameSync(`${filePath}.tmp`, filePath);
    }

    process.on('exit', saveState);
    return { state, scheduleSave: throttle(saveState, SAVE_INTERVAL_MS, { leading: false }) };
}
