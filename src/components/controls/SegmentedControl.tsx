import {View} from 'react-native';
import {makeStyles, RADII} from '../../theme';
import {Icon} from '../display/Icon';
import {Text} from '../display/Text';
import type {ChoiceProps, ChoiceValue} from './Choice';
import {TouchTarget} from './TouchTarget';

/** Two to four choices. Segments wrap to a second line when their labels do not fit. */
export function SegmentedControl<Value extends ChoiceValue>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  // Two segments are equal or stacked. With more, a fifth of the track is left for a longer label.
  const sharedPercent = choices.length === 2 ? 99 : 80;
  const minWidth = `${sharedPercent / choices.length}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map(choice => {
        const isSelected = choice.value === value;
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <TouchTarget
            key={String(choice.value)}
            role="radio"
            aria-label={choice.label}
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[styles.target, {minWidth}]}>
            <View
              style={[styles.segment, isSelected && styles.selectedSegment]}>
              {choice.icon && (
                <Icon name={choice.icon} size={18} color={color} />
              )}
              <Text
                weight="medium"
                color={color}
                align="center"
                style={styles.label}>
                {choice.label}
              </Text>
            </View>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  target: {flexGrow: 1, maxWidth: '100%', padding: 3},
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: RADII.tile,
  },
  selectedSegment: {backgroundColor: colors.primary},
  label: {flexShrink: 1},
}));
