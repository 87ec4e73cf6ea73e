import {Children, type PropsWithChildren} from 'react';
import {View} from 'react-native';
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
        {value ?? '–'}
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

/** Gives its children equal widths, and wraps when a figure needs more. */
export function StatRow({children}: PropsWithChildren) {
  const styles = useStyles();
  const cells = Children.toArray(children);
  // Just under 100% in total, so that rounding cannot wrap the last cell.
  const minWidth = `${99.9 / cells.length}%` as const;
  return (
    <View style={styles.row}>
      {Children.map(cells, cell => (
        <View style={[styles.cell, {minWidth}]}>{cell}</View>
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
