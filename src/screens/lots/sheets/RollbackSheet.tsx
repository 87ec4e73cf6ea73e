import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod/v3';
import {Button, FormSheet, Notice, TextField} from '../../../components';
import {StageChange} from '../../../components/lots/Consequence';
import {reasonField} from '../../../domain/fieldSchemas';
import {deriveLotState, type RollbackPlan} from '../../../domain/lotRules';
import {useFormatters} from '../../../hooks/useFormatters';
import {rollBackLot} from '../../../services/repositories/stageEventRepository';
import {createFormResolver} from '../../../utils/createFormResolver';
import type {LotSheetProps} from './LotSheetProps';
import {useEventMutation} from './useEventMutation';
import {useLotSubtitle} from './useLotSubtitle';

const rollbackSchema = z.object({reason: reasonField});

export function RollbackSheet({
  detail: {lot, events},
  plan,
  ...overlayProps
}: LotSheetProps & {plan: RollbackPlan}) {
  const {t} = useTranslation(['lots', 'common']);
  const {formatAmount} = useFormatters();
  const subtitle = useLotSubtitle(lot);
  const stageName = t(`common:stages.${plan.stage}`);
  const remainingEvents = events.filter(
    event => !plan.undoneEventIds.includes(event.id),
  );
  const chargeChangeMinor =
    deriveLotState(lot.rawGrams, remainingEvents).chargeMinor - lot.chargeMinor;

  const {control, handleSubmit, formState} = useForm({
    resolver: createFormResolver(rollbackSchema),
    defaultValues: {reason: ''},
  });
  const {eventId, save} = useEventMutation(
    rollBackLot,
    t('rollback.saved', {code: lot.code, stage: stageName}),
    overlayProps.onClose,
  );
  const submitForm = handleSubmit(({reason}) =>
    save.mutate({eventId, lotId: lot.id, fromStage: lot.stage, reason}),
  );

  return (
    <FormSheet
      {...overlayProps}
      title={t(
        lot.stage === 'cancelled' ? 'rollback.restoreTitle' : 'rollback.title',
      )}
      subtitle={subtitle}
      isDirty={formState.isDirty}
      error={save.error}
      actions={
        <Button
          label={t('rollback.confirm', {stage: stageName})}
          isBusy={save.isPending}
          onPress={submitForm}
        />
      }>
      <StageChange fromStage={lot.stage} toStage={plan.stage} />
      <TextField
        control={control}
        name="reason"
        label={t('rollback.reason')}
        hint={t('rollback.reasonHint')}
        autoFocus
      />
      {chargeChangeMinor !== 0 && (
        <Notice
          tone="warning"
          message={t(
            chargeChangeMinor < 0
              ? 'rollback.chargeReversed'
              : 'rollback.chargeRestored',
            {
              amount: formatAmount(Math.abs(chargeChangeMinor)),
            },
          )}
        />
      )}
    </FormSheet>
  );
}
