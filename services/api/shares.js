import { client } from './client';

/** Revokes the share as the panel's owner, or leaves it as its user. */
export async function revokeShare(id) {
    await client.DELETE('/shares/{id}', { params: { path: { id } } });
}
