import type { GeocodedNames, Position } from '../src/location/types';

type SampleLocation = {
  label: string;
  position: Position | 'pending' | 'failure';
  names?: Partial<GeocodedNames>;
};

const SAMPLE_LOCATIONS = {
  pokhara: {
    label: 'Pokhara, Kaski',
    position: { latitude: 28.20961, longitude: 83.98563, accuracyMeters: 12 },
    names: { region: 'Gandaki Province', subregion: 'Kaski', city: 'Pokhara' },
  },
  ghandruk: {
    label: 'Ghandruk, Kaski',
    position: { latitude: 28.37612, longitude: 83.80774, accuracyMeters: 20 },
    names: { region: 'Gandaki Province', subregion: 'Kaski', city: 'Ghandruk' },
  },
  simikot: {
    label: 'Simikot, Humla',
    position: { latitude: 29.97081, longitude: 81.81902, accuracyMeters: 15 },
  },
  park: {
    label: 'Chitwan National Park',
    position: { latitude: 27.51, longitude: 84.33, accuracyMeters: 15 },
  },
  approximate: {
    label: 'Kathmandu, within 3 km',
    position: { latitude: 27.735, longitude: 85.32, accuracyMeters: 3000 },
  },
  abroad: {
    label: 'Delhi, India',
    position: { latitude: 28.6139, longitude: 77.209, accuracyMeters: 10 },
  },
  pending: { label: 'Never answers', position: 'pending' },
  failure: { label: 'No fix', position: 'failure' },
} satisfies Record<string, SampleLocation>;

const PERMISSION_OPTIONS = { granted: 'Granted', denied: 'Denied', blocked: 'Denied for good' };

/** Each control of the panel, with its options by value. The first option is the default. */
export const CONTROL_DEFINITIONS = {
  network: {
    label: 'Network',
    options: { wifi: 'Wi-Fi', cellular: 'Mobile data', offline: 'Offline' },
  },
  location: {
    label: 'Position',
    options: Object.fromEntries(
      Object.entries(SAMPLE_LOCATIONS).map(([id, { label }]) => [id, label]),
    ) as Record<keyof typeof SAMPLE_LOCATIONS, string>,
  },
  locationPermission: { label: 'Location permission', options: PERMISSION_OPTIONS },
  photoPermission: { label: 'Camera and photo permission', options: PERMISSION_OPTIONS },
  calls: { label: 'Calls', options: { available: 'Work', unavailable: 'Not possible' } },
  textSize: { label: 'Text size', options: { normal: '100%', double: '200%' } },
  fault: {
    label: 'Fault',
    options: { none: 'None', storage: 'Storage fails', render: 'The contact form crashes' },
  },
};

export type ControlName = keyof typeof CONTROL_DEFINITIONS;

export type Controls = {
  [Name in ControlName]: keyof (typeof CONTROL_DEFINITIONS)[Name]['options'];
};

/** What the stand-ins report in place of leaving the browser. */
export type OutputName = 'dialled' | 'opened' | 'shared' | 'copied';

/** The panel and the app run in different documents, so they share their state in localStorage. */
export function getStorageKey(name: ControlName | OutputName | 'apiUrl'): string {
  return `preview.${name}`;
}

export function readControl<Name extends ControlName>(name: Name): Controls[Name] {
  const values = Object.keys(CONTROL_DEFINITIONS[name].options);
  const storedValue = localStorage.getItem(getStorageKey(name));
  return (values.find((value) => value === storedValue) ?? values[0]) as Controls[Name];
}

export function readSampleLocation(): SampleLocation {
  return SAMPLE_LOCATIONS[readControl('location')];
}
