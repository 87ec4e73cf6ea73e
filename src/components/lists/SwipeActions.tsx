import {View} from 'react-native';
import {makeStyles, RADII, useColors, type Tone} from '../../theme';
import {TouchTarget} from '../controls/TouchTarget';
import {Icon, type IconName} from '../display/Icon';
import {Text} from '../display/Text';

/** The `actionsWidth` of `SwipeList` is this times the number of actions. */
export const SWIPE_ACTION_WIDTH = 84;

export interface SwipeAction {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress(): void;
}

interface SwipeActionsProps {
  actions: SwipeAction[];
  /** Rounds the corners, for a row that is a card of its own. */
  isRounded?: boolean;
}

/**
 * The hidden layer of a react-native-swipe-list-view row. Screen readers skip it,
 * so each action must also be on the screen that the row opens.
 */
export function SwipeActions({actions, isRounded = false}: SwipeActionsProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={styles.layer}>
      {actions.map(({label, icon, tone, onPress}) => (
        <TouchTarget
          key={label}
          aria-label={label}
          tabIndex={-1}
          onPress={() => onPress()}
          style={[
            styles.action,
            isRounded && styles.roundedAction,
            {backgroundColor: colors[`${tone}Tint`]},
          ]}>
          <Icon name={icon} size={22} color={tone} />
          <Text
            variant="small"
            weight="medium"
            color={tone}
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.1}>
            {label}
          </Text>
        </TouchTarget>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  layer: {flex: 1, flexDirection: 'row', justifyContent: 'flex-end'},
  action: {
    width: SWIPE_ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
  },
  roundedAction: {
    width: SWIPE_ACTION_WIDTH - spacing.xs,
    marginLeft: spacing.xs,
    borderRadius: RADII.card,
  },
}));
