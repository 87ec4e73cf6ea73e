import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {makeStyles, RADII} from '../../theme';
import {Icon} from '../display/Icon';
import {BareInput} from './BareInput';
import {IconButton} from './IconButton';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({label, ...inputProps}: SearchFieldProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="magnify" size={22} />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          color="secondaryText"
          label={t('actions.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.input,
  },
}));
