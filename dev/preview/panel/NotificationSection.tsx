import {useSyncExternalStore} from 'react';
import type {FakeNotifications} from '../../../test/fakes/FakeNotifications';
import {RecordSection} from './RecordSection';

export function NotificationSection({
  notifications,
}: {
  notifications: FakeNotifications;
}) {
  const {displayEvents, displayedNotifications} = notifications;
  useSyncExternalStore(
    displayEvents.subscribe,
    () => displayedNotifications.length,
  );
  return (
    <RecordSection
      title="Notifications"
      emptyText="A signed-in customer's alerts appear here."
      records={displayedNotifications}
      renderRecord={({title, body, lotId}) => (
        <button
          className="notification"
          onClick={() => notifications.tapNotification(lotId)}>
          <strong>{title}</strong>
          <span>{body}</span>
        </button>
      )}
    />
  );
}
