/** A request that the rules turn down. `details` joins `code` and `message` in the error that the caller gets. */
export class Refusal extends Error {
    constructor(status, code, message, details = {}) {
        super(message);
        this.status = status;
        this.code = code;
        this.details = details;
    }
}

export const invalid = (field, message) => new Refusal(400, 'invalid_input', message, { fields: { [field]: message } });
export const signedOut = () => new Refusal(401, 'signed_out', 'Sign in to continue.');
export const forbidden = (code, message) => new Refusal(403, code, message);
export const notFound = (thing) => new Refusal(404, 'not_found', `${thing} not found.`);
export const conflict = (code, message, details) => new Refusal(409, code, message, details);
export const tooFast = (code, message, retryAt) => new Refusal(429, code, message, { retryAt });
export const slotUnavailable = () => conflict('slot_unavailable', 'Slot no longer available');
