import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, RADII, SHADOWS, SIZES, useColors} from '../../theme';
import {Text} from '../display/Text';

/** Floats under the header and takes no touches, so that work can go on during a job. */
export function PrintProgress({printerName}: {printerName: string}) {
  const {t} = useTranslation('printing');
  const styles = useStyles();
  const colors = useColors();
  const marginTop = useSafeAreaInsets().top;
  return (
    <View style={[styles.layer, {marginTop}]}>
      <View aria-live="polite" style={styles.pill}>
        <ActivityIndicator aria-hidden color={colors.onPrimary} />
        <Text color="onPrimary" numberOfLines={2} style={styles.label}>
          {t('jobs.printing', {name: printerName})}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  layer: {
    position: 'absolute',
    top: SIZES.header,
    left: 0,
    right: 0,
    alignItems: 'center',
    padding: spacing.md,
    pointerEvents: 'none',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.toast,
    boxShadow: SHADOWS.floating,
  },
  label: {flexShrink: 1},
}));
