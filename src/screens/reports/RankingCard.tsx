import {View} from 'react-native';
import {Card, ProgressBar, Span, Text, TouchTarget} from '../../components';
import {makeStyles, SIZES} from '../../theme';

interface RankingItem {
  id: string;
  label: string;
  /** Decides the length of the bar. */
  value: number;
  valueText: string;
  unit?: string;
  onPress?(): void;
}

function RankingRow({item, maxValue}: {item: RankingItem; maxValue: number}) {
  const styles = useStyles();
  const content = (
    <>
      <View style={styles.texts}>
        <Text numberOfLines={2} style={styles.label}>
          {item.label}
        </Text>
        <Text weight="bold">
          {item.valueText}
          {item.unit !== undefined && (
            <Span
              weight="regular"
              color="secondaryText">{` ${item.unit}`}</Span>
          )}
        </Text>
      </View>
      <View aria-hidden>
        <ProgressBar
          label={item.label}
          fraction={Math.max(0, item.value) / maxValue}
        />
      </View>
    </>
  );
  return item.onPress ? (
    <TouchTarget feedback="highlight" onPress={item.onPress} style={styles.row}>
      {content}
    </TouchTarget>
  ) : (
    <View role="group" accessible style={styles.row}>
      {content}
    </View>
  );
}

/** Compares `items` with horizontal bars. Without items it renders nothing. */
export function RankingCard({
  title,
  items,
}: {
  title: string;
  items: RankingItem[];
}) {
  const styles = useStyles();
  if (items.length === 0) {
    return null;
  }
  const maxValue = Math.max(1, ...items.map(item => item.value));
  return (
    <Card isFlush title={title} style={styles.card}>
      {items.map(item => (
        <RankingRow key={item.id} item={item} maxValue={maxValue} />
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  card: {paddingBottom: spacing.sm},
  row: {
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  texts: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md},
  label: {flex: 1},
}));
