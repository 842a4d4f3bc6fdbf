import { TEST_USERS } from '../../dev/seed/users';
import { createUser, expect, test, urls } from './support/fixtures';

test('the demo panels have no empty cells', async () => {
    const { api } = await createUser(TEST_USERS.owner.email);
    const { items: panels } = await api.get('/panels');

    expect(panels.map(({ name }) => name)).toEqual([
        'Downstairs',
        'Upstairs',
        'Bedside',
        'Guests',
        'Security',
    ]);
    for (const { name, columns, thumbnailTiles } of panels) {
        const rowCount = Math.max(...thumbnailTiles.map(({ y, h }) => y + h));
        const cellCount = thumbnailTiles.reduce((sum, { w, h }) => sum + w * h, 0);
        expect(cellCount, name).toBe(columns * rowCount);
    }
});

test('a sensor changed on the simulator page updates an open panel', async ({
    page,
    openPage,
    openPanel,
    location,
}) => {
    await openPanel(['Patio door']);
    await expect(page.getByText('Closed')).toBeVisible();

    const simulatorPage = await openPage();
    await simulatorPage.goto(`${urls.fakes}/?locationId=${location.hubLocationId}`);
    await simulatorPage.getByRole('group', { name: 'Patio door' }).getByLabel('contact').selectOption('open');

    await expect(page.getByText(/^Open/)).toBeVisible();
});
