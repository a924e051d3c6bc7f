// Fuses the model's operations into the layers of cpp/detect/model.h, and orders their weights.
import type { Tensor } from './modelFile';

export interface Layer {
  gather: 'kPatch' | 'kDepthwise' | 'kPixel';
  input: Tensor;
  output: Tensor;
  shortcut?: Tensor;
  coarser?: Tensor;
  weights: number[];
}

export const channelsOf = (tensor: Tensor) => tensor.shape[3];
export const sideOf = (tensor: Tensor) => tensor.shape[1];

const range = (length: number, from = 0) => Array.from({ length }, (_, index) => from + index);
const constant = (operation: Tensor, input: number) => [
  ...operation.inputs[input].inputs[0].halves,
];

function sourceOf(tensor: Tensor, kind: Tensor['kind']) {
  if (tensor.kind !== kind) {
    throw new Error(`The model has ${tensor.kind} where the core expects ${kind}`);
  }
  return tensor.inputs[0];
}

const past = (tensor: Tensor, kind: Tensor['kind']) =>
  tensor.kind === kind ? tensor.inputs[0] : tensor;

// The first eight values of each of the patch's three rows, their ninth values, and a filler.
const PATCH_ORDER = [...range(8), ...range(8, 9), ...range(8, 18), 8, 17, 26, -1];

/** Outputs go in groups of eight: a group's biases, then its weights input by input. */
function mixWeights(convolution: Tensor, order: number[]) {
  const [weights, biases] = [constant(convolution, 1), constant(convolution, 2)];
  const inputs = weights.length / biases.length;
  return range(Math.ceil(biases.length / 8)).flatMap(group => {
    const outputs = range(Math.min(8, biases.length - 8 * group), 8 * group);
    return [
      ...outputs.map(output => biases[output]),
      ...order.flatMap(input =>
        outputs.map(output => (input < 0 ? 0 : weights[output * inputs + input])),
      ),
    ];
  });
}

/** Channels go in groups of four: a group's biases, then its nine taps. */
function depthwiseWeights(depthwise: Tensor) {
  const [taps, biases] = [constant(depthwise, 1), constant(depthwise, 2)];
  const rows = [biases, ...range(9).map(tap => taps.slice(tap * biases.length))];
  return range(biases.length / 4).flatMap(group =>
    rows.flatMap(row => row.slice(4 * group, 4 * group + 4)),
  );
}

function layerOf(output: Tensor): Layer {
  const isMerge = output.kind === 'add';
  const coarser = isMerge ? sourceOf(output.inputs[1], 'resize') : undefined;
  const sum = sourceOf(isMerge ? output.inputs[0] : output, 'relu');
  const hasShortcut = sum.kind === 'add';
  const shortcut = hasShortcut ? past(past(sum.inputs[0], 'pad'), 'pool') : undefined;
  const convolution = hasShortcut ? sum.inputs[1] : sum;
  const source = sourceOf(convolution, 'convolve');
  const links = { input: past(source, 'depthwise'), output, shortcut, coarser };
  if (source.kind === 'given') {
    return { ...links, gather: 'kPatch', weights: mixWeights(convolution, PATCH_ORDER) };
  }
  const weights = mixWeights(convolution, range(channelsOf(source)));
  return source.kind === 'depthwise'
    ? { ...links, gather: 'kDepthwise', weights: [...depthwiseWeights(source), ...weights] }
    : { ...links, gather: 'kPixel', weights };
}

export const readsOf = ({ input, shortcut, coarser }: Layer) =>
  [coarser, input, shortcut].filter(tensor => tensor !== undefined);

/** The layers in running order, and the head's rows: the score's, then the box's and landmarks'. */
export function fuseLayers(outputs: Tensor[]) {
  const heads = outputs
    .map(output => sourceOf(output, 'reshape'))
    .sort((a, b) => channelsOf(a) - channelsOf(b));
  const features = sourceOf(heads[0], 'convolve');
  const layers: Layer[] = [];
  (function visit(tensor: Tensor) {
    if (tensor.kind !== 'given' && !layers.some(({ output }) => output === tensor)) {
      const layer = layerOf(tensor);
      readsOf(layer).forEach(visit);
      layers.push(layer);
    }
  })(features);
  const width = channelsOf(features);
  const head = heads.flatMap(convolution =>
    constant(convolution, 2).flatMap((bias, row) => [
      ...constant(convolution, 1).slice(row * width, (row + 1) * width),
      bias,
    ]),
  );
  return { layers, head };
}
