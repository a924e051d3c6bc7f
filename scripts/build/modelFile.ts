// Reads the parts of a .tflite file that the converter needs. Field numbers are from its schema.
import { readFileSync } from 'node:fs';
import { ByteBuffer } from 'flatbuffers';

export const MODEL_FILE =
  require.resolve('@mediapipe/face_detection/face_detection_full_range.tflite');

const KINDS = {
  0: 'add',
  3: 'convolve',
  4: 'depthwise',
  6: 'dequantise',
  17: 'pool',
  19: 'relu',
  22: 'reshape',
  23: 'resize',
  34: 'pad',
} as const;

/** A tensor, with the operation that makes it. */
export interface Tensor {
  kind: (typeof KINDS)[keyof typeof KINDS] | 'given';
  inputs: Tensor[];
  shape: number[];
  /** The bits of a constant's half-precision values. */
  halves: Uint16Array;
}

/** The model's outputs, from which every other tensor can be reached. */
export function readModel(): Tensor[] {
  const bytes = new Uint8Array(readFileSync(MODEL_FILE));
  const file = new ByteBuffer(bytes);

  function field(table: number, index: number) {
    const offset = file.__offset(table, 4 + 2 * index);
    return offset && table + offset;
  }
  function vector(table: number, index: number) {
    const at = field(table, index);
    return at
      ? { start: file.__vector(at), length: file.__vector_len(at) }
      : { start: 0, length: 0 };
  }
  function list(table: number, index: number, read: (at: number) => number) {
    const { start, length } = vector(table, index);
    return Array.from({ length }, (_, position) => read(start + 4 * position));
  }
  const tables = (table: number, index: number) => list(table, index, at => file.__indirect(at));
  const integers = (table: number, index: number) => list(table, index, at => file.readInt32(at));
  const byte = (at: number) => at && file.readInt8(at);
  const integer = (at: number) => at && file.readInt32(at);

  const model = file.__indirect(0);
  const kinds = tables(model, 1).map(code => KINDS[byte(field(code, 0)) as keyof typeof KINDS]);
  const buffers = tables(model, 4);
  const [graph] = tables(model, 2);
  const tensors = tables(graph, 0).map((tensor): Tensor => {
    const { start, length } = vector(buffers[integer(field(tensor, 2))], 0);
    const halves = new Uint16Array(bytes.slice(start, start + length).buffer);
    return { kind: 'given', inputs: [], shape: integers(tensor, 0), halves };
  });
  for (const operator of tables(graph, 3)) {
    Object.assign(tensors[integers(operator, 2)[0]], {
      kind: kinds[integer(field(operator, 0))],
      inputs: integers(operator, 1).map(index => tensors[index]),
    });
  }
  return integers(graph, 2).map(index => tensors[index]);
}
