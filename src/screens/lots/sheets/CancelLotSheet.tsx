import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod/v3';
import {Button, FormSheet, SwitchRow, TextField} from '../../../components';
import {Consequence, StageChange} from '../../../components/lots/Consequence';
import {usePermissions} from '../../../context/FacilityContext';
import {noteField} from '../../../domain/fieldSchemas';
import {useFormatters} from '../../../hooks/useFormatters';
import {cancelLot} from '../../../services/repositories/stageEventRepository';
import {makeStyles} from '../../../theme';
import {createFormResolver} from '../../../utils/createFormResolver';
import type {LotSheetProps} from './LotSheetProps';
import {useEventMutation} from './useEventMutation';
import {useLotSubtitle} from './useLotSubtitle';

const cancelSchema = z.object({reason: noteField});

export function CancelLotSheet({
  detail: {lot},
  ...overlayProps
}: LotSheetProps) {
  const {t} = useTranslation('lots');
  const styles = useStyles();
  const {isOwner} = usePermissions();
  const amount = useFormatters().formatAmount(lot.chargeMinor);
  const subtitle = useLotSubtitle(lot);
  const [waivesCharge, setWaivesCharge] = useState(false);
  const isCharged = lot.chargeMinor > 0;
  const chargeText = t(
    waivesCharge ? 'rollback.chargeReversed' : 'cancel.chargeKept',
    {amount},
  );

  const {control, handleSubmit, formState} = useForm({
    resolver: createFormResolver(cancelSchema),
    defaultValues: {reason: ''},
  });
  const {eventId, save} = useEventMutation(
    cancelLot,
    t('cancel.saved', {code: lot.code}),
    overlayProps.onClose,
  );
  const submitForm = handleSubmit(({reason}) =>
    save.mutate({eventId, lotId: lot.id, reason, waivesCharge}),
  );

  return (
    <FormSheet
      {...overlayProps}
      title={t('cancel.title', {code: lot.code})}
      subtitle={subtitle}
      isDirty={formState.isDirty}
      error={save.error}
      actions={
        <>
          <Button
            variant="tonal"
            label={t('cancel.keep')}
            onPress={overlayProps.onClose}
          />
          <Button
            variant="destructive"
            label={t('cancel.action')}
            isBusy={save.isPending}
            onPress={submitForm}
          />
        </>
      }>
      <StageChange fromStage={lot.stage} toStage="cancelled" />
      <TextField
        control={control}
        name="reason"
        label={t('cancel.reason')}
        isOptional
      />
      {isCharged && isOwner && (
        <View style={styles.flushRow}>
          <SwitchRow
            title={t('cancel.waiveCharge')}
            isOn={waivesCharge}
            onChange={setWaivesCharge}
          />
        </View>
      )}
      <Consequence
        icon="information-outline"
        text={isCharged ? chargeText : t('cancel.uncharged')}
      />
    </FormSheet>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  flushRow: {marginHorizontal: -spacing.lg, marginVertical: -spacing.sm},
}));
