import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import type { MailComposer } from '../services/platformServices';

export function createMailComposer(supportEmail: string | undefined): MailComposer {
  return {
    async composeSupportMail({ subject, body }) {
      if (!(await isAvailableAsync())) return;
      await composeAsync({ recipients: supportEmail ? [supportEmail] : [], subject, body });
    },
  };
}
