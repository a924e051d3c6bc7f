#pragma once

#include <memory>
#include <vector>

#include "photo/photo.h"
#include "sharpen/drawing.h"
#include "sharpen/face_layer.h"
#include "sharpen/recent.h"
#include "sharpen/relighter.h"

namespace likeness::sharpen {

// The faces of a photo, with the layers of those used lately.
class Faces {
 public:
  Faces(const Pixels& pixels, const Relighter& relighter, std::vector<FaceShape> shapes)
      : pixels(pixels), relighter(relighter), shapes(std::move(shapes)) {}

  // Null when memory ran out.
  std::shared_ptr<const FaceLayer> layer(size_t index);

  const Pixels& pixels;
  const Relighter& relighter;
  const std::vector<FaceShape> shapes;

 private:
  static constexpr size_t kLayerBudget = 24 << 20;
  Recent<size_t, const FaceLayer> layers_{kLayerBudget};
};

// Sharpens an area of a view from the top down. Every preview and save is drawn by this.
class Painter {
 public:
  Painter(std::shared_ptr<Faces> faces, const std::vector<float>& amounts, const View& view,
          const Area& area);

  // `pixels` is the view's whole row, unsharpened within the area. False when memory ran out.
  bool paint(int row, uint8_t* pixels);

 private:
  // A layer is held only while the rows cross its face.
  struct Stroke {
    size_t face;
    Area area;
    Dose dose;
    std::shared_ptr<const FaceLayer> layer;
  };

  const std::shared_ptr<Faces> faces_;
  const View view_;
  std::vector<Stroke> strokes_;
  Buffer<float> changes_;
};

}  // namespace likeness::sharpen
