import type {PropsWithChildren} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Illustration, type IllustrationName} from '../../assets/Illustration';
import {useIsCompactHeight} from '../../hooks/useIsCompactHeight';
import {makeStyles} from '../../theme';
import {Button, type ButtonProps} from '../controls/Button';
import {Text} from '../display/Text';

const MAX_TEXT_WIDTH = 272;

interface EmptyStateProps extends PropsWithChildren {
  illustration: IllustrationName;
  /** Omits the picture on a small screen, where a search field and filters leave no space for it. */
  isIllustrationOptional?: boolean;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** For use inside a card or a sheet. */
  isCompact?: boolean;
}

export function EmptyState({
  illustration,
  isIllustrationOptional = false,
  title,
  message,
  action,
  isCompact = false,
  children,
}: EmptyStateProps) {
  const styles = useStyles();
  const isCompactHeight = useIsCompactHeight();
  const hasIllustration = !(isCompactHeight && isIllustrationOptional);
  const maxWidth = MAX_TEXT_WIDTH * useWindowDimensions().fontScale;
  return (
    <View
      style={[styles.container, isCompactHeight && styles.compactContainer]}>
      {hasIllustration && (
        <Illustration
          name={illustration}
          size={isCompact || isCompactHeight ? 96 : 144}
        />
      )}
      <View style={[styles.texts, {maxWidth}]}>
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
    gap: 20,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  compactContainer: {
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: {gap: spacing.xs, width: '100%'},
  action: {minWidth: 180},
}));
