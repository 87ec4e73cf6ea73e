import {View} from 'react-native';
import {makeStyles} from '../../theme';
import {Text} from '../display/Text';
import type {ChoiceProps, ChoiceValue} from './Choice';
import {TouchTarget} from './TouchTarget';

export function Tabs<Value extends ChoiceValue>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.tabList}>
      {choices.map(choice => {
        const isSelected = choice.value === value;
        return (
          <TouchTarget
            key={String(choice.value)}
            role="tab"
            aria-selected={isSelected}
            feedback="highlight"
            onPress={() => onChange(choice.value)}
            style={styles.tab}>
            <Text
              variant="heading"
              weight="medium"
              align="center"
              color={isSelected ? 'accent' : 'secondaryText'}>
              {choice.label}
            </Text>
            {isSelected && <View style={styles.indicator} />}
          </TouchTarget>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  tabList: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tab: {flex: 1, justifyContent: 'center', padding: spacing.sm},
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -1,
    height: 2,
    backgroundColor: colors.accent,
  },
}));
