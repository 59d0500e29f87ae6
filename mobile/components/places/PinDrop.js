import { formatCoordinates } from '@packstring/rules/geo';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { describePoint } from '../../api/places';
import { space } from '../../constants/theme';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Stack } from '../Layout';
import { AreaMap, frameAround, frameMovedTo, HOME_FRAME } from '../map';
import { Text } from '../Text';
import { styles } from './styles/PinDrop.styles';

const CLOSE_MILES = 40;

/** A whole screen of map with a pin fixed at its middle. Dragging, a tap or the arrow keys bring a spot under it. */
export function PinDrop({ start, onChoose, onClose }) {
    const { t } = useTranslation('explore');
    const { bottom } = useSafeAreaInsets();
    const [frame, setFrame] = useState(() => (start ? frameAround(start, CLOSE_MILES) : HOME_FRAME));
    const [{ view, middle: point }, setRest] = useState({});
    const naming = useMutation({ mutationFn: describePoint });

    /** Each tap brings its spot to the middle, and zooms in. */
    const closeIn = (spot) => view && setFrame(frameMovedTo(view, spot, 0.4));

    return (
        <Modal statusBarTranslucent navigationBarTranslucent aria-label={t('pin.open')} onRequestClose={onClose}>
            <View style={styles.backdrop}>
                <View style={styles.page}>
                    <Banner compact title={t('pin.open')} onBack={onClose} />
                    <View style={styles.map}>
                        <AreaMap
                            label={t('pin.map')}
                            frame={frame}
                            onPress={closeIn}
                            onViewChange={(view, middle) => setRest({ view, middle })}
                        />
                        <View style={styles.pinLayer}>
                            <Icon name="location" size={44} color="primary" style={styles.pin} />
                        </View>
                    </View>
                    <Stack gap="sm" style={[styles.footer, { paddingBottom: space.md + bottom }]}>
                        <Text variant="small" color="secondary" center>
                            {t('pin.hint')}
                        </Text>
                        <Text variant="amount" center aria-live="polite">
                            {point ? formatCoordinates(point) : ' '}
                        </Text>
                        <Button
                            label={t('pin.use')}
                            disabled={!point}
                            loading={naming.isPending}
                            onPress={() => naming.mutate(point, { onSuccess: onChoose })}
                        />
                    </Stack>
                </View>
            </View>
        </Modal>
    );
}
