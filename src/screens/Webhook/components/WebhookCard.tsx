import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Typography } from '../../../components/Typography';
import { useRequest } from '../../../hooks/useRequest';
import { useStores } from '../../../hooks/useStores';

export function WebhookCard({ webhookUrl }: { webhookUrl: string }) {
  const { backendChannel, services, ui } = useStores();
  const { runRequest, isPending, errorMessage } = useRequest();

  function copyUrl(): void {
    services.system.copyText(webhookUrl);
    ui.showToast('Link copied');
  }

  return (
    <Card>
      <Typography selectable variant="captionStrong">
        {webhookUrl}
      </Typography>
      <ErrorBanner message={errorMessage} />
      <ButtonRow>
        <Button
          label="Send a test"
          variant="secondary"
          isBusy={isPending}
          onPress={() => runRequest(() => backendChannel.sendTestAlarm())}
        />
        <Button label="Copy link" icon="copy-outline" onPress={copyUrl} />
      </ButtonRow>
    </Card>
  );
}
