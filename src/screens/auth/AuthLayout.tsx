import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Button,
  IconButton,
  Screen,
  ScreenScrollView,
  Text,
  type ButtonProps,
} from '../../components';
import {useIsCompactHeight} from '../../hooks/useIsCompactHeight';
import {makeStyles, type TextVariant} from '../../theme';

interface AuthLayoutProps extends PropsWithChildren {
  /** The controls at the two ends of the top line. */
  topBar: ReactNode;
  /** A question with a secondary action, at the bottom. */
  alternative?: ButtonProps & {question: string};
}

export function AuthLayout({topBar, alternative, children}: AuthLayoutProps) {
  const styles = useStyles();
  const isCompactHeight = useIsCompactHeight();
  return (
    <Screen background="card">
      <ScreenScrollView
        contentContainerStyle={[
          styles.content,
          isCompactHeight && styles.compactContent,
        ]}>
        <View style={styles.topBar}>{topBar}</View>
        {children}
        {alternative && (
          <View style={styles.alternative}>
            <Text color="secondaryText" align="center">
              {alternative.question}
            </Text>
            <Button variant="tonal" {...alternative} />
          </View>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

export function AuthBackButton({onPress}: {onPress(): void}) {
  const {t} = useTranslation();
  return (
    <IconButton icon="arrow-left" label={t('actions.back')} onPress={onPress} />
  );
}

interface AuthHeadingProps {
  title: string;
  message: string;
  variant?: TextVariant;
}

export function AuthHeading({
  title,
  message,
  variant = 'headline',
}: AuthHeadingProps) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Text role="heading" variant={variant}>
        {title}
      </Text>
      <Text variant="bodyLarge" color="secondaryText">
        {message}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  content: {
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xs,
  },
  compactContent: {gap: spacing.md},
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginLeft: -spacing.md,
  },
  heading: {gap: spacing.xs},
  alternative: {gap: 10, marginTop: 'auto'},
}));
