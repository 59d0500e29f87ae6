import { ScrollView, View } from 'react-native';

import { Icon } from './Icon';
import { styles } from './styles/Chip.styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A button, unless `role` is checkbox or radio. A selected chip shows a tick. */
export function Chip({ label, icon, selected = false, role = 'button', disabled, ...props }) {
    const color = selected ? 'onPrimaryTint' : 'secondary';
    const shownIcon = selected ? 'checkmark' : icon;
    return (
        <Touchable
            role={role}
            aria-label={label}
            aria-checked={role === 'button' ? undefined : selected}
            disabled={disabled}
            style={[styles.target, disabled && styles.disabled]}
            {...props}
        >
            <View style={[styles.chip, selected && styles.selected]}>
                {shownIcon && <Icon name={shownIcon} size={16} color={color} />}
                <Text variant="small" color={color} style={styles.label}>
                    {label}
                </Text>
            </View>
        </Touchable>
    );
}

/**
 * `options` are `{ value, label, icon?, disabled? }`. With `multiple`, `value` is a list. The chips wrap, or with
 * `scroll` they run in one line to the screen's edges.
 */
export function ChipGroup({ label, options, value, onChange, multiple, scroll }) {
    const isSelected = (option) => (multiple ? value.includes(option) : value === option);

    function choose(option) {
        if (!multiple) onChange(option);
        else onChange(isSelected(option) ? value.filter((other) => other !== option) : [...value, option]);
    }

    const chips = (
        <View
            role={multiple ? 'group' : 'radiogroup'}
            aria-label={label}
            style={[styles.group, scroll ? styles.line : styles.wrap]}
        >
            {options.map((option) => (
                <Chip
                    key={option.value}
                    role={multiple ? 'checkbox' : 'radio'}
                    label={option.label}
                    icon={option.icon}
                    disabled={option.disabled}
                    selected={isSelected(option.value)}
                    onPress={() => choose(option.value)}
                />
            ))}
        </View>
    );
    if (!scroll) return chips;
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
        >
            {chips}
        </ScrollView>
    );
}
