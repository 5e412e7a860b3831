import { expect } from '@playwright/test';

import { INBOX_URL } from './environment';

interface Mail {
  subject: string;
  text: string;
}

async function listMails(address: string): Promise<Mail[]> {
  const query = new URLSearchParams({ 'headers.to': address.toLowerCase() });
  return (await fetch(`${INBOX_URL}/email?${query}`)).json();
}

/** Runs `action` and returns the mail that it sends to `address`. */
export async function receiveMail(address: string, action: () => Promise<unknown>): Promise<Mail> {
  const previousCount = (await listMails(address)).length;
  await action();
  await expect.poll(async () => (await listMails(address)).length).toBeGreaterThan(previousCount);
  return (await listMails(address))[previousCount];
}

export async function receiveCode(email: string, action: () => Promise<unknown>): Promise<string> {
  const { subject } = await receiveMail(email, action);
  return subject.split(' ')[0];
}
