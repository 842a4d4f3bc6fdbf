import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { failWithNetworkError } from '../../support/fakeApi';
import { buildPanelSummary, BUILT_IN_THEME } from '../../support/fixtures';
import { enterText, pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const OWN_THEME = { ...BUILT_IN_THEME, id: 'theme-own', name: 'Dusk', isBuiltIn: false };
const PANELS = [
    buildPanelSummary({ id: 'panel-1', name: 'Downstairs', theme: OWN_THEME }),
    buildPanelSummary({ id: 'panel-2', name: 'Bedside' }),
];

async function openFromThemes(buttonName, routes) {
    const api = await renderApp('/themes', {
        routes: {
            'GET /themes': { items: [BUILT_IN_THEME, OWN_THEME] },
            'GET /panels': { items: PANELS },
            'POST /themes': ({ body }) => ({ ...body, isBuiltIn: false }),
            'PATCH /themes/:id': ({ body }) => ({ ...OWN_THEME, ...body }),
            'PATCH /panels/:id': PANELS[0],
            ...routes,
        },
    });
    await pressButton(buttonName);
    return api;
}

async function saveAndReturn(buttonName = 'Save') {
    await pressButton(buttonName);
    await waitFor(() => expect(screen).toHavePathname('/themes'));
}

test.each(['abc', '#ABC', ' #aabbcc '])(
    'the hex entry "%s" saves only that color, as #AABBCC',
    async (text) => {
        const api = await openFromThemes(/^Dusk/);

        await enterText('Tile on hex code', text);
        await saveAndReturn();

        expect(api.getRequests('PATCH /themes/theme-own').map(({ body }) => body)).toEqual([
            { tileOn: '#AABBCC' },
        ]);
    },
);

test('an invalid hex entry shows an error and saves nothing', async () => {
    const api = await openFromThemes(/^Dusk/);

    await enterText('Alert hex code', 'red');
    await pressButton('Save');

    expect(await screen.findByText(/^Use 3 or 6 hex digits/)).toBeOnTheScreen();
    expect(api.getRequests('PATCH /themes/:id')).toEqual([]);
});

test('the preview draws real tiles in the unsaved colors', async () => {
    await openFromThemes(/^Dusk/);

    await enterText('Background hex code', 'fff');

    expect(screen.getByLabelText('Theme preview')).toHaveStyle({ backgroundColor: '#FFFFFF' });
    expect(screen.getByText('On · 72%')).toBeOnTheScreen();
});

test('selected panels take the theme, and deselected ones return to the default', async () => {
    const api = await openFromThemes(/^Dusk/);

    await pressControl('checkbox', 'Bedside');
    await pressControl('checkbox', 'Downstairs');
    await saveAndReturn();

    expect(api.getRequests('PATCH /panels/:id')).toMatchObject([
        { params: { id: 'panel-2' }, body: { themeId: 'theme-own' } },
        { params: { id: 'panel-1' }, body: { themeId: null } },
    ]);
});

test('a new theme is created and applied', async () => {
    const api = await openFromThemes('New theme');

    await enterText('Name', 'Sunday');
    await pressControl('checkbox', 'Bedside');
    await saveAndReturn();

    const [{ body: createdTheme }] = api.getRequests('POST /themes');
    expect(createdTheme.name).toBe('Sunday');
    expect(api.getRequests('PATCH /panels/panel-2')).toMatchObject([{ body: { themeId: createdTheme.id } }]);
});

test('a changed built-in theme is saved as a copy', async () => {
    const api = await openFromThemes(/^Twilight/);

    await enterText('Tile on hex code', '123');
    await saveAndReturn('Save a copy');

    expect(api.getRequests('POST /themes')).toMatchObject([
        { body: { name: 'Twilight copy', tileOn: '#112233' } },
    ]);
    expect(api.getRequests('PATCH /themes/:id')).toEqual([]);
});

test('a failed save keeps the edits', async () => {
    await openFromThemes(/^Dusk/, { 'PATCH /themes/:id': failWithNetworkError });

    await enterText('Name', 'Dawn');
    await pressButton('Save');

    expect(await screen.findByText("Couldn't save the theme")).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dawn');
});

test.each([
    ['Keep editing', '/themes/theme-own'],
    ['Discard', '/themes'],
])('leaving with unsaved edits asks first: "%s"', async (answer, expectedPathname) => {
    await openFromThemes(/^Dusk/);
    await enterText('Name', 'Dawn');

    await pressButton('Back');
    await pressButton(answer);

    expect(screen).toHavePathname(expectedPathname);
});

test('deleting a theme says what happens to its panels', async () => {
    const api = await openFromThemes('Options for Dusk', { 'DELETE /themes/:id': null });
    await pressButton('Delete');
    expect(screen.getByText('1 panel will go back to the default theme.')).toBeOnTheScreen();

    await pressButton('Delete theme');

    expect(api.getRequests('DELETE /themes/theme-own')).toHaveLength(1);
});

test('leaving a hex field writes its color in full', async () => {
    await openFromThemes(/^Dusk/);
    await enterText('Alert hex code', 'f00');

    await act(async () => fireEvent(screen.getByLabelText('Alert hex code'), 'blur'));

    expect(screen.getByLabelText('Alert hex code')).toHaveDisplayValue('#FF0000');
});
