import { PLACE_QUERY_LENGTH } from '@packstring/rules/search';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchPlaceSuggestions } from '../../api/places';
import { Button, IconButton } from '../Button';
import { Input } from '../Input';
import { Row, Stack } from '../Layout';
import { AreaPreview } from './AreaPreview';
import { PlaceShortcuts } from './PlaceShortcuts';
import { PlaceRows, PlaceSuggestions } from './PlaceSuggestions';
import { styles } from './styles/PlacePicker.styles';

/**
 * Picks a `{ label, lat, lng }` by typing, by the device's location or by a pin on the map. The last two show while
 * the field is open, and otherwise if `showsShortcuts`. `previewMiles` adds a small map with a circle of that radius.
 */
export function PlacePicker({
    label,
    placeholder,
    value,
    onChange,
    onOpenChange,
    invalid,
    clearable,
    recent = [],
    showsShortcuts = true,
    previewMiles,
}) {
    const { t } = useTranslation('explore');
    const input = useRef(null);
    const [isOpen, setIsOpen] = useState(false);
    const [draft, setDraft] = useState(null);
    const typed = draft?.trim() ?? '';

    function setOpen(next) {
        setIsOpen(next);
        onOpenChange?.(next);
    }

    /** The field empties for typing, and the present place stays as its placeholder. */
    function open() {
        setDraft((text) => text ?? '');
        setOpen(true);
    }

    function close() {
        input.current?.blur();
        setDraft(null);
        setOpen(false);
    }

    function choose(place) {
        close();
        onChange(place);
    }

    async function chooseFirst() {
        if (!typed) return close();
        // The suggestions say why when there is none.
        const [first] = await fetchPlaceSuggestions(typed).catch(() => []);
        if (first) choose(first);
    }

    function clear() {
        setDraft(isOpen ? '' : null);
        if (isOpen) input.current.focus();
        else onChange(null);
    }

    const text = draft ?? value?.label ?? '';
    const clearButton = text !== '' && (isOpen || clearable) && (
        <IconButton icon="close-circle" label={t('place.clear')} onPress={clear} style={styles.clear} />
    );
    return (
        <Stack gap="sm">
            <Row gap="xs">
                <Input
                    ref={input}
                    label={label}
                    icon={value && !isOpen ? 'location' : 'search'}
                    placeholder={value?.label ?? placeholder ?? t('place.placeholder')}
                    value={text}
                    invalid={invalid}
                    trailing={clearButton}
                    maxLength={PLACE_QUERY_LENGTH}
                    autoCorrect={false}
                    autoComplete="off"
                    enterKeyHint="search"
                    onFocus={open}
                    onBlur={() => draft === '' && setDraft(null)}
                    onChangeText={setDraft}
                    onSubmitEditing={chooseFirst}
                    onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && close()}
                    style={styles.input}
                />
                {isOpen && <Button variant="link" label={t('actions.cancel')} onPress={close} />}
            </Row>
            {typed !== '' && <PlaceSuggestions typed={typed} onChoose={choose} />}
            {typed === '' && (isOpen || showsShortcuts) && (
                <PlaceShortcuts
                    key={value?.label}
                    start={value}
                    onChoose={choose}
                    onNoLocation={() => input.current?.focus()}
                />
            )}
            {typed === '' && isOpen && recent.length > 0 && (
                <PlaceRows title={t('place.recent')} icon="time-outline" places={recent} onChoose={choose} />
            )}
            {value && previewMiles !== undefined && typed === '' && (
                <AreaPreview {...value} miles={previewMiles ?? 0} />
            )}
        </Stack>
    );
}
