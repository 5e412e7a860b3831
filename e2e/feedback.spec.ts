import { expect, test } from './support/fixtures';
import { receiveMail } from './support/inbox';

const MESSAGE = 'The <b>“Ride all day”</b> switch & the gauge are great 🛹';

test('feedback from a signed-out rider reaches the support inbox', async ({ app }) => {
  await app.pressButton('Settings');
  await app.pressButton('Send Feedback');
  await app.getControl('textbox', 'Your message').fill(MESSAGE);

  const mail = await receiveMail('support@example.com', () => app.pressButton('Send'));

  expect(mail.text).toContain(MESSAGE);
  await expect(app.getText('Your feedback reached us.')).toBeVisible();
});
