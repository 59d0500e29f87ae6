import { formatCents, parseDollars } from '@packstring/rules/money';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Input } from '../Input';
import { Field } from './Field';

/** Props that Field does not take go to the text input: `multiline`, `icon`, `inputMode` and so on. */
function BoundInput({ field: { ref, onBlur }, error, label, optional, hint, style, ...input }) {
    return (
        <Field label={label} optional={optional} hint={hint} error={error} style={style}>
            <Input ref={ref} label={label} invalid={Boolean(error)} onBlur={onBlur} {...input} />
        </Field>
    );
}

export function TextField({ control, name, ...props }) {
    const { field, fieldState } = useController({ control, name });
    return (
        <BoundInput
            field={field}
            error={fieldState.error?.message}
            value={field.value ?? ''}
            onChangeText={field.onChange}
            {...props}
        />
    );
}

/** The form holds a number, null while the box is empty, or the text itself when it cannot be read. */
function ParsedField({ control, name, parse, show, problemWith, ...props }) {
    const { field, fieldState } = useController({ control, name });
    const [typed, setTyped] = useState(null);
    const read = (text) => (text.trim() === '' ? null : (parse(text) ?? text));
    const value = field.value ?? null;
    const stored = typeof value === 'number' ? show(value) : (value ?? '');
    const text = typed !== null && read(typed) === value ? typed : stored;

    function change(next) {
        setTyped(next);
        field.onChange(read(next));
    }

    const error = fieldState.error && (problemWith?.(text) ?? fieldState.error.message);
    return <BoundInput field={field} error={error} value={text} onChangeText={change} {...props} />;
}

/** Typed in dollars, held in cents. */
export function MoneyField(props) {
    const { t } = useTranslation();
    return (
        <ParsedField
            inputMode="decimal"
            prefix="$"
            suffix={t('form.currency')}
            parse={(text) => parseDollars(text).cents}
            show={(cents) => formatCents(cents, { short: true }).replace('$', '')}
            problemWith={(text) => parseDollars(text).problem}
            {...props}
        />
    );
}

function parseNumber(text) {
    const digits = text
        .normalize('NFKC')
        .trim()
        .replace(/,(?=\d{3}\b)/g, '');
    return /^-?(\d+\.?\d*|\.\d+)$/.test(digits) ? Number(digits) : undefined;
}

export function NumberField({ decimal, ...props }) {
    return <ParsedField inputMode={decimal ? 'decimal' : 'numeric'} parse={parseNumber} show={String} {...props} />;
}
