import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import { limits, Refusal } from '@pots/contract';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { Overloaded } from '../overloaded.ts';
import type { Settings } from '../settings.ts';

const LONGEST_SIDE_PIXELS = 2400;
const WAITING_PHOTOS = 16;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

// A stranger's file reaches no other decoder.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer'] });
sharp.cache(false);

// Decoding takes much memory, and a thread from the pool that also checks payments' signatures.
const oneAtATime = pLimit(1);

/** Decodes and encodes a photo afresh, which leaves its location and other metadata behind. */
export async function toCleanJpeg(photo: Uint8Array): Promise<Buffer> {
  if (oneAtATime.pendingCount >= WAITING_PHOTOS) throw new Overloaded('Too many photos at once');
  if (photo.length === 0) refuseAsUnreadable();
  const image = sharp(photo, { autoOrient: true, limitInputPixels: false, failOn: 'error' });

  const { width, height } = await image.metadata().catch(refuseAsUnreadable);
  if (width * height > limits.photoPixels) throw new Refusal('photo_too_large');

  image
    .resize(LONGEST_SIDE_PIXELS, LONGEST_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 });

  return oneAtATime(() => image.toBuffer()).catch(refuseAsUnreadable);
}

function refuseAsUnreadable(): never {
  throw new Refusal('photo_unreadable');
}

/** AES-256-GCM, stored as nonce, tag, ciphertext. */
export function sealPhoto(settings: Settings, photoId: string, jpeg: Buffer): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv('aes-256-gcm', keyFor(settings, photoId), nonce);
  const ciphertext = Buffer.concat([cipher.update(jpeg), cipher.final()]);

  return Buffer.concat([nonce, cipher.getAuthTag(), ciphertext]);
}

export function unsealPhoto(settings: Settings, photoId: string, sealed: Buffer): Buffer {
  const nonce = sealed.subarray(0, NONCE_BYTES);
  const tag = sealed.subarray(NONCE_BYTES, NONCE_BYTES + TAG_BYTES);
  const ciphertext = sealed.subarray(NONCE_BYTES + TAG_BYTES);

  const decipher = createDecipheriv('aes-256-gcm', keyFor(settings, photoId), nonce);
  decipher.setAuthTag(tag);

  return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
}

/** A key for each photo, so that one row's bytes do not open in another. */
function keyFor({ photoSecret }: Settings, photoId: string): Buffer {
  return Buffer.from(hkdfSync('sha256', photoSecret, photoId, 'pots photo v1', 32));
}
