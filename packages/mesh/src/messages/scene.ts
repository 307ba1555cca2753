import { listField, uint8, uint16, unsignedField } from './fields';
import { defineMessage } from './messageType';
import { transitionLayout } from './transitionTime';

export const SceneStatusCode = { success: 0, registerFull: 1, notFound: 2 } as const;

const scene = { sceneNumber: unsignedField(16, 1) };
const recall = { ...scene, tid: uint8 };
const sceneStatus = { status: uint8, currentScene: uint16 };

export const SceneGet = defineMessage(0x8241);
export const SceneRecall = defineMessage(0x8242, recall, transitionLayout);
export const SceneRecallUnacknowledged = defineMessage(0x8243, recall, transitionLayout);
export const SceneStatus = defineMessage(0x5e, sceneStatus, {
  targetScene: uint16,
  remainingTime: uint8,
});

export const SceneRegisterGet = defineMessage(0x8244);
export const SceneStore = defineMessage(0x8246, scene);
export const SceneStoreUnacknowledged = defineMessage(0x8247, scene);
export const SceneDelete = defineMessage(0x829e, scene);
export const SceneDeleteUnacknowledged = defineMessage(0x829f, scene);
export const SceneRegisterStatus = defineMessage(0x8245, {
  ...sceneStatus,
  scenes: listField(uint16),
});
