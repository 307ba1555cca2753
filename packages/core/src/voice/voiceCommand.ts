import type { Rgb } from '../color';

export interface NamedRecord {
  id: string;
  name: string;
}

/** The records that a phrase can name. */
export interface VoiceNames {
  groups: readonly NamedRecord[];
  scenes: readonly (NamedRecord & { groupId: string })[];
  effects: readonly NamedRecord[];
}

/**
 * `amount` is in percentage points, and `limit` is the brightness at which that change stops. An
 * optional `brightness` is present if the phrase gave one. `deviceKind` leaves the other kind unchanged.
 */
export type VoiceAction =
  | { kind: 'turnOn' | 'turnOff'; deviceKind?: 'light' | 'fan' }
  | { kind: 'setBrightness'; brightness: number }
  | { kind: 'increaseBrightness' | 'decreaseBrightness'; amount: number; limit?: number }
  | ({ kind: 'setColor'; colorName: string; brightness?: number } & Rgb)
  | { kind: 'setWhite'; kelvin: number; brightness?: number }
  | { kind: 'playEffect'; effectId: string; brightness?: number }
  | { kind: 'recallScene'; sceneIds: string[]; brightness?: number }
  | { kind: 'setFanSpeed'; fanSpeed: number }
  | { kind: 'randomizeScene' };

/** Empty `groupIds` means the default target. */
export type VoiceCommand = VoiceAction & { groupIds: string[] };

export interface VoiceFailure {
  isUnderstood: false;
  errorCode: 'phrase_not_understood' | 'unknown_name' | 'ambiguous_name';
  /** The spoken words that matched no record, or several. */
  name: string | null;
}

export type VoiceInterpretation = { isUnderstood: true; command: VoiceCommand } | VoiceFailure;

export function createVoiceFailure(
  errorCode: VoiceFailure['errorCode'] = 'phrase_not_understood',
  name: string | null = null,
): VoiceFailure {
  return { isUnderstood: false, errorCode, name };
}
