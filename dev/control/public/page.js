import { renderMessage, renderRooms } from './views.js';

const POLL_INTERVAL_MS = 2000;
const MAX_MESSAGE_COUNT = 6;

const getElement = (id) => document.getElementById(id);
const getLocationId = () =>
    getElement('location').value || new URLSearchParams(location.search).get('locationId');
const renderedJsonById = new Map();

async function sendRequest(method, path, body) {
    const headers = { 'Content-Type': 'application/json' };
    const response = await fetch(`/dev${path}`, { method, headers, body: JSON.stringify(body) });
    if (!response.ok)
        throw new Error(`${method} /dev${path} returned ${response.status}: ${await response.text()}`);
    return response.json();
}

function showError(error) {
    getElement('error').textContent = error.message;
}

function submitChange(method, path, body) {
    sendRequest(method, path, body).then(refreshPage).catch(showError);
}

// Skips unchanged data and a focused container, so that polling never interrupts typing.
function updateContainer(id, data, renderChildren) {
    const json = JSON.stringify(data);
    const hasFocus = document.hasFocus() && getElement(id).querySelector(':is(input, select):focus');
    if (renderedJsonById.get(id) === json || hasFocus) return;
    renderedJsonById.set(id, json);
    getElement(id).replaceChildren(...renderChildren(data));
}

const deviceActions = {
    emitEvent: (event) => submitChange('POST', '/events', event),
    setHealth: (deviceId, health) => submitChange('PATCH', `/devices/${deviceId}`, { health }),
};

async function refreshPage() {
    const { items: locations } = await sendRequest('GET', '/locations');
    const locationId = getLocationId() || locations[0].locationId;
    updateContainer('location', locations, () =>
        locations.map((item) => new Option(item.name, item.locationId)),
    );
    getElement('location').value = locationId;

    const paths = [`/locations/${locationId}`, `/hub-mode?locationId=${locationId}`, '/mail', '/clock'];
    const [hubLocation, { mode, modes }, mail, { now }] = await Promise.all(
        paths.map((path) => sendRequest('GET', path)),
    );
    updateContainer('rooms', hubLocation, () => renderRooms(hubLocation, deviceActions));
    updateContainer('mail', mail.items.slice(0, MAX_MESSAGE_COUNT), (messages) =>
        messages.map(renderMessage),
    );
    updateContainer('mode', mode, () => modes.map((name) => new Option(name, name, false, name === mode)));
    getElement('clock').textContent = new Date(now).toLocaleString([], {
        dateStyle: 'medium',
        timeStyle: 'short',
    });
    getElement('error').textContent = '';
}

const pollState = () => refreshPage().catch(showError);

getElement('location').onchange = pollState;
getElement('mode').onchange = ({ target }) =>
    submitChange('PUT', '/hub-mode', { mode: target.value, locationId: getLocationId() });
for (const button of document.querySelectorAll('[data-advance-sec]')) {
    button.onclick = () => submitChange('POST', '/clock', { advanceSec: Number(button.dataset.advanceSec) });
}

pollState();
setInterval(pollState, POLL_INTERVAL_MS);
