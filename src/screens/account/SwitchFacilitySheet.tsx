import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  BottomSheet,
  ErrorNotice,
  Text,
  type OverlayProps,
} from '../../components';
import {MembershipRow} from '../../components/account/MembershipRow';
import {useSessionManager} from '../../context/SessionContext';
import {useWorkspace} from '../../context/WorkspaceContext';
import {useWriteMutation} from '../../hooks/useWriteMutation';
import {makeStyles} from '../../theme';

function MembershipList({onClose}: {onClose(): void}) {
  const {t} = useTranslation('account');
  const styles = useStyles();
  const sessionManager = useSessionManager();
  const {api, session} = useWorkspace();
  const query = useQuery({
    queryKey: ['memberships'],
    queryFn: api.auth.listMemberships,
  });
  const memberships = query.data ?? session.memberships;
  const switching = useWriteMutation((workspace, memberId: string) =>
    sessionManager.switchMembership(workspace, memberId),
  );

  return (
    <>
      {memberships.map(membership => {
        const isCurrent = membership.id === session.member.id;
        return (
          <MembershipRow
            key={membership.id}
            membership={membership}
            isCurrent={isCurrent}
            pendingMemberId={
              switching.isPending ? switching.variables : undefined
            }
            onPress={
              isCurrent ? onClose : () => switching.mutate(membership.id)
            }
          />
        );
      })}
      <View style={styles.footer}>
        <ErrorNotice error={switching.error ?? query.error} />
        {query.data?.length === 1 && (
          <Text variant="caption" color="secondaryText">
            {t('switchFacility.onlyOne')}
          </Text>
        )}
      </View>
    </>
  );
}

export function SwitchFacilitySheet(overlayProps: OverlayProps) {
  const {t} = useTranslation('account');
  return (
    <BottomSheet
      title={t('switchFacility.title')}
      layout="flush"
      {...overlayProps}>
      <MembershipList onClose={overlayProps.onClose} />
    </BottomSheet>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  footer: {paddingHorizontal: spacing.lg},
}));
