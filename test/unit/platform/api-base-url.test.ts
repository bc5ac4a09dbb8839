import { parseApiBaseUrl } from '@/core/platform/api-base-url';

test('removes the trailing slash', () => {
  expect(parseApiBaseUrl('https://api.example.com/', false)).toBe('https://api.example.com');
});

test('accepts http: in a development build', () => {
  expect(parseApiBaseUrl('http://192.168.1.20:8000', true)).toBe('http://192.168.1.20:8000');
});

test.each(['http://api.example.com', 'api.example.com', 'https://', '', undefined])(
  'refuses %p in a release build',
  (url) => {
    expect(() => parseApiBaseUrl(url, false)).toThrow('EXPO_PUBLIC_API_URL must be an https: URL');
  },
);
