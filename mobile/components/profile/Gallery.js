import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { IconButton, Photo, Text } from '..';
import { styles } from './styles/Gallery.styles';

/** Photos to swipe through, with arrows for a mouse or a keyboard. With none it shows the provider's scenery. */
export function Gallery({ provider: { id, photos, businessName }, style }) {
    const { t } = useTranslation('hunter');
    const pager = useRef(null);
    const [width, setWidth] = useState(0);
    const [page, setPage] = useState(0);
    const count = photos.length;
    if (count === 0) return <Photo seed={id} style={[styles.frame, styles.drawn, style]} />;

    const turn = (step) => pager.current.scrollTo({ x: ((page + step + count) % count) * width });
    return (
        <View style={[styles.frame, style]} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
            <ScrollView
                ref={pager}
                horizontal
                pagingEnabled
                tabIndex={0}
                role="group"
                aria-label={t('gallery.label')}
                showsHorizontalScrollIndicator={false}
                scrollEventThrottle={50}
                onScroll={(event) => width > 0 && setPage(Math.round(event.nativeEvent.contentOffset.x / width))}
            >
                {photos.map((url, index) => (
                    <Photo
                        key={url}
                        // Photos are large and signals weak, so each loads only once its neighbour is reached.
                        url={index <= page + 1 ? url : undefined}
                        seed={url}
                        label={t('gallery.photo', { name: businessName, number: index + 1, total: count })}
                        style={[styles.photo, { width }]}
                    />
                ))}
            </ScrollView>
            {count > 1 && (
                <>
                    <IconButton
                        onDark
                        icon="chevron-back"
                        label={t('gallery.previous')}
                        onPress={() => turn(-1)}
                        style={[styles.arrow, styles.previous]}
                    />
                    <IconButton
                        onDark
                        icon="chevron-forward"
                        label={t('gallery.next')}
                        onPress={() => turn(1)}
                        style={[styles.arrow, styles.next]}
                    />
                    <View style={styles.counter}>
                        <Text variant="caption" color="white" aria-live="polite">
                            {page + 1} / {count}
                        </Text>
                    </View>
                </>
            )}
        </View>
    );
}
