import { unstable_createElement as createElement } from 'react-native-web';

import { styles as inputStyles } from '../styles/Input.styles';
import { styles } from './styles/DateTimeInput.styles';

/** The browser's own date or time control, whose values have the shape that the forms hold. */
export function DateTimeInput({ mode, label, value, onChange, min, max, invalid }) {
    return createElement('input', {
        type: mode,
        'aria-label': label,
        'aria-invalid': Boolean(invalid),
        value,
        min,
        max,
        onChange: (event) => onChange(event.target.value),
        style: [inputStyles.box, styles.browserControl, invalid && inputStyles.invalid],
    });
}
