import * as crashlytics from '@react-native-firebase/crashlytics';
import { render, screen, waitFor } from '@testing-library/react-native';
import { Text, TurboModuleRegistry } from 'react-native';

import { CrashBoundary } from '../components/CrashBoundary';
import { endSession } from '../stores/session';
import { arrange, openApp, press } from '../testing';
import { identifyForCrashReports, reportCrash } from './crashReports';

jest.mock('@react-native-firebase/crashlytics', () => ({
    getCrashlytics: jest.fn(() => 'crashlytics'),
    setUserId: jest.fn(),
    recordError: jest.fn(),
}));

function linkNativeModule(nativeModule) {
    const { get } = TurboModuleRegistry;
    jest.spyOn(TurboModuleRegistry, 'get').mockImplementation((name) =>
        name === 'NativeRNFBTurboCrashlytics' ? nativeModule : get(name),
    );
}

afterEach(() => {
    TurboModuleRegistry.get.mockRestore();
    Object.values(crashlytics).forEach((method) => method.mockClear?.());
});

test('a build without the native module never touches Firebase', async () => {
    linkNativeModule(null);
    await identifyForCrashReports('someone');
    await reportCrash(new Error('Broken'));
    expect(crashlytics.getCrashlytics).not.toHaveBeenCalled();
});

test('reports carry the id of whoever is signed in, and nobody’s after signing out', async () => {
    linkNativeModule({});
    const hunter = await arrange.hunter();
    await openApp({ as: hunter });
    await endSession();
    await waitFor(() =>
        expect(crashlytics.setUserId.mock.calls).toEqual([
            ['crashlytics', hunter.user.id],
            ['crashlytics', ''],
        ]),
    );
});

test('a screen that breaks is reported, and can be tried again', async () => {
    linkNativeModule({});
    const reactsOwnLog = jest.spyOn(console, 'error').mockImplementation(() => {});
    const failure = new Error('Broken');
    const fault = { present: true };
    function Fragile() {
        if (fault.present) throw failure;
        return <Text>Working</Text>;
    }

    render(<Fragile />, { wrapper: CrashBoundary });
    await screen.findByText('Something went wrong');
    await waitFor(() => expect(crashlytics.recordError).toHaveBeenCalledWith('crashlytics', failure));

    fault.present = false;
    await press('Try again');
    expect(await screen.findByText('Working')).toBeOnTheScreen();
    reactsOwnLog.mockRestore();
});
