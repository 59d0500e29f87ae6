import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const useIsInTab = () => use(BottomTabBarHeightContext) !== undefined;

/** The room to leave for the home bar. In a tab, the tab bar has left it already. */
export function useBottomInset() {
    const { bottom } = useSafeAreaInsets();
    return useIsInTab() ? 0 : bottom;
}
