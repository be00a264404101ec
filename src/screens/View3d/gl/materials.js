// Parameters of the scene's shader materials. Colors stay in sRGB throughout,
// so the screen and an offscreen snapshot get the same pixels.
import { BackSide, DoubleSide, FrontSide } from 'three';
import { planColors, sceneColors } from '../../../constants/theme';
import { parseColor } from '../../../domain/scene/finishes';
import { PATTERN_SHADER_CHUNK } from './patternShaderChunk';

const TRANSLUCENT = { transparent: true, depthWrite: false, side: DoubleSide };
const formatColor = hexColor => `vec3(${parseColor(hexColor).join()})`;

const SURFACE = {
  vertexShader: `
    attribute vec2 surfacePoint;
    attribute vec3 baseColor;
    attribute vec4 pattern;
    varying vec3 vPosition;
    varying vec2 vSurfacePoint;
    flat varying vec3 vColor;
    flat varying vec4 vPattern;
    void main() {
      vPosition = position;
      vSurfacePoint = surfacePoint;
      vColor = baseColor;
      vPattern = pattern;
      gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
    }`,
  fragmentShader: `
    uniform float opacity;
    varying vec3 vPosition;
    varying vec2 vSurfacePoint;
    flat varying vec3 vColor;
    flat varying vec4 vPattern;
    const vec3 LIGHT_DIRECTION = vec3(-0.5, 0.75, 0.43);
    const vec3 SHADE_COLOR = vec3(0.76, 0.775, 0.815);
    ${PATTERN_SHADER_CHUNK}
    void main() {
      vec3 normal = normalize(cross(dFdx(vPosition), dFdy(vPosition)));
      float light = smoothstep(-0.95, 0.75, dot(normal, LIGHT_DIRECTION));
      vec2 pixelSizeMm = fwidth(vSurfacePoint);
      float pixelMm = max(0.4 * (pixelSizeMm.x + pixelSizeMm.y), 0.01);
      vec3 color = drawMaterial(vColor, vSurfacePoint, vPattern, pixelMm);
      // The tops of transparent walls stay stronger, so the plan still reads.
      float alpha = min(1.0, opacity * (normal.y > 0.9 ? 4.0 : 1.0));
      gl_FragColor = vec4(color * mix(SHADE_COLOR, vec3(1.0), light), alpha);
    }`,
};

const createSurface = (opacity, parameters) => ({
  ...SURFACE,
  uniforms: { opacity: { value: opacity } },
  ...parameters,
});

/** Pushes faces back, so edges, decals and tile on them win the depth test. */
const RECESSED = {
  polygonOffset: true,
  polygonOffsetFactor: 1,
  polygonOffsetUnits: 2,
};

export const SOLID_MATERIAL = createSurface(1, {
  ...RECESSED,
  side: DoubleSide,
});
export const TRANSPARENT_WALL_MATERIAL = createSurface(0.1, {
  ...RECESSED,
  ...TRANSLUCENT,
});
export const TILE_FRONT_MATERIAL = createSurface(1, { side: FrontSide });
export const TILE_BACK_MATERIAL = createSurface(0.36, {
  ...TRANSLUCENT,
  side: BackSide,
});

function createDecal(hexColor, opacity) {
  return {
    ...TRANSLUCENT,
    vertexShader: `
      attribute float strength;
      varying float vStrength;
      void main() {
        vStrength = strength;
        gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
      }`,
    fragmentShader: `
      varying float vStrength;
      void main() {
        gl_FragColor = vec4(${formatColor(hexColor)}, ${opacity} * vStrength * vStrength);
      }`,
  };
}

export const SHADOW_MATERIAL = createDecal(sceneColors.shadow, 0.22);
export const SEAM_MATERIAL = createDecal(planColors.seam, 0.75);

export const EDGE_MATERIAL = {
  ...TRANSLUCENT,
  fragmentShader: `
    void main() {
      gl_FragColor = vec4(${formatColor(sceneColors.edge)}, 0.5);
    }`,
};

export const BACKDROP_MATERIAL = {
  depthTest: false,
  depthWrite: false,
  vertexShader: `
    varying vec2 vPoint;
    void main() {
      vPoint = position.xy;
      gl_Position = vec4(position.xy, 0.0, 1.0);
    }`,
  fragmentShader: `
    varying vec2 vPoint;
    void main() {
      float edge = smoothstep(0.2, 1.6, length(vPoint));
      vec3 color = mix(${formatColor(sceneColors.backdropCenter)}, ${formatColor(sceneColors.backdropEdge)}, edge);
      gl_FragColor = vec4(color, 1.0);
    }`,
};

/** Draws each instance as a round-ended stroke, in points from the top left. */
export function createStrokeMaterial({ width, height }) {
  return {
    ...TRANSLUCENT,
    depthTest: false,
    uniforms: { viewportSize: { value: [width, height] } },
    vertexShader: `
      uniform vec2 viewportSize;
      attribute vec4 segment;
      attribute vec4 colorAndRadius;
      varying vec2 vPoint;
      flat varying vec4 vSegment;
      flat varying vec4 vColorAndRadius;
      void main() {
        vec2 halfSize = 0.5 * abs(segment.zw - segment.xy) + colorAndRadius.w + 1.0;
        vPoint = 0.5 * (segment.xy + segment.zw) + position.xy * halfSize;
        vSegment = segment;
        vColorAndRadius = colorAndRadius;
        gl_Position = vec4((2.0 * vPoint / viewportSize - 1.0) * vec2(1.0, -1.0), 0.0, 1.0);
      }`,
    fragmentShader: `
      varying vec2 vPoint;
      flat varying vec4 vSegment;
      flat varying vec4 vColorAndRadius;
      void main() {
        vec2 span = vSegment.zw - vSegment.xy;
        vec2 offset = vPoint - vSegment.xy;
        float ratio = clamp(dot(offset, span) / max(dot(span, span), 1e-6), 0.0, 1.0);
        float depth = vColorAndRadius.w - length(offset - ratio * span);
        gl_FragColor = vec4(vColorAndRadius.rgb, clamp(0.5 + depth / fwidth(vPoint.x), 0.0, 1.0));
      }`,
  };
}
