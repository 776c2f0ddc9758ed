import {
  DESIGN_DOC_ARTICLE,
  FOCACCIA_ARTICLE,
  LISBON_ARTICLE,
  WALKING_ARTICLE,
} from './sample-articles';
import type { SampleImageName } from './sample-images';

export const SAMPLE_BUCKETS = [
  { name: 'Reading', emoji: '📚' },
  { name: 'Recipes', emoji: '🍞' },
  { name: 'Gifts', emoji: '🎁' },
  { name: 'Lisbon', emoji: '✈️' },
  { name: 'Work', emoji: '💼' },
] as const;

export interface SampleLink {
  url: string;
  title: string;
  ageInDays: number;
  /** What the user did with the link. Left out, it waits in the digest. */
  action?: 'remind' | 'snooze' | 'archive' | 'delete' | 'noReminder';
  bucket?: (typeof SAMPLE_BUCKETS)[number]['name'];
  tags?: string[];
  note?: string;
  image?: SampleImageName;
  body?: string;
}

/** Oldest first. */
// prettier-ignore
export const SAMPLE_LINKS: SampleLink[] = [
  { url: 'https://wayfare.example/lisbon-three-days', title: 'Three slow days in Lisbon, by tram and on foot', ageInDays: 22, bucket: 'Lisbon', tags: ['travel'], image: 'tram', body: LISBON_ARTICLE },
  { url: 'https://ledger.example/pensions', title: 'A plain guide to sorting out old pensions', ageInDays: 19, action: 'noReminder', tags: ['money'] },
  { url: 'https://crumb.example/creme-brulee', title: 'Custard with a glass lid', ageInDays: 12, action: 'archive', bucket: 'Recipes', tags: ['baking'], note: 'Crème brûlée for Sunday lunch', image: 'bread' },
  { url: 'https://wayfare.example/sintra', title: 'Is Sintra worth the day trip?', ageInDays: 9, action: 'archive', bucket: 'Lisbon', tags: ['travel'], image: 'hills' },
  { url: 'https://hearth.example/wool-throw', title: 'Herringbone wool throw', ageInDays: 8, action: 'delete', bucket: 'Gifts' },
  { url: 'https://marginalia.example/meetings', title: 'The meeting that should have been a paragraph', ageInDays: 5, action: 'archive', bucket: 'Work', tags: ['writing'] },
  { url: 'https://potting.example/low-light', title: 'Seven houseplants that forgive a dark flat', ageInDays: 4, action: 'snooze', tags: ['home'], image: 'plant' },
  { url: 'https://wayfare.example/tiles', title: 'Where to buy tiles that are not stolen from walls', ageInDays: 4, action: 'snooze', bucket: 'Lisbon', tags: ['travel', 'home'] },
  { url: 'https://marginalia.example/design-docs', title: 'How to write a design doc people read', ageInDays: 3, action: 'noReminder', bucket: 'Work', tags: ['writing'], body: DESIGN_DOC_ARTICLE },
  { url: 'https://video.example/orbits', title: 'Why every planet orbits in the same plane', ageInDays: 2, tags: ['science'], image: 'planets' },
  { url: 'https://hearth.example/linen-lamp', title: 'Linen and oak table lamp', ageInDays: 2, action: 'remind', bucket: 'Gifts', note: 'For Mum. Goes on sale Friday.', image: 'lamp' },
  { url: 'https://fieldnotes.example/same-path', title: 'The quiet pleasure of walking the same path every day', ageInDays: 2, bucket: 'Reading', tags: ['essay'], image: 'hills', body: WALKING_ARTICLE },
  { url: 'https://crumb.example/focaccia', title: 'A weeknight focaccia that needs no kneading', ageInDays: 0, bucket: 'Recipes', tags: ['baking'], image: 'bread', body: FOCACCIA_ARTICLE },
];
