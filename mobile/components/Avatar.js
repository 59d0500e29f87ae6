import { View } from 'react-native';

import { Photo } from './Photo';
import { styles } from './styles/Avatar.styles';
import { Text } from './Text';

const initialsOf = (name) =>
    name
        .split(/\s+/)
        .slice(0, 2)
        .map((word) => [...word][0])
        .join('')
        .toUpperCase();

/** A round photo, or the name's initials. */
export function Avatar({ name, url, size = 44, style }) {
    const shape = [styles.disc, { width: size, height: size }, style];
    if (url) return <Photo url={url} size="list" seed={name} style={shape} />;
    return (
        <View aria-hidden style={shape}>
            <Text
                variant="title"
                color="onPrimaryTint"
                allowFontScaling={false}
                style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
            >
                {initialsOf(name ?? '')}
            </Text>
        </View>
    );
}
