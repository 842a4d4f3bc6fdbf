import { createSaveQueue, DEBOUNCE_MS } from '../../services/saveQueue';

const TRANSIENT_ERROR = new Error('transient');

function createQueue(send = jest.fn()) {
    const callbacks = { send, onSaved: jest.fn(), onRefused: jest.fn(), onChange: jest.fn() };
    return {
        ...callbacks,
        ...createSaveQueue({ ...callbacks, isRetryable: (error) => error === TRANSIENT_ERROR }),
    };
}

beforeEach(() => jest.useFakeTimers());

test('sends the next operation only after the previous response', async () => {
    const queue = createQueue(jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100))));
    queue.enqueue(['first']);
    queue.enqueue(['second']);

    await jest.advanceTimersByTimeAsync(99);
    expect(queue.send.mock.calls).toEqual([['first']]);
    await jest.advanceTimersByTimeAsync(101);
    expect(queue.onSaved.mock.calls).toEqual([['first'], ['second']]);
});

test('retries a transient failure without limit, and holds back later operations', async () => {
    const queue = createQueue(jest.fn().mockRejectedValue(TRANSIENT_ERROR));
    queue.enqueue(['first', 'second']);
    await jest.advanceTimersByTimeAsync(600_000);
    expect(queue.onChange).toHaveBeenLastCalledWith({
        pendingOperations: ['first', 'second'],
        isRetrying: true,
    });

    queue.send.mockResolvedValue();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(queue.onSaved.mock.calls).toEqual([['first'], ['second']]);
    expect(queue.onChange).toHaveBeenLastCalledWith({ pendingOperations: [], isRetrying: false });
});

test('drops a refused operation and continues', async () => {
    const refusal = new Error('refused');
    const queue = createQueue(jest.fn().mockRejectedValueOnce(refusal));
    queue.enqueue(['first', 'second']);
    await jest.runAllTimersAsync();
    expect(queue.onRefused.mock.calls).toEqual([['first', refusal]]);
    expect(queue.onSaved.mock.calls).toEqual([['second']]);
});

test('sends only the last of a burst with one merge key', async () => {
    const queue = createQueue();
    ['H', 'Ha', 'Hall'].forEach((label) => queue.enqueue([label], 'label'));
    await jest.advanceTimersByTimeAsync(DEBOUNCE_MS);
    expect(queue.send.mock.calls).toEqual([['Hall']]);
});

test('keeps a debounced operation ahead of a later immediate one', async () => {
    const queue = createQueue();
    queue.enqueue(['rename'], 'label');
    queue.enqueue(['duplicate']);
    await jest.advanceTimersByTimeAsync(0);
    expect(queue.send.mock.calls).toEqual([['rename'], ['duplicate']]);
});
