import { createContext, use, useState } from 'react';
import { TextInput, View } from 'react-native';

import { colors } from '../constants/theme';
import { Icon } from './Icon';
import { styles } from './styles/Input.styles';
import { Text } from './Text';

/** A sheet puts its own text input here, which moves the sheet clear of the keyboard. */
export const TextInputContext = createContext(TextInput);

/** A bare text box, as for a search. Forms use the fields in `form/`, which add the visible label and the error. */
export function Input({ label, icon, prefix, suffix, trailing, invalid, onFocus, onBlur, style, ...props }) {
    const context = { Control: use(TextInputContext) };
    const [focused, setFocused] = useState(false);
    return (
        <View style={[styles.box, focused && styles.focused, invalid && styles.invalid, style]}>
            {icon && <Icon name={icon} color={focused ? 'primary' : 'muted'} />}
            {prefix ? <Text color="secondary">{prefix}</Text> : null}
            <context.Control
                aria-label={label}
                aria-invalid={Boolean(invalid)}
                placeholderTextColor={colors.muted}
                onFocus={(event) => {
                    setFocused(true);
                    onFocus?.(event);
                }}
                onBlur={(event) => {
                    setFocused(false);
                    onBlur?.(event);
                }}
                style={[styles.text, props.multiline && styles.multiline]}
                {...props}
            />
            {suffix ? (
                <Text variant="small" color="secondary">
                    {suffix}
                </Text>
            ) : null}
            {trailing}
        </View>
    );
}
