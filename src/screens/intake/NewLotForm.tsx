import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  FormScreen,
  useDiscardGuard,
  useWarningGuard,
  type FormWarning,
} from '../../components';
import {DraftPhotosField} from '../../components/photos/DraftPhotosField';
import {useUnsavedPhotoToast} from '../../components/photos/useUnsavedPhotoToast';
import {usePlatform} from '../../context/PlatformContext';
import {useFormatters} from '../../hooks/useFormatters';
import {useWriteMutation} from '../../hooks/useWriteMutation';
import {findSimilarLot} from '../../services/database/queries/lots';
import {
  addPhotos,
  type DraftPhoto,
} from '../../services/photos/photoRepository';
import {
  createLot,
  type LotFields,
} from '../../services/repositories/lotRepository';
import type {Lot} from '../../types/entities';
import {createFormResolver} from '../../utils/createFormResolver';
import {generateId} from '../../utils/generateId';
import {ExpectedChargeRow} from './ExpectedChargeRow';
import {LotFormFields} from './LotFormFields';
import {createLotFormSchema} from './lotFormSchema';

const newLotSchema = createLotFormSchema();

interface NewLotFormProps {
  customerId?: string;
  previousCode: string | null;
  onSaved(lot: Lot): void;
}

export function NewLotForm({
  customerId = '',
  previousCode,
  onSaved,
}: NewLotFormProps) {
  const {t} = useTranslation('intake');
  const {device} = usePlatform();
  const {formatKilograms, formatTime} = useFormatters();
  const [lotId] = useState(generateId);
  const [draftPhotos, setDraftPhotos] = useState<DraftPhoto[]>([]);
  const reportUnsavedPhotos = useUnsavedPhotoToast();
  const {control, handleSubmit, formState} = useForm({
    resolver: createFormResolver(newLotSchema),
    defaultValues: {customerId, rawGrams: '', bagCount: '', gradeNote: ''},
  });
  const {guardSave, warningSheet} = useWarningGuard();

  function describeDuplicate(lot: Lot): FormWarning {
    return {
      title: t('duplicate.title'),
      message: t('duplicate.message', {
        code: lot.code,
        time: formatTime(lot.createdAt),
        weight: formatKilograms(lot.rawGrams),
      }),
    };
  }

  const save = useWriteMutation(
    async (workspace, fields: LotFields) => {
      const lot = await createLot(workspace, lotId, fields);
      const {failedCount} = await addPhotos(workspace, lotId, draftPhotos);
      reportUnsavedPhotos(failedCount);
      return lot;
    },
    {
      onSuccess(lot) {
        device.triggerHapticFeedback();
        onSaved(lot);
      },
    },
  );
  const duplicateCheck = useWriteMutation(
    ({database}, fields: LotFields) =>
      findSimilarLot(database, {id: lotId, ...fields}, Date.now()),
    {
      onSuccess: (similarLot, fields) =>
        guardSave(similarLot && describeDuplicate(similarLot), () =>
          save.mutate(fields),
        ),
    },
  );
  // While the save waits for the server's code, the lot is stored and cannot be discarded.
  const {discardSheet} = useDiscardGuard(
    (formState.isDirty || draftPhotos.length > 0) && !save.isPending,
  );

  return (
    <FormScreen
      title={t('title')}
      subtitle={
        previousCode ? t('previousLot', {code: previousCode}) : undefined
      }
      error={duplicateCheck.error ?? save.error}
      actions={
        <Button
          label={t('save')}
          isBusy={duplicateCheck.isPending || save.isPending}
          onPress={handleSubmit(fields => duplicateCheck.mutate(fields))}
        />
      }>
      <LotFormFields
        control={control}
        startsOnWeight={customerId !== ''}
        chargePreview={<ExpectedChargeRow control={control} />}>
        <DraftPhotosField drafts={draftPhotos} onChange={setDraftPhotos} />
      </LotFormFields>
      {warningSheet}
      {discardSheet}
    </FormScreen>
  );
}
