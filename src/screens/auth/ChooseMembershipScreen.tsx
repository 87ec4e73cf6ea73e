import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {
  ErrorNotice,
  NestedHeader,
  RowGroup,
  Screen,
  ScreenScrollView,
} from '../../components';
import {MembershipRow} from '../../components/account/MembershipRow';
import {useSessionManager, useSessionState} from '../../context/SessionContext';

export function ChooseMembershipScreen() {
  const {t} = useTranslation('auth');
  const sessionManager = useSessionManager();
  const sessionState = useSessionState();
  const memberships =
    sessionState.status === 'choosingMembership'
      ? sessionState.response.memberships
      : [];
  const choice = useMutation({
    mutationFn: (memberId: string) => sessionManager.chooseMembership(memberId),
  });

  return (
    <Screen
      header={
        <NestedHeader
          title={t('memberships.title')}
          onBack={() => sessionManager.cancelSignIn()}
        />
      }>
      <ScreenScrollView>
        <ErrorNotice error={choice.error} />
        <RowGroup footnote={t('memberships.message')}>
          {memberships.map(membership => (
            <MembershipRow
              key={membership.id}
              membership={membership}
              pendingMemberId={choice.isPending ? choice.variables : undefined}
              onPress={() => choice.mutate(membership.id)}
            />
          ))}
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
