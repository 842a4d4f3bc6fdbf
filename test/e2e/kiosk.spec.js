import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { expect, test } from './support/fixtures';
import { usesDevStack } from './support/settings';

function getButton(page, name) {
    return page.getByRole('button', { name, exact: true });
}

async function startKiosk(page) {
    await getButton(page, 'Start kiosk mode').click();
    await expect(getButton(page, 'Floor lamp, Off')).toBeEnabled();
}

async function setExitPin(page) {
    await getButton(page, /^Exit PIN/).click();
    await page.getByLabel('New PIN').fill('2468');
    await page.getByLabel('Repeat PIN').fill('2468');
    await getButton(page, 'Save PIN').click();
}

async function exitWithPin(page) {
    await getButton(page, 'Exit kiosk mode').click();
    await page.getByLabel('PIN', { exact: true }).fill('2468');
    await getButton(page, 'Exit').click();
}

/** Runs in the page. Headless Chromium has no display to keep awake. */
function installFakeWakeLock() {
    globalThis.wakeLocks = [];
    navigator.wakeLock.request = async () => {
        const wakeLock = { released: false, release: () => (wakeLock.released = true) };
        globalThis.wakeLocks.push(wakeLock);
        return wakeLock;
    };
}

test.use({ hasTouch: true });

test.beforeEach(async ({ page, createPanel }) => {
    await createPanel(['Floor lamp']);
    await page.clock.install();
    await page.goto('/settings');
    await getButton(page, /^Kiosk/).click();
    await getButton(page, /^Start panel/).click();
    await page.getByRole('radio', { name: 'Test panel' }).click();
});

test('acceptance check 11: an idle minute turns the screen off', async ({ page }) => {
    const getScreenOffCount = () => page.evaluate(() => globalThis.fakeKioskAdmin.screenOffCount);
    await getButton(page, /^Turn screen off/).click();
    await getButton(page, 'Activate').click();
    await page.getByRole('radio', { name: '1 min', exact: true }).click();
    await getButton(page, 'Done').click();
    await startKiosk(page);

    await page.clock.fastForward(40_000);
    await page.getByRole('heading', { name: 'Test panel' }).tap();
    await page.clock.fastForward(40_000);
    expect(await getScreenOffCount()).toBe(0);
    await page.clock.fastForward(20_000);
    await expect.poll(getScreenOffCount).toBe(1);
});

test('Back, a reload and a deep link do not leave kiosk mode without the PIN', async ({ page }) => {
    await setExitPin(page);
    await startKiosk(page);
    await page.waitForFunction(() => document.fullscreenElement !== null);

    await page.goBack();
    await expect(page.getByText('Enter the PIN to exit')).toBeVisible();
    await page.reload();
    await expect(getButton(page, 'Exit kiosk mode')).toBeVisible();
    await page.goto('/settings');
    await expect(getButton(page, 'Floor lamp, Off')).toBeVisible();
    await expect(page.getByRole('button')).toHaveCount(2);

    await exitWithPin(page);
    await expect(getButton(page, 'Edit panel')).toBeVisible();
});

test('the exit PIN covers a tab that was already open', async ({ page, context }) => {
    const otherTab = await context.newPage();
    await otherTab.goto('/settings');
    await expect(getButton(otherTab, /^Kiosk/)).toBeVisible();

    await setExitPin(page);
    await startKiosk(page);
    await expect(getButton(otherTab, 'Exit kiosk mode')).toBeVisible();
    await expect(getButton(otherTab, /^Kiosk/)).toBeHidden();

    await exitWithPin(page);
    await expect(getButton(otherTab, 'Exit kiosk mode')).toBeHidden();
    await expect(otherTab.getByRole('heading').first()).toBeVisible();
});

test('kiosk mode holds one wake lock, and renews it when the page is visible again', async ({ page }) => {
    const listHeldStates = () => page.evaluate(() => globalThis.wakeLocks.map(({ released }) => !released));
    await page.evaluate(installFakeWakeLock);
    await startKiosk(page);
    await page.getByRole('heading', { name: 'Test panel' }).tap();
    await expect.poll(listHeldStates).toEqual([true]);

    await page.evaluate(() => {
        globalThis.wakeLocks[0].release();
        document.dispatchEvent(new Event('visibilitychange'));
    });
    await expect.poll(listHeldStates).toEqual([false, true]);

    await getButton(page, 'Exit kiosk mode').click();
    await expect.poll(listHeldStates).toEqual([false, false]);
});

test('the documented curl command dims the kiosk, and a waking double tap sends no command', async ({
    page,
    hub,
}) => {
    await page.getByRole('switch', { name: 'Scripting interface' }).click();
    await getButton(page, 'Scripting token').click();
    await getButton(page, 'Create new token').click();
    const env = {
        PATH: process.env.PATH,
        KIOSK_TOKEN: await page.getByText(/^tlk_/).textContent(),
        KIOSK_URL: await page.getByText(/\/commands$/).textContent(),
    };
    await getButton(page, 'Done').click();
    await startKiosk(page);
    const { x, y } = await getButton(page, 'Floor lamp, Off').boundingBox();

    const [curlCommand] = readFileSync('docs/scripting.md', 'utf8').match(/^curl [^`]*?dimScreen.*/m);
    // The server refuses commands until the kiosk's first status report arrives.
    await expect(() => execSync(curlCommand, { env, stdio: 'pipe' })).toPass();
    await expect(page.getByTestId('dimClock')).toBeVisible();

    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
    await page.touchscreen.tap(x + 30, y + 30);
    await page.clock.runFor(300);
    await page.touchscreen.tap(x + 30, y + 30);
    await page.clock.resume();
    await expect(getButton(page, 'Floor lamp, Off')).toBeVisible();
    expect(await hub.listCommands()).toEqual([]);

    await page.evaluate(() => window.tilelight.dimScreen());
    await expect(page.getByTestId('dimClock')).toBeVisible();
});

test('a kiosk reloads itself when a server upgrade has removed its chunk', async ({ page, pageErrors }) => {
    test.skip(usesDevStack, 'only a web export has hashed chunks');
    await startKiosk(page);
    const nextReleaseHtml = '<body><script src="/_expo/static/js/web/index-next.js"></script></body>';
    await page.route('**/deferred-*.js', (route) => route.fulfill({ status: 404 }), { times: 1 });
    await page.route('/', (route) => route.fulfill({ body: nextReleaseHtml }), { times: 1 });

    await page.goto('/panels', { waitUntil: 'commit' });
    await expect(getButton(page, 'Exit kiosk mode')).toBeVisible();
    expect(pageErrors.splice(0)).toEqual([expect.stringContaining('load the deferred chunk')]);
    const requests = await page.requests();
    expect(requests.filter((request) => request.isNavigationRequest())).toHaveLength(3);
});
