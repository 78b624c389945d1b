import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { liveEnvironment, readEnvironment } from '../platform/environment.ts';
import { ok } from './support/client.ts';
import { launchSandbox, runCommand } from './support/command.ts';

test.each(['serve', 'worker', 'tryon', 'admin'])('%s has --help', async (name) => {
  expect(await runCommand([name, '--help'])).toEqual({
    status: 0,
    output: expect.stringContaining(`Usage: ar-clothing ${name}`),
  });
});

test('live mode names every setting that is missing or wrong', async () => {
  const env = { PUBLIC_URL: 'http://shop.example.com', SHOP_TIME_ZONE: 'Lahore', MEDIA_DIR: '' };
  const { status, output } = await runCommand(['serve'], env);
  expect(status).toBe(1);
  for (const fault of [
    'DATABASE_URL is required',
    'MEDIA_DIR is required',
    'SAFEPAY_WEBHOOK_SECRET is required',
    'PUBLIC_URL must look like https://',
    'SHOP_TIME_ZONE must be a time zone',
  ]) {
    expect(output).toContain(fault);
  }
});

test('the example settings mention every setting, and lack only the keys', async () => {
  const example = await readFile(new URL('../../../../.env.example', import.meta.url), 'utf8');
  const keys = { SAFEPAY_API_KEY: 'a', SAFEPAY_SECRET_KEY: 'b', SAFEPAY_WEBHOOK_SECRET: 'c' };
  expect(readEnvironment(liveEnvironment, { ...parseEnv(example), ...keys }).PORT).toBe(3000);
  // A key that anyone can read in the example must never be able to sign a webhook.
  expect(() => readEnvironment(liveEnvironment, parseEnv(example))).toThrow('WEBHOOK_SECRET');
  const names = Object.keys(liveEnvironment.shape);
  expect(names.filter((name) => !example.includes(`${name}=`))).toEqual([]);
});

test('a sandbox is refused in production', async () => {
  expect(await runCommand(['serve', '--sandbox', '--memory'], { NODE_ENV: 'production' })).toEqual({
    status: 1,
    output: expect.stringContaining('refused under NODE_ENV=production'),
  });
});

test('a data folder takes one sandbox at a time, and outlives a killed one', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'ar-test-'));
  const flags = ['--data', join(folder, 'not', 'yet', 'there')];
  let sandbox = await launchSandbox(flags);
  onTestFinished(async () => {
    await sandbox.stop();
    await rm(folder, { recursive: true });
  });
  const customer = await sandbox.signUp('customer');

  const second = await runCommand(['serve', '--sandbox', '--port', '0', ...flags]);
  expect(second).toEqual({
    status: 1,
    output: expect.stringContaining('Another sandbox is using'),
  });

  await sandbox.stop('SIGKILL');
  sandbox = await launchSandbox(flags);
  expect(await ok(sandbox.withSession(customer).get('/me'))).toEqual(customer.user);
});

test('the demo starts, with its pictures, over a database that was left half unpacked', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'ar-test-'));
  await mkdir(join(folder, 'database'));
  await writeFile(join(folder, 'database', 'PG_VERSION'), '');
  await writeFile(join(folder, 'database.unfinished'), '');
  const sandbox = await launchSandbox(['--demo', '--data', folder]);
  onTestFinished(async () => {
    await sandbox.stop();
    await rm(folder, { recursive: true });
  });
  const [{ photos, tryOnImageUrl }] = (await ok(sandbox.nobody.get('/products'))).items;
  const formats = [];
  for (const path of [...photos, tryOnImageUrl, `${photos[0]}?size=thumb`]) {
    formats.push((await sharp(await ok(sandbox.nobody.get(path))).metadata()).format);
  }
  expect(formats).toEqual(['jpeg', 'jpeg', 'png', 'webp']);
});

test('a sandbox serves the app and its API page, and keeps its controls from other host names', async () => {
  const sandbox = await launchSandbox();
  onTestFinished(() => sandbox.stop());
  expect(await ok(sandbox.nobody.get('/'))).toContain('<title>Ar Clothing</title>');
  const { paths } = await ok(sandbox.nobody.get('/docs/json'));
  expect(Object.keys(paths)).toEqual(expect.arrayContaining(['/tryon', '/checkout', '/me']));

  const statusUnder = (host) =>
    new Promise((resolve) =>
      get(`${sandbox.url}/sandbox/mail`, { headers: { host } }, (r) =>
        resolve(r.resume().statusCode),
      ),
    );
  expect([await statusUnder('localhost'), await statusUnder('tunnel.example')]).toEqual([200, 404]);

  const taken = ['serve', '--sandbox', '--memory', '--port', new URL(sandbox.url).port];
  expect((await runCommand(taken)).output).toContain('Choose another port');
});
