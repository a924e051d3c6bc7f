#include "sharpen/relighter.h"

#include <algorithm>
#include <array>
#include <cmath>
#include <cstring>

namespace likeness::sharpen {
namespace {

// A change this small rounds back to the pixel itself.
constexpr float kLeastChange = 0.1f;
// New colours keep this far inside their a and b, so that another program's Lab agrees.
constexpr float kChromaRoom = 0.48f;
// Float a and b are good to a tenth of this.
constexpr float kFloatDoubt = 0.002f;

struct Attempt {
  // The share of the change in L, and a nudge that makes the codes round another way.
  float share, nudge;
  // How far from their integers a and b are aimed. The middle is the likeliest to hold.
  float stray;
};

constexpr Attempt kFirstAttempt = {1, 0, 0.3f};
constexpr Attempt kLaterAttempts[] = {
    {1, 0, 0.1f},  {1, -0.1f, 0},   {1, 0.1f, 0},  {1, -0.2f, 0},     {1, 0.2f, 0},
    {1, -0.3f, 0}, {1, 0.3f, 0},    {1, 0, 0.45f}, {0.9f, 0, 0},      {0.8f, 0, 0.3f},
    {0.7f, 0, 0},  {0.6f, 0, 0.4f}, {0.5f, 0, 0},  {0.35f, 0, 0.45f}, {0.2f, 0, 0.3f}};

// Pixels that still need a colour. Those that an attempt settles drop out, so the lanes stay full.
// The work is cut into short loops because a processor overlaps their turns, but not a long one's.
class Batch {
 public:
  static constexpr int kCapacity = 512;

  Batch(const LabSpace& space, uint8_t* pixels) : space_(space), pixels_(pixels) {}

  // Takes those of the pixels `first` to `end`, at most `kCapacity`, that have a change to make.
  void settle(const float* changes, int first, int end, int channels) {
    int count = 0;
    for (int at = first; at < end; at++) {
      offset_[count] = at * channels;
      change_[count] = changes[at];
      count += std::abs(changes[at]) >= kLeastChange;
    }
    count_ = count;
    std::fill_n(offset_ + count, kLanes, 0);
    std::fill_n(change_ + count, kLanes, 0.0f);
    readColours();
    attempt(kFirstAttempt);
    keepInGamut();
    for (const Attempt& later : kLaterAttempts) {
      if (count_ > 0) attempt(later);
    }
  }

 private:
  template <typename T>
  using Column = T[kCapacity + kLanes];

  Lab labAt(int at) const {
    return {load<F32x4>(l_ + at), load<F32x4>(a_ + at), load<F32x4>(b_ + at)};
  }

  Light trialAt(int at) const {
    return {load<F32x4>(trial_[0] + at), load<F32x4>(trial_[1] + at), load<F32x4>(trial_[2] + at)};
  }

  Lab trialLabAt(int at) const {
    const Light curved = trialAt(at);
    return LabSpace::labOfCurved(curved[0], curved[1], curved[2]);
  }

  // `codesAt` gives each pixel's trial colour, which `trialLabAt` then reads as Lab.
  template <typename CodesAt>
  void tryColours(CodesAt codesAt) {
    const LabSpace& space = space_;
    const int count = wholeLanes(count_);
    for (int at = 0; at < count; at++) {
      const std::array<uint8_t, 3> codes = codesAt(at);
      for (int channel = 0; channel < 3; channel++) {
        trial_[channel][at] = space.lightOf(channel, codes[channel]);
      }
    }
    for (int at = 0; at < count; at += kLanes) {
      const Light xyz = space.xyzOf(trialAt(at));
      for (int axis = 0; axis < 3; axis++) store(trial_[axis] + at, xyz[axis]);
    }
    for (int at = 0; at < count; at += kLanes) {
      for (float* axis : trial_) store(axis + at, labCurve(load<F32x4>(axis + at)));
    }
  }

  void readColours() {
    tryColours([this, pixels = pixels_](int at) {
      const uint8_t* pixel = pixels + offset_[at];
      const uint8_t red = pixel[0], green = pixel[1], blue = pixel[2];
      isNeutral_[at] = -((red == green) & (green == blue));
      return std::array{red, green, blue};
    });
    for (int at = 0, count = count_; at < count; at += kLanes) {
      const Lab lab = trialLabAt(at);
      const F32x4 wholeA = rounded(lab.a), wholeB = rounded(lab.b);
      store(l_ + at, lab.l);
      store(a_ + at, lab.a);
      store(b_ + at, lab.b);
      store(wholeA_ + at, wholeA);
      store(wholeB_ + at, wholeB);
      const I32x4 isInDoubt =
          greater(magnitude(lab.a - wholeA), magnitude(lab.b - wholeB)) > 0.5f - kFloatDoubt;
      if (!anyOf(isInDoubt)) continue;
      for (int lane = 0; lane < kLanes; lane++) {
        if (!isInDoubt[lane]) continue;
        const uint8_t* pixel = pixels_ + offset_[at + lane];
        const auto [a, b] = space_.exactChroma(pixel[0], pixel[1], pixel[2]);
        wholeA_[at + lane] = float(std::floor(a + 0.5));
        wholeB_[at + lane] = float(std::floor(b + 0.5));
      }
    }
  }

  // Cuts each change back, by bisection, to where the gamut ends for the pixel's a and b.
  void keepInGamut() {
    for (int at = 0; at < count_; at += kLanes) {
      const Lab lab = labAt(at);
      const auto fits = [&](F32x4 change) {
        const Light light = space_.lightOf({lab.l + change, lab.a, lab.b});
        return (lesser(light[0], lesser(light[1], light[2])) > -0.0002f) &
               (greater(light[0], greater(light[1], light[2])) < 1.004f);
      };
      F32x4 step = load<F32x4>(change_ + at);
      const I32x4 fitsWhole = fits(step);
      if (!anyOf(~fitsWhole)) continue;
      F32x4 reached = choose(fitsWhole, step, splat(0));
      for (int halving = 0; halving < 6; halving++) {
        step *= 0.5f;
        reached = choose(~fitsWhole & fits(reached + step), reached + step, reached);
      }
      store(change_ + at, reached);
    }
  }

  void aim(const Attempt how) {
    const LabSpace& space = space_;
    const int count = count_;
    for (int at = 0; at < count; at += kLanes) {
      const Lab own = labAt(at);
      const F32x4 wholeA = load<F32x4>(wholeA_ + at), wholeB = load<F32x4>(wholeB_ + at);
      const Light light = space.lightOf({own.l + load<F32x4>(change_ + at) * how.share + how.nudge,
                                         wholeA + within(own.a - wholeA, -how.stray, how.stray),
                                         wholeB + within(own.b - wholeB, -how.stray, how.stray)});
      const I32x4 isNeutral = load<I32x4>(isNeutral_ + at);
      for (int channel = 0; channel < 3; channel++) {
        store(step_[channel] + at, LabSpace::stepOf(choose(isNeutral, light[1], light[channel])));
      }
    }
    tryColours([&](int at) {
      const std::array codes{space.codeAt(0, step_[0][at]), space.codeAt(1, step_[1][at]),
                             space.codeAt(2, step_[2][at])};
      for (int channel = 0; channel < 3; channel++) codes_[at][channel] = codes[channel];
      return codes;
    });
  }

  void attempt(const Attempt how) {
    aim(how);
    const int count = count_;
    for (int at = 0; at < count; at += kLanes) {
      const Lab found = trialLabAt(at);
      const F32x4 change = load<F32x4>(change_ + at);
      const I32x4 keepsChroma = (magnitude(found.a - load<F32x4>(wholeA_ + at)) < kChromaRoom) &
                                (magnitude(found.b - load<F32x4>(wholeB_ + at)) < kChromaRoom);
      const I32x4 isNearer = magnitude(load<F32x4>(l_ + at) + change - found.l) < magnitude(change);
      store(isTaken_ + at, keepsChroma & isNearer);
      store(isSettled_ + at, keepsChroma | (magnitude(change * how.share) < kLeastChange));
    }
    // Without branches, since a noisy picture makes them unpredictable.
    uint8_t* const pixels = pixels_;
    int left = 0;
    for (int at = 0; at < count; at++) {
      std::memcpy(isTaken_[at] ? pixels + offset_[at] : discarded_, codes_[at], 3);
      unsettled_[left] = at;
      left += 1 + isSettled_[at];
    }
    for (int to = 0; to < left; to++) {
      const int from = unsettled_[to];
      for (int32_t* column : {offset_, isNeutral_}) column[to] = column[from];
      for (float* column : {change_, l_, a_, b_, wholeA_, wholeB_}) column[to] = column[from];
    }
    count_ = left;
  }

  const LabSpace& space_;
  uint8_t* const pixels_;
  int count_ = 0;
  // What is known of each pixel. Flags are 0 or -1, as comparisons of lanes give them.
  Column<int32_t> offset_, isNeutral_;
  Column<float> change_, l_, a_, b_, wholeA_, wholeB_;
  // The attempt under way.
  Column<int32_t> step_[3], isTaken_, isSettled_, unsettled_;
  Column<float> trial_[3];
  Column<uint8_t[4]> codes_;
  uint8_t discarded_[3];
};

}  // namespace

Relighter::Relighter(const Photo& photo) : space_(photo.space), channels_(photo.pixels.channels) {
  for (int code = 0; code < 256; code++) {
    const uint8_t grey = uint8_t(code);
    greyLightness_[code] = lightnessOf(splat(space_.luminance(&grey, true)))[0];
  }
  for (int step = 0, code = 0; step <= 100 * kGreyStepsPerL; step++) {
    const float lightness = float(step) / kGreyStepsPerL;
    while (code < 255 && greyLightness_[code] + greyLightness_[code + 1] < 2 * lightness) code++;
    nearestGrey_[step] = uint8_t(code);
  }
}

void Relighter::apply(uint8_t* pixels, const float* changes, int count) const {
  if (channels_ < 3) return applyToGrey(pixels, changes, count);
  Batch batch(space_, pixels);
  for (int first = 0; first < count; first += Batch::kCapacity) {
    batch.settle(changes, first, std::min(count, first + Batch::kCapacity), channels_);
  }
}

void Relighter::applyToGrey(uint8_t* pixels, const float* changes, int count) const {
  for (int at = 0; at < count; at++) {
    uint8_t& code = pixels[at * channels_];
    const float wanted = std::min(100.0f, std::max(0.0f, greyLightness_[code] + changes[at]));
    const uint8_t nearest = nearestGrey_[int(wanted * kGreyStepsPerL + 0.5f)];
    code = std::abs(changes[at]) >= kLeastChange ? nearest : code;
  }
}

}  // namespace likeness::sharpen
