#pragma once

#include <optional>
#include <span>
#include <vector>

namespace likeness {

// Requests and answers cross every binding as plain doubles, so that a binding never needs to know
// what they mean. Each layout is packed in one TypeScript file and read in one C++ file.
using Request = std::span<const double>;
// Empty when memory ran out.
using Answer = std::optional<std::vector<double>>;

}  // namespace likeness
