/** The database's trigger `decide_listing` sets `listedUntil`, which the driver gives as Infinity when it has no end. */
export const isListed = (provider, now) => provider.listedUntil !== null && provider.listedUntil > now;

/**
 * Why a profile is hidden: `plan`, `past_due`, `payout`, `service`, `visible` or `suspended`.
 * The database records all but a plan that has run out, since that depends on the clock.
 */
export function reasonsHidden({ missing, planListsUntil, subscriptionStatus }, now) {
    const hasRunOut = planListsUntil !== null && planListsUntil <= now;
    if (!hasRunOut || missing.includes('plan')) return missing;
    return [subscriptionStatus === 'past_due' ? 'past_due' : 'plan', ...missing];
}
