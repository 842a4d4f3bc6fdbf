import { act, fireEvent, screen } from '@testing-library/react-native';
import TileSurface from '../../../components/Tiles/TileSurface';
import {
    buildDeviceTile,
    buildGarageDoor,
    buildLight,
    buildSnapshot,
    buildStates,
    buildSwitch,
    withDevice,
    withTile,
} from '../../support/panelFixtures';
import { advanceTime, setWindowSize } from '../../support/renderApp';
import { getButton, renderPanel } from '../../support/renderPanel';

jest.mock('../../../components/Tiles/TileSurface', () =>
    jest.fn(jest.requireActual('../../../components/Tiles/TileSurface').default),
);

const buildSensors = (length) =>
    Array.from({ length }, (_, index) =>
        buildDeviceTile(`Sensor ${index}`, 'reading', { temperature: [20, 'C'] }),
    );

const listRenderedDeviceIds = () => TileSurface.mock.calls.map(([{ tile }]) => tile.deviceId);

describe('render counts', () => {
    test('one event renders only its own tile on a 200-tile panel', async () => {
        setWindowSize(390, 9000);
        const server = await renderPanel(buildSensors(200));
        expect(listRenderedDeviceIds()).toHaveLength(200);

        TileSurface.mockClear();
        await server.sendValues('sensor-150', { temperature: 21 });
        expect(listRenderedDeviceIds()).toEqual(['sensor-150']);
    });

    test('an unchanged snapshot renders no tile', async () => {
        const server = await renderPanel(buildSensors(6));
        TileSurface.mockClear();
        await server.sendEvent('snapshot', server.snapshot);
        expect(listRenderedDeviceIds()).toEqual([]);
    });

    test('a backlog of 500 events draws only the final state', async () => {
        const server = await renderPanel(buildSensors(1));
        await advanceTime(1_000);
        TileSurface.mockClear();
        for (let temperature = 1; temperature <= 500; temperature += 1) {
            server.stream.sendEvent('deviceState', {
                deviceId: 'sensor-0',
                states: buildStates({ temperature }),
            });
        }
        await advanceTime(100);
        expect(TileSurface.mock.calls.map(([{ description }]) => description.text)).toEqual(['500 °C']);
    });

    test('only the rows near the screen are mounted', async () => {
        await renderPanel(buildSensors(60));
        expect(screen.getAllByText(/^Sensor/)).toHaveLength(21);

        fireEvent.scroll(screen.getByTestId('panelGrid'), { nativeEvent: { contentOffset: { y: 1700 } } });
        expect(screen.getByText('Sensor 59')).toBeOnTheScreen();
        expect(screen.queryByText('Sensor 0')).toBeNull();
    });

    test('a scrolled grid that shrinks without a scroll event still mounts its tiles', async () => {
        const server = await renderPanel(buildSensors(60));
        fireEvent.scroll(screen.getByTestId('panelGrid'), { nativeEvent: { contentOffset: { y: 1700 } } });
        await server.sendEvent('snapshot', buildSnapshot(buildSensors(3)));
        expect(screen.getAllByText(/^Sensor/)).toHaveLength(3);
    });
});

describe('live changes', () => {
    test('an event without a unit keeps the last known unit', async () => {
        const server = await renderPanel(buildSensors(1));
        await server.sendValues('sensor-0', { temperature: 0 });
        expect(getButton('Sensor 0, 0 °C')).toBeOnTheScreen();
    });

    test.each([
        [{ label: 'Espresso' }, 'Espresso, Off'],
        [{ health: 'removed' }, 'Coffee, Removed'],
    ])('a tile follows its device to %j', async (deviceFields, expectedName) => {
        const server = await renderPanel([buildSwitch()]);
        await server.sendEvent('snapshot', buildSnapshot([withDevice(buildSwitch(), deviceFields)]));
        expect(getButton(expectedName)).toBeOnTheScreen();
    });

    test('a wide header summarizes what is open and how many lights are on', async () => {
        setWindowSize(1280, 800);
        const server = await renderPanel([buildGarageDoor('open'), buildLight(), buildSwitch('on')]);
        expect(screen.getByText('Garage open')).toBeOnTheScreen();
        expect(screen.getByText('1 light on')).toBeOnTheScreen();

        await server.sendValues('garage', { door: 'closed' });
        expect(screen.queryByText('Garage open')).toBeNull();
    });

    test('a tile of width 4 fits a 360 px screen after a rotation', async () => {
        setWindowSize(800, 360);
        const panel = { ...buildSnapshot([]).panel, columns: 6, tileSizePx: 140 };
        await renderPanel([withTile(buildSwitch(), { x: 2, w: 4 })], { panel });

        act(() => setWindowSize(360, 800));
        expect(getButton('Coffee, Off')).toHaveStyle({ left: 0, width: 320 });
    });
});
