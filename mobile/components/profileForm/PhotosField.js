import { LIMITS } from '@packstring/rules/limits';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, NoticeBox, Row } from '..';
import { Field } from '../form';
import { AddTile, SavedTile, UploadingTile } from './PhotoTiles';
import { styles } from './styles/PhotoTiles.styles';

const swapped = (urls, one, other) => urls.map((url, at) => urls[at === one ? other : at === other ? one : at]);

function FailedUpload({ upload: { key, asset, error }, uploader, hasRoom }) {
    const { t } = useTranslation('providers');
    // The same file would be refused again for what it is.
    const mayPass = hasRoom && ![400, 413].includes(error.status);
    const title = t('photos.failed', { name: asset.fileName ?? t('photos.unnamed') });
    return (
        <NoticeBox tone="danger" title={title} message={error.message}>
            <Row wrap>
                {mayPass && (
                    <Button small variant="secondary" label={t('actions.retry')} onPress={() => uploader.retry(key)} />
                )}
                <Button small variant="secondary" label={t('photos.dismiss')} onPress={() => uploader.dismiss(key)} />
            </Row>
        </NoticeBox>
    );
}

/** `uploader` comes from usePhotoUploads, and adds to the form's `photos`. */
export function PhotosField({ control, uploader }) {
    const { t } = useTranslation('providers');
    const { field, fieldState } = useController({ control, name: 'photos' });
    const urls = field.value;
    const underWay = uploader.uploads.filter(({ error }) => !error);
    const failed = uploader.uploads.filter(({ error }) => error);
    const room = LIMITS.profilePhotos - urls.length - underWay.length;

    return (
        <Field optional label={t('photos.label')} hint={t('photos.hint')} error={fieldState.error?.message}>
            <View style={styles.grid}>
                {urls.map((url, index) => (
                    <SavedTile
                        key={url}
                        url={url}
                        number={index + 1}
                        isLast={index === urls.length - 1}
                        onMove={(by) => field.onChange(swapped(urls, index, index + by))}
                        onRemove={() => field.onChange(urls.filter((other) => other !== url))}
                    />
                ))}
                {underWay.map(({ key, uri, progress }) => (
                    <UploadingTile key={key} uri={uri} progress={progress} onStop={() => uploader.dismiss(key)} />
                ))}
                {room > 0 && <AddTile room={room} onPress={() => uploader.pick(room)} />}
            </View>
            {failed.map((upload) => (
                <FailedUpload key={upload.key} upload={upload} uploader={uploader} hasRoom={room > 0} />
            ))}
        </Field>
    );
}
