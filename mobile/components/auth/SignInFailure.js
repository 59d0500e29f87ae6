import { useTranslation } from 'react-i18next';

import { NoticeBox } from '../NoticeBox';

/** A lock says when it ends. A server that cannot be reached offers a retry. */
export function SignInFailure({ error, onRetry }) {
    const { t } = useTranslation();
    if (!error || isAboutTheField(error)) return null;
    if (error.status === 429) return <NoticeBox tone="danger" icon="lock-closed" message={error.message} />;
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
export const isAboutTheField = (error) => error.status < 500 && error.status !== 429;
