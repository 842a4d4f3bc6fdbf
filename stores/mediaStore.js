import { create } from 'zustand';
import { createPromptStore } from './createPromptStore';
import { onSignOut } from './session';

export const useMediaStore = create(() => ({
    isSuspended: false,
    /** Sources saved on this device, which the live panel lacks until their tile is saved too. */
    createdSourcesById: {},
    /** The unsaved values of the new media tile form, which outlive its sheet. */
    formDraft: null,
}));

/** `prompt.tileId` is the media tile that is open full screen. */
export const useMediaViewerStore = createPromptStore();

/** While suspended, all media keeps its last frame and holds no connection. */
export function setMediaSuspended(isSuspended) {
    useMediaStore.setState({ isSuspended });
}

export function addCreatedSource(source) {
    useMediaStore.setState(({ createdSourcesById }) => ({
        createdSourcesById: { ...createdSourcesById, [source.id]: source },
    }));
}

export function setFormDraft(formDraft) {
    useMediaStore.setState({ formDraft });
}

onSignOut(() => useMediaStore.setState(useMediaStore.getInitialState()));
