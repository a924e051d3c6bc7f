#pragma once

// React Native's bridging headers name this type. The engine's module never uses it.
namespace folly {
struct dynamic {};
}  // namespace folly
