import { useTranslation } from 'react-i18next';

import { usePay } from '../../api/bookings';
import { QueryState, SkeletonCards } from '..';
import { Sheet } from '../sheet';
import { HoldPayment } from './HoldPayment';
import { HoldRefusal } from './HoldRefusal';

/** Draws a `useCheckout` while it is open. `onChooseAgain` leads back to the calendar. */
export function PaymentSheet({ checkout, providerId, onChooseAgain }) {
    const { t } = useTranslation('hunter');
    const paying = usePay();

    function chooseAgain() {
        checkout.close();
        onChooseAgain();
    }

    return (
        <Sheet title={t('payment.title')} onClose={checkout.close} locked={paying.isPending || checkout.isPlacing}>
            {checkout.refusal ? (
                <HoldRefusal checkout={checkout} providerId={providerId} onChooseAgain={chooseAgain} />
            ) : (
                <QueryState query={checkout.query} skeleton={<SkeletonCards count={1} />}>
                    {(hold) => (
                        <HoldPayment
                            key={hold.id}
                            hold={hold}
                            paying={paying}
                            checkout={checkout}
                            onChooseAgain={chooseAgain}
                        />
                    )}
                </QueryState>
            )}
        </Sheet>
    );
}
