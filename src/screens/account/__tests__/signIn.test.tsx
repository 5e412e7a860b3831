import { act, fireEvent, screen } from '@testing-library/react-native';

import { FAKE_SIGN_IN_CODE } from '../../../../dev/fakeServer/accounts';
import { advanceTime, openRunDetail, pressButton } from '../../../../dev/testing/interactions';
import { buildNewRun } from '../../../../dev/testing/newRuns';
import type { TestApp } from '../../../../dev/testing/renderApp';
import { renderAppWithRuns } from '../../../../dev/testing/renderAppWithRuns';
import { setOnline } from '../../../../dev/testing/uploadHarness';

let app: TestApp;

beforeEach(async () => {
  app = await renderAppWithRuns(buildNewRun('Run A'));
  app.server.addRider('Known');
  await openRunDetail('Run A');
  await pressButton('Sign in to upload');
});

async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

async function submitEmail(email = 'known@example.com') {
  await enterText('Email address', email);
  await pressButton('Send code');
}

describe('email', () => {
  it('rejects an invalid address at the field', async () => {
    await submitEmail('known@example');

    expect(screen.getByText('Enter a valid email address.')).toBeOnTheScreen();
  });

  it('names the cause when the request fails', async () => {
    act(() => setOnline(app, false));

    await submitEmail();

    expect(await screen.findByText(/^Couldn’t connect/)).toBeOnTheScreen();
  });

  it('keeps the address for a correction', async () => {
    await submitEmail('knwon@example.com');

    await pressButton('Change email');

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('knwon@example.com');
  });
});

describe('code', () => {
  it('returns a known rider to the run', async () => {
    await submitEmail(' Known@example.com ');

    await enterText('Sign-in code', FAKE_SIGN_IN_CODE);

    expect(await screen.findByRole('button', { name: 'Upload' })).toBeOnTheScreen();
  });

  it.each(['123 456', '123456 expires in 10 minutes'])('accepts the paste "%s"', async (text) => {
    await submitEmail();

    await enterText('Sign-in code', text);

    expect(await screen.findByText('Signed in as Known.')).toBeOnTheScreen();
  });

  it('clears an incorrect code and shows the error', async () => {
    await submitEmail();

    await enterText('Sign-in code', '000000');

    expect(await screen.findByText(/^That code isn't right/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  });

  it('keeps the code after a connection failure', async () => {
    await submitEmail();
    app.server.setFailure('timeout');
    await enterText('Sign-in code', FAKE_SIGN_IN_CODE);
    app.server.setFailure(null);

    await pressButton('Verify code');

    expect(await screen.findByText('Signed in as Known.')).toBeOnTheScreen();
  });

  it('counts down to the next code', async () => {
    await submitEmail();

    await advanceTime(10_000);

    expect(screen.getByText('New code in 0:20')).toBeOnTheScreen();
    expect(screen.queryByText('Send a new code')).toBeNull();
  });

  it('replaces an expired code', async () => {
    await submitEmail();
    app.server.state.emailsWithCode.clear();
    await enterText('Sign-in code', FAKE_SIGN_IN_CODE);
    await screen.findByText(/^That code has expired/);
    await advanceTime(30_000);

    await pressButton('Send a new code');
    await enterText('Sign-in code', FAKE_SIGN_IN_CODE);

    expect(await screen.findByText('Signed in as Known.')).toBeOnTheScreen();
  });
});

describe('display name', () => {
  beforeEach(async () => {
    await submitEmail('new@example.com');
    await enterText('Sign-in code', FAKE_SIGN_IN_CODE);
  });

  it('returns a new rider to the run after they choose one', async () => {
    await enterText('Display name', 'New Rider');

    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'Upload' })).toBeOnTheScreen();
    expect(screen.getByText('Signed in as New Rider.')).toBeOnTheScreen();
  });

  it('rejects 1 character at the field', async () => {
    await enterText('Display name', 'N');

    await pressButton('Continue');

    expect(screen.getByText('Use 2 to 30 characters.')).toBeOnTheScreen();
  });

  it('asks again at the next upload when the rider leaves', async () => {
    await pressButton('Back');

    await pressButton('Upload');

    expect(await screen.findByLabelText('Display name')).toBeOnTheScreen();
  });
});
