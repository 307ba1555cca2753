import {
  ModelId,
  SceneDelete,
  SceneDeleteUnacknowledged,
  SceneGet,
  SceneRecall,
  SceneRecallUnacknowledged,
  SceneRegisterGet,
  SceneRegisterStatus,
  SceneStatus,
  SceneStatusCode,
  SceneStore,
  SceneStoreUnacknowledged,
} from '@eavelight/mesh';

import {
  defineHandler,
  defineSetHandlers,
  type MessageHandler,
  type ModelRequest,
} from './messageHandler';
import { beginTransaction } from './transactions';

const { success, registerFull, notFound } = SceneStatusCode;

function hasScene({ node }: ModelRequest, sceneNumber: number): boolean {
  return sceneNumber in node.state.scenes;
}

function getSceneStatus({ node }: ModelRequest, status: number): Uint8Array {
  return SceneStatus.encode({ status, currentScene: node.state.currentScene });
}

function getRegisterStatus({ node }: ModelRequest, status: number): Uint8Array {
  const { currentScene, scenes } = node.state;
  return SceneRegisterStatus.encode({
    status,
    currentScene,
    scenes: Object.keys(scenes).map(Number),
  });
}

/** Stores the present state, which differs from the target during a transition. */
function storeScene(request: ModelRequest, sceneNumber: number): void {
  const { state, light, settings } = request.node;
  const isFull = Object.keys(state.scenes).length >= settings.sceneCapacity;
  if (isFull && !hasScene(request, sceneNumber)) return;
  state.scenes[sceneNumber] = light.present;
  state.currentScene = sceneNumber;
}

export const sceneHandlers: MessageHandler[] = [
  defineHandler(ModelId.sceneServer, SceneGet, (request) => getSceneStatus(request, success)),
  ...defineSetHandlers(
    ModelId.sceneServer,
    [SceneRecall, SceneRecallUnacknowledged],
    (request, values) => {
      if (beginTransaction(request, values.tid)) {
        request.node.light.recallScene(values.sceneNumber, values);
      }
    },
    (request, { sceneNumber }) =>
      getSceneStatus(request, hasScene(request, sceneNumber) ? success : notFound),
  ),

  defineHandler(ModelId.sceneServer, SceneRegisterGet, (request) =>
    getRegisterStatus(request, success),
  ),
  ...defineSetHandlers(
    ModelId.sceneSetupServer,
    [SceneStore, SceneStoreUnacknowledged],
    (request, { sceneNumber }) => storeScene(request, sceneNumber),
    (request, { sceneNumber }) =>
      getRegisterStatus(request, hasScene(request, sceneNumber) ? success : registerFull),
  ),
  ...defineSetHandlers(
    ModelId.sceneSetupServer,
    [SceneDelete, SceneDeleteUnacknowledged],
    ({ node: { state } }, { sceneNumber }) => {
      delete state.scenes[sceneNumber];
      if (state.currentScene === sceneNumber) state.currentScene = 0;
    },
    (request) => getRegisterStatus(request, success),
  ),
];
