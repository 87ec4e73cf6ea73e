import {View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {makeStyles, RADII, useTintStyle, type Tone} from '../../theme';
import {Button} from '../controls/Button';
import {TouchTarget} from '../controls/TouchTarget';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  warning: 'alert-outline',
  error: 'alert-circle-outline',
  success: 'check-circle',
};

interface NoticeProps {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Spans the screen with square corners, under a header. */
  isBanner?: boolean;
  /** Makes the whole notice a button with a chevron. */
  onPress?(): void;
  /** Adds a button under the text. Not for use with `onPress`. */
  action?: {label: string; onPress(): void};
}

export function Notice({
  tone,
  icon,
  title,
  message,
  isBanner = false,
  onPress,
  action,
}: NoticeProps) {
  const styles = useStyles();
  const style = [styles.notice, isBanner && styles.banner, useTintStyle(tone)];
  const content = (
    <>
      <Icon
        name={icon ?? DEFAULT_ICONS[tone] ?? 'information-outline'}
        size={title === undefined ? 20 : 24}
        color={tone}
      />
      <View style={styles.texts}>
        {title !== undefined && (
          <Text variant="heading" color={tone}>
            {title}
          </Text>
        )}
        {message !== undefined && (
          <Text
            variant={title === undefined ? 'label' : 'caption'}
            color={tone}>
            {message}
          </Text>
        )}
        {action && (
          <Button variant="outline" style={styles.action} {...action} />
        )}
      </View>
    </>
  );

  if (onPress) {
    return (
      <TouchTarget onPress={onPress} style={style}>
        {content}
        <Icon name="chevron-right" size={20} color={tone} />
      </TouchTarget>
    );
  }
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={style}>
      {content}
    </View>
  );
}

/** Shows a failed action's `error` in the user's words, and nothing while it is null. */
export function ErrorNotice({error}: {error: unknown}) {
  const getErrorMessage = useErrorMessage();
  const message = error ? getErrorMessage(error) : undefined;
  useAnnouncement(message);
  return message ? <Notice tone="error" message={message} /> : null;
}

const useStyles = makeStyles(({spacing}) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: RADII.control,
  },
  banner: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: 0,
  },
  texts: {flex: 1},
  action: {alignSelf: 'flex-start', marginBottom: -spacing.xs},
}));
