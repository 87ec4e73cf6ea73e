import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useColors} from '../../theme';
import type {Membership} from '../../types/session';
import {joinDetails} from '../../utils/joinDetails';
import {Avatar} from '../display/Avatar';
import {Icon} from '../display/Icon';
import {ListRow} from '../lists/ListRow';

interface MembershipRowProps {
  membership: Membership;
  isCurrent?: boolean;
  /** The id of the membership that is being opened, if any. */
  pendingMemberId: string | undefined;
  onPress(): void;
}

export function MembershipRow({
  membership,
  isCurrent = false,
  pendingMemberId,
  onPress,
}: MembershipRowProps) {
  const {t} = useTranslation();
  const colors = useColors();
  const {id, facilityName, facilityPlace, role, name} = membership;
  const icon = isCurrent ? (
    <Icon name="check-circle" color="accent" />
  ) : (
    <Icon name="chevron-right" />
  );
  return (
    <ListRow
      title={facilityName}
      subtitle={joinDetails(facilityPlace, t(`roles.${role}`), name)}
      leading={<Avatar name={facilityName} />}
      trailing={
        id === pendingMemberId ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          icon
        )
      }
      aria-selected={isCurrent}
      disabled={pendingMemberId !== undefined}
      onPress={onPress}
    />
  );
}
