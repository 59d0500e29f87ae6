import { LOCAL_DATE } from '@packstring/rules/localTime';
import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Platform, View } from 'react-native';

import { colors } from '../../constants/theme';
import { serverNow } from '../../stores/clock';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { styles as inputStyles } from '../styles/Input.styles';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { styles } from './styles/DateTimeInput.styles';

const MODES = {
    date: {
        held: LOCAL_DATE,
        shown: 'MMM D, YYYY',
        icon: 'calendar-outline',
        prompt: 'form.chooseDate',
        ios: 'inline',
    },
    time: { held: 'HH:mm', shown: 'h:mm A', icon: 'time-outline', prompt: 'form.chooseTime', ios: 'spinner' },
};

/** The system's picker. It works in UTC, where every wall-clock time exists whatever the phone's own zone is doing. */
export function DateTimeInput({ mode, label, value, onChange, min, max, invalid }) {
    const { t } = useTranslation();
    const { held, shown, icon, prompt, ios } = MODES[mode];
    const [draft, setDraft] = useState(null);
    const toDate = (text) => (text ? moment.utc(text, held).toDate() : undefined);
    const close = () => setDraft(null);

    function open() {
        Keyboard.dismiss();
        setDraft(toDate(value || min || moment(serverNow()).format(held)));
    }

    function choose(date) {
        close();
        onChange(moment.utc(date).format(held));
    }

    const picker = { mode, value: draft, timeZoneName: 'UTC', minimumDate: toDate(min), maximumDate: toDate(max) };
    const text = value ? moment.utc(value, held).format(shown) : t(prompt);
    return (
        <>
            <Touchable
                aria-label={label}
                aria-valuetext={text}
                onPress={open}
                style={[inputStyles.box, invalid && inputStyles.invalid]}
            >
                <Icon name={icon} color="muted" />
                <Text color={value ? 'text' : 'muted'} style={styles.value}>
                    {text}
                </Text>
            </Touchable>
            {draft && Platform.OS === 'android' && (
                <DateTimePicker {...picker} onValueChange={(_, date) => choose(date)} onDismiss={close} />
            )}
            {draft && Platform.OS === 'ios' && (
                <Modal transparent animationType="fade" onRequestClose={close}>
                    <View style={styles.backdrop}>
                        <View style={styles.card}>
                            <DateTimePicker
                                {...picker}
                                display={ios}
                                themeVariant="light"
                                accentColor={colors.primary}
                                onValueChange={(_, date) => setDraft(date)}
                            />
                            <Button label={t('actions.done')} onPress={() => choose(draft)} />
                            <Button label={t('actions.cancel')} variant="link" onPress={close} />
                        </View>
                    </View>
                </Modal>
            )}
        </>
    );
}
