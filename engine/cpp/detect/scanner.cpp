#include "detect/scanner.h"

#include "detect/network.h"
#include "detect/texture.h"
#include "detect/tone.h"
#include "detect/window.h"

namespace likeness {
namespace {

constexpr size_t kWindowValues = 8;
constexpr size_t kLookValues = kWindowValues + 5;

detect::Window readWindow(Request values) {
  return {static_cast<int>(values[0]),
          static_cast<int>(values[1]),
          values[2],
          values[3],
          values[4],
          values[5],
          values[6],
          values[7]};
}

}  // namespace

// The answer holds, for each window, the number of peaks and then the peaks.
Answer Scanner::scan(Request request) const {
  detect::Network network;
  std::vector<double> answer;
  for (; request.size() >= kLookValues; request = request.subspan(kLookValues)) {
    const detect::Window window = readWindow(request);
    const Request rest = request.subspan(kWindowValues);
    if (!network.resize(window.width, window.height) ||
        !drawWindow(pixels_, window, network.input())) {
      return std::nullopt;
    }
    detect::applyTone({rest[0], rest[1], rest[2], rest[3]}, network.input());
    network.run();
    const size_t countAt = answer.size();
    answer.push_back(0);
    network.readPeaks(static_cast<float>(rest[4]), answer);
    answer[countAt] = (answer.size() - countAt - 1) / detect::Network::kPeakValues;
  }
  return answer;
}

Answer Scanner::measure(Request request) const {
  std::vector<double> answer;
  for (; request.size() >= kWindowValues; request = request.subspan(kWindowValues)) {
    const detect::Window window = readWindow(request);
    detect::Tensor image{nullptr, window.width, window.height, 3};
    Buffer<float> memory(image.size());
    image.memory = memory.data();
    if (!memory || !drawWindow(pixels_, window, image)) return std::nullopt;
    const auto [shading, outline, colour] = detect::measureTexture(image);
    answer.insert(answer.end(), {shading, outline, colour});
  }
  return answer;
}

}  // namespace likeness
