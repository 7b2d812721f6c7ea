/** The illustrations' own paints. They depict nature, and carry no meaning as the theme's colours do. */
export const pigments = {
  shadow: '#020617',
  cloud: '#FFFFFF',
  tremor: '#FFF1D6',
  foam: '#D5F5FF',
  water: '#38BDF8',
  ice: '#F0FBFF',
  iceEdge: '#4AA8DC',
  ember: '#FF4A12',
  flame: '#FFB02E',
  spark: '#FFF3C4',
  ash: '#E7E2DD',
  dust: '#F2B45A',
  crack: '#4A2408',
} as const;
