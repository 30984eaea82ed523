import { createPersonalContact } from '../../test/personalFixture';

export const FAMILY = [
  createPersonalContact('Aama', { relation: 'Mother' }),
  createPersonalContact('Buwa', { relation: 'Father' }),
  createPersonalContact('Didi', { relation: 'Sister', note: 'Has a spare house key' }),
];

/** A drawn portrait, as the preview's photo stand-in stores it. */
const PORTRAIT = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
  <path fill="#BFDDF5" d="M0 0h64v64H0z"/><circle cx="32" cy="27" r="15" fill="#2B2118"/>
  <circle cx="32" cy="30" r="11" fill="#C98F63"/><ellipse cx="32" cy="64" rx="23" ry="20" fill="#B3342F"/></svg>`;

export const PHOTO_STORAGE = {
  'photo.portrait': `data:image/svg+xml,${encodeURIComponent(PORTRAIT)}`,
};

export const LARGE_FAMILY = [
  { ...FAMILY[0], photoFileName: 'portrait' },
  createPersonalContact('श्रीमती', { relation: 'Wife', altPhone: '+9779800000000' }),
  createPersonalContact('Dr Bishwombhar Prasad Lamichhane Upadhyaya', {
    relation: 'Family doctor',
  }),
  createPersonalContact('👨‍👩‍👧 Home', { phone: '010000000' }),
  ...FAMILY.slice(1),
];
