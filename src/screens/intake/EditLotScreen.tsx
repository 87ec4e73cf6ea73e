import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  FormScreen,
  QueryContent,
  RecordDeletedState,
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
  // Compared with the live lot, an untouched field would revert another device's edit.
  const [initialFields] = useState<LotFields>(lot);
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(createLotFormSchema(lot)),
    defaultValues: {
      customerId: initialFields.customerId,
      rawGrams: formatPlainWeight(initialFields.rawGrams),
      bagCount: initialFields.bagCount?.toString() ?? '',
      gradeNote: initialFields.gradeNote ?? '',
    },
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
        cancelLabel: t('weight.change'),
      }
    );
  }

  function finishSave() {
    showToast(t('edit.saved'));
    leaveWithoutAsking(navigation.goBack);
  }

  const submitForm = handleSubmit(fields => {
    const changes = pickChangedFields(initialFields, fields);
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
    <FormScreen title={t('edit.title')}>
      <QueryContent query={query}>
        {() => <RecordDeletedState title={t('detail.deleted')} />}
      </QueryContent>
    </FormScreen>
  );
}
