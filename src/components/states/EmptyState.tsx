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
  return (
    <View style={styles.container}>
      <Illustration
        name={illustration}
        size={isCompact || isCompactHeight ? 96 : 144}
      />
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
  texts: {gap: spacing.xs, width: '100%', maxWidth: 248, marginTop: spacing.sm},
  action: {minWidth: 180},
}));
