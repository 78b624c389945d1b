import { mkdir, mkdtemp, readFile, rm, utimes, writeFile } from 'node:fs/promises';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { liveEnvironment, readEnvironment } from '../platform/environment.ts';
import { ok } from './support/client.ts';
import { launchSandbox, runCommand } from './support/command.ts';

const preload = (name) => `--import ${new URL(`support/${name}.js`, import.meta.url)}`;

test.each(['serve', 'worker', 'tryon', 'admin'])('%s has --help', async (name) => {
  expect(await runCommand([name, '--help'])).toEqual({
    status: 0,
    output: expect.stringContaining(`Usage: ar-clothing ${name}`),
  });
});

test('live mode names every setting that is missing or wrong', async () => {
  const env = {
    PUBLIC_URL: 'http://shop.example.com',
    SHOP_TIME_ZONE: 'Lahore',
    MEDIA_DIR: '',
    DELIVERY_FEE_MINOR: '2.50',
    SUPPORT_EMAIL: 'help',
    PRIVACY_POLICY_URL: 'javascript:0',
  };
  const { status, output } = await runCommand(['serve'], env);
  expect(status).toBe(1);
  for (const fault of [
    'DATABASE_URL is required',
    'MEDIA_DIR is required',
    'SAFEPAY_WEBHOOK_SECRET is required',
    'PUBLIC_URL must look like https://',
    'SHOP_TIME_ZONE must be a time zone',
    'DELIVERY_FEE_MINOR must be a whole number',
    'SUPPORT_EMAIL must look like',
    'PRIVACY_POLICY_URL must look like https://',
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

test('a data folder takes one sandbox at a time, even a suspended one, and outlives a kill and a full disk', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'ar-test-'));
  const dataDir = join(folder, 'not', 'yet', 'there');
  const flags = ['--data', dataDir];
  const env = {
    NODE_OPTIONS: preload('full-disk'),
    FULL_DISK_FLAG: join(folder, 'full'),
  };
  const ageLock = () => utimes(join(dataDir, 'in-use.lock'), 0, 0);
  let sandbox = await launchSandbox(flags);
  onTestFinished(async () => {
    await sandbox.stop('SIGKILL');
    await rm(folder, { recursive: true });
  });
  const customer = await sandbox.signUp('customer');

  process.kill(sandbox.pid, 'SIGSTOP');
  await ageLock();
  expect(await runCommand(['serve', '--sandbox', '--port', '0', ...flags])).toEqual({
    status: 1,
    output: expect.stringContaining('Another sandbox is using'),
  });

  await sandbox.stop('SIGKILL');
  sandbox = await launchSandbox(flags, { env });
  await writeFile(env.FULL_DISK_FLAG, '');
  await expect(sandbox.signUp('customer')).rejects.toThrow();
  expect(await sandbox.exited).toBe(1);
  expect(sandbox.output()).toMatch(/database has stopped: .*No space left on device/);

  sandbox = await launchSandbox(flags);
  expect(await ok(sandbox.withSession(customer).get('/me'))).toEqual(customer.user);
});

test('the demo starts over a half-unpacked database, with its pictures, and says when try-on is slow', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'ar-test-'));
  await mkdir(join(folder, 'database'));
  await writeFile(join(folder, 'database', 'PG_VERSION'), '');
  await writeFile(join(folder, 'database.unfinished'), '');
  const sandbox = await launchSandbox(['--demo', '--data', folder], {
    env: { NODE_OPTIONS: preload('no-native-runtime') },
  });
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
  expect(sandbox.output()).toMatch(/Try-ons will be slow: .*onnxruntime-node does not load/);
});

test('a sandbox serves the app and its API page, with its settings, and keeps its controls from other host names', async () => {
  const env = {
    DELIVERY_FEE_MINOR: '0',
    PRIVACY_POLICY_URL: 'https://example.com/privacy',
    SUPPORT_EMAIL: 'help@example.com',
  };
  const sandbox = await launchSandbox(['--memory'], { env });
  onTestFinished(() => sandbox.stop());
  expect(await ok(sandbox.nobody.get('/'))).toContain('<title>Ar Clothing</title>');
  const { paths } = await ok(sandbox.nobody.get('/docs/json'));
  expect(Object.keys(paths)).toEqual(expect.arrayContaining(['/tryon', '/checkout', '/me']));

  expect(await ok(sandbox.nobody.get('/config'))).toMatchObject({
    deliveryFeeMinor: 0,
    privacyPolicyUrl: env.PRIVACY_POLICY_URL,
    supportEmail: env.SUPPORT_EMAIL,
  });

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
