import { Text as NativeText } from 'react-native';

import { colors, type } from '../constants/theme';

/** `variant` names a style in the theme's `type`, and `color` one of its `colors`. */
export function Text({ variant = 'body', color = 'text', center, heading, style, ...props }) {
    return (
        <NativeText
            {...(heading && { role: 'heading', 'aria-level': heading === true ? 2 : heading })}
            style={[type[variant], { color: colors[color] ?? color }, center && { textAlign: 'center' }, style]}
            {...props}
        />
    );
}
