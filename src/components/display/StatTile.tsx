import {Children, useState, type PropsWithChildren} from 'react';
import {View, type LayoutChangeEvent} from 'react-native';
import {MISSING_VALUE} from '../../domain/numberFormatting';
import {useIsCompactWidth} from '../../hooks/useIsCompactWidth';
import {makeStyles, RADII, type ColorName, type TextVariant} from '../../theme';
import {Span, Text} from './Text';

interface StatProps {
  label: string;
  /** Null shows a dash without the unit. */
  value: string | null;
  unit?: string;
  color?: ColorName;
  caption?: string;
  variant?: TextVariant;
}

/** A grey label over a figure. */
export function Stat({
  label,
  value,
  unit,
  color,
  caption,
  variant = 'rowTitle',
}: StatProps) {
  const styles = useStyles();
  return (
    <View role="group" accessible>
      <Text variant="small" color="secondaryText">
        {label}
      </Text>
      <Text variant={variant} color={value === null ? 'text' : color}>
        {value ?? MISSING_VALUE}
        {value !== null && unit !== undefined && (
          <Span
            color="secondaryText"
            weight="regular"
            style={styles.unit}>{` ${unit}`}</Span>
        )}
      </Text>
      {caption !== undefined && (
        <Text variant="small" color="secondaryText">
          {caption}
        </Text>
      )}
    </View>
  );
}

export function StatTile(statProps: StatProps) {
  const styles = useStyles();
  const isCompactWidth = useIsCompactWidth();
  return (
    <View style={[styles.tile, isCompactWidth && styles.compactTile]}>
      <Stat variant={isCompactWidth ? 'heading' : 'title'} {...statProps} />
    </View>
  );
}

// Just under 100, so that rounding cannot wrap the last cell.
const EQUAL_CELLS_PERCENT = 99.9;
const UNEQUAL_CELLS_PERCENT = 60;

/** Gives its children equal widths. A wider one takes space from the others before the row wraps. */
export function StatRow({children}: PropsWithChildren) {
  const styles = useStyles();
  const [hasWideCell, setHasWideCell] = useState(false);
  const cells = Children.toArray(children);
  const sharedPercent = hasWideCell
    ? UNEQUAL_CELLS_PERCENT
    : EQUAL_CELLS_PERCENT;
  const minWidth = `${sharedPercent / cells.length}%` as const;

  function detectWrapping({nativeEvent}: LayoutChangeEvent) {
    if (nativeEvent.layout.y > 0) {
      setHasWideCell(true);
    }
  }

  return (
    <View style={styles.row}>
      {Children.map(cells, (cell, index) => (
        <View
          onLayout={index === cells.length - 1 ? detectWrapping : undefined}
          style={[styles.cell, {minWidth}]}>
          {cell}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({colors, spacing, typography}) => ({
  unit: {fontSize: typography.caption.fontSize},
  tile: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: RADII.tile,
    backgroundColor: colors.input,
  },
  compactTile: {paddingHorizontal: spacing.sm},
  row: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs},
  cell: {flexGrow: 1, maxWidth: '100%', padding: spacing.xs},
}));
