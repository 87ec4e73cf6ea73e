import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Button,
  ConfirmationSheet,
  ErrorNotice,
  IconBadge,
  ListRow,
  Notice,
  PillRow,
  Text,
  useSheet,
} from '../../components';
import {useToast} from '../../context/ToastContext';
import {useIsCompactWidth} from '../../hooks/useIsCompactWidth';
import {useWriteMutation} from '../../hooks/useWriteMutation';
import type {UnsyncedItem} from '../../services/outbox/outboxQueries';
import {makeStyles} from '../../theme';
import {useItemDescription} from './useItemDescription';

function DiscardButton({unsyncedItem}: {unsyncedItem: UnsyncedItem}) {
  const {t} = useTranslation(['outbox', 'common']);
  const showToast = useToast();
  const sheet = useSheet();
  const {icon, title, subtitle} = useItemDescription(unsyncedItem);
  const discard = useWriteMutation(
    ({outbox}) => outbox.discardItem(unsyncedItem.item),
    {
      onSuccess() {
        sheet.close();
        showToast(t('discard.done'));
      },
    },
  );
  return (
    <>
      <Button
        variant="outline"
        labelColor="error"
        label={t('common:actions.discard')}
        onPress={sheet.open}
      />
      <ConfirmationSheet
        {...sheet.props}
        isDestructive
        icon="trash-can-outline"
        title={t('discard.title')}
        message={t('discard.message')}
        cancelLabel={t('discard.keep')}
        confirmLabel={t('common:actions.discard')}
        isBusy={discard.isPending}
        error={discard.error}
        onConfirm={discard.mutate}>
        <Notice tone="neutral" icon={icon} title={title} message={subtitle} />
      </ConfirmationSheet>
    </>
  );
}

export function OutboxItemRow({unsyncedItem}: {unsyncedItem: UnsyncedItem}) {
  const {t} = useTranslation(['common', 'errors']);
  const styles = useStyles();
  const isCompactWidth = useIsCompactWidth();
  const {id, status, lastError} = unsyncedItem.item;
  const {icon, title, subtitle} = useItemDescription(unsyncedItem);
  const retry = useWriteMutation(({outbox}) => outbox.retryItems([id]));
  const hasFailed = status === 'failed';

  return (
    <View>
      <ListRow
        title={title}
        titleLineCount={0}
        subtitle={subtitle}
        leading={
          <IconBadge name={icon} tone={hasFailed ? 'error' : 'accent'} />
        }
      />
      {lastError && (
        <View style={[styles.problem, !isCompactWidth && styles.titleIndent]}>
          <Text color={hasFailed ? 'error' : 'secondaryText'}>
            {t(`errors:${lastError}`)}
          </Text>
          <ErrorNotice error={retry.error} />
          <PillRow>
            {hasFailed && (
              <Button
                variant="outline"
                icon="refresh"
                label={t('actions.retry')}
                isBusy={retry.isPending}
                onPress={retry.mutate}
              />
            )}
            <DiscardButton unsyncedItem={unsyncedItem} />
          </PillRow>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  problem: {
    gap: 10,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: 14,
  },
  titleIndent: {paddingLeft: 68},
}));
