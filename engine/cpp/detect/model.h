#pragma once

#include <cstdint>
#include <cstring>
#include <span>

namespace likeness::detect {

// Where a tensor lives. It has no channels when a layer does not use it.
struct Place {
  int slot;
  int channels;
  // Window pixels per tensor pixel.
  int stride;
};

// What a layer takes from its input for each output pixel.
enum class Gather { kPatch, kDepthwise, kPixel };

// output = relu(mix(gather(input)) + shortcut) + enlarged coarser. A shortcut of twice the size is
// max-pooled first. scripts/build/modelLayers.ts gives the order of the weights.
struct Layer {
  Gather gather;
  Place input;
  Place output;
  Place shortcut;
  Place coarser;
  int weightsAt;
};

struct Model {
  std::span<const Layer> layers;
  const float* weights;
  // A row of weights and a bias for each value that is read from the last layer.
  int headAt;
};

// Defined in generated/model.cpp.
const Model& faceModel();

// The model holds no infinity or NaN.
inline const float* widenHalves(const char16_t* halves, std::span<float> floats) {
  for (float& value : floats) {
    const uint32_t half = *halves++;
    const uint32_t bits = (half & 0x8000) << 16 | (half & 0x7fff) << 13;
    std::memcpy(&value, &bits, sizeof value);
    value *= 0x1p112f;
  }
  return floats.data();
}

}  // namespace likeness::detect
