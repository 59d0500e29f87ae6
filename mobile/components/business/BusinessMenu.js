import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MenuGroup, MenuRow } from '..';

/** A row with `onGold` shows only when that matches the plan. */
const GROUPS = {
    season: [
        { screen: 'ProCalendar', icon: 'calendar-outline', onGold: false },
        { screen: 'ProBookings', icon: 'people-outline' },
        { screen: 'ProServices', icon: 'pricetags-outline' },
        { screen: 'ProSales', icon: 'bar-chart-outline', onGold: false },
        { screen: 'GoldInsights', icon: 'bar-chart-outline', onGold: true },
    ],
    profile: [
        { screen: 'ProProfile', icon: 'create-outline' },
        { screen: 'GoldProfile', icon: 'color-palette-outline', onGold: true },
        { screen: 'ProviderProfile', icon: 'eye-outline', paramsFor: ({ id }) => ({ providerId: id }) },
        { screen: 'PlanAndBilling', icon: 'ribbon-outline' },
    ],
};

export function BusinessMenu({ profile }) {
    const { t } = useTranslation('providers', { keyPrefix: 'menu' });
    const navigation = useNavigation();
    const isGold = profile.plan === 'gold';
    return Object.entries(GROUPS).map(([group, rows]) => (
        <MenuGroup key={group} title={t(group)}>
            {rows
                .filter(({ onGold = isGold }) => onGold === isGold)
                .map(({ screen, icon, paramsFor }) => (
                    <MenuRow
                        key={screen}
                        icon={icon}
                        label={t(`${screen}.label`)}
                        hint={t(`${screen}.hint`)}
                        onPress={() => navigation.navigate(screen, paramsFor?.(profile))}
                    />
                ))}
        </MenuGroup>
    ));
}
