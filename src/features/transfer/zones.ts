import type { Option } from '@/ui/overlay/dialogs';

/** Hermes cannot list the zones that it knows, so these stand for each set of clocks in wide use, west to east. */
const ZONES = (
  'Pacific/Honolulu America/Anchorage America/Los_Angeles America/Denver America/Phoenix America/Chicago ' +
  'America/Mexico_City America/New_York America/Bogota America/Halifax America/Santiago America/Sao_Paulo UTC ' +
  'Europe/London Europe/Berlin Africa/Lagos Europe/Athens Africa/Johannesburg Europe/Istanbul Asia/Dubai ' +
  'Asia/Karachi Asia/Kolkata Asia/Bangkok Asia/Singapore Asia/Tokyo Australia/Adelaide Australia/Brisbane ' +
  'Australia/Sydney Pacific/Auckland'
).split(' ');

export const ZONE_OPTIONS: Option<string | null>[] = [
  { value: null, label: 'Same as this device' },
  ...ZONES.map((zone) => ({ value: zone, label: zone.slice(zone.indexOf('/') + 1).replace('_', ' ') })),
];
