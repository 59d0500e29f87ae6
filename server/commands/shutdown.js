import closeWithGrace from 'close-with-grace';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];
// Longer than the payment gateway may take to answer.
const GRACE_MS = 20_000;

/** On a signal or an unexpected error, finishes the requests in hand, closes the server and ends the process. */
export function closeOnSignal(server) {
    const { log } = server.ctx;
    const http = server.app.server;
    const connections = new Set();
    http.on('connection', (socket) => connections.add(socket.once('close', () => connections.delete(socket))));

    // Node would wait for connections that proxies and browsers keep open for a next or a first request.
    function dropIdleConnections() {
        http.closeIdleConnections();
        for (const socket of connections) if (socket.bytesRead === 0) socket.destroy();
    }

    const grace = closeWithGrace({ delay: GRACE_MS, logger: log, skip: STOP_SIGNALS }, async ({ err }) => {
        if (err) log.error({ err }, 'stopping after an unexpected error');
        setInterval(dropIdleConnections, 100);
        await server.close();
    });
    // Under npm, one Ctrl-C arrives twice: from the terminal and from npm.
    for (const signal of STOP_SIGNALS) process.on(signal, () => closeWithGrace.closing || grace.close());
}
