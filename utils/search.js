import deburr from 'lodash/deburr';

/** Lowercases `text`, strips its accents and treats hyphens as spaces. */
export function normalizeSearchText(text) {
    return deburr(text)
        .toLowerCase()
        .replace(/[\s-]+/g, ' ')
        .trim();
}

/** Whether `text` contains every word of `query`. Both must be normalized. */
export function hasEveryWord(text, query) {
    return query.split(' ').every((word) => text.includes(word));
}
