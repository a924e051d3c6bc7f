// A layer runs a row at a time. The row's inputs are gathered into scratch in tiles of four pixels,
// which the mix then reads straight through while its sums stay in registers.

#include "detect/kernels.h"

#include <algorithm>

#include "core/simd.h"

namespace likeness::detect {
namespace {

constexpr int kLanes = 4;
constexpr int kTile = 4;
// Floats from a pixel's four channels to its next four, in scratch.
constexpr int kTileStep = kTile * kLanes;
constexpr int kPatchDepth = 28;
constexpr int kDepthwiseWeights = 10;

using I32x4 = int __attribute__((vector_size(16)));

inline F32x4 at(const float* from) { return load<F32x4>(from); }

// Compared as integers, which is one instruction everywhere and right unless both are negative.
inline F32x4 larger(F32x4 a, F32x4 b) {
  const I32x4 first = (I32x4)a, second = (I32x4)b;
#if __has_builtin(__builtin_elementwise_max)
  return (F32x4)__builtin_elementwise_max(first, second);
#else
  return (F32x4)(first > second ? first : second);
#endif
}

int depthOf(const Layer& layer) {
  return layer.gather == Gather::kPatch ? kPatchDepth : layer.input.channels;
}

inline float* gathered(float* scratch, int depth, int x) {
  return scratch + (x & -kTile) * depth + (x & (kTile - 1)) * kLanes;
}

void gatherPatches(const Tensor& input, int y, int width, float* scratch) {
  for (int x = 0; x < width; x++) {
    float* to = gathered(scratch, kPatchDepth, x);
    for (int row = 0; row < 3; row++) {
      const float* from = input.at(2 * x, 2 * y + row);
      store(to + 2 * row * kTileStep, at(from));
      store(to + (2 * row + 1) * kTileStep, at(from + kLanes));
      to[6 * kTileStep + row] = from[2 * kLanes];
    }
    to[6 * kTileStep + 3] = 0;
  }
}

void gatherPixels(const Tensor& input, int y, float* scratch) {
  const int depth = input.channels;
  for (int x = 0; x < input.width; x++) {
    const float* from = input.at(x, y);
    float* to = gathered(scratch, depth, x);
    for (int c = 0; c < depth; c += kLanes) store(to + c * kTile, at(from + c));
  }
}

// Each input vector is loaded once for all the pixels of the tile that it reaches.
template <int Stride, int Count>
inline void filterTile(const float* from, int depth, ptrdiff_t pitch, const float* weights,
                       float* to) {
  for (const float* end = from + depth; from != end; from += kLanes) {
    F32x4 sums[Count];
    for (F32x4& sum : sums) sum = at(weights);
#pragma GCC unroll 3
    for (int row = 0; row < 3; row++) {
      const float* taps = weights + (1 + 3 * row) * kLanes;
      const F32x4 left = at(taps), middle = at(taps + kLanes), right = at(taps + 2 * kLanes);
      const float* line = from + row * pitch;
#pragma GCC unroll 4
      for (int p = 0; p < Count; p++) {
        const float* first = line + p * Stride * depth;
        sums[p] += at(first) * left + at(first + depth) * middle + at(first + 2 * depth) * right;
      }
    }
    for (int p = 0; p < Count; p++) store(to + p * kLanes, sums[p]);
    weights += kDepthwiseWeights * kLanes;
    to += kTileStep;
  }
}

// At stride 2 the model pads only the right and the bottom.
template <int Stride>
void gatherFiltered(const Tensor& input, int y, const float* weights, float* scratch) {
  const int width = input.width / Stride, depth = input.channels;
  const ptrdiff_t pitch = input.pitch();
  const float* row = input.at(Stride - 2, y * Stride + Stride - 2);
  int x = 0;
  for (; x + kTile <= width; x += kTile) {
    filterTile<Stride, kTile>(row + x * Stride * depth, depth, pitch, weights, scratch + x * depth);
  }
  for (; x < width; x++) {
    filterTile<Stride, 1>(row + x * Stride * depth, depth, pitch, weights,
                          gathered(scratch, depth, x));
  }
}

// Writes the row's shortcut where its output will go, with zeros in the channels that it lacks.
void placeShortcut(const Tensor& shortcut, const Tensor& output, int y) {
  const int depth = shortcut.channels;
  const bool isPooled = shortcut.width != output.width;
  for (int x = 0; x < output.width; x++) {
    float* to = output.at(x, y);
    int c = 0;
    if (isPooled) {
      const float *upper = shortcut.at(2 * x, 2 * y), *lower = upper + shortcut.pitch();
      for (; c < depth; c += kLanes) {
        store(to + c, larger(larger(at(upper + c), at(upper + depth + c)),
                             larger(at(lower + c), at(lower + depth + c))));
      }
    }
    for (; c < output.channels; c += kLanes) {
      store(to + c, c < depth ? at(shortcut.at(x, y) + c) : F32x4{});
    }
  }
}

template <int Count, int Vectors>
inline const float* mixGroup(const float* from, int depth, const float* weights, bool adds,
                             float* to, int channels) {
  F32x4 sums[Count][Vectors];
  for (int p = 0; p < Count; p++) {
    for (int v = 0; v < Vectors; v++) sums[p][v] = at(weights + v * kLanes);
  }
  weights += Vectors * kLanes;
  for (const float* end = from + depth * kTile; from != end; from += kTileStep) {
#pragma GCC unroll 4
    for (int lane = 0; lane < kLanes; lane++) {
#pragma GCC unroll 4
      for (int p = 0; p < Count; p++) {
        const F32x4 value = splat(from[p * kLanes + lane]);
        for (int v = 0; v < Vectors; v++) {
          sums[p][v] += value * at(weights + (lane * Vectors + v) * kLanes);
        }
      }
    }
    weights += kLanes * Vectors * kLanes;
  }
#pragma GCC unroll 4
  for (int p = 0; p < Count; p++, to += channels) {
    for (int v = 0; v < Vectors; v++) {
      const F32x4 sum = adds ? sums[p][v] + at(to + v * kLanes) : sums[p][v];
      store(to + v * kLanes, larger(sum, F32x4{}));
    }
  }
  return weights;
}

template <int Count>
void mixTile(const float* from, int depth, const float* weights, bool adds, float* to,
             int channels) {
  int c = 0;
  for (; c + 2 * kLanes <= channels; c += 2 * kLanes) {
    weights = mixGroup<Count, 2>(from, depth, weights, adds, to + c, channels);
  }
  if (c < channels) mixGroup<Count, 1>(from, depth, weights, adds, to + c, channels);
}

void mixRow(const float* scratch, int depth, const float* weights, bool adds, const Tensor& output,
            int y) {
  for (int x = 0; x < output.width; x += kTile) {
    const int count = output.width - x;
    const auto mix = count >= 4   ? mixTile<4>
                     : count == 3 ? mixTile<3>
                     : count == 2 ? mixTile<2>
                                  : mixTile<1>;
    mix(scratch + x * depth, depth, weights, adds, output.at(x, y), output.channels);
  }
}

// Bilinear at twice the size, with half-pixel centres.
void addEnlarged(const Tensor& coarser, const Tensor& output, int y) {
  const auto other = [](int fine, int count) {
    return std::clamp(fine / 2 + (fine % 2 ? 1 : -1), 0, count - 1);
  };
  const int farY = other(y, coarser.height), depth = output.channels;
  for (int x = 0; x < output.width; x++) {
    const int farX = other(x, coarser.width);
    const float *nearest = coarser.at(x / 2, y / 2), *beside = coarser.at(farX, y / 2);
    const float *across = coarser.at(x / 2, farY), *farthest = coarser.at(farX, farY);
    float* to = output.at(x, y);
    for (int c = 0; c < depth; c += kLanes) {
      store(to + c, at(to + c) + at(nearest + c) * 0.5625f +
                        (at(beside + c) + at(across + c)) * 0.1875f + at(farthest + c) * 0.0625f);
    }
  }
}

}  // namespace

size_t scratchFloats(const Layer& layer, int outputWidth) {
  return static_cast<size_t>(outputWidth + kTile) * depthOf(layer);
}

void runLayer(const Layer& layer, const LayerTensors& tensors, const float* weights,
              float* scratch) {
  const auto& [input, output, shortcut, coarser] = tensors;
  const int depth = depthOf(layer);
  const bool isFiltered = layer.gather == Gather::kDepthwise, adds = shortcut.channels > 0;
  const float* mixWeights = weights + (isFiltered ? kDepthwiseWeights * depth : 0);
  for (int y = 0; y < output.height; y++) {
    if (layer.gather == Gather::kPatch) {
      gatherPatches(input, y, output.width, scratch);
    } else if (!isFiltered) {
      gatherPixels(input, y, scratch);
    } else if (input.width == output.width) {
      gatherFiltered<1>(input, y, weights, scratch);
    } else {
      gatherFiltered<2>(input, y, weights, scratch);
    }
    if (adds && shortcut.memory != output.memory) placeShortcut(shortcut, output, y);
    mixRow(scratch, depth, mixWeights, adds, output, y);
    if (coarser.channels > 0) addEnlarged(coarser, output, y);
  }
}

}  // namespace likeness::detect
