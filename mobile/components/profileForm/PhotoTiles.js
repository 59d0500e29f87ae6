import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Icon, IconButton, Photo, Text, Touchable } from '..';
import { useOnline } from '../../hooks/useOnline';
import { styles } from './styles/PhotoTiles.styles';

export function SavedTile({ url, number, isLast, onMove, onRemove }) {
    const { t } = useTranslation('providers', { keyPrefix: 'photos' });
    const control = (icon, action, onPress) => (
        <IconButton onDark icon={icon} label={t(action, { number })} onPress={onPress} style={styles[action]} />
    );
    return (
        <Photo url={url} size="list" label={t('numbered', { number })} style={styles.tile}>
            {number === 1 && <Badge tone="info" icon="star" label={t('main')} style={styles.mainBadge} />}
            {control('trash-outline', 'remove', onRemove)}
            {number > 1 && control('arrow-back', 'moveEarlier', () => onMove(-1))}
            {!isLast && control('arrow-forward', 'moveLater', () => onMove(1))}
        </Photo>
    );
}

export function UploadingTile({ uri, progress, onStop }) {
    const { t } = useTranslation('providers', { keyPrefix: 'photos' });
    const percent = Math.round(progress * 100);
    return (
        <Photo url={uri} style={styles.tile}>
            <View role="progressbar" aria-label={t('uploadLabel')} aria-valuenow={percent} style={styles.progress}>
                <Text variant="caption" color="white">
                    {t(percent < 100 ? 'uploading' : 'processing', { percent })}
                </Text>
                <View style={styles.track}>
                    <View style={[styles.bar, { width: `${percent}%` }]} />
                </View>
            </View>
            <IconButton onDark icon="close" label={t('stop')} onPress={onStop} style={styles.remove} />
        </Photo>
    );
}

export function AddTile({ room, onPress }) {
    const { t } = useTranslation('providers', { keyPrefix: 'photos' });
    const online = useOnline();
    const color = online ? 'primary' : 'muted';
    return (
        <Touchable aria-label={t('add')} disabled={!online} onPress={onPress} style={[styles.tile, styles.add]}>
            <Icon name="images-outline" size={28} color={color} />
            <Text variant="strong" color={color}>
                {t('add')}
            </Text>
            <Text variant="caption" color="secondary">
                {t('room', { count: room })}
            </Text>
        </Touchable>
    );
}
