import { create } from 'zustand';

/** `hosts` are the mounted Overlays, innermost last: only that one can draw above an open sheet. */
export const useOverlays = create(() => ({ toast: null, question: null, hosts: [] }));

/** `tone` is good, danger or info. */
export const toast = (message, tone = 'good') => useOverlays.setState({ toast: { message, tone } });

export const toastError = (error) => toast(error.message, 'danger');

/** Asks `{ title, message, confirmLabel, cancelLabel?, danger?, icon? }`, and resolves with true or false. */
export function confirm(question) {
    useOverlays.getState().question?.answer(false);
    return new Promise((resolve) => {
        function answer(agreed) {
            useOverlays.setState({ question: null });
            resolve(agreed);
        }
        useOverlays.setState({ question: { ...question, answer } });
    });
}
