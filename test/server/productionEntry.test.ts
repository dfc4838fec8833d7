import { stayOnLoopback } from '../../dev/stack/environment';

const CODE_SECRET = 's'.repeat(32);
afterEach(() => jest.restoreAllMocks());

function startWith(settings) {
  stayOnLoopback();
  jest.replaceProperty(process, 'env', { ...process.env, ...settings });
  jest.resetModules();
  const functions = jest.requireActual('@functions/index');
  return { functions, call: (name, data = {}) => functions[name].run({ data, rawRequest: { ips: [] } }) };
}

test('every function is in Seoul, capped, and given both secrets', () => {
  for (const { __endpoint } of Object.values(startWith({}).functions)) {
    expect(__endpoint).toMatchObject({
      region: ['asia-northeast3'],
      maxInstances: 10,
      secretEnvironmentVariables: [{ key: 'CODE_SECRET' }, { key: 'KAKAOPAY_SECRET_KEY' }],
    });
  }
});

test('no call is answered while a setting is missing', async () => {
  await expect(startWith({}).call('describeService')).rejects.toThrow('CODE_SECRET is missing');
});

test('as it ships, it offers no online payment and no sign-in, and logs why', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation();
  const { call } = startWith({ CODE_SECRET, KAKAOPAY_SECRET_KEY: 'none', KAKAOPAY_CID: '' });
  expect(await call('describeService')).toMatchObject({ providers: [] });
  await expect(call('requestCode', { phone: '010-0000-0001' })).rejects.toThrow('sms-unavailable');
  expect(JSON.parse(logged.mock.calls[0][0])).toEqual({
    severity: 'ERROR',
    message: expect.stringContaining('no SMS sender'),
  });
});

test('KakaoPay is offered once it has a merchant code and a key', async () => {
  const { call } = startWith({ CODE_SECRET, KAKAOPAY_SECRET_KEY: 'key', KAKAOPAY_CID: 'cid' });
  expect(await call('describeService')).toMatchObject({ providers: ['kakaopay'] });
});
