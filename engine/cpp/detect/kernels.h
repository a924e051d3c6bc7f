#pragma once

#include "detect/model.h"
#include "detect/tensor.h"

namespace likeness::detect {

struct LayerTensors {
  Tensor input;
  Tensor output;
  Tensor shortcut;
  Tensor coarser;
};

// The floats of scratch that runLayer needs.
size_t scratchFloats(const Layer& layer, int outputWidth);

// Fills the output, but not its border. The input's border must be zero.
void runLayer(const Layer& layer, const LayerTensors& tensors, const float* weights,
              float* scratch);

}  // namespace likeness::detect
