export { colors, gradients, type Tone, tones } from "./colors";
export { radii, shadows, sizes, spacing } from "./metrics";
export { fonts, type FontWeight, type TextVariant, textVariants } from "./typography";
