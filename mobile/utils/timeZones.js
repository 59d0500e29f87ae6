import { t } from 'i18next';
import moment from 'moment-timezone';

import { serverNow } from '../stores/clock';
import { zoneLabel } from './format';

const COMMON_ZONES = {
    'America/New_York': 'eastern',
    'America/Chicago': 'central',
    'America/Denver': 'mountain',
    'America/Phoenix': 'arizona',
    'America/Los_Angeles': 'pacific',
    'America/Anchorage': 'alaska',
    'Pacific/Honolulu': 'hawaii',
};

const MOST_MATCHES = 8;

const spelled = (zone) => zone.replaceAll('_', ' ');

const nameOf = (zone) =>
    COMMON_ZONES[zone] ? t(`providers:zones.${COMMON_ZONES[zone]}`) : spelled(zone.split('/').at(-1));

/** `Mountain Time (MDT)`, or `Windhoek (CAT)`. */
export const describeZone = (zone) => `${nameOf(zone)} (${zoneLabel(serverNow(), zone)})`;

/** The zones whose name or city holds what was typed. With nothing typed, those of the United States. */
export function findZones(typed) {
    const wanted = spelled(typed).normalize('NFD').replace(/\p{M}/gu, '').trim().toLowerCase();
    const common = Object.keys(COMMON_ZONES);
    if (!wanted) return common;
    return [...new Set([...common, ...moment.tz.names()])]
        .filter((zone) => `${spelled(zone)} ${nameOf(zone)}`.toLowerCase().includes(wanted))
        .slice(0, MOST_MATCHES);
}
