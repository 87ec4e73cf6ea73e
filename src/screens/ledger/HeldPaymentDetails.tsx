import {useTranslation} from 'react-i18next';
import {Span} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import type {HeldPaymentListItem} from '../../services/database/queries/heldPayments';
import {joinDetails} from '../../utils/joinDetails';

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
