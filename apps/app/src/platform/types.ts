/** What each module of this folder offers. A phone's `x.ts` and the web's `x.web.ts` share one type. */
import type { AuthProvider, Ports, Unsubscribe } from '@tripspan/client';
import type { Locale, ServerConfig, Weekday } from '@tripspan/core';
import type { ComponentType } from 'react';

export type CreatePorts = (options: { locale: () => Locale }) => Ports;

/** JSON values that belong to the device and outlast signing out. */
export interface Preferences {
  read<Value>(key: string): Promise<Value | undefined>;
  /** `undefined` deletes the value. */
  write(key: string, value: unknown): Promise<void>;
}

export interface SignInOption {
  name: 'apple' | 'google';
  /** Call `signIn` in the press itself, with no `await` before it, or browsers block its window. */
  provider: AuthProvider;
}

/** The providers that both this device and the server have. It starts loading what they need. */
export type SignInOptions = (config: ServerConfig) => SignInOption[];

export interface VendorButtonProps {
  name: SignInOption['name'];
  pending: boolean;
  onPress: () => void;
}

/** Apple's or Google's own button, which the stores expect. Null on the web, where the app draws one. */
export type VendorButtonOrNone = ComponentType<VendorButtonProps> | null;

/** Opens the share sheet or, in a browser that has none, copies the text. */
export type ShareText = (text: string) => Promise<'shared' | 'copied' | 'cancelled'>;

export type CopyText = (text: string) => Promise<void>;

/** A download in a browser, and the share sheet on a phone. */
export type SaveFile = (file: {
  name: string;
  mimeType: string;
  text: string;
}) => Promise<'saved' | 'cancelled'>;

/** Resolves with null if the user picks nothing, and rejects with `FileFailure`. */
export type PickTextFile = (wanted: {
  extension: string;
  mimeType: string;
  maxBytes: number;
}) => Promise<{ name: string; text: string } | null>;

/** Null in browsers, which calendar hosts do not let read their links. Rejects with `FileFailure`. */
export type FetchSubscription = ((link: string, maxBytes: number) => Promise<string>) | null;

export interface Haptics {
  /** A day changes, or a drag reaches the next one. */
  tick: () => void;
  /** A hold has become a drag. */
  grab: () => void;
  success: () => void;
}

export interface Device {
  /** The user's languages, the preferred one first. */
  languageTags(): string[];
  timeZone(): string;
  /** An ISO 3166 code such as `DE`. */
  country(): string | null;
  firstWeekday(): Weekday;
}

/** Links as paths that keep their fragment: `/join/CODE#secret`, or `/trips/ID` for a notification. */
export interface Links {
  /** What the app was opened with. */
  initialPath(): Promise<string | null>;
  /** What arrives while it runs. */
  onPath(listener: (path: string) => void): Unsubscribe;
}
