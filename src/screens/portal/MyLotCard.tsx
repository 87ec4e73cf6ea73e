import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {PressableCard, Text} from '../../components';
import {CustomerLotSummary} from '../../components/customers/CustomerLotSummary';
import {useAppearance} from '../../context/AppearanceContext';
import {ACTIVE_STAGES, STAGE_ORDER} from '../../domain/stages';
import {makeStyles, RADII} from '../../theme';
import type {Lot, Stage} from '../../types/entities';

const MIN_LABELLED_WINDOW_WIDTH = 350;

/** Repeats the stage chip as a progress bar, so screen readers skip it. */
function StageProgress({currentStage}: {currentStage: Stage}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {language} = useAppearance();
  const {width, fontScale} = useWindowDimensions();
  // Five Malayalam or Tamil stage names do not fit side by side on any phone.
  const hasLabels =
    language === 'en' && width / fontScale >= MIN_LABELLED_WINDOW_WIDTH;
  const currentIndex = STAGE_ORDER.indexOf(currentStage);
  return (
    <View aria-hidden style={styles.steps}>
      {STAGE_ORDER.map((stage, index) => (
        <View key={stage} style={styles.step}>
          <View
            style={[styles.bar, index <= currentIndex && styles.filledBar]}
          />
          {hasLabels && (
            <Text
              variant="small"
              weight={index === currentIndex ? 'bold' : 'regular'}
              color={index === currentIndex ? 'accent' : 'secondaryText'}
              align="center"
              numberOfLines={1}>
              {t(`stages.${stage}`)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

export const MyLotCard = memo(({lot}: {lot: Lot}) => {
  const navigation = useNavigation();
  return (
    <PressableCard
      onPress={() => navigation.navigate('LotDetail', {lotId: lot.id})}>
      <CustomerLotSummary lot={lot} />
      {ACTIVE_STAGES.includes(lot.stage) && (
        <StageProgress currentStage={lot.stage} />
      )}
    </PressableCard>
  );
});

const useStyles = makeStyles(({colors, spacing}) => ({
  steps: {flexDirection: 'row', gap: spacing.xs},
  step: {flex: 1, gap: spacing.xs},
  bar: {height: 5, borderRadius: RADII.pill, backgroundColor: colors.border},
  filledBar: {backgroundColor: colors.primary},
}));
