import { act, screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { DeviceEventEmitter } from 'react-native';
import { failWithNetworkError } from '../../support/fakeApi';
import { buildStoredTile, LAMP } from '../../support/fakeEditorApi';
import { enterText, pressControl, renderEditor } from '../../support/renderEditor';

test('an empty panel opens the sheet, which adds two attributes of one device', async () => {
    const { server } = await renderEditor([]);
    await pressControl(/Café sensor/);
    await pressControl(/Temperature/, 'checkbox');
    await pressControl(/Battery/, 'checkbox');
    await pressControl('Add 2 tiles');

    expect(server.getSnapshot().tiles).toMatchObject([
        { attribute: 'temperature' },
        { attribute: 'battery' },
    ]);
    expect(screen.getByLabelText(/19\.8.°C, row 1, column 1/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/84%, row 1, column 2/)).toBeOnTheScreen();
});

test('a new tile shows its value before it is saved', async () => {
    await renderEditor([], { 'POST /tiles': failWithNetworkError });
    await pressControl(/Floor lamp/, 'checkbox');
    await pressControl('Add 1 tile');
    expect(screen.getByLabelText(/Floor lamp, On/)).toBeOnTheScreen();
});

test('the selection spans tabs: a scene, a clock, a spacer and a panel link', async () => {
    const { server } = await renderEditor([]);
    await pressControl('Scenes', 'radio');
    await pressControl(/Movie night/, 'checkbox');
    await pressControl('More', 'radio');
    for (const name of [/Clock/, /Spacer/, /Upstairs/]) await pressControl(name, 'checkbox');
    await pressControl('Add 4 tiles');

    expect(server.getSnapshot().tiles).toMatchObject([
        { kind: 'scene', sceneId: 'scene-1' },
        { kind: 'clock', w: 2 },
        { kind: 'spacer' },
        { kind: 'panelLink', targetPanelId: 'panel-2' },
    ]);
});

test.each([' CAFE ', 'battery', 'sensor hall'])('the search "%s" finds only the sensor', async (query) => {
    await renderEditor([]);
    await enterText('Search 3 devices', query);
    expect(screen.getByText('Café sensor')).toBeOnTheScreen();
    expect(screen.queryByText('Front door')).toBeNull();
});

test('a room filters the devices, and those on the panel are marked', async () => {
    await renderEditor([buildStoredTile(LAMP, 0)]);
    await pressControl('Add tile');
    await pressControl('Den', 'radio');
    expect(screen.getByText('On · already on this panel')).toBeOnTheScreen();
    expect(screen.queryByText('Front door')).toBeNull();
});

test('a full panel names the limit', async () => {
    await renderEditor(range(200).map((y) => ({ id: `spacer-${y}`, kind: 'spacer', x: 0, y, w: 1, h: 1 })));
    await pressControl('Add tile');
    await pressControl(/Floor lamp/, 'checkbox');
    expect(screen.getByText(/A panel holds up to 200 tiles/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Add 1 tile')).toBeDisabled();
});

test('an open keyboard leaves only the search and its results', async () => {
    await renderEditor([]);
    await enterText('Search 3 devices', 'lamp');

    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 440, height: 300 } }));
    expect(screen.queryAllByRole('radio')).toEqual([]);
    expect(screen.getByText('Floor lamp')).toBeOnTheScreen();

    act(() => DeviceEventEmitter.emit('keyboardDidHide'));
    expect(screen.getByRole('radio', { name: 'Scenes' })).toBeOnTheScreen();
});
