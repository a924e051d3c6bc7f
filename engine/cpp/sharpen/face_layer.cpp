#include "sharpen/face_layer.h"

#include <algorithm>
#include <cmath>

#include "sharpen/detail.h"

namespace likeness::sharpen {
namespace {

// A larger face is filtered on a coarser grid, which bounds its time and memory.
constexpr float kLargestRadius = 7;
constexpr int kSamples = 4096, kFirstSamples = 384;
constexpr double kDriftAllowed = 0.03;
constexpr int kShiftRounds = 8;

}  // namespace

std::shared_ptr<const FaceLayer> FaceLayer::make(const Pixels& pixels, const Relighter& relighter,
                                                 Mask mask) {
  const auto layer = std::make_shared<FaceLayer>(pixels, relighter, std::move(mask));
  return layer->build() ? layer : nullptr;
}

FaceLayer::FaceLayer(const Pixels& pixels, const Relighter& relighter, Mask mask)
    : pixels_(pixels), relighter_(relighter), mask_(std::move(mask)) {
  FaceShape context = mask_.shape();
  context.reachX += kDetailReach * context.radius;
  context.reachY += kDetailReach * context.radius;
  area_ = reachIn({{0, 0, pixels.width, pixels.height}, pixels.width, pixels.height}, context);
  step_ = int(std::ceil(context.radius / kLargestRadius));
}

bool FaceLayer::build() {
  const FaceShape& shape = mask_.shape();
  const Plane lightness = readLightness();
  if (!lightness) return false;
  FaceShape middle = shape;
  middle.reachX = 0.8f * shape.halfWidth;
  middle.reachY = 0.8f * shape.halfHeight;
  const Area face = reachIn({area_, lightness.width(), lightness.height()}, middle);
  Plane detail = detailOf(lightness, shape.radius / float(step_), face);
  if (!detail) return false;
  taperAndCentre(detail);
  levels_.push_back(std::move(detail));
  while (levels_.back().height() > 4) {
    levels_.push_back(halved(levels_.back()));
    if (!levels_.back()) return false;
  }
  takeSamples();
  return true;
}

Plane FaceLayer::readLightness() const {
  Plane plane((area_.width() + step_ - 1) / step_, (area_.height() + step_ - 1) / step_);
  if (!plane) return {};
  const LabSpace& space = relighter_.space();
  const int channels = pixels_.channels;
  const bool isGrey = pixels_.isGrey();
  for (int y = 0; y < plane.height(); y++) {
    float* sums = plane.row(y);
    std::fill_n(sums, plane.stride(), 0.0f);
    for (int down = 0; down < step_; down++) {
      const uint8_t* row = pixels_.row(std::min(area_.top + y * step_ + down, pixels_.height - 1));
      for (int across = 0; across < step_; across++) {
        for (int x = 0; x < plane.width(); x++) {
          const int column = std::min(area_.left + x * step_ + across, pixels_.width - 1);
          sums[x] += space.luminance(row + column * channels, isGrey);
        }
      }
    }
    for (int x = 0; x < plane.width(); x += kLanes) {
      store(sums + x, lightnessOf(load<F32x4>(sums + x) / float(step_ * step_)));
    }
  }
  return plane;
}

// The feather is a hard edge on a large face, so the detail itself dies away between the box and
// the ellipse. Its mean under the mask is taken out in the same shape.
void FaceLayer::taperAndCentre(Plane& detail) const {
  const FaceShape& shape = mask_.shape();
  const float box = shape.halfHeight / shape.reachY;
  const auto visit = [&](auto action) {
    for (int row = 0; row < detail.height(); row++) {
      const Mask::Row mask = mask_.row(float(area_.top) + (float(row) + 0.5f) * float(step_));
      for (int column = 0; column < detail.width(); column += kLanes) {
        const F32x4 x = float(area_.left) + (countFrom(column) + 0.5f) * float(step_);
        const F32x4 taper = ease((1.0f - mask.squaredReach(x)) / (1 - box * box));
        const I32x4 isInside = countFrom(column) < float(detail.width());
        action(detail.row(row) + column, choose(isInside, taper, splat(0)), mask.at(x));
      }
    }
  };
  double sum = 0, weight = 1e-9;
  visit([&](float* values, F32x4 taper, F32x4 mask) {
    const F32x4 share = taper * mask;
    sum += sumOf(share * load<F32x4>(values));
    weight += sumOf(share);
  });
  const float mean = float(sum / weight);
  visit([&](float* values, F32x4 taper, F32x4) {
    store(values, taper * (load<F32x4>(values) - mean));
  });
}

void FaceLayer::takeSamples() {
  // Steps of the plastic ratio: any number of them lie evenly, and match no pattern in a photo.
  const auto spread = [](int sample, uint32_t turn, int length) {
    return int(uint64_t(uint32_t(sample) * turn) * uint64_t(length) >> 32);
  };
  const int64_t count = std::min<int64_t>(int64_t(area_.width()) * area_.height(), kSamples);
  for (int sample = 0; sample < count; sample++) {
    const int column = area_.left + spread(sample, 0xc13fa9a9, area_.width());
    const int row = area_.top + spread(sample, 0x91e10da5, area_.height());
    const float weight = mask_.row(float(row) + 0.5f).at(splat(float(column) + 0.5f))[0];
    if (weight == 0) continue;
    const uint8_t* pixel = pixels_.row(row) + column * pixels_.channels;
    sampleColours_.insert(sampleColours_.end(), pixel, pixel + pixels_.channels);
    sampleDetail_.push_back(
        weight * levels_[0].row((row - area_.top) / step_)[(column - area_.left) / step_]);
    sampleMask_.push_back(weight);
  }
}

size_t FaceLayer::bytes() const {
  size_t floats = sampleDetail_.capacity() + sampleMask_.capacity();
  for (const Plane& level : levels_) floats += level.size();
  return floats * sizeof(float) + sampleColours_.capacity();
}

// The detail has a mean of zero, so all drift comes from what the pixels cannot take.
double FaceLayer::driftOf(Dose dose, int count) const {
  std::vector<float> changes(count);
  double excess = 0, weight = 1e-9;
  for (int at = 0; at < count; at++) {
    changes[at] = dose.amount * sampleDetail_[at] + dose.shift * sampleMask_[at];
    excess -= dose.amount * sampleDetail_[at];
    weight += sampleMask_[at];
  }
  const int channels = pixels_.channels;
  std::vector<uint8_t> colours(sampleColours_.begin(), sampleColours_.begin() + count * channels);
  relighter_.apply(colours.data(), changes.data(), count);
  const auto luminance = [&](const std::vector<uint8_t>& of, int at) {
    return relighter_.space().luminance(&of[at * channels], pixels_.isGrey());
  };
  for (int at = 0; at < count; at++) {
    const F32x4 both = lightnessOf(F32x4{luminance(colours, at), luminance(sampleColours_, at)});
    excess += both[0] - both[1];
  }
  return excess / weight;
}

Dose FaceLayer::doseFor(float amount) const {
  const int count = int(sampleMask_.size());
  Dose dose{amount, 0};
  // Few faces come near black, white or the gamut's edge, and a few samples show that.
  if (std::abs(driftOf(dose, std::min(count, kFirstSamples))) <= kDriftAllowed) return dose;
  double response = 1, lastDrift = 0, lastMove = 0;
  for (int round = 0; round < kShiftRounds; round++) {
    const double drift = driftOf(dose, count);
    if (std::abs(drift) <= kDriftAllowed) break;
    if (round > 0) response = std::clamp((drift - lastDrift) / lastMove, 0.25, 1.0);
    lastDrift = drift;
    lastMove = -drift / response;
    dose.shift += float(lastMove);
  }
  return dose;
}

void FaceLayer::addRow(const View& view, int row, int left, int right, Dose dose,
                       float* changes) const {
  const float stepX = view.stepX(), stepY = view.stepY();
  size_t level = 0;
  while (level + 1 < levels_.size() && 1.7f * float(step_ << level) < std::min(stepX, stepY)) {
    level++;
  }
  const float y = float(view.region.top) + (float(row) + 0.5f) * stepY;
  const Plane& plane = levels_[level];
  const float perPixel = 1 / float(step_ << level);
  const std::vector<float> detail = rowBetween(plane, (y - float(area_.top)) * perPixel - 0.5f);

  const float start = float(view.region.left), detailLeft = float(area_.left);
  const float last = float(plane.width() - 1);
  const float* values = detail.data();
  const Mask::Row mask = mask_.row(y);
  for (int column = left; column < right; column += kLanes) {
    const F32x4 x = start + (countFrom(column) + 0.5f) * stepX;
    const F32x4 weight = mask.at(x);
    if (!anyOf(weight > 0.0f)) continue;
    const F32x4 place = within((x - detailLeft) * perPixel - 0.5f, 0, last);
    const F32x4 whole = rounded(place - 0.499f);
    const F32x4 before = gather(values, toIntegers(whole));
    const F32x4 value = before + (gather(values + 1, toIntegers(whole)) - before) * (place - whole);
    float* sums = changes + (column - left);
    store(sums, load<F32x4>(sums) + weight * (dose.amount * value + dose.shift));
  }
}

}  // namespace likeness::sharpen
