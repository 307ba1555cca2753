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
import { memoizeByIdentity } from '../records';
import { interpretVoicePhrase } from './parseVoiceCommand';
import {
  getTargetLights,
  selectFanTargets,
  selectLightTargets,
  splitByBrightness,
} from './selectTargets';
import {
  createVoiceFailure,
  type NamedRecord,
  type VoiceCommand,
  type VoiceFailure,
  type VoiceNames,
} from './voiceCommand';

const MAX_SUMMARY_NAME_COUNT = 4;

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

// The parser caches its name index by the identity of each list.
const listGroups = memoizeByIdentity((groups: VoiceRecords['groups']) => Object.values(groups));
const listScenes = memoizeByIdentity((scenes: VoiceRecords['scenes']) => Object.values(scenes));
const listEffects = memoizeByIdentity((effects: VoiceRecords['effects']): NamedRecord[] => [
  ...Object.values(effects),
  ...BUILT_IN_EFFECTS,
  ...HOLIDAY_ALIASES,
]);

function getVoiceNames({ groups, scenes, effects }: VoiceRecords): VoiceNames {
  return { groups: listGroups(groups), scenes: listScenes(scenes), effects: listEffects(effects) };
}

function describeTargets(targets: readonly CommandTarget[], records: VoiceRecords): string {
  const names = targets.map((target) => {
    if (target.kind === 'network') return 'all lights';
    return (target.kind === 'group' ? records.groups : records.devices)[target.id]?.name;
  });
  if (names.length > MAX_SUMMARY_NAME_COUNT) {
    const omittedNames = names.splice(MAX_SUMMARY_NAME_COUNT - 1);
    names.push(`${omittedNames.length} more`);
  }
  const lastName = names.pop() ?? '';
  return names.length > 0 ? `${names.join(', ')} and ${lastName}` : lastName;
}

/** Returns undefined for a command that applies to lights and fans. */
function getDeviceKind(command: VoiceCommand): 'light' | 'fan' | undefined {
  if (command.kind === 'turnOn' || command.kind === 'turnOff') return command.deviceKind;
  return command.kind === 'setFanSpeed' ? 'fan' : 'light';
}

function getTargets(
  command: VoiceCommand,
  { records, defaultTarget }: VoiceContext,
): CommandTarget[] {
  const targets: CommandTarget[] = command.groupIds.map((id) => ({ kind: 'group', id }));
  if (targets.length === 0) targets.push(defaultTarget ?? { kind: 'network' });
  return getDeviceKind(command) === 'fan'
    ? targets.flatMap((target) => selectFanTargets(target, records))
    : targets;
}

/** Returns null for lights that stay off. A `limit` turns them on, as in "low lighting". */
function getSteppedBrightness(
  { kind, amount, limit }: Extract<VoiceCommand, { amount: number }>,
  { on, brightness }: LightState,
): number | null {
  if (kind === 'increaseBrightness') return Math.min(limit ?? 100, brightness + amount);
  if (!on) return limit ?? null;
  return Math.min(brightness, Math.max(limit ?? 1, brightness - amount));
}

/** Converts `command` into the commands that carry it out. It sends nothing. */
function planVoiceCommand(command: VoiceCommand, context: VoiceContext): VoicePlan | VoiceFailure {
  const { records, getState, getRandom } = context;
  const targets = getTargets(command, context);
  if (targets.length === 0) return createVoiceFailure('unknown_name', 'fan');
  if (
    getDeviceKind(command) === 'light' &&
    !targets.some((target) => getTargetLights(target, records).length > 0)
  ) {
    return createVoiceFailure('unknown_name', 'lights');
  }
  const subject = describeTargets(targets, records);
  const brightness = 'brightness' in command ? { brightness: command.brightness } : {};
  const suffix = 'brightness' in command ? ` at ${command.brightness}%` : '';

  function createCommand(target: CommandTarget, change: LightStateChange): SetStateCommand {
    return { kind: 'setState', target, change: { ...change, ...brightness }, isFinal: true };
  }

  function createPlan(
    summary: string,
    change: LightStateChange,
    changedTargets = targets,
  ): VoicePlan {
    const commands = changedTargets.map((target) => createCommand(target, change));
    return { isUnderstood: true, commands, summary };
  }

  switch (command.kind) {
    case 'turnOn':
    case 'turnOff': {
      const on = command.kind === 'turnOn';
      const changedTargets = targets.flatMap((target) =>
        command.deviceKind === 'light' ? selectLightTargets(target, records) : [target],
      );
      return createPlan(`Turn ${on ? 'on' : 'off'} ${subject}`, { on }, changedTargets);
    }
    case 'setBrightness':
      return createPlan(`Set ${subject} to ${command.brightness}%`, brightness);
    case 'increaseBrightness':
    case 'decreaseBrightness': {
      const commands = targets
        .flatMap((target) => splitByBrightness(target, records, getState))
        .flatMap(({ target, state }) => {
          const level = getSteppedBrightness(command, state);
          return level === null ? [] : [createCommand(target, { brightness: level })];
        });
      const verb = command.kind === 'increaseBrightness' ? 'Brighten' : 'Dim';
      const limitSuffix = command.limit === undefined ? '' : ` to ${command.limit}%`;
      return { isUnderstood: true, commands, summary: `${verb} ${subject}${limitSuffix}` };
    }
    case 'setColor': {
      const { r, g, b, colorName } = command;
      return createPlan(`Set ${subject} to ${colorName}${suffix}`, {
        on: true,
        mode: 'color',
        r,
        g,
        b,
      });
    }
    case 'setWhite': {
      const { kelvin } = command;
      return createPlan(`Set ${subject} to ${kelvin}K white${suffix}`, {
        on: true,
        mode: 'white',
        kelvin,
      });
    }
    case 'setFanSpeed': {
      const { fanSpeed } = command;
      return createPlan(`Set ${subject} to ${fanSpeed}% speed`, { on: true, fanSpeed });
    }
    case 'playEffect': {
      const effect = findEffect(command.effectId, records.effects);
      if (!effect) return createVoiceFailure('unknown_name');
      return createPlan(
        `Play ${effect.name} on ${subject}${suffix}`,
        createEffectChange(effect.id, effect),
      );
    }
    case 'recallScene': {
      const scenes = command.sceneIds.flatMap((sceneId) => records.scenes[sceneId] ?? []);
      if (!scenes[0]) return createVoiceFailure('unknown_name');
      const commands = scenes.map(({ groupId, state }) =>
        createCommand({ kind: 'group', id: groupId }, state),
      );
      return {
        isUnderstood: true,
        commands,
        summary: `Show ${scenes[0].name} on ${subject}${suffix}`,
      };
    }
    case 'randomizeScene': {
      const previewEffect = createRandomEffect(null, getRandom);
      const change = createEffectChange(PREVIEW_EFFECT_ID, previewEffect);
      const commands = targets.map((target) => ({
        ...createCommand(target, change),
        previewEffect,
      }));
      return { isUnderstood: true, commands, summary: `Play a random look on ${subject}` };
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
