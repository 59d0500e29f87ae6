// Labels and then a top-level name, which rules out bare machine names and IP addresses.
const HOST_NAME = /^(?:[\p{L}\d](?:[\p{L}\d-]{0,61}[\p{L}\d])?\.)+(?:\p{L}{2,63}|xn--[a-z\d-]{1,59})$/u;
const PRIVATE_NAME = /\.(?:localhost|local|internal)$/;
// `example.com:8443` names a port, not a scheme.
const SCHEME = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i;

const NOT_AN_ADDRESS = { problem: 'Enter a website address, such as example.com/book.' };

function parse(address) {
    try {
        return new URL(address);
    } catch {
        return null;
    }
}

/** Reads a website address as people type it. Gives `{ url }`, or `{ problem }` with the cause. */
export function readWebsite(typed) {
    if (/[\s\\]/.test(typed)) return { problem: 'A website address has no spaces or backslashes.' };
    const url = parse(SCHEME.test(typed) ? typed : `https://${typed}`);
    if (!url) return NOT_AN_ADDRESS;
    if (url.protocol === 'http:') return { problem: 'Use an https:// address. An http:// address is not secure.' };
    if (url.protocol !== 'https:') return { problem: 'The address must start with https://.' };
    if (url.username || url.password) return { problem: 'A website address cannot hold a user name, password or @.' };
    if (!HOST_NAME.test(url.hostname) || PRIVATE_NAME.test(url.hostname)) return NOT_AN_ADDRESS;
    const isHomePage = url.href === `${url.origin}/` && !typed.endsWith('/');
    return { url: isHomePage ? url.origin : url.href };
}

/** What hunters are told that "Book on website" opens. */
export const domainOf = (websiteUrl) => new URL(websiteUrl).hostname.replace(/^www\./, '');
