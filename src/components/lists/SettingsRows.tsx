import {Switch} from '@rneui/themed';
import {Children, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {makeStyles, useColors} from '../../theme';
import {Card, RowDivider} from '../display/Card';
import {Icon, type IconName} from '../display/Icon';
import {Text} from '../display/Text';
import {ListRow} from './ListRow';

export function SectionTitle({children}: {children: string}) {
  const styles = useStyles();
  return (
    <Text
      role="heading"
      variant="label"
      color="secondaryText"
      style={styles.sectionTitle}>
      {children}
    </Text>
  );
}

interface RowGroupProps extends PropsWithChildren {
  title?: string;
  footnote?: string;
}

/** A card of rows with dividers between them. */
export function RowGroup({title, footnote, children}: RowGroupProps) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Card isFlush>
        {Children.map(Children.toArray(children), (row, index) => (
          <>
            {index > 0 && <RowDivider />}
            {row}
          </>
        ))}
      </Card>
      {footnote !== undefined && (
        <Text variant="caption" color="secondaryText" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

interface SettingsRowProps {
  title: string;
  /** The current value or an explanation, under the title. */
  value?: string;
  icon?: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Makes the row a button with a chevron. */
  onPress?(): void;
}

export function SettingsRow({
  title,
  value,
  icon,
  isDestructive = false,
  isDisabled,
  onPress,
}: SettingsRowProps) {
  const color = isDestructive ? 'error' : undefined;
  return (
    <ListRow
      title={title}
      titleColor={color}
      titleLineCount={0}
      subtitle={value}
      leading={icon && <Icon name={icon} color={color} />}
      trailing={onPress && !isDestructive && <Icon name="chevron-right" />}
      disabled={isDisabled}
      onPress={onPress && (() => onPress())}
    />
  );
}

interface SwitchRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({
  title,
  description,
  icon,
  isOn,
  isDisabled,
  onChange,
}: SwitchRowProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      title={title}
      titleLineCount={0}
      subtitle={description}
      leading={icon && <Icon name={icon} />}
      trailing={
        <View aria-hidden style={styles.switch}>
          <Switch
            value={isOn}
            thumbColor={isOn ? colors.primary : colors.fixedWhite}
            trackColor={{true: colors.primaryMuted, false: colors.switchTrack}}
          />
        </View>
      }
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    />
  );
}

const useStyles = makeStyles(({spacing}) => ({
  group: {gap: spacing.sm},
  sectionTitle: {paddingHorizontal: spacing.xs, paddingTop: spacing.xs},
  footnote: {paddingHorizontal: spacing.xs},
  switch: {pointerEvents: 'none'},
}));
