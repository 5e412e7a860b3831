import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import { createMailComposer } from '../mailComposer';

jest.mock('expo-mail-composer');

const MAIL = { subject: 'Feedback', body: 'Message' };
const mailComposer = createMailComposer('support@example.com');

beforeEach(() => jest.resetAllMocks());

describe('composeSupportMail', () => {
  it('addresses the mail to the support address', async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(true);

    await mailComposer.composeSupportMail(MAIL);

    expect(composeAsync).toHaveBeenCalledWith({ ...MAIL, recipients: ['support@example.com'] });
  });

  it('skips the composer on a phone without a mail account', async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(false);

    await mailComposer.composeSupportMail(MAIL);

    expect(composeAsync).not.toHaveBeenCalled();
  });
});
