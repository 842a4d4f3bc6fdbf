const MOVE_STEP_COUNT = 12;

function createPointer({ press, move, release }) {
    let position;
    return {
        release,
        press(point) {
            position = point;
            return press(point);
        },
        async moveBy(deltaX, deltaY) {
            for (let step = 0; step < MOVE_STEP_COUNT; step += 1) {
                position = {
                    x: position.x + deltaX / MOVE_STEP_COUNT,
                    y: position.y + deltaY / MOVE_STEP_COUNT,
                };
                await move(position);
            }
        },
    };
}

export function createMouse({ mouse }) {
    const move = ({ x, y }) => mouse.move(x, y);
    return createPointer({
        move,
        press: (point) => move(point).then(() => mouse.down()),
        release: () => mouse.up(),
    });
}

/** Playwright's touchscreen can only tap, so this sends touches through the DevTools protocol. */
export async function createTouchscreen(page) {
    const session = await page.context().newCDPSession(page);
    const sendTouch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
    return createPointer({
        press: (point) => sendTouch('touchStart', [point]),
        move: (point) => sendTouch('touchMove', [point]),
        release: () => sendTouch('touchEnd', []),
    });
}

/** Resolves to the center of `locator` once it is on screen and has stopped moving. */
export async function getCenter(locator) {
    await locator.hover({ trial: true });
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
}
