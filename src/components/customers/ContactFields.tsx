import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFacilityProfile} from '../../context/FacilityContext';
import {parsePhone} from '../../domain/phone';
import {useLocalQuery} from '../../hooks/useLocalQuery';
import {LANGUAGE_CHOICES} from '../../i18n/languages';
import {listCustomersWithPhone} from '../../services/database/queries/customers';
import type {CustomerFields} from '../../services/repositories/customerRepository';
import {makeStyles} from '../../theme';
import type {PreferredChannel} from '../../types/entities';
import {CHANNEL_ICONS} from '../display/Chip';
import {Notice} from '../display/Notice';
import {SelectField} from '../forms/ChoiceFields';
import {PhoneField} from '../forms/TextFields';
import {
  PREFERRED_CHANNELS,
  type CustomerFormValues,
} from './customerFormSchema';

function DuplicatePhoneNotice({
  phone,
  customerId,
}: {
  phone: string;
  customerId: string;
}) {
  const {t} = useTranslation('customers');
  const {data: customers = []} = useLocalQuery(
    ['customersWithPhone', phone, customerId],
    reader => listCustomersWithPhone(reader, phone, customerId),
  );
  if (customers.length === 0) {
    return null;
  }
  const names = customers.map(customer => customer.name).join(', ');
  return <Notice tone="warning" message={t('form.duplicatePhone', {names})} />;
}

interface ContactFieldsProps {
  control: Control<CustomerFormValues, unknown, CustomerFields>;
  customerId: string;
}

/** The phone number and, once there is one, the channel and language of messages. */
export function ContactFields({control, customerId}: ContactFieldsProps) {
  const {t} = useTranslation(['customers', 'common']);
  const styles = useStyles();
  const {facility, availableChannels} = useFacilityProfile();
  const phoneText = useWatch({control, name: 'phone'});
  const hasPhone = phoneText.trim() !== '';
  const {value: phone} = parsePhone(phoneText);

  function getChannelHint(channel: PreferredChannel): string | undefined {
    if (channel === 'none') {
      return undefined;
    }
    if (!facility.channels[channel] || !availableChannels.includes(channel)) {
      return t('form.channelOff');
    }
    return channel === 'push' ? t('form.pushHint') : undefined;
  }

  return (
    <>
      <PhoneField
        control={control}
        name="phone"
        label={t('form.phone')}
        hint={hasPhone ? undefined : t('form.phoneHint')}
        isOptional
      />
      {phone !== undefined && (
        <DuplicatePhoneNotice phone={phone} customerId={customerId} />
      )}
      {hasPhone && (
        <View style={styles.row}>
          <SelectField
            control={control}
            name="preferredChannel"
            label={t('form.channel')}
            choices={PREFERRED_CHANNELS.map(channel => ({
              value: channel,
              label: t(`common:channels.${channel}`),
              icon: CHANNEL_ICONS[channel],
              description: getChannelHint(channel),
            }))}
            style={styles.column}
          />
          <SelectField
            control={control}
            name="language"
            label={t('form.language')}
            choices={LANGUAGE_CHOICES}
            style={styles.column}
          />
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  column: {flexGrow: 1, minWidth: '45%'},
}));
