export const tabs = [
  { name: 'index', path: '/', icon: 'globe' },
  { name: 'keeper', path: '/keeper', icon: 'check-square' },
  { name: 'arbiter', path: '/arbiter', icon: 'users' },
  { name: 'cartographer', path: '/cartographer', icon: 'compass' },
  { name: 'tools', path: '/tools', icon: 'grid' },
] as const;
