import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Section, Text } from '..';
import { Disclosure } from './Disclosure';

const LONG_BIO = 420;

export function About({ bio }) {
    const { t } = useTranslation('hunter');
    const [expanded, setExpanded] = useState(false);
    if (!bio) return null;
    const isLong = bio.length > LONG_BIO;
    return (
        <Section title={t('profile.about')} icon="information-circle-outline">
            <Text color="secondary" numberOfLines={isLong && !expanded ? 5 : undefined}>
                {bio}
            </Text>
            {isLong && (
                <Disclosure
                    isOpen={expanded}
                    onChange={setExpanded}
                    show={t('profile.readMore')}
                    hide={t('profile.readLess')}
                />
            )}
        </Section>
    );
}
