import { useController } from 'react-hook-form';

import { ChipGroup } from '../Chip';
import { SwitchRow } from '../SwitchRow';
import { Field } from './Field';

/** One of ChipGroup's `options`, or with `multiple` a list of them. */
export function ChoiceField({ control, name, label, options, multiple, ...frame }) {
    const { field, fieldState } = useController({ control, name });
    const value = multiple ? (field.value ?? []) : field.value;
    return (
        <Field label={label} error={fieldState.error?.message} {...frame}>
            <ChipGroup label={label} options={options} multiple={multiple} value={value} onChange={field.onChange} />
        </Field>
    );
}

export function SwitchField({ control, name, ...props }) {
    const { field, fieldState } = useController({ control, name });
    return (
        <Field error={fieldState.error?.message}>
            <SwitchRow value={field.value} onChange={field.onChange} {...props} />
        </Field>
    );
}
