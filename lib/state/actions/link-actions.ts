import type { Application } from '@/lib/state/application';
import { showNotice } from '@/lib/state/toasts';

/** Opens `url` in another app, or shows `failureMessage` if none handles it. */
export async function openLink(
  app: Application,
  url: string,
  failureMessage: string,
): Promise<void> {
  // The system may end this process while the other app is in the foreground.
  await app.writeQueue.flush();
  const isOpened = await app.services.linkOpener.openUrl(url);
  if (!isOpened) showNotice(app, failureMessage);
}
