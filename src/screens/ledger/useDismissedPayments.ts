import {useQuery} from '@tanstack/react-query';
import {useWorkspace} from '../../context/WorkspaceContext';
import {useLocalQuery} from '../../hooks/useLocalQuery';
import {useWriteMutation} from '../../hooks/useWriteMutation';
import {listHeldPayments} from '../../services/database/queries/heldPayments';
import {
  acknowledgeDismissal,
  listAcknowledgedPaymentIds,
} from '../../services/dismissalAcknowledgements';

/** The dismissed payments of the facility, or of one customer. */
export function useDismissedPayments(customerId?: string) {
  const workspace = useWorkspace();
  const {data: payments = []} = useLocalQuery(
    ['dismissedPayments', customerId],
    reader => listHeldPayments(reader, 'dismissed', customerId),
  );
  const {
    data: acknowledgedIds,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['acknowledgedPaymentIds'],
    queryFn: () => listAcknowledgedPaymentIds(workspace),
  });
  const acknowledgeMutation = useWriteMutation(acknowledgeDismissal, {
    onSuccess: () => refetch(),
  });

  return {
    payments,
    /** Those that the signed-in member took and has not acknowledged yet. */
    unacknowledgedPayments: isPending
      ? []
      : payments.filter(
          ({id, byMemberId}) =>
            byMemberId === workspace.session.member.id &&
            !acknowledgedIds?.includes(id),
        ),
    acknowledgeMutation,
  };
}
