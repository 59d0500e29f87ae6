import { useTranslation } from 'react-i18next';

import { formatTime } from '../../utils/format';
import { NoticeBox } from '../NoticeBox';

/** A lock says when it ends. A server that cannot be reached offers a retry. */
export function SignInFailure({ error, onRetry }) {
    const { t } = useTranslation('account');
    if (!error) return null;
    if (error.retryAt) {
        const message = t('signIn.retryAt', { reason: error.message, time: formatTime(error.retryAt) });
        return <NoticeBox tone="danger" icon="lock-closed" message={message} />;
    }
    if (error.status < 500) return null;
    return (
        <NoticeBox
            tone="danger"
            icon="cloud-offline"
            message={error.message}
            action={{ label: t('actions.retry'), onPress: onRetry }}
        />
    );
}

/** Whether the server objected to what was typed, which then shows beside the field. */
export const isAboutTheField = (error) => error.status < 500 && !error.retryAt;
