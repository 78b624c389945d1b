import { afterAll, describe, expect, test } from 'vitest';
import { createLog } from '../../platform/log.ts';
import { smtpOptions, smtpSender } from '../../platform/mail.ts';
import { startMailServer } from '../support/mail-server.ts';

const standIn = await startMailServer({
  disabledCommands: ['STARTTLS'],
  onAuth: ({ username, password }, _session, done) =>
    password === 'p@ss/word' ? done(null, { user: username }) : done(new Error('Wrong password')),
});
afterAll(standIn.close);

const { CONTRACT_SMTP_URL, CONTRACT_MAIL_FROM, CONTRACT_MAIL_TO } = process.env;
const SERVERS = {
  'the stand-in': {
    url: standIn.url.replace('//', '//shop:p%40ss%2Fword@'),
    from: 'shop@example.com',
    to: 'customer@example.com',
  },
  'the real server': { url: CONTRACT_SMTP_URL, from: CONTRACT_MAIL_FROM, to: CONTRACT_MAIL_TO },
};

for (const [name, { url, from, to }] of Object.entries(SERVERS)) {
  describe.runIf(url)(`SMTP: ${name}`, () => {
    async function send(address) {
      const unconfirmed = [];
      const log = createLog('error', { write: (line) => unconfirmed.push(line) });
      const text = `A test of the shop's mail, with a long link:\n\nhttps://shop.example.com/auth/reset#token=${'x'.repeat(43)}`;
      await smtpSender(smtpOptions(address), from, log)({ to, subject: 'Ar Clothing test', text });
      return unconfirmed;
    }

    test('it signs us in, and confirms a mail from our address', async () => {
      expect(await send(url)).toEqual([]);
    });

    test('it refuses a wrong password before any mail is sent', async () => {
      const wrong = Object.assign(new URL(url), { password: 'wrong' });
      await expect(send(wrong.href)).rejects.toMatchObject({ code: 'EAUTH' });
    });
  });
}
