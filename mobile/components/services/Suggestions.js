import { useWatch } from 'react-hook-form';

import { ChipGroup } from '..';

/** Chips that fill in the field above them. */
export function Suggestions({ form: { control, setValue }, name, ...chips }) {
    const value = useWatch({ control, name });
    if (chips.options.length === 0) return null;
    const fillIn = (chosen) => setValue(name, chosen, { shouldDirty: true, shouldValidate: true });
    return <ChipGroup value={value} onChange={fillIn} {...chips} />;
}
