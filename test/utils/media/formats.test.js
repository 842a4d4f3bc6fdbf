import urlCases from '../../../server/internal/media/testdata/url_cases.json';
import { classifyMedia } from '../../../utils/media/formats';
import { normalizeMediaUrl, parseMediaUrl } from '../../../utils/media/mediaUrl';

const listCases = (field) => urlCases.filter((urlCase) => field in urlCase);

test.each(listCases('format'))(
    '$input is $format',
    ({ input, url = input, contentType, format, mayHoldSecret = false }) => {
        expect(normalizeMediaUrl(input)).toBe(url);
        expect(classifyMedia(url, contentType)).toEqual({ format });
        expect(parseMediaUrl(url).mayHoldSecret).toBe(mayHoldSecret);
    },
);

test.each(listCases('unsupportedKind'))(
    '$input is unsupported',
    ({ input, contentType, unsupportedKind }) => {
        expect(classifyMedia(normalizeMediaUrl(input), contentType)).toEqual({ unsupportedKind });
    },
);

test.each(listCases('isInvalid'))('$input is invalid', ({ input }) => {
    expect(parseMediaUrl(normalizeMediaUrl(input))).toBeNull();
});

test.each([
    ['p%40ss', 'p@ss'],
    ['p@ss:word', 'p@ss:word'],
    ['100%', '100%'],
])('the typed password %s is read as %s and left out of the request URL', (typedPassword, password) => {
    expect(parseMediaUrl(`http://admin:${typedPassword}@camera.example/a@b`)).toMatchObject({
        requestUrl: 'http://camera.example/a@b',
        credentials: { username: 'admin', password },
    });
});
