import type {ComponentProps} from 'react';
import {View} from 'react-native';
import {makeStyles} from '../../theme';
import {ProgressBar} from './ProgressBar';
import {Text} from './Text';

/** A short `ProgressBar` over its percentage, for a child of `EmptyState`. */
export function PercentProgress(barProps: ComponentProps<typeof ProgressBar>) {
  const styles = useStyles();
  return (
    <View style={styles.progress}>
      <ProgressBar {...barProps} />
      <Text aria-hidden variant="label" color="secondaryText" align="center">
        {Math.round(barProps.fraction * 100)}%
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  progress: {gap: spacing.sm, width: 240, marginTop: spacing.sm},
}));
