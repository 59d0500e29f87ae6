import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Section, Text } from '..';
import { styles } from './styles/About.styles';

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
                <Button
                    label={t(expanded ? 'profile.readLess' : 'profile.readMore')}
                    variant="link"
                    aria-expanded={expanded}
                    onPress={() => setExpanded(!expanded)}
                    style={styles.more}
                />
            )}
        </Section>
    );
}
