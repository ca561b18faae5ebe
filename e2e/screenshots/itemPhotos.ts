import { readFile } from 'node:fs/promises';

import type { NewListing } from '@/api/listings';

import { createListing, type Member } from '../support/api';

const PHOTO_FILES = {
  chair: 'kari-shea-398668-unsplash.jpg',
  camera: 'chuttersnap-324234-unsplash.jpg',
  stool: 'ruslan-bardash-351288-unsplash.jpg',
  skateboard: 'max-tarkhov-737999-unsplash.jpg',
  tent: 'michael-guite-571169-unsplash.jpg',
};

export type Item = keyof typeof PHOTO_FILES;

/** Uploads a photograph of `item`, and returns its URL. */
export async function uploadItemPhoto(
  member: Member,
  item: Item,
  purpose: string,
): Promise<string> {
  const fileName = PHOTO_FILES[item];
  const photo = await readFile(require.resolve(`@vendure/create/assets/images/${fileName}`));
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(photo)]), fileName);
  form.append('purpose', purpose);
  return (await member.api.post<{ url: string }>('/media', form)).data.url;
}

/** Publishes a listing with a photograph of `item`, and returns its ID. */
export async function publishItem(
  member: Member,
  item: Item,
  fields: Partial<NewListing>,
): Promise<string> {
  const photoUrls = [await uploadItemPhoto(member, item, 'listing')];
  return (await createListing(member, { ...fields, photoUrls })).id;
}
