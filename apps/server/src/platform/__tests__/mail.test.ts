import { expect, onTestFinished, test } from 'vitest';
import { startMailServer } from '../../__tests__/support/mail-server.ts';
import { createLog } from '../log.ts';
import { smtpOptions, smtpSender } from '../mail.ts';

const MAIL = { to: 'customer@example.com', subject: 'Hello', text: 'A secret link' };

async function mailServer(options) {
  const server = await startMailServer(options);
  onTestFinished(server.close);
  const send = (settings) =>
    smtpSender(
      { ...smtpOptions(server.url), ...settings, url: server.url },
      'shop@example.com',
      createLog('silent'),
    )(MAIL);
  return { ...server, send };
}

test('under the settings for another machine, nothing is sent without TLS', async () => {
  const { mails, send } = await mailServer();
  await expect(send(smtpOptions('smtp://mail.example.com'))).rejects.toMatchObject({
    code: 'ETLS',
  });
  expect(mails).toEqual([]);
});

test('a mail that was taken and never confirmed does not fail its job, which would send it again', async () => {
  const { mails, send } = await mailServer({ answer: () => undefined });
  await send({ socketTimeout: 1500 });
  expect(mails).toHaveLength(1);
});

test('a mail that was put off, or found no server, fails its job', async () => {
  const later = Object.assign(new Error('Try later'), { responseCode: 451 });
  const { send, close } = await mailServer({ answer: (done) => done(later) });
  await expect(send()).rejects.toThrow('Try later');
  await close();
  await expect(send()).rejects.toThrow('ECONNREFUSED');
});
