import { Button } from '..';
import { styles } from './styles/Disclosure.styles';

/** A link that shows or hides something, and takes no more room than its text. */
export function Disclosure({ isOpen, onChange, show, hide }) {
    return (
        <Button
            label={isOpen ? hide : show}
            variant="link"
            aria-expanded={isOpen}
            onPress={() => onChange(!isOpen)}
            style={styles.link}
        />
    );
}
