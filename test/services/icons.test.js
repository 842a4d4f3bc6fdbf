import { getIconPath, loadIconIndex, loadIconPath } from '../../services/icons';

describe('icon library', () => {
    test('a default icon needs no shard', () => {
        expect(getIconPath('lightbulb')).toMatch(/^M/);
    });

    test('each of more than 3,000 indexed icons loads', async () => {
        const entries = await loadIconIndex();
        const missingNames = [];
        for (const [name] of entries) {
            if (!(getIconPath(name) ?? (await loadIconPath(name)))) missingNames.push(name);
        }
        expect(entries.length).toBeGreaterThan(3000);
        expect(missingNames).toEqual([]);
    });

    test.each(['no-such-icon', 'zzzzzz', 'constructor'])('"%s" has no path', async (iconId) => {
        expect(await loadIconPath(iconId)).toBeUndefined();
    });
});
