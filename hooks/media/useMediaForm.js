import { yupResolver } from '@hookform/resolvers/yup';
import isEqual from 'lodash/isEqual';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { createMediaSource } from '../../services/api/media';
import { addCreatedSource, setFormDraft, useMediaStore } from '../../stores/mediaStore';
import { ERROR_MESSAGES, getErrorMessage } from '../../utils/errorMessages';
import {
    isValidRefreshSec,
    mediaFormSchema,
    toFormValues,
    toSourceRequest,
} from '../../utils/media/mediaForm';
import { normalizeMediaUrl, parseMediaUrl } from '../../utils/media/mediaUrl';
import { usePhotoUpload } from './usePhotoUpload';
import { useUrlProbe } from './useUrlProbe';

function getPreviewSource({ sourceKind, asset, namedFormat, refreshSec, fit }, probe) {
    if (sourceKind === 'upload')
        return asset ? { uploadedAssetId: asset.id, format: asset.format, refreshSec: 0, fit } : undefined;
    const format = probe.isFormatUnknown ? namedFormat : probe.format;
    if (!format) return undefined;
    return {
        url: probe.url,
        format,
        refreshSec: isValidRefreshSec(refreshSec) ? Number(refreshSec) : 0,
        fit,
    };
}

/**
 * The state of the Media Tile Form. Saving always creates a source, also when `source` is being edited:
 * the editor can then undo the change, and copies of the tile keep their own picture.
 */
export function useMediaForm(source, onSaved) {
    const isNew = !source;
    const { control, formState, handleSubmit, setError, clearErrors, setValue, subscribe } = useForm({
        resolver: yupResolver(mediaFormSchema),
        defaultValues: (isNew && useMediaStore.getState().formDraft) || toFormValues(source),
    });
    const values = useWatch({ control });
    const probe = useUrlProbe(values.url);
    const upload = usePhotoUpload((asset) => setValue('asset', asset, { shouldValidate: true }));

    useEffect(() => {
        if (!isNew) return undefined;
        return subscribe({ formState: { values: true }, callback: (state) => setFormDraft(state.values) });
    }, [isNew, subscribe]);

    /** The format and the visibility chosen for the previous URL do not carry over to a new secret. */
    function changeUrl(url) {
        setValue('url', url);
        setValue('namedFormat', null);
        clearErrors(['url', 'namedFormat']);
        if (parseMediaUrl(normalizeMediaUrl(url))?.mayHoldSecret) setValue('visibility', 'owner');
    }

    /** Resolves to the URL's format, or to null after reporting why it has none. */
    async function checkFormat(namedFormat) {
        const { format = namedFormat, unsupportedKind } = await probe.fetchResult();
        if (unsupportedKind)
            setError('url', { message: ERROR_MESSAGES.unsupportedFormat }, { shouldFocus: true });
        else if (!format) setError('namedFormat', { message: 'Choose the format first.' });
        return unsupportedKind ? null : format;
    }

    async function saveSource(validValues) {
        const format =
            validValues.sourceKind === 'url'
                ? await checkFormat(validValues.namedFormat)
                : validValues.asset.format;
        if (!format) return;
        try {
            const createdSource = await createMediaSource(toSourceRequest(validValues, format));
            addCreatedSource(createdSource);
            if (isNew) setFormDraft(null);
            onSaved({ mediaId: createdSource.id, ...(validValues.label && { label: validValues.label }) });
        } catch (error) {
            setError('root', { message: getErrorMessage(error) });
        }
    }

    return {
        control,
        values,
        errors: formState.errors,
        isDirty: !isEqual(values, toFormValues(source)),
        isSubmitting: formState.isSubmitting,
        probe,
        upload,
        previewSource: getPreviewSource(values, probe),
        changeUrl,
        changeValue: (name, value) => setValue(name, value, { shouldValidate: true }),
        submit: handleSubmit(saveSource),
    };
}
