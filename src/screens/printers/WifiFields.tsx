import {useTranslation} from 'react-i18next';
import {NumberField} from '../../components/forms/TextFields';
import type {PrinterFormControl} from './printerFormSchema';

export function WifiFields({control}: {control: PrinterFormControl}) {
  const {t} = useTranslation('printing');
  return (
    <>
      <NumberField
        control={control}
        name="address"
        size="regular"
        label={t('form.address')}
        hint={t('form.addressHint')}
      />
      <NumberField
        control={control}
        name="port"
        size="regular"
        inputMode="numeric"
        label={t('form.port')}
        hint={t('form.portHint')}
      />
    </>
  );
}
