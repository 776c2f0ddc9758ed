export const BUCKET_COLORS = [
  { name: 'Violet', hex: '#6F5FB0' },
  { name: 'Amber', hex: '#C2762B' },
  { name: 'Rose', hex: '#B5506A' },
  { name: 'Teal', hex: '#2F7F8C' },
  { name: 'Moss', hex: '#5A7247' },
  { name: 'Blue', hex: '#4A6FA5' },
  { name: 'Clay', hex: '#A85A40' },
  { name: 'Stone', hex: '#7A7264' },
] as const;

export const DEFAULT_BUCKET_EMOJI = '🔖';

// prettier-ignore
export const BUCKET_EMOJIS = [
  DEFAULT_BUCKET_EMOJI, '📚', '🍞', '🎁', '✈️', '💼', '💡', '🎬', '🎧', '🛒', '🏡', '🌱',
  '🔬', '💻', '🎨', '📷', '🏃', '🧘', '💰', '🎓', '🎮', '🐾', '❤️', '⭐',
];
