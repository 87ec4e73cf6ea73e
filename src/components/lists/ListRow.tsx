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
  /** `trailing` moves under the texts if it would leave them less than this width. */
  minTextWidth?: number;
}

/** A row of a flush card or a sheet. With `onPress` it is a button. */
export function ListRow({
  title,
  titleColor,
  titleLineCount = 2,
  subtitle,
  leading,
  trailing,
  minTextWidth,
  style,
  ...touchTargetProps
}: ListRowProps) {
  const styles = useStyles();
  const rowStyle = [
    styles.row,
    minTextWidth !== undefined && styles.wrappingRow,
    style,
  ];
  const content = (
    <>
      {leading}
      <View style={[styles.texts, {minWidth: minTextWidth}]}>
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
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <TouchTarget feedback="highlight" style={rowStyle} {...touchTargetProps}>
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
  wrappingRow: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    rowGap: 0,
  },
  texts: {flex: 1},
}));
