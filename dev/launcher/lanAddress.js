import { UsageError } from './runCommandLine.js';

// Containers, virtual machines and VPNs, which a phone on the Wi-Fi cannot reach.
const VIRTUAL_INTERFACE_PATTERN =
  /^(br-|bridge|docker|tailscale|tun|utun|vboxnet|veth|virbr|vmnet|wg)/;

/** `networkInterfaces` is the result of `os.networkInterfaces()`. */
export function findLanAddress(networkInterfaces) {
  const entry = Object.entries(networkInterfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!entry) {
    throw new UsageError('No network was found. Join a Wi-Fi or run: npm run dev -- --localhost');
  }
  return entry.address;
}
