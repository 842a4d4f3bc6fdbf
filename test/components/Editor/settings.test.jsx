import { screen } from '@testing-library/react-native';
import { buildStoredTile, LAMP, LOCK, REMOVED_DEVICE } from '../../support/fakeEditorApi';
import { BUILT_IN_THEME } from '../../support/fixtures';
import {
    enterText,
    fireLayout,
    openTileSettings,
    pressControl,
    renderEditor,
} from '../../support/renderEditor';

// Jest cannot run the dynamic import that loads the index.
jest.mock('../../../services/icons', () => ({
    ...jest.requireActual('../../../services/icons'),
    loadIconIndex: async () => require('../../../assets/icons/searchIndex.json'),
}));

describe('tile settings', () => {
    test('each change sends only its own field', async () => {
        const { api } = await renderEditor([buildStoredTile(LAMP, 0)]);
        await openTileSettings(/Floor lamp/);
        await enterText('Label', ' 독서등 💡 ');
        await pressControl('chandelier', 'radio');
        await pressControl('Green', 'radio');
        await enterText('Label', ' ');

        expect(api.getRequests('PATCH /tiles/:id').map((request) => request.body)).toEqual([
            { label: '독서등 💡' },
            { iconId: 'chandelier' },
            { colorOverride: '#2E9E6B' },
            { label: null },
        ]);
    });

    test('the icon picker searches the whole library', async () => {
        const { server } = await renderEditor([buildStoredTile(LAMP, 0)]);
        await openTileSettings(/Floor lamp/);
        await pressControl('Search all');
        await enterText(/Search .* icons/, 'couch');
        fireLayout('icon-grid');
        await pressControl('sofa', 'radio');
        expect(server.tilesById['lamp-tile'].iconId).toBe('sofa');
    });

    test('the tile of a removed device can be pointed at another', async () => {
        const { server } = await renderEditor([buildStoredTile(REMOVED_DEVICE, 2)]);
        await openTileSettings(/Old lamp, Removed/);
        await pressControl(/Shows/);
        await pressControl(/Floor lamp/, 'checkbox');
        expect(server.tilesById['removed-tile']).toMatchObject({ deviceId: LAMP.id, x: 2 });
    });
});

describe('panel settings', () => {
    test('fewer columns repack the tiles in the same request', async () => {
        const { api } = await renderEditor([buildStoredTile(LAMP, 0, { w: 3 })]);
        await pressControl('Panel settings');
        await pressControl('Decrease columns');
        const expectedBody = { columns: 2, tiles: [{ id: 'lamp-tile', x: 0, y: 0, w: 2, h: 1 }] };
        expect(api.getRequests('PATCH /panels/:id/layout')[0].body).toEqual(expectedBody);
    });

    test('saves the text size and the theme, and not an empty name', async () => {
        const themes = { items: [BUILT_IN_THEME, { ...BUILT_IN_THEME, id: 'theme-2', name: 'Linen' }] };
        const { api } = await renderEditor([buildStoredTile(LAMP, 0)], { 'GET /themes': themes });
        await pressControl('Panel settings');
        await pressControl('Increase text size');
        await pressControl('Linen', 'radio');
        await enterText('Name', ' ');

        expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
        const actualBodies = api.getRequests('PATCH /panels/:id').map((request) => request.body);
        expect(actualBodies).toEqual([{ fontScale: 1.1 }, { themeId: 'theme-2' }]);
    });
});

describe('setting a PIN', () => {
    async function submitNewPin(pin, confirmation) {
        const { server } = await renderEditor([buildStoredTile(LOCK, 0)]);
        await openTileSettings(/Front door/);
        await pressControl('Require PIN', 'switch');
        await enterText('New PIN', pin);
        await enterText('Repeat PIN', confirmation);
        await pressControl('Save PIN');
        return server.tilesById['lock-tile'];
    }

    test('keeps leading zeros', async () => {
        expect((await submitNewPin('00420', '00420')).pin).toBe('00420');
    });

    test.each([
        ['123', '123', 'Use 4 to 8 digits.'],
        ['1234', '1243', "The PINs don't match."],
    ])('rejects %s repeated as %s', async (pin, confirmation, expectedMessage) => {
        expect((await submitNewPin(pin, confirmation)).pin).toBeUndefined();
        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });
});

describe('clearing a PIN', () => {
    async function clearPin() {
        const editor = await renderEditor([buildStoredTile(LOCK, 0, { pin: '1234' })]);
        await openTileSettings(/Front door/);
        await pressControl('Require PIN', 'switch');
        return editor;
    }

    test.each([
        ['succeeds with that PIN', '1234', null],
        ['fails with a wrong PIN', '0000', '1234'],
    ])('%s', async (_name, enteredPin, expectedPin) => {
        const { server } = await clearPin();
        await enterText('PIN', enteredPin);
        await pressControl('Continue');
        expect(server.tilesById['lock-tile'].pin).toBe(expectedPin);
    });

    test('is reverted when the prompt is closed', async () => {
        await clearPin();
        await pressControl('Close');
        expect(screen.getByRole('switch', { name: 'Require PIN' })).toBeChecked();
    });

    test('succeeds through "Forgot PIN" with an emailed code', async () => {
        const { api, server } = await clearPin();
        api.setRoutes({
            'POST /auth/verification-codes': {},
            'POST /auth/verifications': () => {
                server.grantedTileIds.add('lock-tile');
            },
        });
        await pressControl('Forgot PIN');
        await pressControl('Email me a code');
        await enterText('Six-digit code', '123456');
        expect(server.tilesById['lock-tile'].pin).toBeNull();
    });
});
