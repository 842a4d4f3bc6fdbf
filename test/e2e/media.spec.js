import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import remove from 'lodash/remove';
import times from 'lodash/times';
import { expect, test as baseTest, urls } from './support/fixtures';
import { usesDevStack } from './support/settings';

const PHOTO_PATH = 'assets/icon.png';

const test = baseTest.extend({
    openMediaForm: ({ page, createPanel }, provide) =>
        provide(async () => {
            const panel = await createPanel([]);
            await page.goto(`/panels/${panel.id}/edit`);
            await page.getByRole('radio', { name: 'Media' }).click();
            return panel;
        }),

    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
    startImageHost: async ({}, provide) => {
        const server = createServer();
        await provide(async (handleRequest) => {
            await once(server.on('request', handleRequest).listen(0, '127.0.0.1'), 'listening');
            return { server, origin: `http://127.0.0.1:${server.address().port}` };
        });
        server.close();
    },
});

const getPictures = (page) => page.getByTestId('mediaFrame');
const submitForm = (page) => page.getByRole('button', { name: 'Add media tile' }).click();

function pollConnectionCount(camera) {
    return expect.poll(async () => (await camera.getCounters()).openConnectionCount);
}

test('rotating the phone keeps the typed address', async ({ page, openMediaForm }) => {
    await openMediaForm();
    await page.getByLabel('Address (URL)').fill('unfinished address');

    await page.setViewportSize({ width: 844, height: 390 });
    await page.getByLabel('Label', { exact: true }).click();

    await expect(page.getByLabel('Address (URL)')).toHaveValue('unfinished address');
});

test('a .bmp URL shows "Unsupported format" and saves nothing', async ({ page, user, openMediaForm }) => {
    const panel = await openMediaForm();
    const requestUrls = [];
    page.on('request', (request) => requestUrls.push(request.url()));

    await page.getByLabel('Address (URL)').fill(`${urls.fakes}/capture.bmp`);
    await submitForm(page);

    await expect(page.getByText('Unsupported format')).toBeVisible();
    expect(requestUrls.filter((url) => /\.bmp|\/media-sources/.test(url))).toEqual([]);
    expect(await user.api.get(`/tiles?panelId=${panel.id}`)).toEqual({ items: [] });
});

test('an uploaded photo appears on the panel', async ({ page, openMediaForm }) => {
    const panel = await openMediaForm();
    await page.getByRole('radio', { name: 'My photo' }).click();
    page.once('filechooser', (chooser) => chooser.setFiles(PHOTO_PATH));
    await page.getByRole('button', { name: 'Choose a photo' }).click();
    await expect(getPictures(page)).toBeVisible();
    await page.getByLabel('Label').fill('Logo');
    await submitForm(page);
    await page.getByRole('button', { name: 'Done' }).click();

    await expect(page).toHaveURL(`/panels/${panel.id}`);
    const tile = page.getByRole('button', { name: 'Logo', exact: true });
    await expect(getPictures(tile).locator('img')).toHaveJSProperty('naturalWidth', 1024);
});

test('a stream plays, opens full screen, and disconnects when the panel closes', async ({
    page,
    camera,
    openPanel,
}) => {
    await openPanel([{ media: { url: camera.streamUrl }, label: 'Driveway', w: 2, h: 2 }]);
    await expect(page.getByText('LIVE')).toBeVisible();
    const firstScreenshot = await getPictures(page).screenshot();
    await expect.poll(async () => firstScreenshot.equals(await getPictures(page).screenshot())).toBe(false);

    await page.getByRole('button', { name: 'Driveway' }).click();
    await expect(page.getByRole('dialog').getByText('LIVE')).toBeVisible();
    await pollConnectionCount(camera).toBe(1);

    await page.keyboard.press('Escape');
    await page.getByRole('button', { name: 'Back' }).click();
    await pollConnectionCount(camera).toBe(0);
});

test('a stream disconnects when it scrolls out of the editor', async ({ page, camera, createPanel }) => {
    const panel = await createPanel([{ media: { url: camera.streamUrl } }, { kind: 'clock', x: 0, y: 20 }]);
    await page.goto(`/panels/${panel.id}/edit`);
    await pollConnectionCount(camera).toBe(1);

    await page.getByTestId('editor-canvas').evaluate((canvas) => canvas.scroll({ top: 1000 }));

    await pollConnectionCount(camera).toBe(0);
});

test('a stream that breaks keeps its last frame and is marked offline', async ({
    page,
    camera,
    startImageHost,
    openPanel,
}) => {
    const frame = await (await page.request.get(camera.snapshotUrl)).body();
    const { server, origin } = await startImageHost((_request, response) => {
        response.writeHead(200, { 'Content-Type': 'multipart/x-mixed-replace; boundary=frame' });
        const partChunks = ['--frame\r\nContent-Type: image/jpeg\r\n\r\n', frame, '\r\n'];
        [...partChunks, ...partChunks].forEach((chunk) => response.write(chunk));
    });
    await openPanel([{ media: { url: `${origin}/video.mjpg` }, w: 2, h: 2 }]);
    await expect(page.getByText('LIVE')).toBeVisible();

    server.close().closeAllConnections();

    await expect(page.getByText(/^Offline · \d+ s ago$/)).toBeVisible();
    await expect(getPictures(page).locator('canvas')).toBeVisible();
});

test('nine streams from one host all show, and commands keep working', async ({
    page,
    camera,
    hub,
    openPanel,
}) => {
    const streamTiles = times(9, (index) => ({
        media: { url: `${camera.streamUrl}?channel=${index}` },
        w: 1,
        h: 1,
    }));
    await openPanel(['Floor lamp', ...streamTiles], { columns: 3, tileSizePx: 110 });
    await expect(getPictures(page)).toHaveCount(9);

    await page.getByRole('button', { name: /^Floor lamp/ }).click();
    await expect.poll(hub.listCommands).toHaveLength(1);
});

test('stills with max-age=86400 refresh, and a signed URL stays unchanged', async ({
    startImageHost,
    openPanel,
}) => {
    const requestPaths = [];
    const { origin } = await startImageHost((request, response) => {
        requestPaths.push(request.url);
        response.writeHead(200, { 'Content-Type': 'image/png', 'Cache-Control': 'max-age=86400' });
        response.end(readFileSync(PHOTO_PATH));
    });
    const paths = ['/radar.png', '/photo.png?X-Amz-Signature=a%2Fb'];
    await openPanel(paths.map((path) => ({ media: { url: origin + path, refreshSec: 5 } })));

    const expectedPaths = [paths[1], paths[1], ...times(2, () => expect.stringContaining(paths[0]))];
    await expect.poll(() => requestPaths.toSorted(), { timeout: 20_000 }).toEqual(expectedPaths);
});

test('a tile explains that a browser cannot send a camera password', async ({ page, camera, openPanel }) => {
    await openPanel([{ media: { url: camera.streamUrl.replace('//', '//user:secret@') }, w: 2, h: 2 }]);
    await expect(page.getByText(/can't send a camera's password.*Tilelight app/)).toBeVisible();
});

test('a tile explains that an HTTPS page blocks an HTTP camera', async ({
    page,
    context,
    createPanel,
    pageErrors,
}) => {
    test.skip(usesDevStack, 'needs the app and the API on one origin');
    const secureOrigin = 'https://tilelight.test';
    const panel = await createPanel([{ media: { url: 'http://camera.test/video.mjpg' }, w: 2, h: 2 }]);
    const [{ localStorage: entries }] = (await context.storageState()).origins;
    await page.addInitScript(
        (items) => items.forEach(({ name, value }) => localStorage.setItem(name, value)),
        entries,
    );
    // Nothing leaves the test stack. A route cannot relay the endless panel stream, so the panel polls.
    await page.route('**', async (route) => {
        const url = route.request().url();
        if (!url.startsWith(secureOrigin) || url.endsWith('/stream')) return route.abort();
        return route.fulfill({ response: await route.fetch({ url: url.replace(secureOrigin, urls.app) }) });
    });
    await page.goto(`${secureOrigin}/panels/${panel.id}`);

    await expect(page.getByText(/HTTP cameras on a secure page.*Tilelight app/)).toBeVisible();
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    remove(pageErrors, (message) => message.startsWith('Mixed Content'));
});
