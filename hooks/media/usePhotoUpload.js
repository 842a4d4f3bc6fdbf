import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { uploadMedia } from '../../services/api/media';
import { pickPhoto } from '../../services/media/photoPicker';
import { ApiError } from '../../utils/errors';
import { MAX_UPLOAD_BYTES } from '../../utils/media/mediaForm';

/** `start` picks a photo and uploads it. `progress` runs from 0 to 1 during the upload, and is otherwise null. */
export function usePhotoUpload(onUploaded) {
    const [progress, setProgress] = useState(null);

    async function pickAndUpload() {
        const file = await pickPhoto();
        if (!file) return;
        // A browser reports the server's early refusal of a large body as a network failure.
        if (file.size > MAX_UPLOAD_BYTES) {
            throw new ApiError(413, {
                code: 'imageTooLarge',
                message: `file.size exceeds ${MAX_UPLOAD_BYTES} bytes`,
            });
        }
        setProgress(0);
        onUploaded(await uploadMedia(file, setProgress));
    }

    const { mutate, error } = useMutation({ mutationFn: pickAndUpload, onSettled: () => setProgress(null) });
    return { start: mutate, progress, error };
}
