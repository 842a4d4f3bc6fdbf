/** Passes each chunk of the response's body to `onChunk`, until the body ends or `shouldContinue` is false. */
export async function readChunks(response, onChunk, shouldContinue) {
    const reader = response.body.getReader();
    while (shouldContinue()) {
        const { done, value } = await reader.read();
        if (done) return;
        onChunk(value);
    }
}
