import { NetworkError } from '../../utils/errors';
import { API_BASE_URL, checkResponse, client, getAuthHeaders } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

const UPLOAD_TIMEOUT_MS = 180_000;

/**
 * @param {Schemas['MediaSourceCreate']} body
 * @returns {Promise<Schemas['MediaSource']>}
 */
export async function createMediaSource(body) {
    const { data } = await client.POST('/media-sources', { body });
    return data;
}

export function getAssetUrl(assetId) {
    return `${API_BASE_URL}/media/${assetId}`;
}

/**
 * Uses XMLHttpRequest, because fetch reports no progress and takes no `{uri}` form part on phones.
 * @param {File | {uri: string, name: string, type: string}} file
 * @param {(fraction: number) => void} onProgress
 * @returns {Promise<Schemas['MediaAsset']>}
 */
export async function uploadMedia(file, onProgress) {
    const body = new FormData();
    body.append('file', file);
    const request = new XMLHttpRequest();
    await new Promise((resolve, reject) => {
        const handleFailure = () => reject(new NetworkError('POST /media received no response'));
        request.open('POST', `${API_BASE_URL}/media`);
        Object.entries(getAuthHeaders()).forEach(([name, value]) => request.setRequestHeader(name, value));
        Object.assign(request, {
            timeout: UPLOAD_TIMEOUT_MS,
            onload: resolve,
            onerror: handleFailure,
            ontimeout: handleFailure,
        });
        request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
        request.send(body);
    });
    const response = new Response(request.responseText, { status: request.status });
    await checkResponse(response);
    return response.json();
}
