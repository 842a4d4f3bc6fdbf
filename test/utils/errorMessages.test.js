import { ERROR_MESSAGES, getErrorMessage } from '../../utils/errorMessages';
import { ApiError } from '../../utils/errors';
import { SCHEMAS } from '../support/contract';

test('every error code of the contract has a message', () => {
    expect(Object.keys(ERROR_MESSAGES).sort()).toEqual([...SCHEMAS.ErrorCode.enum].sort());
});

test.each([
    [{ code: 'tileLimit', limit: 200 }, 'A panel holds up to 200 tiles.'],
    [{ code: 'wrongPin', remainingAttemptCount: 3 }, 'Wrong PIN. 3 tries left.'],
    [{ code: 'wrongPin', remainingAttemptCount: 1 }, 'Wrong PIN. 1 try left.'],
    [{ code: 'wrongCode' }, 'Wrong code.'],
    [{ code: 'codeFromNewerServer', message: 'technical text' }, 'Something went wrong. Try again.'],
])('%j reads "%s"', (body, expectedMessage) => {
    expect(getErrorMessage(new ApiError(400, body))).toBe(expectedMessage);
});
