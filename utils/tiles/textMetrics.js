// Text is sized from these estimates, in em, because measuring would lay out every tile twice.
const CHARACTER_WIDTHS = [
    [/[ .,:;'!|iIjl·]/, 0.28],
    [/[frt1°()/-]/, 0.42],
    [/[mwMW%—…]/, 0.94],
    [/[A-Z]/, 0.7],
    [/[0-9]/, 0.64],
    [/[\u0020-\u10ff–]/, 0.6],
];
const WIDE_CHARACTER_WIDTH = 1.2;

const widthsByCharacter = new Map();

function getCharacterWidth(character) {
    if (!widthsByCharacter.has(character)) {
        const entry = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
        widthsByCharacter.set(character, entry?.[1] ?? WIDE_CHARACTER_WIDTH);
    }
    return widthsByCharacter.get(character);
}

/** Returns the width of `text` at font size 1. */
export function estimateTextWidth(text) {
    return Array.from(text).reduce((width, character) => width + getCharacterWidth(character), 0);
}

/** Returns the largest font size, up to `fontSize`, at which `text` fits on one line of `width`. */
export function fitFontSize(text, width, fontSize) {
    return Math.min(fontSize, width / estimateTextWidth(text));
}

/** Returns the number of lines that `text` wraps to, or Infinity if a word would have to break. */
export function countWrappedLines(text, width, fontSize) {
    const spaceWidth = getCharacterWidth(' ') * fontSize;
    let lineCount = 1;
    let lineWidth = -spaceWidth;
    for (const word of text.split(' ')) {
        const wordWidth = estimateTextWidth(word) * fontSize;
        if (wordWidth > width) return Infinity;
        lineWidth += spaceWidth + wordWidth;
        if (lineWidth > width) {
            lineCount += 1;
            lineWidth = wordWidth;
        }
    }
    return lineCount;
}
