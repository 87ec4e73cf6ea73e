import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  EmptyState,
  ProgressBar,
  ScreenScrollView,
  Text,
} from '../../components';
import {makeStyles} from '../../theme';

export function ImportProgress({
  title,
  fraction,
}: {
  title: string;
  fraction: number;
}) {
  const {t} = useTranslation('csv');
  const styles = useStyles();
  return (
    <ScreenScrollView>
      <EmptyState
        illustration="ledger"
        title={title}
        message={t('import.progressHint')}>
        <View style={styles.progress}>
          <ProgressBar label={title} fraction={fraction} />
          <Text variant="label" color="secondaryText" align="center">
            {Math.round(fraction * 100)}%
          </Text>
        </View>
      </EmptyState>
    </ScreenScrollView>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  progress: {gap: spacing.sm, width: 240},
}));
