#include "sharpen/relighter.h"

#include <algorithm>
#include <cmath>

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
class Batch {
 public:
  static constexpr int kCapacity = 256;

  Batch(const LabSpace& space, uint8_t* pixels) : space_(space), pixels_(pixels) {}

  // Without a branch, since noisy pictures make `isWanted` unpredictable.
  void add(int offset, float change, bool isWanted) {
    offset_[count_] = offset;
    change_[count_] = change;
    count_ += isWanted;
  }

  bool isFull() const { return count_ == kCapacity; }

  void settle() {
    readColours();
    attempt(kFirstAttempt);
    keepInGamut();
    for (const Attempt& later : kLaterAttempts) attempt(later);
    count_ = 0;
  }

 private:
  using Column = float[kCapacity + kLanes];

  void move(int from, int to) {
    offset_[to] = offset_[from];
    isNeutral_[to] = isNeutral_[from];
    for (float* column : {change_, l_, a_, b_, wholeA_, wholeB_}) column[to] = column[from];
  }

  Lab labAt(int at) const {
    return {load<F32x4>(l_ + at), load<F32x4>(a_ + at), load<F32x4>(b_ + at)};
  }

  void readColours() {
    std::fill(offset_ + count_, offset_ + wholeLanes(count_), 0);
    std::fill(change_ + count_, change_ + wholeLanes(count_), 0);
    for (int at = 0; at < count_; at += kLanes) {
      const auto read = [&](int channel) {
        const uint8_t* first = pixels_ + channel;
        return I32x4{first[offset_[at]], first[offset_[at + 1]], first[offset_[at + 2]],
                     first[offset_[at + 3]]};
      };
      const Codes codes = {read(0), read(1), read(2)};
      const Lab lab = space_.labOf(codes);
      const F32x4 wholeA = rounded(lab.a), wholeB = rounded(lab.b);
      store(l_ + at, lab.l);
      store(a_ + at, lab.a);
      store(b_ + at, lab.b);
      store(wholeA_ + at, wholeA);
      store(wholeB_ + at, wholeB);
      store(isNeutral_ + at, (codes[0] == codes[1]) & (codes[1] == codes[2]));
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

  void attempt(const Attempt& how) {
    int unsettled = 0;
    for (int at = 0; at < count_; at += kLanes) {
      const Lab own = labAt(at);
      const F32x4 wholeA = load<F32x4>(wholeA_ + at), wholeB = load<F32x4>(wholeB_ + at);
      const F32x4 change = load<F32x4>(change_ + at);
      Codes codes = space_.nearestCodes(
          space_.lightOf({own.l + change * how.share + how.nudge,
                          wholeA + within(own.a - wholeA, -how.stray, how.stray),
                          wholeB + within(own.b - wholeB, -how.stray, how.stray)}));
      const I32x4 isNeutral = load<I32x4>(isNeutral_ + at);
      codes[0] = choose(isNeutral, codes[1], codes[0]);
      codes[2] = choose(isNeutral, codes[1], codes[2]);

      const Lab found = space_.labOf(codes);
      const I32x4 keepsChroma =
          (magnitude(found.a - wholeA) < kChromaRoom) & (magnitude(found.b - wholeB) < kChromaRoom);
      const I32x4 isTaken = keepsChroma & (magnitude(own.l + change - found.l) < magnitude(change));
      const I32x4 isSettled = keepsChroma | (magnitude(change * how.share) < kLeastChange);
      int32_t taken[kLanes], settled[kLanes], packed[kLanes];
      store(taken, isTaken);
      store(settled, isSettled);
      store(packed, codes[0] | codes[1] << 8 | codes[2] << 16);
      for (int lane = 0; lane < std::min(kLanes, count_ - at); lane++) {
        uint8_t unused[3];
        uint8_t* pixel = taken[lane] ? pixels_ + offset_[at + lane] : unused;
        for (int channel = 0; channel < 3; channel++) {
          pixel[channel] = uint8_t(packed[lane] >> 8 * channel);
        }
        left_[unsettled] = at + lane;
        unsettled += !settled[lane];
      }
    }
    for (count_ = 0; count_ < unsettled; count_++) move(left_[count_], count_);
  }

  const LabSpace& space_;
  uint8_t* const pixels_;
  int count_ = 0;
  int32_t offset_[kCapacity + kLanes], isNeutral_[kCapacity + kLanes], left_[kCapacity + kLanes];
  Column change_, l_, a_, b_, wholeA_, wholeB_;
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
  for (int at = 0; at < count; at++) {
    batch.add(at * channels_, changes[at], std::abs(changes[at]) >= kLeastChange);
    if (batch.isFull()) batch.settle();
  }
  batch.settle();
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
