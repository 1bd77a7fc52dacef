export const mapColors = {
  land: '#0C131B',
  park: '#0E1A1B',
  water: '#14283B',
  street: '#1A212B',
  mainRoad: '#252C37',
} as const;
