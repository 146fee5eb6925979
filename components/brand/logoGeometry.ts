/**
 * The mark: a bus route in the shape of an S that ends at a coin. The Logo component and the script
 * that renders the app icons both draw it from these values.
 */
export const logoGeometry = {
  size: 96,
  cornerRadius: 24,
  route: {
    d: 'M49 27H39.5a10.75 10.75 0 0 0 0 21.5h17a10.75 10.75 0 0 1 0 21.5H30',
    strokeWidth: 11,
  },
  coin: { cx: 66, cy: 27, r: 7.5 },
} as const;
