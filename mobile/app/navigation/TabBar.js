import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from 'react-native-paper';

import { Icon, Text, Touchable } from '../../components';
import { space } from '../../constants/theme';
import { TABS } from './screens';
import { styles } from './styles/TabBar.styles';

function Tab({ name, selected, unread, onPress }) {
    const { t } = useTranslation();
    const label = t(`tabs.${name}`);
    const { icon } = TABS[name];
    return (
        <Touchable
            role="tab"
            aria-selected={selected}
            aria-label={unread ? t('tabs.unread', { tab: label, count: unread }) : label}
            onPress={onPress}
            style={styles.tab}
        >
            <View style={[styles.disc, selected && styles.selectedDisc]}>
                <Icon
                    name={selected ? icon : `${icon}-outline`}
                    size={22}
                    color={selected ? 'accent' : 'onNavyMuted'}
                />
                {unread > 0 && (
                    <Badge visible size={18} style={styles.badge}>
                        {unread > 99 ? '99+' : unread}
                    </Badge>
                )}
            </View>
            <Text
                variant="caption"
                color={selected ? 'white' : 'onNavyMuted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
            >
                {label}
            </Text>
        </Touchable>
    );
}

export function TabBar({ state, descriptors, navigation, insets }) {
    function press(route) {
        const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        if (!event.defaultPrevented) navigation.navigate(route.name);
    }
    return (
        <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}>
            {state.routes.map((route, index) => (
                <Tab
                    key={route.key}
                    name={route.name}
                    selected={index === state.index}
                    unread={descriptors[route.key].options.tabBarBadge}
                    onPress={() => press(route)}
                />
            ))}
        </View>
    );
}
