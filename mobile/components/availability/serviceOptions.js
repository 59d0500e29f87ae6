import { t } from 'i18next';

export const serviceOptions = (services) => services.map(({ id, title }) => ({ value: id, label: title }));

/** With a first option, `null`, for all of them. */
export const serviceFilterOptions = (services) => [
    { value: null, label: t('calendar:allServices') },
    ...serviceOptions(services),
];
