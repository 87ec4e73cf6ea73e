import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod/v3';
import {
  Button,
  FormSheet,
  NumberField,
  StatRow,
  StatTile,
  TextField,
} from '../../../components';
import {
  MessageConsequence,
  StageChange,
} from '../../../components/lots/Consequence';
import {useFacility} from '../../../context/FacilityContext';
import {useToast} from '../../../context/ToastContext';
import {
  chamberField,
  createTransitionWeightField,
} from '../../../domain/fieldSchemas';
import {calculateCharge} from '../../../domain/lotRules';
import {formatPlainWeight} from '../../../domain/numberFormatting';
import {getEffectiveRate} from '../../../domain/rates';
import {DRY_STAGES, NOTIFYING_STAGES} from '../../../domain/stages';
import {useAdvanceLots} from '../../../hooks/useAdvanceLots';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Stage} from '../../../types/entities';
import {createFormResolver} from '../../../utils/createFormResolver';
import {useUsualRatioText} from '../useUsualRatioText';
import type {LotSheetProps} from './LotSheetProps';
import {RatioTile} from './RatioTile';
import {useLotSubtitle} from './useLotSubtitle';
import {useWeightGuard} from './useWeightGuard';

export function AdvanceStageSheet({
  detail: {lot, customer},
  stage,
  ...overlayProps
}: LotSheetProps & {stage: Stage}) {
  const {rawGrams} = lot;
  const {t} = useTranslation(['lots', 'common']);
  const {formatAmount} = useFormatters();
  const rateMinor = getEffectiveRate(useFacility(), customer);
  const subtitle = useLotSubtitle(lot);
  const usualRatioText = useUsualRatioText(lot);
  const showToast = useToast();
  const {guardWeight, warningSheet} = useWeightGuard();
  const stageName = t(`common:stages.${stage}`);
  const isWeightRequired = stage === 'dried';

  const {control, handleSubmit, formState} = useForm({
    resolver: createFormResolver(
      z.object({
        weightGrams: createTransitionWeightField({rawGrams, stage}),
        chamber: chamberField,
      }),
    ),
    defaultValues: {weightGrams: '', chamber: ''},
  });
  const weightText = useWatch({control, name: 'weightGrams'});

  const advance = useAdvanceLots();

  function finishSave() {
    overlayProps.onClose();
    showToast(t('advance.saved', {code: lot.code, stage: stageName}));
  }

  const submitForm = handleSubmit(({weightGrams, chamber}) =>
    guardWeight({rawGrams, weightGrams, stage}, () =>
      advance.mutate(
        {advances: [{lotId: lot.id, stage, weightGrams, chamber}]},
        {onSuccess: finishSave},
      ),
    ),
  );

  return (
    <FormSheet
      {...overlayProps}
      title={t('actions.advanceStage')}
      subtitle={subtitle}
      isDirty={formState.isDirty}
      error={advance.error}
      actions={
        <Button
          label={t('actions.markAs', {stage: stageName})}
          isBusy={advance.isPending}
          onPress={submitForm}
        />
      }>
      <StageChange fromStage={lot.stage} toStage={stage} />
      <NumberField
        control={control}
        name="weightGrams"
        label={t(
          DRY_STAGES.includes(stage) ? 'weight.dryLabel' : 'weight.label',
        )}
        unit={t('common:units.kg')}
        placeholder={
          lot.dryGrams === null ? undefined : formatPlainWeight(lot.dryGrams)
        }
        size={isWeightRequired ? 'large' : 'regular'}
        isOptional={!isWeightRequired}
        autoFocus={isWeightRequired}
      />
      {stage === 'drying' && (
        <TextField
          control={control}
          name="chamber"
          label={t('advance.chamber')}
          placeholder={t('advance.chamberPlaceholder')}
          isOptional
        />
      )}
      {(isWeightRequired || weightText !== '') && (
        <StatRow>
          <RatioTile
            weightText={weightText}
            rawGrams={rawGrams}
            stage={stage}
            caption={isWeightRequired ? usualRatioText : undefined}
          />
          {stage === 'dried' && (
            <StatTile
              label={t('figures.charge')}
              value={formatAmount(calculateCharge(rawGrams, rateMinor))}
            />
          )}
        </StatRow>
      )}
      {customer && NOTIFYING_STAGES.includes(stage) && (
        <MessageConsequence customer={customer} />
      )}
      {warningSheet}
    </FormSheet>
  );
}
