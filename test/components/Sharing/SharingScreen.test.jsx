import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { Platform } from 'react-native';
import { createErrorResponse, failWithNetworkError } from '../../support/fakeApi';
import { buildPanelSummary } from '../../support/fixtures';
import { enterText, pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const EMAIL = 'sitter@example.test';

function buildShare(overrides) {
    return {
        id: 'share-1',
        inviteeEmail: EMAIL,
        role: 'viewer',
        state: 'pending',
        invitedAt: new Date().toISOString(),
        invitationExpiresAt: addDays(Date.now(), 7).toISOString(),
        ...overrides,
    };
}

/** Renders Sharing over a fake server that changes `shares` in place. */
function renderSharing(shares = [], routes = {}) {
    return renderApp('/panels/panel-1/share', {
        routes: {
            'GET /panels': { items: [buildPanelSummary()] },
            'GET /shares': () => ({ items: shares }),
            'POST /shares': ({ body }) => (shares[shares.length] = buildShare(body)),
            'PATCH /shares/:id': ({ body }) => Object.assign(shares[0], body),
            'DELETE /shares/:id': () => shares.pop(),
            'POST /shares/:id/resend': () => Object.assign(shares[0], buildShare()),
            ...routes,
        },
    });
}

async function pickDate(date) {
    if (Platform.OS === 'android') await pressButton(/^Last day/);
    const { onValueChange } =
        DateTimePickerAndroid.open.mock.lastCall?.[0] ?? screen.UNSAFE_getByType(DateTimePicker).props;
    act(() => onValueChange({}, date));
}

test('invites a viewer without an end by default, and clears the form', async () => {
    const api = await renderSharing();
    await screen.findByText('Only you, so far');

    await enterText('Email address', ' Sitter@Example.test ');
    await pressButton('Send invitation');

    expect(api.getRequests('POST /shares')[0].body).toEqual({
        panelId: 'panel-1',
        inviteeEmail: EMAIL,
        role: 'viewer',
    });
    expect(screen.getByText('Can view · sent just now')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('');
});

test('invites a member through the end of a picked day', async () => {
    const shares = [];
    const lastDay = addDays(Date.now(), 20);
    await renderSharing(shares);
    await enterText('Email address', EMAIL);
    await pressControl('radio', 'Can control');
    await pressButton(/Access ends/);
    await pickDate(lastDay);
    await pressButton('Done');

    await pressButton('Send invitation');

    expect(shares).toMatchObject([{ role: 'member', endsAt: endOfDay(lastDay).toISOString() }]);
});

test.each([
    ['', undefined, 'Enter their email address.'],
    ['sitter', undefined, 'Enter a valid email address.'],
    [EMAIL, () => createErrorResponse(409, 'alreadyShared'), /already shared/],
    [EMAIL, failWithNetworkError, "Can't reach server"],
])('a rejected invitation to "%s" keeps the text (%#)', async (text, route, expectedMessage) => {
    await renderSharing([], { 'POST /shares': route });

    await enterText('Email address', text);
    await pressButton('Send invitation');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(text);
});

test.each([
    ['Revoke access', 0],
    ['Cancel', 1],
])('answering "%s" to the revocation prompt leaves %i shares', async (answer, expectedCount) => {
    await renderSharing([buildShare({ state: 'active' })]);
    await pressButton(`Revoke ${EMAIL}`);

    await pressButton(answer);

    expect(screen.queryAllByText(EMAIL)).toHaveLength(expectedCount);
});

test('a failed revocation is reported and keeps the person listed', async () => {
    await renderSharing([buildShare({ state: 'active' })], { 'DELETE /shares/:id': failWithNetworkError });
    await pressButton(`Revoke ${EMAIL}`);

    await pressButton('Revoke access');

    expect(screen.getByText("Couldn't revoke the access")).toBeOnTheScreen();
    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
});

test('changes a role', async () => {
    await renderSharing([buildShare({ state: 'active' })]);
    await pressButton(`${EMAIL}, Can view`);

    await pressButton('Let them control');

    expect(screen.getByLabelText(`${EMAIL}, Can control`)).toBeOnTheScreen();
});

test('removes an end date', async () => {
    const api = await renderSharing([buildShare({ state: 'active', endsAt: addDays(Date.now(), 1) })]);
    await pressButton(/through tomorrow/);
    await pressButton('Change end date');

    await pressControl('radio', 'Never');
    await pressButton('Done');

    expect(api.getRequests('PATCH /shares/share-1')[0].body).toEqual({ endsAt: null });
});

test('resends an expired invitation', async () => {
    await renderSharing([buildShare({ invitationExpiresAt: '2020-01-01T00:00:00Z' })]);
    await pressButton(/invitation expired/);

    await pressButton('Resend invitation');

    expect(screen.getByText('Can view · sent just now')).toBeOnTheScreen();
});

test('a member gets no invitation form', async () => {
    await renderSharing([], { 'GET /panels': { items: [buildPanelSummary({ role: 'member' })] } });

    expect(await screen.findByText('Panel not found')).toBeOnTheScreen();
});
