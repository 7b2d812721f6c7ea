/** Shared by the drawn markers and the builder of the marker images. */
export const markerLook = {
  cluster: {
    fontSize: 12,
    // A worse band is larger and heavier, so that it can be told without its colour.
    minor: { size: 28, ring: 1.5 },
    moderate: { size: 32, ring: 2.5 },
    severe: { size: 37, ring: 4 },
    extreme: { size: 41, ring: 5.5 },
  },
  heat: { height: 18, glyph: 11, fontSize: 10, padding: 4, opacity: 0.62 },
  halos: [
    { size: 68, opacity: 0.18 },
    { size: 53, opacity: 0.32 },
  ],
  selection: { gap: 6, ring: 3 },
  dimmedOpacity: 0.55,
} as const;

export const overlayLook = { strokeWidth: 1.5, fillOpacity: 0.16, dotRadius: 4, dotBorder: 1 } as const;
