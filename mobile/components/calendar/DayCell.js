import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors, tones } from '../../constants/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { styles } from './styles/DayCell.styles';

export const SELECTED_PAINT = { color: colors.white, backgroundColor: colors.primary };

const GRID_TEXT = { numberOfLines: 1, maxFontSizeMultiplier: 1.25, adjustsFontSizeToFit: true, center: true };

/**
 * `lines` are up to two captions of about seven characters, and `label` is what a screen reader says in their place.
 * `tone` names one of the theme's tones. `span` (start, middle or end) joins the day to its neighbours. `selected`
 * fills the day, while `outlined` marks it as the one being looked at and keeps its tone.
 */
export function DayCell({ date, isToday, lines = [], label, tone, icon, span, selected, outlined, ...props }) {
    const { t } = useTranslation('calendar');
    const plain = { color: props.disabled ? colors.muted : colors.text };
    const { color, backgroundColor } = selected ? SELECTED_PAINT : (tones[tone] ?? plain);
    const name = [moment.utc(date).format('dddd, MMMM D, YYYY'), isToday && t('today'), ...(label ? [label] : lines)];
    const isChosen = Boolean(selected || outlined);
    return (
        <Touchable
            aria-label={name.filter(Boolean).join(', ')}
            aria-pressed={isChosen}
            accessibilityState={{ selected: isChosen }}
            style={styles.cell}
            {...props}
        >
            <View style={[styles.fill, styles[span], { backgroundColor }]} />
            {outlined && <View style={[styles.fill, styles.outline]} />}
            <View style={styles.head}>
                <Text
                    {...GRID_TEXT}
                    variant="small"
                    color={color}
                    style={[(tone || !props.disabled) && styles.number, isToday && styles.today]}
                >
                    {Number(date.slice(8))}
                </Text>
                {icon && <Icon name={icon} size={11} color={color} />}
            </View>
            {lines.map((line, index) => (
                <Text key={index} {...GRID_TEXT} color={color} style={[styles.line, index === 0 && styles.firstLine]}>
                    {line}
                </Text>
            ))}
        </Touchable>
    );
}
