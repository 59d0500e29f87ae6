import { MINUTE } from '@packstring/rules/durations';

import { api } from './client';

/** A browser has the File itself. React Native reads the file behind a `uri`. */
const filePartOf = ({ file, uri, fileName, mimeType }) =>
    file ?? { uri, name: fileName ?? 'photo.jpg', type: mimeType ?? 'image/jpeg' };

/** Sends a picked asset, and resolves with the photo's address. `onProgress` gets a share from 0 to 1. */
export async function uploadPhoto(asset, { onProgress, signal }) {
    const form = new FormData();
    form.append('photo', filePartOf(asset));
    const { url } = await api.post('/photos', form, {
        headers: { 'Content-Type': 'multipart/form-data' },
        // A large photo over one bar of signal.
        timeout: 5 * MINUTE,
        onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
        signal,
    });
    return url;
}
