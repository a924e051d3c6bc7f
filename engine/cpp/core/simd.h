#pragma once

#include <cstring>

namespace likeness {

// Compiler vector types: one source becomes WebAssembly SIMD, NEON or SSE.
using F32x4 = float __attribute__((vector_size(16)));

template <typename Vector, typename Element>
inline Vector load(const Element* from) {
  Vector lanes;
  std::memcpy(&lanes, from, sizeof lanes);
  return lanes;
}

template <typename Vector, typename Element>
inline void store(Element* to, Vector lanes) {
  std::memcpy(to, &lanes, sizeof lanes);
}

inline F32x4 splat(float value) { return F32x4{value, value, value, value}; }

}  // namespace likeness
