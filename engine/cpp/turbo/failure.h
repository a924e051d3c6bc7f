#pragma once

#include <stdexcept>

namespace likeness {

// Rejects the call's promise. The message is a `PhotoErrorCode` of src/photoError.ts.
struct Failure : std::runtime_error {
  using std::runtime_error::runtime_error;
};

// The core reports exhausted memory by an empty result.
template <typename Result>
Result orOutOfMemory(Result result) {
  if (!result) throw Failure("out-of-memory");
  return result;
}

}  // namespace likeness
