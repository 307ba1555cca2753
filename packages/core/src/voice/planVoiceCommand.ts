import type {
  CommandTarget,
  LightState,
  LightStateChange,
  NetworkRecords,
  SetStateCommand,
} from '@eavelight/api';
import {
  BUILT_IN_EFFECTS,
  createEffectChange,
  createRandomEffect,
  EFFECT_IDS_BY_HOLIDAY,
  findEffect,
  PREVIEW_EFFECT_ID,
  type RandomSource,
} from '../effects';
import { getTargetDevices } from '../records';
import { interpretVoicePhrase } from './parseVoiceCommand';
import {
  createVoiceFailure,
  type VoiceCommand,
  type VoiceFailure,
  type VoiceNames,
} from './voiceCommand';

type VoiceRecords = Pick<NetworkRecords, 'devices' | 'groups' | 'scenes' | 'effects'>;

export interface VoiceContext {
  records: VoiceRecords;
  getState: (target: CommandTarget) => LightState;
  /** The target of a phrase that names no group. Defaults to the whole network. */
  defaultTarget?: CommandTarget;
  getRandom?: RandomSource;
}

export interface VoicePlan {
  isUnderstood: true;
  commands: SetStateCommand[];
  /** What was understood, in the user's words. */
  summary: string;
}

/** Lets "play Halloween" select that holiday's effect. */
const HOLIDAY_ALIASES = Object.entries(EFFECT_IDS_BY_HOLIDAY).map(([name, id]) => ({ id, name }));

function getVoiceNames({ groups, scenes, effects }: VoiceRecords): VoiceNames {
  return {
    groups: Object.values(groups),
    scenes: Object.values(scenes),
    effects: [...Object.values(effects), ...BUILT_IN_EFFECTS, ...HOLIDAY_ALIASES],
  };
}

function describeTargets(targets: readonly CommandTarget[], records: VoiceRecords): string {
  const names = targets.map((target) => {
    if (target.kind === 'network') return 'all lights';
    return (target.kind === 'group' ? records.groups : records.devices)[target.id]?.name;
  });
  const lastName = names.pop() ?? '';
  return names.length > 0 ? `${names.join(', ')} and ${lastName}` : lastName;
}

/** A command about fans leaves the lights of a mixed group unchanged. */
function selectFanTargets(target: CommandTarget, records: VoiceRecords): CommandTarget[] {
  const devices = getTargetDevices(records, target);
  const fans = devices.filter(({ kind }) => kind === 'fan');
  const isFanGroup = target.kind === 'group' && fans.length > 0 && fans.length === devices.length;
  return isFanGroup ? [target] : fans.map(({ id }) => ({ kind: 'device', id }));
}

function getTargets(
  command: VoiceCommand,
  { records, defaultTarget }: VoiceContext,
): CommandTarget[] {
  const targets: CommandTarget[] = command.groupIds.map((id) => ({ kind: 'group', id }));
  if (targets.length === 0) targets.push(defaultTarget ?? { kind: 'network' });
  const isFanOnly = command.kind === 'setFanSpeed' || 'isFanOnly' in command;
  return isFanOnly ? targets.flatMap((target) => selectFanTargets(target, records)) : targets;
}

/** Converts `command` into the commands that carry it out. It sends nothing. */
function planVoiceCommand(command: VoiceCommand, context: VoiceContext): VoicePlan | VoiceFailure {
  const { records, getState, getRandom } = context;
  const targets = getTargets(command, context);
  if (targets.length === 0) return createVoiceFailure('unknown_name', 'fan');
  const subject = describeTargets(targets, records);
  const brightness = 'brightness' in command ? { brightness: command.brightness } : {};
  const suffix = 'brightness' in command ? ` at ${command.brightness}%` : '';

  /** `getChange` returns null for a target that stays unchanged. */
  function createPlan(
    summary: string,
    getChange: (target: CommandTarget, index: number) => LightStateChange | null,
    options: Pick<SetStateCommand, 'previewEffect'> = {},
  ): VoicePlan {
    const commands = targets.flatMap((target, index): SetStateCommand[] => {
      const change = getChange(target, index);
      return change
        ? [
            {
              kind: 'setState',
              target,
              change: { ...change, ...brightness },
              isFinal: true,
              ...options,
            },
          ]
        : [];
    });
    return { isUnderstood: true, commands, summary };
  }

  switch (command.kind) {
    case 'turnOn':
      return createPlan(`Turn on ${subject}`, () => ({ on: true }));
    case 'turnOff':
      return createPlan(`Turn off ${subject}`, () => ({ on: false }));
    case 'setBrightness':
      return createPlan(`Set ${subject} to ${command.brightness}%`, () => brightness);
    case 'increaseBrightness':
      return createPlan(`Brighten ${subject}`, (target) => ({
        brightness: Math.min(100, getState(target).brightness + command.amount),
      }));
    case 'decreaseBrightness':
      return createPlan(`Dim ${subject}`, (target) => {
        const state = getState(target);
        return state.on ? { brightness: Math.max(1, state.brightness - command.amount) } : null;
      });
    case 'setColor': {
      const { r, g, b, colorName } = command;
      return createPlan(`Set ${subject} to ${colorName}${suffix}`, () => ({
        on: true,
        mode: 'color',
        r,
        g,
        b,
      }));
    }
    case 'setWhite': {
      const { kelvin } = command;
      return createPlan(`Set ${subject} to ${kelvin}K white${suffix}`, () => ({
        on: true,
        mode: 'white',
        kelvin,
      }));
    }
    case 'setFanSpeed':
      return createPlan(`Set ${subject} to ${command.fanSpeed}% speed`, () => ({
        on: true,
        fanSpeed: command.fanSpeed,
      }));
    case 'playEffect': {
      const effect = findEffect(command.effectId, records.effects);
      if (!effect) return createVoiceFailure('unknown_name');
      return createPlan(`Play ${effect.name} on ${subject}${suffix}`, () =>
        createEffectChange(effect.id, effect),
      );
    }
    case 'recallScene': {
      const scenes = command.sceneIds.map((sceneId) => records.scenes[sceneId]);
      if (!scenes[0]) return createVoiceFailure('unknown_name');
      return createPlan(
        `Show ${scenes[0].name} on ${subject}${suffix}`,
        (_, index) => scenes[index]?.state ?? null,
      );
    }
    case 'randomizeScene': {
      const previewEffect = createRandomEffect(null, getRandom);
      return createPlan(
        `Play a random look on ${subject}`,
        () => createEffectChange(PREVIEW_EFFECT_ID, previewEffect),
        { previewEffect },
      );
    }
  }
}

/** Parses `phrase` against the network's names and plans its commands. */
export function planVoicePhrase(phrase: string, context: VoiceContext): VoicePlan | VoiceFailure {
  const interpretation = interpretVoicePhrase(phrase, getVoiceNames(context.records));
  return interpretation.isUnderstood
    ? planVoiceCommand(interpretation.command, context)
    : interpretation;
}
