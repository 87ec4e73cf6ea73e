import {getCountryCallingCode, type CountryCode} from 'libphonenumber-js';
import {useTranslation} from 'react-i18next';
import {
  ChoiceSheet,
  Icon,
  Text,
  TouchTarget,
  useSheet,
  type Choice,
} from '../../components';
import {makeStyles} from '../../theme';

/** The main cardamom-growing countries. */
const COUNTRIES = ['IN', 'BT', 'GT', 'ID', 'NP', 'LK', 'TZ'] as const;

interface CountryCodeButtonProps {
  /** Null while the typed number has its own calling code. */
  country: CountryCode | null;
  onChange(country: CountryCode | null): void;
}

export function CountryCodeButton({country, onChange}: CountryCodeButtonProps) {
  const {t} = useTranslation('auth');
  const styles = useStyles();
  const sheet = useSheet();
  const callingCode = country && `+${getCountryCallingCode(country)}`;
  const choices: Choice<CountryCode | null>[] = [
    ...COUNTRIES.map(value => ({
      value,
      label: `${t(`countries.${value}`)} (+${getCountryCallingCode(value)})`,
    })),
    {
      value: null,
      label: t('countries.other'),
      description: t('countries.otherHint'),
    },
  ];

  return (
    <>
      <TouchTarget
        aria-label={`${t('signIn.countryCode')}: ${callingCode ?? t('countries.other')}`}
        onPress={sheet.open}
        style={styles.button}>
        {callingCode ? (
          <Text variant="rowTitle">{callingCode}</Text>
        ) : (
          <Icon name="earth" size={20} />
        )}
        <Icon name="menu-down" />
      </TouchTarget>
      <ChoiceSheet
        {...sheet.props}
        label={t('signIn.countryCode')}
        choices={choices}
        value={country}
        onChange={onChange}
      />
    </>
  );
}

const useStyles = makeStyles({
  button: {flexDirection: 'row', alignItems: 'center', gap: 2},
});
