import assert from 'node:assert/strict';
import { test } from 'node:test';

import { domainOf, readWebsite } from './website.js';

test('an address is read as people type it, and reading it again changes nothing', () => {
    const addresses = {
        'example.com': 'https://example.com',
        'WWW.Example.com/Book?camp=2': 'https://www.example.com/Book?camp=2',
        'HTTPS://example.com/': 'https://example.com/',
        'example.com:8443/book': 'https://example.com:8443/book',
        'jäger.example.com': 'https://xn--jger-loa.example.com',
    };
    for (const [typed, url] of Object.entries(addresses)) {
        assert.deepEqual([readWebsite(typed), readWebsite(url)], [{ url }, { url }]);
    }
});

test('anything but https on a real host name is refused with the cause', () => {
    const causes = {
        'http://example.com': /not secure/,
        'javascript:alert(1)': /must start with https/,
        'https://name:word@example.com': /user name/,
        'name@example.com': /user name/,
        'flat tops.com': /no spaces/,
        'https://': /such as/,
        outfitters: /such as/,
        'https://localhost': /such as/,
        'https://192.0.2.1': /such as/,
        'example..com': /such as/,
    };
    for (const [typed, cause] of Object.entries(causes)) assert.match(readWebsite(typed).problem, cause, typed);
});

test('the domain leaves out www and the path', () => {
    assert.equal(domainOf('https://www.example.com/book'), 'example.com');
});
