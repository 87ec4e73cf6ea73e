import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFacilityProfile} from '../../context/FacilityContext';
import {predictChannel} from '../../domain/channels';
import {useFormatters} from '../../hooks/useFormatters';
import {makeStyles} from '../../theme';
import type {Customer, Stage} from '../../types/entities';
import {CHANNEL_ICONS, StageChip} from '../display/Chip';
import {Icon, type IconName} from '../display/Icon';
import {Text} from '../display/Text';

/** One line that says what saving a form will do. */
export function Consequence({icon, text}: {icon: IconName; text: string}) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} />
      <Text variant="caption" color="secondaryText" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

export function MessageConsequence({customer}: {customer: Customer}) {
  const {t} = useTranslation('messages');
  const {facility, availableChannels} = useFacilityProfile();
  const name = useFormatters().formatCustomerName(customer.name);
  const channel =
    predictChannel(customer, facility, availableChannels) ?? 'none';
  return (
    <Consequence
      icon={CHANNEL_ICONS[channel]}
      text={t(`preview.${channel}`, {name})}
    />
  );
}

export function StageChange({
  fromStage,
  toStage,
}: {
  fromStage: Stage;
  toStage: Stage;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.wrappingRow]}>
      <StageChip stage={fromStage} />
      <Icon name="arrow-right" size={18} />
      <StageChip stage={toStage} />
    </View>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  wrappingRow: {flexWrap: 'wrap'},
  text: {flexShrink: 1},
}));
