#pragma once

#include <vector>

#include "core/buffer.h"
#include "detect/model.h"
#include "detect/tensor.h"

namespace likeness::detect {

// BlazeFace's forward pass over a window whose sides are multiples of 32.
class Network {
 public:
  // False when memory ran out.
  bool resize(int width, int height);
  // To be filled with RGB from -1 to 1 before each run.
  Tensor input() { return tensor(model_.layers.front().input); }
  void run();
  // For each cell that outscores its neighbours and `floor`, appends the score's logit, then the
  // box's centre and size and the two eyes, in the window's pixels.
  void readPeaks(float floor, std::vector<double>& peaks);

  static constexpr int kPeakValues = 9;

 private:
  Tensor tensor(const Place& place);
  float headValue(int row, const float* features) const;

  const Model& model_ = faceModel();
  int width_ = 0;
  int height_ = 0;
  std::vector<size_t> slotStarts_;
  Buffer<float> memory_;
};

}  // namespace likeness::detect
