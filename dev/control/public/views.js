const ALARM_VALUES = ['clear', 'detected', 'tested'];
const HEALTH_VALUES = ['ONLINE', 'OFFLINE', 'UNHEALTHY'];

const VALUES_BY_ATTRIBUTE = {
    switch: ['on', 'off'],
    camera: ['on', 'off', 'restarting', 'unavailable'],
    contact: ['open', 'closed'],
    valve: ['open', 'closed'],
    door: ['open', 'closed', 'opening', 'closing', 'unknown'],
    lock: ['locked', 'unlocked', 'not fully locked', 'unknown'],
    motion: ['active', 'inactive'],
    presence: ['present', 'not present'],
    water: ['dry', 'wet'],
    smoke: ALARM_VALUES,
    carbonMonoxide: ALARM_VALUES,
};

function createElement(tagName, properties, ...children) {
    const element = document.createElement(tagName);
    element.append(...children);
    return Object.assign(element, properties);
}

function renderField(label, value, choices, onChange) {
    const isNumber = typeof value === 'number';
    const onchange = ({ target }) => onChange(isNumber ? target.valueAsNumber : target.value);
    const options = choices && Array.from(new Set([...choices, value]), (choice) => new Option(choice));
    const control = options
        ? createElement('select', { value, onchange }, ...options)
        : createElement('input', { type: isNumber ? 'number' : 'text', step: 'any', value, onchange });
    return createElement('label', { className: 'row' }, label, control);
}

// Vendor capabilities, whose ids contain a dot, add hundreds of attributes to one appliance.
function listEditableStates({ deviceId, status }) {
    return Object.entries(status)
        .flatMap(([component, capabilities]) =>
            Object.entries(capabilities).flatMap(([capability, states]) =>
                Object.entries(states).map(([attribute, { value, unit }]) => ({
                    deviceId,
                    component,
                    capability,
                    attribute,
                    value,
                    unit,
                })),
            ),
        )
        .filter(({ capability, value }) => !capability.includes('.') && typeof value !== 'object');
}

function renderDevice(device, { emitEvent, setHealth }) {
    const title = createElement('strong', {}, device.label ?? device.name);
    const healthField = renderField(title, device.healthState.state, HEALTH_VALUES, (health) =>
        setHealth(device.deviceId, health),
    );
    const stateFields = listEditableStates(device).map((state) => {
        const { component, attribute, unit } = state;
        const label = [component !== 'main' && component, attribute, unit && `(${unit})`]
            .filter(Boolean)
            .join(' ');
        return renderField(label, state.value, VALUES_BY_ATTRIBUTE[attribute], (value) =>
            emitEvent({ ...state, value }),
        );
    });
    return createElement(
        'div',
        { className: 'item', role: 'group', ariaLabel: title.textContent },
        healthField,
        ...stateFields,
    );
}

export function renderRooms({ rooms, devices }, actions) {
    return [...rooms, { name: 'No room' }].flatMap(({ roomId, name }) => {
        const items = devices
            .filter((device) => device.roomId === roomId)
            .map((device) => renderDevice(device, actions));
        const heading = createElement('h2', {}, name);
        return items.length > 0 ? createElement('section', { className: 'card' }, heading, ...items) : [];
    });
}

export function renderMessage({ to, subject, text }, index) {
    const summary = createElement('summary', {}, subject, ' ', createElement('small', {}, to));
    return createElement(
        'details',
        { className: 'item', open: index === 0 },
        summary,
        createElement('pre', {}, text),
    );
}
