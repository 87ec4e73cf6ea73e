import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {ScreenScrollView} from '../layout/Screen';
import {EmptyState} from './EmptyState';

export function NoResultsState({
  searchText,
  isCompact,
}: {
  searchText: string;
  isCompact?: boolean;
}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      illustration="search"
      isIllustrationOptional
      title={t('states.noResultsTitle', {searchText: searchText.trim()})}
      message={t('states.noResultsMessage')}
      isCompact={isCompact}
    />
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): void;
}) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState
      illustration="warning"
      isIllustrationOptional
      title={t('states.errorTitle')}
      message={getErrorMessage(error)}
      action={{label: t('actions.retry'), onPress: onRetry}}
    />
  );
}

/** The child of a `Screen`. `title` names the record, as in "This lot is no longer here". */
export function RecordDeletedState({title}: {title: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenScrollView>
      <EmptyState
        illustration="deleted"
        title={title}
        message={t('states.deletedMessage')}
        action={{
          label: t('actions.goBack'),
          variant: 'tonal',
          onPress: navigation.goBack,
        }}
      />
    </ScreenScrollView>
  );
}
