#pragma once

#include "sharpen/drawing.h"
#include "sharpen/plane.h"

namespace likeness::sharpen {

// How many radii around a pixel shape its detail.
constexpr float kDetailReach = 4;

// What an amount of 1 adds to `lightness`: the unsharp mask's detail plus local contrast.
// `face` is the part of the plane in which grain and blur are measured.
Plane detailOf(const Plane& lightness, float radius, const Area& face);

}  // namespace likeness::sharpen
