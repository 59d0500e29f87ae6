import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { usePlaceSuggestions } from '../../api/places';
import { useOnline } from '../../hooks/useOnline';
import { Icon } from '../Icon';
import { MenuGroup } from '../Menu';
import { NoticeBox, OfflineNote } from '../NoticeBox';
import { SkeletonCards } from '../Skeleton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { styles } from './styles/PlacePicker.styles';

const TYPING_PAUSE_MS = 120;

export function PlaceRows({ title, icon, places, onChoose }) {
    return (
        <MenuGroup title={title}>
            {places.map((place) => {
                const [, name, region] = /^([^,]*)(.*)$/.exec(place.label);
                return (
                    <Touchable key={place.label} onPress={() => onChoose(place)} style={styles.row}>
                        <Icon name={icon} color="primary" />
                        <Text color="secondary" style={styles.rowText}>
                            <Text variant="strong">{name}</Text>
                            {region}
                        </Text>
                    </Touchable>
                );
            })}
        </MenuGroup>
    );
}

export function PlaceSuggestions({ typed, onChoose }) {
    const { t } = useTranslation('explore');
    const online = useOnline();
    const [settled] = useDebounce(typed, TYPING_PAUSE_MS);
    const { data: places, error, isPlaceholderData, refetch } = usePlaceSuggestions(settled);

    if (!online && (!places || isPlaceholderData)) return <OfflineNote message={t('place.offline')} />;
    if (error?.fields?.q) return <NoticeBox tone="danger" message={error.fields.q} />;
    if (error)
        return (
            <NoticeBox tone="danger" message={error.message} action={{ label: t('actions.retry'), onPress: refetch }} />
        );
    if (!places) return <SkeletonCards count={1} />;
    if (places.length === 0)
        return <NoticeBox icon="search" title={t('place.none', { typed })} message={t('place.noneHint')} />;
    return <PlaceRows icon="location-outline" places={places} onChoose={onChoose} />;
}
