import { screen } from '@testing-library/react-native';

import { arrange, openApp, press, type } from '../../testing';

test('a new professional gets listed', async () => {
    const pro = await arrange.hunter({ roles: ['hunter', 'pro'] });
    await openApp({ as: pro, path: '/app/pro/onboarding' });
    await type('Business name', 'Brooks Range Air');
    await press('Bush pilot', 'checkbox');
    await press('Next');

    await type('Base location', 'Bettles');
    await press(/Bettles, AK/);
    await screen.findByText(/Alaska Time/);
    await press('Next');
    await screen.findByText('Show your work');
    await press('Next');

    await press('Choose Silver');
    await press(/^Pay \$34\.99/);
    await press('Set up payouts');
    await type('Title', 'Drop-off flight');
    await press('Flat price', 'radio');
    await type('Price', '2,000');
    await screen.findByText('$1,995.00');
    await press('4 hours', 'radio');
    await press('Save service');

    await screen.findByText('Brooks Range Air is listed');
    expect(await pro.get('/pro/profile')).toMatchObject({
        listed: true,
        plan: 'silver',
        timeZone: 'America/Anchorage',
    });
});
