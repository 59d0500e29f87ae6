import { useTranslation } from 'react-i18next';

import { TextField } from '../form';

export function NameField(props) {
    const { t } = useTranslation('account');
    return (
        <TextField
            name="displayName"
            label={t('welcome.name')}
            hint={t('welcome.nameHint')}
            icon="person-outline"
            autoComplete="name"
            autoCapitalize="words"
            {...props}
        />
    );
}
