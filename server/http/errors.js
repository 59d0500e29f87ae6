import { notFound, Refusal } from '@packstring/rules/refusal';

import { isDatabaseDown } from '../db/index.js';

/** The input as the schema cleans it, or a refusal that names each field at fault. */
export function parseInput(schema, input) {
    const { data, error } = schema.safeParse(input ?? {});
    if (!error) return data;
    const problems = error.issues.slice(0, 20).map(({ path, message }) => [path.join('.') || 'body', message]);
    const [field, message] = problems[0];
    throw new Refusal(400, 'invalid_input', `${field}: ${message}`, { fields: Object.fromEntries(problems.reverse()) });
}

export const validatorCompiler =
    ({ schema, httpPart }) =>
    (input) => {
        try {
            return { value: parseInput(schema, input) };
        } catch (error) {
            return { error: httpPart === 'params' ? notFound('Record') : error };
        }
    };

function asRefusal(error, log) {
    if (error instanceof Refusal) return error;
    if (error.statusCode === 413) return new Refusal(413, 'too_large', 'The request is too large.');
    if (error.statusCode === 404) return notFound('Page');
    if (error.statusCode >= 400 && error.statusCode < 500) return new Refusal(400, 'invalid_input', error.message);
    if (error.statusCode === 503 || isDatabaseDown(error)) {
        return new Refusal(503, 'unavailable', 'The server is busy or restarting. Try again in a moment.');
    }
    log.error({ err: error }, 'request failed');
    return new Refusal(500, 'server_error', 'Something went wrong on our side. Try again.');
}

/** What the caller is told of any error, over HTTP and over the socket alike. */
export function describeFailure(error, log) {
    const { status, code, message, details } = asRefusal(error, log);
    return { status, error: { code, message, ...details } };
}
