import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator } from 'react-native';

import { colors, gradients, tones } from '../constants/theme';
import { useOnline } from '../hooks/useOnline';
import { Icon } from './Icon';
import { styles } from './styles/Button.styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
    main: colors.white,
    solid: colors.white,
    secondary: colors.primary,
    danger: colors.white,
    dangerQuiet: tones.danger.color,
    link: colors.primary,
};

/** With `needsSignal` the button is disabled while offline: put an OfflineNote near it to say why. */
export function Button({ label, variant = 'main', icon, small, loading, disabled, needsSignal, style, ...props }) {
    const online = useOnline();
    const off = disabled || (needsSignal && !online);
    const color = off ? colors.muted : LABEL_COLORS[variant];
    return (
        <Touchable
            aria-label={label}
            aria-busy={Boolean(loading)}
            disabled={Boolean(off || loading)}
            style={[
                styles.button,
                small && styles.small,
                styles[variant],
                off && variant !== 'link' && styles.off,
                style,
            ]}
            {...props}
        >
            {variant === 'main' && !off && (
                <LinearGradient
                    colors={gradients.primary}
                    start={[0, 0]}
                    end={[1, 0]}
                    style={[styles.gradient, small && styles.smallCorners]}
                />
            )}
            {loading ? (
                <ActivityIndicator aria-hidden color={color} />
            ) : (
                icon && <Icon name={icon} size={18} color={color} />
            )}
            <Text
                variant={small || variant === 'link' ? 'strong' : 'cardTitle'}
                color={color}
                center
                style={styles.label}
            >
                {label}
            </Text>
        </Touchable>
    );
}

/** `tone` tints the disc. `onDark` suits a banner or a photo. */
export function IconButton({ icon, label, tone, onDark, disabled, style, ...props }) {
    const { color, backgroundColor } = onDark
        ? { color: colors.white, backgroundColor: colors.scrim }
        : (tones[tone] ?? {});
    return (
        <Touchable
            aria-label={label}
            disabled={disabled}
            style={[styles.iconButton, { backgroundColor }, disabled && styles.faded, style]}
            {...props}
        >
            <Icon name={icon} size={22} color={color} />
        </Touchable>
    );
}
