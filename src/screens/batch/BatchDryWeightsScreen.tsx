import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  NestedHeader,
  Notice,
  QueryContent,
  RowGroup,
  Screen,
  ScreenScrollView,
  SummaryRow,
  Text,
  useDiscardGuard,
  useWarningGuard,
  type FormWarning,
} from '../../components';
import {Consequence} from '../../components/lots/Consequence';
import {useFacility} from '../../context/FacilityContext';
import {calculateCharge} from '../../domain/lotRules';
import {getEffectiveRate} from '../../domain/rates';
import {previewWeight} from '../../domain/weightPreview';
import {sumWeights} from '../../domain/weights';
import {useAdvanceLots} from '../../hooks/useAdvanceLots';
import {useFormatters} from '../../hooks/useFormatters';
import {useSelection} from '../../hooks/useSelection';
import type {BatchLot} from '../../services/database/queries/batchLots';
import {makeStyles} from '../../theme';
import type {ScreenProps} from '../../types/navigation';
import {createFormResolver} from '../../utils/createFormResolver';
import {DryWeightRow} from './DryWeightRow';
import {createDryWeightsSchema} from './dryWeightsSchema';
import {useBatchLots} from './useBatchLots';
import {useFinishBatch} from './useFinishBatch';

function TotalsCard({lots}: {lots: BatchLot[]}) {
  const {t} = useTranslation('batch');
  const facility = useFacility();
  const {formatAmount, formatKilograms} = useFormatters();
  const {rawGrams, dryGrams} = sumWeights(lots);
  const chargeMinor = lots.reduce((sum, lot) => {
    const rateMinor = getEffectiveRate(facility, {
      rateMinor: lot.customerRateMinor,
    });
    return sum + calculateCharge(lot.rawGrams, rateMinor);
  }, 0);
  return (
    <Card>
      <SummaryRow label={t('totalRaw')} value={formatKilograms(rawGrams)} />
      <SummaryRow label={t('totalDry')} value={formatKilograms(dryGrams)} />
      <SummaryRow label={t('totalCharge')} value={formatAmount(chargeMinor)} />
      <Consequence icon="message-text-outline" text={t('messagesHint')} />
    </Card>
  );
}

export function BatchDryWeightsScreen({route}: ScreenProps<'BatchDryWeights'>) {
  const {lotIds} = route.params;
  const {t} = useTranslation(['batch', 'lots', 'common']);
  const styles = useStyles();
  const {selectedIds, toggleId} = useSelection(lotIds);
  const finishBatch = useFinishBatch();
  const advance = useAdvanceLots();
  const query = useBatchLots('drying');
  // A lot that another device moves drops out, and the other typed weights stay.
  const lots = (query.data ?? []).filter(lot => selectedIds.has(lot.id));
  const skippedCount = selectedIds.size - lots.length;

  const {control, handleSubmit, setFocus, formState} = useForm({
    resolver: createFormResolver(createDryWeightsSchema(lots)),
    mode: 'onTouched',
    defaultValues: Object.fromEntries(lotIds.map(lotId => [lotId, ''])),
  });
  const {discardSheet, leaveWithoutAsking} = useDiscardGuard(formState.isDirty);
  const {guardSave, warningSheet} = useWarningGuard();

  const weightTexts = useWatch({control});
  const weighedLots = lots.map(lot => {
    const preview = previewWeight(weightTexts[lot.id] ?? '', {
      rawGrams: lot.rawGrams,
      stage: 'dried',
    });
    return {
      ...lot,
      dryGrams: preview?.weightGrams ?? null,
      warning: preview?.warning,
    };
  });

  function findWarning(): FormWarning | null {
    const codes = weighedLots.filter(lot => lot.warning).map(lot => lot.code);
    if (codes.length === 0) {
      return null;
    }
    return {
      title: t('weights.warningTitle', {count: codes.length}),
      message: t('weights.warningMessage', {codes: codes.join(', ')}),
    };
  }

  function finishSave() {
    leaveWithoutAsking(() => finishBatch(lots.length, 'dried'));
  }

  const submitForm = handleSubmit(weights => {
    const advances = Object.entries(weights).map(([lotId, weightGrams]) => ({
      lotId,
      stage: 'dried' as const,
      weightGrams,
    }));
    guardSave(findWarning(), () =>
      advance.mutate({advances}, {onSuccess: finishSave}),
    );
  });

  return (
    <Screen
      header={
        <NestedHeader
          title={t('weights.title')}
          subtitle={t('weights.enteredCount', {
            enteredCount: weighedLots.filter(lot => lot.dryGrams !== null)
              .length,
            totalCount: lots.length,
          })}
        />
      }
      error={advance.error}
      actions={
        lots.length > 0 && (
          <Button
            label={t('markAs', {
              count: lots.length,
              stage: t('common:stages.dried'),
            })}
            isBusy={advance.isPending}
            onPress={submitForm}
          />
        )
      }>
      <QueryContent query={query}>
        {() => (
          <ScreenScrollView>
            {skippedCount > 0 && !advance.isSuccess && (
              <Notice
                tone="warning"
                message={t('weights.skipped', {count: skippedCount})}
              />
            )}
            {lots.length > 0 && (
              <>
                <Text
                  variant="small"
                  color="secondaryText"
                  align="right"
                  style={styles.columnTitle}>
                  {t('lots:figures.ratioAndYield')}
                </Text>
                <RowGroup>
                  {lots.map((lot, index) => (
                    <DryWeightRow
                      key={lot.id}
                      lot={lot}
                      control={control}
                      autoFocus={lot.id === lotIds[0]}
                      nextLotId={lots[index + 1]?.id}
                      focusLot={setFocus}
                      onExclude={lots.length > 1 ? toggleId : undefined}
                    />
                  ))}
                </RowGroup>
                <TotalsCard lots={weighedLots} />
              </>
            )}
          </ScreenScrollView>
        )}
      </QueryContent>
      {warningSheet}
      {discardSheet}
    </Screen>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  columnTitle: {marginRight: spacing.lg, marginBottom: -spacing.xs},
}));
