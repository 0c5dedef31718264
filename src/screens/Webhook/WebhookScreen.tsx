import { observer } from 'mobx-react-lite';
import { Banner } from '../../components/Banner';
import { StackHeader } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SkeletonList } from '../../components/Skeleton';
import { StepList } from '../../components/StepList';
import { Typography } from '../../components/Typography';
import { useStores } from '../../hooks/useStores';
import { ReplaceWebhookRow } from './components/ReplaceWebhookRow';
import { WebhookCard } from './components/WebhookCard';
import { WebhookSharingRow } from './components/WebhookSharingRow';

const STEPS = [
  { title: 'Copy your link', subtitle: 'Anyone who has it can wake you' },
  {
    title: 'Paste it into your tool',
    subtitle: 'Wherever it asks for a webhook address',
  },
  {
    title: 'Have it POST a “title” field',
    subtitle:
      'It must be a POST request, not a GET. “message” and “serverName” are optional.',
  },
];

export const WebhookScreen = observer(function WebhookScreen() {
  const { backendChannel, backend } = useStores();
  const { webhookUrl } = backendChannel;
  const isOffline =
    backend.status === 'unreachable' || backend.status === 'rejected';
  return (
    <ScrollScreen header={<StackHeader title="Alert link" />}>
      <Typography color="textSecondary">
        Anything that can send a web request can ring this phone like a raid: a
        server plugin, a home automation or your own script. It needs no Steam
        sign-in.
      </Typography>
      <Section title="Your link">
        {webhookUrl && <WebhookCard webhookUrl={webhookUrl} />}
        {!webhookUrl && !isOffline && <SkeletonList rowCount={2} />}
        {!webhookUrl && isOffline && (
          <Banner
            tone="warning"
            icon="cloud-offline-outline"
            title="Offline"
            message="Your link appears once Breachbell's service can be reached."
          />
        )}
      </Section>
      <WebhookSharingRow />
      <Section title="How to use it">
        <StepList steps={STEPS} />
      </Section>
      <ReplaceWebhookRow />
    </ScrollScreen>
  );
});
