import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Illustration, type IllustrationName} from '../../assets/Illustration';
import {useIsCompactHeight} from '../../hooks/useIsCompactHeight';
import {makeStyles} from '../../theme';
import {Button, type ButtonProps} from '../controls/Button';
import {Text} from '../display/Text';

interface EmptyStateProps extends PropsWithChildren {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** For use inside a card or a sheet. */
  isCompact?: boolean;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  isCompact = false,
  children,
}: EmptyStateProps) {
  const styles = useStyles();
  const isCompactHeight = useIsCompactHeight();
  // On a small screen, the search field and the filters above leave no space for a picture.
  const hasIllustration = !(isCompactHeight && illustration === 'search');
  return (
    <View
      style={[styles.container, isCompactHeight && styles.compactContainer]}>
      {hasIllustration && (
        <Illustration
          name={illustration}
          size={isCompact || isCompactHeight ? 96 : 144}
        />
      )}
      <View style={styles.texts}>
        <Text variant="rowTitle" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="secondaryText" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  compactContainer: {gap: spacing.sm, paddingVertical: spacing.sm},
  texts: {gap: spacing.xs, width: '100%', maxWidth: 248, marginTop: spacing.sm},
  action: {minWidth: 180},
}));
