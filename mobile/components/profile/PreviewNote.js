import { useTranslation } from 'react-i18next';

import { NoticeBox } from '..';

/** Tells the owner that this is their own profile, and whether hunters can see it. */
export function PreviewNote({ listed }) {
    const { t } = useTranslation('hunter');
    return (
        <NoticeBox
            tone={listed ? 'info' : 'waiting'}
            icon={listed ? 'eye' : 'eye-off'}
            title={t('profile.preview')}
            message={t(listed ? 'profile.previewListed' : 'profile.previewHidden')}
        />
    );
}
