import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  FormScreen,
  NestedHeader,
  QueryContent,
  RecordDeletedState,
  Screen,
  useDiscardGuard,
  useWarningGuard,
  type FormWarning,
} from '../../components';
import {useToast} from '../../context/ToastContext';
import {calculateRatio, deriveLotState} from '../../domain/lotRules';
import {formatPlainWeight, formatRatio} from '../../domain/numberFormatting';
import {validateWeights} from '../../domain/weights';
import {useFormatters} from '../../hooks/useFormatters';
import {useLotDetail} from '../../hooks/useLotDetail';
import {useWriteMutation} from '../../hooks/useWriteMutation';
import type {LotDetail} from '../../services/database/queries/lotDetail';
import {
  updateLot,
  type LotFields,
} from '../../services/repositories/lotRepository';
import type {ScreenProps} from '../../types/navigation';
import {createFormResolver} from '../../utils/createFormResolver';
import {pickChangedFields} from '../../utils/objects';
import {ChargeCorrection} from './ChargeCorrection';
import {ExpectedChargeRow} from './ExpectedChargeRow';
import {LotFormFields} from './LotFormFields';
import {createLotFormSchema} from './lotFormSchema';

function EditLotForm({detail: {lot, events}}: {detail: LotDetail}) {
  const {t} = useTranslation(['lots', 'common']);
  const navigation = useNavigation();
  const {formatKilograms} = useFormatters();
  const showToast = useToast();
  const {control, handleSubmit, formState} = useForm({
    resolver: createFormResolver(createLotFormSchema(lot)),
    // An untouched field follows another device's edit, so that saving does not revert it.
    values: {
      customerId: lot.customerId,
      rawGrams: formatPlainWeight(lot.rawGrams),
      bagCount: lot.bagCount?.toString() ?? '',
      gradeNote: lot.gradeNote ?? '',
    },
    resetOptions: {keepDirtyValues: true},
  });
  const {discardSheet, leaveWithoutAsking} = useDiscardGuard(formState.isDirty);
  const {guardSave, warningSheet} = useWarningGuard();
  const save = useWriteMutation((workspace, changes: Partial<LotFields>) =>
    updateLot(workspace, lot.id, changes),
  );

  function findWarning({rawGrams}: Partial<LotFields>): FormWarning | null {
    const {dryGrams, stage} = lot;
    if (rawGrams === undefined || dryGrams === null) {
      return null;
    }
    return (
      validateWeights({rawGrams, weightGrams: dryGrams, stage}).warning && {
        title: t('weight.warningTitle', {weight: formatKilograms(rawGrams)}),
        message: t('edit.unusualRatio', {
          weight: formatKilograms(dryGrams),
          ratio: formatRatio(calculateRatio(rawGrams, dryGrams)),
        }),
        editLabel: t('weight.change'),
      }
    );
  }

  function finishSave() {
    showToast(t('edit.saved'));
    leaveWithoutAsking(navigation.goBack);
  }

  const submitForm = handleSubmit(fields => {
    const changes = pickChangedFields<LotFields>(lot, fields);
    guardSave(findWarning(changes), () =>
      save.mutate(changes, {onSuccess: finishSave}),
    );
  });

  function renderChargePreview() {
    const {rateMinor, isChargeWaived} = deriveLotState(lot.rawGrams, events);
    if (rateMinor === null) {
      return (
        lot.stage !== 'cancelled' && <ExpectedChargeRow control={control} />
      );
    }
    return (
      !isChargeWaived && (
        <ChargeCorrection control={control} lot={lot} rateMinor={rateMinor} />
      )
    );
  }

  return (
    <FormScreen
      title={t('edit.title')}
      subtitle={lot.code}
      error={save.error}
      actions={
        <Button
          label={t('common:actions.saveChanges')}
          isBusy={save.isPending}
          onPress={submitForm}
        />
      }>
      <LotFormFields
        control={control}
        startsOnWeight={false}
        chargePreview={renderChargePreview()}
      />
      {warningSheet}
      {discardSheet}
    </FormScreen>
  );
}

export function EditLotScreen({route}: ScreenProps<'EditLot'>) {
  const {t} = useTranslation('lots');
  const query = useLotDetail(route.params.lotId);
  if (query.data) {
    return <EditLotForm detail={query.data} />;
  }
  return (
    <Screen header={<NestedHeader title={t('edit.title')} backIcon="close" />}>
      <QueryContent query={query}>
        {() => <RecordDeletedState title={t('detail.deleted')} />}
      </QueryContent>
    </Screen>
  );
}
