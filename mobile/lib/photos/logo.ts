import { request } from '../api';
import { refreshAfter, showReply } from '../query/refresh';
import { type PickedPhoto, uploadPhoto } from './index';

/** Sets or removes the signed-in vendor's logo. It carries on when its screen is left. */
export async function saveLogo(photo: PickedPhoto | null): Promise<void> {
  const logoUrl = photo && (await uploadPhoto(photo));
  const store = await request('PATCH /vendor/store', { body: { logoUrl } });
  showReply('PATCH /vendor/store', undefined, store);
  refreshAfter('PATCH /vendor/store');
}
