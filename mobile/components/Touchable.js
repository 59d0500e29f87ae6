import { Pressable } from 'react-native';

import { tapFeedback } from '../utils/haptics';
import { styles } from './styles/Touchable.styles';

/** The base of all that can be tapped: a role, a pressed look and a tick of haptics. */
export function Touchable({ role = 'button', onPress, disabled, style, ...props }) {
    function press(event) {
        tapFeedback();
        onPress?.(event);
    }

    // On the web, Pressable answers the space bar only for buttons.
    function pressOnSpace(event) {
        if (event.key !== ' ' || role === 'button' || disabled) return;
        event.preventDefault();
        press(event);
    }

    return (
        <Pressable
            role={role}
            disabled={disabled}
            onPress={press}
            onKeyDown={pressOnSpace}
            style={({ pressed }) => [style, pressed && styles.pressed]}
            {...props}
        />
    );
}
