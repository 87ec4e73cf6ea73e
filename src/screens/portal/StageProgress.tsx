import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Icon, STAGE_STYLES, Text} from '../../components';
import {useAppearance} from '../../context/AppearanceContext';
import {STAGE_ORDER} from '../../domain/stages';
import {makeStyles, RADII} from '../../theme';
import type {Stage} from '../../types/entities';

const MIN_LABELLED_WINDOW_WIDTH = 350;

/**
 * Repeats the stage chip as a progress bar, so screen readers skip it. Where the stage names do
 * not fit side by side, it shows their icons and names the next stage.
 */
export function StageProgress({currentStage}: {currentStage: Stage}) {
  const {t} = useTranslation(['portal', 'common']);
  const styles = useStyles();
  const {language} = useAppearance();
  const {width, fontScale} = useWindowDimensions();
  // Five Malayalam or Tamil stage names are wider than any device.
  const hasLabels =
    language === 'en' && width / fontScale >= MIN_LABELLED_WINDOW_WIDTH;
  const currentIndex = STAGE_ORDER.indexOf(currentStage);
  const nextStage = STAGE_ORDER[currentIndex + 1];

  function renderStep(stage: Stage, index: number) {
    const isCurrent = index === currentIndex;
    const color = isCurrent ? 'accent' : 'secondaryText';
    return (
      <View key={stage} style={styles.step}>
        <View style={[styles.bar, index <= currentIndex && styles.filledBar]} />
        {hasLabels ? (
          <Text
            variant="small"
            weight={isCurrent ? 'bold' : 'regular'}
            color={color}
            numberOfLines={1}>
            {t(`common:stages.${stage}`)}
          </Text>
        ) : (
          <Icon name={STAGE_STYLES[stage].icon} size={18} color={color} />
        )}
      </View>
    );
  }

  return (
    <View aria-hidden style={styles.progress}>
      <View style={styles.steps}>{STAGE_ORDER.map(renderStep)}</View>
      {!hasLabels && nextStage && (
        <Text variant="small" color="secondaryText">
          {t('lots.nextStage', {stage: t(`common:stages.${nextStage}`)})}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  progress: {gap: spacing.sm},
  steps: {flexDirection: 'row', gap: spacing.xs},
  step: {flex: 1, alignItems: 'center', gap: spacing.xs},
  bar: {
    alignSelf: 'stretch',
    height: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  filledBar: {backgroundColor: colors.primary},
}));
