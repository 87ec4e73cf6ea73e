import {View} from 'react-native';
import {getInitials} from '../../domain/text';
import {makeStyles, RADII, useTintStyle, type Tone} from '../../theme';
import {IconBadge} from './Icon';
import {Text} from './Text';

const AVATAR_TONES: Tone[] = ['accent', 'teal', 'warning', 'success'];

function selectTone(name: string): Tone {
  const hash = [...name].reduce(
    (value, character) => (value * 31 + character.charCodeAt(0)) % 997,
    0,
  );
  return AVATAR_TONES[hash % AVATAR_TONES.length] ?? 'accent';
}

/** Shows the initials of `name`, or a silhouette if it has no letters. */
export function Avatar({name, size = 40}: {name: string; size?: number}) {
  const styles = useStyles();
  const tone = selectTone(name);
  const tintStyle = useTintStyle(tone);
  const initials = getInitials(name);

  if (initials === '') {
    return <IconBadge name="account" size={size} tone="neutral" />;
  }
  return (
    <View
      aria-hidden
      style={[styles.avatar, tintStyle, {width: size, height: size}]}>
      <Text
        variant={size > 48 ? 'title' : 'body'}
        weight="bold"
        color={tone}
        allowFontScaling={false}>
        {initials}
      </Text>
    </View>
  );
}

const useStyles = makeStyles({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
