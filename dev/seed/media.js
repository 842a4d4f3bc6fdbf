/** Points the fakes' media sources at the fakes' current origin, which changes with DEV_HOST. */
export async function updateMediaOrigin(api, previousOrigin, origin) {
    for (const panel of (await api.get('/panels')).items) {
        const { mediaSources } = await api.get(`/panels/${panel.id}/snapshot`);
        for (const { id, url } of mediaSources.filter((source) => source.url?.startsWith(previousOrigin))) {
            await api.patch(`/media-sources/${id}`, { url: url.replace(previousOrigin, origin) });
        }
    }
}
