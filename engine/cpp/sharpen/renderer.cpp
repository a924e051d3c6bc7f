#include "sharpen/renderer.h"

#include <algorithm>

#include "sharpen/drawing.h"
#include "sharpen/scanlines.h"

namespace likeness {

std::shared_ptr<sharpen::Faces> Renderer::facesOf(const sharpen::Drawing& drawing) {
  if (!faces_ || faces_->shapes != drawing.shapes) {
    faces_ = std::make_shared<sharpen::Faces>(pixels_, relighter_, drawing.shapes);
  }
  return faces_;
}

std::unique_ptr<PngRows> Renderer::render(Request request) {
  const sharpen::Drawing drawing(request);
  const sharpen::View& view = drawing.view;
  const std::vector<float>& amounts = drawing.amounts;
  if (drawing.isSave) {
    return sharpen::paintedScanlines(pixels_, {facesOf(drawing), amounts, view, view.whole()});
  }
  const auto frame = frames_.get(view, [&] { return sharpen::Frame::make(pixels_, view); });
  if (!frame) return nullptr;
  const bool isBefore = std::all_of(amounts.begin(), amounts.end(), [](float a) { return a == 0; });
  return sharpen::plainScanlines(isBefore ? frame->before()
                                          : frame->after(facesOf(drawing), amounts));
}

}  // namespace likeness
