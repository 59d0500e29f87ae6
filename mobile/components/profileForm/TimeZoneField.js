import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Input, MenuGroup, MenuRow, Text } from '..';
import { describeZone, findZones } from '../../utils/timeZones';
import { Field } from '../form';
import { Sheet } from '../sheet';

function ZoneSheet({ current, onChoose, onClose }) {
    const { t } = useTranslation('providers');
    const [typed, setTyped] = useState('');
    const zones = findZones(typed);
    return (
        <Sheet title={t('profile.zone')} onClose={onClose}>
            <Input
                icon="search"
                label={t('zones.search')}
                placeholder={t('zones.search')}
                autoCorrect={false}
                value={typed}
                onChangeText={setTyped}
            />
            {zones.length === 0 ? (
                <Text color="secondary">{t('zones.none')}</Text>
            ) : (
                <MenuGroup>
                    {zones.map((zone) => (
                        <MenuRow
                            key={zone}
                            icon={zone === current ? 'checkmark' : 'time-outline'}
                            tone={zone === current ? 'good' : 'neutral'}
                            label={describeZone(zone)}
                            hint={zone}
                            onPress={() => onChoose(zone)}
                        />
                    ))}
                </MenuGroup>
            )}
        </Sheet>
    );
}

export function TimeZoneField({ control, hint }) {
    const { t } = useTranslation('providers');
    const { field, fieldState } = useController({ control, name: 'timeZone' });
    const [isChoosing, setChoosing] = useState(false);
    const shown = field.value ? describeZone(field.value) : t('profile.zoneUnset');

    function choose(zone) {
        field.onChange(zone);
        setChoosing(false);
    }

    return (
        <Field label={t('profile.zone')} hint={hint} error={fieldState.error?.message}>
            <Card flush>
                <MenuRow
                    icon="time-outline"
                    label={shown}
                    aria-label={t('profile.changeZone', { zone: shown })}
                    onPress={() => setChoosing(true)}
                />
            </Card>
            {isChoosing && <ZoneSheet current={field.value} onChoose={choose} onClose={() => setChoosing(false)} />}
        </Field>
    );
}
