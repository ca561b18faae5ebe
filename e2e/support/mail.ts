import { expect } from '@playwright/test';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { MAIL_DIRECTORY } from './environment';

interface Mail {
  recipient: string;
  subject: string;
  body: string;
}

/** Waits until the server has sent an e-mail to `recipient`, and returns it. */
export async function waitForMail(recipient: string): Promise<Mail> {
  await expect(() => findMail(recipient)).toPass({ timeout: 15_000 });
  return findMail(recipient);
}

function findMail(recipient: string): Mail {
  const mail = (existsSync(MAIL_DIRECTORY) ? readdirSync(MAIL_DIRECTORY) : [])
    .map((name): Mail => JSON.parse(readFileSync(path.join(MAIL_DIRECTORY, name), 'utf8')))
    .find((candidate) => candidate.recipient === recipient);
  if (!mail) throw new Error(`No e-mail was sent to ${recipient}.`);
  return mail;
}
