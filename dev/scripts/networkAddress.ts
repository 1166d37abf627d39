import type { NetworkInterfaceInfo } from 'node:os';

const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|virbr|vbox|vmnet|utun|tun|tailscale)/;

/** Returns the IPv4 address at which a phone on the same network can reach this machine. */
export function selectNetworkAddress(interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>): string {
  const physicalAddress = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return physicalAddress?.address ?? '127.0.0.1';
}
