import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { waitUntil } from '../client/waitUntil';
import { ROOT_DIRECTORY } from './settings';

const SHUTDOWN_TIMEOUT_MS = 5000;

const children = new Set();
let isExiting = false;

function spawnChild(command, args, { env, ...options } = {}) {
    const child = spawn(command, args, {
        cwd: ROOT_DIRECTORY,
        stdio: ['ignore', 'inherit', 'inherit'],
        env: { ...process.env, ...env },
        ...options,
    });
    children.add(child);
    return once(child, 'exit').finally(() => children.delete(child));
}

// In reverse start order, so that a service outlives the ones that depend on it.
async function stopChildren() {
    for (const child of Array.from(children).reverse()) {
        if (child.kill()) await once(child, 'exit');
    }
}

export async function exitProcess(exitCode) {
    if (isExiting) return;
    isExiting = true;
    await Promise.race([stopChildren(), sleep(SHUTDOWN_TIMEOUT_MS)]);
    process.exit(exitCode);
}

function exitWithError(error) {
    if (!isExiting) console.error(error.message);
    return exitProcess(1);
}

/** Runs a script's `main`. A signal, a failure or the exit of a service stops every child process. */
export function runScript(main) {
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, () => exitProcess(0)));
    process.on('exit', () => children.forEach((child) => child.kill('SIGKILL')));
    main().catch(exitWithError);
}

export async function runCommand(command, args, options) {
    const [exitCode] = await spawnChild(command, args, options);
    if (exitCode !== 0) throw new Error(`${command} ${args.join(' ')} exited with code ${exitCode}`);
}

export function startService(command, args, options) {
    spawnChild(command, args, options).then(([exitCode]) => exitProcess(exitCode ?? 1), exitWithError);
}

export function waitForUrl(url, timeoutMs) {
    return waitUntil(url, timeoutMs, async () => (await fetch(url).catch(() => undefined))?.ok);
}
