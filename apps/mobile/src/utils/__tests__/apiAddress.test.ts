import { readApiAddress } from '../apiAddress';

describe('the API address of a phone build', () => {
  it('is taken without stray spaces or a closing slash', () => {
    expect(readApiAddress(' https://shop.example/ ', true)).toEqual({
      url: 'https://shop.example',
    });
  });

  it('may be plain http only in development', () => {
    expect(readApiAddress('http://192.168.1.20:3000', false).url).toBe('http://192.168.1.20:3000');
    expect(readApiAddress('HTTP://shop.example', true)).toEqual({
      url: '',
      problem: expect.stringContaining('https'),
    });
  });

  it.each([undefined, '', 'shop.example', 'https://', 'ftp://shop.example'])(
    'refuses %j',
    (setting) => {
      expect(readApiAddress(setting, false)).toEqual({
        url: '',
        problem: expect.stringContaining('EXPO_PUBLIC_API_URL'),
      });
    },
  );
});
