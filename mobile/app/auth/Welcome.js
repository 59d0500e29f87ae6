import { accountChanges } from '@packstring/rules/schemas/accounts';
import { useTranslation } from 'react-i18next';

import { signOut, useChangeAccount } from '../../api/account';
import { Button, Screen, Text } from '../../components';
import { NameField, RoleCard } from '../../components/auth';
import { FormError, useSchemaForm } from '../../components/form';
import { useSession, useUser } from '../../stores/session';

const CHOICES = {
    hunter: { roles: ['hunter'] },
    pro: { roles: ['hunter', 'pro'], landing: 'ProOnboarding' },
};

/** The first sign-in: a name and a role. */
export default function Welcome() {
    const { t } = useTranslation('account');
    const user = useUser();
    const change = useChangeAccount();
    const { control, submit } = useSchemaForm(accountChanges, { displayName: user.displayName });

    const choose = ({ roles, landing }) =>
        submit(({ displayName }) => {
            if (landing) useSession.setState({ landing });
            return change.mutateAsync({ displayName, roles });
        });

    return (
        <Screen title={t('welcome.title')} subtitle={user.email}>
            <NameField control={control} />
            <FormError control={control} />
            <Text variant="title" heading>
                {t('welcome.question')}
            </Text>
            {Object.entries(CHOICES).map(([role, choice]) => (
                <RoleCard
                    key={role}
                    role={role}
                    loading={change.isPending && change.variables.roles === choice.roles}
                    onPress={choose(choice)}
                />
            ))}
            <Button variant="link" label={t('signOut')} onPress={signOut} />
        </Screen>
    );
}
