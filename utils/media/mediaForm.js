import { mixed, object, string } from 'yup';
import { tileLabelSchema } from '../editor/schemas';
import { ERROR_MESSAGES } from '../errorMessages';
import { classifyMedia, FORMATS } from './formats';
import { normalizeMediaUrl, parseMediaUrl } from './mediaUrl';

export const MAX_URL_LENGTH = 2048;
export const REFRESH_RANGE_SEC = { min: 5, max: 3600 };
export const MAX_UPLOAD_BYTES = 20 * 1024 * 1024;

export function isValidRefreshSec(text) {
    const seconds = Number(text);
    return (
        /^\s*\d+\s*$/.test(text) &&
        (seconds === 0 || (seconds >= REFRESH_RANGE_SEC.min && seconds <= REFRESH_RANGE_SEC.max))
    );
}

const urlSchema = string()
    .transform(normalizeMediaUrl)
    .required('Enter the address of a picture or camera.')
    .max(MAX_URL_LENGTH, 'That address is too long.')
    .test('url', (url, { createError }) => {
        if (!url) return true;
        if (classifyMedia(url).unsupportedKind)
            return createError({ message: ERROR_MESSAGES.unsupportedFormat });
        return (
            parseMediaUrl(url) !== null || createError({ message: "That doesn't look like a web address." })
        );
    });

export const mediaFormSchema = tileLabelSchema.concat(
    object({
        url: string().when('sourceKind', { is: 'url', then: () => urlSchema }),
        asset: mixed()
            .nullable()
            .when('sourceKind', { is: 'upload', then: (schema) => schema.required('Choose a photo.') }),
        refreshSec: string().when('sourceKind', {
            is: 'url',
            then: (schema) =>
                schema.test(
                    'range',
                    `Use ${REFRESH_RANGE_SEC.min} to ${REFRESH_RANGE_SEC.max} seconds.`,
                    isValidRefreshSec,
                ),
        }),
    }),
);

/** Returns the form's values for an existing `source`, or for a new tile. */
export function toFormValues(source) {
    const {
        url = '',
        uploadedAssetId,
        format = null,
        refreshSec = 0,
        fit = 'cover',
        visibility = 'everyone',
    } = source ?? {};
    return {
        sourceKind: uploadedAssetId ? 'upload' : 'url',
        url,
        asset: uploadedAssetId ? { id: uploadedAssetId, format } : null,
        namedFormat: url ? format : null,
        label: '',
        refreshSec: String(refreshSec),
        fit,
        visibility,
    };
}

/** Returns the MediaSourceCreate body for validated `values`. `format` is the format of their URL. */
export function toSourceRequest({ sourceKind, url, asset, refreshSec, fit, visibility }, format) {
    return sourceKind === 'upload'
        ? { uploadedAssetId: asset.id, refreshSec: 0, fit, visibility }
        : {
              url,
              contentType: FORMATS[format].contentTypes[0],
              refreshSec: Number(refreshSec),
              fit,
              visibility,
          };
}
