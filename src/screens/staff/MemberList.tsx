import {useTranslation} from 'react-i18next';
import {RefreshControl} from 'react-native';
import {
  Avatar,
  EmptyState,
  Icon,
  ListRow,
  RowGroup,
  ScreenScrollView,
  Span,
} from '../../components';
import {formatShortPhone} from '../../domain/phone';
import {useIsCompactWidth} from '../../hooks/useIsCompactWidth';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import type {StaffMember} from '../../types/staff';
import {preventLineBreaks} from '../../utils/preventLineBreaks';
import {useMemberDescription} from './useMemberDescription';

interface MemberListProps {
  members: StaffMember[];
  /** Without it, the rows are read-only. */
  onSelect?(member: StaffMember): void;
}

function MemberRow({
  member,
  onSelect,
}: {member: StaffMember} & Pick<MemberListProps, 'onSelect'>) {
  const {t} = useTranslation(['staff', 'common']);
  const {name, isSelf, activityText} = useMemberDescription(member);
  const isCompactWidth = useIsCompactWidth();
  return (
    <ListRow
      title={isSelf ? t('self', {name}) : name}
      subtitle={
        <>
          <Span
            weight="medium"
            color={member.role === 'owner' ? 'accent' : 'text'}>
            {t(`common:roles.${member.role}`)}
          </Span>
          {` · ${preventLineBreaks(formatShortPhone(member.phone))}\n`}
          <Span color={member.status === 'pending' ? 'warning' : undefined}>
            {activityText}
          </Span>
        </>
      }
      leading={!isCompactWidth && <Avatar name={member.name} />}
      trailing={onSelect && <Icon name="dots-vertical" />}
      onPress={onSelect && (() => onSelect(member))}
    />
  );
}

export function MemberList({members, onSelect}: MemberListProps) {
  const {t} = useTranslation('staff');
  const refreshProps = usePullToRefresh();
  const renderRows = (status: StaffMember['status']) =>
    members
      .filter(member => member.status === status)
      .map(member => (
        <MemberRow key={member.id} member={member} onSelect={onSelect} />
      ));
  const pendingRows = renderRows('pending');

  return (
    <ScreenScrollView refreshControl={<RefreshControl {...refreshProps} />}>
      <RowGroup title={t('groups.active')}>{renderRows('active')}</RowGroup>
      {pendingRows.length > 0 && (
        <RowGroup title={t('groups.pending')} footnote={t('pendingFootnote')}>
          {pendingRows}
        </RowGroup>
      )}
      {members.length === 1 && (
        <EmptyState
          illustration="people"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        />
      )}
    </ScreenScrollView>
  );
}
