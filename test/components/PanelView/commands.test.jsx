import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { createErrorResponse } from '../../support/fakeApi';
import {
    buildGarageDoor,
    buildLock,
    buildSwitch,
    buildThermostat,
    withDevice,
    withTile,
} from '../../support/panelFixtures';
import { advanceTime } from '../../support/renderApp';
import { COMMAND_ROUTE, getButton, pressButton, renderPanel } from '../../support/renderPanel';

/** Presses a button at the first of `xPositions`, moves through the rest, and releases at the last. */
async function swipeButton(name, xPositions) {
    const button = getButton(name);
    const events = xPositions.map((pageX) => ({ nativeEvent: { pageX, pageY: 100 } }));
    fireEvent(button, 'pressIn', events[0]);
    events.slice(1, -1).forEach((event) => fireEvent(button, 'pressMove', event));
    fireEvent.press(button, events.at(-1));
    await advanceTime(1_000);
}

describe('a switch tile', () => {
    test('changes at once and names itself in the command', async () => {
        const server = await renderPanel([buildSwitch('off')]);
        await pressButton('Coffee, Off');

        expect(getButton('Coffee, On')).toBeBusy();
        expect(server.api.getRequests(COMMAND_ROUTE)).toMatchObject([
            {
                params: { id: 'coffee' },
                body: { tileId: 'coffee-switch', capability: 'switch', command: 'on' },
            },
        ]);
    });

    test.each([
        [502, 'commandFailed'],
        [429, 'rateLimited'],
    ])('returns to its prior state after a %i, and does not ask to reconnect', async (status, code) => {
        const server = await renderPanel([buildSwitch('off')]);
        server.api.setRoutes({ [COMMAND_ROUTE]: () => createErrorResponse(status, code) });
        await pressButton('Coffee, Off');

        expect(screen.getByText('Command failed')).toBeOnTheScreen();
        expect(getButton('Coffee, Off')).toBeEnabled();
        expect(screen.queryByText('Reconnect')).toBeNull();
    });

    test('does not flicker when a snapshot repeats the old value before the confirmation', async () => {
        const server = await renderPanel([buildSwitch('off')]);
        await pressButton('Coffee, Off');
        await advanceTime(2_000);
        await server.sendEvent('snapshot', server.snapshot);
        expect(getButton('Coffee, On')).toBeBusy();

        await advanceTime(4_000);
        await server.sendValues('coffee', { switch: 'on' });
        expect(getButton('Coffee, On')).not.toBeBusy();
    });

    test('does not flicker when the first of two quick taps is confirmed', async () => {
        const server = await renderPanel([buildSwitch('off')]);
        await pressButton('Coffee, Off');
        await pressButton('Coffee, On');
        await server.sendValues('coffee', { switch: 'on' });
        expect(getButton('Coffee, Off')).toBeOnTheScreen();
    });

    test("is settled by the server's status read when the hub sends no event", async () => {
        const server = await renderPanel([buildSwitch('off')]);
        await pressButton('Coffee, Off');
        await advanceTime(10_000);
        await server.sendValues('coffee', { switch: 'on' });
        await advanceTime(5_500);

        expect(getButton('Coffee, On')).not.toBeBusy();
        expect(screen.queryByText('Command failed')).toBeNull();
    });

    test('reverts without a retry when the device never changes', async () => {
        const server = await renderPanel([buildSwitch('off')]);
        await pressButton('Coffee, Off');
        await advanceTime(15_500);

        expect(getButton('Coffee, Off')).toBeOnTheScreen();
        expect(screen.getByText('Command failed')).toBeOnTheScreen();
        expect(server.listCommands()).toEqual([['on']]);
    });

    test.each([
        ['5 px', [50, 55], [['on']]],
        ['30 px', [50, 80], []],
        ['30 px and back', [50, 80, 50], []],
    ])(
        'after a press that moves %s through x = %j, sends %j',
        async (_movement, xPositions, expectedCommands) => {
            const server = await renderPanel([buildSwitch('off')]);
            await swipeButton('Coffee, Off', xPositions);
            expect(server.listCommands()).toEqual(expectedCommands);
        },
    );

    test('sends nothing when a long press is released', async () => {
        const server = await renderPanel([buildSwitch('off')]);
        await userEvent.longPress(getButton('Coffee, Off'), { duration: 700 });

        expect(await screen.findByRole('button', { name: 'Turn on' })).toBeOnTheScreen();
        expect(server.listCommands()).toEqual([]);
    });
});

describe('a lock or door tile', () => {
    test('unlocks after a confirmation, and reads "Unlocking…" until the hub confirms', async () => {
        const server = await renderPanel([buildLock('locked')]);
        await pressButton('Front door, Locked');
        expect(server.listCommands()).toEqual([]);

        await advanceTime(500);
        await pressButton('Unlock');
        expect(getButton('Front door, Unlocking…')).toBeOnTheScreen();

        await server.sendValues('front-door', { lock: 'unlocked' });
        expect(getButton('Front door, Unlocked')).toBeOnTheScreen();
    });

    test('stays closed when a double tap lands on the confirm button', async () => {
        const server = await renderPanel([buildGarageDoor('closed')]);
        await pressButton('Garage, Closed');
        await pressButton('Open');
        expect(server.listCommands()).toEqual([]);
    });

    test('stays closed when the confirmation is canceled', async () => {
        const server = await renderPanel([buildGarageDoor('closed')]);
        await pressButton('Garage, Closed');
        await pressButton('Cancel');
        expect(server.listCommands()).toEqual([]);
    });

    test('withdraws a confirmation that is unanswered for 30 s', async () => {
        const server = await renderPanel([buildGarageDoor('closed')]);
        await pressButton('Garage, Closed');
        await advanceTime(29_000);
        expect(screen.getByText('Open Garage?')).toBeOnTheScreen();

        await advanceTime(1_000);
        expect(screen.queryByText('Open Garage?')).toBeNull();
        expect(server.listCommands()).toEqual([]);
    });

    test('asks for a confirmation when the hub reports its opener as a switch', async () => {
        const server = await renderPanel([
            withDevice(buildSwitch('off', 'Gate'), { category: 'GarageDoor' }),
        ]);
        await pressButton('Gate, Off');

        expect(screen.getByText('Turn on Gate?')).toBeOnTheScreen();
        expect(server.listCommands()).toEqual([]);
    });

    test('does not report a failure when the app was in the background and could not see the result', async () => {
        await renderPanel([buildLock('unlocked')]);
        await pressButton('Front door, Unlocked');
        act(() => focusManager.setFocused(false));
        await advanceTime(45_500);

        expect(screen.queryByText('Command failed')).toBeNull();
        expect(getButton('Front door, Unlocked, last known state')).toBeOnTheScreen();
    });

    test('stays closed when the connection drops during the confirmation', async () => {
        const server = await renderPanel([buildGarageDoor('closed')]);
        await pressButton('Garage, Closed');
        await server.setOnline(false);
        await advanceTime(500);
        await pressButton('Open');
        expect(server.listCommands()).toEqual([]);
    });

    test.each([
        ['unknown', 'Check lock'],
        ['not fully locked', 'Jammed'],
    ])('never reads "Locked" when the hub answers lock with "%s"', async (value, expectedText) => {
        const server = await renderPanel([buildLock('unlocked')]);
        await pressButton('Front door, Unlocked');
        expect(getButton('Front door, Locking…')).toBeOnTheScreen();

        await server.sendValues('front-door', { lock: value });
        expect(getButton(`Front door, ${expectedText}`)).toBeOnTheScreen();
    });
});

describe('a thermostat tile', () => {
    const renderDialTile = () => renderPanel([withTile(buildThermostat(), { w: 2, h: 2 })]);

    test('sends a debounced value before the app is suspended, and not again on resume', async () => {
        const server = await renderDialTile();
        await pressButton('Raise Thermostat');
        act(() => focusManager.setFocused(false));
        await advanceTime(50);
        expect(server.listCommands()).toEqual([['setHeatingSetpoint', 21.5]]);

        act(() => focusManager.setFocused(true));
        await advanceTime(1_000);
        expect(server.listCommands()).toHaveLength(1);
    });

    test('ignores a swipe across a stepper', async () => {
        const server = await renderDialTile();
        await swipeButton('Raise Thermostat', [50, 80]);
        expect(server.listCommands()).toEqual([]);
    });

    test('sends one command with the final value for eight taps in 2 s', async () => {
        const server = await renderDialTile();
        for (let count = 0; count < 8; count += 1) {
            await pressButton('Raise Thermostat');
            await advanceTime(200);
        }
        expect(screen.getByText('25°')).toBeOnTheScreen();

        await advanceTime(1_000);
        expect(server.listCommands()).toEqual([['setHeatingSetpoint', 25]]);
    });
});

describe('scene and panel link tiles', () => {
    test('a scene tile runs its scene', async () => {
        const route = 'POST /scenes/:id/execute';
        const server = await renderPanel([{ tile: { id: 'tile-1', kind: 'scene', sceneId: 'scene-1' } }], {
            scenes: [{ id: 'scene-1', name: 'Good night', isRemoved: false }],
        });
        server.api.setRoutes({ [route]: { result: 'ok' } });
        await pressButton('Good night, Scene');

        expect(server.api.getRequests(route)).toMatchObject([
            { params: { id: 'scene-1' }, body: { tileId: 'tile-1' } },
        ]);
        expect(screen.getByText('Scene started')).toBeOnTheScreen();
    });

    test('a panel link opens its panel on a single stream', async () => {
        const server = await renderPanel([
            {
                tile: {
                    id: 'tile-1',
                    kind: 'panelLink',
                    targetPanelId: 'panel-2',
                    targetPanelName: 'Upstairs',
                },
            },
        ]);
        server.snapshot = {
            ...server.snapshot,
            panel: { ...server.snapshot.panel, id: 'panel-2', name: 'Upstairs' },
        };
        await pressButton('Upstairs, Open panel');

        expect(await screen.findByRole('heading', { name: 'Upstairs' })).toBeOnTheScreen();
        expect(server.stream.getOpenCount()).toBe(1);
    });
});
