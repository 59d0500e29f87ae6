import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform } from 'react-native';

import { Card } from './Card';
import { Row, Stack } from './Layout';
import { styles } from './styles/Skeleton.styles';

/** One pulsing grey block. */
export function Skeleton({ width = '100%', height = 14, style }) {
    const [opacity] = useState(() => new Animated.Value(1));
    useEffect(() => {
        const fade = (toValue) =>
            Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: Platform.OS !== 'web' });
        const pulse = Animated.loop(Animated.sequence([fade(0.45), fade(1)]));
        pulse.start();
        return () => pulse.stop();
    }, [opacity]);
    return <Animated.View style={[styles.block, { width, height, opacity }, style]} />;
}

/** Stands in for a list of cards. With `photo`, each has a picture on top. */
export function SkeletonCards({ count = 3, photo }) {
    const { t } = useTranslation();
    return (
        <Stack accessible role="progressbar" aria-label={t('loading')}>
            {Array.from({ length: count }, (_, index) => (
                <Card key={index}>
                    {photo && <Skeleton height={140} />}
                    <Row gap="md">
                        {!photo && <Skeleton width={48} height={48} />}
                        <Stack gap="sm" fill>
                            <Skeleton width="70%" height={16} />
                            <Skeleton width="45%" />
                        </Stack>
                    </Row>
                    <Skeleton />
                </Card>
            ))}
        </Stack>
    );
}
