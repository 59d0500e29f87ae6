import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '..';
import { fetchAllSalesLines } from '../../api/sales';
import { toastError } from '../../stores/overlays';
import { sharePdf } from '../../utils/sharePdf';
import { statementHtml } from './statement';

export function ExportButton({ year, profile }) {
    const { t } = useTranslation('sales');
    const { mutate, isPending } = useMutation({
        async mutationFn() {
            const lines = await fetchAllSalesLines(year);
            await sharePdf(statementHtml({ year, lines, profile }, t), t('statement.title', { year }));
        },
        onError: toastError,
    });
    return (
        <Button
            needsSignal
            variant="secondary"
            icon="share-outline"
            label={t('export')}
            loading={isPending}
            onPress={() => mutate()}
        />
    );
}
