import { MINUTE } from '@packstring/rules/durations';
import moment from 'moment';
import { createContext, use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnline } from '../hooks/useOnline';
import { useServerNow } from '../hooks/useServerNow';
import { useClock } from '../stores/clock';
import { Icon } from './Icon';
import { Row } from './Layout';
import { styles } from './styles/OfflineStrip.styles';
import { Text } from './Text';

/** Holds the setter of a screen's list of the times at which its data was fetched. */
export const FetchTimesContext = createContext(null);

/** Lets the screen's offline strip say how old this query's data is. QueryState and PagedList call it. */
export function useReportAge({ dataUpdatedAt }) {
    const setFetchTimes = use(FetchTimesContext);
    const online = useOnline();
    useEffect(() => {
        if (online || !dataUpdatedAt || !setFetchTimes) return undefined;
        const entry = { time: dataUpdatedAt };
        setFetchTimes((entries) => [...entries, entry]);
        return () => setFetchTimes((entries) => entries.filter((other) => other !== entry));
    }, [online, dataUpdatedAt, setFetchTimes]);
}

export function OfflineStrip({ fetchTimes }) {
    const { t } = useTranslation();
    const deviceNow = useServerNow(MINUTE) - useClock((clock) => clock.offset);
    const age = moment(Math.min(deviceNow, ...fetchTimes.map(({ time }) => time))).from(deviceNow);
    return (
        <Row role="status" aria-live="polite" style={styles.strip}>
            <Icon name="cloud-offline" size={16} color="white" />
            <Text variant="caption" color="white" style={styles.text}>
                {fetchTimes.length > 0 ? t('offline.stripWithAge', { age }) : t('offline.strip')}
            </Text>
        </Row>
    );
}
