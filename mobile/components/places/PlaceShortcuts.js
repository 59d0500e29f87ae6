import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { describePoint } from '../../api/places';
import { locateDevice } from '../../utils/deviceLocation';
import { Button } from '../Button';
import { Row } from '../Layout';
import { NoticeBox } from '../NoticeBox';
import { PinDrop } from './PinDrop';
import { styles } from './styles/PlacePicker.styles';

async function findDevice() {
    const point = await locateDevice();
    return point && describePoint(point);
}

/** The two ways to give a place without typing. Location is asked for only on the tap. */
export function PlaceShortcuts({ start, onChoose, onNoLocation }) {
    const { t } = useTranslation('explore');
    const [isPinning, setIsPinning] = useState(false);
    const locating = useMutation({ mutationFn: findDevice });

    const locate = () =>
        locating.mutate(undefined, { onSettled: (place) => (place ? onChoose(place) : onNoLocation()) });

    function startPinning() {
        Keyboard.dismiss();
        setIsPinning(true);
    }

    function keepPin(place) {
        setIsPinning(false);
        onChoose(place);
    }

    const look = { variant: 'secondary', small: true, style: styles.shortcut };
    return (
        <>
            <Row wrap>
                <Button
                    {...look}
                    icon="navigate"
                    label={t('place.locate')}
                    loading={locating.isPending}
                    onPress={locate}
                />
                <Button {...look} icon="pin" label={t('pin.open')} onPress={startPinning} />
            </Row>
            {locating.data === null && <NoticeBox icon="navigate" message={t('place.denied')} />}
            {locating.isError && <NoticeBox icon="navigate" message={t('place.noFix')} />}
            {isPinning && <PinDrop start={start} onChoose={keepPin} onClose={() => setIsPinning(false)} />}
        </>
    );
}
