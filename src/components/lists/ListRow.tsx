import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, type ColorName} from '../../theme';
import {TouchTarget, type TouchTargetProps} from '../controls/TouchTarget';
import {Text} from '../display/Text';

export interface ListRowProps extends Omit<TouchTargetProps, 'children'> {
  title: string;
  titleColor?: ColorName;
  /** 0 lets the title wrap without a limit. */
  titleLineCount?: number;
  /** A string, or strings and `Span` elements. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A row of a flush card or a sheet. With `onPress` it is a button. */
export function ListRow({
  title,
  titleColor,
  titleLineCount = 2,
  subtitle,
  leading,
  trailing,
  style,
  ...touchTargetProps
}: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text
          variant="rowTitle"
          color={titleColor}
          numberOfLines={titleLineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );

  if (!touchTargetProps.onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <TouchTarget
      feedback="highlight"
      style={[styles.row, style]}
      {...touchTargetProps}>
      {content}
    </TouchTarget>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.card,
  },
  texts: {flex: 1},
}));
