import {useEffect, useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {formatCount} from '../../domain/numberFormatting';
import {makeStyles, RADII, SIZES} from '../../theme';
import {Icon} from '../display/Icon';
import {Text} from '../display/Text';
import type {ChoiceProps, ChoiceValue} from './Choice';
import {TouchTarget} from './TouchTarget';

// Part of the previous pill stays visible, to show that the row scrolls.
const SELECTED_PILL_OFFSET = 96;

/** Scrolls sideways to the edges of a parent with a padding of 16: a header, a card or a sheet. */
export function PillFilters<Value extends ChoiceValue>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsByValue, setOffsetsByValue] = useState<Record<string, number>>(
    {},
  );
  const selectedOffset = offsetsByValue[String(value)] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - SELECTED_PILL_OFFSET),
    });
  }, [selectedOffset]);

  function recordOffset(pillValue: Value, offset: number) {
    setOffsetsByValue(offsets => ({...offsets, [String(pillValue)]: offset}));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}>
      {choices.map(choice => {
        const isSelected = choice.value === value;
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <TouchTarget
            key={String(choice.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            onLayout={event =>
              recordOffset(choice.value, event.nativeEvent.layout.x)
            }
            style={styles.target}>
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              {choice.icon && (
                <Icon name={choice.icon} size={18} color={color} />
              )}
              <Text weight="medium" color={color}>
                {choice.label}
              </Text>
              {choice.count !== undefined && (
                <Text color={isSelected ? 'onPrimary' : 'secondaryText'}>
                  {formatCount(choice.count)}
                </Text>
              )}
            </View>
          </TouchTarget>
        );
      })}
    </ScrollView>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  content: {gap: spacing.sm, paddingHorizontal: spacing.lg},
  target: {justifyContent: 'center'},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: SIZES.pill,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedPill: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
