import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod/v3';
import {
  BottomSheet,
  Button,
  StatRow,
  StatTile,
  TextField,
  type OverlayProps,
} from '../../components';
import {Consequence, StageChange} from '../../components/lots/Consequence';
import {useModalQueue} from '../../context/ModalQueueContext';
import {chamberField} from '../../domain/fieldSchemas';
import {formatWeight} from '../../domain/numberFormatting';
import {NOTIFYING_STAGES} from '../../domain/stages';
import {sumWeights} from '../../domain/weights';
import {useAdvanceLots} from '../../hooks/useAdvanceLots';
import type {Lot, Stage} from '../../types/entities';
import {createFormResolver} from '../../utils/createFormResolver';
import {useFinishBatch} from './useFinishBatch';

const batchSchema = z.object({chamber: chamberField});

interface BatchAdvanceSheetProps extends OverlayProps {
  lots: Lot[];
  fromStage: Stage;
  toStage: Stage;
}

/** Confirms a batch that needs no weights. The chamber is kept when the sheet is reopened. */
export function BatchAdvanceSheet({
  lots,
  fromStage,
  toStage,
  ...overlayProps
}: BatchAdvanceSheetProps) {
  const {t} = useTranslation(['batch', 'lots', 'common']);
  const queue = useModalQueue();
  const finishBatch = useFinishBatch();
  const advance = useAdvanceLots();
  const {control, handleSubmit} = useForm({
    resolver: createFormResolver(batchSchema),
    defaultValues: {chamber: ''},
  });
  const {rawGrams, dryGrams} = sumWeights(lots);
  const count = lots.length;
  const unit = t('common:units.kg');

  function finishSave() {
    overlayProps.onClose();
    queue.runAfterDismissal(() => finishBatch(count, toStage));
  }

  const submitForm = handleSubmit(({chamber}) => {
    const advances = lots.map(lot => ({
      lotId: lot.id,
      stage: toStage,
      weightGrams: null,
      chamber,
    }));
    advance.mutate({advances}, {onSuccess: finishSave});
  });

  return (
    <BottomSheet
      {...overlayProps}
      title={t('advance', {count})}
      subtitle={lots.map(lot => lot.code).join(', ')}
      error={advance.error}
      actions={
        <Button
          label={t('markAs', {count, stage: t(`common:stages.${toStage}`)})}
          isDisabled={count === 0}
          isBusy={advance.isPending}
          onPress={submitForm}
        />
      }>
      <StageChange fromStage={fromStage} toStage={toStage} />
      <StatRow>
        <StatTile
          label={t('totalRaw')}
          value={formatWeight(rawGrams)}
          unit={unit}
        />
        {dryGrams > 0 && (
          <StatTile
            label={t('totalDry')}
            value={formatWeight(dryGrams)}
            unit={unit}
          />
        )}
      </StatRow>
      {toStage === 'drying' && (
        <TextField
          control={control}
          name="chamber"
          label={t('lots:advance.chamber')}
          placeholder={t('lots:advance.chamberPlaceholder')}
          isOptional
        />
      )}
      {NOTIFYING_STAGES.includes(toStage) && (
        <Consequence icon="message-text-outline" text={t('messagesHint')} />
      )}
    </BottomSheet>
  );
}
