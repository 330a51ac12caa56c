import { getDistance } from 'geolib';
import { create } from 'zustand';

import { Card, Chip, ChipGroup, FieldGroup } from '@/components';
import type {
  Geofence,
  GeofenceEvent,
  Location,
  LocationPermission,
  Position,
} from '@/platform/interfaces/location';

/** school and home are the demo family's Safe Places. */
export const SAMPLE_POSITIONS = {
  school: { lat: 48.15, lng: 11.56, accuracy_m: 20 },
  home: { lat: 48.14828, lng: 11.56837, accuracy_m: 15 },
  park: { lat: 48.1466, lng: 11.5712, accuracy_m: 30 },
  'weak signal': { lat: 48.1475, lng: 11.5585, accuracy_m: 900 },
  'no signal': null,
} satisfies Record<string, Position | null>;

type PositionName = keyof typeof SAMPLE_POSITIONS;
type PromptAnswer = Exclude<LocationPermission, 'undetermined'>;

interface FakeState {
  permission: LocationPermission;
  /** The most that the user allows when a system prompt appears. */
  promptAnswer: PromptAnswer;
  positionName: PositionName;
  geofences: Geofence[];
}

// Like a phone's, the state outlasts a restart of the app.
const STORAGE_KEY = 'dev/location';
const useFakeState = create<FakeState>(() => ({
  permission: 'undetermined',
  promptAnswer: 'background',
  positionName: 'school',
  geofences: [],
  ...JSON.parse(globalThis.sessionStorage?.getItem(STORAGE_KEY) ?? '{}'),
}));
useFakeState.subscribe((state) =>
  globalThis.sessionStorage?.setItem(STORAGE_KEY, JSON.stringify(state)),
);

let handleEvent: ((event: GeofenceEvent) => Promise<void>) | undefined;
let lastReport: Promise<unknown> = Promise.resolve();

/** Reports every geofence's state, changed or not, as the system may. */
function reportGeofences(): void {
  const { geofences, positionName } = useFakeState.getState();
  const position = SAMPLE_POSITIONS[positionName];
  if (!position) return;
  lastReport = Promise.all(
    geofences.map((geofence) =>
      handleEvent?.({
        geofenceId: geofence.id,
        isInside: getDistance(geofence, position) <= geofence.radius_m,
      }),
    ),
  );
}

export const fakeLocation: Location = {
  getPermission: async () => useFakeState.getState().permission,
  async requestPermission(scope) {
    const { permission, promptAnswer } = useFakeState.getState();
    const isUpgrade = permission === 'foreground' && promptAnswer === 'background';
    if (permission === 'undetermined' || isUpgrade) {
      useFakeState.setState({ permission: promptAnswer === 'background' ? scope : promptAnswer });
    }
    return useFakeState.getState().permission;
  },
  subscribeToPermission: (listener) =>
    useFakeState.subscribe((state, previous) => {
      if (state.permission !== previous.permission) listener();
    }),
  // There is no settings app, so this acts as a user who changes the setting there.
  async openSettings() {
    const { permission, promptAnswer } = useFakeState.getState();
    useFakeState.setState({
      permission: permission === 'background' ? 'foreground' : promptAnswer,
    });
  },
  getPosition: () =>
    new Promise((resolve) => {
      const position = SAMPLE_POSITIONS[useFakeState.getState().positionName];
      if (position) resolve(position);
    }),
  async startGeofencing(geofences) {
    useFakeState.setState({ geofences });
    reportGeofences();
  },
  stopGeofencing: async () => useFakeState.setState({ geofences: [] }),
  setGeofenceHandler(handler) {
    handleEvent = handler;
  },
};

export const locationControls = {
  setPermission: (permission: LocationPermission) => useFakeState.setState({ permission }),
  setPromptAnswer: (promptAnswer: PromptAnswer) => useFakeState.setState({ promptAnswer }),
  /** Resolves when the app has handled the resulting geofence events. */
  async moveTo(positionName: PositionName): Promise<void> {
    await lastReport;
    useFakeState.setState({ positionName });
    reportGeofences();
    await lastReport;
  },
  getGeofences: () => useFakeState.getState().geofences,
  reset: () => useFakeState.setState(useFakeState.getInitialState()),
};

function ChoiceGroup<Value extends string>(props: {
  label: string;
  options: Value[];
  value: Value;
  onSelect(value: Value): void;
}) {
  return (
    <FieldGroup label={props.label}>
      <ChipGroup>
        {props.options.map((option) => (
          <Chip
            key={option}
            label={option}
            isSelected={option === props.value}
            onPress={() => props.onSelect(option)}
          />
        ))}
      </ChipGroup>
    </FieldGroup>
  );
}

export function LocationMenu() {
  const { permission, promptAnswer, positionName, geofences } = useFakeState();
  return (
    <Card>
      <ChoiceGroup
        label="Location permission"
        options={['undetermined', 'denied', 'foreground', 'background']}
        value={permission}
        onSelect={locationControls.setPermission}
      />
      <ChoiceGroup
        label="Answer to the permission prompt"
        options={['denied', 'foreground', 'background']}
        value={promptAnswer}
        onSelect={locationControls.setPromptAnswer}
      />
      <ChoiceGroup
        label={`Position (monitored geofences: ${geofences.length})`}
        options={Object.keys(SAMPLE_POSITIONS) as PositionName[]}
        value={positionName}
        onSelect={locationControls.moveTo}
      />
    </Card>
  );
}
