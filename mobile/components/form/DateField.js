import { useController } from 'react-hook-form';

import { DateTimeInput } from './DateTimeInput';
import { Field } from './Field';

function PickedField({ control, name, mode, label, min, max, ...frame }) {
    const { field, fieldState } = useController({ control, name });
    const error = fieldState.error?.message;
    return (
        <Field label={label} error={error} {...frame}>
            <DateTimeInput
                mode={mode}
                label={label}
                min={min}
                max={max}
                invalid={Boolean(error)}
                value={field.value ?? ''}
                onChange={field.onChange}
            />
        </Field>
    );
}

/** Holds `YYYY-MM-DD`, as do `min` and `max`. */
export const DateField = (props) => <PickedField mode="date" {...props} />;

/** Holds `HH:mm`. */
export const TimeField = (props) => <PickedField mode="time" {...props} />;
