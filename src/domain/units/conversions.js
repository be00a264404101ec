export const MM_PER_INCH = 25.4;
export const MM_PER_FOOT = 304.8;
export const MM_PER_YARD = 914.4;
export const MM_PER_CENTIMETER = 10;
export const MM_PER_METER = 1000;
export const INCHES_PER_FOOT = 12;

export const MM2_PER_SQUARE_FOOT = MM_PER_FOOT ** 2;
export const MM2_PER_SQUARE_YARD = MM_PER_YARD ** 2;
export const MM2_PER_SQUARE_METER = MM_PER_METER ** 2;

/** Half of 1/8 inch, the most by which a displayed length is rounded. */
export const DISPLAY_ROUNDING_MM = 1.6;
