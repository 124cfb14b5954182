export const map = {
  route: 'Map of the route from the store to the delivery address',
  pin: 'Map with a pin on the address',
  pickup: 'Pickup',
  drop: 'Delivery address',
  partner: 'Delivery partner',
  justNow: 'Position updated just now',
  age: 'Position updated {{age}} ago',
  approximate: 'Approximate: the pin is on the town’s centre.',
  exact: 'The pin is on the exact spot.',
  movePin: 'Tap the map to move it.',
} as const;
