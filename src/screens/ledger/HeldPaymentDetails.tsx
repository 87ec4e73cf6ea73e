import {useTranslation} from 'react-i18next';
import {Span} from '../../components';
import {joinDetails} from '../../components/lots/joinDetails';
import {useFormatters} from '../../hooks/useFormatters';
import type {HeldPaymentListItem} from '../../services/database/queries/heldPayments';

/** Renders "Cash · Today, 6:30 pm · Biju" inside `Text`. */
export function HeldPaymentDetails({payment}: {payment: HeldPaymentListItem}) {
  const {t} = useTranslation();
  const {formatDayAndTime} = useFormatters();
  return (
    <Span>
      {joinDetails(
        payment.method && t(`methods.${payment.method}`),
        formatDayAndTime(payment.at),
        payment.memberName,
        payment.note,
      )}
    </Span>
  );
}
