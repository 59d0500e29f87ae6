import { screen } from '@testing-library/react-native';

import { arrange, openApp, press, setSignal, type } from '../../testing';

test('a hunter writes to a provider from the profile, and keeps a draft with no signal', async () => {
    const [pro, hunter] = await Promise.all([arrange.professional(), arrange.hunter()]);
    await openApp({ as: hunter, path: `/app/providers/${pro.provider.id}` });
    await press('Message');
    await type('Write a message', 'Any elk tags left?');
    await press('Send');
    await screen.findByText('Sent');
    expect(await pro.all('/conversations')).toMatchObject([
        { unreadPro: 1, lastMessage: { body: 'Any elk tags left?' } },
    ]);

    await type('Write a message', 'Or deer');
    setSignal(false);
    await screen.findByText(/Your draft is saved/);
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('Or deer');
});
