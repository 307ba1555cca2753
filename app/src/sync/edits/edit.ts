import type {
  ApiErrorCode,
  ControllerEdit,
  DeviceCreate,
  EffectWrite,
  GroupCreate,
  GroupMembershipEdit,
  GroupUpdate,
  NetworkUpdate,
  SceneCreate,
  SceneUpdate,
  ScheduleUpdate,
  ScheduleWrite,
  UserUpdate,
} from '@eavelight/api';

/** An edit that needs no key or address, so that any caller can build it. */
export type RecordEdit =
  | ControllerEdit
  | { kind: 'updateNetwork'; changes: NetworkUpdate }
  | { kind: 'removeDevices'; deviceIds: string[]; isForced: boolean }
  | { kind: 'updateGroup'; groupId: string; changes: GroupUpdate }
  | { kind: 'updateGroups'; groups: GroupMembershipEdit[] }
  | { kind: 'deleteGroup'; groupId: string }
  | { kind: 'createScene'; groupId: string; scene: SceneCreate }
  | { kind: 'updateScene'; sceneId: string; changes: SceneUpdate }
  | { kind: 'reorderScenes'; groupId: string; sceneIds: string[] }
  | { kind: 'deleteScene'; sceneId: string }
  | { kind: 'saveEffect'; effect: EffectWrite }
  | { kind: 'deleteEffect'; effectId: string }
  | { kind: 'saveSchedules'; schedules: ScheduleWrite[] }
  | { kind: 'updateSchedule'; scheduleId: string; changes: ScheduleUpdate }
  | { kind: 'deleteSchedule'; scheduleId: string };

/** Edits are persisted in clear, so they hold no keys. The upload adds them. */
export type Edit =
  | RecordEdit
  | { kind: 'updateUser'; changes: UserUpdate }
  | { kind: 'createNetwork'; name: string; timezone: string; controllerId: string }
  | { kind: 'createDevice'; device: Omit<DeviceCreate, 'deviceKey'> }
  | { kind: 'createGroup'; group: Required<GroupCreate> & { meshGroupAddress: number } };

export type EditOfKind<Kind extends Edit['kind']> = Extract<Edit, { kind: Kind }>;

export interface QueuedEdit {
  /** Also the `Idempotency-Key` of the upload. */
  id: string;
  /** The upload order. */
  position: number;
  /** Null for `updateUser`. */
  networkId: string | null;
  edit: Edit;
  /** The name of the edited record when the edit was made. */
  subjectName: string | null;
  createdAt: string;
  /** An acknowledged edit stays applied until a later pull has cached its result. */
  isAcknowledged: boolean;
}

/**
 * `key_unavailable`: the key that belongs to the edit is not in this phone's secure storage.
 * `storage_corrupt`: the stored edit cannot be parsed.
 */
export type RejectionCode = ApiErrorCode | 'key_unavailable' | 'storage_corrupt';

/** An edit that was rejected or cannot be uploaded. It is kept until the user dismisses it. */
export interface SyncNotice extends Pick<QueuedEdit, 'id' | 'networkId' | 'subjectName'> {
  edit: Edit | { kind: 'unreadable' };
  code: RejectionCode;
  /** The server's explanation. */
  message: string;
  /** The later edits that needed a record which `edit` would have created. */
  dependents: Edit[];
  rejectedAt: string;
}

const REPORT_KINDS: readonly Edit['kind'][] = ['saveConfigurations', 'reportScheduleSync'];

/** A report comes from the controller, which repeats it if it is lost. Users never see one. */
export function isReport(edit: Edit): boolean {
  return REPORT_KINDS.includes(edit.kind);
}
