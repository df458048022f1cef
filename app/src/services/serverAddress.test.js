import { parseServerAddress } from './serverAddress';

test.each([
  ['https://station.example.com/', 'https://station.example.com'],
  ['station.example.com/fuel/', 'https://station.example.com/fuel'],
  [' 192.168.1.20:8080 ', 'http://192.168.1.20:8080'],
  ['١٩٢.١٦٨.١.٢٠', 'http://192.168.1.20'],
  ['https://192.168.1.20', 'https://192.168.1.20'],
  ['http://10.0.2.2:3000', 'http://10.0.2.2:3000'],
  ['http://172.16.0.1', 'http://172.16.0.1'],
  ['http://172.31.255.1', 'http://172.31.255.1'],
  ['http://127.0.0.1:4000', 'http://127.0.0.1:4000'],
  ['localhost:4000', 'http://localhost:4000'],
  ['http://office.local', 'http://office.local'],
  ['http://[::1]:4000', 'http://[::1]:4000'],
  ['http://[fd12::1]', 'http://[fd12::1]'],
])('%s is the server at %s', (typed, url) => {
  expect(parseServerAddress(typed)).toBe(url);
});

test.each([
  ['  ', 'required'],
  ['my server', 'notAnAddress'],
  ['https://', 'notAnAddress'],
  ['ftp://192.168.1.20', 'notAnAddress'],
  ['192.168.1.20:port', 'notAnAddress'],
  ['https://station.example.com/?page=1', 'notAnAddress'],
  ['http://192.168.1.20@example.com', 'notAnAddress'],
  ['http://station.example.com', 'httpsRequired'],
  ['http://203.0.113.7', 'httpsRequired'],
  ['http://172.15.0.1', 'httpsRequired'],
  ['http://172.32.0.1', 'httpsRequired'],
  ['http://192.168.1.20.example.com', 'httpsRequired'],
  ['http://localhost.example.com', 'httpsRequired'],
  ['http://[2001:db8::1]', 'httpsRequired'],
])('"%s" is refused with %s', (typed, code) => {
  expect(() => parseServerAddress(typed)).toThrow(expect.objectContaining({ code }));
});
