import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { setMediaSuspended } from '../../../stores/mediaStore';
import { omitMediaUrl } from '../../../utils/media/mediaSource';
import {
    FRAME_INTERVAL_MS,
    getFrameNumber,
    installFakeCamera,
    LIVE_SOURCE,
    SNAPSHOT_SOURCE,
} from '../../support/fakeCamera';
import { advanceTime } from '../../support/renderApp';
import { createPanelServer, pressButton } from '../../support/renderPanel';

// Makes the grid tall enough to scroll.
const BOTTOM_TILE = { id: 'tile-2', kind: 'clock', x: 0, y: 30, w: 1, h: 1 };

async function renderMediaTile(source, { tileFields, ...cameraOverrides } = {}) {
    const tile = {
        id: 'tile-1',
        kind: 'media',
        mediaId: source.id,
        label: 'Driveway',
        w: 2,
        h: 2,
        ...tileFields,
    };
    const server = createPanelServer([{ tile }, { tile: BOTTOM_TILE }], { mediaSources: [source] });
    const camera = installFakeCamera(cameraOverrides);
    await server.openPanel();
    await advanceTime(FRAME_INTERVAL_MS);
    return { server, camera };
}

function getDrawnFrameNumber() {
    const [{ uri }] = screen.getByTestId('mediaFrame').props.source;
    return getFrameNumber(Buffer.from(uri.replace('data:image/jpeg;base64,', ''), 'base64'));
}

const queryViewer = () => screen.queryByRole('heading', { name: 'Driveway' });

describe('a live tile', () => {
    test('skips the frames that arrive during a decode, and then draws the newest', async () => {
        const { camera } = await renderMediaTile(LIVE_SOURCE);
        await advanceTime(5 * FRAME_INTERVAL_MS);
        expect(getDrawnFrameNumber()).toBe(1);

        fireEvent(screen.getByTestId('mediaFrame'), 'loadEnd');
        expect(getDrawnFrameNumber()).toBe(camera.frameCount);
    });

    const scrollGrid = (y) =>
        fireEvent.scroll(screen.getByTestId('panelGrid'), { nativeEvent: { contentOffset: { y } } });

    test.each([
        ['scrolled off screen', (isPaused) => scrollGrid(isPaused ? 400 : 0)],
        ['the app is in the background', (isPaused) => act(() => focusManager.setFocused(!isPaused))],
        ['media is suspended', (isPaused) => act(() => setMediaSuspended(isPaused))],
    ])('holds no connection and is not marked live while %s', async (_name, setPaused) => {
        const { camera } = await renderMediaTile(LIVE_SOURCE);
        setPaused(true);
        await advanceTime(2000);
        expect(camera.getOpenCount()).toBe(0);
        expect(screen.queryByText('LIVE')).toBeNull();

        setPaused(false);
        await advanceTime(FRAME_INTERVAL_MS);
        expect(camera.getOpenCount()).toBe(1);
        expect(screen.getByText('LIVE')).toBeOnTheScreen();
    });

    test('keeps one connection after 50 visits to the panel, and none once suspended', async () => {
        const { camera } = await renderMediaTile(LIVE_SOURCE);
        for (let visitCount = 1; visitCount < 50; visitCount += 1) {
            act(() => router.replace('/missing'));
            act(() => router.replace('/panels/panel-1'));
            await advanceTime(FRAME_INTERVAL_MS);
        }
        expect(camera.requests.length).toBeGreaterThanOrEqual(50);
        expect(camera.getOpenCount()).toBe(1);

        act(() => setMediaSuspended(true));
        expect(camera.getOpenCount()).toBe(0);
    });

    test('disconnects when another screen covers the panel', async () => {
        const { camera } = await renderMediaTile(LIVE_SOURCE);
        act(() => router.push('/'));
        await advanceTime(2000);
        expect(camera.getOpenCount()).toBe(0);
    });
});

describe('a refreshing tile', () => {
    test('keeps the old frame until the new one has arrived', async () => {
        const { camera } = await renderMediaTile(SNAPSHOT_SOURCE);
        camera.responseDelayMs = 2000;
        await advanceTime(6000);
        expect([camera.requests.length, getDrawnFrameNumber()]).toEqual([2, 1]);

        await advanceTime(1000);
        expect(getDrawnFrameNumber()).toBe(2);
    });

    test('keeps its last frame with its age after a 503, and retries', async () => {
        const { camera } = await renderMediaTile(SNAPSHOT_SOURCE);
        await advanceTime(5000);
        camera.status = 503;
        await advanceTime(5000);
        expect(screen.getByText('Offline · 5 s ago')).toBeOnTheScreen();
        expect(getDrawnFrameNumber()).toBe(2);

        camera.status = 200;
        await advanceTime(2000);
        expect(screen.getByText('just now')).toBeOnTheScreen();
        expect(getDrawnFrameNumber()).toBe(3);
    });
});

test.each([
    ['Loading…', LIVE_SOURCE, { responseDelayMs: Infinity }],
    ["Can't reach this picture", LIVE_SOURCE, { status: 503 }],
    ['Wrong password', LIVE_SOURCE, { isAuthorized: () => false }],
    ['Private', { ...LIVE_SOURCE, url: undefined }, {}],
    ['Waiting for connection', omitMediaUrl(LIVE_SOURCE), {}],
])('a tile without a picture reads "%s"', async (expectedText, source, cameraOverrides) => {
    await renderMediaTile(source, cameraOverrides);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the picture goes away when the owner makes it private', async () => {
    const { server, camera } = await renderMediaTile(LIVE_SOURCE);
    await server.sendEvent('snapshot', {
        ...server.snapshot,
        mediaSources: [{ ...LIVE_SOURCE, url: undefined }],
    });
    expect(screen.queryByTestId('mediaFrame')).toBeNull();
    expect(camera.getOpenCount()).toBe(0);
});

test.each([
    ['an uploaded photo', { ...SNAPSHOT_SOURCE, url: undefined, uploadedAssetId: 'asset-1' }, true],
    ['a camera', SNAPSHOT_SOURCE, false],
])('the session token goes only to the server: %s', async (_name, source, hasToken) => {
    const { camera } = await renderMediaTile(source);
    expect('Authorization' in camera.requests[0].headers).toBe(hasToken);
    expect(getDrawnFrameNumber()).toBe(1);
});

describe('the full-screen viewer', () => {
    test("opens on a tap, and replaces the tile's connection until it closes", async () => {
        const { camera } = await renderMediaTile(LIVE_SOURCE);
        await pressButton('Driveway');
        expect(queryViewer()).toBeOnTheScreen();
        expect(camera.getOpenCount()).toBe(1);

        await pressButton('Close');
        expect(queryViewer()).toBeNull();
        expect(camera.getOpenCount()).toBe(1);
    });

    test("asks for the tile's PIN first", async () => {
        const { server } = await renderMediaTile(LIVE_SOURCE, { tileFields: { pinLength: 4 } });
        server.api.setRoutes({ 'POST /tiles/:id/pin-grants': { expiresAt: new Date().toISOString() } });
        await pressButton(/^Driveway/);
        expect(screen.getByRole('button', { name: 'Open' })).toBeDisabled();

        fireEvent.changeText(screen.getByLabelText('PIN'), '1234');
        await pressButton('Open');
        await advanceTime(FRAME_INTERVAL_MS);
        expect(screen.getByTestId('mediaFrame')).toHaveProp('contentFit', 'contain');
    });

    test('closes when its tile is removed', async () => {
        const { server, camera } = await renderMediaTile(LIVE_SOURCE);
        await pressButton('Driveway');
        const otherTile = { ...server.snapshot.tiles[0], id: 'tile-2' };
        await server.sendEvent('snapshot', { ...server.snapshot, tiles: [otherTile] });

        expect(queryViewer()).toBeNull();
        expect(camera.getOpenCount()).toBe(1);
    });
});
