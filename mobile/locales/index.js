import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import account from './en/account.json';
import calendar from './en/calendar.json';
import common from './en/common.json';
import deletion from './en/deletion.json';
import explore from './en/explore.json';
import gold from './en/gold.json';
import hunter from './en/hunter.json';
import messages from './en/messages.json';
import moves from './en/moves.json';
import notices from './en/notices.json';
import plans from './en/plans.json';
import providers from './en/providers.json';
import sales from './en/sales.json';
import season from './en/season.json';

i18next.use(initReactI18next).init({
    lng: 'en',
    resources: {
        en: {
            account,
            calendar,
            common,
            deletion,
            explore,
            gold,
            hunter,
            messages,
            moves,
            notices,
            plans,
            providers,
            sales,
            season,
        },
    },
    defaultNS: 'common',
    fallbackNS: 'common',
    initAsync: false,
    // React never reads a string as markup.
    interpolation: { escapeValue: false },
});
