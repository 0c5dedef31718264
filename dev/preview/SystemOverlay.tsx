import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { joinParts } from '../../src/utils/formatText';
import type { AppNotification } from '../../src/types/notification';
import type { FakePhone } from '../standIns/FakePhone';

const HEADS_UP_DURATION_MS = 4_000;

interface NotificationProps {
  phone: FakePhone;
  notification: AppNotification;
}

function NotificationCard({ phone, notification }: NotificationProps) {
  const { title, body, subtitle, actions = [] } = notification;
  const { notifier } = phone;
  const openApp = () => {
    phone.updateSettings({ isForeground: true });
    return notifier.sendInteraction(notification, 'press');
  };
  return (
    <section className="notification" aria-label="Notification">
      <button onClick={openApp}>
        <small>{joinParts('Breachbell', subtitle)}</small>
        <strong>{title}</strong>
        {body}
      </button>
      <button
        className="dismiss"
        aria-label="Dismiss notification"
        onClick={() => notifier.sendInteraction(notification, 'dismiss')}
      >
        ×
      </button>
      {actions.map(({ id, label }) => (
        <button
          key={id}
          className="action"
          onClick={() => notifier.sendInteraction(notification, id)}
        >
          {label}
        </button>
      ))}
    </section>
  );
}

function HeadsUpNotification(props: NotificationProps) {
  const [isVisible, setIsVisible] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(false), HEADS_UP_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isVisible && (
      <div className="heads-up">
        <NotificationCard {...props} />
      </div>
    )
  );
}

/** Draws what a phone draws over the app: notifications and the lock screen. */
export const SystemOverlay = observer(function SystemOverlay({
  phone,
}: {
  phone: FakePhone;
}) {
  const { visibleNotifications, displayedNotifications } = phone.notifier;
  // An update replaces the visible notification and keeps its ID.
  const latestNotification = visibleNotifications.find(
    ({ id }) => id === displayedNotifications.at(-1)?.id,
  );
  if (phone.settings.isForeground) {
    return (
      latestNotification && (
        <HeadsUpNotification
          key={displayedNotifications.length}
          phone={phone}
          notification={latestNotification}
        />
      )
    );
  }
  return (
    <div className="lock-screen">
      <p>Breachbell is in the background</p>
      {[...visibleNotifications].reverse().map((notification) => (
        <NotificationCard
          key={notification.id}
          phone={phone}
          notification={notification}
        />
      ))}
    </div>
  );
});
