import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '..';
import { openTab } from '../../app/navigation/navigationRef';

export function Finish({ profile }) {
    const { t } = useTranslation('providers');
    const navigation = useNavigation();
    const { id, businessName, listed, plan } = profile;
    const isGold = plan === 'gold';
    const outcome = `wizard.finish.${listed ? (isGold ? 'gold' : 'bookable') : 'hidden'}`;
    return (
        <Screen compact title={t('wizard.title')}>
            <EmptyState
                icon={listed ? 'checkmark-done' : 'eye-off-outline'}
                tone={listed ? 'good' : 'waiting'}
                title={t(`${outcome}.title`, { businessName })}
                hint={t(`${outcome}.hint`)}
            />
            {listed && (
                <Button
                    icon={isGold ? 'color-palette-outline' : 'calendar-outline'}
                    label={t(`${outcome}.action`)}
                    onPress={() => navigation.replace(isGold ? 'GoldProfile' : 'ProCalendar')}
                />
            )}
            <Button
                variant="secondary"
                icon="eye-outline"
                label={t('menu.ProviderProfile.label')}
                onPress={() => navigation.navigate('ProviderProfile', { providerId: id })}
            />
            <Button variant="link" label={t('wizard.finish.toBusiness')} onPress={() => openTab('Business')} />
        </Screen>
    );
}
