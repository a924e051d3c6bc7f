#pragma once

#include <cstdint>

#include "core/simd.h"

// Arithmetic on four floats at once. Each step is exact under IEEE 754, so all processors agree.
namespace likeness::sharpen {

constexpr int kLanes = 4;
// Comparisons give all ones or all zeros in each lane.
using I32x4 = int32_t __attribute__((vector_size(16)));

constexpr int wholeLanes(int count) { return (count + kLanes - 1) / kLanes * kLanes; }

inline I32x4 bitsOf(F32x4 value) { return load<I32x4>(&value); }
inline F32x4 fromBits(I32x4 bits) { return load<F32x4>(&bits); }
inline F32x4 toFloats(I32x4 value) { return __builtin_convertvector(value, F32x4); }
inline F32x4 countFrom(int first) { return toFloats(first + I32x4{0, 1, 2, 3}); }

inline I32x4 choose(I32x4 when, I32x4 yes, I32x4 no) { return (when & yes) | (~when & no); }
inline F32x4 choose(I32x4 when, F32x4 yes, F32x4 no) {
  return fromBits(choose(when, bitsOf(yes), bitsOf(no)));
}
inline bool anyOf(I32x4 when) { return (when[0] | when[1] | when[2] | when[3]) != 0; }

inline F32x4 lesser(F32x4 a, F32x4 b) { return choose(b < a, b, a); }
inline F32x4 greater(F32x4 a, F32x4 b) { return choose(a < b, b, a); }
inline F32x4 within(F32x4 value, float low, float high) {
  return lesser(greater(value, splat(low)), splat(high));
}
inline F32x4 magnitude(F32x4 value) { return fromBits(bitsOf(value) & 0x7fffffff); }

// Adding this pushes the fraction out of a float under 2^22, which rounds it to the nearest.
constexpr float kRounder = 12582912.0f;
inline F32x4 rounded(F32x4 value) { return (value + kRounder) - kRounder; }
inline I32x4 toIntegers(F32x4 value) { return bitsOf(value + kRounder) - bitsOf(splat(kRounder)); }

inline F32x4 squareRoot(F32x4 value) {
#if __has_builtin(__builtin_elementwise_sqrt)
  return __builtin_elementwise_sqrt(value);
#else
  return F32x4{__builtin_sqrtf(value[0]), __builtin_sqrtf(value[1]), __builtin_sqrtf(value[2]),
               __builtin_sqrtf(value[3])};
#endif
}

// Rises smoothly from 0 at 0 to 1 at 1.
inline F32x4 ease(F32x4 value) {
  const F32x4 t = within(value, 0, 1);
  return t * t * (3.0f - 2.0f * t);
}

inline F32x4 gather(const float* table, I32x4 at) {
  return F32x4{table[at[0]], table[at[1]], table[at[2]], table[at[3]]};
}

inline float sumOf(F32x4 value) { return (value[0] + value[1]) + (value[2] + value[3]); }

}  // namespace likeness::sharpen
