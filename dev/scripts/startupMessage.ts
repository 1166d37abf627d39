import QRCode from 'qrcode';

import type { Ports } from './ports';

/** Expo prints its own QR code only when it has the terminal to itself. */
export async function createStartupMessage(
  ports: Ports,
  networkAddress: string,
  usesSampleData: boolean,
): Promise<string> {
  const bundlerUrl = `http://${networkAddress}:${ports.PHONE_PORT}`;
  // expo-dev-client registers the scheme exp+<slug>.
  const phoneUrl = `exp+kazeyomi://expo-development-client/?url=${encodeURIComponent(bundlerUrl)}`;
  return [
    '',
    await QRCode.toString(phoneUrl, { type: 'terminal', small: true, errorCorrectionLevel: 'L' }),
    `Phone    Scan the code to open ${bundlerUrl} in a development build`,
    `Preview  http://localhost:${ports.PREVIEW_PORT}`,
    `Admin    http://localhost:${ports.API_PORT}/admin/`,
    `Weather  ${usesSampleData ? 'Sample data from the stand-in' : 'From the configured sources'}`,
    '',
    'Ctrl-C stops everything.',
    '',
  ].join('\n');
}
