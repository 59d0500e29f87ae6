import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AreaMap, frameAround } from '../map';
import { styles } from './styles/PlacePicker.styles';

const LEAST_MILES = 12;

/** A small, still map of a place and the circle around it. */
export function AreaPreview({ label, lat, lng, miles }) {
    const { t } = useTranslation('explore');
    const frame = useMemo(() => frameAround({ lat, lng }, Math.max(LEAST_MILES, miles * 1.2)), [lat, lng, miles]);
    return (
        <View style={styles.preview}>
            <AreaMap still label={t('map.around', { place: label })} frame={frame} circle={{ lat, lng, miles }} />
        </View>
    );
}
