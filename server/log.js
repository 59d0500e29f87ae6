import pino from 'pino';

// A database error's other properties quote the rows involved, which may hold people's text.
const describeError = ({ name, code, message, stack }) => ({ name, code, message, stack });

export const createLog = (level) =>
    pino({ level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describeError } });
