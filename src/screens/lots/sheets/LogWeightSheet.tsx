import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod/v3';
import {Button, FormSheet, NumberField} from '../../../components';
import {Consequence} from '../../../components/lots/Consequence';
import {createLoggedWeightField} from '../../../domain/fieldSchemas';
import {DRY_STAGES} from '../../../domain/stages';
import {useFormatters} from '../../../hooks/useFormatters';
import {logWeight} from '../../../services/repositories/stageEventRepository';
import {createFormResolver} from '../../../utils/createFormResolver';
import type {LotSheetProps} from './LotSheetProps';
import {RatioTile} from './RatioTile';
import {useEventMutation} from './useEventMutation';
import {useLotSubtitle} from './useLotSubtitle';
import {useWeightGuard} from './useWeightGuard';

export function LogWeightSheet({
  detail: {lot},
  ...overlayProps
}: LotSheetProps) {
  const {rawGrams, stage} = lot;
  const {t} = useTranslation(['lots', 'common']);
  const {formatKilograms} = useFormatters();
  const subtitle = useLotSubtitle(lot);
  const {guardWeight, warningSheet} = useWeightGuard();
  const isDry = DRY_STAGES.includes(stage);

  const {control, handleSubmit, formState} = useForm({
    resolver: createFormResolver(
      z.object({weightGrams: createLoggedWeightField(lot)}),
    ),
    defaultValues: {weightGrams: ''},
  });
  const weightText = useWatch({control, name: 'weightGrams'});

  const {eventId, save} = useEventMutation(
    logWeight,
    t('weight.saved'),
    overlayProps.onClose,
  );
  const submitForm = handleSubmit(({weightGrams}) =>
    guardWeight({rawGrams, weightGrams, stage}, () =>
      save.mutate({eventId, lotId: lot.id, weightGrams}),
    ),
  );

  return (
    <FormSheet
      {...overlayProps}
      title={t('actions.logWeight')}
      subtitle={subtitle}
      isDirty={formState.isDirty}
      error={save.error}
      actions={
        <Button
          label={t('weight.save')}
          isBusy={save.isPending}
          onPress={submitForm}
        />
      }>
      <NumberField
        control={control}
        name="weightGrams"
        label={t(isDry ? 'weight.dryLabel' : 'weight.label')}
        unit={t('common:units.kg')}
        autoFocus
      />
      <RatioTile weightText={weightText} rawGrams={rawGrams} stage={stage} />
      <Consequence
        icon="information-outline"
        text={
          isDry
            ? t('weight.replacesDryWeight', {
                weight: formatKilograms(lot.dryGrams),
              })
            : t('weight.keepsStage', {stage: t(`common:stages.${stage}`)})
        }
      />
      {warningSheet}
    </FormSheet>
  );
}
