import { sceneColors } from '../../../constants/theme';
import { BONDS, MATERIALS, parseColor } from '../../../domain/scene/finishes';

/**
 * GLSL that draws each material from its position in millimeters. Patterns need
 * no texture, stay sharp at any zoom and fade before they would shimmer.
 * `pixelMm` is the size of one screen pixel on the surface.
 */
export const PATTERN_SHADER_CHUNK = `
const vec3 GROUT_COLOR = vec3(${parseColor(sceneColors.grout).join()});
const float BASEBOARD_HEIGHT_MM = 100.0;

// One tile or plank: the position within it, and a random value of its own.
struct Unit { vec2 point; float seed; };

float hashPoint(vec2 point) {
  vec3 mixed = fract(point.xyx * 0.1031);
  mixed += dot(mixed, mixed.yzx + 33.33);
  return fract((mixed.x + mixed.y) * mixed.z);
}

// Returns smooth noise from -0.5 to 0.5.
float sampleNoise(vec2 point, vec2 cellMm, float pixelMm) {
  vec2 cell = floor(point / cellMm);
  vec2 blend = smoothstep(0.0, 1.0, fract(point / cellMm));
  float value = mix(
    mix(hashPoint(cell), hashPoint(cell + vec2(1.0, 0.0)), blend.x),
    mix(hashPoint(cell + vec2(0.0, 1.0)), hashPoint(cell + 1.0), blend.x),
    blend.y
  );
  return (value - 0.5) * (1.0 - smoothstep(0.5, 1.5, pixelMm / min(cellMm.x, cellMm.y)));
}

// Returns the coverage of a line. A line thinner than a pixel stays faintly visible.
float computeLineCoverage(float distanceMm, float halfWidthMm, float pixelMm) {
  float drawnMm = max(halfWidthMm, 0.5 * pixelMm);
  float coverage = 1.0 - smoothstep(drawnMm - 0.5 * pixelMm, drawnMm + 0.5 * pixelMm, distanceMm);
  return coverage * max(halfWidthMm / drawnMm, 0.6);
}

// The weave repeats a level and an upright unit along (width, width) and (length, -length).
Unit findHerringboneUnit(vec2 point, vec2 size) {
  float nearestBand = floor((point.x - point.y) / (2.0 * size.x));
  for (int index = -1; index <= 1; index++) {
    float band = nearestBand + float(index);
    vec2 shifted = point - band * vec2(size.x, -size.x);
    float row = floor(shifted.y / size.y);
    vec2 level = shifted - row * size.y;
    if (level.x >= 0.0 && level.x < size.x) {
      return Unit(level, hashPoint(vec2(row, band)));
    }
    float column = floor((shifted.x - size.x) / size.y);
    vec2 upright = shifted.yx - column * size.y + vec2(size.x - size.y, -size.x);
    if (upright.x >= 0.0 && upright.x < size.x) {
      return Unit(upright, hashPoint(vec2(column, band + 71.0)));
    }
  }
  return Unit(vec2(0.0), 0.5);
}

Unit findUnit(vec2 point, vec2 size, int bond) {
  if (bond == ${BONDS.herringbone}) {
    return findHerringboneUnit(point, size);
  }
  float rowShift = bond == ${BONDS.halfOffset} ? 0.5 : bond == ${BONDS.thirdOffset} ? 1.0 / 3.0 : 0.0;
  point.x -= floor(point.y / size.y) * rowShift * size.x;
  vec2 cell = floor(point / size);
  return Unit(point - cell * size, hashPoint(cell));
}

float computeJointCoverage(Unit unit, vec2 size, float halfWidthMm, float pixelMm) {
  vec2 edgeMm = min(unit.point, size - unit.point);
  float fade = 1.0 - smoothstep(0.25, 0.6, pixelMm / size.y);
  return fade * computeLineCoverage(min(edgeMm.x, edgeMm.y), halfWidthMm, pixelMm);
}

vec3 drawTile(vec3 color, vec2 point, vec2 size, int bond, float pixelMm) {
  Unit unit = findUnit(point, size, bond);
  vec2 glazePoint = unit.point + 3000.0 * unit.seed;
  float glaze = 0.09 * (unit.seed - 0.5) + 0.05 * sampleNoise(glazePoint, vec2(160.0, 70.0), pixelMm);
  bool isPale = dot(color, vec3(1.0 / 3.0)) > 0.84;
  vec3 groutColor = isPale ? 0.78 * color : GROUT_COLOR;
  return mix(color * (1.0 + glaze), groutColor, computeJointCoverage(unit, size, 2.5, pixelMm));
}

vec3 drawPlank(vec3 color, vec2 point, vec2 size, int bond, float pixelMm) {
  Unit unit = findUnit(point, size, bond);
  vec2 grainPoint = unit.point + 3000.0 * unit.seed;
  float grain = 0.2 * (unit.seed - 0.5)
    + 0.12 * sampleNoise(grainPoint, vec2(520.0, 34.0), pixelMm)
    + 0.1 * sampleNoise(grainPoint, vec2(180.0, 7.0), pixelMm);
  return mix(color * (1.0 + grain), 0.62 * color, computeJointCoverage(unit, size, 1.0, pixelMm));
}

// A patterned roll shows one diamond for each repeat.
vec3 drawRepeat(vec3 color, vec2 point, vec2 repeatMm, float pixelMm) {
  if (repeatMm.x < 1.0) {
    return color;
  }
  vec2 offset = abs(fract(point / repeatMm) - 0.5);
  float shortestMm = min(repeatMm.x, repeatMm.y);
  float distanceMm = abs(offset.x + offset.y - 0.5) * shortestMm;
  float fade = 1.0 - smoothstep(0.2, 0.5, pixelMm / shortestMm);
  return mix(color, vec3(1.0), 0.22 * fade * computeLineCoverage(distanceMm, 0.035 * shortestMm, pixelMm));
}

vec3 drawCarpet(vec3 color, vec2 point, float pixelMm) {
  float pile = 0.035 * sampleNoise(point, vec2(700.0, 220.0), pixelMm)
    + 0.07 * sampleNoise(point, vec2(44.0, 26.0), pixelMm)
    + 0.12 * sampleNoise(point, vec2(9.0, 6.0), pixelMm);
  return color * (1.0 + pile);
}

vec3 drawUnderlayer(vec3 color, vec2 point, float pixelMm) {
  float distanceMm = abs(mod(point.x + point.y, 240.0) - 120.0);
  return color * (1.0 + 0.1 * sampleNoise(point, vec2(18.0), pixelMm)
    - 0.14 * computeLineCoverage(distanceMm, 9.0, pixelMm));
}

vec3 drawWall(vec3 color, float heightMm, float pixelMm) {
  color *= mix(0.93, 1.0, smoothstep(0.0, 1400.0, heightMm));
  color = heightMm < BASEBOARD_HEIGHT_MM ? vec3(1.0) : color;
  return color * (1.0 - 0.14 * computeLineCoverage(abs(heightMm - BASEBOARD_HEIGHT_MM), 4.0, pixelMm));
}

vec3 drawMaterial(vec3 color, vec2 point, vec4 pattern, float pixelMm) {
  int material = int(pattern.x);
  int bond = int(pattern.y);
  vec2 size = pattern.zw;
  if (material == ${MATERIALS.wall}) return drawWall(color, point.y, pixelMm);
  if (material == ${MATERIALS.tile}) return drawTile(color, point, size, bond, pixelMm);
  if (material == ${MATERIALS.plank}) return drawPlank(color, point, size, bond, pixelMm);
  if (material == ${MATERIALS.carpet}) return drawCarpet(drawRepeat(color, point, size, pixelMm), point, pixelMm);
  if (material == ${MATERIALS.sheet}) return drawRepeat(color, point, size, pixelMm);
  if (material == ${MATERIALS.underlayer}) return drawUnderlayer(color, point, pixelMm);
  return color;
}
`;
