import { LIMITS } from '@packstring/rules/limits';
import { tooManyBytes } from '@packstring/rules/photos';
import { useEffect, useEffectEvent, useState } from 'react';

import { uploadPhoto } from '../api/photos';
import { pickPhotos } from '../utils/pickPhotos';

let lastKey = 0;

const asUpload = (asset) => ({
    key: ++lastKey,
    asset,
    uri: asset.uri,
    progress: 0,
    error: asset.fileSize > LIMITS.photoBytes ? tooManyBytes() : null,
});

/**
 * `pick(limit)` opens the photo picker and uploads what is chosen, one at a time and in order. `onUploaded(url)` hears
 * of each. `uploads` are those not yet through, as `{ key, uri, progress, error }`; one that failed stays there for
 * `retry(key)` or `dismiss(key)`, and dismissing also stops one that is under way.
 */
export function usePhotoUploads(onUploaded) {
    const [uploads, setUploads] = useState([]);
    const { key, asset } = uploads.find(({ error }) => !error) ?? {};

    const dismiss = (key) => setUploads((all) => all.filter((upload) => upload.key !== key));
    const update = (key, changes) =>
        setUploads((all) => all.map((upload) => (upload.key === key ? { ...upload, ...changes } : upload)));

    const report = useEffectEvent((changes) => update(key, changes));
    const finish = useEffectEvent((url) => {
        dismiss(key);
        onUploaded(url);
    });

    useEffect(() => {
        if (!asset) return;
        const stop = new AbortController();
        uploadPhoto(asset, { signal: stop.signal, onProgress: (progress) => report({ progress }) }).then(
            (url) => finish(url),
            (error) => stop.signal.aborted || report({ error }),
        );
        return () => stop.abort();
    }, [asset]);

    return {
        uploads,
        isUploading: Boolean(asset),
        dismiss,
        // It goes to the end of the line, so that it does not interrupt the one under way.
        retry: (key) =>
            setUploads((all) => [
                ...all.filter((upload) => upload.key !== key),
                asUpload(all.find((upload) => upload.key === key).asset),
            ]),
        async pick(limit = 1) {
            const picked = (await pickPhotos(limit)).map(asUpload);
            setUploads((all) => [...all, ...picked]);
        },
    };
}
