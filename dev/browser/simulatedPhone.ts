import type {
  PermissionName,
  PermissionStatus,
  Position,
  Unsubscribe,
} from '../../src/context/deviceTypes';
import type {ScheduledNotification} from '../../src/context/notifier';

export const networkModes = {
  online: 'Online',
  offline: 'Aeroplane mode',
  hanging: 'Hanging Wi-Fi',
  portal: 'Wi-Fi login page',
  noSockets: 'Sockets blocked',
};

export type StoredNotification = Omit<ScheduledNotification, 'at'> & {
  at: number;
};

export type PhoneState = {
  token: string | null;
  network: keyof typeof networkModes;
  permissions: Record<PermissionName | 'notifications', PermissionStatus>;
  clockShiftMs: number;
  scheduled: StoredNotification[];
  delivered: StoredNotification[];
  isBright: boolean;
  isLocating: boolean;
  /** What the app handed to the calendar, the wallet and the share sheet. */
  handOffs: string[];
};

type Signals = {press: string; position: Position};

const initialState: PhoneState = {
  token: null,
  network: 'online',
  permissions: {
    notifications: 'requestable',
    camera: 'requestable',
    location: 'requestable',
    calendar: 'requestable',
  },
  clockShiftMs: 0,
  scheduled: [],
  delivered: [],
  isBright: false,
  isLocating: false,
  handOffs: [],
};

/** The operating system of one simulated phone. The app's frame and the panel share it through localStorage. */
export class SimulatedPhone {
  readonly storagePrefix: string;
  private readonly stateKey: string;
  private readonly listeners = new Set<() => void>();

  constructor(readonly id: string) {
    this.stateKey = `phone/${id}`;
    this.storagePrefix = `app/${id}/`;
    window.addEventListener(
      'storage',
      ({key}) => key === this.stateKey && this.notifyListeners(),
    );
  }

  getState(): PhoneState {
    return {
      ...initialState,
      ...JSON.parse(localStorage.getItem(this.stateKey) ?? '{}'),
    };
  }

  updateState(changes: Partial<PhoneState>): void {
    const state = {...this.getState(), ...changes};

    localStorage.setItem(this.stateKey, JSON.stringify(state));
    this.notifyListeners();
  }

  subscribeToState(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  getTime(): number {
    return Date.now() + this.getState().clockShiftMs;
  }

  shiftClock(shiftMs: number): void {
    this.updateState({clockShiftMs: this.getState().clockShiftMs + shiftMs});
  }

  setPermission(
    name: keyof PhoneState['permissions'],
    status: PermissionStatus,
  ): void {
    this.updateState({
      permissions: {...this.getState().permissions, [name]: status},
    });
  }

  /** The simulated user accepts every prompt. */
  requestPermission(name: keyof PhoneState['permissions']): PermissionStatus {
    const status =
      this.getState().permissions[name] === 'blocked' ? 'blocked' : 'granted';
    this.setPermission(name, status);
    return status;
  }

  recordHandOff(description: string): void {
    this.updateState({
      handOffs: [description, ...this.getState().handOffs].slice(0, 5),
    });
  }

  /** Signals are not stored, so a position never reaches storage. */
  sendSignal<Name extends keyof Signals>(
    name: Name,
    value: Signals[Name],
  ): void {
    new BroadcastChannel(`${this.id}/${name}`).postMessage(value);
  }

  subscribeToSignal<Name extends keyof Signals>(
    name: Name,
    listener: (value: Signals[Name]) => void,
  ): Unsubscribe {
    const channel = new BroadcastChannel(`${this.id}/${name}`);
    channel.onmessage = event => listener(event.data);
    return () => channel.close();
  }

  private notifyListeners(): void {
    [...this.listeners].forEach(listener => listener());
  }
}
