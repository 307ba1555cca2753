import { BitReader, BitWriter } from './bitStream';
import { type Field, listField, structField, uint8, uint16 } from './fields';
import { isSameModel, type ModelIdentifier, vendorModelField } from './models';

export interface CompositionElement {
  location: number;
  sigModels: number[];
  vendorModels: Required<ModelIdentifier>[];
}

/** Composition Data page 0. */
export interface CompositionData {
  companyId: number;
  productId: number;
  versionId: number;
  /** The capacity of the replay protection list. */
  crpl: number;
  /** A mask of `NodeFeature` bits. */
  features: number;
  elements: CompositionElement[];
}

export const NodeFeature = { relay: 1, proxy: 2, friend: 4, lowPower: 8 } as const;

const elementHeaderField = structField({ location: uint16, sigCount: uint8, vendorCount: uint8 });

const elementField: Field<CompositionElement> = {
  read(reader) {
    const header = elementHeaderField.read(reader);
    if (!header) return null;
    const sigModels = listField(uint16, header.sigCount).read(reader);
    const vendorModels = listField(vendorModelField, header.vendorCount).read(reader);
    return sigModels && vendorModels && { location: header.location, sigModels, vendorModels };
  },
  write(writer, { location, sigModels, vendorModels }, name) {
    const header = { location, sigCount: sigModels.length, vendorCount: vendorModels.length };
    elementHeaderField.write(writer, header, name);
    listField(uint16).write(writer, sigModels, 'sigModels');
    listField(vendorModelField).write(writer, vendorModels, 'vendorModels');
  },
};

const compositionDataField: Field<CompositionData> = structField({
  companyId: uint16,
  productId: uint16,
  versionId: uint16,
  crpl: uint16,
  features: uint16,
  elements: listField(elementField),
});

/** Decodes the `data` of a Composition Data Status for page 0. Returns null if it is malformed. */
export function decodeCompositionData(data: Uint8Array): CompositionData | null {
  const composition = compositionDataField.read(new BitReader(data));
  return composition && composition.elements.length > 0 ? composition : null;
}

export function encodeCompositionData(composition: CompositionData): Uint8Array {
  const writer = new BitWriter();
  compositionDataField.write(writer, composition, 'composition');
  return writer.toBytes();
}

export function hasModel(element: CompositionElement, model: ModelIdentifier): boolean {
  return model.companyId === undefined
    ? element.sigModels.includes(model.modelId)
    : element.vendorModels.some((vendorModel) => isSameModel(vendorModel, model));
}

/** Returns the index of the first element that has `model`, or -1. */
export function findElementIndex(composition: CompositionData, model: ModelIdentifier): number {
  return composition.elements.findIndex((element) => hasModel(element, model));
}
