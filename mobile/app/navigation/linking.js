import { createURL } from 'expo-linking';

import { STACK, TABS } from './screens';

const pathsOf = (screens) => Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path]));

/** Addresses start with `/app/`, clear of the API's routes. A deep link always has the tabs beneath it to go back to. */
export const linking = {
    prefixes: [createURL('/')],
    config: { path: 'app', initialRouteName: 'Tabs', screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(STACK) } },
};
