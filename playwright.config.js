import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS } from './test/e2e/support/browser';
import { READY_MESSAGE, settings, usesDevStack } from './test/e2e/support/settings';

const CLOCK_TESTS = '**/*.clock.spec.js';

const webServer = {
    command: 'npx tsx test/e2e/support/serve.js',
    wait: { stdout: new RegExp(READY_MESSAGE) },
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
};

export default defineConfig({
    testDir: 'test/e2e',
    workers: 2,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 60_000,
    expect: { timeout: 10_000 },
    webServer: usesDevStack ? undefined : webServer,
    use: {
        baseURL: settings.urls.app,
        launchOptions: LAUNCH_OPTIONS,
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        screenshot: 'only-on-failure',
    },
    projects: [
        { name: 'parallel', testIgnore: CLOCK_TESTS, fullyParallel: true },
        // The clock is global to the stack, so tests that advance it run last, one at a time.
        { name: 'clock', testMatch: CLOCK_TESTS, workers: 1, dependencies: ['parallel'] },
    ],
});
