import { Banner } from './Banner';

export function SquadVisibilityBanner() {
  return (
    <Banner
      tone="neutral"
      icon="eye-outline"
      title="What the squad sees"
      message="Your name, whether your phone is connected and would ring, the servers you share and their “Wakes me” alarms, your answers, and markers you choose to share. Never your Steam ID, other servers or History."
    />
  );
}
