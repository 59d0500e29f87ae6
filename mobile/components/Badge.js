import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { medals, tones } from '../constants/theme';
import { Icon } from './Icon';
import { styles } from './styles/Badge.styles';
import { Text } from './Text';

function Pill({ label, icon, paint: { color, backgroundColor }, style }) {
    return (
        <View style={[styles.pill, { backgroundColor }, style]}>
            {icon && <Icon name={icon} size={13} color={color} />}
            <Text variant="caption" color={color} style={styles.label}>
                {label}
            </Text>
        </View>
    );
}

export function Badge({ tone = 'neutral', ...props }) {
    return <Pill paint={tones[tone]} {...props} />;
}

export function PlanBadge({ plan, style }) {
    const { t } = useTranslation();
    if (!medals[plan]) return null;
    return <Pill label={t(`planNames.${plan}`)} icon="ribbon" paint={medals[plan]} style={style} />;
}
