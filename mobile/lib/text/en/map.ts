export const map = {
  route: 'Map of the route from the store to the delivery address',
  pin: 'Map with a pin on the address',
  pickup: 'Pickup',
  drop: 'Delivery address',
  partner: 'Delivery partner',
  justNow: 'Position updated just now',
  age: 'Position updated {{age}} ago',
  approximate: 'The pin is approximate. At the address, use your location to make it exact.',
  exact: 'The pin is on the exact spot.',
  movePin: 'Tap the map to move the pin.',
  movePinOnGrid: 'Tap to move the pin. North is up, and a square is {{metres, number}} m.',
} as const;
