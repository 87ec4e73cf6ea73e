import type {PropsWithChildren} from 'react';
import {ScrollView, View} from 'react-native';
import {Icon, Text, type IconName} from '../../components';
import {makeStyles} from '../../theme';

interface MediaMessageProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** Takes the picture's place in `MediaScreen`. `children` are its buttons. */
export function MediaMessage({
  icon,
  title,
  message,
  children,
}: MediaMessageProps) {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Icon name={icon} size={56} color="fixedWhite" />
      <Text variant="title" color="fixedWhite" align="center">
        {title}
      </Text>
      <Text color="fixedWhite" align="center" style={styles.message}>
        {message}
      </Text>
      <View style={styles.buttons}>{children}</View>
    </ScrollView>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  message: {maxWidth: 280, opacity: 0.8},
  buttons: {
    width: '100%',
    maxWidth: 280,
    gap: spacing.sm,
    marginTop: spacing.md,
  },
}));
