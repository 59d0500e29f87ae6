import { screen } from '@testing-library/react-native';

import { arrange, openApp, press } from '../../testing';

test('a professional upgrades after a preview, then plans a downgrade and undoes it', async () => {
    const pro = await arrange.professional({ plan: 'bronze' });
    await openApp({ as: pro, path: '/app/pro/plan' });

    await press('Upgrade to Silver');
    await screen.findByText(/You pay the difference only for the time left/);
    await press(/^Pay \$/);
    await screen.findByText('Silver plan');

    await press('Move to Bronze');
    await press('Switch at renewal');
    await screen.findByText(/^Bronze from /);
    expect(await pro.get('/billing/status')).toMatchObject({ plan: 'silver', nextPlan: 'bronze' });

    await press('Stay on Silver');
    await press('Keep Silver');
    await screen.findByText(/^Renews /);
    expect(await pro.get('/billing/status')).toMatchObject({ plan: 'silver', nextPlan: null });
});
