import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, CHANNEL_ICONS, Icon, Text} from '../../components';
import {useFacility} from '../../context/FacilityContext';
import {getLocalDate} from '../../domain/dates';
import {useFormatters} from '../../hooks/useFormatters';
import {useToday} from '../../hooks/useToday';
import type {LotDetail} from '../../services/database/queries/lotDetail';
import {makeStyles, type ColorName} from '../../theme';
import type {NotificationLog} from '../../types/entities';
import {UndeliveredNotice} from './UndeliveredNotice';

const STATUS_COLORS = {
  queued: 'secondaryText',
  sent: 'success',
  failed: 'error',
  cancelled: 'secondaryText',
} satisfies Record<string, ColorName>;

function getDisplayStatus(log: NotificationLog): keyof typeof STATUS_COLORS {
  return log.error === 'cancelled' ? 'cancelled' : log.status;
}

function describeAttempts(
  log: NotificationLog,
  t: TFunction<['messages', 'common']>,
): string | null {
  const count = log.attemptCount;
  switch (getDisplayStatus(log)) {
    case 'queued':
      if (log.changeSequence === null) {
        return t('awaitingSync');
      }
      return count > 1 ? t('retrying', {attemptCount: count}) : null;
    case 'sent':
      return count > 1 ? t('sentAfter', {attemptCount: count}) : null;
    case 'failed':
      return count > 0 ? t('failedAfter', {count}) : t('failed');
    case 'cancelled':
      return t('causes.cancelled');
  }
}

function MessageRow({log}: {log: NotificationLog}) {
  const {t} = useTranslation(['messages', 'common']);
  const styles = useStyles();
  const {timeZone} = useFacility();
  const {formatTime, formatDayAndTime} = useFormatters();
  const isToday = useToday() === getLocalDate(log.at, timeZone);
  const time = isToday ? formatTime(log.at) : formatDayAndTime(log.at);
  const status = getDisplayStatus(log);
  const attemptsText = describeAttempts(log, t);

  return (
    <View role="listitem" accessible style={styles.row}>
      <Icon
        name={CHANNEL_ICONS[log.channel]}
        size={20}
        color={STATUS_COLORS[status]}
      />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text style={styles.titlePart}>
            {`${t(`common:stages.${log.stage}`)} · ${t(`common:channels.${log.channel}`)}`}
          </Text>
          <Text
            variant="caption"
            color="secondaryText"
            style={styles.titlePart}>
            {status === 'failed' ? time : t(`statuses.${status}`, {time})}
          </Text>
        </View>
        {attemptsText !== null && (
          <Text
            variant="small"
            color={status === 'failed' ? 'error' : 'secondaryText'}>
            {attemptsText}
          </Text>
        )}
      </View>
    </View>
  );
}

export function MessagesCard({detail}: {detail: LotDetail}) {
  const {lot, customer, notificationLogs} = detail;
  const {t} = useTranslation('messages');
  const styles = useStyles();
  const [newestLog] = notificationLogs;

  if (!newestLog) {
    return (
      <Card title={t('title')} style={styles.card}>
        <Text color="secondaryText">{t('empty')}</Text>
      </Card>
    );
  }
  return (
    <Card title={t('title')} style={styles.card}>
      {lot.isUndelivered && (
        <UndeliveredNotice log={newestLog} customer={customer} />
      )}
      <View role="list" aria-label={t('title')} style={styles.list}>
        {notificationLogs.map(log => (
          <MessageRow key={log.id} log={log} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  card: {gap: spacing.sm},
  list: {gap: 10},
  row: {flexDirection: 'row', gap: spacing.sm},
  texts: {flex: 1},
  titlePart: {flexShrink: 1},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
