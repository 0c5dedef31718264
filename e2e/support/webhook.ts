/** Returns the response's HTTP status. */
export async function postWebhookAlarm(webhookUrl, title) {
  const body = new URLSearchParams({ title });
  return (await fetch(webhookUrl, { method: 'POST', body })).status;
}
