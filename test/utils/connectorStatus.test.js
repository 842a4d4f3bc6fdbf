import { getConnectorLabel } from '../../utils/connectorStatus';

const TRIAL_LOCATION = { connectorState: 'trial', trialEndsAt: '2027-01-15T12:00:00Z' };

test.each([
    ['2027-01-01T11:59:59Z', 'Trial, 14 days left'],
    ['2027-01-02T11:00:00Z', 'Trial, 14 days left'],
    ['2027-01-02T12:00:00Z', 'Trial, 13 days left'],
    ['2027-01-15T11:59:30Z', 'Trial, 1 day left'],
])('at %s the trial reads "%s"', (now, expectedLabel) => {
    expect(getConnectorLabel(TRIAL_LOCATION, Date.parse(now))).toBe(expectedLabel);
});
