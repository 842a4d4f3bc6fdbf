import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { GENERAL_ICON_IDS, ICON_SUGGESTIONS } from '../../constants/iconSuggestions';
import { hasEveryWord, normalizeSearchText } from '../search';

const HOUSEHOLD_TAG = 'Home Automation';

/** Returns icons that suit `tile`, starting with its default icon. */
export function getSuggestedIconIds({ controlType, attribute, kind }, defaultIconId) {
    const iconIds = ICON_SUGGESTIONS[controlType] ?? ICON_SUGGESTIONS[attribute] ?? ICON_SUGGESTIONS[kind];
    return uniq([defaultIconId, ...(iconIds ?? []), ...GENERAL_ICON_IDS]);
}

/** Prepares the `[name, aliases, tags]` rows of the icon index for `searchIcons`, household icons first. */
export function createIconEntries(iconIndex) {
    const rows = sortBy(iconIndex, [
        ([, , tags]) => !tags.includes(HOUSEHOLD_TAG),
        // Variants have longer names, and one icon can have enough of them to fill the screen.
        ([iconId]) => iconId.split('-').length,
    ]);
    return rows.map(([iconId, aliases, tags]) => ({
        iconId,
        delimitedId: `-${iconId}-`,
        names: [iconId, ...aliases].join(' '),
        keywords: [iconId, ...aliases, ...tags].join(' ').toLowerCase(),
    }));
}

/** Returns the ids of the icons that match `query`: suggestions, then by name, alias and tag. */
export function searchIcons(entries, query, suggestedIconIds) {
    const words = normalizeSearchText(query);
    if (!words) return uniq([...suggestedIconIds, ...entries.map((entry) => entry.iconId)]);

    const prefix = `-${words.replaceAll(' ', '-')}`;
    const phrase = `${prefix}-`;
    const rankPredicates = [
        ({ iconId }) => suggestedIconIds.includes(iconId),
        ({ delimitedId }) => delimitedId.startsWith(phrase),
        ({ delimitedId }) => delimitedId.includes(phrase),
        ({ delimitedId }) => delimitedId.includes(prefix),
        ({ names }) => hasEveryWord(names, words),
        () => true,
    ];
    const iconIdsByRank = rankPredicates.map(() => []);
    for (const entry of entries.filter(({ keywords }) => hasEveryWord(keywords, words))) {
        iconIdsByRank[rankPredicates.findIndex((isMatch) => isMatch(entry))].push(entry.iconId);
    }
    return iconIdsByRank.flat();
}
