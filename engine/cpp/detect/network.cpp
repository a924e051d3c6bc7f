#include "detect/network.h"

#include <algorithm>

#include "core/simd.h"
#include "detect/kernels.h"

namespace likeness::detect {
namespace {

void clearBorder(const Tensor& tensor) {
  std::fill(tensor.memory, tensor.at(0, 0), 0.0f);
  for (int y = 0; y < tensor.height; y++) {
    std::fill_n(tensor.at(tensor.width, y), 2 * tensor.channels, 0.0f);
  }
  std::fill_n(tensor.at(-1, tensor.height), tensor.pitch(), 0.0f);
}

// Of equal neighbours, the first wins.
bool isPeak(const Tensor& scores, int x, int y) {
  const float* own = scores.at(x, y);
  for (int row = std::max(y - 1, 0); row < std::min(y + 2, scores.height); row++) {
    for (int column = std::max(x - 1, 0); column < std::min(x + 2, scores.width); column++) {
      const float* other = scores.at(column, row);
      if (*other > *own || (*other == *own && other < own)) return false;
    }
  }
  return true;
}

}  // namespace

// Scratch comes first in memory, then the slots.
bool Network::resize(int width, int height) {
  width_ = width;
  height_ = height;
  std::vector<size_t> sizes(1);
  for (const Layer& layer : model_.layers) {
    sizes[0] = std::max(sizes[0], scratchFloats(layer, width / layer.output.stride));
    for (const auto& [slot, channels, stride] : {layer.input, layer.output}) {
      sizes.resize(std::max<size_t>(sizes.size(), slot + 2));
      const Tensor shape{nullptr, width / stride, height / stride, channels};
      sizes[slot + 1] = std::max(sizes[slot + 1], shape.size());
    }
  }
  slotStarts_.clear();
  size_t total = 0;
  for (const size_t size : sizes) slotStarts_.push_back(total += (size + 15) / 16 * 16);
  if (total > memory_.size()) {
    memory_ = {};
    memory_ = Buffer<float>(total);
  }
  return static_cast<bool>(memory_);
}

Tensor Network::tensor(const Place& place) {
  return {memory_.data() + slotStarts_[place.slot], width_ / place.stride, height_ / place.stride,
          place.channels};
}

void Network::run() {
  for (const Layer& layer : model_.layers) {
    const LayerTensors tensors{tensor(layer.input), tensor(layer.output), tensor(layer.shortcut),
                               tensor(layer.coarser)};
    clearBorder(tensors.input);
    runLayer(layer, tensors, model_.weights + layer.weightsAt, memory_.data());
  }
}

float Network::headValue(int row, const float* features) const {
  const int depth = model_.layers.back().output.channels;
  const float* weights = model_.weights + model_.headAt + row * (depth + 1);
  F32x4 sums{};
  for (int c = 0; c < depth; c += 4) sums += load<F32x4>(features + c) * load<F32x4>(weights + c);
  return sums[0] + sums[1] + sums[2] + sums[3] + weights[depth];
}

void Network::readPeaks(float floor, std::vector<double>& peaks) {
  const Layer& last = model_.layers.back();
  const Tensor features = tensor(last.output);
  const Tensor scores = tensor({last.input.slot, 1, last.output.stride});
  for (int y = 0; y < scores.height; y++) {
    for (int x = 0; x < scores.width; x++) *scores.at(x, y) = headValue(0, features.at(x, y));
  }
  for (int y = 0; y < scores.height; y++) {
    for (int x = 0; x < scores.width; x++) {
      if (*scores.at(x, y) < floor || !isPeak(scores, x, y)) continue;
      peaks.push_back(*scores.at(x, y));
      for (int row = 1; row < kPeakValues; row++) {
        const bool isSize = row == 3 || row == 4;
        const double anchor = isSize ? 0 : ((row % 2 ? x : y) + 0.5) * last.output.stride;
        peaks.push_back(anchor + headValue(row, features.at(x, y)));
      }
    }
  }
}

}  // namespace likeness::detect
