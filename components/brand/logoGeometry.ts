/**
 * The mark: a bus route in the shape of an S, from a stop to a coin. The Logo component and the
 * script that renders the app icons both draw it from these values.
 */
export const logoGeometry = {
  size: 96,
  cornerRadius: 24,
  route: {
    d: 'M52 27H39.5a10.75 10.75 0 0 0 0 21.5h17a10.75 10.75 0 0 1 0 21.5H30',
    strokeWidth: 10,
  },
  coin: { cx: 67.5, cy: 27, r: 7.5 },
  stop: { cx: 29, cy: 70, r: 8 },
  stopCenter: { cx: 29, cy: 70, r: 3.25 },
} as const;
