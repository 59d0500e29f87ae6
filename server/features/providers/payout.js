import { ownProvider } from './lookup.js';

/** The key is the provider's id, so a repeat, a race or a lost answer still opens one account. */
export async function setUpPayout({ db, gateway, live }, user) {
    const provider = await ownProvider(db, user);
    if (provider.payoutReady) return { outcome: 'success' };

    const { outcome, reason, payoutAccount } = await gateway.openPayoutAccount({
        key: provider.id,
        businessName: provider.businessName,
    });
    if (outcome !== 'success') return { outcome, reason };

    await db.rows('UPDATE providers SET payout_account = $2 WHERE id = $1 AND deleted_at IS NULL', [
        provider.id,
        payoutAccount,
    ]);
    live.changed('profile', { providerId: provider.id });
    return { outcome };
}
