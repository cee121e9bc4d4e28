import { networkInterfaces } from 'node:os';

/** Container, virtual machine and VPN interfaces, which a phone on the Wi-Fi cannot reach. */
const VIRTUAL_INTERFACE_NAME = /^(docker|br-|bridge|veth|virbr|vmnet|vbox|u?tun|tailscale|wg)/i;

/** Returns this machine's IPv4 address on the local network, or `localhost` when offline. */
export function findNetworkAddress(interfaces = networkInterfaces()): string {
  const networkInterface = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_NAME.test(name))
    .flatMap(([, addresses = []]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return networkInterface?.address ?? 'localhost';
}
