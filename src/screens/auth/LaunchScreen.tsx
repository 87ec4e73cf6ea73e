import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppMark} from '../../assets/AppMark';
import {makeStyles} from '../../theme';

/** Continues the native launch screen while the stored session opens. */
export function LaunchScreen() {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={styles.screen}>
      <AppMark size={96} />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
