import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PickupSheet} from '../../../components/pickup/PickupSheet';
import {useToast} from '../../../context/ToastContext';
import {useWorkspace} from '../../../context/WorkspaceContext';
import {planRollback} from '../../../domain/lotRules';
import {getNextStage} from '../../../domain/stages';
import {useErrorToast} from '../../../hooks/useErrorToast';
import {
  findLotDetail,
  type LotDetail,
} from '../../../services/database/queries/lotDetail';
import {generateId} from '../../../utils/generateId';
import {AdvanceStageSheet} from './AdvanceStageSheet';
import {CancelLotSheet} from './CancelLotSheet';
import {DeleteLotSheet} from './DeleteLotSheet';
import {LogWeightSheet} from './LogWeightSheet';
import type {LotSheetProps} from './LotSheetProps';
import {RollbackSheet} from './RollbackSheet';

export type LotSheetName =
  'advance' | 'logWeight' | 'rollback' | 'cancel' | 'delete';

interface SheetRequest {
  id: string;
  sheetName: LotSheetName;
  detail: LotDetail;
}

function LotSheet({
  sheetName,
  ...sheetProps
}: LotSheetProps & {sheetName: LotSheetName}) {
  const {
    detail: {lot, events},
    ...overlayProps
  } = sheetProps;
  switch (sheetName) {
    case 'advance': {
      const stage = getNextStage(lot.stage);
      if (stage === 'picked_up') {
        return (
          <PickupSheet
            {...overlayProps}
            customerId={lot.customerId}
            lotId={lot.id}
          />
        );
      }
      return stage && <AdvanceStageSheet {...sheetProps} stage={stage} />;
    }
    case 'rollback': {
      const plan = planRollback(lot.rawGrams, events);
      return plan && <RollbackSheet {...sheetProps} plan={plan} />;
    }
    case 'logWeight':
      return <LogWeightSheet {...sheetProps} />;
    case 'cancel':
      return <CancelLotSheet {...sheetProps} />;
    case 'delete':
      return <DeleteLotSheet {...sheetProps} />;
  }
}

/**
 * Opens the sheets that change a lot; render `lotSheet` once. Each opening mounts an empty form on
 * a snapshot of the lot, so that a sync cannot change the stage that the user is confirming.
 */
export function useLotSheets() {
  const {t} = useTranslation('lots');
  const {database} = useWorkspace();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [request, setRequest] = useState<SheetRequest | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  const openLotSheet = useCallback(
    async (sheetName: LotSheetName, lotId: string) => {
      try {
        const detail = await database.readSnapshot(reader =>
          findLotDetail(reader, lotId),
        );
        if (detail) {
          setRequest({id: generateId(), sheetName, detail});
          setIsOpen(true);
        } else {
          showToast(t('detail.deleted'), {isError: true});
        }
      } catch (error) {
        showErrorToast(error);
      }
    },
    [database, showToast, showErrorToast, t],
  );

  const lotSheet = request && (
    <LotSheet
      key={request.id}
      sheetName={request.sheetName}
      detail={request.detail}
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
    />
  );
  return {openLotSheet, lotSheet};
}
