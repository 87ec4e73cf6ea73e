import {useTranslation} from 'react-i18next';
import {
  Button,
  NestedHeader,
  QueryContent,
  RecordDeletedState,
  Screen,
  ScreenScrollView,
  useSheet,
} from '../../components';
import {LotPhotosCard} from '../../components/photos/LotPhotosCard';
import {usePermissions} from '../../context/FacilityContext';
import {ACTIVE_STAGES} from '../../domain/stages';
import {useLotDetail} from '../../hooks/useLotDetail';
import {usePrinting} from '../../hooks/usePrinting';
import {makeStyles} from '../../theme';
import type {ScreenProps} from '../../types/navigation';
import {LotSummaryCard} from './LotSummaryCard';
import {MessagesCard} from './MessagesCard';
import {TimelineCard} from './TimelineCard';
import {LotOptionsSheet} from './sheets/LotOptionsSheet';
import {useLotSheets} from './sheets/useLotSheets';

export function LotDetailScreen({route}: ScreenProps<'LotDetail'>) {
  const {lotId} = route.params;
  const {t} = useTranslation(['lots', 'common']);
  const styles = useStyles();
  const {canRecordWork} = usePermissions();
  const {printLotSlip} = usePrinting();
  const optionsSheet = useSheet();
  const {openLotSheet, lotSheet} = useLotSheets();
  const query = useLotDetail(lotId);
  const lot = query.data?.lot;
  const isEditable = canRecordWork && lot !== undefined;

  return (
    <Screen
      header={
        <NestedHeader
          title={lot?.code ?? t('detail.title')}
          subtitle={
            lot?.alternateCode
              ? t('detail.alternateCode', {code: lot.alternateCode})
              : undefined
          }
          actions={[
            isEditable && {
              icon: 'printer-outline',
              label: t('actions.printSlip'),
              onPress: () => printLotSlip(lotId),
            },
            isEditable && {
              icon: 'dots-vertical',
              label: t('common:actions.moreOptions'),
              onPress: optionsSheet.open,
            },
          ]}
        />
      }
      actions={
        isEditable &&
        ACTIVE_STAGES.includes(lot.stage) && (
          <>
            <Button
              variant="tonal"
              icon="scale"
              label={t('actions.logWeight')}
              onPress={() => openLotSheet('logWeight', lotId)}
            />
            <Button
              trailingIcon="arrow-right"
              label={t('actions.advanceStage')}
              onPress={() => openLotSheet('advance', lotId)}
              style={styles.primaryAction}
            />
          </>
        )
      }>
      <QueryContent query={query}>
        {detail =>
          detail ? (
            <ScreenScrollView>
              <LotSummaryCard detail={detail} />
              <TimelineCard detail={detail} />
              <LotPhotosCard lotId={lotId} />
              {canRecordWork && <MessagesCard detail={detail} />}
            </ScreenScrollView>
          ) : (
            <RecordDeletedState title={t('detail.deleted')} />
          )
        }
      </QueryContent>
      {query.data && (
        <LotOptionsSheet
          {...optionsSheet.props}
          detail={query.data}
          onOpenSheet={sheetName => openLotSheet(sheetName, lotId)}
        />
      )}
      {lotSheet}
    </Screen>
  );
}

const useStyles = makeStyles({primaryAction: {flexGrow: 6}});
