import { useEffect, useId } from 'react';

import { useOverlays } from '../stores/overlays';
import { Dialog } from './Dialog';
import { Toast } from './Toast';

const clearToast = () => useOverlays.setState({ toast: null });

/** Draws the toast and the dialog. The root has one, and so must any Modal, which would otherwise cover them. */
export function Overlays() {
    const id = useId();
    const { toast, question, hosts } = useOverlays();
    useEffect(() => {
        useOverlays.setState((state) => ({ hosts: [...state.hosts, id] }));
        return () => useOverlays.setState((state) => ({ hosts: state.hosts.filter((host) => host !== id) }));
    }, [id]);
    if (hosts.at(-1) !== id) return null;
    return (
        <>
            {question && <Dialog {...question} />}
            {toast && <Toast toast={toast} onDone={clearToast} />}
        </>
    );
}
