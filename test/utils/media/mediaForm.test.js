import { FORMATS } from '../../../utils/media/formats';
import { MAX_URL_LENGTH, REFRESH_RANGE_SEC } from '../../../utils/media/mediaForm';
import { SCHEMAS } from '../../support/contract';

test("the form's formats and limits equal the contract", () => {
    expect(Object.keys(FORMATS)).toEqual(SCHEMAS.MediaFormat.enum);
    expect(MAX_URL_LENGTH).toBe(SCHEMAS.MediaSourceCreate.properties.url.maxLength);
    expect(REFRESH_RANGE_SEC.max).toBe(SCHEMAS.RefreshSec.maximum);
});
