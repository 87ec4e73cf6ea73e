import {useMutation} from '@tanstack/react-query';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod/v3';
import {
  Button,
  Card,
  NestedHeader,
  NumberField,
  Screen,
  ScreenScrollView,
  TextField,
  useSheet,
} from '../../components';
import {DiscardSheet} from '../../components/forms/DiscardSheet';
import {useSessionManager} from '../../context/SessionContext';
import {encodeAmount} from '../../domain/decimal';
import {
  currencyField,
  nameField,
  placeField,
  rateField,
} from '../../domain/fieldSchemas';
import {getCurrencySymbol} from '../../domain/numberFormatting';
import {createFormResolver} from '../../utils/createFormResolver';

const facilitySchema = z.object({
  name: nameField,
  place: placeField,
  ownerName: nameField,
  ratePerKg: rateField.transform(encodeAmount),
  currency: currencyField,
});

export function CreateFacilityScreen() {
  const {t} = useTranslation(['auth', 'common', 'settings']);
  const sessionManager = useSessionManager();
  const discardSheet = useSheet();
  const {control, formState, handleSubmit, setFocus} = useForm({
    resolver: createFormResolver(facilitySchema),
    defaultValues: {
      name: '',
      place: '',
      ownerName: '',
      ratePerKg: '',
      currency: 'INR',
    },
  });
  const currency = currencyField.safeParse(
    useWatch({control, name: 'currency'}),
  ).data;

  const creation = useMutation({
    mutationFn: (fields: z.output<typeof facilitySchema>) =>
      sessionManager.createFacility(fields),
  });
  const cancelSignIn = () => sessionManager.cancelSignIn();

  return (
    <Screen
      header={
        <NestedHeader
          title={t('createFacility.title')}
          backIcon="close"
          onBack={formState.isDirty ? discardSheet.open : cancelSignIn}
        />
      }
      error={creation.error}
      actions={
        <Button
          label={t('createFacility.submit')}
          isBusy={creation.isPending}
          onPress={handleSubmit(fields => creation.mutate(fields))}
        />
      }>
      <ScreenScrollView>
        <Card>
          <TextField
            control={control}
            name="name"
            label={t('createFacility.name')}
            hint={t('settings:printedHint')}
            autoCapitalize="words"
            autoFocus
            onNext={() => setFocus('place')}
          />
          <TextField
            control={control}
            name="place"
            label={t('createFacility.place')}
            placeholder={t('createFacility.placePlaceholder')}
            autoCapitalize="words"
            onNext={() => setFocus('ownerName')}
          />
          <TextField
            control={control}
            name="ownerName"
            label={t('createFacility.ownerName')}
            hint={t('createFacility.ownerNameHint')}
            autoCapitalize="words"
            autoComplete="name"
            onNext={() => setFocus('ratePerKg')}
          />
        </Card>
        <Card>
          <NumberField
            control={control}
            name="ratePerKg"
            label={t('createFacility.rate')}
            hint={t('createFacility.rateHint')}
            prefix={currency && getCurrencySymbol(currency)}
            unit={t('common:units.perKg')}
          />
          <TextField
            control={control}
            name="currency"
            label={t('createFacility.currency')}
            hint={t('createFacility.currencyHint')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Card>
      </ScreenScrollView>
      <DiscardSheet {...discardSheet.props} onDiscard={cancelSignIn} />
    </Screen>
  );
}
