import {Divider} from '@rneui/themed';
import type {PropsWithChildren} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {makeStyles, RADII, SHADOWS} from '../../theme';
import {TouchTarget, type TouchTargetProps} from '../controls/TouchTarget';
import {Text} from './Text';

interface CardProps extends PropsWithChildren {
  title?: string;
  /** Removes the padding and the gap, for rows that span the card. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({title, isFlush = false, style, children}: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, isFlush ? styles.flush : styles.padded, style]}>
      {title !== undefined && (
        <Text
          variant="heading"
          role="heading"
          style={isFlush && styles.flushTitle}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

/** Stays opaque while pressed, so that swipe actions beneath it do not show. */
export function PressableCard({style, ...touchTargetProps}: TouchTargetProps) {
  const styles = useStyles();
  return (
    <TouchTarget
      feedback="highlight"
      style={[styles.card, styles.padded, style]}
      {...touchTargetProps}
    />
  );
}

interface CardSegmentProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** Wraps one row of a virtualised list, so that the rows together look like one card. */
export function CardSegment({isFirst, isLast, children}: CardSegmentProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
      ]}>
      {children}
      {!isLast && <RowDivider />}
    </View>
  );
}

export function RowDivider() {
  const styles = useStyles();
  return <Divider style={styles.divider} />;
}

const useStyles = makeStyles(({colors, spacing}) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.card,
  },
  padded: {paddingHorizontal: spacing.lg, paddingVertical: 14, gap: spacing.md},
  flush: {overflow: 'hidden'},
  flushTitle: {
    paddingHorizontal: spacing.lg,
    paddingTop: 14,
    paddingBottom: spacing.xs,
  },
  divider: {marginHorizontal: spacing.lg},
  segment: {backgroundColor: colors.card, overflow: 'hidden'},
  firstSegment: {
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastSegment: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
