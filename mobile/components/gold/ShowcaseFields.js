import { accentPalette, ACCENTS } from '@packstring/rules/accent';
import { SHOWCASE_LIMITS } from '@packstring/rules/schemas/providers';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Icon, Row, Touchable } from '..';
import { Field, TextField } from '../form';
import { styles } from './styles/ShowcaseFields.styles';

/** One picture. `uploader` is a `usePhotoUploads` that fills this field. */
export function PictureField({ control, name, uploader }) {
    const { t } = useTranslation('gold', { keyPrefix: `editor.${name}` });
    const { field, fieldState } = useController({ control, name });
    const error = uploader.uploads[0]?.error ?? fieldState.error;

    function choose() {
        uploader.uploads.forEach(({ key }) => uploader.dismiss(key));
        uploader.pick();
    }

    return (
        <Field label={t('label')} hint={t('hint')} error={error?.message}>
            <Row wrap>
                <Button
                    small
                    needsSignal
                    variant="secondary"
                    icon="image-outline"
                    label={t(field.value ? 'change' : 'add')}
                    loading={uploader.isUploading}
                    onPress={choose}
                />
                {field.value && (
                    <Button small variant="link" label={t('remove')} onPress={() => field.onChange(null)} />
                )}
            </Row>
        </Field>
    );
}

export function AccentField({ control }) {
    const { t } = useTranslation('gold', { keyPrefix: 'editor' });
    const { field } = useController({ control, name: 'accentColor' });
    const { fill, onFill } = accentPalette(field.value);
    return (
        <Field label={t('accent')} hint={t('accentHint')}>
            <Row wrap role="radiogroup" aria-label={t('accent')}>
                {Object.entries(ACCENTS).map(([name, color]) => (
                    <Touchable
                        key={name}
                        role="radio"
                        aria-label={t(`accents.${name}`)}
                        aria-checked={color === fill}
                        onPress={() => field.onChange(color)}
                        style={[styles.swatch, { backgroundColor: color }]}
                    >
                        {color === fill && <Icon name="checkmark" color={onFill} />}
                    </Touchable>
                ))}
            </Row>
        </Field>
    );
}

/** The lines written so far, and an empty one while there is room. */
export function HighlightFields({ control }) {
    const { t } = useTranslation('gold', { keyPrefix: 'editor' });
    const lines = useWatch({ control, name: 'highlights' });
    return lines
        .slice(0, lines.findLastIndex(Boolean) + 2)
        .map((_, index) => (
            <TextField
                key={index}
                control={control}
                name={`highlights.${index}`}
                label={t('highlight', { number: index + 1 })}
                maxLength={SHOWCASE_LIMITS.highlightLength}
            />
        ));
}
