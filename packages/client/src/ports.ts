import type { Day, Locale, Notice, Provider, PushChannelName, ServerConfig } from '@tripspan/core';

export type Unsubscribe = () => void;

/** JSON records on the device. Browser tabs share them. */
export interface Storage {
  get<Value>(key: string): Promise<Value | undefined>;
  /** Reads, changes and writes one record in one transaction. `undefined` deletes it. */
  update<Value>(
    key: string,
    change: (current: Value | undefined) => Value | undefined,
  ): Promise<Value | undefined>;
  keys(): Promise<string[]>;
  /** Tells of records that another tab has changed. */
  onOutsideChange(listener: (key: string) => void): Unsubscribe;
}

/** Holds the sign-in token: in Keychain or Keystore on a phone. */
export interface Vault {
  read(): Promise<string | null>;
  write(token: string | null): Promise<void>;
}

export interface HttpRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body?: string;
  timeoutMs: number;
}

/** Resolves with any answer, whatever its status; rejects when none came. */
export type Http = (request: HttpRequest) => Promise<{ status: number; text: string }>;

export type OpenSocket = (
  url: string,
  listeners: {
    onOpen: () => void;
    onMessage: (text: string) => void;
    onClose: (code: number) => void;
  },
) => { send(text: string): void; close(): void };

export interface Clock {
  nowMs(): number;
  /** The device's local date. */
  today(): Day;
  /** Returns a function that cancels the call. */
  after(delayMs: number, callback: () => void): () => void;
}

export interface Randomness {
  /** In [0, 1), for jitter. */
  fraction(): number;
  /** An unguessable id of 22 or more URL-safe characters. */
  id(): string;
}

export interface Lifecycle {
  /** Calls the listener with the current state, and then on every change. */
  onConnectivity(listener: (connected: boolean) => void): Unsubscribe;
  onForeground(listener: () => void): Unsubscribe;
}

export interface Credential {
  provider: Provider;
  token: string;
  name?: string;
  email?: string;
  nonce?: string;
  authorizationCode?: string;
}

/** One way to sign in. `signIn` rejects with `SignInCancelled` when the user backs out. */
export interface AuthProvider {
  signIn(): Promise<Credential>;
}

export type PushPermission = 'granted' | 'denied' | 'undecided' | 'unsupported';

/** How notices reach this device. On the `local` channel they come over the user's stream. */
export interface PushChannel {
  readonly name: PushChannelName;
  permission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** This device's address on the channel. */
  register(): Promise<string>;
  onTokenChange(listener: (token: string) => void): Unsubscribe;
  /** Notices that the platform delivers while the app is in front. */
  onMessage(handler: (notice: Notice) => void): Unsubscribe;
  /** Shows a notice from the user's stream as a system notification, where that is allowed. */
  show(notice: Notice): Promise<void>;
}

/** Everything that the client needs from the device it runs on. */
export interface Ports {
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
  storage: Storage;
  vault: Vault;
  http: Http;
  openSocket: OpenSocket;
  clock: Clock;
  random: Randomness;
  lifecycle: Lifecycle;
  /** The best channel that this device and this server both have. */
  pushChannel(config: ServerConfig): PushChannel;
  /** The language that the app shows now, which mail and push follow. */
  locale(): Locale;
}
