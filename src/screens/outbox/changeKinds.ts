import type {IconName} from '../../components';
import type {Mutation} from '../../types/outbox';

export const CHANGE_ICONS = {
  settingsEdited: 'cog-outline',
  customerSaved: 'account-outline',
  customerDeleted: 'account-remove-outline',
  customerAnonymised: 'account-off-outline',
  lotCreated: 'sack',
  lotEdited: 'pencil-outline',
  lotDeleted: 'trash-can-outline',
  transition: 'arrow-right',
  weight: 'scale',
  rollback: 'undo',
  payment: 'cash',
  entryVoided: 'undo',
  paymentAccepted: 'cash-check',
  paymentDismissed: 'cash-remove',
  adjustment: 'plus-minus-variant',
  openingBalance: 'book-open-outline',
  photoAdded: 'image-outline',
  photoDeleted: 'image-remove-outline',
  messageResent: 'message-arrow-right-outline',
} satisfies Record<string, IconName>;

export type ChangeKind = keyof typeof CHANGE_ICONS;

function getLedgerChangeKind({payload}: Mutation<'ledgerEntries'>): ChangeKind {
  if (payload.reversedEntryId) {
    return 'entryVoided';
  }
  if (payload.isOpeningBalance) {
    return 'openingBalance';
  }
  return payload.kind === 'payment' ? 'payment' : 'adjustment';
}

/** Identifies the user's action that produced `mutation`. */
export function getChangeKind(mutation: Mutation): ChangeKind {
  switch (mutation.table) {
    case 'facilities':
      return 'settingsEdited';
    case 'customers':
      if (mutation.op === 'delete') {
        return 'customerDeleted';
      }
      return mutation.payload.anonymised
        ? 'customerAnonymised'
        : 'customerSaved';
    case 'lots':
      if (mutation.op === 'delete') {
        return 'lotDeleted';
      }
      return mutation.payload.code ? 'lotCreated' : 'lotEdited';
    case 'stageEvents':
      return mutation.payload.kind;
    case 'ledgerEntries':
      return getLedgerChangeKind(mutation);
    case 'heldPayments':
      return mutation.payload.status === 'accepted'
        ? 'paymentAccepted'
        : 'paymentDismissed';
    case 'photoUploads':
      return 'photoAdded';
    case 'photos':
      return 'photoDeleted';
    case 'notificationLogs':
      return 'messageResent';
  }
}
