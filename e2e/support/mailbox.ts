import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ReceivedEmail } from '../../dev/runner/mail-sink';

// Files carry the emails from the SMTP sink to Playwright's worker processes.
function getMailboxPath(mailDirectory: string, recipient: string): string {
  return path.join(mailDirectory, `${encodeURIComponent(recipient.toLowerCase())}.jsonl`);
}

export function storeEmail(mailDirectory: string, email: ReceivedEmail): void {
  appendFileSync(getMailboxPath(mailDirectory, email.recipient), `${JSON.stringify(email)}\n`);
}

function listEmails(mailDirectory: string, recipient: string): ReceivedEmail[] {
  const mailboxPath = getMailboxPath(mailDirectory, recipient);
  if (!existsSync(mailboxPath)) return [];
  const lines = readFileSync(mailboxPath, 'utf8').trim().split('\n');
  return lines.map((line) => JSON.parse(line));
}

/** The server sends the email before it answers the code request, so no polling is needed. */
export function readSignInCode(mailDirectory: string, recipient: string): string {
  const subject = listEmails(mailDirectory, recipient).at(-1)?.subject;
  const code = subject?.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`No sign-in code was sent to recipient=${recipient}.`);
  return code;
}
