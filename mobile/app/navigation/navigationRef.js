import { createNavigationContainerRef, StackActions } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

let waiting = null;

function whenReady(action) {
    if (navigationRef.isReady()) action();
    else waiting = action;
}

/** Opens a stack screen from outside React. On a cold start it waits for the navigator. */
export const openScreen = (name, params) => whenReady(() => navigationRef.navigate(name, params));

/** Goes back to the tabs, and shows this one. */
export const openTab = (name, params) =>
    whenReady(() => navigationRef.dispatch(StackActions.popTo('Tabs', { screen: name, params })));

export function openWaitingScreen() {
    waiting?.();
    waiting = null;
}
