import { t } from 'i18next';
import { useEffect, useState } from 'react';

import { QueryPlaceholder, Screen } from '../../components';
import { useOnline } from '../../hooks/useOnline';

/**
 * A screen whose code is fetched when first shown. Unlike `React.lazy`, it does not remember a failure, so the screen
 * opens once the signal is back.
 */
export function onDemand(load) {
    let loaded = null;

    function OnDemand(props) {
        const online = useOnline();
        const [result, setResult] = useState({ screen: loaded });
        const { screen, error } = result;
        const [attempt, setAttempt] = useState(0);
        useEffect(() => {
            if (screen) return;
            OnDemand.preload().then(
                (module) => setResult({ screen: module }),
                () => setResult({ error: { message: t('errors.unreachable') } }),
            );
        }, [screen, online, attempt]);

        if (screen) return <screen.default {...props} />;
        return (
            <Screen title={t('appName')}>
                <QueryPlaceholder query={{ isError: Boolean(error), error, refetch: () => setAttempt(attempt + 1) }} />
            </Screen>
        );
    }

    OnDemand.preload = async () => (loaded = await load());
    return OnDemand;
}
