import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {OptionsSheet} from '../../../components';
import {usePermissions} from '../../../context/FacilityContext';
import {ACTIVE_STAGES} from '../../../domain/stages';
import {usePrinting} from '../../../hooks/usePrinting';
import type {LotSheetProps} from './LotSheetProps';
import type {LotSheetName} from './useLotSheets';
import {useLotSubtitle} from './useLotSubtitle';

interface LotOptionsSheetProps extends LotSheetProps {
  onOpenSheet(sheetName: LotSheetName): void;
}

export function LotOptionsSheet({
  detail: {lot, hasLedgerEntries},
  onOpenSheet,
  ...overlayProps
}: LotOptionsSheetProps) {
  const {t} = useTranslation(['lots', 'common']);
  const navigation = useNavigation();
  const {isOwner} = usePermissions();
  const {printLotSlip, shareLotSlip} = usePrinting();
  const subtitle = useLotSubtitle(lot);

  return (
    <OptionsSheet
      {...overlayProps}
      title={t('detail.options')}
      subtitle={subtitle}
      options={[
        {
          label: t('actions.reprintSlip'),
          icon: 'printer-outline',
          onPress: () => printLotSlip(lot.id),
        },
        {
          label: t('actions.shareSlip'),
          icon: 'share-variant-outline',
          onPress: () => shareLotSlip(lot.id),
        },
        {
          label: t('common:actions.edit'),
          icon: 'pencil-outline',
          onPress: () => navigation.navigate('EditLot', {lotId: lot.id}),
        },
        lot.stage === 'picked_up' && {
          label: t('actions.logWeight'),
          icon: 'scale',
          onPress: () => onOpenSheet('logWeight'),
        },
        isOwner &&
          lot.stage !== 'received' && {
            label: t(
              lot.stage === 'cancelled'
                ? 'rollback.restoreTitle'
                : 'rollback.title',
            ),
            icon: 'undo',
            onPress: () => onOpenSheet('rollback'),
          },
        ACTIVE_STAGES.includes(lot.stage) && {
          label: t('cancel.action'),
          icon: 'cancel',
          isDestructive: true,
          onPress: () => onOpenSheet('cancel'),
        },
        isOwner &&
          !hasLedgerEntries && {
            label: t('common:actions.delete'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => onOpenSheet('delete'),
          },
      ]}
    />
  );
}
