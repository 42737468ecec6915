export const VERTEX_SHADER = `
attribute vec2 position;
varying vec2 coordinate;

void main() {
  coordinate = vec2(0.5 + 0.5 * position.x, 0.5 - 0.5 * position.y);
  gl_Position = vec4(position, 0.0, 1.0);
}`;

// A 5 x 5 bilateral filter. A neighbor's weight falls with its difference in color, which smooths
// skin and keeps edges such as eyes and writing. The midtones are then lifted slightly.
export const FRAGMENT_SHADER = `
#ifdef GL_FRAGMENT_PRECISION_HIGH
precision highp float;
#else
precision mediump float;
#endif
uniform sampler2D frame;
uniform vec2 sampleStep;
uniform bool isBeautyOn;
varying vec2 coordinate;

const float COLOR_FALLOFF = 12.0;
const float GAMMA = 0.92;

void main() {
  vec3 center = texture2D(frame, coordinate).rgb;
  if (!isBeautyOn) {
    gl_FragColor = vec4(center, 1.0);
    return;
  }
  vec3 colorSum = vec3(0.0);
  float weightSum = 0.0;
  for (int x = -2; x <= 2; x++) {
    for (int y = -2; y <= 2; y++) {
      vec3 color = texture2D(frame, coordinate + vec2(x, y) * sampleStep).rgb;
      vec3 difference = color - center;
      float weight = exp(-COLOR_FALLOFF * dot(difference, difference));
      colorSum += weight * color;
      weightSum += weight;
    }
  }
  gl_FragColor = vec4(pow(colorSum / weightSum, vec3(GAMMA)), 1.0);
}`;
