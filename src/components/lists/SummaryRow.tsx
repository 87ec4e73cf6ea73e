import {View} from 'react-native';
import {makeStyles, type ColorName} from '../../theme';
import {Text} from '../display/Text';

interface SummaryRowProps {
  label: string;
  value: string;
  labelColor?: ColorName;
  valueColor?: ColorName;
}

/** A label with a bold, right-aligned figure, such as a charge. */
export function SummaryRow({
  label,
  value,
  labelColor = 'secondaryText',
  valueColor,
}: SummaryRowProps) {
  const styles = useStyles();
  return (
    <View role="group" accessible style={styles.row}>
      <Text color={labelColor} style={styles.label}>
        {label}
      </Text>
      <Text
        variant="heading"
        color={valueColor}
        align="right"
        style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  label: {flex: 1},
  value: {maxWidth: '60%'},
}));
