import type {PropsWithChildren} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useIsCompactWidth} from '../../hooks/useIsCompactWidth';
import {makeStyles, RADII} from '../../theme';
import {TouchTarget, type TouchTargetProps} from '../controls/TouchTarget';

export function PhotoGrid({children}: PropsWithChildren) {
  const styles = useStyles();
  return <View style={styles.grid}>{children}</View>;
}

/** A square button in `PhotoGrid`. */
export function PhotoTile({style, ...touchTargetProps}: TouchTargetProps) {
  const styles = useStyles();
  const isCompactWidth = useIsCompactWidth();
  return (
    <View style={[styles.cell, isCompactWidth && styles.compactCell]}>
      <TouchTarget style={[styles.tile, style]} {...touchTargetProps} />
    </View>
  );
}

export function Thumbnail({uri}: {uri: string}) {
  // `resize` makes Android decode at the tile's size and not at 2 megapixels.
  return (
    <Image
      source={{uri}}
      resizeMethod="resize"
      style={StyleSheet.absoluteFill}
    />
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs},
  cell: {width: '25%', padding: spacing.xs},
  compactCell: {width: '33.3%'},
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.tile,
    backgroundColor: colors.input,
    overflow: 'hidden',
  },
}));
