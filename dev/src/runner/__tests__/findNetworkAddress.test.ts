import type { NetworkInterfaceInfo } from 'node:os';
import { describe, expect, it } from 'vitest';
import { findNetworkAddress } from '../findNetworkAddress';

function createInterface(address: string, internal = false): NetworkInterfaceInfo[] {
  return [{ address, internal, family: 'IPv4', netmask: '', mac: '', cidr: null }];
}

const lo = createInterface('127.0.0.1', true);

describe('findNetworkAddress', () => {
  it('skips loopback and container interfaces', () => {
    const interfaces = {
      lo,
      docker0: createInterface('172.17.0.1'),
      wlan0: createInterface('192.168.1.20'),
    };

    expect(findNetworkAddress(interfaces)).toBe('192.168.1.20');
  });

  it('is localhost without a network', () => {
    expect(findNetworkAddress({ lo })).toBe('localhost');
  });
});
