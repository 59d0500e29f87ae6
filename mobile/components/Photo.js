import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { API_URL } from '../api/address';
import { bearer } from '../api/client';
import { useOnline } from '../hooks/useOnline';
import { useSession } from '../stores/session';
import { Scenery } from './Scenery';
import { styles } from './styles/Photo.styles';

/** The token goes only to our own server. Any other address is a picture just picked on the device. */
function sourceOf(url, size, token) {
    if (!url.startsWith('/')) return { uri: url };
    const uri = `${API_URL}${url}${size ? `?size=${size}` : ''}`;
    return { uri, cacheKey: uri, headers: { Authorization: bearer(token) } };
}

/**
 * Give it a size through `style`, and `size="list"` for the small file. With no `url`, or when that cannot be had, it
 * shows scenery drawn from `seed`. Without a `label` it is decoration. Children lie on top.
 */
export function Photo({ url, size, seed, label, contentFit = 'cover', style, children }) {
    const token = useSession((session) => session.token);
    // A photo that failed with no signal gets another try when the signal returns.
    const attempt = `${url} ${useOnline()}`;
    const [failedAttempt, setFailedAttempt] = useState(null);
    return (
        <View style={[styles.frame, style]}>
            {url && failedAttempt !== attempt ? (
                <Image
                    source={sourceOf(url, size, token)}
                    recyclingKey={url}
                    contentFit={contentFit}
                    accessible={Boolean(label)}
                    accessibilityLabel={label ?? ''}
                    onError={() => setFailedAttempt(attempt)}
                    style={StyleSheet.absoluteFill}
                />
            ) : (
                <Scenery seed={seed ?? url ?? ''} />
            )}
            {children}
        </View>
    );
}
