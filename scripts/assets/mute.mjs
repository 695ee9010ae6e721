// Works in Oklab, where chroma can fall without shifting the hue.
const CALM_CHROMA = 0.07;
const KEPT_EXCESS = 0.5;
// Vivid colours this light (the yellows) are deepened, or they would sink into cream.
const PALEST_VIVID = 0.83;
const VIVID_CHROMA = 0.12;

const RGB_TO_LMS = [
  [0.4122214708, 0.5363325363, 0.0514459929],
  [0.2119034982, 0.6806995451, 0.1073969566],
  [0.0883024619, 0.2817188376, 0.6299787005],
];
const LMS_TO_LAB = [
  [0.2104542553, 0.793617785, -0.0040720468],
  [1.9779984951, -2.428592205, 0.4505937099],
  [0.0259040371, 0.7827717662, -0.808675766],
];
const LAB_TO_LMS = [
  [1, 0.3963377774, 0.2158037573],
  [1, -0.1055613458, -0.0638541728],
  [1, -0.0894841775, -1.291485548],
];
const LMS_TO_RGB = [
  [4.0767416621, -3.3077115913, 0.2309699292],
  [-1.2684380046, 2.6097574011, -0.3413193965],
  [-0.0041960863, -0.7034186147, 1.707614701],
];

const multiply = (matrix, [x, y, z]) =>
  matrix.map(([a, b, c]) => a * x + b * y + c * z);
const toLinear = v => (v <= 0.04045 ? v / 12.92 : ((v + 0.055) / 1.055) ** 2.4);
const toGamma = v =>
  v <= 0.0031308 ? v * 12.92 : 1.055 * v ** (1 / 2.4) - 0.055;

function toOklab(hex) {
  const rgb = hex
    .match(/\w\w/g)
    .map(pair => toLinear(parseInt(pair, 16) / 255));
  return multiply(LMS_TO_LAB, multiply(RGB_TO_LMS, rgb).map(Math.cbrt));
}

function toHex(lab) {
  const lms = multiply(LAB_TO_LMS, lab).map(v => v ** 3);
  const pairs = multiply(LMS_TO_RGB, lms)
    .map(v => Math.round(255 * toGamma(Math.min(1, Math.max(0, v)))))
    .map(byte => byte.toString(16).padStart(2, '0'));
  return `#${pairs.join('')}`;
}

/** Softens a bright `#rrggbb` colour; greys and calm colours pass through. */
export function mute(hex) {
  const [lightness, a, b] = toOklab(hex);
  const chroma = Math.hypot(a, b);
  if (chroma <= CALM_CHROMA) {
    return hex;
  }
  const scale = (CALM_CHROMA + (chroma - CALM_CHROMA) * KEPT_EXCESS) / chroma;
  const glare =
    chroma > VIVID_CHROMA ? Math.max(0, lightness - PALEST_VIVID) : 0;
  return toHex([lightness - glare * (1 - KEPT_EXCESS), a * scale, b * scale]);
}
