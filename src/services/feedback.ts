import type { Services } from './services';
import { i18n } from '../i18n';

const DRAFT_KEY = 'feedbackDraft';

export async function readFeedbackDraft({ flags }: Services): Promise<string> {
  return (await flags.getItem(DRAFT_KEY)) ?? '';
}

export function saveFeedbackDraft({ flags, crashReporter }: Services, draft: string): void {
  flags.setItem(DRAFT_KEY, draft).catch(crashReporter.reportError);
}

/**
 * Posts `message`, then opens the mail composer whatever the result. Only the post confirms
 * delivery and clears the draft, because Android's composer always reports success.
 */
export async function sendFeedback(services: Services, message: string): Promise<void> {
  const { api, mail, device, crashReporter } = services;
  const { appVersion } = device;
  try {
    await api.sendFeedback({ message, appVersion });
    saveFeedbackDraft(services, '');
  } finally {
    const subject = i18n.t('feedback.mailSubject');
    const body = `${message}\n\n${i18n.t('feedback.mailSignature', { appVersion })}`;
    mail.composeSupportMail({ subject, body }).catch(crashReporter.reportError);
  }
}
