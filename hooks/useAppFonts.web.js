import latin400 from '@fontsource/bricolage-grotesque/files/bricolage-grotesque-latin-400-normal.woff2';
import latin600 from '@fontsource/bricolage-grotesque/files/bricolage-grotesque-latin-600-normal.woff2';
import latin700 from '@fontsource/bricolage-grotesque/files/bricolage-grotesque-latin-700-normal.woff2';
import latinExtended400 from '@fontsource/bricolage-grotesque/files/bricolage-grotesque-latin-ext-400-normal.woff2';
import latinExtended600 from '@fontsource/bricolage-grotesque/files/bricolage-grotesque-latin-ext-600-normal.woff2';
import latinExtended700 from '@fontsource/bricolage-grotesque/files/bricolage-grotesque-latin-ext-700-normal.woff2';
import vietnamese400 from '@fontsource/bricolage-grotesque/files/bricolage-grotesque-vietnamese-400-normal.woff2';
import vietnamese600 from '@fontsource/bricolage-grotesque/files/bricolage-grotesque-vietnamese-600-normal.woff2';
import vietnamese700 from '@fontsource/bricolage-grotesque/files/bricolage-grotesque-vietnamese-700-normal.woff2';
import unicodeRanges from '@fontsource/bricolage-grotesque/unicode.json';
import { useEffect } from 'react';
import { FONTS } from '../constants/tokens';

// Latin loads at once. The browser downloads another subset when its characters are on the screen.
const SUBSET_URLS_BY_FAMILY = {
    [FONTS.regular]: { vietnamese: vietnamese400, 'latin-ext': latinExtended400, latin: latin400 },
    [FONTS.semiBold]: { vietnamese: vietnamese600, 'latin-ext': latinExtended600, latin: latin600 },
    [FONTS.bold]: { vietnamese: vietnamese700, 'latin-ext': latinExtended700, latin: latin700 },
};

function registerFontFaces() {
    for (const [family, subsetUrls] of Object.entries(SUBSET_URLS_BY_FAMILY)) {
        for (const [subset, url] of Object.entries(subsetUrls)) {
            const descriptors = { unicodeRange: unicodeRanges[subset], display: 'swap' };
            document.fonts.add(new FontFace(family, `url("${url}")`, descriptors));
        }
    }
    // After a failed download, text keeps the fallback font.
    Promise.allSettled(Object.values(FONTS).map((family) => document.fonts.load(`1em ${family}`)));
}

/** Registers the fonts. Text can render at once, because a browser redraws it when its font arrives. */
export function useAppFonts() {
    useEffect(registerFontFaces, []);
    return true;
}
