import { GENERAL_ICON_IDS, ICON_SUGGESTIONS } from '../../../constants/iconSuggestions';
import iconIndex from '../../../assets/icons/searchIndex.json';
import { createIconEntries, getSuggestedIconIds, searchIcons } from '../../../utils/editor/iconSearch';

const entries = createIconEntries(iconIndex);

test('an empty query lists over 7,000 icons, suggestions first', () => {
    const suggestedIconIds = getSuggestedIconIds({ kind: 'device', controlType: 'light' }, 'lamp');
    const iconIds = searchIcons(entries, ' ', suggestedIconIds);
    expect(iconIds.length).toBeGreaterThan(7000);
    expect(iconIds.slice(0, 3)).toEqual(['lamp', 'lightbulb', 'ceiling-light']);
});

test.each([
    ['car', 'car'],
    ['  Ceiling FAN ', 'ceiling-fan'],
    ['floor-lamp', 'floor-lamp'],
])('the query "%s" ranks %s first', (query, expectedIconId) => {
    expect(searchIcons(entries, query, [])[0]).toBe(expectedIconId);
});

test.each([
    ['alias', 'couch', 'sofa'],
    ['tag', 'animal', 'dog'],
    ['words in any order', 'lamp floor', 'floor-lamp'],
])('finds an icon by %s', (_name, query, expectedIconId) => {
    expect(searchIcons(entries, query, [])).toContain(expectedIconId);
});

test('regular expression syntax is plain text', () => {
    expect(searchIcons(entries, '.*[', [])).toEqual([]);
});

test('every suggestion is in the library', () => {
    const iconIds = new Set(entries.map((entry) => entry.iconId));
    const suggestedIconIds = [...Object.values(ICON_SUGGESTIONS).flat(), ...GENERAL_ICON_IDS];
    expect(suggestedIconIds.filter((iconId) => !iconIds.has(iconId))).toEqual([]);
});

test('base icons come before their variants', () => {
    const iconIndex = ['battery', 'battery-10', 'bed'].map((iconId) => [iconId, [], []]);
    expect(searchIcons(createIconEntries(iconIndex), '', [])).toEqual(['battery', 'bed', 'battery-10']);
});
