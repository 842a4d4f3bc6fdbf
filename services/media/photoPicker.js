import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

// Below 1, Android re-encodes the photo, which converts HEIC.
const PHOTO_QUALITY = 0.9;

/** Opens the system's photo picker. Resolves to a form part for `uploadMedia`, or to null if canceled. */
export async function pickPhoto() {
    const { canceled, assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        quality: PHOTO_QUALITY,
        // iOS converts HEIC to JPEG only in this mode.
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    if (canceled) return null;
    const [{ file, uri, mimeType, fileSize }] = assets;
    return file ?? { uri, name: 'photo', type: mimeType ?? 'image/jpeg', size: fileSize };
}
