import { LIMITS } from './limits.js';
import { invalid, Refusal } from './refusal.js';

export const PHOTOS_PER_DAY = 200;

const tooLarge = (message) => new Refusal(413, 'too_large', message, { fields: { photo: message } });

export const tooManyBytes = () => tooLarge(`A photo may be at most ${LIMITS.photoBytes / 1024 / 1024} MB.`);

export const tooManyPixels = () => tooLarge(`A photo may be at most ${LIMITS.photoPixels / 1_000_000} megapixels.`);

export const notAPicture = () =>
    invalid('photo', 'This file is not a picture, or it is damaged. Use a JPEG, PNG, HEIC or WebP photo.');
