import { Banner } from './Banner';

export function ErrorBanner({ message }: { message: string | null }) {
  return (
    message !== null && (
      <Banner tone="danger" icon="alert-circle-outline" title={message} />
    )
  );
}
