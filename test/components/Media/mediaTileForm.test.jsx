import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { addCreatedSource } from '../../../stores/mediaStore';
import { MAX_UPLOAD_BYTES } from '../../../utils/media/mediaForm';
import { failWithNetworkError } from '../../support/fakeApi';
import { installFakeCamera, LIVE_SOURCE, SNAPSHOT_SOURCE } from '../../support/fakeCamera';
import { buildStoredTile, LAMP } from '../../support/fakeEditorApi';
import { advanceTime } from '../../support/renderApp';
import { enterText, openTileSettings, pressControl, renderEditor } from '../../support/renderEditor';

jest.mock('expo-image-picker', () => ({
    ...jest.requireActual('expo-image-picker'),
    launchImageLibraryAsync: jest.fn(),
}));

const CREATE_ROUTE = 'POST /media-sources';
const URL_LABEL = 'Address (URL)';
const SECRET_URL = 'http://camera.example/still?pwd=secret';
const MEDIA_TILE = {
    id: 'media-tile',
    kind: 'media',
    mediaId: 'media-1',
    label: 'Gate',
    x: 1,
    y: 0,
    w: 1,
    h: 1,
};

async function renderMediaEditor(cameraOverrides) {
    const camera = installFakeCamera(cameraOverrides);
    const { api, server } = await renderEditor([buildStoredTile(LAMP, 0), MEDIA_TILE], {
        [CREATE_ROUTE]: ({ body }) => ({ ...body, id: 'media-2', format: 'jpg' }),
    });
    return { api, server, camera, listSaved: () => api.getRequests(CREATE_ROUTE).map(({ body }) => body) };
}

async function openForm() {
    await pressControl('Add tile');
    await pressControl('Media', 'radio');
}

async function renderForm(url, cameraOverrides) {
    const editor = await renderMediaEditor(cameraOverrides);
    await openForm();
    await enterText(URL_LABEL, url);
    return editor;
}

const submitForm = () => pressControl('Add media tile');

describe('a URL', () => {
    test('is previewed live, and saved with its tile', async () => {
        const { server, listSaved } = await renderForm(' camera.example/video ');
        expect(await screen.findByText('LIVE')).toBeOnTheScreen();
        await enterText('Label', 'Driveway');
        await submitForm();

        expect(listSaved()).toEqual([
            {
                url: LIVE_SOURCE.url,
                contentType: 'multipart/x-mixed-replace',
                refreshSec: 0,
                fit: 'cover',
                visibility: 'everyone',
            },
        ]);
        expect(Object.values(server.tilesById).at(-1)).toMatchObject({
            mediaId: 'media-2',
            label: 'Driveway',
        });
    });

    test.each([
        ['https://example.com/get_capture.bmp?_=1700000000', /JPG, PNG, GIF or MJPG/],
        ['rtsp://camera.example:554/cam/realmonitor', /snapshot or MJPG address/],
        ['https://example.com/s/abc123/photo.jpg?dl=0', /is a web page/],
    ])('%s gets "Unsupported format" with a hint, and saves nothing', async (url, expectedHint) => {
        const { listSaved } = await renderForm(url, { headers: { 'Content-Type': 'text/html' } });
        await submitForm();

        expect(screen.getByText('Unsupported format')).toBeOnTheScreen();
        expect(screen.getByText(expectedHint)).toBeOnTheScreen();
        expect(listSaved()).toEqual([]);
    });

    test('whose format is unreadable is saved once the user names it', async () => {
        const { listSaved } = await renderForm(SNAPSHOT_SOURCE.url, { status: 503 });
        await submitForm();
        expect(screen.getByText('Choose the format first.')).toBeOnTheScreen();

        await pressControl('PNG', 'radio');
        await submitForm();
        expect(listSaved()).toMatchObject([{ contentType: 'image/png' }]);
    });

    test('with a secret is not requested until the user leaves the field', async () => {
        const { camera } = await renderForm(SECRET_URL);
        await advanceTime(5000);
        expect(camera.requests).toEqual([]);

        fireEvent(screen.getByLabelText(URL_LABEL), 'blur');
        expect(await screen.findByTestId('mediaFrame')).toBeOnTheScreen();
    });

    test('with a secret defaults to the owner, and sharing it shows a warning', async () => {
        await renderForm(SECRET_URL);
        expect(screen.getByRole('radio', { name: 'Only me' })).toBeChecked();

        await pressControl('Everyone', 'radio');
        expect(screen.getByText(/may hold a password/)).toBeOnTheScreen();
    });

    test.each(['4', '3601', '7.5', ''])('with a refresh of "%s" is refused', async (refreshSec) => {
        const { listSaved } = await renderForm(SNAPSHOT_SOURCE.url);
        await pressControl('Other', 'radio');
        await enterText('Seconds between refreshes', refreshSec);
        await submitForm();

        expect(screen.getByText('Use 5 to 3600 seconds.')).toBeOnTheScreen();
        expect(listSaved()).toEqual([]);
    });

    test('survives a failed save and a closed sheet', async () => {
        const { api } = await renderForm(SNAPSHOT_SOURCE.url);
        api.setRoutes({ [CREATE_ROUTE]: failWithNetworkError });
        await submitForm();
        expect(screen.getByText("Can't reach server")).toBeOnTheScreen();

        await pressControl('Close');
        await openForm();
        expect(screen.getByLabelText(URL_LABEL)).toHaveDisplayValue(SNAPSHOT_SOURCE.url);
    });
});

async function openSavedSource() {
    const editor = await renderMediaEditor();
    act(() => addCreatedSource(SNAPSHOT_SOURCE));
    await openTileSettings(/^Gate/);
    await pressControl(/^Picture/);
    return editor;
}

test('an unchanged source closes without a question', async () => {
    await openSavedSource();
    await pressControl('Close');
    expect(screen.getByText('Edit tile')).toBeOnTheScreen();
});

test('an edited source asks before closing, and keeps the typed URL', async () => {
    await openSavedSource();
    await enterText(URL_LABEL, SECRET_URL);
    await pressControl('Close');
    await pressControl('Keep editing');
    expect(screen.getByLabelText(URL_LABEL)).toHaveDisplayValue(SECRET_URL);
});

test('giving a shared tile a URL with a secret saves a new source for the owner only', async () => {
    const { server, listSaved } = await openSavedSource();
    await enterText(URL_LABEL, SECRET_URL);
    await pressControl('Save');

    expect(listSaved()).toMatchObject([{ url: SECRET_URL, refreshSec: 5, visibility: 'owner' }]);
    expect(server.tilesById[MEDIA_TILE.id]).toMatchObject({ mediaId: 'media-2', label: 'Gate' });
});

describe('a photo', () => {
    async function choosePhoto(fileSize = 1000) {
        const request = { upload: {}, open: jest.fn(), setRequestHeader: jest.fn(), send: jest.fn() };
        global.XMLHttpRequest = jest.fn(() => request);
        launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///photo.jpg', fileSize }] });
        const editor = await renderForm('');
        await pressControl('My photo', 'radio');
        await pressControl('Choose a photo');

        async function sendResponse(status, body) {
            Object.assign(request, { status, responseText: JSON.stringify(body) }).onload();
            await advanceTime(0);
        }
        return { ...editor, request, sendResponse };
    }

    test('shows its upload progress, and is saved by its asset id', async () => {
        const { request, sendResponse, listSaved } = await choosePhoto();
        act(() => request.upload.onprogress({ loaded: 400, total: 1000 }));
        expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
        expect(screen.getByRole('button', { name: 'Add media tile' })).toBeDisabled();

        await sendResponse(201, { id: 'asset-1', format: 'jpg' });
        await submitForm();
        expect(listSaved()).toEqual([
            { uploadedAssetId: 'asset-1', refreshSec: 0, fit: 'cover', visibility: 'everyone' },
        ]);
    });

    test('that the server refuses shows the reason, and saves nothing', async () => {
        const { sendResponse, listSaved } = await choosePhoto();
        await sendResponse(422, { code: 'unsupportedFormat' });
        await submitForm();

        expect(screen.getByText('Unsupported format')).toBeOnTheScreen();
        expect(listSaved()).toEqual([]);
    });

    test('over the size limit is not sent', async () => {
        const { request } = await choosePhoto(MAX_UPLOAD_BYTES + 1);
        expect(screen.getByText('That photo is too large.')).toBeOnTheScreen();
        expect(request.send).not.toHaveBeenCalled();
    });
});
