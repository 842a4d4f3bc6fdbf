import inlinePaths from '../assets/icons/inline.json';
import { ICON_SHARDS } from '../assets/icons/shards';

const pathsByIconId = new Map(Object.entries(inlinePaths));

/** Returns the SVG path data of `iconId`, or undefined while its shard is not loaded. */
export function getIconPath(iconId) {
    return pathsByIconId.get(iconId);
}

/** Resolves to the SVG path data of `iconId`, or to undefined if the library has no such icon. */
export async function loadIconPath(iconId) {
    const shard = ICON_SHARDS.find(({ lastIconId }) => iconId <= lastIconId) ?? ICON_SHARDS.at(-1);
    const { default: paths } = await shard.load();
    Object.entries(paths).forEach(([name, pathData]) => pathsByIconId.set(name, pathData));
    return getIconPath(iconId);
}

/** @returns {Promise<Array<[name: string, aliases: string[], tags: string[]]>>} */
export async function loadIconIndex() {
    const { default: entries } = await import('../assets/icons/searchIndex.json');
    return entries;
}
