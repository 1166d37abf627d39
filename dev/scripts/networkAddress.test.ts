import { selectNetworkAddress } from './networkAddress';

const LOOPBACK = [{ address: '127.0.0.1', family: 'IPv4', internal: true }];

it('selects the IPv4 address of a physical interface', () => {
  const interfaces = {
    lo: LOOPBACK,
    docker0: [{ address: '172.17.0.1', family: 'IPv4', internal: false }],
    wlan0: [
      { address: 'fe80::1', family: 'IPv6', internal: false },
      { address: '192.168.1.20', family: 'IPv4', internal: false },
    ],
  };

  expect(selectNetworkAddress(interfaces)).toBe('192.168.1.20');
});

it('selects loopback when the machine has no network', () => {
  expect(selectNetworkAddress({ lo: LOOPBACK })).toBe('127.0.0.1');
});
