import { expect } from './fixtures';
import { signIn } from '../../e2e/support/accounts';
import type { AppDriver } from '../../e2e/support/appDriver';

export async function signInWithoutToast(app: AppDriver, email: string): Promise<void> {
  await signIn(app, email);
  // `toBeHidden` would also pass before the toast has faded in.
  await expect(app.page.getByText(/^Signed in as/)).toHaveCount(0);
}
