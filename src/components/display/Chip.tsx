import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {makeStyles, RADII, useTintStyle, type Tone} from '../../theme';
import type {PreferredChannel, Stage} from '../../types/entities';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export const STAGE_STYLES: Record<Stage, {tone: Tone; icon: IconName}> = {
  received: {tone: 'accent', icon: 'tray-arrow-down'},
  drying: {tone: 'warning', icon: 'fire'},
  dried: {tone: 'teal', icon: 'scale'},
  ready: {tone: 'success', icon: 'check-circle'},
  picked_up: {tone: 'neutral', icon: 'truck-check'},
  cancelled: {tone: 'error', icon: 'cancel'},
};

export const CHANNEL_ICONS: Record<PreferredChannel, IconName> = {
  push: 'bell-outline',
  whatsapp: 'whatsapp',
  sms: 'message-text-outline',
  none: 'message-off-outline',
};

interface ChipProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Chip({label, tone, icon}: ChipProps) {
  const styles = useStyles();
  const tintStyle = useTintStyle(tone);
  return (
    <View style={[styles.chip, tintStyle]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="small" weight="medium" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function StageChip({stage}: {stage: Stage}) {
  const {t} = useTranslation();
  return <Chip label={t(`stages.${stage}`)} {...STAGE_STYLES[stage]} />;
}

const useStyles = makeStyles(({spacing}) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 24,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderRadius: RADII.pill,
  },
  label: {flexShrink: 1},
}));
